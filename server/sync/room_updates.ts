import {formatStateEvents, formatTimelineEvents} from '#rooms/client_events';
import {matchesEvent} from '#rooms/event_filter';
import {formatHistoryToken, getOrderAfter} from '#rooms/history_token';
import {parseStateTuple} from '#rooms/protocol/pdu';
import {loadStrippedState} from '#rooms/room_description';
import {isStateEntry} from '#rooms/store/state_history';
import {canSeeEvent, createUserViewer} from '#rooms/visibility';

import {buildRoomSummary, selectStateUpdate} from './state_update.ts';
import {dropOverruledState, loadTimeline} from './timeline.ts';

import type {EventAudience} from '#rooms/client_events';
import type {RoomRange, SyncDependencies, SyncRequest} from './types.ts';
import type {BasicEvent} from '@chancery/protocol/events';
import type {JoinedRoomUpdate, LeftRoomUpdate, SyncResponse} from '@chancery/protocol/sync';

export type RoomUpdateContext = {
    dependencies: SyncDependencies;
    request: SyncRequest;
    timelineLimit: number;
    accountDataByRoom: ReadonlyMap<string | undefined, BasicEvent[]>;
    ephemeralByRoom: ReadonlyMap<string, BasicEvent[]>;
};

type RoomUpdates = NonNullable<SyncResponse['rooms']>;

function createAudience({requester: {userId, deviceId}}: SyncRequest, {room, joinedUntil}: RoomRange): EventAudience {
    return {viewer: createUserViewer(room, userId, joinedUntil), deviceId, includesRoomId: false};
}

function listRemovedState({room, after, upTo}: RoomRange): LeftRoomUpdate['app.chancery.removed_state'] {
    const changes = after === 0 ? [] : room.states.diffStates(room.getStateIdAt(after), room.getStateIdAt(upTo));
    const removed = changes.filter((change) => !isStateEntry(change)).map(({tuple}) => parseStateTuple(tuple));
    return removed.length > 0 ? removed.map(({type, stateKey}) => ({type, state_key: stateKey})) : undefined;
}

/** Returns undefined if the client would learn nothing from the update. */
async function buildTimelineUpdate(context: RoomUpdateContext, range: RoomRange): Promise<JoinedRoomUpdate | undefined> {
    const {dependencies, request, timelineLimit: limit} = context;
    const {events: store} = dependencies.graph;
    const {room, after, upTo} = range;
    const audience = createAudience(request, range);
    const fullTimeline = await loadTimeline(dependencies, range, audience.viewer, {filter: request.filter.room.timeline, limit});
    const {events, limited} = request.useStateAfter ? fullTimeline : dropOverruledState(fullTimeline, range);

    const stateId = room.getStateIdAt(upTo);
    const hasNewState = request.fullState || stateId !== room.getStateIdAt(after);
    const accountData = context.accountDataByRoom.get(room.roomId);
    if (events.length === 0 && !limited && !hasNewState && !accountData) {
        return undefined;
    }

    const summary = hasNewState ? buildRoomSummary(room, stateId, request.requester.userId) : undefined;
    const entries = selectStateUpdate(range, request, events, summary?.['m.heroes'] ?? []);
    const stateEvents = await store.listEvents(entries.map(({eventId}) => eventId));
    const matchingState = stateEvents.filter(({pdu}) => matchesEvent(request.filter.room.state, pdu, room.roomId));
    const state = {events: await formatStateEvents(store, audience, matchingState)};
    return {
        summary,
        timeline: {
            events: await formatTimelineEvents(store, audience, events),
            limited,
            prev_batch: formatHistoryToken(events[0]?.order ?? getOrderAfter({position: upTo, offset: 0})),
        },
        state: request.useStateAfter ? undefined : state,
        state_after: request.useStateAfter ? state : undefined,
        'app.chancery.removed_state': listRemovedState(range),
        account_data: accountData && {events: accountData},
    };
}

/** Holds the room up to the user's leaving, and then only their own last member event, such as a rejected invite or a later ban. */
async function buildLeftRoomUpdate(context: RoomUpdateContext, range: RoomRange): Promise<LeftRoomUpdate> {
    const {dependencies: {graph: {events: store}}, request} = context;
    const {eventId, position} = range.change;
    const {summary, ...update} = (range.hasTimeline ? await buildTimelineUpdate(context, range) : undefined) ?? {};
    const ownEvents = await store.listEvents(eventId !== null && position > range.joinedUntil ? [eventId] : []);
    const audience = createAudience(request, range);

    // `prev_content` tells a refused knock or a withdrawn invite from a removal.
    const formatEvents = ownEvents.every((event) => canSeeEvent(audience.viewer, event)) ? formatTimelineEvents : formatStateEvents;
    const clientEvents = await formatEvents(store, audience, ownEvents);

    const isSuperseded = ({type, state_key: stateKey}: {type: string; state_key?: string}) => (
        clientEvents.some((event) => event.type === type && event.state_key === stateKey)
    );
    const stateAfter = [...update.state_after?.events.filter((event) => !isSuperseded(event)) ?? [], ...clientEvents];
    return {
        ...update,
        timeline: {limited: false, ...update.timeline, events: [...update.timeline?.events ?? [], ...clientEvents]},
        ...request.useStateAfter ? {state_after: {events: stateAfter}} : {state: update.state ?? {events: []}},
    };
}

async function addRoomUpdate(updates: RoomUpdates, context: RoomUpdateContext, range: RoomRange): Promise<void> {
    const {dependencies: {database, graph}, request} = context;
    const {room, change} = range;
    if (change.membership === 'join') {
        const update = await buildTimelineUpdate(context, range);
        const events = context.ephemeralByRoom.get(room.roomId)?.
            filter((event) => matchesEvent(request.filter.room.ephemeral, event, room.roomId)) ?? [];
        if (update || events.length > 0) {
            (updates.join ??= {})[room.roomId] = {...update, ephemeral: events.length > 0 ? {events} : undefined};
        }
    } else if (change.membership === 'leave' || change.membership === 'ban') {
        const update = await buildLeftRoomUpdate(context, range);
        (updates.leave ??= {})[room.roomId] = update;
    } else {
        const state = {events: await loadStrippedState({database, events: graph.events}, room, request.requester.userId, change)};
        if (change.membership === 'invite') {
            (updates.invite ??= {})[room.roomId] = {invite_state: state};
        } else {
            (updates.knock ??= {})[room.roomId] = {knock_state: state};
        }
    }
}

/** Returns the `rooms` section of a sync response, or undefined if it is empty. */
export async function buildRoomUpdates(context: RoomUpdateContext, ranges: RoomRange[]): Promise<RoomUpdates | undefined> {
    const updates: RoomUpdates = {};
    await Promise.all(ranges.map((range) => addRoomUpdate(updates, context, range)));
    return Object.keys(updates).length > 0 ? updates : undefined;
}
