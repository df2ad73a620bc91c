import {afterAll, beforeAll, describe, expect, it, onTestFinished, vi} from 'vitest';

import {setPreference} from '@actions/local/preferences';
import {sendTextMessage} from '@actions/local/text_messages';
import {openRoom} from '@actions/local/timeline';
import {signOut} from '@actions/remote/session';
import {setNotificationSetting} from '@notifications/actions';
import {readPendingPreferences} from '@queries/preferences';
import {startAppConversation, startSignedInApp} from '@test/app/app_fixture';
import {SuspendableCryptoHost} from '@test/calls/suspendable_crypto_host';
import {sendReceipt} from '@test/rooms/ephemeral_requests';
import {createPlaintextRoom, sendEvent, sendMention, sendText} from '@test/rooms/plaintext_requests';
import {buildRoomPath, changeMembership, createRoom} from '@test/rooms/room_requests';
import {startTestServer, type TestServer} from '@test/server/test_server';

import type {HeadlessApp} from '@test/app/headless_app';
import type {TestUser} from '@test/server/test_user';
import type {NotificationLevel} from '@typings/preferences';

let server: TestServer;
let colleague: TestUser;

beforeAll(async () => {
    server = await startTestServer();
    colleague = await server.createUser({displayName: 'Cleo'});
});

afterAll(() => server.stop());

async function startAppInRoom() {
    const user = await server.createUser();
    const roomId = await createPlaintextRoom(colleague, [user], {name: 'Budget'});
    return {user, roomId, app: await startSignedInApp(server, user)};
}

function expectVisibleBodies(app: HeadlessApp, ...bodies: string[]): Promise<void> {
    return expect.poll(() => app.notifications.visible.map(({body}) => body)).toEqual(bodies);
}

/** Returns the bodies of all notifications so far. A final invite proves that the app has decided every earlier event. */
async function readAllBodies(app: HeadlessApp): Promise<string[]> {
    await createRoom(colleague, [], {name: 'Sentinel', invite: [app.userId]});
    await expect.poll(() => app.notifications.history.map(({title}) => title)).toContain('Sentinel');
    return app.notifications.history.filter(({title}) => title !== 'Sentinel').map(({body}) => body);
}

async function setLevel({session}: HeadlessApp, roomId: string, level: NotificationLevel): Promise<void> {
    await setPreference(session, 'notificationLevel', level, roomId);
    await expect.poll(() => session.database.read(readPendingPreferences)).toEqual([]);
}

describe('what notifies', () => {
    it('shows an encrypted message with its room, sender and text', async () => {
        const {ada, ben, roomId} = await startAppConversation(server);

        await ada.sendText(roomId, 'The **draft** is ready');

        const expected = {kind: 'message', title: 'Budget', body: 'Ada: The draft is ready', target: {roomId}};
        await expect.poll(() => ben.notifications.visible).toMatchObject([expected]);
    });

    it('shows a message without its text while the crypto engine is suspended', async () => {
        const cryptoHost = new SuspendableCryptoHost();
        const {ada, ben, roomId} = await startAppConversation(server, {ben: {cryptoHost}});
        cryptoHost.suspend();

        await ada.sendText(roomId, 'Hello');

        await expectVisibleBodies(ben, 'Ada: New message').finally(() => cryptoHost.resume());
    });

    it('keeps timers running in the background while it waits for decryption', async () => {
        const cryptoHost = new SuspendableCryptoHost();
        const {ada, ben, roomId} = await startAppConversation(server, {ben: {cryptoHost}});
        const keepTimersRunning = vi.fn();
        Object.assign(ben.foregroundState, {keepTimersRunning}).emit(false);
        cryptoHost.suspend();
        const clockSpy = vi.spyOn(Date, 'now').mockReturnValue(Date.now());
        onTestFinished(() => clockSpy.mockRestore());

        await ada.sendText(roomId, 'Hello');

        await expect.poll(() => keepTimersRunning).toHaveBeenCalled().finally(() => cryptoHost.resume());
        await expectVisibleBodies(ben, 'Ada: Hello');
    });

    it('finds the mention among the encrypted messages of a room that notifies only of mentions', async () => {
        const {ada, ben, roomId} = await startAppConversation(server);
        await setLevel(ben, roomId, 'mentions');

        await ada.sendText(roomId, 'General remark');
        await sendTextMessage(ada.session, roomId, '@Ben please look', {mentions: [{userId: ben.userId, label: '@Ben'}]});

        await expect.poll(() => ben.notifications.visible).toMatchObject([{kind: 'mention', target: {eventId: expect.any(String)}}]);
    });

    it('shows nothing of a muted room', async () => {
        const {app, roomId} = await startAppInRoom();
        await setLevel(app, roomId, 'muted');

        await sendMention(colleague, roomId, app);

        expect(await readAllBodies(app)).toEqual([]);
    });

    it("ignores reactions and the account's own messages", async () => {
        const {app, user, roomId} = await startAppInRoom();

        const eventId = await sendText(user, roomId, 'From my other device');
        await sendEvent(colleague, roomId, 'm.reaction', {'m.relates_to': {rel_type: 'm.annotation', event_id: eventId, key: '👍'}});

        expect(await readAllBodies(app)).toEqual([]);
    });

    it.each([[true, []], [false, ['Cleo: Hello']]])('for the open room with isForeground %s shows %j', async (isForeground, expected) => {
        const {app, roomId} = await startAppInRoom();
        await openRoom(app.session, roomId);
        app.foregroundState.emit(isForeground);

        await sendText(colleague, roomId, 'Hello');

        expect(await readAllBodies(app)).toEqual(expected);
    });

    it('follows the toggles, also after a restart', async () => {
        const {app, roomId} = await startAppInRoom();
        await setNotificationSetting(app.session, 'message', false);
        await setNotificationSetting(app.session, 'showsMessageText', false);
        await app.restart();
        await app.waitUntilOnline();

        await sendText(colleague, roomId, 'General remark');
        await sendMention(colleague, roomId, app);

        expect(await readAllBodies(app)).toEqual(['Cleo: Mentioned you']);
    });
});

