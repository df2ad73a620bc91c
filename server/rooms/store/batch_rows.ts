import {prepareStatement} from '#database/sql';

import {getRelationColumns} from './relation_queries.ts';

import type {MembershipChange} from '#rooms/membership/membership_queries';
import type {BufferedRows} from '#stream/types';
import type {RoomDraft} from './room_draft.ts';
import type {StoredEvent} from './stored_event.ts';
import type {Membership, StrippedStateEvent} from '@chancery/protocol/events';

/** An event with the columns that are written and never read back into memory. */
export type PendingEvent = {
    event: StoredEvent;
    json: string;
    redacts?: string;
    isActivity?: boolean;
};

export type PendingMember = {roomId: string; userId: string; membership: Membership};
export type PendingMembershipChange = MembershipChange & {userId: string; strippedState?: StrippedStateEvent[]};

type PendingRoomChanges = {
    drafts: RoomDraft[];
    events: PendingEvent[];
    members: PendingMember[];
    membershipChanges: PendingMembershipChange[];
};

// An event is written again when it is redacted or stops being an outlier.
const UPSERT_EVENTS = prepareStatement(`
    INSERT INTO events SELECT * FROM json_populate_recordset(NULL::events, $1)
    ON CONFLICT (event_id) DO UPDATE SET
        status = excluded.status, json = excluded.json, redacted_by = excluded.redacted_by,
        history_position = excluded.history_position, history_offset = excluded.history_offset,
        state_before = excluded.state_before, state_after = excluded.state_after, follows_gap = excluded.follows_gap,
        relates_to = excluded.relates_to, rel_type = excluded.rel_type, rel_event_type = excluded.rel_event_type,
        annotation_hash = excluded.annotation_hash, is_activity = events.is_activity OR excluded.is_activity
`);

// This is the room's compare-and-set: any revision but the next one becomes NULL, which the column refuses.
const UPSERT_ROOMS = prepareStatement(`
    INSERT INTO rooms SELECT * FROM json_populate_recordset(NULL::rooms, $1)
    ON CONFLICT (room_id) DO UPDATE SET
        revision = CASE WHEN excluded.revision = rooms.revision + 1 THEN excluded.revision END,
        version = excluded.version, extremities = excluded.extremities, gaps = excluded.gaps, last_position = excluded.last_position,
        activity_position = excluded.activity_position, activity_ts = excluded.activity_ts, is_published = excluded.is_published
`);

const UPSERT_MEMBERS = prepareStatement(`
    INSERT INTO room_members SELECT * FROM json_populate_recordset(NULL::room_members, $1)
    ON CONFLICT (room_id, user_id) DO UPDATE SET membership = excluded.membership
`);

const INSERT_STATES = prepareStatement('INSERT INTO room_states SELECT * FROM json_populate_recordset(NULL::room_states, $1)');

const INSERT_MEMBERSHIP_CHANGES = prepareStatement(`
    INSERT INTO membership_changes SELECT * FROM json_populate_recordset(NULL::membership_changes, $1)
`);

function toEventRow({event, json, redacts, isActivity = false}: PendingEvent) {
    return {
        event_id: event.eventId,
        room_id: event.roomId,
        status: event.status,
        history_position: event.order?.position,
        history_offset: event.order?.offset,
        state_before: event.state?.before,
        state_after: event.state?.after,
        follows_gap: event.followsGap ?? false,
        is_activity: isActivity,
        auth_event_ids: event.pdu.auth_events,
        redacts,
        redacted_by: event.redactedBy,
        rel_type: event.redactedRelType,
        ...getRelationColumns(event.pdu),
        transaction_key: event.transaction?.key,
        device_id: event.transaction?.deviceId,
        txn_id: event.transaction?.txnId,
        json,
    };
}

function toRoomRow({roomId, head}: RoomDraft) {
    return {
        room_id: roomId,
        version: head.version.id,
        revision: head.revision,
        extremities: JSON.stringify(head.extremities),
        gaps: JSON.stringify(head.gaps),
        last_position: head.lastPosition,
        activity_position: head.activityPosition,
        activity_ts: head.activityTs,
        is_published: head.isPublished,
    };
}

function toStateRows({roomId, states, room}: RoomDraft) {
    return states.listDeltas(room.firstUncommittedStateId).map(({id, parentId, position, changes}) => (
        {room_id: roomId, state_id: id, parent_id: parentId, position, changes: JSON.stringify(changes)}
    ));
}

function toMembershipChangeRow({userId, position, roomId, membership, eventId, strippedState}: PendingMembershipChange) {
    return {user_id: userId, position, room_id: roomId, membership, event_id: eventId, stripped_state: JSON.stringify(strippedState)};
}

export function buildRoomRows({drafts, events, members, membershipChanges}: PendingRoomChanges): BufferedRows[] {
    return [
        {statement: UPSERT_EVENTS, rows: events.map(toEventRow)},
        {statement: UPSERT_ROOMS, rows: drafts.map(toRoomRow)},
        {statement: INSERT_STATES, rows: drafts.flatMap(toStateRows)},
        {statement: UPSERT_MEMBERS, rows: members.map(({roomId, userId, membership}) => ({room_id: roomId, user_id: userId, membership}))},
        {statement: INSERT_MEMBERSHIP_CHANGES, rows: membershipChanges.map(toMembershipChangeRow)},
    ];
}
