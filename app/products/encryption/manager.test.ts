import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {startConversation, startDevice} from '@test/crypto/device_fixture';
import {createEncryptedRoom, dropRequest, forwardRequest} from '@test/crypto/test_device';
import {startTestServer, type TestServer} from '@test/server/test_server';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

describe('decryption', () => {
    it('returns the type and content that the sender encrypted', async () => {
        const {alice, bob, room} = await startConversation(server);

        const event = await alice.sendText(room, 'Grüße 👋\u0000');

        expect(JSON.stringify(event)).not.toContain('Grüße');
        expect(await bob.syncAndDecrypt(event)).toMatchObject({type: 'm.room.message', content: {body: 'Grüße 👋\u0000'}});
    });

    it('decrypts the events of the device itself', async () => {
        const {alice, room} = await startConversation(server);

        const event = await alice.sendText(room, 'hello');

        expect(await alice.decryptEvent(event)).toMatchObject({content: {body: 'hello'}, senderTrust: 'cross_signed'});
    });

    it('reports the arrival of a missing room key', async () => {
        const {alice, bob, room} = await startConversation(server);
        const event = await alice.sendText(room, 'hello');
        expect(await bob.decryptEvent(event)).toEqual({status: 'failed', cause: 'missing_key'});

        await bob.sync();

        expect(bob.changedRoomKeyIds).toEqual([{roomId: room.roomId, sessionId: event.event.content.session_id}]);
        expect(await bob.decryptEvent(event)).toMatchObject({content: {body: 'hello'}});
    });

    it('fetches the keys of an unknown sender and reports the change', async () => {
        const {alice, bob, room} = await startConversation(server);
        const event = await alice.sendText(room, 'hello');
        await bob.manager.receiveSyncChanges({...await bob.fetchSyncChanges(), changedUserIds: []});

        await bob.decryptEvent(event);

        await expect.poll(() => bob.changedUserIds).toContain(alice.user.userId);
        expect(await bob.decryptEvent(event)).toMatchObject({senderTrust: 'cross_signed'});
    });

    it('marks an event from a device that its owner has not signed', async () => {
        const {alice, bob, room} = await startConversation(server);
        const unsignedDevice = await startDevice(await server.logIn(alice.user));
        const event = await unsignedDevice.sendText(room, 'hello');

        await bob.syncAndDecrypt(event);

        await expect.poll(() => bob.changedUserIds).toContain(alice.user.userId);
        expect(await bob.decryptEvent(event)).toMatchObject({content: {body: 'hello'}, senderTrust: 'unsigned_device'});
    });

    it('marks an event whose sender field was replaced', async () => {
        const {alice, bob, room} = await startConversation(server);
        await bob.sendText(room, 'first');
        const {roomId, event} = await alice.sendText(room, 'hello');

        const result = await bob.syncAndDecrypt({roomId, event: {...event, sender: bob.user.userId}});

        expect(result).toMatchObject({senderTrust: 'mismatched_sender'});
    });

    it('fails only the malformed events of a batch', async () => {
        const {alice, bob, room} = await startConversation(server);
        const {roomId, event} = await alice.sendText(room, 'hello');
        await bob.sync();

        const results = await bob.manager.decryptEvents([
            {roomId, event: {...event, content: {}}},
            {roomId, event: {...event, content: {...event.content, ciphertext: '\ud800'}}},
            {roomId, event: {...event, sender: 'invalid'}},
            {roomId: 'invalid', event},
            {roomId, event},
        ]);

        expect(results).toMatchObject([...Array(4).fill({cause: 'invalid_event'}), {content: {body: 'hello'}}]);
    });
});