describe('appearing once', () => {
    it('shows nothing of the initial sync, and counts it in the badge', async () => {
        const user = await server.createUser();
        await sendText(colleague, await createPlaintextRoom(colleague, [user]), 'Earlier');
        await createRoom(colleague, [], {invite: [user.userId]});

        const app = await startSignedInApp(server, user);

        expect(await readAllBodies(app)).toEqual([]);
        await expect.poll(() => app.notifications.badgeCount).toBe(3);
    });

    it('after a restart shows only the newest message that it has not shown', async () => {
        const {app, roomId} = await startAppInRoom();
        await sendMention(colleague, roomId, app, 'First');
        await expectVisibleBodies(app, 'Cleo: First');

        await app.restart();
        app.foregroundState.emit(false);
        await app.goOffline();
        await sendText(colleague, roomId, 'Second');
        await sendText(colleague, roomId, 'Third');
        await app.goOnline();

        expect(await readAllBodies(app)).toEqual(['Cleo: First', 'Cleo: Third']);
    });

    it('leaves the backlog to the room list when the app opens in the foreground', async () => {
        const {app, roomId} = await startAppInRoom();
        await app.kill();
        await sendText(colleague, roomId, 'While closed');

        await app.open();
        await app.waitUntilOnline();

        expect(await readAllBodies(app)).toEqual([]);
    });
});

describe('clearing', () => {
    it.each([
        ['is read on another device', ({user, roomId, eventId}) => sendReceipt(user, roomId, eventId)],
        ['is redacted', ({roomId, eventId}) => colleague.put(buildRoomPath(roomId, 'redact', eventId, 'redaction'))],
        ['is in a room that the account leaves', ({user, roomId}) => changeMembership(user, roomId, 'leave')],
        ['belongs to an account that signs out', ({app}) => signOut(app.runtime)],
        ['was read while the app was closed', async ({app, user, roomId, eventId}) => {
            await app.kill();
            await sendReceipt(user, roomId, eventId);
            await app.open();
        }],
    ])('removes the notification and the badge of a message that %s', async (_description, applyChange) => {
        const fixture = await startAppInRoom();
        const eventId = await sendText(colleague, fixture.roomId, 'Hello');
        await expect.poll(() => fixture.app.notifications).toMatchObject({visible: [{body: 'Cleo: Hello'}], badgeCount: 1});

        await applyChange({...fixture, eventId});

        await expect.poll(() => fixture.app.notifications).toMatchObject({visible: [], badgeCount: 0});
    });

    it('removes an invite that another device accepts', async () => {
        const {app, user} = await startAppInRoom();
        const roomId = await createRoom(colleague, [], {name: 'Tender', invite: [user.userId]});
        await expectVisibleBodies(app, 'Invited by Cleo');

        await changeMembership(user, roomId, 'join');

        await expectVisibleBodies(app);
    });
});
