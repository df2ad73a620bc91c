import * as fc from 'fast-check';
import {expect, it, vi} from 'vitest';

import {setUpRoomTests} from '@test/rooms/room_fixture';
import {createRoom, sendMessages} from '@test/rooms/room_requests';

import {HistoryIndex} from './history_index.ts';
import {listHistoryEntries} from './history_queries.ts';

import type {HistoryRange} from './history_queries.ts';
import type {RoomTestContext} from '@test/rooms/room_fixture';

setUpRoomTests();

/** The index is new, and `query` records its statements. `range` is the room's whole history. */
async function createIndexedRoom({server, alice}: RoomTestContext) {
    const {database, stream} = server.services;
    const roomId = await createRoom(alice);
    await sendMessages(alice, roomId, 10);

    const query = vi.fn(database.query.bind(database));
    const upTo = stream.head.position;
    const range: HistoryRange = {start: {position: 0, offset: 0}, end: {position: upTo, offset: 1}, upTo, direction: 'b', limit: 100};
    return {index: new HistoryIndex({database: {...database, query}, stream}), query, range, roomId};
}

it<RoomTestContext>('returns what the database returns, after any earlier reads', async (context) => {
    const {database} = context.server.services;
    const {range: {upTo}, roomId} = await createIndexedRoom(context);
    const orderArbitrary = fc.record({position: fc.integer({min: upTo - 20, max: upTo}), offset: fc.integer({min: -1, max: 1})});
    const rangeArbitrary = fc.record({
        start: orderArbitrary,
        end: orderArbitrary,
        upTo: fc.constant(upTo),
        direction: fc.constantFrom('b', 'b', 'f'),
        limit: fc.integer({min: 1, max: 8}),
    });
    const stream = {head: {position: upTo}, subscribe: vi.fn()};

    await fc.assert(fc.asyncProperty(fc.array(rangeArbitrary, {minLength: 20, maxLength: 20}), async (ranges) => {
        const index = new HistoryIndex({database, stream});
        for (const range of ranges) {
            expect(await index.listEntries(roomId, range)).toEqual(await listHistoryEntries(database, roomId, range));
        }
    }), {numRuns: 30, seed: 1});
});

it<RoomTestContext>('reads across two earlier pages without a query', async (context) => {
    const {index, query, range, roomId} = await createIndexedRoom(context);
    const firstPage = await index.listEntries(roomId, {...range, limit: 4});
    const secondPage = await index.listEntries(roomId, {...range, end: firstPage[3], limit: 4});

    expect(await index.listEntries(roomId, {...range, end: firstPage[1], limit: 4})).
        toEqual([...firstPage.slice(2), ...secondPage.slice(0, 2)]);
    expect(query).toHaveBeenCalledTimes(2);
});

it<RoomTestContext>('does not keep a page that was read during a backfill', async (context) => {
    const {database, stream} = context.server.services;
    const {index, query, range, roomId} = await createIndexedRoom(context);
    query.mockImplementationOnce(async (statement, parameters) => {
        await stream.write((transaction) => transaction.notify('backfill', roomId));
        return database.query(statement, parameters);
    });
    await index.listEntries(roomId, range);
    await index.listEntries(roomId, {...range, upTo: stream.head.position});

    expect(query).toHaveBeenCalledTimes(2);
});
