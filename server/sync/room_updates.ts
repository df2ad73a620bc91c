import {formatStateEvents, formatTimelineEvents} from '#rooms/client_events';
import {bundleAggregations} from '#rooms/history/bundled_aggregations';
import {matchesEvent} from '#rooms/history/event_filter';
import {parseStateTuple} from '#rooms/protocol/pdu';
import {loadStrippedState} from '#rooms/room_description';
import {isStateEntry} from '#rooms/store/state_history';
import {canSeeEvent, createUserViewer} from '#rooms/visibility';

import {applyEventFormat} from './event_format.ts';
import {dropIgnoredInvites, splitIntoChunks} from './room_ranges.ts';
import {buildRoomSummary, hasStateChanged, listStateChanges, selectStateUpdate} from './state_update.ts';
import {dropOverruledState, formatPrevBatch, loadTimeline} from './timeline.ts';
import {formatUnreadCounts, hasNewReceipt} from './unread_counts.ts';

import type {EventAudience} from '#rooms/client_events';
import type {EventStore} from '#rooms/store/event_store';
import type {Preferences} from './preferences.ts';
import type {RoomRange, SyncRequest, SyncServices} from './types.ts';
import type {UnreadState} from './unread_counts.ts';
import type {UserFeed} from './user_feed.ts';
import type {BasicEvent, ClientEvent} from '@chancery/protocol/events';
import type {JoinedRoomUpdate, LeftRoomUpdate, SyncResponse} from '@chancery/protocol/sync';

type RoomUpdateContext = {
    dependencies: SyncServices;
    request: SyncRequest;
    feed: UserFeed;
    timelineLimit: number;
    accountDataByRoom: ReadonlyMap<string | undefined, BasicEvent[]>;
    ephemeralByRoom: ReadonlyMap<string, BasicEvent[]>;

    /** Present only with `SyncRequest.usesPreferences`. */
    preferences?: Preferences;
};

type RoomUpdates = NonNullable<SyncResponse['rooms']>;

/** The user may be removed while the response is built, so the viewer ends where the range does. */
export function createAudience({requester}: Pick<SyncRequest, 'requester'>, {room, upTo}: RoomRange): EventAudience {
    const {userId, deviceId} = requester;
    return {viewer: createUserViewer(room, userId, upTo), deviceId, includesRoomId: false};
}

function listRemovedState(range: RoomRange): LeftRoomUpdate['app.chancery.removed_state'] {
    const removed = listStateChanges(range).filter((change) => !isStateEntry(change)).map(({tuple}) => parseStateTuple(tuple));
    return removed.length > 0 ? removed.map(({type, stateKey}) => ({type, state_key: stateKey})) : undefined;
}

/** Returns undefined if the client would learn nothing from the update. */
async function buildTimelineUpdate(context: RoomUpdateContext, range: RoomRange): Promise<JoinedRoomUpdate | undefined> {
    const {dependencies, request, timelineLimit: limit} = context;
    const ignoredUsers = context.preferences?.ignoredUsers;
    const {events: store} = dependencies.graph;
    const {room, upTo} = range;
    const audience = createAudience(request, range);
    const filter = request.filter.room.timeline;
    const fullTimeline = await loadTimeline(dependencies, range, audience.viewer, {filter, limit, ignoredUsers});
    const {events, limited} = request.useStateAfter ? fullTimeline : dropOverruledState(fullTimeline, range);

    const hasNewState = request.fullState || hasStateChanged(range);
    const accountData = context.accountDataByRoom.get(room.roomId);
    if (events.length === 0 && !limited && !hasNewState && !accountData) {
        return undefined;
    }

    const summary = hasNewState ? buildRoomSummary(room, room.getStateIdAt(upTo), request.requester.userId) : undefined;
    const entries = selectStateUpdate(range, request, events, summary?.['m.heroes'] ?? []);
    const stateEvents = await store.listEvents(entries.map(({eventId}) => eventId));
    const matchingState = stateEvents.filter(({pdu}) => matchesEvent(request.filter.room.state, pdu, room.roomId));
    const state = {events: await formatStateEvents(store, audience, matchingState)};
    const timeline = await formatTimelineEvents(store, audience, events);

    // A client that receives a timeline without a gap has seen every relation, and aggregates them itself.
    const followsGap = range.after === 0 || limited;
    return {
        summary,
        timeline: {
            events: ignoredUsers && followsGap ? await bundleAggregations(dependencies, audience, timeline, ignoredUsers) : timeline,
            limited,
            prev_batch: formatPrevBatch(events, range),
        },
        state: request.useStateAfter ? undefined : state,
        state_after: request.useStateAfter ? state : undefined,
        'app.chancery.removed_state': listRemovedState(range),
        account_data: accountData && {events: accountData},
    };
}

