import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {startTestNetwork, type TestNetwork} from '@test/federation/network';
import {collectEdus, sendToDevice, startSharedRoom, startUnsharedRoom} from '@test/federation/peer_keys';
import {generatePeerUser, joinAsPeer} from '@test/federation/peer_rooms';
import {V1} from '@test/federation/test_peer';
import {requestSync} from '@test/rooms/room_requests';
import {matchError, V3} from '@test/server/http_client';
import {generatePreKeys, OLM_KEY_ALGORITHM, publishDeviceKeys, publishIdentity} from '@test/server/test_keys';

import {DEVICE_LIST_UPDATE_EDU, SIGNING_KEY_UPDATE_EDU} from './device_announcer.ts';
import {TO_DEVICE_EDU} from './to_device_relay.ts';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

let network: TestNetwork;
let server: TestServer;

beforeAll(async () => {
    network = await startTestNetwork();
    server = await network.startServer();
});
afterAll(() => network.stop());

describe("a peer's key requests", () => {
    it('return the public keys without the device name and the user-signing key', async () => {
        const {peer, localUser} = await startUnsharedRoom(network, server);
        const {userId, deviceId} = localUser;
        const {deviceKeys} = await publishDeviceKeys(localUser);
        const {body: identity} = await publishIdentity(localUser);
        await localUser.put(`${V3}/devices/${deviceId}`, {display_name: 'Laptop of the minister'});
        const query = {device_keys: {[userId]: [], '@other:third.test': []}};

        const {body} = await peer.sendRequest(server, 'POST', `${V1}/user/keys/query`, query);

        expect(body).toEqual({
            device_keys: {[userId]: {[deviceId]: deviceKeys}},
            master_keys: {[userId]: identity.master_key},
            self_signing_keys: {[userId]: identity.self_signing_key},
        });
    });

    it('claim each one-time key once', async () => {
        const {peer, localUser} = await startUnsharedRoom(network, server);
        const {userId, deviceId} = localUser;
        const preKeys = generatePreKeys(['only']);
        await localUser.post(`${V3}/keys/upload`, {one_time_keys: preKeys});
        const claim = {one_time_keys: {[userId]: {[deviceId]: OLM_KEY_ALGORITHM}}};
        const claimKey = () => peer.sendRequest(server, 'POST', `${V1}/user/keys/claim`, claim);

        expect((await claimKey()).body).toEqual({one_time_keys: {[userId]: {[deviceId]: preKeys}}});
        expect((await claimKey()).body).toEqual({one_time_keys: {}});
    });

    it('return the device list with the stream ID of its last update', async () => {
        const {peer, localUser} = await startSharedRoom(network, server);
        const {deviceKeys} = await publishDeviceKeys(localUser);
        const [update] = await collectEdus(peer, localUser, DEVICE_LIST_UPDATE_EDU);

        const {body} = await peer.sendRequest(server, 'GET', `${V1}/user/devices/${localUser.userId}`);

        expect(body).toEqual({
            user_id: localUser.userId,
            stream_id: update.stream_id,
            devices: [{device_id: localUser.deviceId, keys: deviceKeys}],
        });
    });

    it('are refused for the device list of a remote user', async () => {
        const {peer, remoteUser} = await startUnsharedRoom(network, server);

        const response = await peer.sendRequest(server, 'GET', `${V1}/user/devices/${remoteUser.userId}`);

        expect(response).toMatchObject(matchError(400, 'M_INVALID_PARAM'));
    });

    it('are refused from outside the allow-list', async () => {
        const [peer, {userId}] = await Promise.all([network.startPeer(), server.createUser()]);

        expect(await peer.sendRequest(server, 'GET', `${V1}/user/devices/${userId}`)).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });
});

describe('key announcements', () => {
    it('form a chain over added and deleted devices', async () => {
        const {peer, localUser} = await startSharedRoom(network, server);
        const secondDevice = await server.logIn(localUser);
        const {deviceKeys} = await publishDeviceKeys(localUser);
        await publishDeviceKeys(secondDevice);
        await secondDevice.post(`${V3}/logout`);

        const updates = await collectEdus(peer, localUser, DEVICE_LIST_UPDATE_EDU);

        expect(updates).toMatchObject([
            {device_id: localUser.deviceId, prev_id: [], deleted: false, keys: deviceKeys},
            {device_id: secondDevice.deviceId, prev_id: [updates[0].stream_id], deleted: false},
            {device_id: secondDevice.deviceId, prev_id: [updates[1].stream_id], deleted: true},
        ]);
    });

    it('carry a new identity without its user-signing key', async () => {
        const {peer, localUser} = await startSharedRoom(network, server);

        const {body} = await publishIdentity(localUser);

        expect(await collectEdus(peer, localUser, SIGNING_KEY_UPDATE_EDU)).toEqual([
            {user_id: localUser.userId, master_key: body.master_key, self_signing_key: body.self_signing_key},
        ]);
    });

    it('do not reach a server that shares no room', async () => {
        const {peer, localUser} = await startUnsharedRoom(network, server);

        await publishDeviceKeys(localUser);

        expect(await collectEdus(peer, localUser, DEVICE_LIST_UPDATE_EDU)).toEqual([]);
    });

    it('are repeated once when a room is first shared', async () => {
        const {peer, localUser, roomId} = await startUnsharedRoom(network, server);
        const {deviceKeys} = await publishDeviceKeys(localUser);
        const {body} = await publishIdentity(localUser);

        await joinAsPeer(peer, server, roomId, generatePeerUser(peer).userId);
        await joinAsPeer(peer, server, roomId, generatePeerUser(peer).userId);

        expect(await collectEdus(peer, localUser, DEVICE_LIST_UPDATE_EDU)).toMatchObject([{keys: deviceKeys}]);
        expect(await collectEdus(peer, localUser, SIGNING_KEY_UPDATE_EDU)).toMatchObject([{master_key: body.master_key}]);
    });
});

