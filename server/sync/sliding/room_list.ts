import {listForgottenRoomIds} from '#rooms/forgotten_rooms';
import {CREATE_TUPLE} from '#rooms/protocol/pdu';
import {describeRoom, loadStrippedState} from '#rooms/room_description';
import {ENCRYPTION_TUPLE, loadStateEvents} from '#rooms/room_state';
import {dropIgnoredInvites, listMemberships, loadRoomRanges} from '#sync/room_ranges';
import {EventType, isJsonObject} from '@chancery/protocol/events';

import type {MembershipChange} from '#rooms/membership_queries';
import type {RoomDescription} from '#rooms/room_description';
import type {RoomRange} from '#sync/types';
import type {ListFilter} from './request.ts';
import type {SlidingContext} from './types.ts';

const SELECT_LAST_POSITIONS = 'SELECT room_id, last_position FROM rooms WHERE room_id = ANY ($1)';

type RoomMatcher = (filter: ListFilter, change: MembershipChange) => boolean;

/** A room that the user left stays until the connection has been told. One from which they were removed stays until it is forgotten. */
export async function listAvailableRooms(context: SlidingContext): Promise<MembershipChange[]> {
    const {dependencies: {database, graph}, range, preferences, sentRooms} = context;
    const {userId} = range.feed;
    const memberships = await dropIgnoredInvites(graph.events, listMemberships(range), preferences.ignoredUsers);
    const pastDepartures = memberships.
        filter(({membership}) => membership === 'leave' || membership === 'ban').
        filter(({roomId, position}) => position <= (sentRooms.get(roomId)?.positions.events ?? range.since?.position ?? Infinity));
    if (pastDepartures.length === 0) {
        return memberships;
    }

    const [forgottenIds, events] = await Promise.all([
        listForgottenRoomIds(database, userId),
        graph.events.getEvents(pastDepartures.flatMap(({eventId}) => eventId ?? [])),
    ]);
    const hiddenDepartures = new Set(pastDepartures.filter(({roomId, eventId}) => (
        eventId === null || forgottenIds.has(roomId) || events.get(eventId)?.pdu.sender === userId
    )));
    return memberships.filter((change) => !hiddenDepartures.has(change));
}

/** Orders by the last event of any type that the user receives, newest first, so that every update reaches the top of a list. */
export async function sortByLastEvent({dependencies}: SlidingContext, memberships: MembershipChange[]): Promise<MembershipChange[]> {
    const joinedIds = memberships.filter(({membership}) => membership === 'join').map(({roomId}) => roomId);
    const rows = await dependencies.database.query<{room_id: string; last_position: number}>(SELECT_LAST_POSITIONS, [joinedIds]);
    const lastPositions = new Map(rows.map((row) => [row.room_id, row.last_position]));
    const getRank = ({roomId, position}: MembershipChange) => lastPositions.get(roomId) ?? position;
    return memberships.toSorted((left, right) => getRank(right) - getRank(left));
}

async function loadDescription(context: SlidingContext, {room, change, upTo}: RoomRange): Promise<RoomDescription> {
    const {dependencies: {database, graph: {events}}, range: {feed}} = context;
    if (change.membership === 'invite' || change.membership === 'knock') {
        return describeRoom(await loadStrippedState({database, events}, room, feed.userId, change));
    }

    const state = await loadStateEvents(events, room, [CREATE_TUPLE, ENCRYPTION_TUPLE], room.getStateIdAt(upTo));
    return describeRoom([...state.values()].map(({pdu}) => pdu));
}

async function loadDescriptions(context: SlidingContext, memberships: MembershipChange[]): Promise<Map<string, RoomDescription>> {
    const ranges = await loadRoomRanges(context.dependencies, context.range, memberships.map(({roomId}) => roomId), () => 0);
    return new Map(await Promise.all(ranges.map(async (range) => [range.room.roomId, await loadDescription(context, range)] as const)));
}

async function loadTags({dependencies, range}: SlidingContext): Promise<Map<string | undefined, string[]>> {
    const entries = await dependencies.accountData.listAccountData(range.feed.userId, undefined);
    const tagEntries = entries.filter(({type}) => type === EventType.Tag);
    return new Map(tagEntries.map(({roomId, content: {tags}}) => [roomId, isJsonObject(tags) ? Object.keys(tags) : []]));
}

function matchesFlag(expected: boolean | null | undefined, actual: boolean | undefined): boolean {
    return typeof expected !== 'boolean' || expected === actual;
}

/** An absent or empty `included` matches everything. */
function matchesValues<Value>(values: Value[], included: Value[] | null | undefined, excluded: Value[] | null | undefined): boolean {
    const isPresent = (value: Value) => values.includes(value);
    return !excluded?.some(isPresent) && (!included?.length || included.some(isPresent));
}

/** Loads the state and tags of `memberships` only if one of `filters` refers to them. */
export async function createRoomMatcher(
    context: SlidingContext,
    filters: ListFilter[],
    memberships: MembershipChange[],
): Promise<RoomMatcher> {
    const needsState = filters.some((filter) => typeof filter.is_encrypted === 'boolean' || (filter.room_types ?? filter.not_room_types));
    const descriptions = needsState ? await loadDescriptions(context, memberships) : undefined;
    const tagsByRoom = filters.some((filter) => filter.tags ?? filter.not_tags) ? await loadTags(context) : undefined;
    return (filter, {roomId, membership}) => {
        const description = descriptions?.get(roomId);
        return matchesFlag(filter.is_dm, context.preferences.directRoomIds.has(roomId)) &&
            matchesFlag(filter.is_invite, membership === 'invite') &&
            matchesFlag(filter.is_encrypted, description?.isEncrypted) &&
            matchesValues([description?.roomType ?? null], filter.room_types, filter.not_room_types) &&
            matchesValues(tagsByRoom?.get(roomId) ?? [], filter.tags, filter.not_tags);
    };
}