/** Returns the user's last member event if it came after the end of their timeline, as a rejected invite or a later ban does. */
export async function loadDepartureEvents(store: EventStore, audience: EventAudience, range: RoomRange): Promise<ClientEvent[]> {
    const {eventId, position} = range.change;
    const ownEvents = await store.listEvents(eventId !== null && position > range.joinedUntil ? [eventId] : []);

    // `prev_content` tells a refused knock or a withdrawn invite from a removal.
    const formatEvents = ownEvents.every((event) => canSeeEvent(audience.viewer, event)) ? formatTimelineEvents : formatStateEvents;
    return formatEvents(store, audience, ownEvents);
}

/** Holds the room up to the user's leaving, and then only their own last member event. */
async function buildLeftRoomUpdate(context: RoomUpdateContext, range: RoomRange): Promise<LeftRoomUpdate> {
    const {dependencies: {graph}, request} = context;
    const {summary, ...update} = (range.hasTimeline ? await buildTimelineUpdate(context, range) : undefined) ?? {};
    const clientEvents = await loadDepartureEvents(graph.events, createAudience(request, range), range);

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

async function addRoomUpdate(updates: RoomUpdates, context: RoomUpdateContext, range: RoomRange, unreadState?: UnreadState): Promise<void> {
    const {dependencies: {database, graph}, request} = context;
    const {room, change} = range;
    if (change.membership === 'join') {
        const update = await buildTimelineUpdate(context, range);
        const events = context.ephemeralByRoom.get(room.roomId)?.
            filter((event) => matchesEvent(request.filter.room.ephemeral, event, room.roomId)) ?? [];
        if (update || events.length > 0 || hasNewReceipt(unreadState, range.after)) {
            const counts = unreadState && formatUnreadCounts(unreadState, request.filter.room.timeline.unread_thread_notifications);
            (updates.join ??= {})[room.roomId] = {...update, ...counts, ephemeral: events.length > 0 ? {events} : undefined};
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
export async function buildRoomUpdates(context: RoomUpdateContext, allRanges: RoomRange[]): Promise<RoomUpdates | undefined> {
    const {dependencies, request, feed, preferences} = context;
    const ignoredUsers = preferences?.ignoredUsers;
    const {events: store} = dependencies.graph;
    const changes = ignoredUsers && new Set(await dropIgnoredInvites(store, allRanges.map(({change}) => change), ignoredUsers));
    const ranges = changes ? allRanges.filter(({change}) => changes.has(change)) : allRanges;

    const updates: RoomUpdates = {};
    for (const chunk of splitIntoChunks(ranges)) {
        const unreadByRoom = preferences && await dependencies.unreadCounter.getUnreadStates(feed, preferences, chunk);
        await Promise.all(chunk.map((range) => addRoomUpdate(updates, context, range, unreadByRoom?.get(range.room.roomId))));
    }
    await applyEventFormat(store, request.filter, updates);
    return Object.keys(updates).length > 0 ? updates : undefined;
}