describe('outbound to-device messages', () => {
    it('are split when one request exceeds the size of an EDU', async () => {
        const {peer, localUser, remoteUser} = await startUnsharedRoom(network, server);
        const contents = Object.fromEntries(Array.from({length: 250}, (_value, index) => [`DEVICE${index}`, {body: 'é'.repeat(1_000)}]));

        await sendToDevice(localUser, 'org.example.key', {[remoteUser.userId]: contents});

        const edus = await collectEdus(peer, localUser, TO_DEVICE_EDU);
        expect(Object.assign({}, ...edus.map(({messages}) => messages[remoteUser.userId]))).toEqual(contents);
        expect(new Set(edus.map((edu) => edu.message_id)).size).toBe(edus.length);
    });

    it('are sent in order, and once for a repeated transaction ID', async () => {
        const {peer, localUser, remoteUser} = await startUnsharedRoom(network, server);

        for (const txnId of ['first', 'second', 'first', 'third']) {
            await sendToDevice(localUser, 'org.example.key', {[remoteUser.userId]: {REMOTE: {txnId}}}, txnId);
        }

        const edus = await collectEdus(peer, localUser, TO_DEVICE_EDU);
        expect(edus.map(({messages}) => messages[remoteUser.userId].REMOTE.txnId)).toEqual(['first', 'second', 'third']);
    });
});

describe('inbound to-device messages', () => {
    function buildEdu(sender: string, {userId, deviceId}: TestUser, messageId: string) {
        const messages = {[userId]: {[deviceId]: {messageId}}};
        return {edu_type: TO_DEVICE_EDU, content: {sender, type: 'org.example.key', message_id: messageId, messages}};
    }

    async function readMessageIds(user: TestUser): Promise<string[]> {
        return (await requestSync(user)).to_device.events.map(({content}) => content.messageId);
    }

    it('are delivered in order, and once for a repeated message ID', async () => {
        const {peer, localUser, remoteUser} = await startUnsharedRoom(network, server);

        await peer.sendTransaction(server, {edus: ['b', 'a'].map((messageId) => buildEdu(remoteUser.userId, localUser, messageId))});
        await peer.sendTransaction(server, {edus: ['a', 'c'].map((messageId) => buildEdu(remoteUser.userId, localUser, messageId))});

        expect(await readMessageIds(localUser)).toEqual(['b', 'a', 'c']);
    });

    it('of different senders share one commit', async () => {
        const {peer, localUser} = await startUnsharedRoom(network, server);
        const edus = ['a', 'b', 'c'].map((messageId) => buildEdu(generatePeerUser(peer).userId, localUser, messageId));
        let commitCount = 0;
        server.services.stream.subscribe({
            onUpdate({changes}) {
                commitCount += Number(changes.some(({kind}) => kind === 'to_device'));
            },
            onReset: () => undefined,
        });

        await peer.sendTransaction(server, {edus});

        expect([await readMessageIds(localUser), commitCount]).toEqual([['a', 'b', 'c'], 1]);
    });

    it("are dropped unless the sender is one of the peer's users", async () => {
        const {peer, localUser, remoteUser} = await startUnsharedRoom(network, server);
        const senders = [localUser.userId, '@other:third.test', 'malformed', remoteUser.userId];

        await peer.sendTransaction(server, {edus: senders.map((sender) => buildEdu(sender, localUser, sender))});

        expect(await readMessageIds(localUser)).toEqual([remoteUser.userId]);
    });
});

it('tells a peer that is listed again of a device that was added meanwhile', async () => {
    const {peer, localUser} = await startSharedRoom(network, server);
    const admin = await server.createUser({admin: true});
    await admin.put('/admin/policy', {federationAllow: []});
    const {deviceKeys} = await publishDeviceKeys(localUser);

    await admin.put('/admin/policy', {federationAllow: [peer.serverName]});

    expect(await collectEdus(peer, localUser, DEVICE_LIST_UPDATE_EDU)).toMatchObject([{keys: deviceKeys}]);
});

it('creates an outbox queue only for a listed server', async () => {
    const {peer, localUser, remoteUser} = await startUnsharedRoom(network, server);
    const unlisted = await network.startPeer();

    await sendToDevice(localUser, 'test', {[remoteUser.userId]: {'*': {}}, [generatePeerUser(unlisted).userId]: {'*': {}}});

    const statement = 'SELECT server_name FROM federation_destinations WHERE server_name = ANY ($1)';
    const rows = await server.services.database.query(statement, [[peer.serverName, unlisted.serverName]]);
    expect(rows).toEqual([{server_name: peer.serverName}]);
});
