import {formatTimelineEvents} from '#rooms/client_events';
import {listRelationEntries} from '#rooms/store/relation_queries';
import {canSeeEvent, getReadablePosition} from '#rooms/visibility';
import {MAX_HISTORY_PAGE_SIZE} from '@chancery/protocol/limits';

import {formatHistoryToken, getOrderAfter, parseHistoryToken} from './history_token.ts';
import {HISTORY_END, HISTORY_START} from './room_history.ts';

import type {DeviceAddress} from '#accounts/session';
import type {Database} from '#database/database';
import type {RoomGraph} from '#rooms/room_graph';
import type {RoomReader} from '#rooms/room_reader';
import type {HistoryRange} from '#rooms/store/history_queries';
import type {RelationSelector} from '#rooms/store/relation_queries';
import type {HistoryQuery} from './room_history.ts';
import type {ClientEvent} from '@chancery/protocol/events';

type RelationsQuery = Omit<HistoryQuery, 'filter'> & {maxDepth: number};
type RelationsPage = {events: ClientEvent[]; nextToken?: string};
type RoomRelationsDependencies = {database: Database; graph: RoomGraph; reader: RoomReader};

function parseBounds({direction, from, to}: RelationsQuery): Pick<HistoryRange, 'start' | 'end'> {
    const [startToken, endToken] = direction === 'b' ? [to, from] : [from, to];
    return {
        start: startToken === undefined ? HISTORY_START : parseHistoryToken(startToken),
        end: endToken === undefined ? HISTORY_END : parseHistoryToken(endToken),
    };
}

/** Pages through the events that relate to an event. A page is short where it omits events that the user may not see. */
export class RoomRelations {
    readonly #dependencies: RoomRelationsDependencies;

    constructor(dependencies: RoomRelationsDependencies) {
        this.#dependencies = dependencies;
    }

    async getPage(requester: DeviceAddress, selector: RelationSelector, query: RelationsQuery): Promise<RelationsPage> {
        const {database, graph, reader} = this.#dependencies;
        const {direction, maxDepth} = query;
        const room = await graph.getLatestRoom(selector.roomId);
        const {lastPosition} = room.head;
        const audience = await reader.createAudience(requester, room);
        await reader.getVisibleEvent(audience, selector.eventId);

        const limit = Math.min(query.limit, MAX_HISTORY_PAGE_SIZE);
        const upTo = Math.min(getReadablePosition(audience.viewer), lastPosition);
        const entries = await listRelationEntries(database, selector, maxDepth, {...parseBounds(query), upTo, direction, limit: limit + 1});
        const events = await graph.events.listEvents(entries.slice(0, limit).map(({eventId}) => eventId));
        const lastEntry = entries.length > limit ? entries[limit - 1] : undefined;
        return {
            events: await formatTimelineEvents(graph.events, audience, events.filter((event) => canSeeEvent(audience.viewer, event))),
            nextToken: lastEntry && formatHistoryToken(direction === 'b' ? lastEntry : getOrderAfter(lastEntry)),
        };
    }
}
