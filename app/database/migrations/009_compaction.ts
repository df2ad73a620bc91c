// `compaction.ts` describes the row. A database that has synced under an earlier schema may hold copies of deleted text.
export default `
    CREATE TABLE compaction (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        is_pending INTEGER NOT NULL,
        last_attempt_ts INTEGER NOT NULL
    );

    INSERT INTO compaction VALUES (1, EXISTS (SELECT 1 FROM sync_state), 0)
`;
