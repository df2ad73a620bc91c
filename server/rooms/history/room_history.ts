/**
 * Pages through a room's history.
 *
 * A page holds the events that the user may see, so it may take several reads to fill. Paging backwards stops at a gap in
 * the graph, asks other servers for the missing events, and goes on. A gap that they cannot or will not fill is skipped.
 */

import {formatStateEvents, formatTimelineEvents} from '#rooms/client_events';
import {toMemberTuple} from '#rooms/protocol/pdu';
import {getEarlierOrder} from '#rooms/store/stored_event';
import {canSeeEvent, getReadablePosition} from '#rooms/visibility';
import {MatrixError} from '@chancery/protocol/errors';
import {MAX_HISTORY_PAGE_SIZE} from '@chancery/protocol/limits';

import {matchesEvent} from './event_filter.ts';
import {formatHistoryToken, getOrderAfter, parseHistoryToken} from './history_token.ts';

import type {DeviceAddress} from '#accounts/session';
import type {EventAudience} from '#rooms/client_events';
import type {RoomFederation} from '#rooms/room_federation';
import type {RoomGraph} from '#rooms/room_graph';
import type {RoomReader} from '#rooms/room_reader';
import type {HistoryGap, Room} from '#rooms/store/room';
import type {HistoryOrder, StoredEvent} from '#rooms/store/stored_event';
import type {Stream} from '#stream/stream';
import type {EventFilter} from './event_filter.ts';
import type {ClientEvent} from '@chancery/protocol/events';

const MAX_READS_PER_PAGE = 8;
const MIN_REPEATED_READ_SIZE = 200;
export const HISTORY_START: HistoryOrder = {position: 0, offset: 0};
export const HISTORY_END: HistoryOrder = {position: Number.MAX_SAFE_INTEGER, offset: 0};

export type HistoryQuery = {
    direction: 'b' | 'f';
    limit: number;
    filter: EventFilter;
    from?: string;
    to?: string;
};

export type HistoryPage = {
    events: ClientEvent[];

    /** With `lazy_load_members`, the member event of each sender at their newest event of the page. */
    members: ClientEvent[];
    start: string;

    /** Absent when no events remain. */
    end?: string;
};

type RoomHistoryDependencies = {graph: RoomGraph; reader: RoomReader; roomFederation: RoomFederation; stream: Stream};

type PageScan = {
    audience: EventAudience;
    events: StoredEvent[];
    cursor: HistoryOrder;

    /** The stream position up to which `audience` knows the room. */
    upTo: number;
};

/** Returns the gaps that paging backwards meets first, among those in the positions `(after, upTo]`. */
function findNextGaps(room: Room, after: number, upTo: number): HistoryGap[] {
    const gaps = room.isResident ? room.head.gaps.filter(({position}) => position > after && position <= upTo) : [];
    const nextPosition = Math.max(...gaps.map(({position}) => position));
    return gaps.filter(({position}) => position === nextPosition);
}

export function listSenderMemberIds(room: Room, oldestFirst: StoredEvent[]): string[] {
    const stateIdsBySender = new Map(oldestFirst.map(({pdu, state}) => [pdu.sender, state?.after]));
    return [...stateIdsBySender].
        map(([sender, stateId]) => (stateId === undefined ? undefined : room.states.getEntry(stateId, toMemberTuple(sender))?.eventId)).
        filter((eventId) => eventId !== undefined);
}

export class RoomHistory {
    readonly #dependencies: RoomHistoryDependencies;

    constructor(dependencies: RoomHistoryDependencies) {
        this.#dependencies = dependencies;
    }

    async getPage(requester: DeviceAddress, roomId: string, query: HistoryQuery): Promise<HistoryPage> {
        const {events: store} = this.#dependencies.graph;
        const isBackward = query.direction === 'b';
        const from = query.from === undefined ? undefined : parseHistoryToken(query.from);
        const to = query.to === undefined ? undefined : parseHistoryToken(query.to);
        const boundedQuery = {...query, limit: Math.min(query.limit, MAX_HISTORY_PAGE_SIZE)};

        const view = await this.#loadView(requester, roomId);
        const readableEnd = getOrderAfter({position: Math.min(getReadablePosition(view.audience.viewer), view.upTo), offset: 0});
        const start = isBackward ? getEarlierOrder(from ?? HISTORY_END, readableEnd) : from ?? HISTORY_START;
        const scan: PageScan = {...view, events: [], cursor: start};
        const hasMore = isBackward ?
                await this.#scanBackward(requester, scan, to ?? HISTORY_START, boundedQuery) :
                await this.#scanRange(scan, getEarlierOrder(to ?? HISTORY_END, readableEnd), boundedQuery);

        const {audience, events, cursor} = scan;
        const oldestFirst = isBackward ? events.toReversed() : events;
        const memberIds = query.filter.lazy_load_members ? listSenderMemberIds(audience.viewer.room, oldestFirst) : [];
        return {
            events: await formatTimelineEvents(store, audience, events),
            members: await formatStateEvents(store, audience, await store.listEvents(memberIds)),
            start: query.from ?? formatHistoryToken(start),
            end: hasMore ? formatHistoryToken(cursor) : undefined,
        };
    }

