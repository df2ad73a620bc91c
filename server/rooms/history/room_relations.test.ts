import {randomUUID} from 'node:crypto';

import {describe, expect, test} from 'vitest';

import {setUpRoomTests} from '@test/rooms/room_fixture';
import {buildRoomPath, changeMembership, createRoom, ENCRYPTED, listLabels, sendMessage, setState} from '@test/rooms/room_requests';

import type {TestUser} from '@test/server/test_user';

setUpRoomTests();

function buildRelationsPath(roomId: string, ...segments: string[]): string {
    return buildRoomPath(roomId, 'relations', ...segments).replace('/v3/', '/v1/');
}

async function sendRelation(user: TestUser, roomId: string, relType: string, eventId: string, label: string): Promise<string> {
    const content = {ciphertext: label, 'm.relates_to': {rel_type: relType, event_id: eventId}};
    return (await user.put(buildRoomPath(roomId, 'send', ENCRYPTED, randomUUID()), content)).event_id;
}

function requestReaction(user: TestUser, roomId: string, eventId: string, key = '👍') {
    const body = {'m.relates_to': {rel_type: 'm.annotation', event_id: eventId, key}};
    return user.request('PUT', buildRoomPath(roomId, 'send', 'm.reaction', randomUUID()), {body});
}

function redactEvent(user: TestUser, roomId: string, eventId: string) {
    return user.put(buildRoomPath(roomId, 'redact', eventId, randomUUID()), {});
}

async function createRoomWithMessage(sender: TestUser, members: TestUser[] = []) {
    const roomId = await createRoom(sender, members);
    return {roomId, eventId: await sendMessage(sender, roomId, 'root')};
}

describe('/relations', () => {
    test('filters by relation type and event type', async ({alice}) => {
        const {roomId, eventId} = await createRoomWithMessage(alice);
        await sendRelation(alice, roomId, 'm.thread', eventId, 'reply');
        await sendRelation(alice, roomId, 'm.annotation', eventId, 'annotation');
        await requestReaction(alice, roomId, eventId);

        const filters = [[], ['m.annotation'], ['m.annotation', 'm.reaction']];
        const pages = await Promise.all(filters.map((segments) => alice.get(buildRelationsPath(roomId, eventId, ...segments))));

        expect(pages.map(({chunk}) => chunk.length)).toEqual([3, 2, 1]);
    });

    test.for([['b', ['3', '2'], ['1']], ['f', ['1', '2'], ['3']]])('pages in direction %s', async ([dir, ...expectedPages], {alice}) => {
        const {roomId, eventId} = await createRoomWithMessage(alice);
        for (const label of ['1', '2', '3']) {
            await sendRelation(alice, roomId, 'm.reference', eventId, label);
        }

        const firstPage = await alice.get(buildRelationsPath(roomId, eventId), {dir, limit: 2});
        const lastPage = await alice.get(buildRelationsPath(roomId, eventId), {dir, limit: 2, from: firstPage.next_batch});

        expect([listLabels(firstPage.chunk), listLabels(lastPage.chunk)]).toEqual(expectedPages);
        expect(lastPage.next_batch).toBeUndefined();
    });

    test.for([[true, ['edit', 'reply']], [false, ['reply']]])('with recurse %s returns %j', async ([recurse, expectedLabels], {alice}) => {
        const {roomId, eventId} = await createRoomWithMessage(alice);
        await sendRelation(alice, roomId, 'm.replace', await sendRelation(alice, roomId, 'm.thread', eventId, 'reply'), 'edit');

        expect(listLabels((await alice.get(buildRelationsPath(roomId, eventId), {recurse})).chunk)).toEqual(expectedLabels);
    });

    test('omits what was sent after the user left', async ({alice, bob}) => {
        const {roomId, eventId} = await createRoomWithMessage(alice, [bob]);
        await sendRelation(alice, roomId, 'm.thread', eventId, 'before');
        await changeMembership(bob, roomId, 'leave');
        await sendRelation(alice, roomId, 'm.thread', eventId, 'after');

        expect(listLabels((await bob.get(buildRelationsPath(roomId, eventId))).chunk)).toEqual(['before']);
    });

    test('omits redacted events and those of another room', async ({alice}) => {
        const {roomId, eventId} = await createRoomWithMessage(alice);
        await sendRelation(alice, roomId, 'm.thread', eventId, 'kept');
        await sendRelation(alice, await createRoom(alice), 'm.thread', eventId, 'other room');
        await redactEvent(alice, roomId, await sendRelation(alice, roomId, 'm.thread', eventId, 'redacted'));

        expect(listLabels((await alice.get(buildRelationsPath(roomId, eventId))).chunk)).toEqual(['kept']);
    });

    test('answers 404 to someone outside the room', async ({alice, bob}) => {
        const {roomId, eventId} = await createRoomWithMessage(alice);

        expect((await bob.request('GET', buildRelationsPath(roomId, eventId))).status).toBe(404);
    });
});

