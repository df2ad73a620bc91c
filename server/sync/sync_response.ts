import {matchesEvent, matchesRoom} from '#rooms/event_filter';
import {formatSyncToken} from '#stream/sync_token';

import {listDeviceListChanges, readKeyCounts, readToDeviceUpdate} from './device_updates.ts';
import {listChangedRoomIds, listMemberships, loadRoomRanges, sortByRecency} from './room_ranges.ts';
import {buildRoomUpdates} from './room_updates.ts';

import type {SyncToken} from '#stream/sync_token';
import type {StreamHead} from '#stream/types';
import type {AccountDataChange} from './sources.ts';
import type {RoomRange, SyncDependencies, SyncRange, SyncRequest} from './types.ts';
import type {UserFeed} from './user_feed.ts';
import type {BasicEvent} from '@chancery/protocol/events';
import type {SyncResponse} from '@chancery/protocol/sync';

const DEFAULT_TIMELINE_LIMIT = 10;
const MAX_TIMELINE_LIMIT = 500;

export type SyncResult = {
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
    const memberships = listMemberships(range).
        filter(({membership}) => filter.room.include_leave || (membership !== 'leave' && membership !== 'ban'));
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
    const roomIds = fullState ? range.feed.membershipChangesByRoom.keys() : await listChangedRoomIds(database, range);
    return {roomIds: [...new Set([...roomIds, ...accountData.flatMap(({roomId}) => roomId ?? [])])], nextOffset: 0};
}

/** An incremental sync has the entries that changed, and all entries of the rooms that the user has just joined. */
async function readAccountData({accountData}: SyncDependencies, {feed, since}: SyncRange): Promise<AccountDataChange[]> {
    if (!since) {
        return accountData.listAccountData(feed.userId, undefined);
    }

    const mayHaveChanged = feed.mayHaveChanged('account_data', since.position);
    const changes = mayHaveChanged ? await accountData.listAccountData(feed.userId, since.position) : [];
    const joins = feed.listMembershipChanges(since.position).filter(({membership}) => membership === 'join');
    if (joins.length === 0) {
        return changes;
    }

    const joinedIds = new Set<string | undefined>(joins.map(({roomId}) => roomId));
    const allEntries = await accountData.listAccountData(feed.userId, undefined);
    return [...changes.filter(({roomId}) => !joinedIds.has(roomId)), ...allEntries.filter(({roomId}) => joinedIds.has(roomId))];
}

async function readEphemeralEvents({ephemeralReader}: SyncDependencies, feed: UserFeed, ranges: RoomRange[]) {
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

/** Builds the response for everything between `token` and `head`. All pages of an initial sync are read at the position of the first. */
export async function buildSyncResult(
    dependencies: SyncDependencies,
    request: SyncRequest,
    {feed, head, token}: {feed: UserFeed; head: StreamHead; token?: SyncToken},
): Promise<SyncResult> {
    const {filter, requester: {deviceId}} = request;
    const isLaterPage = token !== undefined && token.roomOffset > 0;
    const range: SyncRange = isLaterPage ? {feed, upTo: token.position} : {feed, since: token, upTo: head.position};
    const [accountData, toDevice, keyCounts] = await Promise.all([
        readAccountData(dependencies, range),
        readToDeviceUpdate(dependencies, range, deviceId, token?.toDevicePosition ?? 0),
        readKeyCounts(dependencies, range, deviceId),
    ]);

    const accountDataByRoom = groupAccountData(accountData, request);
    const {roomIds, nextOffset} = range.since ?
            await selectChangedRooms(dependencies, request, {...range, since: range.since}, accountData) :
            await selectInitialRooms(dependencies, request, range, token?.roomOffset ?? 0);
    const roomRanges = await loadRoomRanges(dependencies, range, roomIds.filter((roomId) => matchesRoom(filter.room, roomId)));

    const requestedLimit = (range.since ? undefined : request.initialPaging?.timelineLimit) ?? filter.room.timeline.limit;
    const timelineLimit = Math.min(requestedLimit ?? DEFAULT_TIMELINE_LIMIT, MAX_TIMELINE_LIMIT);
    const ephemeralByRoom = await readEphemeralEvents(dependencies, feed, roomRanges);
    const rooms = await buildRoomUpdates({dependencies, request, timelineLimit, accountDataByRoom, ephemeralByRoom}, roomRanges);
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