    /** Asks other servers for a bounded amount of history, until it includes `eventId`. A repeated call continues from there. */
    async backfillToEvent(roomId: string, eventId: string): Promise<void> {
        const {graph, roomFederation} = this.#dependencies;
        const requestedIds = new Set<string>();
        for (let backfillCount = 0; backfillCount < MAX_READS_PER_PAGE; backfillCount++) {
            const room = await graph.getLatestRoom(roomId);
            const gaps = findNextGaps(room, 0, Infinity).filter((gap) => !requestedIds.has(gap.eventId));
            if (gaps.length === 0 || (await graph.events.findEvent(eventId))?.state) {
                return;
            }
            gaps.forEach((gap) => requestedIds.add(gap.eventId));
            await roomFederation.backfill(room, gaps);
        }
    }

    async #loadView(requester: DeviceAddress, roomId: string): Promise<Pick<PageScan, 'audience' | 'upTo'>> {
        const {graph, reader, stream} = this.#dependencies;
        await stream.refresh();
        const upTo = stream.head.position;
        return {audience: await reader.createAudience(requester, await graph.rooms.getRoom(roomId)), upTo};
    }

    /** Adds events to `scan`, from its cursor toward `bound`. Resolves to whether more events may lie before `bound`. */
    async #scanRange(scan: PageScan, bound: HistoryOrder, {direction, limit, filter}: HistoryQuery): Promise<boolean> {
        const {graph} = this.#dependencies;
        const {audience: {viewer}, upTo} = scan;
        for (let readCount = 0; readCount < MAX_READS_PER_PAGE; readCount++) {
            const readSize = Math.max(limit - scan.events.length + 1, readCount === 0 ? 0 : MIN_REPEATED_READ_SIZE);
            const [start, end] = direction === 'b' ? [bound, scan.cursor] : [scan.cursor, bound];
            const entries = await graph.history.listEntries(viewer.room.roomId, {start, end, upTo, direction, limit: readSize});
            const events = await graph.events.getEvents(entries.map(({eventId}) => eventId));
            for (const entry of entries) {
                if (scan.events.length >= limit) {
                    return true;
                }

                const event = events.get(entry.eventId);
                if (event && canSeeEvent(viewer, event) && matchesEvent(filter, event.pdu, event.roomId)) {
                    scan.events.push(event);
                }
                scan.cursor = direction === 'b' ? entry : getOrderAfter(entry);
            }
            if (entries.length < readSize) {
                return false;
            }
        }
        return true;
    }

    async #scanBackward(requester: DeviceAddress, scan: PageScan, bound: HistoryOrder, query: HistoryQuery): Promise<boolean> {
        let maxGapPosition = Infinity;
        let failure: MatrixError | undefined;
        for (let backfillCount = 0; backfillCount < MAX_READS_PER_PAGE && !failure; backfillCount++) {
            const {room} = scan.audience.viewer;
            const gaps = findNextGaps(room, bound.position, Math.min(scan.cursor.position, maxGapPosition));
            const position = gaps[0]?.position;
            if (position === undefined) {
                return this.#scanRange(scan, bound, query);
            }
            if (await this.#scanRange(scan, {position, offset: Number.MIN_SAFE_INTEGER}, query) || scan.events.length >= query.limit) {
                return true;
            }

            failure = await this.#backfill(room, gaps);
            Object.assign(scan, await this.#loadView(requester, room.roomId));
            const openIds = new Set(scan.audience.viewer.room.head.gaps.map(({eventId}) => eventId));
            if (!failure && gaps.every(({eventId}) => openIds.has(eventId))) {
                maxGapPosition = position - 1;
            }
        }

        if (failure) {
            await this.#handleBackfillFailure(scan, bound, query, failure);
        }
        return true;
    }

    /**
     * Clients cache a page as contiguous, so skipping a gap during an outage would hide its events from them for good.
     * An empty page is replaced by `failure`, so that the client does not take it for the start of the room.
     */
    async #handleBackfillFailure(scan: PageScan, bound: HistoryOrder, query: HistoryQuery, failure: MatrixError): Promise<void> {
        const hasMore = failure.errcode !== 'M_CONNECTION_FAILED' && await this.#scanRange(scan, bound, query);
        if (!hasMore && scan.events.length === 0) {
            throw failure;
        }
    }

    async #backfill(room: Room, gaps: HistoryGap[]): Promise<MatrixError | undefined> {
        try {
            await this.#dependencies.roomFederation.backfill(room, gaps);
            return undefined;
        } catch (error) {
            if (error instanceof MatrixError) {
                return error;
            }
            throw error;
        }
    }
}