describe('reactions', () => {
    test('only one of two concurrent equal reactions is accepted', async ({alice}) => {
        const {roomId, eventId} = await createRoomWithMessage(alice);

        const responses = await Promise.all([requestReaction(alice, roomId, eventId), requestReaction(alice, roomId, eventId)]);

        expect(responses.map(({body}) => body.errcode).sort()).toEqual(['M_DUPLICATE_ANNOTATION', undefined]);
    });

    test('another key and another sender are not duplicates', async ({alice, bob}) => {
        const {roomId, eventId} = await createRoomWithMessage(alice, [bob]);
        await requestReaction(alice, roomId, eventId);

        const responses = [await requestReaction(alice, roomId, eventId, '\u0000'), await requestReaction(bob, roomId, eventId)];

        expect(responses.map(({status}) => status)).toEqual([200, 200]);
    });

    test('a redacted reaction can be sent again', async ({alice}) => {
        const {roomId, eventId} = await createRoomWithMessage(alice);
        await redactEvent(alice, roomId, (await requestReaction(alice, roomId, eventId)).body.event_id);

        expect((await requestReaction(alice, roomId, eventId)).status).toBe(200);
    });
});

describe('a redaction', () => {
    test('erases the earlier and later edits of its target from the database', async ({server, alice}) => {
        const {roomId, eventId} = await createRoomWithMessage(alice);
        const sql = "SELECT event_id FROM events WHERE room_id = $1 AND json LIKE '%confidential%'";
        await sendRelation(alice, roomId, 'm.replace', eventId, 'confidential');
        expect(await server.services.database.query(sql, [roomId])).toHaveLength(1);

        await redactEvent(alice, roomId, eventId);
        expect(await server.services.database.query(sql, [roomId])).toEqual([]);

        await sendRelation(alice, roomId, 'm.replace', eventId, 'confidential');
        expect(await server.services.database.query(sql, [roomId])).toEqual([]);
    });

    test("leaves another user's event that claims to be an edit", async ({alice, bob}) => {
        const {roomId, eventId} = await createRoomWithMessage(alice, [bob]);
        const editId = await sendRelation(bob, roomId, 'm.replace', eventId, 'forged');

        await redactEvent(alice, roomId, eventId);

        expect((await alice.get(buildRoomPath(roomId, 'event', editId))).content.ciphertext).toBe('forged');
    });

    test('keeps the relation type of its target in the unsigned data', async ({alice}) => {
        const {roomId, eventId} = await createRoomWithMessage(alice);
        const voteId = await sendRelation(alice, roomId, 'm.reference', eventId, 'vote');

        await redactEvent(alice, roomId, voteId);

        expect((await alice.get(buildRoomPath(roomId, 'event', voteId))).unsigned['app.chancery.redacted_rel_type']).toBe('m.reference');
    });
});

describe('/context', () => {
    test('returns the adjacent events, and tokens that continue on both sides', async ({alice}) => {
        const roomId = await createRoom(alice);
        const eventIds = [];
        for (const label of '1234567') {
            eventIds.push(await sendMessage(alice, roomId, label));
        }

        const context = await alice.get(buildRoomPath(roomId, 'context', eventIds[3]), {limit: 4});
        const older = await alice.get(buildRoomPath(roomId, 'messages'), {dir: 'b', from: context.start});
        const newer = await alice.get(buildRoomPath(roomId, 'messages'), {dir: 'f', from: context.end});

        const sequences = [older.chunk, context.events_before, [context.event], context.events_after, newer.chunk];
        expect(sequences.map(listLabels)).toEqual([['1'], ['3', '2'], ['4'], ['5', '6'], ['7']]);
    });

    test('with lazy loading returns only the members who sent the events', async ({alice, bob}) => {
        const {roomId, eventId} = await createRoomWithMessage(alice, [bob]);

        const {state} = await bob.get(buildRoomPath(roomId, 'context', eventId), {limit: 0, filter: '{"lazy_load_members":true}'});

        expect(state.filter(({type}) => type === 'm.room.member').map((event) => event.state_key)).toEqual([alice.userId]);
    });

    test('hides the history from before a join when the room says so', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [], {invite: [bob.userId]});
        await setState(alice, roomId, 'm.room.history_visibility', {history_visibility: 'joined'});
        const hiddenId = await sendMessage(alice, roomId, 'hidden');
        await changeMembership(bob, roomId, 'join');
        const visibleId = await sendMessage(alice, roomId, 'visible');

        expect((await bob.request('GET', buildRoomPath(roomId, 'context', hiddenId))).status).toBe(404);
        expect(listLabels((await bob.get(buildRoomPath(roomId, 'context', visibleId))).events_before)).toEqual([]);
    });

    test('answers 403 to someone outside the room', async ({alice, bob}) => {
        const {roomId, eventId} = await createRoomWithMessage(alice);

        expect((await bob.request('GET', buildRoomPath(roomId, 'context', eventId))).status).toBe(403);
    });
});
