import {randomUUID} from 'node:crypto';

import {describe, expect, it, vi} from 'vitest';

import {admitBackfilledEvents, admitEvents} from '#rooms/admission/remote_events';
import {IgnoreLists} from '#rooms/ignored_users';
import {createPlaintextRoom, sendText} from '@test/rooms/plaintext_requests';
import {buildMemberDraft, buildMessageDraft, RemoteEvents} from '@test/rooms/remote_events';
import {setUpRoomTests} from '@test/rooms/room_fixture';
import {buildRoomPath, changeMembership, readHistory} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';

import type {RoomTestContext} from '@test/rooms/room_fixture';
import type {ServerProcess} from '@test/server/server_process';
import type {TestUser} from '@test/server/test_user';

setUpRoomTests();

let secondProcess: ServerProcess | undefined;

function buildRelation(relType: string, eventId: string) {
    return {'m.relates_to': {rel_type: relType, event_id: eventId}};
}

function setIgnoredUsers(user: TestUser, ignoredUsers: TestUser[]) {
    const content = {ignored_users: Object.fromEntries(ignoredUsers.map(({userId}) => [userId, {}]))};
    return user.put(`${V3}/user/${user.userId}/account_data/m.ignored_user_list`, content);
}

async function findInHistory(user: TestUser, roomId: string, eventId: string) {
    return (await readHistory(user, roomId)).find((event) => event.event_id === eventId);
}

describe.for(['the same process', 'another process'])('a page that was read before a write through %s', (writerProcess) => {
    /** Alice and Bob write through the test's process. `reader` is Bob, on the process under test, and has read `eventId`. */
    async function createReadRoom({server, alice, bob}: RoomTestContext) {
        const reader = writerProcess === 'the same process' ? bob : bob.connectTo(secondProcess ??= await server.startProcess());
        const roomId = await createPlaintextRoom(alice, [bob]);
        const eventId = await sendText(alice, roomId, 'Original');
        await readHistory(reader, roomId);
        return {server, alice, bob, reader, roomId, eventId};
    }

    /** Rita's message `missing` is absent from the history, and her reply in its thread has been read. */
    async function createReadRoomWithGap(context: RoomTestContext) {
        const {server, reader, roomId} = await createReadRoom(context);
        const remote = new RemoteEvents(server, roomId);
        const {eventId: joinId} = await remote.receiveEvent(buildMemberDraft('join'));
        const missing = await remote.buildEvent(buildMessageDraft('missing'));
        const replyDraft = {...buildMessageDraft('reply'), content: buildRelation('m.thread', missing.eventId)};
        const reply = await remote.buildEvent(replyDraft, {prevEventIds: [missing.eventId], authStateEventId: joinId});
        const room = await remote.getRoom();
        await remote.admitEvent(reply, {origin: 'received', stateBefore: room.states.getStateMap(room.currentStateId)});
        await readHistory(reader, roomId);

        const {position} = room.head.gaps[0];
        await server.services.graph.write((batch) => admitBackfilledEvents(batch, [{event: missing}], room.head.version, position));
        return {reader, roomId, missingId: missing.eventId, replyId: reply.eventId};
    }

    it<RoomTestContext>('includes a new message', async (context) => {
        const {alice, reader, roomId} = await createReadRoom(context);
        const newId = await sendText(alice, roomId, 'New');

        expect((await readHistory(reader, roomId)).at(-1).event_id).toBe(newId);
    });

    it.for(['m.replace', 'm.thread', 'm.reference'])('bundles a new %s child', async (relType, context) => {
        const {alice, reader, roomId, eventId} = await createReadRoom(context);
        const childId = await sendText(alice, roomId, 'Child', {'m.new_content': {}, ...buildRelation(relType, eventId)});

        expect(JSON.stringify((await findInHistory(reader, roomId, eventId)).unsigned['m.relations'][relType])).toContain(childId);
    });

    it<RoomTestContext>('omits the content of a redacted message', async (context) => {
        const {alice, reader, roomId, eventId} = await createReadRoom(context);
        await alice.put(buildRoomPath(roomId, 'redact', eventId, randomUUID()), {});

        expect((await findInHistory(reader, roomId, eventId)).content).toEqual({});
    });

    it<RoomTestContext>('stops bundling a redacted edit', async (context) => {
        const {alice, reader, roomId, eventId} = await createReadRoom(context);
        const editId = await sendText(alice, roomId, 'Edit', {'m.new_content': {}, ...buildRelation('m.replace', eventId)});
        const edited = await findInHistory(reader, roomId, eventId);
        await alice.put(buildRoomPath(roomId, 'redact', editId, randomUUID()), {});

        expect([edited, await findInHistory(reader, roomId, eventId)].map(({unsigned}) => 'm.relations' in unsigned)).
            toEqual([true, false]);
    });

    it<RoomTestContext>('follows each change of the ignore list', async (context) => {
        const {alice, bob, reader, roomId, eventId} = await createReadRoom(context);
        await setIgnoredUsers(bob, [alice]);
        const whileIgnored = await findInHistory(reader, roomId, eventId);
        await setIgnoredUsers(bob, []);

        expect([whileIgnored, await findInHistory(reader, roomId, eventId)]).toMatchObject([undefined, {event_id: eventId}]);
    });

    it<RoomTestContext>('ends where the reader left', async (context) => {
        const {alice, bob, reader, roomId, eventId} = await createReadRoom(context);
        await changeMembership(bob, roomId, 'leave');
        await sendText(alice, roomId, 'Reply', buildRelation('m.thread', eventId));

        const [original, lastEvent] = (await readHistory(reader, roomId)).slice(-2);
        expect([original.unsigned['m.relations'], lastEvent.content.membership]).toEqual([undefined, 'leave']);
    });

    it<RoomTestContext>('includes a backfilled event', async (context) => {
        const {reader, roomId, missingId, replyId} = await createReadRoomWithGap(context);

        expect((await readHistory(reader, roomId)).slice(-2).map((event) => event.event_id)).toEqual([missingId, replyId]);
    });

    it<RoomTestContext>('bundles a reply that arrived before its backfilled root', async (context) => {
        const {reader, roomId, missingId, replyId} = await createReadRoomWithGap(context);

        expect((await findInHistory(reader, roomId, missingId)).unsigned['m.relations']['m.thread'].latest_event.event_id).toBe(replyId);
    });
});

