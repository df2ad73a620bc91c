export type JsonObject = Record<string, unknown>;

export const EventType = {
    Avatar: 'm.room.avatar',
    CanonicalAlias: 'm.room.canonical_alias',
    Create: 'm.room.create',
    Direct: 'm.direct',
    Encrypted: 'm.room.encrypted',
    Encryption: 'm.room.encryption',
    FullyRead: 'm.fully_read',
    GuestAccess: 'm.room.guest_access',
    HistoryVisibility: 'm.room.history_visibility',
    IgnoredUserList: 'm.ignored_user_list',
    JoinRules: 'm.room.join_rules',
    MarkedUnread: 'm.marked_unread',
    Member: 'm.room.member',
    Message: 'm.room.message',
    Name: 'm.room.name',
    PinnedEvents: 'm.room.pinned_events',
    PowerLevels: 'm.room.power_levels',
    PushRules: 'm.push_rules',
    Reaction: 'm.reaction',
    Receipt: 'm.receipt',
    Redaction: 'm.room.redaction',
    ServerAcl: 'm.room.server_acl',
    Sticker: 'm.sticker',
    Tag: 'm.tag',
    ThirdPartyInvite: 'm.room.third_party_invite',
    Tombstone: 'm.room.tombstone',
    Topic: 'm.room.topic',
    Typing: 'm.typing',
} as const;

export const MEGOLM_ALGORITHM = 'm.megolm.v1.aes-sha2';

export type Membership = 'invite' | 'join' | 'knock' | 'leave' | 'ban';
export type JoinRule = 'invite' | 'public' | 'knock' | 'restricted' | 'knock_restricted' | 'private';
export type HistoryVisibility = 'shared' | 'invited' | 'joined' | 'world_readable';

/** An account data or ephemeral event. */
export type BasicEvent = {
    type: string;
    content: JsonObject;
};

export type ToDeviceEvent = BasicEvent & {
    sender: string;
};

export type StrippedStateEvent = BasicEvent & {
    sender: string;
    state_key: string;
};

export type BundledAggregations = {
    'm.reference'?: {chunk: Array<{event_id: string}>};
    'm.replace'?: ClientEvent;
    'm.thread'?: {latest_event: ClientEvent; count: number; current_user_participated: boolean};
};

export type UnsignedData = {

    /** The `rel_type` that a redacted event had. Without it, a redacted encrypted edit looks like a deleted message. */
    'app.chancery.redacted_rel_type'?: string;
    'm.relations'?: BundledAggregations;
    age?: number;
    membership?: Membership;
    prev_content?: JsonObject;
    redacted_because?: ClientEvent;
    replaces_state?: string;

    /** Present only for the device that sent the event. */
    transaction_id?: string;
};

/** A room event as clients receive it. Sync responses may omit `room_id`. */
export type ClientEvent = BasicEvent & {
    event_id: string;
    sender: string;
    origin_server_ts: number;
    room_id?: string;
    state_key?: string;
    redacts?: string;
    unsigned?: UnsignedData;
};

export function isJsonObject(value: unknown): value is JsonObject {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}
