import {prepareStatement} from '#database/sql';

import {EVENT_JSON} from './event_json.ts';
import {buildChildrenSql, IS_BUNDLED} from './relation_queries.ts';

import type {SqlExecutor} from '#database/sql';
import type {HistoryEntry, HistoryRange} from './history_queries.ts';
import type {ClientEvent} from '@chancery/protocol/events';

export const MAX_CHILDREN_PER_GROUP = 50;

/** The events that have one type of relation to one parent. */
export type RelationGroup = {
    parentId: string;
    relType: string;
    childCount: number;
    hasOwnChild: boolean;

    /** The newest children, newest first. */
    childIds: string[];
};

/** A child counts if the state before or after it is one of `earlierIds` up to `position`, or one of `laterIds` beyond it. */
export type VisibleStates = {position: number; earlierIds: number[]; laterIds: number[]};

type ChildQuery = {roomId: string; parents: ClientEvent[]; upTo: number};
type GroupQuery = ChildQuery & {userId?: string; ignoredUsers: ReadonlySet<string>; visibleStates: VisibleStates};

const SELECT_CHILD_STATES = prepareStatement(`
    SELECT DISTINCT unnest(ARRAY[state_before, state_after]) AS state_id
    FROM unnest($2::text[]) AS parent (parent_id), ${buildChildrenSql('parent_id')} child
    WHERE room_id = $1 AND ${IS_BUNDLED} AND history_position <= $3
`);

const SELECT_GROUPS = prepareStatement(`
    WITH children AS MATERIALIZED (
        SELECT event_id, relates_to, rel_type, history_position, history_offset, parent_sender, ${EVENT_JSON} ->> 'sender' AS sender
        FROM unnest($2::text[], $3::text[]) AS parent (parent_id, parent_sender), ${buildChildrenSql('parent_id')} child
        WHERE room_id = $1 AND ${IS_BUNDLED} AND history_position <= $4
            AND ARRAY[state_before, state_after] && CASE WHEN history_position <= $7 THEN $8::integer[] ELSE $9::integer[] END
    )
    SELECT
        relates_to AS "parentId", rel_type AS "relType", count(*) AS "childCount", bool_or(sender = $5) AS "hasOwnChild",
        (array_agg(event_id ORDER BY history_position DESC, history_offset DESC))[1:${MAX_CHILDREN_PER_GROUP}] AS "childIds"
    FROM children
    WHERE sender <> ALL ($6) AND (rel_type <> 'm.replace' OR sender = parent_sender)
    GROUP BY relates_to, rel_type
`);

const IS_AFTER_REPLY = '(history_position, history_offset) > (reply.history_position, reply.history_offset) AND history_position <= $2';

// Walks back through the replies until it has met enough that are the latest of their thread.
const SELECT_THREADS = `
    SELECT relates_to AS "eventId", history_position AS position, history_offset AS offset
    FROM events reply
    WHERE room_id = $1 AND rel_type = 'm.thread' AND relates_to IS NOT NULL
        AND history_position <= $2 AND (history_position, history_offset) < ($3, $4)
        AND NOT EXISTS (
            SELECT FROM ${buildChildrenSql('reply.relates_to', IS_AFTER_REPLY)} later WHERE room_id = $1 AND rel_type = 'm.thread'
        )
    ORDER BY history_position DESC, history_offset DESC LIMIT $5
`;

/** Returns the IDs of the states before and after the children of `parents`. */
export async function listChildStateIds(database: SqlExecutor, {roomId, parents, upTo}: ChildQuery): Promise<number[]> {
    const rows = await database.query<{state_id: number}>(SELECT_CHILD_STATES, [roomId, parents.map((parent) => parent.event_id), upTo]);
    return rows.map((row) => row.state_id);
}

export function listRelationGroups(database: SqlExecutor, {roomId, parents, upTo, userId, ignoredUsers, visibleStates}: GroupQuery) {
    const {position, earlierIds, laterIds} = visibleStates;
    const parentIds = parents.map((parent) => parent.event_id);
    const senders = parents.map(({sender}) => sender);
    const parameters = [roomId, parentIds, senders, upTo, userId, [...ignoredUsers], position, earlierIds, laterIds];
    return database.query<RelationGroup>(SELECT_GROUPS, parameters);
}

/** Returns the ID of each thread's root with the order of its latest reply, newest first. */
export function listThreadEntries(database: SqlExecutor, roomId: string, {end, upTo, limit}: Pick<HistoryRange, 'end' | 'upTo' | 'limit'>) {
    return database.query<HistoryEntry>(SELECT_THREADS, [roomId, upTo, end.position, end.offset, limit]);
}
