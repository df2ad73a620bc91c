import {formatStateEvents, formatTimelineEvents} from '#rooms/client_events';
import {bundleAggregations} from '#rooms/history/bundled_aggregations';
import {toMemberTuple, toStateTuple} from '#rooms/protocol/pdu';
import {describeRoom, loadStrippedState} from '#rooms/room_description';
import {loadStateEvents} from '#rooms/room_state';
import {splitIntoChunks} from '#sync/room_ranges';
import {createAudience, loadDepartureEvents} from '#sync/room_updates';
import {buildRoomSummary} from '#sync/state_update';
import {formatPrevBatch, loadTimeline} from '#sync/timeline';
import {countNotifications, hasNewReceipt} from '#sync/unread_counts';
import {EventType} from '@chancery/protocol/events';

import {matchesChange, selectRequiredState} from './required_state.ts';
import {loadSectionRanges, mayHaveUpdates} from './room_selection.ts';

import type {StoredEvent} from '#rooms/store/stored_event';
import type {RoomRange} from '#sync/types';
import type {UnreadState} from '#sync/unread_counts';
import type {StateSelector} from './required_state.ts';
import type {CombinedConfig, RoomSelection, SentRoom, SlidingContext} from './types.ts';
import type {ClientEvent, StrippedStateEvent} from '@chancery/protocol/events';
import type {NotificationCounts} from '@chancery/protocol/sync';

const PROFILE_TUPLES = [EventType.Name, EventType.Avatar].map((type) => toStateTuple(type, ''));

type Hero = {user_id?: string; displayname?: string; avatar_url?: string};

type RoomResult = Partial<NotificationCounts> & {
    initial?: boolean;
    name?: string;
    avatar?: string | null;
    heroes?: Hero[];
    is_dm?: boolean;
    joined_count?: number;
    invited_count?: number;
    bump_stamp?: number;
    invite_state?: StrippedStateEvent[];
    required_state?: ClientEvent[];
    timeline?: ClientEvent[];
    limited?: boolean;
    prev_batch?: string;
    num_live?: number;
    unstable_expanded_timeline?: boolean;
};

/** A configuration, and how it exceeds the one with which the room was last sent. */
type ConfigChange = CombinedConfig & {newSelectors: StateSelector[]; hasLongerTimeline: boolean; isExpanded: boolean};

function compareConfig(config: CombinedConfig, sentRoom: SentRoom | undefined): ConfigChange {
    const newSelectors = config.selectors.filter(({hash}) => !sentRoom?.selectorHashes.includes(hash));
    const hasLongerTimeline = sentRoom !== undefined && config.timelineLimit > sentRoom.timelineLimit;
    return {...config, newSelectors, hasLongerTimeline, isExpanded: hasLongerTimeline || newSelectors.length > 0};
}

function formatHero({pdu: {state_key: userId, content}}: StoredEvent): Hero {
    const getText = (value: unknown) => (typeof value === 'string' ? value : undefined);
    return {user_id: userId, displayname: getText(content.displayname), avatar_url: getText(content.avatar_url)};
}

async function buildSummary({dependencies: {graph}, request}: SlidingContext, {room, after, upTo}: RoomRange): Promise<RoomResult> {
    const stateId = room.getStateIdAt(upTo);
    if (stateId === room.getStateIdAt(after)) {
        return {};
    }

    const listStateEvents = async (tuples: string[]) => [...(await loadStateEvents(graph.events, room, tuples, stateId)).values()];
    const {name, avatarUrl} = describeRoom((await listStateEvents(PROFILE_TUPLES)).map(({pdu}) => pdu));
    const summary = buildRoomSummary(room, stateId, request.requester.userId);
    return {
        name,
        avatar: avatarUrl ?? (after === 0 ? undefined : null),
        heroes: name === undefined ? (await listStateEvents(summary['m.heroes']?.map(toMemberTuple) ?? [])).map(formatHero) : undefined,
        joined_count: summary['m.joined_member_count'],
        invited_count: summary['m.invited_member_count'],
    };
}

