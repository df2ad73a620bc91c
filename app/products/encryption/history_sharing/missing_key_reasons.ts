/** Explains why a verified device lacks the key of a message. It rests on timestamps from the server, so it only chooses a text. */
import {EventType} from '@chancery/protocol/events';
import {buildMemberNameSql} from '@database/member_names';
import {readAccountData} from '@queries/account_data';

import type {EventRow} from '@database/rows';
import type {Reader} from '@database/transaction';
import type {SessionContext} from '@typings/session';
import type {MessageItem, MissingKeyReason, TimelineItem} from '@typings/timeline';

/** Account data whose `ts` is the time of the last identity reset. */
export const IDENTITY_RESET_TYPE = 'app.chancery.identity_reset';

type OwnMemberRow = Pick<EventRow, 'origin_ts' | 'sender'> & {membership: string; sender_name: string};

type RoomKeyHistory = {

    /** The invites and joins that brought the account into the room, oldest first. */
    entries: OwnMemberRow[];
    supplierIds: Set<string>;
    deviceCreatedTs: number;
    identityResetTs: number;
};

const MISSING_KEY_CAUSES = new Set(['missing_key', 'withheld_unverified']);

const ENTRIES_SQL = `
    SELECT origin_ts, sender, content ->> 'membership' AS membership, ${buildMemberNameSql('?1', 'events.sender')} AS sender_name
    FROM events INDEXED BY events_by_state_key
    WHERE room_id = ?1 AND state_key = ?2 AND type = ?3 AND content ->> 'membership' IN ('invite', 'join')
        AND coalesce(previous_membership, 'leave') NOT IN ('invite', 'join')
    ORDER BY position
`;

function lacksKey(item: TimelineItem): item is MessageItem & {content: {kind: 'undecryptable'; cause: string}} {
    return item.kind === 'message' && item.content.kind === 'undecryptable' && MISSING_KEY_CAUSES.has(item.content.cause);
}

function findReason({timestamp, sender, isOwn}: MessageItem, cause: string, history: RoomKeyHistory): MissingKeyReason | undefined {
    const entry = history.entries.find((row) => row.origin_ts >= timestamp);
    if ((entry?.origin_ts ?? timestamp) < history.identityResetTs) {
        return {kind: 'before_identity_reset'};
    }
    if (entry) {
        const isAwaited = entry.membership === 'invite' && !history.supplierIds.has(entry.sender);
        const inviter = {userId: entry.sender, displayName: entry.sender_name};
        return isAwaited ? {kind: 'awaiting_person', person: inviter} : {kind: 'before_join'};
    }
    if (timestamp < history.deviceCreatedTs || cause === 'withheld_unverified') {
        return isOwn ? {kind: 'awaiting_own_device'} : {kind: 'awaiting_person', person: sender};
    }
    return undefined;
}

/** Returns `items` with a reason for each missing key that has a known one. */
export async function addMissingKeyReasons(reader: Reader, session: SessionContext, roomId: string, items: TimelineItem[]) {
    const {trust, backup, restoreProgress} = session.store.getState();
    if (!trust?.isVerified || !items.some(lacksKey)) {
        return items;
    }

    const history = {
        entries: await reader.query<OwnMemberRow>(ENTRIES_SQL, roomId, session.account.userId, EventType.Member),
        supplierIds: new Set(items.flatMap((item) => (item.kind === 'message' ? item.keySupplier?.userId ?? [] : []))),
        deviceCreatedTs: trust.deviceCreatedTs,
        identityResetTs: Number((await readAccountData(reader, IDENTITY_RESET_TYPE))?.ts ?? 0),
    };
    const isAwaitingBackup = restoreProgress !== undefined || !backup || backup.status === 'key_required';
    return items.map((item): TimelineItem => {
        if (!lacksKey(item)) {
            return item;
        }
        const reason = isAwaitingBackup ? {kind: 'awaiting_backup'} as const : findReason(item, item.content.cause, history);
        return {...item, content: {...item.content, reason}};
    });
}
