import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {createDevice, replaceIdentity, startConversation, startDevice, startDeviceWithoutIdentity} from '@test/crypto/device_fixture';
import {createExternalIdentity} from '@test/crypto/external_identity';
import {createEncryptedRoom, forwardRequest} from '@test/crypto/test_device';
import {V3} from '@test/server/http_client';
import {startTestServer, type TestServer} from '@test/server/test_server';

import {IdentityChangedError} from './errors';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

describe('recipient devices', () => {
    it('withholds the room key from an unsigned device', async () => {
        const {alice, bob, room} = await startConversation(server);
        const unsignedDevice = await startDevice(await server.logIn(bob.user));

        const event = await alice.sendText(room, 'hello');

        expect(await bob.syncAndDecrypt(event)).toMatchObject({content: {body: 'hello'}});
        expect(await unsignedDevice.syncAndDecrypt(event)).toEqual({status: 'failed', cause: 'withheld_unverified'});
    });

    it('withholds the room key from an unsigned device when the sender is unverified', async () => {
        const {alice, bob, room} = await startConversation(server);
        const unverifiedSender = await startDevice(await server.logIn(alice.user));
        const unsignedDevice = await startDevice(await server.logIn(bob.user));

        const event = await unverifiedSender.sendText(room, 'hello');

        expect(await alice.syncAndDecrypt(event)).toMatchObject({content: {body: 'hello'}});
        expect(await bob.syncAndDecrypt(event)).toMatchObject({content: {body: 'hello'}});
        expect(await unsignedDevice.syncAndDecrypt(event)).toEqual({status: 'failed', cause: 'withheld_unverified'});
    });

    it('unblocks a device once its owner has signed it', async () => {
        const alice = await startDevice(await server.createUser());
        const unverifiedSender = await startDevice(await server.logIn(alice.user));
        const bob = await server.createUser();
        const identity = await createExternalIdentity(bob);
        const newDevice = await startDevice(await server.logIn(bob));
        const room = await createEncryptedRoom(alice.user, [bob]);
        expect(await newDevice.syncAndDecrypt(await unverifiedSender.sendText(room, 'first'))).toMatchObject({status: 'failed'});

        await identity.signDevice(newDevice.user.deviceId);
        await unverifiedSender.sync();

        expect(await newDevice.syncAndDecrypt(await unverifiedSender.sendText(room, 'second'))).toMatchObject({content: {body: 'second'}});
    });

    it('encrypts a device event for a signed device that was blocked before', async () => {
        const alice = await startDevice(await server.createUser());
        const [bob, carol] = await Promise.all([server.createUser(), server.createUser()]);
        const identity = await createExternalIdentity(bob);
        const {user: {userId, deviceId}} = await startDevice(await server.logIn(bob));
        await alice.sendText(await createEncryptedRoom(alice.user, [bob, carol]), 'first');
        const {engine, keyExchange} = alice.manager.services;

        await identity.signDevice(deviceId);
        await keyExchange.queryKeys([userId]);

        const content = await engine.call('encryptDeviceEvent', {address: {userId, deviceId}, event: {type: 'm.dummy', content: {}}});
        expect(content).toHaveProperty('ciphertext');
    });

    it('shares with unsigned devices only for the user who has no identity', async () => {
        const {alice, bob} = await startConversation(server);
        const unsignedDevice = await startDevice(await server.logIn(bob.user));
        const carol = await startDeviceWithoutIdentity(await server.createUser());

        const event = await alice.sendText(await createEncryptedRoom(alice.user, [bob.user, carol.user]), 'hello');

        expect(await carol.syncAndDecrypt(event)).toMatchObject({content: {body: 'hello'}});
        expect(await unsignedDevice.syncAndDecrypt(event)).toEqual({status: 'failed', cause: 'withheld_unverified'});
    });

    it('withholds the room key from an unsigned device that appears during sharing', async () => {
        const {alice, bob, room} = await startConversation(server);
        const unverifiedSender = await startDevice(await server.logIn(alice.user));
        const unsignedDevice = createDevice(await server.logIn(bob.user));
        unverifiedSender.interceptRequest = async (path, send) => {
            if (path.endsWith('/keys/claim')) {
                unverifiedSender.interceptRequest = forwardRequest;
                await unsignedDevice.start();
                unverifiedSender.changedUserIds.length = 0;
                await unverifiedSender.sync();
                await expect.poll(() => unverifiedSender.changedUserIds).toContain(bob.user.userId);
            }
            return send();
        };

        const event = await unverifiedSender.sendText(room, 'hello');

        expect(await unsignedDevice.syncAndDecrypt(event)).toEqual({status: 'failed', cause: 'withheld_unverified'});
    });

    it('refreshes every device list after a sync reset', async () => {
        const {alice, bob, room} = await startConversation(server);
        await alice.sendText(room, 'first');
        await alice.sendText(room, 'second');
        const unsignedDevice = await startDevice(await server.logIn(bob.user));

        await alice.manager.receiveSyncChanges({toDeviceEvents: [], changedUserIds: [], leftUserIds: [], isReset: true});

        expect(await unsignedDevice.syncAndDecrypt(await alice.sendText(room, 'third'))).toMatchObject({cause: 'withheld_unverified'});
    });

    it('encrypts concurrently in several rooms', async () => {
        const {alice, bob, room} = await startConversation(server);
        const rooms = [room, room, await createEncryptedRoom(alice.user, [bob.user])];

        const events = await Promise.all(rooms.map((targetRoom, index) => alice.sendText(targetRoom, `${index}`)));

        await bob.sync();
        expect(await bob.manager.decryptEvents(events)).toMatchObject(['0', '1', '2'].map((body) => ({content: {body}})));
    });
});

