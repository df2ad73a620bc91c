import type {DecryptionFailureCause, SenderTrust} from '@chancery/crypto-engine/types';
import type {JsonObject, Membership} from '@chancery/protocol/events';
import type {SendState} from '@typings/timeline';
import type {ErrorCode} from '@utils/errors';
import type {EventCategory} from '@utils/event_content';

export type SqlBoolean = 0 | 1;

/** The `room_id` of account data that belongs to no room. */
export const GLOBAL_ROOM_ID = '';

/** The columns of `rooms` that a sync response sets directly. */
export type SyncedRoomRow = {
    room_id: string;
    membership: Membership;
    membership_ts: number;
    inviter_id: string | null;

    /** JSON array of the members after whom a room without a name is called. */
    hero_ids: string;
    joined_member_count: number;
    invited_member_count: number;
    external_member_count: number;
    guest_member_count: number;

    /** The position of the next event that sync delivers. */
    next_position: number;
};

export type RoomRow = SyncedRoomRow & {
    has_all_members: SqlBoolean;

    /** Increases whenever the member list may have changed, which invalidates a member request in flight. */
    members_version: number;
    name: string;
    unnamed_member_count: number;
    topic: string | null;
    avatar_url: string | null;
    preview_event_id: string | null;
    last_event_ts: number | null;
};

/** Rows are never deleted, so a server that hides a room's encryption state gets no plaintext. */
export type EncryptedRoomRow = {
    room_id: string;
    content: string;

    /** The number of departures, gaps and device changes since the room key was last discarded. */
    pending_rotation_count: number;
};

/** A server whose users could not be given the room key at the last attempt to encrypt. */
export type UnreachableServerRow = {
    room_id: string;
    server_name: string;

    /** 1 once the person has chosen to send without waiting for the server. */
    is_skipped: SqlBoolean;
};

export type DirectRoomRow = {
    room_id: string;
    user_id: string;

    /** 0 until the account's `m.direct` lists the room. */
    is_published: SqlBoolean;
};

export type MemberRow = {
    room_id: string;
    user_id: string;
    event_id: string | null;

    /** Null when only a name is known, from an event that may be out of date. */
    membership: string | null;
    display_name: string | null;
    name_key: string | null;
    avatar_url: string | null;
};

export type EventRow = {
    room_id: string;
    event_id: string;

    /** The order within the room, or null for a detached event. See `writers/timeline.ts`. */
    position: number | null;

    /** The room's `next_position` when all of this event's relations were last fetched. */
    relations_position: number | null;
    category: EventCategory;
    txn_id: string | null;
    sender: string;
    origin_ts: number;

    /** With `content`, the decrypted value once it is known. */
    type: string;
    content: string;
    state_key: string | null;
    previous_membership: string | null;

    /** JSON array of `RoleChange`. Null unless the event changes a role. */
    role_changes: string | null;
    relation_type: string | null;

    /** The target of a relation or of a redaction. */
    related_event_id: string | null;
    is_redacted: SqlBoolean;
    is_encrypted: SqlBoolean;
    needs_decryption: SqlBoolean;

    /** Kept for as long as decrypting again could give a better result. */
    encrypted_content: string | null;
    session_id: string | null;
    decryption_failure: DecryptionFailureCause | null;
    sender_trust: SenderTrust | null;
    key_supplier_id: string | null;
};

export type EventKey = [roomId: string, eventId: string | null];

export type GapRow = {
    room_id: string;

    /** The position that the newest missing event will take. */
    position: number;
    token: string;
};

export type SendQueueRow = {
    sequence: number;
    room_id: string;
    txn_id: string;
    type: string;
    content: string;
    category: EventCategory;
    relation_type: string | null;

    /** The target of a relation, reply, redaction or pin. Here and in `content`, a transaction ID until the target has been sent. */
    related_event_id: string | null;
    created_ts: number;
    state: SendState;
    error_count: number;
    error_code: ErrorCode | null;

    /** 1 after a final refusal, which does not block later events. */
    is_refused: SqlBoolean;

    /** JSON array of the users whose changed identity made the event fail. */
    changed_user_ids: string;
    event_id: string | null;

    /** The sync token at the time of the acknowledgement. */
    sent_at_token: string | null;

    /** 1 while the content refers to a file on this device. Such an event is not sent, and does not block later events. */
    needs_upload: SqlBoolean;
};

export function toSqlBoolean(value: boolean): SqlBoolean {
    return value ? 1 : 0;
}

/** Parses a `content` column, which always holds a JSON object. */
export function parseContent(content: string | null | undefined): JsonObject {
    return content ? JSON.parse(content) as JsonObject : {};
}
