import {buildMemberNameSql} from '@database/member_names';
import {addMissingKeyReasons} from '@encryption/history_sharing/missing_key_reasons';

import {DatabaseQuery, reuseEqualItems} from './live_query';
import {toEventItem, toQueuedItems} from './timeline_items';
import {resolveWindow} from './timeline_window';

import type {NamedQueueRow, TimelineEventRow} from './timeline_items';
import type {PositionRange} from './timeline_window';
import type {Reader} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';
import type {GapItem, Timeline, TimelineItem} from '@typings/timeline';

type BoundsRow = {
    gap_positions: string;
    has_older: number;
};

const EVENTS_SQL = `
    SELECT event_id, position, txn_id, sender, origin_ts, type, content, state_key, previous_membership,
        is_redacted, needs_decryption, decryption_failure, sender_trust, key_supplier_id,
        NOT is_encrypted AND NOT is_redacted AND EXISTS (SELECT 1 FROM encrypted_rooms WHERE room_id = ?1) AS is_unencrypted,
        ${buildMemberNameSql('?1', 'events.sender')} AS sender_name,
        ${buildMemberNameSql('?1', 'events.key_supplier_id')} AS key_supplier_name,
        ${buildMemberNameSql('?1', 'events.state_key')} AS target_name
    FROM events WHERE room_id = ?1 AND category != 'hidden' AND position BETWEEN ?2 AND ?3
`;

const BOUNDS_SQL = `
    SELECT
        (SELECT json_group_array(position) FROM gaps WHERE room_id = ?1 AND position BETWEEN ?2 AND ?3) AS gap_positions,
        EXISTS (SELECT 1 FROM gaps WHERE room_id = ?1 AND position < ?2) OR
        EXISTS (SELECT 1 FROM events WHERE room_id = ?1 AND category != 'hidden' AND position < ?2) AS has_older
`;

const QUEUE_SQL = `SELECT *, ${buildMemberNameSql('?1', '?2')} AS sender_name FROM send_queue WHERE room_id = ?1 ORDER BY sequence`;

async function readHistory(reader: Reader, userId: string, roomId: string, range: PositionRange) {
    const parameters = [roomId, range.oldestPosition, range.newestPosition];
    const rows = await reader.query<TimelineEventRow>(EVENTS_SQL, ...parameters);
    const bounds = await reader.queryFirst<BoundsRow>(BOUNDS_SQL, ...parameters);
    const gapPositions = JSON.parse(bounds?.gap_positions ?? '[]') as number[];
    const entries = [
        ...rows.map((row) => ({position: row.position, item: toEventItem(userId, row)})),
        ...gapPositions.map((position) => ({position, item: {kind: 'gap', key: `gap:${position}`} satisfies GapItem})),
    ];
    entries.sort((first, second) => first.position - second.position);
    return {items: entries.flatMap<TimelineItem>((entry) => entry.item ?? []), hasOlder: Boolean(bounds?.has_older)};
}

async function readTimeline(reader: Reader, session: SessionContext, roomId: string, previous: Timeline | undefined): Promise<Timeline> {
    const {userId} = session.account;
    const {timelineWindows, connectionState} = session.store.getState();
    const window = timelineWindows.get(roomId) ?? {};
    const hasNewer = window.newestPosition !== undefined;

    const {items: storedItems, hasOlder} = await readHistory(reader, userId, roomId, await resolveWindow(reader, roomId, window));
    const historyItems = await addMissingKeyReasons(reader, session, roomId, storedItems);
    const queueRows = hasNewer ? [] : await reader.query<NamedQueueRow>(QUEUE_SQL, roomId, userId);
    const items = reuseEqualItems(previous?.items, [...historyItems, ...toQueuedItems(userId, queueRows, connectionState === 'offline')]);

    const isUnchanged = previous?.items === items && previous.hasOlder === hasOlder && previous.hasNewer === hasNewer;
    return isUnchanged ? previous : {items, hasOlder, hasNewer};
}

export function observeTimeline(session: SessionContext, roomId: string): LiveQuery<Timeline> {
    return new DatabaseQuery<Timeline>(session, {
        tables: ['events', 'gaps', 'members', 'send_queue', 'encrypted_rooms'],
        roomId,
        selectState: ({timelineWindows, connectionState, trust, backup, restoreProgress}) => {
            return [timelineWindows.get(roomId), connectionState, trust, backup, restoreProgress === undefined];
        },
        load: (reader, previous) => readTimeline(reader, session, roomId, previous),
    });
}
