import {mergeTests} from '@playwright/test';

import {test as federationTest} from '../support/federation';
import {expect, PHONE_VIEWPORT} from '../support/fixtures';

import {test as callTest, createEncryptedRoom, FRAMES_PER_SECOND, getTile, openRoomWithMembers} from './support/fixtures';
import {expectIncomingMedia, getMediaLaunchOptions, MEDIA_PERMISSIONS, recordPeerConnections} from './support/media';

const test = mergeTests(callTest, federationTest);

// With this flag Chromium answers its screen picker with a fake screen.
test.use({launchOptions: getMediaLaunchOptions(FRAMES_PER_SECOND, ['--use-fake-ui-for-media-stream'])});

test('four people on two servers talk, one rejoins and one shares a screen', async ({openApp, partner, signInParticipant}) => {
    test.slow();
    const signInSupplier = async () => {
        const account = await partner.createAccount('Dev');
        const app = await openApp({baseURL: partner.url, permissions: MEDIA_PERMISSIONS, viewport: PHONE_VIEWPORT});
        await app.signIn(account);
        await recordPeerConnections(app.page);
        return Object.assign(app, {account});
    };
    const signInColleague = (name: string) => signInParticipant(name, {viewport: PHONE_VIEWPORT});
    const [ada, ben] = await Promise.all([signInColleague('Ada'), signInColleague('Ben')]);
    const [cleo, dev] = await Promise.all([signInColleague('Cleo'), signInSupplier()]);
    const apps = [ada, ben, cleo, dev];
    await createEncryptedRoom('Tender', ada.account, ben.account, cleo.account, dev.account);
    await Promise.all(apps.map((app) => openRoomWithMembers(app, 'Tender', 4)));

    await ben.getButton('Voice call').click();
    await Promise.all([ada, cleo, dev].map((app) => app.getButton('Join').click()));
    await Promise.all(apps.map(({page}) => expectIncomingMedia(page, {peerCount: 3})));
    await expect(ada.page.getByRole('img', {name: 'Speaking'})).toBeVisible();

    await dev.getButton('Hang up').click();
    await Promise.all([ada, ben, cleo].map((app) => expect(getTile(app, 'Dev')).toBeHidden()));

    await dev.getButton('Join').click();
    await Promise.all(apps.map(({page}) => expectIncomingMedia(page, {peerCount: 3})));

    await Promise.all([ben, cleo].map((app) => app.getButton('Hang up').click()));
    await Promise.all([ada, dev].map(({page}) => expect(page.getByTestId('calls.tile')).toHaveCount(2)));
    await ada.getButton('Share screen').click();
    await expect(getTile(dev, 'Ada').locator('video')).toHaveCSS('object-fit', 'contain');
    await expectIncomingMedia(dev.page, {hasVideo: true});
});
