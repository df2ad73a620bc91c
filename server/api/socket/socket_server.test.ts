import {once} from 'node:events';
import {Agent, request as sendHttpRequest} from 'node:http';

import {describe, expect, it, onTestFinished} from 'vitest';

import {createUser, setUpRoomTests} from '@test/rooms/room_fixture';
import {createRoom, ENCRYPTED, getSyncToken, listLabels, readHistory, sendMessage, setState} from '@test/rooms/room_requests';
import {connectSocket} from '@test/rooms/socket_client';
import {V3} from '@test/server/http_client';
import {formatConnectPacket, openRawWebSocket} from '@test/server/raw_connections';
import {startTestServer} from '@test/server/test_server';

setUpRoomTests();

function buildSendRequest(roomId: string, label: string) {
    return {roomId, txnId: label, type: ENCRYPTED, content: {ciphertext: label}};
}

describe('connecting', () => {
    it.for([[undefined, 'M_MISSING_TOKEN'], [{}, 'M_MISSING_TOKEN'], ['wrong', 'M_UNKNOWN_TOKEN']])(
        'with the token %j fails with %s',
        async ([accessToken, errcode], {server}) => {
            await expect(connectSocket({baseUrl: server.url, accessToken})).rejects.toMatchObject({data: {status: 401, errcode}});
        },
    );

    it('succeeds on a TCP connection that a reverse proxy has used for a large request', async ({alice}) => {
        const agent = new Agent({keepAlive: true, maxSockets: 1});
        const url = `${alice.baseUrl}${V3}/user/${alice.userId}/account_data/org.example.test`;
        const options = {agent, method: 'PUT', headers: {Authorization: `Bearer ${alice.accessToken}`}};
        sendHttpRequest(url, options, (response) => response.resume()).end(JSON.stringify({text: 'x'.repeat(40_000)}));
        await once(agent, 'free');

        const webSocket = await openRawWebSocket(alice, agent);
        webSocket.send(formatConnectPacket(alice));

        const [packet] = await Promise.race([once(webSocket, 'message'), once(webSocket, 'close')]);
        expect(String(packet)).toMatch(/^40\{"sid"/);
    });

    it('stays open after any number of refusals within the rate limit', async ({alice}) => {
        const socket = await connectSocket(alice);
        await Promise.all(Array.from({length: 150}, () => socket.emitWithAck('send', {})));

        expect(await socket.emitWithAck('sync', {})).toHaveProperty('next_batch');
    });

    it('ends with a 401 for the waiting sync when the token is revoked', async ({alice}) => {
        const socket = await connectSocket(alice);
        const response = socket.emitWithAck('sync', {since: await getSyncToken(alice)});
        await socket.emitWithAck('sync', {});
        await alice.post(`${V3}/logout`);

        expect(await response).toMatchObject({status: 401, errcode: 'M_UNKNOWN_TOKEN'});
        await expect.poll(() => socket.connected).toBe(false);
    });

    it('ends when the server stops', async ({server, alice}) => {
        const socket = await connectSocket(alice);
        await server.restart();
        await expect.poll(() => socket.connected).toBe(false);
    });

    it('answers the waiting sync before the server stops', async ({server, alice}) => {
        const socket = await connectSocket(alice);
        const response = socket.emitWithAck('sync', {since: await getSyncToken(alice)});
        await socket.emitWithAck('sync', {});
        await server.restart();

        expect(await response).toHaveProperty('next_batch');
    });
});

describe('send', () => {
    it.for(['websocket', 'polling'])('reaches a waiting sync over %s', async (transport, {alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        const response = (await connectSocket(bob, transport)).emitWithAck('sync', {since: await getSyncToken(bob)});
        const {eventId} = await (await connectSocket(alice, transport)).emitWithAck('send', buildSendRequest(roomId, 'hello'));

        const update = (await response).rooms.join[roomId];
        expect(update).toMatchObject({timeline: {events: [{event_id: eventId}]}, state_after: {events: [{state_key: alice.userId}]}});
    });

    it('keeps the order of requests that do not wait for each other', async ({alice}) => {
        const roomId = await createRoom(alice);
        const socket = await connectSocket(alice);
        const labels = Array.from({length: 300}, (_, index) => `message ${index}`);
        await Promise.all(labels.map((label) => socket.emitWithAck('send', buildSendRequest(roomId, label))));
        expect(listLabels(await readHistory(alice, roomId))).toEqual(labels);
    });

    it.for([
        ['no txnId', {txnId: undefined}, 400],
        ['a NUL in txnId', {txnId: 'a\0b'}, 400],
        ['a lone surrogate in txnId', {txnId: '\ud800'}, 400],
        ['binary content', {content: {bytes: new Uint8Array(4)}}, 400],
        ['oversize content', {content: {text: 'x'.repeat(200_000)}}, 413],
        ['an unknown room', {roomId: '!unknown'}, 403],
    ])('with %s is refused, and the connection stays usable', async ([, overrides, status], {alice}) => {
        const request = buildSendRequest(await createRoom(alice), 'a');
        const socket = await connectSocket(alice);

        expect(await socket.emitWithAck('send', {...request, ...overrides})).toMatchObject({status});
        expect(await socket.emitWithAck('send', request)).toHaveProperty('eventId');
    });

    it('is rate limited', async () => {
        const limitedServer = await startTestServer({environment: {CHANCERY_RATE_LIMIT_FACTOR: '0.001'}});
        onTestFinished(() => limitedServer.stop());
        const user = await createUser(limitedServer);
        const roomId = await createRoom(user);
        const socket = await connectSocket(user);

        const responses = await Promise.all(['a', 'b'].map((label) => socket.emitWithAck('send', buildSendRequest(roomId, label))));
        expect(responses).toMatchObject([{eventId: expect.any(String)}, {status: 429, retry_after_ms: expect.any(Number)}]);
    });
});

describe('sync', () => {
    async function createRooms(user, count: number): Promise<string[]> {
        return count === 0 ? [] : [await createRoom(user), ...await createRooms(user, count - 1)];
    }

    it('gives the rooms with the most recent messages first', async ({alice}) => {
        const [activeRoomId, renamedRoomId, ...newerRoomIds] = await createRooms(alice, 21);
        await sendMessage(alice, activeRoomId, 'recent');
        await setState(alice, renamedRoomId, 'm.room.name', {name: 'Renamed'});

        const response = await (await connectSocket(alice)).emitWithAck('sync', {});
        expect(Object.keys(response.rooms.join).sort()).toEqual([activeRoomId, ...newerRoomIds].sort());
        expect(response.has_more_rooms).toBe(true);
    });

    it('neither skips a room nor repeats a message that arrives between pages', async ({alice}) => {
        const [oldestRoomId] = await createRooms(alice, 21);
        const socket = await connectSocket(alice);
        const firstPage = await socket.emitWithAck('sync', {});
        await sendMessage(alice, oldestRoomId, 'between');
        const secondPage = await socket.emitWithAck('sync', {since: firstPage.next_batch});
        const update = await socket.emitWithAck('sync', {since: secondPage.next_batch});

        expect([Object.keys(secondPage.rooms.join), secondPage.has_more_rooms]).toEqual([[oldestRoomId], undefined]);
        expect([secondPage, update].flatMap(({rooms}) => listLabels(rooms.join[oldestRoomId].timeline.events))).toEqual(['between']);
    });

    it('shortens the timelines when many rooms have new events', async ({alice}) => {
        const roomIds = await createRooms(alice, 40);
        const since = await getSyncToken(alice);
        await Promise.all([...roomIds, ...Array(50).fill(roomIds[0])].map((roomId, index) => sendMessage(alice, roomId, String(index))));

        const {timeline} = (await (await connectSocket(alice)).emitWithAck('sync', {since})).rooms.join[roomIds[0]];

        expect([timeline.events.length, timeline.limited]).toEqual([50, true]);
    });

    it('starts afresh for a token of an earlier epoch', async ({server, alice}) => {
        const roomId = await createRoom(alice);
        const response = (await connectSocket(alice)).emitWithAck('sync', {since: await getSyncToken(alice)});
        await server.services.database.query("UPDATE stream_counter SET epoch = 'restored'");
        expect(await response).toMatchObject({is_reset: true, rooms: {join: {[roomId]: {}}}});
    });

    it('refuses a connection that holds too many at once', async ({alice}) => {
        const socket = await connectSocket(alice);
        const request = {since: await getSyncToken(alice)};
        expect(await Promise.any(Array.from({length: 9}, () => socket.emitWithAck('sync', request)))).toMatchObject({status: 429});
    });
});

it('answers an unknown event with M_UNRECOGNIZED', async ({alice}) => {
    expect(await (await connectSocket(alice)).emitWithAck('unknown')).toMatchObject({errcode: 'M_UNRECOGNIZED'});
});
