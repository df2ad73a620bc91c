import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';

import {getTypingUserIds, listReceipts, sendReceipt, setTyping} from '../rooms/ephemeral_requests.ts';
import {sendMessage, setState} from '../rooms/room_requests.ts';

import {runDisconnected, startTestNetwork, type TestNetwork} from './network.ts';
import {collectEdus, startSharedRoom} from './peer_keys.ts';
import {generatePeerUser} from './peer_rooms.ts';
import {readSyncedRoom} from './room_assertions.ts';

import type {TestServer} from '../server/test_server.ts';

let network: TestNetwork;
let server: TestServer;
let fixture: Awaited<ReturnType<typeof startSharedRoom>>;
let eventId: string;

/** Sends a receipt and a typing notification for each of `users`, and resolves to the room as the local user syncs it. */
async function sendEdus(users: Array<{userId: string}>, {type = 'm.read', data = {ts: 1}} = {}) {
    const {peer, localUser, roomId} = fixture;
    const receipts = Object.fromEntries(users.map(({userId}) => [userId, {event_ids: [eventId], data}]));
    const {status} = await peer.sendTransaction(server, {edus: [
        {edu_type: 'm.receipt', content: {[roomId]: {[type]: receipts}}},
        ...users.map(({userId}) => ({edu_type: 'm.typing', content: {room_id: roomId, user_id: userId, typing: true}})),
    ]});
    expect(status).toBe(200);
    return readSyncedRoom(localUser, roomId);
}

beforeAll(async () => {
    network = await startTestNetwork();
    server = await network.startServer();
});
beforeEach(async () => {
    fixture = await startSharedRoom(network, server);
    eventId = await sendMessage(fixture.localUser, fixture.roomId, 'hello');
});
afterAll(() => network.stop());

test('a peer speaks only for its own joined users', async () => {
    const {peer, localUser, remoteUser} = fixture;
    const room = await sendEdus([localUser, generatePeerUser(peer), remoteUser]);
    expect(listReceipts(room)).toMatchObject([{userId: remoteUser.userId}]);
    expect(getTypingUserIds(room)).toEqual([remoteUser.userId]);
});

test('the server ACL applies to receipts and typing', async () => {
    // The ACL ignores ports, and every test server is on localhost.
    await setState(fixture.localUser, fixture.roomId, 'm.room.server_acl', {allow: []});
    expect((await sendEdus([fixture.remoteUser])).ephemeral).toBeUndefined();
});

test.each([
    ['private', {type: 'm.read.private'}],
    ['malformed', {data: {ts: 'now'}}],
    ['in an unknown thread', {data: {ts: 1, thread_id: '$unknown'}}],
])('a receipt that is %s is dropped', async (_description, options) => {
    expect(listReceipts(await sendEdus([fixture.remoteUser], options))).toEqual([]);
});

test('a private receipt is not sent', async () => {
    const {peer, localUser, roomId} = fixture;
    await sendReceipt(localUser, roomId, eventId, {type: 'm.read.private'});
    expect(await collectEdus(peer, localUser, 'm.receipt')).toEqual([]);
});

test('typing does not accumulate for an unreachable peer', async () => {
    const {peer, localUser, roomId} = fixture;
    const rows = await runDisconnected(server, async () => {
        for (let index = 0; index < 10; index++) {
            await setTyping(localUser, roomId, index % 2 === 0);
        }
        const statement = "SELECT edu FROM federation_outbox WHERE destination = $1 AND edu LIKE '%m.typing%' ORDER BY id";
        return server.services.database.query(statement, [peer.serverName]);
    });

    // One more can belong to the transaction in flight.
    expect(rows.length).toBeLessThanOrEqual(2);
    expect(JSON.parse(rows.at(-1).edu).content.typing).toBe(false);
});
