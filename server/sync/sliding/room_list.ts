import {listForgottenRoomIds} from '#rooms/membership/forgotten_rooms';
import {CREATE_TUPLE} from '#rooms/protocol/pdu';
import {describeRoom, loadStrippedState} from '#rooms/room_description';
import {ENCRYPTION_TUPLE, loadStateEvents} from '#rooms/room_state';
import {dropIgnoredInvites, loadRoomRanges} from '#sync/room_ranges';
import {EventType, isJsonObject} from '@chancery/protocol/events';

import {listSortedRooms} from './sorted_rooms.ts';

import type {MembershipChange} from '#rooms/membership/membership_queries';
import type {RoomDescription} from '#rooms/room_description';
import type {RoomRange} from '#sync/types';
import type {ListFilter} from './request.ts';
import type {ListedRoom} from './sorted_rooms.ts';
import type {SlidingContext} from './types.ts';

type RoomPredicate = (room: ListedRoom) => boolean;

/** A room that the user left stays until the connection has been told. One from which they were removed stays until it is forgotten. */
async function dropUnavailableRooms(context: SlidingContext, allMemberships: MembershipChange[]): Promise<MembershipChange[]> {
    const {dependencies: {database, graph}, range, preferences, sentRooms} = context;
    const {userId} = range.feed;
    const memberships = await dropIgnoredInvites(graph.events, allMemberships, preferences.ignoredUsers);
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

/** Returns the rooms that the connection may receive, in list order. */
export async function listAvailableRooms(context: SlidingContext): Promise<ListedRoom[]> {
    const rooms = await listSortedRooms(context);
    const unjoinedChanges = rooms.filter(({change}) => change.membership !== 'join').map(({change}) => change);
    const availableChanges = new Set(await dropUnavailableRooms(context, unjoinedChanges));
    return rooms.filter(({change}) => change.membership === 'join' || availableChanges.has(change));
}

async function loadDescription(context: SlidingContext, {room, change, upTo}: RoomRange): Promise<RoomDescription> {
    const {dependencies: {database, graph: {events}}, range: {feed}} = context;
    if (change.membership === 'invite' || change.membership === 'knock') {
        return describeRoom(await loadStrippedState({database, events}, room, feed.userId, change));
    }

    const state = await loadStateEvents(events, room, [CREATE_TUPLE, ENCRYPTION_TUPLE], room.getStateIdAt(upTo));
    return describeRoom([...state.values()].map(({pdu}) => pdu));
}

async function loadMissingDescriptions(context: SlidingContext, rooms: ListedRoom[]): Promise<void> {
    const roomsById = new Map(rooms.filter(({description}) => !description).map((room) => [room.change.roomId, room]));
    const ranges = await loadRoomRanges(context.dependencies, context.range, [...roomsById.keys()], () => 0);
    await Promise.all(ranges.map(async (range) => {
        (roomsById.get(range.room.roomId) as ListedRoom).description = await loadDescription(context, range);
    }));
}

async function loadTags({dependencies, range}: SlidingContext): Promise<Map<string | undefined, string[]>> {
    const entries = await dependencies.accountData.listAccountData(range.feed.userId, undefined);
    const tagEntries = entries.filter(({type}) => type === EventType.Tag);
    return new Map(tagEntries.map(({roomId, content: {tags}}) => [roomId, isJsonObject(tags) ? Object.keys(tags) : []]));
}

function createFlagPredicate(expected: boolean | null | undefined, getFlag: (room: ListedRoom) => boolean | undefined) {
    return typeof expected === 'boolean' ? (room: ListedRoom) => getFlag(room) === expected : undefined;
}

/** An absent or empty `included` matches everything. */
function createValuePredicate<Value>(
    included: Value[] | null | undefined,
    excluded: Value[] | null | undefined,
    hasAnyValue: (room: ListedRoom, values: Value[]) => boolean,
): RoomPredicate | undefined {
    if (!included && !excluded) {
        return undefined;
    }
    return (room) => !(excluded && hasAnyValue(room, excluded)) && (!included?.length || hasAnyValue(room, included));
}

/** Loads the state and tags of `rooms` only if one of `filters` refers to them. Resolves to a function that applies one of `filters`. */
export async function createListFilter(context: SlidingContext, filters: ListFilter[], rooms: ListedRoom[]) {
    if (filters.some((filter) => typeof filter.is_encrypted === 'boolean' || (filter.room_types ?? filter.not_room_types))) {
        await loadMissingDescriptions(context, rooms);
    }

    const tagsByRoom = filters.some((filter) => filter.tags ?? filter.not_tags) ? await loadTags(context) : undefined;
    const hasAnyTag = ({change}: ListedRoom, tags: string[]) => tags.some((tag) => tagsByRoom?.get(change.roomId)?.includes(tag));
    const hasAnyType = ({description}: ListedRoom, types: Array<string | null>) => types.includes(description?.roomType ?? null);
    return (filter: ListFilter) => [
        createFlagPredicate(filter.is_dm, ({change}) => context.preferences.directRoomIds.has(change.roomId)),
        createFlagPredicate(filter.is_invite, ({change}) => change.membership === 'invite'),
        createFlagPredicate(filter.is_encrypted, ({description}) => description?.isEncrypted),
        createValuePredicate(filter.room_types, filter.not_room_types, hasAnyType),
        createValuePredicate(filter.tags, filter.not_tags, hasAnyTag),
    ].reduce((matchingRooms, predicate) => (predicate ? matchingRooms.filter(predicate) : matchingRooms), rooms);
}