describe('invitees', () => {
    it.each([
        ['shared', 'decrypted'],
        ['invited', 'decrypted'],
        ['joined', 'failed'],
    ] as const)('with history visibility %s, decryption by an invitee has status %s', async (historyVisibility, status) => {
        const alice = await startDevice(await server.createUser());
        const invitee = await startDevice(await server.createUser());
        const room = await createEncryptedRoom(alice.user, [], [invitee.user]);

        const event = await alice.sendText({...room, historyVisibility}, 'hello');

        expect(await invitee.syncAndDecrypt(event)).toMatchObject({status});
    });

    it('shares with a first device before the sender has synced its sign-in', async () => {
        const alice = await startDevice(await server.createUser());
        const invitee = createDevice(await server.createUser());
        const room = await createEncryptedRoom(alice.user, [], [invitee.user]);
        await alice.sendText(room, 'first');
        await alice.sendText(room, 'second');

        await invitee.start();

        expect(await invitee.syncAndDecrypt(await alice.sendText(room, 'third'))).toMatchObject({content: {body: 'third'}});
    });

    it.each(['/keys/claim', '/sendToDevice/'])('shares with a first device that appears during a request to %s', async (endpoint) => {
        const {alice, bob} = await startConversation(server);
        const invitee = createDevice(await server.createUser());
        const room = await createEncryptedRoom(alice.user, [bob.user], [invitee.user]);
        alice.interceptRequest = async (path, send) => {
            if (path.includes(endpoint)) {
                alice.interceptRequest = forwardRequest;
                await invitee.start();
                await alice.manager.services.keyExchange.queryKeys([invitee.user.userId]);
            }
            return send();
        };

        const event = await alice.sendText(room, 'hello');

        expect(await invitee.syncAndDecrypt(event)).toMatchObject({content: {body: 'hello'}});
    });
});

