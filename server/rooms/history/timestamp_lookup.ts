/**
 * Finds the event next to a point in time, by binary search over the stored history.
 *
 * Timestamps have no index, which every send would have to maintain. Where the clocks of a room's servers disagree, the result
 * is one of the points at which the history crosses the timestamp.
 */

import {listHistoryEntries} from '#rooms/store/history_queries';
import {getReadablePosition} from '#rooms/visibility';
import {MatrixError} from '@chancery/protocol/errors';

import {formatHistoryToken, getOrderAfter} from './history_token.ts';

import type {DeviceAddress} from '#accounts/session';
import type {Database} from '#database/database';
import type {RoomGraph} from '#rooms/room_graph';
import type {RoomReader} from '#rooms/room_reader';
import type {HistoryOrder} from '#rooms/store/stored_event';
import type {Stream} from '#stream/stream';
import type {RoomHistory} from './room_history.ts';
import type {ClientEvent} from '@chancery/protocol/events';

type TimestampLookupDependencies = {database: Database; graph: RoomGraph; history: RoomHistory; reader: RoomReader; stream: Stream};

/** Returns the first integer in `[start, end)` for which `isBefore` is false, or `end`. */
async function findPartitionPoint(start: number, end: number, isBefore: (value: number) => Promise<boolean>): Promise<number> {
    if (start >= end) {
        return end;
    }
    const middle = Math.floor((start + end) / 2);
    return await isBefore(middle) ? findPartitionPoint(middle + 1, end, isBefore) : findPartitionPoint(start, middle, isBefore);
}

export class TimestampLookup {
    readonly #dependencies: TimestampLookupDependencies;

    constructor(dependencies: TimestampLookupDependencies) {
        this.#dependencies = dependencies;
    }

    async getClosestEvent(requester: DeviceAddress, roomId: string, timestamp: number, direction: 'b' | 'f'): Promise<ClientEvent> {
        const {history, reader} = this.#dependencies;
        const {viewer} = await reader.loadAudience(requester, roomId);
        const upTo = Math.min(getReadablePosition(viewer), viewer.room.head.lastPosition);
        const from = formatHistoryToken(await this.#findBoundary(roomId, upTo, direction === 'f' ? timestamp : timestamp + 1));
        const {events: [event]} = await history.getPage(requester, roomId, {direction, from, limit: 1, filter: {}});
        if (!event || (direction === 'f' ? event.origin_server_ts < timestamp : event.origin_server_ts > timestamp)) {
            throw new MatrixError(404, 'M_NOT_FOUND', `There is no visible event from timestamp ${timestamp} in direction ${direction}`);
        }
        return event;
    }

    /** Returns the point of the history that follows the events older than `timestamp`. */
    async #findBoundary(roomId: string, upTo: number, timestamp: number): Promise<HistoryOrder> {
        const {database, graph, stream} = this.#dependencies;
        const range = {end: getOrderAfter({position: upTo, offset: 0}), upTo: stream.head.position, direction: 'f', limit: 1} as const;
        const findNextEntry = async (start: HistoryOrder) => (await listHistoryEntries(database, roomId, {...range, start}))[0];
        const isNextOlder = async (start: HistoryOrder) => {
            const entry = await findNextEntry(start);
            const event = entry && await graph.events.findEvent(entry.eventId);
            return event !== undefined && event.pdu.origin_server_ts < timestamp;
        };

        const position = await findPartitionPoint(0, upTo + 1, (candidate) => isNextOlder({position: candidate, offset: 0}));
        const firstEntry = await findNextEntry({position, offset: Number.MIN_SAFE_INTEGER});
        const offset = await findPartitionPoint(firstEntry?.offset ?? 0, 0, (candidate) => isNextOlder({position, offset: candidate}));
        return {position, offset};
    }
}
