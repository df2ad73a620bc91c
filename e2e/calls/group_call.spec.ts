import {mergeTests} from '@playwright/test';

import {test as federationTest} from '../support/federation';
import {expect, PHONE_VIEWPORT} from '../support/fixtures';

import {test as callTest, createEncryptedRoom, getTile, openRoomWithMembers} from './support/fixtures';
import {expectIncomingMedia, MEDIA_PERMISSIONS, recordPeerConnections} from './support/media';

const test = mergeTests(callTest, federationTest);

test('four people on two servers hear each other, and one leaves and rejoins', async ({openApp, partner, signInParticipant}) => {
    test.slow();
    const signInSupplier = async () => {
        const account = await partner.createAccount('Dev');
        const app = await openApp({baseURL: partner.url, permissions: MEDIA_PERMISSIONS, viewport: PHONE_VIEWPORT});
        await app.signIn(account);
        await recordPeerConnections(app.page);
        return Object.assign(app, {account});
    };
    const colleagues = ['Ada', 'Ben', 'Cleo'].map((name) => signInParticipant(name, {viewport: PHONE_VIEWPORT}));
    const apps = await Promise.all([...colleagues, signInSupplier()]);
    const [ada, ben, cleo, dev] = apps;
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
});
