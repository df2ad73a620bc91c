import {bundleAggregations} from '#rooms/history/bundled_aggregations';
import {parseHistoryToken} from '#rooms/history/history_token';
import {listJoinedRoomIds, listRememberedChanges} from '#rooms/membership/membership_queries';
import {MatrixError} from '@chancery/protocol/errors';

import {formatStateEvents, formatTimelineEvents} from './client_events.ts';
import {IgnoreLists, isIgnoredEvent} from './ignored_users.ts';
import {toStateTuple} from './protocol/pdu.ts';
import {assertJoined} from './room_state.ts';
import {EMPTY_STATE_ID} from './store/state_history.ts';
import {canSeeEvent, createUserViewer, getJoinedUntil, getReadablePosition, isStateVisible} from './visibility.ts';

import type {DeviceAddress} from '#accounts/session';
import type {Database} from '#database/database';
import type {Stream} from '#stream/stream';
import type {EventAudience} from './client_events.ts';
import type {RoomGraph} from './room_graph.ts';
import type {Room} from './store/room.ts';
import type {StateEntry} from './store/state_history.ts';
import type {StoredEvent} from './store/stored_event.ts';
import type {ClientEvent, Membership} from '@chancery/protocol/events';

type MemberQuery = {

    /** A sync or history token. */
    at?: string;
    membership?: Membership;
    notMembership?: Membership;
};

/** When both conditions are given, Matrix selects the members that meet either. */
function matchesMemberQuery(value: string | undefined, {membership, notMembership}: MemberQuery): boolean {
    if (notMembership === undefined) {
        return membership === undefined || value === membership;
    }
    return value === membership || value !== notMembership;
}

/** Reads state and single events on behalf of a user. Someone who has left reads the state as it was when they left. */
export class RoomReader {
    readonly #database: Database;
    readonly #graph: RoomGraph;
    readonly #ignoreLists: IgnoreLists;

    constructor({database, graph, stream}: {database: Database; graph: RoomGraph; stream: Stream}) {
        this.#database = database;
        this.#graph = graph;
        this.#ignoreLists = new IgnoreLists({database, stream});
    }

    async createAudience({userId, deviceId}: DeviceAddress, room: Room): Promise<EventAudience> {
        const isJoined = room.states.getMembership(room.currentStateId, userId) === 'join';
        const {lastPosition} = room.head;
        const joinedUntil = isJoined ? Infinity : getJoinedUntil(await listRememberedChanges(this.#database, userId, room.roomId));

        // The user may be removed while the request is served, so the viewer ends at the position that was checked.
        return {viewer: createUserViewer(room, userId, Math.min(joinedUntil, lastPosition)), deviceId, includesRoomId: true};
    }

    async loadAudience(requester: DeviceAddress, roomId: string): Promise<EventAudience> {
        return this.createAudience(requester, await this.#graph.getLatestRoom(roomId));
    }

    /** Prepares events for a Matrix client: omits those of ignored users, and bundles the aggregations of the others. */
    async prepareEvents(requester: DeviceAddress, roomId: string, events: ClientEvent[]): Promise<ClientEvent[]> {
        const audience = await this.createAudience(requester, await this.#graph.rooms.getRoom(roomId));
        const ignoredUsers = await this.#ignoreLists.getIgnoredUsers(requester.userId);
        const keptEvents = events.filter((event) => !isIgnoredEvent(ignoredUsers, event));
        return bundleAggregations({database: this.#database, graph: this.#graph}, audience, keptEvents, ignoredUsers);
    }

    listJoinedRoomIds(userId: string): Promise<string[]> {
        return listJoinedRoomIds(this.#database, userId);
    }

    /** An event that is requested by its ID is served even if its sender is ignored. */
    async getEvent(requester: DeviceAddress, roomId: string, eventId: string): Promise<ClientEvent> {
        const {event} = await this.getVisibleEvent(await this.loadAudience(requester, roomId), eventId);
        const [preparedEvent] = await this.prepareEvents(requester, roomId, [event]);
        return preparedEvent ?? event;
    }

    async getVisibleEvent(audience: EventAudience, eventId: string): Promise<{event: ClientEvent; stored: StoredEvent}> {
        const [stored] = (await this.#graph.events.listEvents([eventId])).filter((event) => canSeeEvent(audience.viewer, event));
        const [event] = stored ? await formatTimelineEvents(this.#graph.events, audience, [stored]) : [];
        if (!stored || !event) {
            throw new MatrixError(404, 'M_NOT_FOUND', 'The event does not exist or is not visible to the user');
        }
        return {event, stored};
    }

    async listState(requester: DeviceAddress, roomId: string): Promise<ClientEvent[]> {
        const audience = await this.loadAudience(requester, roomId);
        const {room} = audience.viewer;
        return this.#formatEntries(audience, room.states.listEntries(room.getStateIdAt(getReadablePosition(audience.viewer))));
    }

    async getStateEvent(requester: DeviceAddress, roomId: string, type: string, stateKey: string): Promise<ClientEvent> {
        const audience = await this.loadAudience(requester, roomId);
        const {room} = audience.viewer;
        const entry = room.states.getEntry(room.getStateIdAt(getReadablePosition(audience.viewer)), toStateTuple(type, stateKey));
        const [event] = await this.#formatEntries(audience, entry ? [entry] : []);
        if (!event) {
            throw new MatrixError(404, 'M_NOT_FOUND', 'The room has no state event with that type and state key');
        }
        return event;
    }

    async listMembers(requester: DeviceAddress, roomId: string, query: MemberQuery): Promise<ClientEvent[]> {
        const at = query.at === undefined ? {position: Infinity, offset: 1} : parseHistoryToken(query.at);
        const audience = await this.loadAudience(requester, roomId);
        const {room} = audience.viewer;
        const position = Math.min(at.offset > 0 ? at.position : at.position - 1, getReadablePosition(audience.viewer));
        const stateId = room.getStateIdAt(position);

        // An earlier state that the user may not see is replaced by the latest one that they may.
        const isVisible = isStateVisible(audience.viewer, stateId, position) && stateId !== EMPTY_STATE_ID;
        const members = room.states.iterateMembers(isVisible ? stateId : room.getStateIdAt(getReadablePosition(audience.viewer)));
        return this.#formatEntries(audience, members.filter(({value}) => matchesMemberQuery(value, query)).toArray());
    }

    async listJoinedMembers(requester: DeviceAddress, roomId: string): Promise<ClientEvent[]> {
        const audience = await this.loadAudience(requester, roomId);
        const {room} = audience.viewer;
        assertJoined(room, requester.userId);
        return this.#formatEntries(audience, [...room.states.iterateMembers(room.currentStateId)].filter(({value}) => value === 'join'));
    }

    async #formatEntries(audience: EventAudience, entries: StateEntry[]): Promise<ClientEvent[]> {
        const {events} = this.#graph;
        return formatStateEvents(events, audience, await events.listEvents(entries.map(({eventId}) => eventId)));
    }
}
