import {describe, expect, it} from 'vitest';

import {addDevice, setUpRoomTests} from '@test/rooms/room_fixture';
import {
    buildRoomPath,
    changeMembership,
    createRoom,
    ENCRYPTED,
    listLabels,
    readHistory,
    sendMessage,
    setState,
} from '@test/rooms/room_requests';
import {connectSocket} from '@test/rooms/socket_client';

setUpRoomTests();

function requestRedaction(user, roomId: string, eventId: string) {
    return user.request('PUT', buildRoomPath(roomId, 'redact', eventId, 'txn'), {body: {reason: 'mistake'}});
}

describe('a repeated txnId', () => {
    it('gives one event through all transports at once', async ({alice}) => {
        const roomId = await createRoom(alice);
        const socket = await connectSocket(alice);
        const event = {type: ENCRYPTED, content: {ciphertext: 'once'}};
        const [eventId, ...responses] = await Promise.all([
            sendMessage(alice, roomId, 'once', 'txn'),
            alice.put(`/rooms/${roomId}/events/txn`, event),
            socket.emitWithAck('send', {...event, roomId, txnId: 'txn'}),
            socket.emitWithAck('send', {...event, roomId, txnId: 'txn'}),
        ]);

        expect(responses).toEqual([{eventId}, {eventId}, {eventId}]);
        expect(listLabels(await readHistory(alice, roomId))).toEqual(['once']);
    });

    it('gives the same event after a restart', async ({server, alice}) => {
        const roomId = await createRoom(alice);
        const eventId = await sendMessage(alice, roomId, 'once', 'txn');
        await server.restart();
        expect(await sendMessage(alice, roomId, 'once', 'txn')).toBe(eventId);
    });

    it('gives the same event after the sender was removed', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        const eventId = await sendMessage(bob, roomId, 'once', 'txn');
        await changeMembership(alice, roomId, 'kick', bob);
        expect(await sendMessage(bob, roomId, 'once', 'txn')).toBe(eventId);
    });

    it('gives a new event for another user, device, room or type', async ({server, alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        const eventIds = [
            await sendMessage(alice, roomId, 'a', 'txn'),
            await sendMessage(bob, roomId, 'a', 'txn'),
            await sendMessage(await addDevice(server, alice), roomId, 'a', 'txn'),
            await sendMessage(alice, await createRoom(alice), 'a', 'txn'),
            (await alice.put(buildRoomPath(roomId, 'send', 'm.reaction', 'txn'))).event_id,
        ];
        expect(new Set(eventIds).size).toBe(5);
    });
});

describe('sending', () => {
    it('refuses a non-member without failing the concurrent sends of members', async ({alice, bob}) => {
        const roomId = await createRoom(alice);
        const results = await Promise.allSettled([alice, bob, alice].map((user) => sendMessage(user, roomId, user.userId)));

        expect(results[1].reason.message).toContain('403');
        expect(listLabels(await readHistory(alice, roomId))).toEqual([alice.userId, alice.userId]);
    });

    it.for([['private_chat', 403], ['public_chat', 200]])('answers plaintext in a %s with %i', async ([preset, status], {alice}) => {
        const path = buildRoomPath(await createRoom(alice, [], {preset}), 'send', 'm.room.message', 'txn');
        expect((await alice.request('PUT', path, {body: {msgtype: 'm.text', body: 'hello'}})).status).toBe(status);
    });

    it('returns unusual content unchanged', async ({server, alice}) => {
        const roomId = await createRoom(alice);
        const rawBody = '{"__proto__":{"a":1},"text":"nul \\u0000 quote \\" backslash \\\\ 🙂"}';
        const {event_id: eventId} = await alice.requestOk('PUT', buildRoomPath(roomId, 'send', 'org.example', 'txn'), {rawBody});
        await server.restart();
        expect(JSON.stringify((await alice.get(buildRoomPath(roomId, 'event', eventId))).content)).toBe(rawBody);
    });

    it.for([
        ['a float', '{"value":1.5}', 400, 'M_BAD_JSON'],
        ['an array', '[]', 400, 'M_BAD_JSON'],
        ['a lone surrogate', '{"text":"\\ud800"}', 400, 'M_BAD_JSON'],
        ['deep nesting', `{"value":${'['.repeat(63)}${']'.repeat(63)}}`, 400, 'M_BAD_JSON'],
        ['content that fits the request but not the event', JSON.stringify({text: 'x'.repeat(65_400)}), 413, 'M_TOO_LARGE'],
    ])('refuses %s', async ([, rawBody, status, errcode], {alice}) => {
        const path = buildRoomPath(await createRoom(alice), 'send', 'org.example', 'txn');
        expect(await alice.request('PUT', path, {rawBody})).toMatchObject({status, body: {errcode}});
    });

    it('reloads a room whose revision changed behind the cache', async ({server, alice}) => {
        const roomId = await createRoom(alice);
        await server.services.database.query('UPDATE rooms SET revision = revision + 1 WHERE room_id = $1', [roomId]);
        await sendMessage(alice, roomId, 'retried');
        expect(listLabels(await readHistory(alice, roomId))).toEqual(['retried']);
    });
});

