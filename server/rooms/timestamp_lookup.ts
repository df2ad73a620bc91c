/**
 * Finds the event next to a point in time, by binary search over the stored history.
 *
 * Timestamps have no index, which every send would have to maintain. Where the clocks of a room's servers disagree, the result
 * is one of the points at which the history crosses the timestamp.
 */
import {MatrixError} from '@chancery/protocol/errors';

import {formatHistoryToken, getOrderAfter} from './history_token.ts';
import {HISTORY_START} from './room_history.ts';
import {countHistoryEntries, findHistoryEntry} from './store/history_queries.ts';
import {getReadablePosition} from './visibility.ts';

import type {DeviceAddress} from '#accounts/session';
import type {Database} from '#database/database';
import type {RoomGraph} from './room_graph.ts';
import type {RoomHistory} from './room_history.ts';
import type {RoomReader} from './room_reader.ts';
import type {HistoryOrder} from './store/stored_event.ts';
import type {ClientEvent} from '@chancery/protocol/events';

type TimestampLookupDependencies = {database: Database; graph: RoomGraph; history: RoomHistory; reader: RoomReader};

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
        const {database, graph} = this.#dependencies;
        let start = HISTORY_START;
        let remainingCount = await countHistoryEntries(database, roomId, upTo);
        while (remainingCount > 0) {
            const middleIndex = Math.floor(remainingCount / 2);
            const entry = await findHistoryEntry(database, roomId, start, middleIndex);
            const event = entry && await graph.events.findEvent(entry.eventId);
            if (entry && event && event.pdu.origin_server_ts < timestamp) {
                start = getOrderAfter(entry);
                remainingCount -= middleIndex + 1;
            } else {
                remainingCount = middleIndex;
            }
        }
        return start;
    }
}