it<RoomTestContext>('bundles a reply that was committed together with its root', async ({server, alice}) => {
    const roomId = await createPlaintextRoom(alice, []);
    const remote = new RemoteEvents(server, roomId);
    const {eventId: joinId} = await remote.receiveEvent(buildMemberDraft('join'));
    const root = await remote.buildEvent(buildMessageDraft('root'));
    const replyDraft = {...buildMessageDraft('reply'), content: buildRelation('m.thread', root.eventId)};
    const reply = await remote.buildEvent(replyDraft, {prevEventIds: [root.eventId], authStateEventId: joinId});
    const {version} = (await remote.getRoom()).head;
    await server.services.graph.write((batch) => admitEvents(batch, [root, reply].map((event) => ({event, version, origin: 'received'}))));

    expect((await findInHistory(alice, roomId, root.eventId)).unsigned['m.relations']['m.thread'].count).toBe(1);
});

it<RoomTestContext>('does not cache an ignore list that changed while it was loaded', async ({server, alice, bob}) => {
    const {database, stream} = server.services;
    const query = vi.fn(database.query.bind(database));
    const ignoreLists = new IgnoreLists({database: {...database, query}, stream});
    query.mockImplementationOnce(async (statement, parameters) => {
        const staleRows = await database.query(statement, parameters);
        await setIgnoredUsers(bob, [alice]);
        return staleRows;
    });

    expect([await ignoreLists.getIgnoredUsers(bob.userId), await ignoreLists.getIgnoredUsers(bob.userId)]).
        toEqual([new Set(), new Set([alice.userId])]);
});
