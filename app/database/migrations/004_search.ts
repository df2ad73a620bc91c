/** Selects the key of the message whose text a row of `events` supplies: its own, or that of the message it edits. */
function selectMessageKey(row: 'NEW' | 'OLD'): string {
    return `
        SELECT ${row}.room_id, iif(${row}.category = 'message', ${row}.event_id, ${row}.related_event_id)
        WHERE (${row}.category = 'message' OR ${row}.relation_type = 'm.replace') AND ${row}.type != 'm.room.encrypted'
    `;
}

// `products/search/indexer.ts` describes the tables.
export default `
    CREATE TABLE search_texts (
        origin_ts INTEGER NOT NULL,
        room_id TEXT NOT NULL,
        event_id TEXT NOT NULL,
        text TEXT NOT NULL,
        PRIMARY KEY (origin_ts, room_id, event_id)
    ) WITHOUT ROWID;

    CREATE TABLE search_backlog (
        room_id TEXT NOT NULL,
        event_id TEXT NOT NULL
    );

    CREATE TRIGGER search_event_inserted AFTER INSERT ON events BEGIN
        INSERT INTO search_backlog ${selectMessageKey('NEW')};
    END;
    CREATE TRIGGER search_event_updated AFTER UPDATE OF content, is_redacted ON events BEGIN
        INSERT INTO search_backlog ${selectMessageKey('OLD')} UNION ${selectMessageKey('NEW')};
    END;
    CREATE TRIGGER search_event_deleted AFTER DELETE ON events BEGIN
        DELETE FROM search_texts WHERE origin_ts = OLD.origin_ts AND room_id = OLD.room_id AND event_id = OLD.event_id;
        INSERT INTO search_backlog SELECT OLD.room_id, OLD.related_event_id WHERE OLD.relation_type = 'm.replace';
    END;

    CREATE TRIGGER search_change_queued AFTER INSERT ON send_queue WHEN NEW.related_event_id IS NOT NULL BEGIN
        INSERT INTO search_backlog VALUES (NEW.room_id, NEW.related_event_id);
    END;
    CREATE TRIGGER search_change_failed AFTER UPDATE OF state ON send_queue
    WHEN NEW.related_event_id IS NOT NULL AND 'failed' IN (OLD.state, NEW.state) BEGIN
        INSERT INTO search_backlog VALUES (NEW.room_id, NEW.related_event_id);
    END;
    CREATE TRIGGER search_change_dequeued AFTER DELETE ON send_queue WHEN OLD.related_event_id IS NOT NULL BEGIN
        INSERT INTO search_backlog VALUES (OLD.room_id, OLD.related_event_id);
    END
`;
