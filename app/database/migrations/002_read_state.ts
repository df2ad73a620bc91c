// `read_state_rows.ts` documents the columns.
export default `
    CREATE TABLE receipts (
        room_id TEXT NOT NULL,
        user_id TEXT NOT NULL,
        type TEXT NOT NULL,
        thread_id TEXT NOT NULL,
        is_local INTEGER NOT NULL,
        is_pending INTEGER NOT NULL,
        event_id TEXT NOT NULL,
        ts INTEGER NOT NULL,
        PRIMARY KEY (room_id, user_id, thread_id, type, is_local)
    ) WITHOUT ROWID;
    CREATE INDEX receipts_pending ON receipts (room_id) WHERE is_pending = 1;

    CREATE TABLE unread_counts (
        room_id TEXT NOT NULL PRIMARY KEY,
        read_position INTEGER NOT NULL,
        unread_count INTEGER NOT NULL,
        mention_count INTEGER NOT NULL,
        is_partial INTEGER NOT NULL,
        needed_gap_position INTEGER
    ) WITHOUT ROWID;
    CREATE INDEX unread_counts_incomplete ON unread_counts (room_id) WHERE needed_gap_position IS NOT NULL;

    CREATE TABLE preferences (
        room_id TEXT NOT NULL,
        name TEXT NOT NULL,
        synced_value TEXT,
        pending_value TEXT,
        revision INTEGER NOT NULL DEFAULT 0,
        PRIMARY KEY (room_id, name)
    ) WITHOUT ROWID;

    CREATE INDEX events_by_sender ON events (room_id, sender, position) WHERE category != 'hidden';
    CREATE INDEX events_with_mentions ON events (room_id, position) WHERE instr(content, '"m.mentions":{"') > 0
`;
