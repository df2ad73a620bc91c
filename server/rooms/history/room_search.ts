/**
 * Searches the unencrypted rooms that a user is or was in.
 *
 * A request reads one window of matches from the index, newest first, and ranks and counts those that the user may see.
 * A page token names the end of a window and an index among its visible matches.
 */
import {Mutex} from 'async-mutex';
import {z} from 'zod';

import {toStorableText} from '#database/storable_text';
import {isRoomEncrypted} from '#rooms/encryption_policy';
import {isIgnoredEvent, loadIgnoredUsers} from '#rooms/ignored_users';
import {listMembershipChanges} from '#rooms/membership/membership_queries';
import {indexBacklogBatch} from '#rooms/store/search_index';
import {SEARCH_KEYS, searchWindow} from '#rooms/store/search_queries';
import {canSeeEvent} from '#rooms/visibility';
import {MatrixError} from '@chancery/protocol/errors';

import {eventFilterSchema, matchesEvent, matchesRoom} from './event_filter.ts';
import {formatHistoryToken, getOrderAfter, parseHistoryToken} from './history_token.ts';

import type {DeviceAddress} from '#accounts/session';
import type {Database} from '#database/database';
import type {RoomGraph} from '#rooms/room_graph';
import type {RoomReader} from '#rooms/room_reader';
import type {TextMatch} from '#rooms/store/search_queries';
import type {HistoryOrder} from '#rooms/store/stored_event';
import type {Viewer} from '#rooms/visibility';
import type {Stream} from '#stream/stream';
import type {EventFilter} from './event_filter.ts';

const MAX_TERM_LENGTH = 500;
const DEFAULT_PAGE_SIZE = 10;
const MAX_PAGE_SIZE = 50;
const PAGE_TOKEN_PATTERN = /^(\d{1,9})(h.+)$/;

export const searchCriteriaSchema = z.object({
    search_term: z.string().max(MAX_TERM_LENGTH).transform((term) => toStorableText(term, MAX_TERM_LENGTH)),
    keys: z.array(z.enum(SEARCH_KEYS)).default([...SEARCH_KEYS]),
    filter: eventFilterSchema.default({}),
    order_by: z.enum(['rank', 'recent']).default('rank'),
});

export type SearchMatch = TextMatch & {roomId: string};

type SearchCriteria = z.infer<typeof searchCriteriaSchema>;
type SearchPage = {matches: SearchMatch[]; count: number; nextToken?: string};
type SearchCursor = {end: HistoryOrder; index: number};
type RoomSearchDependencies = {database: Database; graph: RoomGraph; reader: RoomReader; stream: Stream};

function formatPageToken({end, index}: SearchCursor): string {
    return `${index}${formatHistoryToken(end)}`;
}

function parsePageToken(token: string): SearchCursor {
    const [, index, historyToken] = PAGE_TOKEN_PATTERN.exec(token) ?? [];
    if (historyToken === undefined) {
        throw new MatrixError(400, 'M_INVALID_PARAM', 'next_batch was not issued by this server');
    }
    return {end: parseHistoryToken(historyToken), index: Number(index)};
}

export class RoomSearch {
    readonly #dependencies: RoomSearchDependencies;

    /** Indexing runs wait for each other's row locks. Waiting here instead occupies no pooled connection. */
    readonly #indexingMutex = new Mutex();

    constructor(dependencies: RoomSearchDependencies) {
        this.#dependencies = dependencies;
    }

    async getPage(requester: DeviceAddress, criteria: SearchCriteria, token: string | undefined): Promise<SearchPage> {
        const {database, graph, stream} = this.#dependencies;
        const {search_term: term, keys, filter} = criteria;
        await stream.refresh();
        const firstCursor = {end: getOrderAfter({position: stream.head.position, offset: 0}), index: 0};
        const {end, index} = token === undefined ? firstCursor : parsePageToken(token);
        const viewers = await this.#loadViewers(requester, filter);
        const ignoredUsers = await loadIgnoredUsers(database, requester.userId);

        await this.#indexingMutex.runExclusive(() => indexBacklogBatch(database));
        const {matches: candidates, start} = await searchWindow(database, {roomIds: [...viewers.keys()], term, keys, end});
        const events = await graph.events.getEvents(candidates.map(({eventId}) => eventId));
        const matches = candidates.flatMap((candidate) => {
            const event = events.get(candidate.eventId);
            const viewer = event && viewers.get(event.roomId);
            const isVisible = event && viewer && event.redactedBy === undefined && canSeeEvent(viewer, event);
            const isIncluded = isVisible && matchesEvent(filter, event.pdu) && !isIgnoredEvent(ignoredUsers, event.pdu);
            return isIncluded ? {...candidate, roomId: event.roomId} : [];
        });
        if (criteria.order_by === 'rank') {
            matches.sort((left, right) => right.rank - left.rank);
        }

        const nextIndex = index + Math.min(filter.limit || DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE);
        const nextCursor = nextIndex < matches.length ? {end, index: nextIndex} : start && {end: start, index: 0};
        return {matches: matches.slice(index, nextIndex), count: matches.length, nextToken: nextCursor && formatPageToken(nextCursor)};
    }

    /** Returns a viewer for each room to search, keyed by room ID. */
    async #loadViewers(requester: DeviceAddress, filter: EventFilter): Promise<Map<string, Viewer>> {
        const {database, graph, reader} = this.#dependencies;
        const joins = (await listMembershipChanges(database, requester.userId, 0)).filter(({membership}) => membership === 'join');
        const roomIds = [...new Set(joins.map(({roomId}) => roomId))].filter((roomId) => matchesRoom(filter, roomId));
        const rooms = (await graph.rooms.getRooms(roomIds)).filter((room) => !isRoomEncrypted(room));
        const audiences = await Promise.all(rooms.map((room) => reader.createAudience(requester, room)));
        return new Map(audiences.filter(({viewer}) => viewer.joinedUntil > 0).map(({viewer}) => [viewer.room.roomId, viewer]));
    }
}