describe('room key rotation', () => {
    it('excludes a member who left', async () => {
        const {alice, bob, room} = await startConversation(server);
        const firstEvent = await alice.sendText(room, 'first');

        const secondEvent = await alice.sendText({...room, joinedUserIds: [alice.user.userId]}, 'second');

        expect(await bob.syncAndDecrypt(firstEvent)).toMatchObject({content: {body: 'first'}});
        expect(await bob.decryptEvent(secondEvent)).toEqual({status: 'failed', cause: 'missing_key'});
    });

    it('excludes a device that was removed after the recipients were cached', async () => {
        const {alice, bob, room} = await startConversation(server);
        await alice.sendText(room, 'first');
        expect(await bob.syncAndDecrypt(await alice.sendText(room, 'second'))).toMatchObject({content: {body: 'second'}});

        await bob.user.post('/_matrix/client/v3/logout');
        await alice.sync();

        expect(await bob.decryptEvent(await alice.sendText(room, 'third'))).toEqual({status: 'failed', cause: 'missing_key'});
    });

    it('counts the messages from before a restart towards the rotation limit', async () => {
        const {alice, room} = await startConversation(server);
        room.encryptionContent.rotation_period_msgs = 3;
        const first = await alice.sendText(room, 'first');
        await alice.restart();

        const events = await Promise.all(['a', 'b', 'c'].map((body) => alice.sendText(room, body)));

        expect(events.filter(({event}) => event.content.session_id === first.event.content.session_id)).toHaveLength(2);
    });

    it('does not reuse a discarded key after a restart', async () => {
        const {alice, room} = await startConversation(server);
        const first = await alice.sendText(room, 'first');

        await alice.manager.discardRoomKey(room.roomId);
        await alice.restart();

        const second = await alice.sendText(room, 'second');
        expect(second.event.content.session_id).not.toBe(first.event.content.session_id);
    });

    it('discards a key that was created before a restart', async () => {
        const {alice, room} = await startConversation(server);
        const first = await alice.sendText(room, 'first');

        await alice.restart();
        await alice.manager.discardRoomKey(room.roomId);

        const second = await alice.sendText(room, 'second');
        expect(second.event.content.session_id).not.toBe(first.event.content.session_id);
    });

    it.each([[2, 2], ['invalid', 1], [-1, 1]])('with rotation_period_msgs %j, three events use %i keys', async (period, keyCount) => {
        const {alice, room} = await startConversation(server);
        room.encryptionContent.rotation_period_msgs = period;

        const events = await Promise.all(['a', 'b', 'c'].map((body) => alice.sendText(room, body)));

        expect(new Set(events.map(({event}) => event.content.session_id)).size).toBe(keyCount);
    });
});

describe('changed identity', () => {
    async function changeRecipientIdentity() {
        const {alice, bob, room} = await startConversation(server);
        await alice.sendText(room, 'first');
        const newLogin = await replaceIdentity(server, bob.user);
        await alice.sync();
        const getReceivedEvents = async () => (await newLogin.get(`${V3}/sync`)).to_device?.events ?? [];
        return {alice, room, userId: bob.user.userId, getReceivedEvents};
    }

    it('shares no key with the new identity, also after a restart', async () => {
        const {alice, room, userId, getReceivedEvents} = await changeRecipientIdentity();

        await expect(alice.sendText(room, 'second')).rejects.toEqual(new IdentityChangedError([userId]));
        await alice.restart();
        await expect(alice.sendText(room, 'second')).rejects.toEqual(new IdentityChangedError([userId]));

        expect(await getReceivedEvents()).toEqual([]);
    });

    it('shares with the new identity once the change is acknowledged', async () => {
        const {alice, room, userId, getReceivedEvents} = await changeRecipientIdentity();
        await expect(alice.sendText(room, 'second')).rejects.toThrow(IdentityChangedError);

        await alice.manager.acknowledgeIdentityChange(userId);
        await alice.sendText(room, 'second');

        expect(await getReceivedEvents()).toMatchObject([{type: 'm.room.encrypted', sender: alice.user.userId}]);
    });

    it.each(['verified', 'unverified'])('requires acknowledging a change of the own identity (%s device)', async (trust) => {
        const {alice, bob, room} = await startConversation(server);
        const sender = trust === 'verified' ? alice : await startDevice(await server.logIn(alice.user));
        await replaceIdentity(server, alice.user);
        await sender.sync();

        await expect(sender.sendText(room, 'hello')).rejects.toEqual(new IdentityChangedError([alice.user.userId]));
        await sender.manager.acknowledgeIdentityChange(alice.user.userId);

        expect(await bob.syncAndDecrypt(await sender.sendText(room, 'hello'))).toMatchObject({content: {body: 'hello'}});
    });
});
