import type {Pdu, RoomEvent} from '#rooms/protocol/pdu';

/** `unverified` marks a membership event that arrived without its auth chain. It never authorises another event. */
export type EventStatus = 'accepted' | 'soft_failed' | 'rejected' | 'unverified';

/**
 * Orders a room's history. A live event has its stream position and offset 0. A backfilled event has the position of the
 * live event that it precedes, and a negative offset.
 */
export type HistoryOrder = {
    position: number;
    offset: number;
};

export type ClientTransaction = {

    /** A hash of the `txnId` and its whole scope. */
    key: string;
    deviceId: string;
    txnId: string;
};

/** IDs in the room's `StateHistory`. */
type EventState = {
    before: number;
    after: number;
};

export type StoredEvent = RoomEvent & {
    status: EventStatus;

    /** The length of the event's JSON, which caches count against their limit. */
    size: number;

    /** Absent for an outlier. */
    state?: EventState;

    /** Absent for an event that clients never see in a timeline. */
    order?: HistoryOrder;

    /** True if one of its `prev_events` was missing when the event arrived. */
    followsGap?: boolean;

    /** True if a stored event is an edit of this one, a reply in its thread or a reference to it, whoever may see that event. */
    hasBundledChildren: boolean;

    /** The ID of the redaction that pruned `pdu`. */
    redactedBy?: string;

    /** The `rel_type` that `pdu` had before it was pruned. */
    redactedRelType?: string;
    transaction?: ClientTransaction;
};

export type EventRow = {
    event_id: string;
    room_id: string;
    status: EventStatus;
    history_position: number | null;
    history_offset: number;
    state_before: number | null;
    state_after: number;
    follows_gap: boolean;
    has_bundled_children: boolean;
    redacted_by: string | null;
    rel_type: string | null;
    transaction_key: string | null;
    device_id: string;
    txn_id: string;
    json: string;
};

export const EVENT_COLUMNS = `
    event_id, room_id, status, history_position, history_offset, state_before, state_after, follows_gap, redacted_by,
    rel_type, transaction_key, device_id, txn_id, json
`;

export function parseEventRow(row: EventRow): StoredEvent {
    return {
        eventId: row.event_id,
        roomId: row.room_id,
        pdu: JSON.parse(row.json) as Pdu,
        status: row.status,
        size: row.json.length,
        state: row.state_before === null ? undefined : {before: row.state_before, after: row.state_after},
        order: row.history_position === null ? undefined : {position: row.history_position, offset: row.history_offset},
        followsGap: row.follows_gap,
        hasBundledChildren: row.has_bundled_children,
        redactedBy: row.redacted_by ?? undefined,
        redactedRelType: row.redacted_by === null ? undefined : row.rel_type ?? undefined,
        transaction: row.transaction_key === null ? undefined : {key: row.transaction_key, deviceId: row.device_id, txnId: row.txn_id},
    };
}

/** True if the event passed the auth rules, so that it may authorise other events and take part in state resolution. */
export function isAuthorised({status}: StoredEvent): boolean {
    return status === 'accepted' || status === 'soft_failed';
}

export function compareOrders(left: HistoryOrder, right: HistoryOrder): number {
    return left.position - right.position || left.offset - right.offset;
}

export function getEarlierOrder(left: HistoryOrder, right: HistoryOrder): HistoryOrder {
    return compareOrders(left, right) < 0 ? left : right;
}

export function getLaterOrder(left: HistoryOrder, right: HistoryOrder): HistoryOrder {
    return compareOrders(left, right) < 0 ? right : left;
}
