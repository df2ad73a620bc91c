import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {getServerName} from '@chancery/protocol/identifiers';
import {defineEphemeralTests} from '@test/federation/ephemeral_contract';
import {runWithoutDelivery, setAllowList, startTestNetwork, type TestNetwork} from '@test/federation/network';
import {createSharedRoom, readLabels, requestEntry, waitForSameState} from '@test/federation/room_assertions';
import {defineCommonTests, defineRoomVersionTests} from '@test/federation/room_contract';
import {createRoom, sendMessage, sendMessages, setState} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';

import {readCertificateSettings, registerSynapseUser} from './synapse.ts';

import type {TestServer} from '@test/server/test_server';

let network: TestNetwork;
let server: TestServer;

beforeAll(async () => {
    network = await startTestNetwork(readCertificateSettings());
    server = await network.startServer();
    await setAllowList(server, [{serverName: getServerName((await registerSynapseUser()).userId)}]);
});
afterAll(() => network.stop());

describe.each([
    ['Chancery', async () => ({host: await server.createUser(), guest: await registerSynapseUser()})],
    ['Synapse', async () => ({host: await registerSynapseUser(), guest: await server.createUser()})],
])('rooms created on %s', (_hostName, createParticipants) => {
    describe.each(['10', '11', '12'])('room version %s', (versionId) => defineRoomVersionTests(createParticipants, versionId));
    describe('any room version', () => defineCommonTests(createParticipants));
    describe('receipts and typing', () => defineEphemeralTests(createParticipants));

    test.each(['6', '7', '8', '9'])('a room of version %s is shared', async (versionId) => {
        const {host, guest} = await createParticipants();
        const roomId = await createRoom(host, [guest], {room_version: versionId});
        await sendMessage(guest, roomId, 'hello');
        await expect.poll(() => readLabels(host, roomId)).toEqual(['hello']);
        await waitForSameState(host, guest, roomId);
    });
});

test('joining a room of version 5 is refused with the reason', async () => {
    const host = await registerSynapseUser();
    const response = await requestEntry(await server.createUser(), await createSharedRoom(host, [], {room_version: '5'}), host);
    expect(response).toMatchObject({status: 400, body: {errcode: 'M_INCOMPATIBLE_ROOM_VERSION'}});
    expect(response.body.error).toMatch('version 5');
});

test('Synapse lists our public rooms', async () => {
    const roomId = await createSharedRoom(await server.createUser(), [], {visibility: 'public', name: 'Customer desk'});
    const request = {query: {server: server.serverName}, body: {filter: {generic_search_term: 'customer'}}};
    const {chunk} = await (await registerSynapseUser()).requestOk('POST', `${V3}/publicRooms`, request);
    expect(chunk).toMatchObject([{room_id: roomId}]);
});

test('events that Synapse could not deliver are fetched from it', async () => {
    const [local, remote] = [await server.createUser(), await registerSynapseUser()];
    const roomId = await createSharedRoom(remote, [local]);
    await setAllowList(server, []);
    const labels = await sendMessages(remote, roomId, 60);
    await setAllowList(server, [{serverName: getServerName(remote.userId)}]);
    await setState(local, roomId, 'm.room.member', {membership: 'join', displayname: 'Back'}, local.userId);
    await sendMessage(remote, roomId, 'latest');
    await expect.poll(() => readLabels(local, roomId)).toEqual([...labels, 'latest']);
});

test('Synapse fetches events that we never delivered', async () => {
    const [local, remote] = [await server.createUser(), await registerSynapseUser()];
    const roomId = await createSharedRoom(local, [remote]);
    const labels = await runWithoutDelivery(server, async () => {
        await setState(local, roomId, 'm.room.topic', {topic: 'Missed'});
        return sendMessages(local, roomId, 30);
    });
    await sendMessage(local, roomId, 'latest');
    await expect.poll(() => readLabels(remote, roomId)).toEqual([...labels, 'latest']);
    await waitForSameState(local, remote, roomId);
});
