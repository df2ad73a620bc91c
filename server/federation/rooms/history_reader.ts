/**
 * Serves events and states to other servers.
 *
 * A request starts from an event, and is allowed if the server has a member in the room or may see that event. Events that
 * the room's history visibility hides from the server are returned redacted: it needs them to connect its graph, and
 * their signatures stay valid.
 */

import {CREATE_TUPLE, getStateTuple, type Pdu} from '#rooms/protocol/pdu';
import {redactPdu} from '#rooms/protocol/redaction';
import {loadStateEvents} from '#rooms/room_state';
import {canSeeEvent, createServerViewer, type Viewer} from '#rooms/visibility';
import {MatrixError} from '@chancery/protocol/errors';

import {assertAllowedByAcl} from './server_acl.ts';

import type {RoomGraph} from '#rooms/room_graph';
import type {StoredEvent} from '#rooms/store/stored_event';
import type {EventRequest, RoomRequest} from './types.ts';

const MAX_EVENTS_PER_RESPONSE = 100;

type WalkRequest = RoomRequest & {startIds: string[]; limit: number};
type MissingEventsRequest = WalkRequest & {knownIds: string[]; minDepth: number};
type StateEventIds = {stateIds: string[]; authChainIds: string[]};

/** Returns the state before an event, and the auth chain of that state and of the event. */
export async function listStateEventIds(graph: RoomGraph, eventId: string): Promise<StateEventIds> {
    const event = await graph.events.findEvent(eventId);
    if (!event?.state) {
        throw new MatrixError(404, 'M_NOT_FOUND', `The state before ${eventId} is unknown`);
    }

    const {states} = await graph.getLatestRoom(event.roomId);
    const stateIds = [...states.getStateMap(event.state.before).values()];
    const stateEvents = (await graph.events.getEvents(stateIds)).values();
    return {stateIds, authChainIds: await graph.events.expandAuthChain([event, ...stateEvents].flatMap(({pdu}) => pdu.auth_events))};
}

function isJoined({joinedUntil}: Viewer): boolean {
    return joinedUntil === Infinity;
}

function formatPdu(viewer: Viewer, event: StoredEvent): Pdu {
    const {states, currentStateId, head} = viewer.room;
    const isCurrentState = states.getEntry(currentStateId, getStateTuple(event.pdu) ?? '')?.eventId === event.eventId;
    return (isCurrentState && isJoined(viewer)) || canSeeEvent(viewer, event) ? event.pdu : redactPdu(event.pdu, head.version);
}

export class HistoryReader {
    readonly #graph: RoomGraph;

    constructor({graph}: {graph: RoomGraph}) {
        this.#graph = graph;
    }

    async getEvent(origin: string, eventId: string): Promise<Pdu> {
        const event = await this.#graph.events.findEvent(eventId);
        if (!event) {
            throw new MatrixError(404, 'M_NOT_FOUND', `${eventId} is unknown`);
        }
        return formatPdu((await this.#authorise({origin, roomId: event.roomId}, [eventId])).viewer, event);
    }

    async getAuthChain(request: EventRequest): Promise<Pdu[]> {
        const {viewer, events} = await this.#authorise(request, [request.eventId]);
        return this.#loadContextPdus(viewer, events, await this.#graph.events.expandAuthChain(events.flatMap(({pdu}) => pdu.auth_events)));
    }

    async getStateIds(request: EventRequest): Promise<StateEventIds> {
        await this.#authorise(request, [request.eventId]);
        return listStateEventIds(this.#graph, request.eventId);
    }

    async getState(request: EventRequest): Promise<{pdus: Pdu[]; auth_chain: Pdu[]}> {
        const {viewer, events} = await this.#authorise(request, [request.eventId]);
        const {stateIds, authChainIds} = await listStateEventIds(this.#graph, request.eventId);
        return {
            pdus: await this.#loadContextPdus(viewer, events, stateIds),
            auth_chain: await this.#loadContextPdus(viewer, events, authChainIds),
        };
    }

    /** Returns the events at `startIds` and their ancestors, newest first. */
    async listHistory(request: WalkRequest): Promise<Pdu[]> {
        const {viewer, events} = await this.#authorise(request, request.startIds);
        return this.#walkAncestors(viewer, {...request, startIds: events.map(({eventId}) => eventId), knownIds: [], minDepth: 0});
    }

    /** Returns the ancestors of `startIds` down to `knownIds`, oldest first. */
    async listMissingEvents(request: MissingEventsRequest): Promise<Pdu[]> {
        const {viewer, events} = await this.#authorise(request, request.startIds);
        const startIds = events.flatMap(({pdu}) => pdu.prev_events);
        return (await this.#walkAncestors(viewer, {...request, startIds, knownIds: [...request.knownIds, ...request.startIds]})).reverse();
    }

    /** Resolves to those of `eventIds` from which `origin` may start a request. There is at least one. */
    async #authorise({origin, roomId}: RoomRequest, eventIds: string[]): Promise<{viewer: Viewer; events: StoredEvent[]}> {
        const storedEvents = await this.#graph.events.getEvents(eventIds);
        const room = await this.#graph.getLatestRoom(roomId);
        await assertAllowedByAcl(this.#graph, room, origin);

        const viewer = createServerViewer(room, origin);
        const roomEvents = [...storedEvents.values()].filter((event) => event.roomId === roomId);
        const events = isJoined(viewer) ? roomEvents : roomEvents.filter((event) => canSeeEvent(viewer, event));
        if (events.length === 0 && isJoined(viewer)) {
            throw new MatrixError(404, 'M_NOT_FOUND', 'None of the requested events is known');
        }

        // World-readable history does not extend beyond the organisation in a room that is closed to other servers.
        const createEvent = (await loadStateEvents(this.#graph.events, room, [CREATE_TUPLE])).get(CREATE_TUPLE);
        if (events.length === 0 || createEvent?.pdu.content['m.federate'] === false) {
            throw new MatrixError(403, 'M_FORBIDDEN', `${origin} is not in the room`);
        }
        return {viewer, events};
    }

    /** Whoever may see `anchors` may see their state and auth chain in full. */
    async #loadContextPdus(viewer: Viewer, anchors: StoredEvent[], eventIds: string[]): Promise<Pdu[]> {
        const isAnchorVisible = anchors.every((anchor) => canSeeEvent(viewer, anchor));
        const events = [...(await this.#graph.events.getEvents(eventIds)).values()].filter(({roomId}) => roomId === viewer.room.roomId);
        return events.map((event) => (isAnchorVisible ? event.pdu : formatPdu(viewer, event)));
    }

    /** Visits the deepest unvisited event first, so that consecutive pages do not skip a branch. */
    async #walkAncestors(viewer: Viewer, {roomId, startIds, knownIds, minDepth, limit}: MissingEventsRequest): Promise<Pdu[]> {
        const seenIds = new Set(knownIds);
        const frontier: StoredEvent[] = [];
        const pdus: Pdu[] = [];
        let nextIds = startIds;
        while (pdus.length < Math.min(limit, MAX_EVENTS_PER_RESPONSE)) {
            const events = await this.#graph.events.getEvents(nextIds.filter((eventId) => !seenIds.has(eventId)));
            nextIds.forEach((eventId) => seenIds.add(eventId));
            frontier.push(...events.values().filter((event) => event.roomId === roomId && event.state && event.pdu.depth >= minDepth));

            const event = frontier.sort((left, right) => left.pdu.depth - right.pdu.depth).pop();
            if (!event) {
                break;
            }
            pdus.push(formatPdu(viewer, event));
            nextIds = event.pdu.prev_events;
        }
        return pdus;
    }
}
