/** Size of a complete event as canonical JSON, signatures included (Matrix: "Size limits"). */
export const MAX_EVENT_BYTES = 65_536;

/** Applies to user, room and event IDs, aliases, event types, state keys and transaction IDs. */
export const MAX_IDENTIFIER_BYTES = 255;

/** Nesting depth of any JSON value accepted from a client or another server. */
export const MAX_JSON_DEPTH = 64;

/** The servers that one join or knock request may name. */
export const MAX_VIA_SERVERS = 20;

export const MAX_ROOM_NAME_LENGTH = 255;
export const MAX_ROOM_TOPIC_LENGTH = 2_000;
export const MAX_DISPLAY_NAME_LENGTH = 256;
export const MAX_INVITEES_PER_REQUEST = 500;
export const MAX_HISTORY_PAGE_SIZE = 1_000;

/** Duration for which the server holds a socket `sync` request that has no updates. */
export const SYNC_TIMEOUT_MS = 30_000;
