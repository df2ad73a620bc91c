/**
 * Maintains the full-text index of unencrypted rooms.
 *
 * Indexing a text takes longer than storing it, so it does not run under the stream's lock. A write only adds the event to
 * `search_backlog`, and does so again when it redacts the event. A periodic task turns the backlog into `search_documents`.
 * `scopes` has one element, since GIN indexes arrays: the number of the event's segment, a fixed range of stream positions,
 * followed by its room ID. It shares an index with the words, so a query reads only the matches of its rooms in one segment.
 */
import {prepareStatement} from '#database/sql';
import {isRoomEncrypted} from '#rooms/encryption_policy';
import {startPeriodicTask} from '#utils/periodic_task';
import {EventType} from '@chancery/protocol/events';

import {EVENT_JSON} from './event_json.ts';

import type {SqlExecutor} from '#database/sql';
import type {Infrastructure} from '#services';
import type {StreamTransaction} from '#stream/types';
import type {RoomView} from './room_draft.ts';
import type {StoredEvent} from './stored_event.ts';

export const SEGMENT_POSITION_COUNT = 250_000;

const INDEXING_BATCH_SIZE = 1_000;
const INDEXING_BATCH_BYTES = 1024 * 1024;
const INDEXING_INTERVAL_MS = 2_000;
const TEXT_FIELDS_BY_TYPE = new Map<string, string>([[EventType.Message, 'body'], [EventType.Name, 'name'], [EventType.Topic, 'topic']]);

const INSERT_BACKLOG = prepareStatement('INSERT INTO search_backlog (event_id) SELECT json_array_elements_text($1)');

// FOR UPDATE makes concurrent runs commit in backlog order, so the words of a redacted event cannot return.
const INDEX_BACKLOG = `
    WITH oldest AS (
        SELECT id, sum((SELECT octet_length(json) FROM events WHERE event_id = item.event_id)) OVER (ORDER BY id) AS byte_count
        FROM (SELECT * FROM search_backlog ORDER BY id LIMIT ${INDEXING_BATCH_SIZE} FOR UPDATE) item
    ), taken AS (
        DELETE FROM search_backlog WHERE id = ANY (ARRAY(SELECT id FROM oldest WHERE coalesce(byte_count, 0) <= ${INDEXING_BATCH_BYTES}))
        RETURNING event_id
    ), written AS (
        INSERT INTO search_documents (event_id, history_position, history_offset, key, scopes, words)
        SELECT
            event_id, history_position, history_offset, 'content.' || field,
            ARRAY[history_position / ${SEGMENT_POSITION_COUNT} || room_id], to_tsvector('simple', coalesce(content ->> field, ''))
        FROM (SELECT DISTINCT event_id AS id FROM taken) queued,
            LATERAL (SELECT * FROM events WHERE event_id = id LIMIT 1) event,
            json_to_record(${EVENT_JSON}) AS pdu (type text, content json),
            json_extract_path_text($1, type) AS field
        WHERE field IS NOT NULL
        ON CONFLICT (event_id) DO UPDATE SET words = excluded.words
    )
    SELECT count(*) = ${INDEXING_BATCH_SIZE} OR max(byte_count) > ${INDEXING_BATCH_BYTES} AS "hasMore" FROM oldest
`;

function createBacklogBatch() {
    const eventIds = new Set<string>();
    return {eventIds, flush: () => [{statement: INSERT_BACKLOG, rows: [...eventIds]}]};
}

/** An event that is redacted in an encrypted room may have been indexed before encryption was turned on. */
export function queueForSearch(transaction: StreamTransaction, room: RoomView, {eventId, pdu, order, redactedBy}: StoredEvent): void {
    if (order && TEXT_FIELDS_BY_TYPE.has(pdu.type) && (redactedBy !== undefined || !isRoomEncrypted(room))) {
        transaction.getParticipant(createBacklogBatch).eventIds.add(eventId);
    }
}

/** Indexes the oldest events of the backlog, and resolves to whether there may be more. */
export async function indexBacklogBatch(database: SqlExecutor): Promise<boolean> {
    const textFields = JSON.stringify(Object.fromEntries(TEXT_FIELDS_BY_TYPE));
    const [row] = await database.query<{hasMore: boolean | null}>(INDEX_BACKLOG, [textFields]);
    return row?.hasMore ?? false;
}

export function scheduleSearchIndexing({database, logger, shutdown}: Infrastructure): AsyncDisposable {
    const run = async () => {
        let hasMore = true;
        while (hasMore && !shutdown.hasStarted) {
            hasMore = await indexBacklogBatch(database);
        }
    };
    return startPeriodicTask({name: 'indexSearchBacklog', intervalMs: INDEXING_INTERVAL_MS, run}, logger);
}
