import {mergeTests} from '@playwright/test';

import {signInFirstDevice} from '../support/devices';
import {test as federationTest} from '../support/federation';
import {expect, PHONE_VIEWPORT, type SignedInApp} from '../support/fixtures';

import {test as callTest, createEncryptedRoom, getTile, openRoomWithMembers} from './support/fixtures';
import {expectIncomingMedia, limitCaptureLoad, MEDIA_PERMISSIONS, recordPeerConnections} from './support/media';

/** `supplier` is signed in on the partner's server, in a browser that answers its screen picker with a fake screen. */
const test = mergeTests(callTest, federationTest).extend<{supplier: SignedInApp}>({
    async supplier({launchOptions, openApp, partner}, use) {
        const args = [...launchOptions.args, '--use-fake-ui-for-media-stream'];
        const app = await openApp({args, baseURL: partner.url, permissions: MEDIA_PERMISSIONS, viewport: PHONE_VIEWPORT});
        await recordPeerConnections(app.page);
        await limitCaptureLoad(app.page);
        await use(await signInFirstDevice(app, await partner.createAccount('Cleo')));
    },
});

test('three people on two servers talk, one rejoins and one shares a screen', async ({borrowParticipant, supplier: cleo}) => {
    const [ada, ben] = await Promise.all(['Ada', 'Ben'].map((name) => borrowParticipant(name, {viewport: PHONE_VIEWPORT})));
    const apps = [ada, ben, cleo];
    await createEncryptedRoom('Tender', ada.account, ben.account, cleo.account);
    await Promise.all(apps.map((app) => openRoomWithMembers(app, 'Tender', 3)));

    await ben.getButton('Voice call').click();
    await Promise.all([ada, cleo].map((app) => app.getButton('Join').click()));
    await Promise.all(apps.map(({page}) => expectIncomingMedia(page, {peerCount: 2})));
    await expect(ada.page.getByRole('img', {name: 'Speaking'})).toBeVisible();

    await cleo.getButton('Hang up').click();
    await Promise.all([ada, ben].map((app) => expect(getTile(app, 'Cleo')).toBeHidden()));

    await cleo.getButton('Join').click();
    await Promise.all(apps.map(({page}) => expectIncomingMedia(page, {peerCount: 2})));

    await ben.getButton('Hang up').click();
    await Promise.all([ada, cleo].map(({page}) => expect(page.getByTestId('calls.tile')).toHaveCount(2)));
    await cleo.getButton('Share screen').click();
    await expect(getTile(ada, 'Cleo').locator('video')).toHaveCSS('object-fit', 'contain');
    await expectIncomingMedia(ada.page, {hasVideo: true});
    await ada.getButton('Hang up').click();
});
