import {describe, expect, it} from 'vitest';

import {admitBackfilledEvents} from '#rooms/admission/remote_events';
import {MatrixError} from '@chancery/protocol/errors';
import {buildMemberDraft, buildMessageDraft, RemoteEvents} from '@test/rooms/remote_events';
import {setUpRoomTests} from '@test/rooms/room_fixture';
import {
    buildRoomPath,
    createRoom,
    getSyncToken,
    listLabels,
    readHistory,
    requestSync,
    sendMessage,
    sendMessages,
} from '@test/rooms/room_requests';

import {RoomHistory} from './room_history.ts';

setUpRoomTests();

describe('paging', () => {
    it.for([1, 3, 100])('returns every event once with a page size of %i', async (limit, {alice}) => {
        const roomId = await createRoom(alice);
        const labels = await sendMessages(alice, roomId, 8);
        expect(listLabels(await readHistory(alice, roomId, {limit}))).toEqual(labels);
    });

    it.for(['b', 'f'])('stays between two sync tokens in direction %s', async (dir, {alice}) => {
        const roomId = await createRoom(alice);
        const tokens = [await getSyncToken(alice)];
        await sendMessage(alice, roomId, 'between');
        tokens.push(await getSyncToken(alice));
        await sendMessage(alice, roomId, 'later');

        const [from, to] = dir === 'f' ? tokens : tokens.reverse();
        const {chunk} = await alice.get(buildRoomPath(roomId, 'messages'), {dir, from, to});
        expect(chunk).toMatchObject([{content: {ciphertext: 'between'}}]);
    });

    it('fills a page with the events that match a filter', async ({alice}) => {
        const roomId = await createRoom(alice);
        await sendMessages(alice, roomId, 5);

        const filter = JSON.stringify({types: ['m.*.*_*s'], not_types: ['m.room.guest_access']});
        const {chunk} = await alice.get(buildRoomPath(roomId, 'messages'), {dir: 'b', limit: 2, filter});
        expect(chunk.map(({type}) => type)).toEqual(['m.room.join_rules', 'm.room.power_levels']);
    });

    it('returns the member events of the senders of a page', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        await sendMessages(bob, roomId, 2);
        const {members} = await alice.get(`/rooms/${roomId}/history`, {limit: 2});
        expect(members).toMatchObject([{state_key: bob.userId, content: {displayname: 'Bob'}}]);
    });

    it.for([{from: 'nonsense'}, {limit: -1}, {filter: '{'}, {dir: 'x'}])('refuses %j', async (query, {alice}) => {
        const response = await alice.request('GET', buildRoomPath(await createRoom(alice), 'messages'), {query: {dir: 'b', ...query}});
        expect(response).toMatchObject({status: 400, body: {errcode: 'M_INVALID_PARAM'}});
    });
});

describe('a gap in the graph', () => {
    /** The room has the messages "first" and "last". The two between them exist only on the other server. */
    async function createRoomWithGap({server, alice}) {
        const roomId = await createRoom(alice, [], {preset: 'public_chat'});
        const remote = new RemoteEvents(server, roomId);
        await remote.receiveEvent(buildMemberDraft('join'));
        const since = await getSyncToken(alice);
        const chain = [{eventId: await sendMessage(alice, roomId, 'first')}];
        for (const label of ['second', 'third', 'last']) {
            const options = {prevEventIds: [chain.at(-1).eventId], authStateEventId: chain[0].eventId};
            chain.push(await remote.buildEvent(buildMessageDraft(label), options));
        }

        const room = await remote.getRoom();
        await remote.admitEvent(chain.at(-1), {origin: 'received', stateBefore: room.states.getStateMap(room.currentStateId)});
        return {roomId, since, chain};
    }

    function getPageWithBackfill({server: {services}, alice}, roomId: string, backfill, from?: string) {
        const history = new RoomHistory({...services, reader: services.rooms.reader, roomFederation: {backfill}});
        return history.getPage(alice, roomId, {direction: 'b', limit: 50, filter: {}, from});
    }

    async function readWithBackfill(context, roomId: string, backfill) {
        return listLabels((await getPageWithBackfill(context, roomId, backfill)).events.reverse());
    }

    it('makes the sync timeline limited', async (context) => {
        const {roomId, since} = await createRoomWithGap(context);
        const {timeline} = (await requestSync(context.alice, {since})).rooms.join[roomId];
        expect([timeline.limited, listLabels(timeline.events)]).toEqual([true, ['last']]);
    });

    it('is filled in order by repeated backfills', async (context) => {
        const {roomId, chain} = await createRoomWithGap(context);
        const backfillOneEvent = (room, [gap]) => {
            const event = chain.find(({eventId}) => eventId === gap.eventId);
            const events = [{event, stateBefore: room.states.getStateMap(room.currentStateId)}];
            return context.server.services.graph.write((batch) => admitBackfilledEvents(batch, events, room.head.version, gap.position));
        };
        const since = await getSyncToken(context.alice);

        expect(await readWithBackfill(context, roomId, backfillOneEvent)).toEqual(['first', 'second', 'third', 'last']);
        expect((await requestSync(context.alice, {since})).rooms).toBeUndefined();
    });

    it.for([
        ['returns nothing', () => Promise.resolve()],
        ['is invalid', () => Promise.reject(new MatrixError(502, 'M_UNKNOWN', 'Invalid response'))],
    ])('is skipped when the backfill %s', async ([, backfill], context) => {
        const {roomId} = await createRoomWithGap(context);
        expect(await readWithBackfill(context, roomId, backfill)).toEqual(['first', 'last']);
    });

    it('stops paging while the other server is unreachable', async (context) => {
        const {roomId} = await createRoomWithGap(context);
        const outage = new MatrixError(502, 'M_CONNECTION_FAILED', 'Unreachable');
        const backfill = () => Promise.reject(outage);
        const {events, end} = await getPageWithBackfill(context, roomId, backfill);

        expect(listLabels(events)).toEqual(['last']);
        await expect(getPageWithBackfill(context, roomId, backfill, end)).rejects.toBe(outage);
    });
});