describe('sync changes', () => {
    it('stores a room key that follows malformed entries', async () => {
        const {alice, bob, room} = await startConversation(server);
        const event = await alice.sendText(room, 'hello');
        const {toDeviceEvents} = await bob.fetchSyncChanges();
        const malformedEvents = [
            {type: 'm.room.encrypted', sender: 'invalid', content: {ciphertext: 1}},
            {type: 'm.room_key', sender: alice.user.userId, content: {session_key: '\ud800'}},
            {type: 'm.room_key', sender: alice.user.userId, content: {nested: JSON.parse('['.repeat(500) + ']'.repeat(500))}},
        ];

        await bob.manager.receiveSyncChanges({
            toDeviceEvents: [...malformedEvents, ...toDeviceEvents],
            changedUserIds: ['invalid'],
            leftUserIds: ['@'],
        });

        expect(await bob.decryptEvent(event)).toMatchObject({content: {body: 'hello'}});
    });

    it('keeps receiving room keys after a batch is replayed', async () => {
        const {alice, bob, room} = await startConversation(server);
        await alice.sendText(room, 'first');
        const changes = await bob.fetchSyncChanges();
        await bob.manager.receiveSyncChanges(changes);
        await bob.manager.receiveSyncChanges(changes);

        await alice.manager.discardRoomKey(room.roomId);

        expect(await bob.syncAndDecrypt(await alice.sendText(room, 'second'))).toMatchObject({content: {body: 'second'}});
    });
});

describe('network failures', () => {
    const endpoints = ['/keys/query', '/keys/claim', '/sendToDevice/'];

    it.each(endpoints)('encrypts on a retry after a request to %s is lost', async (endpoint) => {
        const {alice, bob, room} = await startConversation(server);
        alice.interceptRequest = (path, send) => (path.includes(endpoint) ? dropRequest(path, send) : send());
        await expect(alice.sendText(room, 'hello')).rejects.toThrow('Network request failed');

        alice.interceptRequest = forwardRequest;

        expect(await bob.syncAndDecrypt(await alice.sendText(room, 'hello'))).toMatchObject({content: {body: 'hello'}});
    });

    it.each(endpoints)('encrypts after a response from %s is lost and the app restarts', async (endpoint) => {
        const {alice, bob, room} = await startConversation(server);
        alice.interceptRequest = (path, send) => (path.includes(endpoint) ? send().then(() => dropRequest(path, send)) : send());
        await expect(alice.sendText(room, 'hello')).rejects.toThrow('Network request failed');

        alice.interceptRequest = forwardRequest;
        await alice.restart();

        expect(await bob.syncAndDecrypt(await alice.sendText(room, 'hello'))).toMatchObject({content: {body: 'hello'}});
    });

    it('encrypts while a key query for a member of another room is pending', async () => {
        const {alice, bob, room} = await startConversation(server);
        const carol = await startDevice(await server.createUser());
        await alice.sendText(await createEncryptedRoom(alice.user, [bob.user, carol.user]), 'first');
        await alice.sendText(room, 'second');
        const suspension = alice.suspendRequest('/keys/query');

        await alice.manager.receiveSyncChanges({toDeviceEvents: [], changedUserIds: [carol.user.userId], leftUserIds: []});
        await suspension;

        expect(await bob.syncAndDecrypt(await alice.sendText(room, 'third'))).toMatchObject({content: {body: 'third'}});
    });
});

describe('store', () => {
    it('starts and decrypts offline after a restart', async () => {
        const {alice, bob, room} = await startConversation(server);
        const event = await alice.sendText(room, 'hello');
        await bob.sync();

        bob.interceptRequest = dropRequest;
        await bob.restart();

        expect(await bob.decryptEvent(event)).toMatchObject({content: {body: 'hello'}});
    });

    it('does not open with another store key', async () => {
        const device = await startDevice(await server.createUser());

        device.storeKey = '0'.repeat(64);

        await expect(device.restart()).rejects.toThrow(/crypt/i);
    });

    it('has no room keys after a wipe', async () => {
        const {alice, room} = await startConversation(server);
        const event = await alice.sendText(room, 'hello');

        await alice.wipe();

        alice.interceptRequest = dropRequest;
        await alice.restart();
        expect(await alice.decryptEvent(event)).toEqual({status: 'failed', cause: 'missing_key'});
    });
});