async function buildTimelineResult(context: SlidingContext, range: RoomRange, config: ConfigChange): Promise<RoomResult> {
    const {dependencies, request, preferences: {ignoredUsers}, range: {since}} = context;
    const {events: store} = dependencies.graph;
    const audience = createAudience(request, range);
    const timelineRange = config.hasLongerTimeline ? {...range, after: 0} : range;
    const options = {filter: {}, limit: config.timelineLimit, ignoredUsers};
    const {events, limited} = await loadTimeline(dependencies, timelineRange, audience.viewer, options);

    const stateEvents = await store.listEvents(selectRequiredState(range, config, events).map(({eventId}) => eventId));
    const timeline = await formatTimelineEvents(store, audience, events);
    const liveIds = new Set(events.filter(({order}) => since && order && order.position > since.position).map(({eventId}) => eventId));
    const followsGap = timelineRange.after === 0 || limited;
    return {
        ...await buildSummary(context, range),
        required_state: await formatStateEvents(store, audience, stateEvents),
        timeline: followsGap ? await bundleAggregations(dependencies, audience, timeline, ignoredUsers) : timeline,
        limited,
        prev_batch: formatPrevBatch(events, range),
        num_live: timeline.filter((event) => liveIds.has(event.event_id)).length,
        unstable_expanded_timeline: config.hasLongerTimeline || undefined,
    };
}

async function buildLeftResult(context: SlidingContext, range: RoomRange, config: ConfigChange): Promise<RoomResult> {
    const {dependencies, request, range: {since}} = context;
    const {userId} = request.requester;
    const result = range.hasTimeline ? await buildTimelineResult(context, range, config) : {};
    const ownEvents = await loadDepartureEvents(dependencies.graph.events, createAudience(request, range), range);
    if (ownEvents.length === 0) {
        return result;
    }

    const otherState = result.required_state?.filter((event) => event.type !== EventType.Member || event.state_key !== userId) ?? [];
    return {
        ...result,
        required_state: [...otherState, ...matchesChange(config.selectors, toMemberTuple(userId)) ? ownEvents : []],
        timeline: [...result.timeline ?? [], ...ownEvents],
        num_live: (result.num_live ?? 0) + (since && range.change.position > since.position ? ownEvents.length : 0),
    };
}

async function buildRoomResult(context: SlidingContext, range: RoomRange, config: ConfigChange): Promise<RoomResult> {
    const {dependencies: {database, graph: {events}}, request: {requester}} = context;
    const {room, change, after, upTo} = range;
    if (change.membership === 'invite' || change.membership === 'knock') {
        const strippedState = await loadStrippedState({database, events}, room, requester.userId, change);
        return {initial: true, bump_stamp: change.position, invite_state: strippedState};
    }

    const initial = after === 0 || undefined;
    if (change.membership !== 'join') {
        return {initial, bump_stamp: change.position, ...await buildLeftResult(context, range, config)};
    }

    const bumpStamp = Math.max(change.position, Math.min(room.head.activityPosition, upTo));
    return {initial, bump_stamp: bumpStamp, ...await buildTimelineResult(context, range, config)};
}

/** Returns undefined if the connection would learn nothing from the result. */
async function buildRoomUpdate(context: SlidingContext, range: RoomRange, requested: CombinedConfig, unreadState: UnreadState | undefined) {
    const {room: {roomId, head}, change, after} = range;
    const config = compareConfig(requested, after === 0 ? undefined : context.sentRooms.get(roomId));
    if (Math.max(head.lastPosition, change.position) <= after && !config.isExpanded && !hasNewReceipt(unreadState, after)) {
        return undefined;
    }
    return {
        ...await buildRoomResult(context, range, config),
        ...countNotifications(unreadState?.notifications ?? []),
        is_dm: context.preferences.directRoomIds.has(roomId) || undefined,
    };
}

/** Returns the rooms of `selection` that are new to the connection, have changed, or are requested in more detail. */
export async function buildRoomResults(context: SlidingContext, {configs}: RoomSelection): Promise<Record<string, RoomResult>> {
    const {dependencies, preferences, sentRooms} = context;
    const candidateIds = [...configs].
        filter(([roomId, config]) => mayHaveUpdates(context, 'events', roomId) || compareConfig(config, sentRooms.get(roomId)).isExpanded).
        map(([roomId]) => roomId);

    const results: Record<string, RoomResult> = {};
    for (const chunk of splitIntoChunks(await loadSectionRanges(context, 'events', candidateIds))) {
        const unreadStates = await dependencies.unreadCounter.getUnreadStates(context.range.feed, preferences, chunk);
        await Promise.all(chunk.map(async (range) => {
            const {roomId} = range.room;
            const result = await buildRoomUpdate(context, range, configs.get(roomId) as CombinedConfig, unreadStates.get(roomId));
            if (result) {
                results[roomId] = result;
            }
        }));
    }
    return results;
}
