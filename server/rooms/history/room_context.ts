import {formatStateEvents} from '#rooms/client_events';
import {EMPTY_STATE_ID} from '#rooms/store/state_history';
import {getReadablePosition} from '#rooms/visibility';
import {MatrixError} from '@chancery/protocol/errors';

import {matchesEvent} from './event_filter.ts';
import {formatHistoryToken, getOrderAfter} from './history_token.ts';
import {listSenderMemberIds} from './room_history.ts';

import type {DeviceAddress} from '#accounts/session';
import type {EventAudience} from '#rooms/client_events';
import type {RoomGraph} from '#rooms/room_graph';
import type {RoomReader} from '#rooms/room_reader';
import type {StoredEvent} from '#rooms/store/stored_event';
import type {EventFilter} from './event_filter.ts';
import type {RoomHistory} from './room_history.ts';

type ContextQuery = {roomId: string; eventId: string; beforeLimit: number; afterLimit: number; filter: EventFilter};
type RoomContextDependencies = {graph: RoomGraph; history: RoomHistory; reader: RoomReader};

/** Reads an event together with the history on either side of it. */
export class RoomContext {
    readonly #dependencies: RoomContextDependencies;

    constructor(dependencies: RoomContextDependencies) {
        this.#dependencies = dependencies;
    }

    async getContext(requester: DeviceAddress, {roomId, eventId, beforeLimit, afterLimit, filter}: ContextQuery) {
        const {graph, history, reader} = this.#dependencies;
        const {audience, event, order} = await this.#loadEvent(requester, roomId, eventId);
        const [tokenBefore, tokenAfter] = [order, getOrderAfter(order)].map(formatHistoryToken);
        const [before, after] = await Promise.all([
            history.getPage(requester, roomId, {direction: 'b', from: tokenBefore, limit: beforeLimit, filter}),
            history.getPage(requester, roomId, {direction: 'f', from: tokenAfter, limit: afterLimit, filter}),
        ]);

        const events = [...before.events.toReversed(), event, ...after.events];
        const oldestFirst = await graph.events.listEvents(events.map((clientEvent) => clientEvent.event_id));
        const preparedEvents = await reader.prepareEvents(requester, roomId, events);
        const eventsById = new Map(preparedEvents.map((clientEvent) => [clientEvent.event_id, clientEvent]));
        return {
            event: eventsById.get(eventId) ?? event,
            events_before: before.events.flatMap((clientEvent) => eventsById.get(clientEvent.event_id) ?? []),
            events_after: after.events.flatMap((clientEvent) => eventsById.get(clientEvent.event_id) ?? []),
            start: before.end ?? formatHistoryToken(oldestFirst[0]?.order ?? order),
            end: after.end ?? formatHistoryToken(getOrderAfter(oldestFirst.at(-1)?.order ?? order)),
            state: await this.#listState(audience, oldestFirst, filter),
        };
    }

    async #loadEvent(requester: DeviceAddress, roomId: string, eventId: string) {
        const {graph, history, reader} = this.#dependencies;
        const loadAudience = async () => reader.createAudience(requester, await graph.getLatestRoom(roomId));

        // This refuses a user who may not read the room, before any other server is asked.
        getReadablePosition((await loadAudience()).viewer);
        await history.backfillToEvent(roomId, eventId);

        const audience = await loadAudience();
        const {event, stored: {order}} = await reader.getVisibleEvent(audience, eventId);
        if (!order) {
            throw new MatrixError(404, 'M_NOT_FOUND', 'The event is not part of the history of the room');
        }
        return {audience, event, order};
    }

    /** Returns the state after the last of `oldestFirst`. */
    async #listState(audience: EventAudience, oldestFirst: StoredEvent[], filter: EventFilter) {
        const {events} = this.#dependencies.graph;
        const {room} = audience.viewer;
        const stateId = oldestFirst.at(-1)?.state?.after ?? EMPTY_STATE_ID;
        const entries = filter.lazy_load_members ? room.states.listNonMemberEntries(stateId) : room.states.listEntries(stateId);
        const memberIds = filter.lazy_load_members ? listSenderMemberIds(room, oldestFirst) : [];
        const stateEvents = await events.listEvents([...entries.map((entry) => entry.eventId), ...memberIds]);
        return formatStateEvents(events, audience, stateEvents.filter(({pdu}) => matchesEvent(filter, pdu, room.roomId)));
    }
}
