import {prepareStatement} from '#database/sql';

import {EVENT_JSON} from './event_json.ts';

import type {SqlExecutor} from '#database/sql';
import type {HistoryEntry, HistoryRange} from './history_queries.ts';
import type {ClientEvent} from '@chancery/protocol/events';

const MAX_CHILDREN_PER_GROUP = 50;

/** The events that have one type of relation to one parent. */
export type RelationGroup = {
    parentId: string;
    relType: string;
    childCount: number;
    hasOwnChild: boolean;

    /** The newest children, newest first. */
    childIds: string[];
};

type GroupQuery = {roomId: string; parents: ClientEvent[]; upTo: number; userId?: string; ignoredUsers: ReadonlySet<string>};

const SELECT_GROUPS = prepareStatement(`
    WITH children AS MATERIALIZED (
        SELECT event_id, relates_to, rel_type, history_position, history_offset, parent_sender, ${EVENT_JSON} ->> 'sender' AS sender
        FROM unnest($2::text[], $3::text[]) AS parent (parent_id, parent_sender) JOIN events ON relates_to = parent_id
        WHERE room_id = $1 AND rel_type IN ('m.thread', 'm.replace', 'm.reference') AND history_position <= $4
    )
    SELECT
        relates_to AS "parentId", rel_type AS "relType", count(*) AS "childCount", bool_or(sender = $5) AS "hasOwnChild",
        (array_agg(event_id ORDER BY history_position DESC, history_offset DESC))[1:${MAX_CHILDREN_PER_GROUP}] AS "childIds"
    FROM children
    WHERE sender <> ALL ($6) AND (rel_type <> 'm.replace' OR sender = parent_sender)
    GROUP BY relates_to, rel_type
`);

const SELECT_THREADS = `
    SELECT relates_to AS "eventId", history_position AS position, history_offset AS offset
    FROM (
        SELECT DISTINCT ON (relates_to) relates_to, history_position, history_offset FROM events
        WHERE room_id = $1 AND rel_type = 'm.thread' AND relates_to IS NOT NULL AND history_position <= $2
        ORDER BY relates_to, history_position DESC, history_offset DESC
    ) latest
    WHERE (history_position, history_offset) < ($3, $4)
    ORDER BY history_position DESC, history_offset DESC LIMIT $5
`;

export function listRelationGroups(database: SqlExecutor, {roomId, parents, upTo, userId, ignoredUsers}: GroupQuery) {
    const parentIds = parents.map((parent) => parent.event_id);
    const senders = parents.map(({sender}) => sender);
    return database.query<RelationGroup>(SELECT_GROUPS, [roomId, parentIds, senders, upTo, userId, [...ignoredUsers]]);
}

/** Returns the ID of each thread's root with the order of its latest reply, newest first. */
export function listThreadEntries(database: SqlExecutor, roomId: string, {end, upTo, limit}: Pick<HistoryRange, 'end' | 'upTo' | 'limit'>) {
    return database.query<HistoryEntry>(SELECT_THREADS, [roomId, upTo, end.position, end.offset, limit]);
}
