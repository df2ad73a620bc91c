import {prepareStatement} from '#database/sql';
import {isIgnoredEvent} from '#rooms/ignored_users';
import {canSeeEvent, createUserViewer} from '#rooms/visibility';
import {findPushActions, parsePushActions} from '@chancery/protocol/push_evaluator';
import {MAIN_THREAD_ID, NO_THREAD_ID} from '@chancery/protocol/read_state';
import {parseRelation, RelationType} from '@chancery/protocol/relations';

import {RECEIPT_TARGETS} from './event_queries.ts';
import {loadPushContext} from './next_push.ts';

import type {SqlExecutor} from '#database/sql';
import type {RoomGraph} from '#rooms/room_graph';
import type {Room} from '#rooms/store/room';
import type {StoredEvent} from '#rooms/store/stored_event';
import type {PushRule, PushRuleset} from '@chancery/protocol/push_rules';

/** A backfilled event precedes the live event whose position it shares. */
const SELECT_READ_MARKS = prepareStatement(`
    SELECT room_id AS "roomId", thread_id AS "threadId", receipts.position AS "updatedPosition",
        history_position - (history_offset < 0)::integer AS position
    FROM ${RECEIPT_TARGETS}
    WHERE room_id = ANY ($2) AND user_id = $1 AND history_position IS NOT NULL
`);

export type NotificationRecipient = {userId: string; ruleset: PushRuleset; ignoredUsers: ReadonlySet<string>};

export type Notification = {
    eventId: string;
    position: number;
    threadId: string;
    actions: PushRule['actions'];
    isHighlight: boolean;
};

/** The user has read a thread, or with `NO_THREAD_ID` the whole room, up to the event at `position`. */
type ReadMark = {threadId: string; position: number};

export type ReceiptMark = ReadMark & {roomId: string; updatedPosition: number};

/** Returns the user's public and private receipts by room ID. */
export async function loadReceiptMarks(database: SqlExecutor, userId: string, roomIds: string[]): Promise<Map<string, ReceiptMark[]>> {
    const rows = roomIds.length > 0 ? await database.query<ReceiptMark>(SELECT_READ_MARKS, [userId, roomIds]) : [];
    return Map.groupBy(rows, ({roomId}) => roomId);
}

export function isNotificationRead({position, threadId}: Notification, marks: ReadMark[]): boolean {
    return marks.some((mark) => mark.position >= position && (mark.threadId === NO_THREAD_ID || mark.threadId === threadId));
}

/** An event that relates to a thread reply, such as a reaction or a vote, belongs to that thread too. */
async function findThreadId(graph: RoomGraph, {roomId, pdu}: StoredEvent): Promise<string> {
    let relation = parseRelation(pdu.content);
    if (relation && relation.type !== RelationType.Thread) {
        const target = await graph.events.findEvent(relation.eventId);
        relation = target?.roomId === roomId ? parseRelation(target.pdu.content) : undefined;
    }
    return relation?.type === RelationType.Thread ? relation.eventId : MAIN_THREAD_ID;
}

/** Sending a message event counts as having read its thread. A state event does not, because a profile change sends one to every room. */
export function listOwnEventMarks(graph: RoomGraph, userId: string, events: StoredEvent[]): Promise<ReadMark[]> {
    const ownEvents = events.filter(({pdu}) => pdu.sender === userId && pdu.state_key === undefined);
    return Promise.all(ownEvents.map(async (event) => (
        {threadId: await findThreadId(graph, event), position: event.order?.position ?? 0}
    )));
}

/** Returns those of `events` that notify the recipient, who must be joined to `room`, in the same order. */
export async function evaluateNotifications(
    graph: RoomGraph,
    {userId, ruleset, ignoredUsers}: NotificationRecipient,
    room: Room,
    events: StoredEvent[],
): Promise<Notification[]> {
    const viewer = createUserViewer(room, userId, Infinity);
    const candidates = events.
        filter(({pdu, redactedBy}) => pdu.sender !== userId && redactedBy === undefined && !isIgnoredEvent(ignoredUsers, pdu)).
        filter((event) => canSeeEvent(viewer, event));
    if (candidates.length === 0) {
        return [];
    }

    const context = await loadPushContext({graph, userId}, room.roomId);
    const notifications: Notification[] = [];
    for (const event of candidates) {
        const actions = findPushActions(ruleset, {...event.pdu, room_id: room.roomId}, context);
        const {shouldNotify, isHighlight} = parsePushActions(actions);
        if (shouldNotify && event.order) {
            const threadId = await findThreadId(graph, event);
            notifications.push({eventId: event.eventId, position: event.order.position, threadId, actions, isHighlight});
        }
    }
    return notifications;
}
