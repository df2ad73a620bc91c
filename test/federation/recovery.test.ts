import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';

import {DENIED_SERVER_FIELD} from '@chancery/protocol/errors';

import {changeMembership, getState, listLabels, requestMembership, sendMessage, sendMessages, setState} from '../rooms/room_requests.ts';
import {V3} from '../server/http_client.ts';

import {runDisconnected, runWithoutDelivery, setAllowList, startTestNetwork, type TestNetwork} from './network.ts';
import {runPartitionScenario} from './partition_scenario.ts';
import {
    createSharedRoom,
    joinThrough,
    readLabels,
    readSyncedRoom,
    requestEntry,
    waitForSameState,
    waitForSyncSection,
} from './room_assertions.ts';

import type {TestServer} from '../server/test_server.ts';
import type {TestUser} from '../server/test_user.ts';

let network: TestNetwork;
let servers: TestServer[];
let alice: TestUser;
let bob: TestUser;
let carol: TestUser;

beforeAll(async () => {
    network = await startTestNetwork();
    servers = await network.startFederatedServers(3);
});
beforeEach(async () => {
    await Promise.all(servers.map((server) => setAllowList(server, servers)));
    [alice, bob, carol] = await Promise.all(servers.map((server) => server.createUser()));
});
afterAll(() => network.stop());

test.each([1, 2])('two servers converge after partition %i', (seed) => {
    return runPartitionScenario(servers[0], () => servers[1].createUser(), seed);
});

test('a join through one server is relayed to the others', async () => {
    const roomId = await createSharedRoom(alice, [bob, carol]);
    await waitForSameState(alice, bob, roomId);
    await sendMessage(bob, roomId, 'to both');
    await expect.poll(() => readLabels(carol, roomId)).toEqual(['to both']);
});

test('servers that join at the same time learn of each other', async () => {
    const roomId = await createSharedRoom(alice);
    await Promise.all([bob, carol].map((user) => joinThrough(user, roomId, alice)));
    await waitForSameState(alice, bob, roomId);
    await waitForSameState(alice, carol, roomId);
});

test('events that were never delivered are fetched when a later one cites them', async () => {
    const roomId = await createSharedRoom(alice, [bob]);
    const labels = await runWithoutDelivery(servers[0], async () => {
        await setState(alice, roomId, 'm.room.topic', {topic: 'Missed'});
        return sendMessages(alice, roomId, 130);
    });
    await sendMessage(alice, roomId, 'latest');
    await expect.poll(() => readLabels(bob, roomId)).toEqual([...labels, 'latest']);
    await waitForSameState(alice, bob, roomId);
});

test('an invite that overtakes the kick before it is not lost', async () => {
    const roomId = await createSharedRoom(alice, [bob]);
    const holdOutboxUntil = (timestamp: number) => {
        return servers[0].services.database.query('UPDATE federation_destinations SET lease_expires_ts = $1', [timestamp]);
    };
    await sendMessage(alice, roomId, 'opens the queue');
    await expect.poll(() => servers[0].services.database.query('SELECT FROM federation_outbox')).toEqual([]);
    await holdOutboxUntil(Number.MAX_SAFE_INTEGER);
    await changeMembership(alice, roomId, 'kick', bob);
    await changeMembership(alice, roomId, 'invite', bob);
    expect((await readSyncedRoom(bob, roomId)).section).toBe('join');

    await holdOutboxUntil(0);
    await waitForSyncSection(bob, roomId, 'invite');
});

test('a denied knock ends on the server of the user who knocked', async () => {
    const roomId = await createSharedRoom(alice);
    await setState(alice, roomId, 'm.room.join_rules', {join_rule: 'knock'});
    await requestEntry(bob, roomId, alice, 'knock');
    await changeMembership(alice, roomId, 'kick', bob);
    await waitForSyncSection(bob, roomId, 'leave');
});

test('an invite can be rejected while the inviting server is unreachable', async () => {
    const roomId = await createSharedRoom(alice, [], {invite: [bob.userId]});
    await runDisconnected(servers[0], () => changeMembership(bob, roomId, 'leave'));
    expect((await readSyncedRoom(bob, roomId)).section).toBe('leave');
});

test('the remote directory lists only rooms that are open to other servers', async () => {
    const roomId = await createSharedRoom(alice, [], {visibility: 'public'});
    const closedRoomId = await createSharedRoom(alice, [], {visibility: 'public', creation_content: {'m.federate': false}});
    const {chunk} = await bob.get(`${V3}/publicRooms`, {server: servers[0].serverName});
    const listedIds = chunk.map((room) => room.room_id);
    expect(listedIds).toContain(roomId);
    expect(listedIds).not.toContain(closedRoomId);
});

describe('a server outside the allow-list', () => {
    beforeEach(() => setAllowList(servers[0], [servers[1]]));

    test.each([
        ['an invite', async () => requestMembership(alice, await createSharedRoom(alice), 'invite', carol)],
        ['a join', async () => requestEntry(alice, await createSharedRoom(carol), carol)],
        ['an alias', () => alice.request('POST', `${V3}/join/%23room:${servers[2].serverName}`, {body: {}})],
        ['a profile', () => alice.request('GET', `${V3}/profile/${carol.userId}`)],
    ])('%s is refused with the reason', async (_description, sendRequest) => {
        const error = 'This organisation does not allow contact with that server';
        const body = {errcode: 'M_FORBIDDEN', error, [DENIED_SERVER_FIELD]: servers[2].serverName};
        expect(await sendRequest()).toMatchObject({status: 403, body});
    });

    test('its user appears as a member after joining through a partner', async () => {
        const roomId = await createSharedRoom(bob, [alice, carol]);
        await expect.poll(() => getState(alice, roomId, 'm.room.member', carol.userId)).toMatchObject({membership: 'join'});
    });

    test('its messages arrive only through the partner, once the partner cites them', async () => {
        const roomId = await createSharedRoom(bob, [alice, carol]);
        await sendMessage(carol, roomId, 'unlisted');
        await expect.poll(() => readLabels(bob, roomId)).toEqual(['unlisted']);
        expect(await readLabels(alice, roomId)).toEqual([]);

        await sendMessage(bob, roomId, 'partner');
        await expect.poll(async () => listLabels((await readSyncedRoom(alice, roomId)).timeline.events)).toEqual(['unlisted', 'partner']);
    });
});
