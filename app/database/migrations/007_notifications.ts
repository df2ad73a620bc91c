// `products/notifications/database/candidates.ts` documents the columns.
export default `
    CREATE TABLE notification_candidates (
        room_id TEXT NOT NULL,
        event_id TEXT NOT NULL,
        received_ts INTEGER NOT NULL,
        shown_kind TEXT,
        PRIMARY KEY (room_id, event_id),
        UNIQUE (room_id, shown_kind)
    ) WITHOUT ROWID
`;
