import {isUserLocked} from '#accounts/locking';
import {toMemberTuple} from '#rooms/protocol/pdu';
import {loadPowerLevels, loadStateEvent} from '#rooms/room_state';
import {EventType} from '@chancery/protocol/events';
import {parsePowerLevels} from '@chancery/protocol/power_levels';
import {buildRingEvent} from '@chancery/protocol/push_api';
import {evaluatePushRules} from '@chancery/protocol/push_evaluator';
import {parseRingHint, RING_HINT_KEY, RING_LIFETIME_MS} from '@chancery/protocol/ring_hint';

import {EVENT_PAGE_SIZE, listNewEvents, listUnreadEventIds} from './event_queries.ts';

import type {Database} from '#database/database';
import type {RoomGraph} from '#rooms/room_graph';
import type {StoredEvent} from '#rooms/store/stored_event';
import type {Stream} from '#stream/stream';
import type {LeasedPusher, PusherProgress} from './delivery_store.ts';
import type {PushRules} from './push_rules.ts';
import type {PushPayload} from '@chancery/protocol/push_api';
import type {PushContext} from '@chancery/protocol/push_evaluator';
import type {PushRuleset} from '@chancery/protocol/push_rules';
import type {RingHint} from '@chancery/protocol/ring_hint';

export type PushSources = {database: Database; graph: RoomGraph; pushRules: PushRules; stream: Stream};

type NextPush = {

    /** Absent if there is nothing to tell the gateway. */
    payload?: PushPayload;

    /** Holds once the gateway has accepted `payload`. */
    progress: PusherProgress;
    hasMore: boolean;
};

type Recipient = PushSources & {userId: string; ruleset: PushRuleset};

const MAX_EVENT_AGE_MS = 86_400_000;
const MAX_RINGING_CALLS = 10;

/** For an invite to a room whose state this server does not hold. */
const DEFAULT_POWER_LEVELS = parsePowerLevels({sender: '', content: {}}, undefined);

export async function loadPushContext({graph, userId}: Pick<Recipient, 'graph' | 'userId'>, roomId: string): Promise<PushContext> {
    const room = await graph.rooms.getRoom(roomId);
    const displayName = (await loadStateEvent(graph.events, room, toMemberTuple(userId)))?.pdu.content.displayname;
    return {
        userId,
        displayName: typeof displayName === 'string' ? displayName : undefined,
        joinedMemberCount: room.states.getMemberCounts(room.currentStateId).joined,
        powerLevels: room.isResident ? await loadPowerLevels(graph.events, room) : DEFAULT_POWER_LEVELS,
    };
}

/** A ring hint counts only in a room of two, because no other room has direct calls. */
async function buildEventPayload(recipient: Recipient, event: StoredEvent, ringingCallIds: string[]): Promise<PushPayload | undefined> {
    const {eventId, roomId, pdu, redactedBy} = event;
    const ids = {room_id: roomId, event_id: eventId};
    const hint = pdu.type === EventType.Encrypted ? parseRingHint(pdu.content) : undefined;
    if (hint && hint.action !== 'start') {
        return hint.action === 'stop' && ringingCallIds.includes(hint.call_id) ? {...ids, [RING_HINT_KEY]: hint} : undefined;
    }

    const context = await loadPushContext(recipient, roomId);
    const isRing = hint !== undefined && context.joinedMemberCount === 2 && Math.abs(Date.now() - pdu.origin_server_ts) < RING_LIFETIME_MS;
    const pushEvent = isRing ? buildRingEvent(roomId, pdu.sender, recipient.userId) : {...pdu, room_id: roomId};
    if (redactedBy !== undefined || !evaluatePushRules(recipient.ruleset, pushEvent, context).shouldNotify) {
        return undefined;
    }
    return isRing ? {...ids, [RING_HINT_KEY]: hint} : ids;
}

async function countUnreadRooms(recipient: Recipient): Promise<number> {
    const events = await recipient.graph.events.getEvents(await listUnreadEventIds(recipient.database, recipient.userId));
    let unreadCount = 0;
    for (const event of events.values()) {
        unreadCount += await buildEventPayload(recipient, event, []) ? 1 : 0;
    }
    return unreadCount;
}

function updateRingingCallIds(callIds: string[], hint: RingHint | undefined): string[] {
    const otherCallIds = callIds.filter((callId) => callId !== hint?.call_id);
    return hint?.action === 'start' ? [...otherCallIds, hint.call_id].slice(-MAX_RINGING_CALLS) : otherCallIds;
}

/** Reads one page of events, and stops at the first that must be pushed. */
async function findNextEvent(recipient: Recipient, {position, ringingCallIds}: PusherProgress) {
    // The process that stored `position` may have observed more of the stream than this one.
    const headPosition = Math.max(recipient.stream.head.position, position);
    const entries = await listNewEvents(recipient.database, recipient.userId, position, headPosition);
    const events = await recipient.graph.events.getEvents(entries.map((entry) => entry.eventId));
    for (const [index, entry] of entries.entries()) {
        const event = events.get(entry.eventId);
        const isRecent = event !== undefined && Date.now() - event.pdu.origin_server_ts < MAX_EVENT_AGE_MS;
        const payload = isRecent ? await buildEventPayload(recipient, event, ringingCallIds) : undefined;
        const endsFullPage = index === EVENT_PAGE_SIZE - 1;
        if (payload || endsFullPage) {
            return {payload, position: entry.position, hasMore: endsFullPage || index < entries.length - 1};
        }
    }
    return {position: headPosition, hasMore: false};
}

/** Without an event to push, the gateway still learns of a lower unread count, so that the device can clear what was read. */
export async function buildNextPush(sources: PushSources, lease: LeasedPusher): Promise<NextPush> {
    if (await isUserLocked(sources.database, lease.userId)) {
        return {progress: {...lease, position: Math.max(sources.stream.head.position, lease.position)}, hasMore: false};
    }

    const recipient = {...sources, userId: lease.userId, ruleset: await sources.pushRules.getRuleset(lease.userId)};
    const {payload, position, hasMore} = await findNextEvent(recipient, lease);
    const ringingCallIds = updateRingingCallIds(lease.ringingCallIds, payload?.[RING_HINT_KEY]);
    const unreadCount = payload || lease.unreadCount > 0 ? await countUnreadRooms(recipient) : 0;
    if (payload || unreadCount < lease.unreadCount) {
        return {payload: {...payload, counts: {unread: unreadCount}}, progress: {position, ringingCallIds, unreadCount}, hasMore};
    }
    return {progress: {position, ringingCallIds, unreadCount: lease.unreadCount}, hasMore};
}
