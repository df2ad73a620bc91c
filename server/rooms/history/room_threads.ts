import {formatTimelineEvents} from '#rooms/client_events';
import {isIgnoredEvent, loadIgnoredUsers} from '#rooms/ignored_users';
import {listThreadEntries} from '#rooms/store/aggregation_queries';
import {canSeeEvent, getReadablePosition} from '#rooms/visibility';
import {MAX_HISTORY_PAGE_SIZE} from '@chancery/protocol/limits';

import {bundleAggregations} from './bundled_aggregations.ts';
import {formatHistoryToken, parseHistoryToken} from './history_token.ts';
import {HISTORY_END} from './room_history.ts';

import type {DeviceAddress} from '#accounts/session';
import type {Database} from '#database/database';
import type {RoomGraph} from '#rooms/room_graph';
import type {RoomReader} from '#rooms/room_reader';
import type {ClientEvent} from '@chancery/protocol/events';

type ThreadsQuery = {include: 'all' | 'participated'; limit: number; from?: string};
type RoomThreadsDependencies = {database: Database; graph: RoomGraph; reader: RoomReader};

function matchesQuery({unsigned}: ClientEvent, {include}: ThreadsQuery): boolean {
    const thread = unsigned?.['m.relations']?.['m.thread'];
    return thread !== undefined && (include === 'all' || thread.current_user_participated);
}

/** Pages through the roots of a room's threads, most recently active first. A page is short where it omits threads. */
export class RoomThreads {
    readonly #dependencies: RoomThreadsDependencies;

    constructor(dependencies: RoomThreadsDependencies) {
        this.#dependencies = dependencies;
    }

    /** The root of an ignored user's thread is listed without its content. */
    async getPage(requester: DeviceAddress, roomId: string, query: ThreadsQuery): Promise<{events: ClientEvent[]; nextToken?: string}> {
        const {database, graph, reader} = this.#dependencies;
        const end = query.from === undefined ? HISTORY_END : parseHistoryToken(query.from);
        const limit = Math.min(query.limit, MAX_HISTORY_PAGE_SIZE);
        const audience = await reader.loadAudience(requester, roomId);
        const {viewer} = audience;
        const upTo = Math.min(getReadablePosition(viewer), viewer.room.head.lastPosition);
        const [entries, ignoredUsers] = await Promise.all([
            listThreadEntries(database, roomId, {end, upTo, limit: limit + 1}),
            loadIgnoredUsers(database, requester.userId),
        ]);

        const storedRoots = await graph.events.listEvents(entries.slice(0, limit).map(({eventId}) => eventId));
        const roots = await formatTimelineEvents(graph.events, audience, storedRoots.filter((root) => canSeeEvent(viewer, root)));
        const lastEntry = entries.length > limit ? entries[limit - 1] : undefined;
        return {
            events: (await bundleAggregations(this.#dependencies, audience, roots, ignoredUsers)).
                filter((root) => matchesQuery(root, query)).
                map((root) => (isIgnoredEvent(ignoredUsers, root) ? {...root, content: {}} : root)),
            nextToken: lastEntry && formatHistoryToken(lastEntry),
        };
    }
}
