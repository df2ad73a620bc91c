import {afterAll, beforeAll, expect, test, vi} from 'vitest';

import {acceptIdentityChange} from '@actions/local/messages';
import {loadAllMembers} from '@actions/remote/members';
import {createTypingReporter} from '@actions/remote/typing';
import {EventType} from '@chancery/protocol/events';
import {replaceIdentity} from '@test/crypto/device_fixture';
import {V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';

import {interceptSocket, readSendStatuses, sendEventsBeyondSyncLimit, startAppConversation, startSignedInApp} from './app_fixture';

import type {HeadlessApp} from './headless_app';
import type {ToDeviceEvent} from '@chancery/protocol/events';
import type {TestServer} from '@test/server/test_server';

let server: TestServer;

beforeAll(async () => {
    vi.spyOn(console, 'warn').mockReturnValue();
    server = await startTestServer();
});

afterAll(() => server.stop());

/** Ben holds a message whose key his connection withholds until `releaseKey`. */
async function startWithDelayedKey() {
    const delayedEvents: ToDeviceEvent[] = [];
    let isReleased = false;
    const connectSocket = interceptSocket((connection) => ({
        requestSync: async (request) => {
            const response = await connection.requestSync(request);
            delayedEvents.push(...response.to_device?.events ?? []);
            return {...response, to_device: {events: isReleased ? delayedEvents.splice(0) : []}};
        },
    }));
    const {ada, ben, roomId} = await startAppConversation(server, {ben: {connectSocket}});
    await ada.sendText(roomId, 'secret');
    await expect.poll(() => ben.readTexts(roomId)).toEqual(['[undecryptable]']);
    await ben.goOffline();

    function releaseKey(): void {
        isReleased = true;
        ben.network.goOnline();
    }
    return {ben, roomId, releaseKey};
}

async function sendAndWait(app: HeadlessApp, roomId: string, text: string): Promise<void> {
    await app.sendText(roomId, text);
    await expect.poll(async () => (await readSendStatuses(app, roomId)).at(-1)).toEqual({state: 'sent'});
}

test('typing claims the one-time keys that the first message needs', async () => {
    const claimedUserIds: string[] = [];
    const recordClaims = (url, options) => {
        claimedUserIds.push(...url.endsWith('/keys/claim') ? Object.keys(JSON.parse(options.body).one_time_keys) : []);
        return fetch(url, options);
    };
    const [adaUser, benUser] = await Promise.all([server.createUser(), server.createUser()]);
    const [ada, ben] = await Promise.all([startSignedInApp(server, adaUser), startSignedInApp(server, benUser, {fetch: recordClaims})]);
    const {roomId} = await adaUser.post('/rooms', {name: 'Budget', visibility: 'public', encrypted: true});
    await benUser.post(`${V3}/rooms/${roomId}/join`);
    await expect.poll(() => ben.readRoom(roomId)).toMatchObject({joinedMemberCount: 2});
    await loadAllMembers(ben.session, roomId);

    createTypingReporter(ben.session, roomId)('H');

    await expect.poll(() => claimedUserIds).toEqual([ada.userId]);
});

test('an undecryptable message is decrypted, in the preview too, when its key arrives', async () => {
    const {ben, roomId, releaseKey} = await startWithDelayedKey();

    releaseKey();

    await expect.poll(() => ben.readTexts(roomId)).toEqual(['secret']);
    expect(await ben.readRoomList()).toMatchObject([{preview: {content: {body: 'secret'}}}]);
});

test.each([
    ['the engine receives the key', 'm.olm.v1'],
    ['the inbox entry is deleted', 'DELETE FROM key_inbox'],
    ['the message is flagged for decryption', 'AND session_id IN'],
    ['the plaintext is stored', 'INSERT INTO events'],
])('an undecryptable message heals after a kill just before %s', async (_description, callText) => {
    const {ben, roomId, releaseKey} = await startWithDelayedKey();
    const killed = ben.killBeforeStorageCall((_name, [firstArgument]) => String(firstArgument).includes(callText));
    releaseKey();
    await killed;

    await ben.open();

    await expect.poll(() => ben.readTexts(roomId)).toEqual(['secret']);
});

test('a member who joined during a gap gets the key of a message queued meanwhile', async () => {
    const {ada, benUser, roomId} = await startAppConversation(server);
    const cy = await startSignedInApp(server, await server.createUser());
    await sendAndWait(ada, roomId, 'before');
    await ada.goOffline();
    await benUser.post(`${V3}/rooms/${roomId}/invite`, {user_id: cy.userId});
    await cy.joinRoom(roomId);
    await sendEventsBeyondSyncLimit(benUser, roomId);
    await ada.sendText(roomId, 'after');

    await ada.goOnline();

    await expect.poll(() => cy.readTexts(roomId)).toEqual(['[undecryptable]', 'after']);
});

test.each([
    ['changes after a member has left', true, 2],
    ['stays while the members stay', false, 1],
])('the room key %s', async (_description, isLeaving, expectedKeyCount) => {
    const {ada, adaUser, benUser, roomId} = await startAppConversation(server);
    await sendAndWait(ada, roomId, 'before');
    if (isLeaving) {
        await benUser.post(`${V3}/rooms/${roomId}/leave`);
        await expect.poll(() => ada.readRoom(roomId)).toMatchObject({joinedMemberCount: 1});
    }

    await sendAndWait(ada, roomId, 'after');

    const {events} = await adaUser.get(`/rooms/${roomId}/history`);
    const sessionIds = events.filter((event) => event.type === EventType.Encrypted).map((event) => event.content.session_id);
    expect(new Set(sessionIds).size).toBe(expectedKeyCount);
});

test('a message waits until the sender accepts a changed identity', async () => {
    const {ada, benUser, roomId} = await startAppConversation(server);
    await sendAndWait(ada, roomId, 'before');
    await ada.goOffline();
    await replaceIdentity(server, benUser);
    const txnId = await ada.sendText(roomId, 'after');
    await ada.goOnline();
    await expect.poll(() => readSendStatuses(ada, roomId)).toEqual([{state: 'sent'}, {state: 'failed', errorCode: 'identity_changed'}]);

    await acceptIdentityChange(ada.session, roomId, txnId);

    await expect.poll(() => readSendStatuses(ada, roomId)).toEqual([{state: 'sent'}, {state: 'sent'}]);
});
