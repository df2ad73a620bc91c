import {matchesEvent, matchesRoom} from '#rooms/history/event_filter';
import {listForgottenRoomIds} from '#rooms/membership/forgotten_rooms';
import {formatSyncToken} from '#stream/sync_token';

import {readAccountData} from './account_data.ts';
import {listDeviceListChanges, readKeyCounts, readToDeviceUpdate} from './device_updates.ts';
import {listChangedRoomIds, listMemberships, loadRoomRanges, sortByRecency} from './room_ranges.ts';
import {buildRoomUpdates} from './room_updates.ts';

import type {SyncToken} from '#stream/sync_token';
import type {StreamHead} from '#stream/types';
import type {AccountDataChange} from './sources.ts';
import type {RoomRange, SyncDependencies, SyncRange, SyncRequest, SyncServices} from './types.ts';
import type {UserFeed} from './user_feed.ts';
import type {BasicEvent} from '@chancery/protocol/events';
import type {SyncResponse} from '@chancery/protocol/sync';

const DEFAULT_TIMELINE_LIMIT = 10;
const MAX_TIMELINE_LIMIT = 500;

type SyncResult = {
    response: SyncResponse;
    hasUpdates: boolean;
    hasMoreRooms: boolean;
};

type RoomSelection = {
    roomIds: string[];

    /** See `SyncToken.roomOffset`. */
    nextOffset: number;
};

async function selectInitialRooms(
    {database}: SyncDependencies,
    request: SyncRequest,
    range: SyncRange,
    offset: number,
): Promise<RoomSelection> {
    const {filter, initialPaging} = request;
    const forgottenIds = filter.room.include_leave ? await listForgottenRoomIds(database, range.feed.userId) : undefined;
    const includesLeftRoom = (roomId: string) => forgottenIds !== undefined && !forgottenIds.has(roomId);
    const memberships = listMemberships(range).
        filter(({roomId, membership}) => (membership !== 'leave' && membership !== 'ban') || includesLeftRoom(roomId));
    if (!initialPaging) {
        return {roomIds: memberships.map(({roomId}) => roomId), nextOffset: 0};
    }

    const end = offset + (offset === 0 ? initialPaging.firstPageSize : initialPaging.pageSize);
    const page = (await sortByRecency(database, memberships, range.upTo)).slice(offset, end);
    return {roomIds: page.map(({roomId}) => roomId), nextOffset: end < memberships.length ? end : 0};
}

async function selectChangedRooms(
    {database}: SyncDependencies,
    {fullState}: SyncRequest,
    range: Required<SyncRange>,
    accountData: AccountDataChange[],
): Promise<RoomSelection> {
    const roomIds = fullState ? range.feed.membershipChangesByRoom.keys() : await listChangedRoomIds(database, range, range.since.position);
    return {roomIds: [...new Set([...roomIds, ...accountData.flatMap(({roomId}) => roomId ?? [])])], nextOffset: 0};
}

function listNewlyJoinedRoomIds({feed, since}: SyncRange): Set<string> {
    const changes = since ? feed.listMembershipChanges(since.position) : [];
    return new Set(changes.filter(({membership}) => membership === 'join').map(({roomId}) => roomId));
}

export async function readEphemeralEvents({ephemeralReader}: SyncDependencies, feed: UserFeed, ranges: RoomRange[]) {
    const changedRanges = ranges.filter(({change, after}) => change.membership === 'join' && feed.mayHaveChanged('ephemeral', after));
    return changedRanges.length > 0 ? ephemeralReader.listEvents(feed.userId, changedRanges) : new Map<string, BasicEvent[]>();
}

/** Global entries have the key `undefined`. */
function groupAccountData(entries: AccountDataChange[], {filter}: SyncRequest): Map<string | undefined, BasicEvent[]> {
    const groups = new Map<string | undefined, BasicEvent[]>();
    for (const {roomId, type, content} of entries) {
        if (matchesEvent(roomId === undefined ? filter.account_data : filter.room.account_data, {type, content}, roomId)) {
            const group = groups.get(roomId) ?? [];
            groups.set(roomId, group);
            group.push({type, content});
        }
    }
    return groups;
}

function selectTimelineLimit({filter, initialPaging, maxTimelineEvents = Infinity}: SyncRequest, {since}: SyncRange, ranges: RoomRange[]) {
    const requestedLimit = (since ? undefined : initialPaging?.timelineLimit) ?? filter.room.timeline.limit ?? DEFAULT_TIMELINE_LIMIT;
    const activeRoomCount = ranges.filter(({room, after}) => room.head.lastPosition > after).length;
    return Math.min(requestedLimit, MAX_TIMELINE_LIMIT, Math.max(Math.floor(maxTimelineEvents / activeRoomCount), 1));
}

/** Builds the response for everything between `token` and `head`. All pages of an initial sync are read at the position of the first. */
export async function buildSyncResult(
    dependencies: SyncServices,
    request: SyncRequest,
    {feed, head, token}: {feed: UserFeed; head: StreamHead; token?: SyncToken},
): Promise<SyncResult> {
    const {filter, requester: {deviceId}} = request;
    const isLaterPage = token !== undefined && token.roomOffset > 0;
    const range: SyncRange = isLaterPage ? {feed, upTo: token.position} : {feed, since: token, upTo: head.position};
    const [accountData, toDevice, keyCounts] = await Promise.all([
        readAccountData(dependencies, range, listNewlyJoinedRoomIds(range)),
        readToDeviceUpdate(dependencies, range, deviceId, token?.toDevicePosition ?? 0),
        readKeyCounts(dependencies, range, deviceId),
    ]);

    const accountDataByRoom = groupAccountData(accountData, request);
    const {roomIds, nextOffset} = range.since ?
            await selectChangedRooms(dependencies, request, {...range, since: range.since}, accountData) :
            await selectInitialRooms(dependencies, request, range, token?.roomOffset ?? 0);
    const roomRanges = await loadRoomRanges(dependencies, range, roomIds.filter((roomId) => matchesRoom(filter.room, roomId)));

    const timelineLimit = selectTimelineLimit(request, range, roomRanges);
    const ephemeralByRoom = await readEphemeralEvents(dependencies, feed, roomRanges);
    const usesPreferences = request.usesPreferences && roomRanges.length > 0;
    const preferences = usesPreferences ? await dependencies.preferenceCache.getPreferences(range) : undefined;
    const context = {dependencies, request, feed, timelineLimit, accountDataByRoom, ephemeralByRoom, preferences};
    const rooms = await buildRoomUpdates(context, roomRanges);
    const deviceLists = await listDeviceListChanges(dependencies, range, roomRanges);

    const globalAccountData = isLaterPage ? undefined : accountDataByRoom.get(undefined);
    const response = {
        next_batch: formatSyncToken({epoch: head.epoch, position: range.upTo, toDevicePosition: toDevice.position, roomOffset: nextOffset}),
        account_data: globalAccountData && {events: globalAccountData},
        to_device: toDevice.events.length > 0 ? {events: toDevice.events} : undefined,
        device_lists: deviceLists.changed.length + deviceLists.left.length > 0 ? deviceLists : undefined,
        device_one_time_keys_count: keyCounts.oneTimeKeyCounts,
        device_unused_fallback_key_types: keyCounts.unusedFallbackKeyTypes,
        rooms,
    };
    const hasContent = (rooms ?? response.account_data ?? response.to_device ?? response.device_lists) !== undefined;
    const hasUpdates = hasContent || !range.since || feed.hasChanged('key_counts', range.since.position);
    return {response, hasUpdates, hasMoreRooms: nextOffset > 0};
}
