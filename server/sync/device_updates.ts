import {isRoomEncrypted} from '#rooms/encryption_policy';
import {filterRoomPeers} from '#rooms/membership/membership_queries';
import {getMemberUserId} from '#rooms/store/state_history';

import {hasStateChanged, listStateChanges} from './state_update.ts';

import type {KeyCounts} from './sources.ts';
import type {RoomRange, SyncDependencies, SyncRange} from './types.ts';
import type {UserFeed} from './user_feed.ts';
import type {ToDeviceEvent} from '@chancery/protocol/events';

const MAX_TO_DEVICE_EVENTS = 100;
const KEY_CHANGE_KINDS = ['device_list', 'room_devices'] as const;

export type DeviceListChanges = {
    changed: string[];
    left: string[];
};

type ToDeviceUpdate = {
    events: ToDeviceEvent[];

    /** The device has received every message up to this position once it has `events`. */
    position: number;
};

type PeerChanges = {
    arrived: Set<string>;
    departed: Set<string>;
};

/** Invitees receive room keys too, so their devices are tracked like those of joined members. */
function isTracked(membership: string | undefined): boolean {
    return membership === 'join' || membership === 'invite';
}

function collectPeerChanges({arrived, departed}: PeerChanges, range: RoomRange): void {
    const {room, change, after, upTo} = range;
    const {states} = room;
    const [startId, endId] = [room.getStateIdAt(after), room.getStateIdAt(upTo)];
    if (!isRoomEncrypted(room, endId)) {
        return;
    }

    const isJoined = change.membership === 'join';
    if (!isJoined || !isRoomEncrypted(room, startId)) {
        const userIds = isJoined ? arrived : departed;
        states.iterateMembers(endId).filter(({value}) => isTracked(value)).forEach(({userId}) => userIds.add(userId));
    }
    for (const {tuple, value} of listStateChanges(range)) {
        const userId = getMemberUserId(tuple);
        if (userId !== undefined && value !== states.getEntry(startId, tuple)?.value) {
            (isJoined && isTracked(value) ? arrived : departed).add(userId);
        }
    }
}

/** Lists the users whose devices the client must query again, and those with whom it no longer shares a room. */
export async function listDeviceListChanges(
    {database, deviceLists}: SyncDependencies,
    {feed, since}: SyncRange,
    ranges: RoomRange[],
): Promise<DeviceListChanges> {
    const changedRanges = ranges.filter((range) => range.hasTimeline && hasStateChanged(range));
    const hasKeyChanges = since && KEY_CHANGE_KINDS.some((kind) => feed.mayHaveChanged(kind, since.position));
    if (!since || (!hasKeyChanges && changedRanges.length === 0)) {
        return {changed: [], left: []};
    }

    const peerChanges: PeerChanges = {arrived: new Set(), departed: new Set()};
    changedRanges.forEach((range) => collectPeerChanges(peerChanges, range));
    const updatedIds = hasKeyChanges ? await deviceLists.listChangedUsers(since.position) : [];

    const peers = (await filterRoomPeers(database, feed.userId, [...updatedIds, ...peerChanges.departed])).add(feed.userId);
    return {
        changed: [...new Set([...peerChanges.arrived, ...updatedIds.filter((userId) => peers.has(userId))])],
        left: [...peerChanges.departed.difference(peers)],
    };
}

export function isInboxKnownEmpty(feed: UserFeed, deviceId: string): boolean {
    const {inboxEmptyAt} = feed.getDeviceState(deviceId);
    return inboxEmptyAt !== undefined && !feed.mayHaveChanged('to_device', inboxEmptyAt);
}

/** Deletes the messages up to `acknowledgedPosition`, which the device has received, and returns the next ones. */
export async function readToDeviceUpdate(
    {toDevice}: SyncDependencies,
    {feed, upTo}: SyncRange,
    deviceId: string,
    acknowledgedPosition: number,
    requestedLimit = MAX_TO_DEVICE_EVENTS,
): Promise<ToDeviceUpdate> {
    if (isInboxKnownEmpty(feed, deviceId)) {
        return {events: [], position: upTo};
    }

    const state = feed.getDeviceState(deviceId);
    const limit = Math.min(requestedLimit, MAX_TO_DEVICE_EVENTS);
    const [messages] = await Promise.all([
        toDevice.listMessages(feed.userId, deviceId, acknowledgedPosition, upTo, limit),
        acknowledgedPosition > 0 && toDevice.deleteMessages(feed.userId, deviceId, acknowledgedPosition),
    ]);
    state.inboxEmptyAt = messages.length === 0 ? upTo : undefined;
    return {events: messages.map(({event}) => event), position: messages[limit - 1]?.position ?? upTo};
}

export async function readKeyCounts({keyUploads}: SyncDependencies, {feed, upTo}: SyncRange, deviceId: string): Promise<KeyCounts> {
    const state = feed.getDeviceState(deviceId);
    if (!state.keyCounts || feed.mayHaveChanged('key_counts', state.keyCounts.position)) {
        state.keyCounts = {...await keyUploads.getKeyCounts(feed.userId, deviceId), position: upTo};
    }
    return state.keyCounts;
}
