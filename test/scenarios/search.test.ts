import {beforeAll, describe, expect, it, vi} from 'vitest';

import {createPlaintextRoom, sendText} from '../rooms/plaintext_requests.ts';
import {buildRoomPath, buildV1RoomPath, searchEvents} from '../rooms/room_requests.ts';
import {matchError} from '../server/http_client.ts';

import {setUpHomeserver} from './homeserver.ts';

import type {TestUser} from '../server/test_user.ts';

const homeserver = setUpHomeserver();
const events = [];
let alice: TestUser;
let roomId: string;

beforeAll(async () => {
    alice = await homeserver.createUser();
    await sendText(alice, await createPlaintextRoom(alice, []), 'Another budget');
    roomId = await createPlaintextRoom(alice, [], {topic: 'Finance'});
    for (const body of ['The draft budget', 'Lunch at noon', 'Budget approved']) {
        const event = await alice.get(buildRoomPath(roomId, 'event', await sendText(alice, roomId, body)));
        await vi.waitUntil(() => Date.now() > event.origin_server_ts);
        events.push(event);
    }
});

function listBodies({results}): string[] {
    return results.map(({result}) => result.content.body);
}

describe('a search', () => {
    it('finds a word in any case, newest first', async () => {
        const response = await searchEvents(alice, {search_term: 'BUDGET', order_by: 'recent'});

        expect(listBodies(response)).toEqual(['Budget approved', 'The draft budget', 'Another budget']);
        expect(response.count).toBe(3);
    });

    it('requires every word', async () => {
        expect(listBodies(await searchEvents(alice, {search_term: 'budget draft'}))).toEqual(['The draft budget']);
    });

    it('finds a topic', async () => {
        expect((await searchEvents(alice, {search_term: 'finance'})).results).toMatchObject([{result: {type: 'm.room.topic'}}]);
    });

    it('reads only the requested keys', async () => {
        expect((await searchEvents(alice, {search_term: 'finance', keys: ['content.body']})).results).toEqual([]);
    });

    it('pages through the matches in one room', async () => {
        const criteria = {search_term: 'budget', order_by: 'recent', filter: {rooms: [roomId], limit: 1}};
        const firstPage = await searchEvents(alice, criteria);
        const secondPage = await searchEvents(alice, criteria, firstPage.next_batch);

        expect([firstPage, secondPage].map(listBodies)).toEqual([['Budget approved'], ['The draft budget']]);
        expect(firstPage.count).toBe(2);
    });

    it('adds the context of a match', async () => {
        const criteria = {search_term: 'lunch', event_context: {before_limit: 1, after_limit: 1, include_profile: true}};
        expect((await searchEvents(alice, criteria)).results[0].context).toMatchObject({
            events_before: [{event_id: events[0].event_id}],
            events_after: [{event_id: events[2].event_id}],
            profile_info: {[alice.userId]: {}},
        });
    });

    it('groups the matches by room', async () => {
        const {groups} = await searchEvents(alice, {search_term: 'lunch', groupings: {group_by: [{key: 'room_id'}]}});
        expect(groups.room_id[roomId].results).toEqual([events[1].event_id]);
    });

    it('finds nothing in the rooms of others', async () => {
        expect(await searchEvents(await homeserver.createUser(), {search_term: 'budget'})).toMatchObject({count: 0, results: []});
    });
});

describe('a lookup by timestamp', () => {
    function requestClosestEvent(ts: number, dir: string) {
        return alice.request('GET', buildV1RoomPath(roomId, 'timestamp_to_event'), {query: {ts, dir}});
    }

    it.for([['f', 0, 1], ['f', 1, 2], ['b', 0, 1], ['b', -1, 0]])('in direction %s at offset %i ms finds message %i', async (row) => {
        const [direction, offsetMs, expectedIndex] = row;
        const {event_id: eventId, origin_server_ts: timestamp} = events[expectedIndex];

        expect((await requestClosestEvent(events[1].origin_server_ts + offsetMs, direction)).body).
            toEqual({event_id: eventId, origin_server_ts: timestamp});
    });

    it('finds nothing after the last event', async () => {
        expect(await requestClosestEvent(events[2].origin_server_ts + 1, 'f')).toMatchObject(matchError(404, 'M_NOT_FOUND'));
    });
});
