import type {SqlExecutor} from '#database/sql';
import type {AuditAction, AuditSource} from '@chancery/protocol/audit_api';

const INSERT_ENTRY = `
    INSERT INTO audit_entries (ts, source, actor_id, action, user_id, room_id, room_name, detail)
    VALUES ($1, $2, $3, $4, $5, $6, (SELECT name FROM room_summaries WHERE room_id = $6), $7)
`;

/** The origin of an administrative action. */
export type Actor = {source: AuditSource; userId?: string};

type AuditedAction = {action: AuditAction; userId?: string; roomId?: string; detail?: string};

export const COMMAND_LINE_ACTOR: Actor = {source: 'command_line'};
export const SCIM_ACTOR: Actor = {source: 'scim'};

export function toConsoleActor({userId}: {userId: string}): Actor {
    return {source: 'console', userId};
}

/** Pass the transaction of the action itself, so that the action and its entry commit together. */
export async function recordAudit(executor: SqlExecutor, actor: Actor, {action, userId, roomId, detail}: AuditedAction): Promise<void> {
    await executor.query(INSERT_ENTRY, [Date.now(), actor.source, actor.userId, action, userId, roomId, detail]);
}
