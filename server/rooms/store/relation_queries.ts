import {hash} from 'node:crypto';

import {parseOpaqueId} from '@chancery/protocol/identifiers';
import {parseRelation, RelationType} from '@chancery/protocol/relations';

import type {SqlExecutor} from '#database/sql';
import type {EventDraft} from '#rooms/protocol/pdu';
import type {HistoryEntry, HistoryRange} from './history_queries.ts';

const BUNDLED_TYPES: string[] = [RelationType.Thread, RelationType.Replace, RelationType.Reference];

/** SQL for whether a row of `events` has a type of relation that is bundled with its parent. */
export const IS_BUNDLED = `rel_type IN (${BUNDLED_TYPES.map((type) => `'${type}'`).join()})`;

/** The columns of `events` that index an event's relation. Redaction clears all of them except `rel_type`. */
export type RelationColumns = {
    relates_to: string;
    rel_type: string;

    /** The event's own type. */
    rel_event_type?: string;

    /** The same for annotations that have the same sender, type and key. */
    annotation_hash?: string;
};

export type RelationSelector = {
    roomId: string;
    eventId: string;
    relType?: string;
    eventType?: string;
};

/**
 * SQL for the events that relate to `parentId`, an SQL expression, and meet `condition`. `OFFSET 0` keeps the room condition of
 * the outer query out of it. With that, the planner may read a room's whole history, having assumed a room of average size.
 */
export function buildChildrenSql(parentId: string, condition = 'true'): string {
    return `LATERAL (SELECT * FROM events WHERE relates_to = ${parentId} AND ${condition} OFFSET 0)`;
}

/** SQL for `StoredEvent.hasBundledChildren`. The order forces the use of the index, whatever the statistics say. */
export function buildHasBundledChildrenSql(parentId: string): string {
    return `(SELECT true FROM events WHERE relates_to = ${parentId} AND ${IS_BUNDLED} ORDER BY history_position LIMIT 1) IS NOT NULL`;
}

/** Returns the ID of the event whose bundled aggregations may include `draft`. */
export function findBundledParentId({content}: EventDraft): string | undefined {
    const relation = parseRelation(content);
    return relation && BUNDLED_TYPES.includes(relation.type) ? relation.eventId : undefined;
}

export function getRelationColumns({type, sender, content}: EventDraft): RelationColumns | undefined {
    const relation = parseRelation(content);
    const isAnnotation = relation?.type === RelationType.Annotation && relation.key !== undefined;
    return relation && {
        relates_to: relation.eventId,
        rel_type: relation.type,
        rel_event_type: parseOpaqueId(type),
        annotation_hash: isAnnotation ? hash('sha256', JSON.stringify([sender, type, relation.key]), 'base64url') : undefined,
    };
}

export function isSameRelation(left: RelationColumns | undefined, right: RelationColumns): boolean {
    return left?.relates_to === right.relates_to && left.rel_type === right.rel_type && left.annotation_hash === right.annotation_hash;
}

export async function listRelatedIds(database: SqlExecutor, relation: RelationColumns): Promise<string[]> {
    const rows = await database.query<{event_id: string}>(
        'SELECT event_id FROM events WHERE relates_to = $1 AND rel_type = $2 AND annotation_hash IS NOT DISTINCT FROM $3',
        [relation.relates_to, relation.rel_type, relation.annotation_hash ?? null],
    );
    return rows.map((row) => row.event_id);
}

/** Returns the events in `range` that reach the selected event through at most `maxDepth` relations, each of which matches `selector`. */
export function listRelationEntries(database: SqlExecutor, selector: RelationSelector, maxDepth: number, range: HistoryRange) {
    const {roomId, eventId, relType = null, eventType = null} = selector;
    const {start, end, upTo, limit} = range;
    const order = range.direction === 'b' ? 'DESC' : 'ASC';
    return database.query<HistoryEntry>(`
        WITH RECURSIVE related (event_id, history_position, history_offset, depth) AS (
            SELECT $2::text, NULL::bigint, NULL::bigint, 0
            UNION ALL
            SELECT child.event_id, child.history_position, child.history_offset, related.depth + 1
            FROM related, ${buildChildrenSql('related.event_id')} child
            WHERE related.depth < $5 AND child.room_id = $1
                AND ($3::text IS NULL OR child.rel_type = $3) AND ($4::text IS NULL OR child.rel_event_type = $4)
        )
        SELECT event_id AS "eventId", history_position AS position, history_offset AS offset FROM related
        WHERE (history_position, history_offset) >= ($6, $7) AND (history_position, history_offset) < ($8, $9)
            AND history_position <= $10
        ORDER BY history_position ${order}, history_offset ${order} LIMIT $11
    `, [roomId, eventId, relType, eventType, maxDepth, start.position, start.offset, end.position, end.offset, upTo, limit]);
}
