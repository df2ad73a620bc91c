/** Changes of group membership. Each statement also queues the person for the rooms that the group is linked to. */
import type {SqlExecutor} from '#database/sql';

/** `source` is a query for distinct pairs of room ID and user ID. A row that is being processed keeps its lease. */
export function buildEnqueueSql(source: string): string {
    return `
        INSERT INTO room_group_changes (room_id, user_id, revision, due_ts) SELECT *, 0, 0 FROM (${source}) AS source
        ON CONFLICT (room_id, user_id) DO UPDATE SET revision = room_group_changes.revision + 1
    `;
}

const ENQUEUE_CHANGED = buildEnqueueSql('SELECT DISTINCT room_id, user_id FROM changed JOIN room_groups USING (group_id)');

async function changeMembers(transaction: SqlExecutor, statement: string, parameters: unknown[]): Promise<void> {
    await transaction.query(`WITH changed AS (${statement} RETURNING group_id, user_id) ${ENQUEUE_CHANGED}`, parameters);
}

/** Serialises changes of a group's members and of its links, so that neither misses the other. Resolves to the group's name. */
export async function lockGroup(transaction: SqlExecutor, groupId: string): Promise<string | undefined> {
    const statement = 'SELECT display_name FROM directory_groups WHERE group_id = $1 FOR UPDATE';
    return (await transaction.query<{display_name: string}>(statement, [groupId]))[0]?.display_name;
}

export function addGroupMembers(transaction: SqlExecutor, groupId: string, userIds: string[]): Promise<void> {
    const statement = 'INSERT INTO directory_group_members (group_id, user_id) SELECT $1, unnest($2::text[]) ON CONFLICT DO NOTHING';
    return changeMembers(transaction, statement, [groupId, userIds]);
}

export function removeGroupMembers(transaction: SqlExecutor, groupId: string, userIds: string[]): Promise<void> {
    return changeMembers(transaction, 'DELETE FROM directory_group_members WHERE group_id = $1 AND user_id = ANY ($2)', [groupId, userIds]);
}

export async function replaceGroupMembers(transaction: SqlExecutor, groupId: string, userIds: string[]): Promise<void> {
    await changeMembers(transaction, 'DELETE FROM directory_group_members WHERE group_id = $1 AND user_id <> ALL ($2)', [groupId, userIds]);
    await addGroupMembers(transaction, groupId, userIds);
}

export function removeFromAllGroups(transaction: SqlExecutor, userId: string): Promise<void> {
    return changeMembers(transaction, 'DELETE FROM directory_group_members WHERE user_id = $1', [userId]);
}
