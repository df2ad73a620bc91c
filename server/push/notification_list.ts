import {formatTimelineEvents} from '#rooms/client_events';
import {loadIgnoredUsers} from '#rooms/ignored_users';
import {createUserViewer} from '#rooms/visibility';

import {HISTORY_PAGE_SIZE, listEarlierEvents} from './event_queries.ts';
import {evaluateNotifications, isNotificationRead, listOwnEventMarks, loadReceiptMarks} from './notifications.ts';

import type {DeviceAddress} from '#accounts/session';
import type {PushSources} from './next_push.ts';

type NotificationQuery = {

    /** An exclusive stream position. */
    before?: number;
    limit: number;
    onlyHighlights: boolean;
};

/** Lists notifications of the joined rooms, newest first. A page evaluates a bounded number of events, so it can be short or empty. */
export async function listNotifications(
    {database, graph, pushRules, stream}: PushSources,
    {userId, deviceId}: DeviceAddress,
    {before = Infinity, limit, onlyHighlights}: NotificationQuery,
) {
    await stream.refresh();
    const [entries, ruleset, ignoredUsers] = await Promise.all([
        listEarlierEvents(database, userId, Math.min(before, stream.head.position + 1)),
        pushRules.getRuleset(userId),
        loadIgnoredUsers(database, userId),
    ]);
    const eventsByRoom = Map.groupBy(await graph.events.listEvents(entries.map(({eventId}) => eventId)), ({roomId}) => roomId);
    const roomIds = [...eventsByRoom.keys()];
    const [rooms, receiptsByRoom] = await Promise.all([graph.rooms.getRooms(roomIds), loadReceiptMarks(database, userId, roomIds)]);

    const matchesByRoom = await Promise.all(rooms.map(async (room) => {
        const events = eventsByRoom.get(room.roomId) ?? [];
        const marks = [...receiptsByRoom.get(room.roomId) ?? [], ...await listOwnEventMarks(graph, userId, events)];
        return (await evaluateNotifications(graph, {userId, ruleset, ignoredUsers}, room, events)).
            filter(({isHighlight}) => isHighlight || !onlyHighlights).
            map((notification) => ({...notification, room, read: isNotificationRead(notification, marks)}));
    }));
    const matches = matchesByRoom.flat().sort((left, right) => right.position - left.position);

    const notifications = await Promise.all(matches.slice(0, limit).map(async ({room, eventId, actions, read}) => {
        const audience = {viewer: createUserViewer(room, userId, Infinity), deviceId, includesRoomId: false};
        const events = await formatTimelineEvents(graph.events, audience, await graph.events.listEvents([eventId]));
        return events.map((event) => ({room_id: room.roomId, event, actions, read, ts: event.origin_server_ts}));
    }));
    const lastEntry = matches.length > limit ? matches[limit - 1] : entries[HISTORY_PAGE_SIZE - 1];
    return {notifications: notifications.flat(), next_token: lastEntry?.position.toString()};
}