describe('state', () => {
    it('can be set by a moderator and not by a member', async ({alice, bob, carol}) => {
        const roomId = await createRoom(alice, [bob, carol], {power_level_content_override: {users: {[bob.userId]: 50}}});
        const setName = (user) => user.request('PUT', buildRoomPath(roomId, 'state', 'm.room.name'), {body: {name: user.username}});
        expect([(await setName(bob)).status, (await setName(carol)).status]).toEqual([200, 403]);
    });

    it('adds no event for a repeated request', async ({alice}) => {
        const roomId = await createRoom(alice);
        const eventId = await setState(alice, roomId, 'org.example', {value: 1}, 'a/b');
        expect(await setState(alice, roomId, 'org.example', {value: 1}, 'a/b')).toBe(eventId);
    });

    it('carries the content that it replaced', async ({alice}) => {
        const roomId = await createRoom(alice, [], {name: 'Old'});
        await setState(alice, roomId, 'm.room.name', {name: 'New'});
        expect((await readHistory(alice, roomId)).at(-1).unsigned.prev_content).toEqual({name: 'Old'});
    });

    it('cannot turn encryption off', async ({alice}) => {
        await expect(setState(alice, await createRoom(alice), 'm.room.encryption', {})).rejects.toThrow('403');
    });
});

describe('redaction', () => {
    it.for(['10', '12'])('prunes the event in room version %s', async (version, {alice, bob}) => {
        const roomId = await createRoom(alice, [bob], {room_version: version});
        const eventId = await sendMessage(bob, roomId, 'secret');
        await requestRedaction(bob, roomId, eventId);

        const event = await alice.get(buildRoomPath(roomId, 'event', eventId));
        expect(event.content).toEqual({});
        expect(event.unsigned.redacted_because).toMatchObject({redacts: eventId, content: {redacts: eventId, reason: 'mistake'}});
    });

    it('removes the content from the database', async ({server, alice}) => {
        const roomId = await createRoom(alice);
        const eventId = await sendMessage(alice, roomId, 'confidential');
        const findCopies = () => server.services.database.query("SELECT event_id FROM events WHERE json LIKE '%confidential%'");
        expect(await findCopies()).toHaveLength(1);

        await requestRedaction(alice, roomId, eventId);
        expect(await findCopies()).toEqual([]);
    });

    it("of another user's event needs the redact level", async ({alice, bob, carol}) => {
        const roomId = await createRoom(alice, [bob, carol], {power_level_content_override: {users: {[bob.userId]: 50}}});
        const eventId = await sendMessage(alice, roomId, 'a');

        expect((await requestRedaction(carol, roomId, eventId)).status).toBe(403);
        expect((await requestRedaction(bob, roomId, eventId)).status).toBe(200);
    });

    it('does not reach an event of another room', async ({alice, bob}) => {
        const eventId = await sendMessage(alice, await createRoom(alice), 'a');
        expect((await requestRedaction(bob, await createRoom(bob), eventId)).status).toBe(404);
    });

    it.for(['m.room.create', 'm.room.encryption'])('of %s is refused', async (type, {alice}) => {
        const roomId = await createRoom(alice);
        const event = await alice.get(buildRoomPath(roomId, 'state', type), {format: 'event'});
        expect((await requestRedaction(alice, roomId, event.event_id)).status).toBe(403);
    });

    it('cannot avoid the redact level by being sent as state', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [bob], {power_level_content_override: {state_default: 0}});
        const eventId = await sendMessage(alice, roomId, 'kept');

        await expect(setState(bob, roomId, 'm.room.redaction', {redacts: eventId})).rejects.toThrow('400');
        expect(listLabels(await readHistory(alice, roomId))).toEqual(['kept']);
    });
});
