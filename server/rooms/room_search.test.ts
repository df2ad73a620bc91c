import {expect, it} from 'vitest';

import {createPlaintextRoom, sendText} from '@test/rooms/plaintext_requests';
import {setUpRoomTests} from '@test/rooms/room_fixture';
import {changeMembership, searchEvents, setState} from '@test/rooms/room_requests';

import {SEARCH_WINDOW_SIZE} from './store/search_queries.ts';

setUpRoomTests();

const CRITERIA = {search_term: 'budget'};

const INSERT_COPIES_BEFORE_EVENT = `
    INSERT INTO events (event_id, room_id, status, history_position, history_offset, follows_gap, is_activity, auth_event_ids, json)
    SELECT event_id || copy_index, room_id, status, history_position, -copy_index, follows_gap, is_activity, auth_event_ids, json
    FROM events, generate_series(1, $2) AS copy_index WHERE event_id = $1
`;

it('neither returns nor counts a match that the user may not see', async ({alice, bob}) => {
    const roomId = await createPlaintextRoom(alice, []);
    await setState(alice, roomId, 'm.room.history_visibility', {history_visibility: 'joined'});
    await sendText(alice, roomId, 'Earlier budget');
    await changeMembership(bob, roomId, 'join');
    const eventId = await sendText(alice, roomId, 'Current budget');
    await changeMembership(bob, roomId, 'leave');
    await sendText(alice, roomId, 'Later budget');

    expect(await searchEvents(bob, CRITERIA)).toMatchObject({count: 1, results: [{result: {event_id: eventId}}]});
});

it('omits a room once it is encrypted', async ({alice}) => {
    const roomId = await createPlaintextRoom(alice, [], {name: 'Budget'});
    expect((await searchEvents(alice, CRITERIA)).count).toBe(1);

    await setState(alice, roomId, 'm.room.encryption', {algorithm: 'm.megolm.v1.aes-sha2'});
    expect((await searchEvents(alice, CRITERIA)).count).toBe(0);
});

it('ranks a repeated word first', async ({alice}) => {
    const roomId = await createPlaintextRoom(alice, []);
    const eventIds = [await sendText(alice, roomId, 'Budget after budget'), await sendText(alice, roomId, 'One budget')];

    expect((await searchEvents(alice, CRITERIA)).results.map(({result}) => result.event_id)).toEqual(eventIds);
});

it.for(['budget \0', String.raw`budget \u0000`])('finds the text %j', async (body, {alice}) => {
    await sendText(alice, await createPlaintextRoom(alice, []), body);
    expect((await searchEvents(alice, CRITERIA)).results).toMatchObject([{result: {content: {body}}}]);
});

it('reaches a match beyond the first window through the page token', async ({server, alice}) => {
    const roomId = await createPlaintextRoom(alice, []);
    const eventId = await sendText(alice, roomId, 'Old budget');
    await server.services.database.query(INSERT_COPIES_BEFORE_EVENT, [await sendText(alice, roomId, 'Other'), SEARCH_WINDOW_SIZE]);
    const firstPage = await searchEvents(alice, CRITERIA);

    expect(firstPage.results).toEqual([]);
    expect((await searchEvents(alice, CRITERIA, firstPage.next_batch)).results).toMatchObject([{result: {event_id: eventId}}]);
});
