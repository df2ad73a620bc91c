import {EventType} from '@chancery/protocol/events';
import {RelationType} from '@chancery/protocol/relations';
import {parseContent} from '@database/rows';
import {getMembershipChange, parseRoomChange} from '@utils/event_content';
import {PIN_CHANGE_TYPE} from '@utils/pins';

import type {QueuedRow, StoredRow} from './message_rows';
import type {RoleChange, SendStatus, StateChange, StateItem, UnsentChangeItem} from '@typings/timeline';

const CHANGES_BY_TYPE = new Map<string, UnsentChangeItem['change']>([
    [RelationType.Replace, 'edit'],
    [RelationType.Annotation, 'reaction'],
    [EventType.Redaction, 'redaction'],
    [PIN_CHANGE_TYPE, 'pin'],
]);

function summarizeRoleChanges(changes: RoleChange[], firstTargetName: string): StateChange {
    const [change] = changes;
    return change && changes.length === 1 ?
            {kind: 'role_changed', role: change.role, target: {userId: change.userId, displayName: firstTargetName}} :
            {kind: 'roles_changed', userCount: changes.length};
}

function toStateChange(row: StoredRow, stateKey: string): StateChange | undefined {
    if (row.role_changes !== null) {
        return summarizeRoleChanges(JSON.parse(row.role_changes) as RoleChange[], row.target_name);
    }

    const content = parseContent(row.content);
    if (row.type !== EventType.Member) {
        return parseRoomChange(row.type, content);
    }

    const change = getMembershipChange(row.previous_membership, content.membership, row.sender === stateKey);
    return change && {kind: 'membership', change, target: {userId: stateKey, displayName: row.target_name}};
}

export function toStateItem(row: StoredRow): StateItem | undefined {
    const sender = {userId: row.sender, displayName: row.sender_name};
    const change = row.state_key === null ? undefined : toStateChange(row, row.state_key);
    return change && {kind: 'state', key: row.id, sender, timestamp: row.origin_ts, change};
}

/** Returns undefined for a change that needs no decision, because its target already shows it. */
export function toUnsentChangeItem(row: QueuedRow, sendStatus: SendStatus): UnsentChangeItem | undefined {
    const needsDecision = sendStatus.state === 'failed' || (sendStatus.state === 'queued' && sendStatus.waitReason === 'remote_server');
    const change = CHANGES_BY_TYPE.get(row.relation_type ?? row.type) ?? 'response';
    return needsDecision ? {kind: 'unsent_change', key: row.txn_id, change, sendStatus} : undefined;
}
