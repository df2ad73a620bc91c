import {V3} from '@test/server/http_client';

import {expect, test} from './support/fixtures';
import {createUnencryptedRoom, listEvents} from './support/rooms';

const ENGINE_URL_PATTERN = /engine\.\w+\.wasm$/;

test('a message queued offline is sent exactly once', {tag: '@check-04'}, async ({borrowDevice}) => {
    const [alice, bob] = await Promise.all([borrowDevice('Alice Archer'), borrowDevice('Bob Baker')]);
    await alice.createPrivateRoom('Budget', [bob.account]);
    await bob.acceptInvite('Budget');

    await alice.setOffline(true);
    await alice.queueMessage('hello');
    await expect(alice.getSendState('hello', 'Queued')).toBeVisible();
    expect(await listEvents(alice.account, alice.roomId, 'm.room.encrypted')).toHaveLength(0);
    await alice.setOffline(false);

    await expect(alice.getSendState('hello', 'Sent')).toBeVisible();
    await expect.poll(() => bob.readMessages()).toEqual(['hello']);
    expect(await alice.readMessages()).toEqual(['hello']);
    expect(await listEvents(alice.account, alice.roomId, 'm.room.encrypted')).toHaveLength(1);
});

test('queued messages survive closing the app and arrive in order', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    await alice.createPrivateRoom('Notes');
    const roomUrl = alice.page.url();
    await alice.setOffline(true);
    for (const text of ['first', 'second', 'third']) {
        await alice.queueMessage(text);
        await expect(alice.getSendState(text, 'Queued')).toBeVisible();
    }

    await alice.page.goto('about:blank');
    await alice.page.context().setOffline(false);
    await alice.page.goto(roomUrl);

    await expect(alice.getSendState('third', 'Sent')).toBeVisible();
    await expect.poll(() => alice.readMessages()).toEqual(['first', 'second', 'third']);
    expect(await listEvents(alice.account, alice.roomId, 'm.room.encrypted')).toHaveLength(3);
});

test('cached rooms are readable before the crypto engine has loaded', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    await alice.createPrivateRoom('Notes');
    await alice.sendMessage('Platform 4 at noon');
    const heldDownload = Promise.withResolvers();
    await alice.page.route(ENGINE_URL_PATTERN, heldDownload.resolve);

    await alice.page.reload();

    await expect(alice.getRoomRow('Notes')).toContainText('Platform 4 at noon');
    await (await heldDownload.promise).continue();
});

test('sign-in succeeds after a failed download of the crypto engine', async ({openApp, server}) => {
    const app = await openApp();
    await expect(app.getButton('Continue')).toBeVisible();
    const heldDownload = Promise.withResolvers();
    await app.page.route(ENGINE_URL_PATTERN, heldDownload.resolve, {times: 1});
    await app.page.reload();
    await (await heldDownload.promise).abort();

    await app.signIn(await server.createAccount('Alice Archer'));

    await expect(app.getHeading('No conversations yet')).toBeVisible();
});

test('the app reconnects after the server restarts', async ({server, borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    await alice.createPrivateRoom('Notes');
    await server.stop();
    await expect(alice.offlineBanner).toBeVisible();
    await alice.queueMessage('hello');

    await server.start();

    await expect(alice.getSendState('hello', 'Sent')).toBeVisible();
    await expect(alice.offlineBanner).toBeHidden();
});

test('a refused message can be retried', async ({server, borrowDevice}) => {
    const [alice, moderator] = await Promise.all([borrowDevice('Alice Archer'), server.createAccount('Mona Moss')]);
    const roomId = await createUnencryptedRoom(moderator, 'Announcements', [alice.account]);
    const powerLevelsPath = `${V3}/rooms/${roomId}/state/m.room.power_levels/`;
    await alice.openRoom('Announcements');
    await alice.setOffline(true);
    await alice.queueMessage('hello');
    await moderator.put(powerLevelsPath, {events_default: 50});
    await alice.setOffline(false);
    await expect(alice.getMessage('hello')).toContainText("Not sent. You don't have permission");

    await moderator.put(powerLevelsPath, {events_default: 0});
    await alice.getButton('Retry').click();

    await expect(alice.getSendState('hello', 'Sent')).toBeVisible();
});
