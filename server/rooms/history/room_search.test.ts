import {expect, it} from 'vitest';

import {CreateSearchIndex1799530000000} from '#database/migrations/1799530000000_create_search_index';
import {indexBacklogBatch, SEGMENT_POSITION_COUNT} from '#rooms/store/search_index';
import {MAX_WINDOW_MATCHES, MAX_WINDOW_SEGMENTS} from '#rooms/store/search_queries';
import {createPlaintextRoom, sendText, sendTexts} from '@test/rooms/plaintext_requests';
import {setUpRoomTests} from '@test/rooms/room_fixture';
import {buildRoomPath, changeMembership, searchEvents, setState} from '@test/rooms/room_requests';

setUpRoomTests();

const CRITERIA = {search_term: 'budget'};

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

it('erases the words of a redacted message from the index', async ({server, alice}) => {
    const {database} = server.services;
    const roomId = await createPlaintextRoom(alice, []);
    const eventId = await sendText(alice, roomId, 'Secret budget');
    await indexBacklogBatch(database);

    await alice.put(buildRoomPath(roomId, 'redact', eventId, 'redaction'));
    await indexBacklogBatch(database);

    expect(await database.query('SELECT words FROM search_documents WHERE event_id = $1', [eventId])).toEqual([{words: ''}]);
});

it('indexes a backlog of long messages in several batches', async ({server, alice}) => {
    const eventId = await sendText(alice, await createPlaintextRoom(alice, []), 'budget '.repeat(8_000));

    const hasMoreResults = await server.services.database.runTransaction(async (transaction) => {
        await transaction.query('INSERT INTO search_backlog (event_id) SELECT $1 FROM generate_series(1, 20)', [eventId]);
        return [await indexBacklogBatch(transaction), await indexBacklogBatch(transaction)];
    });

    expect(hasMoreResults).toEqual([true, false]);
});

it('finds a message that was stored before the index existed', async ({server, alice}) => {
    const eventId = await sendText(alice, await createPlaintextRoom(alice, []), 'Old budget');
    const migration = new CreateSearchIndex1799530000000();

    await server.services.database.dataSource.transaction(async ({queryRunner}) => {
        await migration.down(queryRunner);
        await migration.up(queryRunner);
    });

    expect((await searchEvents(alice, CRITERIA)).results).toMatchObject([{result: {event_id: eventId}}]);
});

it('leaves connections for other requests while searches wait for indexing', async ({server, alice}) => {
    const {database, settings} = server.services;
    const searches = await database.runTransaction(async (transaction) => {
        await transaction.query('LOCK TABLE search_documents IN SHARE MODE');
        const waitingSearches = Array.from({length: settings.databasePoolSize}, () => searchEvents(alice, CRITERIA));
        const selectBlocked = 'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';
        await expect.poll(() => transaction.query(selectBlocked)).not.toHaveLength(0);

        expect(await server.request('GET', '/health')).toMatchObject({status: 200});
        return waitingSearches;
    });
    await Promise.all(searches);
});

it('pages through more matches than one window holds', async ({alice}) => {
    await sendTexts(alice, await createPlaintextRoom(alice, []), MAX_WINDOW_MATCHES + 1);
    const criteria = {search_term: 'entry', filter: {limit: 50}};

    const pages = [await searchEvents(alice, criteria)];
    while (pages.at(-1).next_batch) {
        pages.push(await searchEvents(alice, criteria, pages.at(-1).next_batch));
    }

    const eventIds = pages.flatMap(({results}) => results).map(({result}) => result.event_id);
    expect([eventIds.length, new Set(eventIds).size]).toEqual([MAX_WINDOW_MATCHES + 1, MAX_WINDOW_MATCHES + 1]);
});

it('reaches a match beyond the segments of one window through the page token', async ({server, alice}) => {
    const eventId = await sendText(alice, await createPlaintextRoom(alice, []), 'Old budget');
    const positionCount = MAX_WINDOW_SEGMENTS * SEGMENT_POSITION_COUNT;
    await server.services.database.query('UPDATE stream_counter SET position = position + $1', [positionCount]);
    const firstPage = await searchEvents(alice, CRITERIA);

    expect(firstPage.results).toEqual([]);
    expect((await searchEvents(alice, CRITERIA, firstPage.next_batch)).results).toMatchObject([{result: {event_id: eventId}}]);
});
