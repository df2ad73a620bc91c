import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {buildV1RoomPath, readHistory} from '../rooms/room_requests.ts';

import {defineEphemeralTests} from './ephemeral_contract.ts';
import {setAllowList, startTestNetwork, type TestNetwork} from './network.ts';
import {generatePeerUser, hostRoom} from './peer_rooms.ts';
import {joinThrough} from './room_assertions.ts';
import {defineCommonTests, defineRoomVersionTests} from './room_contract.ts';

import type {TestServer} from '../server/test_server.ts';

let network: TestNetwork;
let servers: TestServer[];

async function createParticipants() {
    return {host: await servers[0].createUser(), guest: await servers[1].createUser()};
}

beforeAll(async () => {
    network = await startTestNetwork();
    servers = await network.startFederatedServers();
});
afterAll(() => network.stop());

describe.each(['10', '12'])('room version %s', (versionId) => defineRoomVersionTests(createParticipants, versionId));
describe('any room version', () => defineCommonTests(createParticipants));
describe('receipts and typing', () => defineEphemeralTests(createParticipants));

test('a lookup by timestamp finds a backfilled event', async () => {
    const [peer, user] = await Promise.all([network.startPeer(), servers[0].createUser()]);
    await setAllowList(servers[0], [...servers, peer]);
    const owner = generatePeerUser(peer);
    const room = hostRoom(peer, owner.userId);
    const appendLaterMessage = async () => {
        await expect.poll(Date.now, {interval: 1}).toBeGreaterThan(room.head.pdu.origin_server_ts);
        return room.append({sender: owner.userId, type: 'm.room.encrypted', content: {}});
    };
    const {eventId, pdu} = await appendLaterMessage();
    await appendLaterMessage();
    await joinThrough(user, room.roomId, owner);
    await readHistory(user, room.roomId);

    const result = await user.get(buildV1RoomPath(room.roomId, 'timestamp_to_event'), {ts: pdu.origin_server_ts, dir: 'f'});

    expect(result.event_id).toBe(eventId);
});
