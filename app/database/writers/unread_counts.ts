// The server sees only ciphertext, so the app counts. The counts are a function of the stored events and receipts, and are
// recomputed rather than incremented, so the order in which those arrive or are decrypted makes no difference.
//
// The read position is that of the account's newest receipt or own visible event, which includes its join. The messages
// after it are unread. Edits, reactions and votes are not messages.

import {canTriggerNotification} from '@chancery/protocol/power_levels';
import {MAIN_THREAD_ID, NO_THREAD_ID} from '@chancery/protocol/read_state';
import {MAX_COUNTED_EVENTS} from '@constants/read_state';
import {MIN_POSITION} from '@constants/timeline';
import {readPowerLevels} from '@database/room_state';
import {toSqlBoolean} from '@database/rows';

import type {UnreadCountRow} from '@database/read_state_rows';
import type {SqlBoolean} from '@database/rows';
import type {Transaction} from '@database/transaction';

type CountSourceRow = {
    room_id: string;
    read_position: number;
    gap_position: number;
    unread_count: number;
    needs_history: SqlBoolean;

    /** JSON array of `Mention`. */
    mentions: string;
};

/** A message that mentions the account by name, or else the whole room. */
type Mention = [sender: string, isPersonal: SqlBoolean];

const OWN_RECEIPTS = `
    receipts LEFT JOIN events USING (room_id, event_id)
    WHERE room_id = rooms.room_id AND user_id = ?1 AND thread_id IN ('${NO_THREAD_ID}', '${MAIN_THREAD_ID}')
`;

const MARKERS_SQL = `
    SELECT room_id,
        max(
            (SELECT coalesce(max(position), ${MIN_POSITION}) FROM ${OWN_RECEIPTS}),
            (SELECT coalesce(max(position), ${MIN_POSITION}) FROM events
                WHERE room_id = rooms.room_id AND sender = ?1 AND category != 'hidden')
        ) AS read_position,
        EXISTS (SELECT 1 FROM ${OWN_RECEIPTS} AND position IS NULL) AS has_receipt_in_gap,
        (SELECT coalesce(max(position), ${MIN_POSITION}) FROM gaps WHERE room_id = rooms.room_id) AS gap_position,
        (SELECT coalesce(max(position), ${MIN_POSITION}) FROM events WHERE room_id = rooms.room_id AND event_id = preview_event_id)
            AS preview_position
    FROM rooms WHERE membership = 'join' AND room_id IN (SELECT value FROM json_each(?2))
`;

// A receipt for an event that is not stored may lie in the newest gap, so the messages before that gap may have been read.
const IS_UNREAD = `
    room_id = markers.room_id AND category != 'hidden' AND category != 'state' AND is_redacted = 0
    AND position > iif(has_receipt_in_gap, max(read_position, gap_position), read_position)
    AND (relation_type IS NOT 'm.thread' OR NOT EXISTS (
        SELECT 1 FROM receipts CROSS JOIN events target USING (room_id, event_id)
        WHERE room_id = markers.room_id AND user_id = ?1 AND thread_id = events.related_event_id AND target.position >= events.position
    ))
`;

// Decrypted content can be nested more deeply than SQLite's JSON functions accept.
const MENTIONS_SQL = `
    SELECT sender, EXISTS (SELECT 1 FROM json_each(mentions, '$.user_ids') WHERE value = ?1) AS is_personal
    FROM (
        SELECT sender, iif(json_valid(content), content -> '$."m.mentions"', NULL) AS mentions
        FROM events INDEXED BY events_with_mentions WHERE instr(content, '"m.mentions":{"') > 0 AND ${IS_UNREAD}
        ORDER BY position DESC LIMIT ${MAX_COUNTED_EVENTS}
    )
    WHERE is_personal OR json_type(mentions, '$.room') = 'true'
`;

function buildCountSql(condition: string): string {
    return `(SELECT count(*) FROM (SELECT 1 FROM events INDEXED BY events_visible WHERE ${condition} LIMIT ${MAX_COUNTED_EVENTS}))`;
}

const COUNTS_SQL = `
    WITH markers AS MATERIALIZED (${MARKERS_SQL})
    SELECT room_id, read_position, gap_position, ${buildCountSql(IS_UNREAD)} AS unread_count,
        (SELECT json_group_array(json_array(sender, is_personal)) FROM (${MENTIONS_SQL})) AS mentions,
        iif(
            gap_position > min(read_position, preview_position),
            ${buildCountSql("room_id = markers.room_id AND category != 'hidden' AND position > gap_position")} < ${MAX_COUNTED_EVENTS},
            0
        ) AS needs_history
    FROM markers
`;

/** A mention of the whole room counts only if its sender has the power to make one. */
async function countMentions(transaction: Transaction, roomId: string, mentions: Mention[]): Promise<number> {
    if (mentions.every(([, isPersonal]) => isPersonal)) {
        return mentions.length;
    }

    const levels = await readPowerLevels(transaction, roomId);
    return mentions.filter(([sender, isPersonal]) => isPersonal || canTriggerNotification(levels, sender, 'room')).length;
}

/** Recomputes the counts of the rooms that `transaction` has changed. */
export async function updateUnreadCounts(transaction: Transaction, userId: string): Promise<void> {
    const roomIds = transaction.changes.getRoomIds(['events', 'gaps', 'receipts', 'room_state']);
    if (roomIds.size === 0) {
        return;
    }

    const rows: UnreadCountRow[] = [];
    for (const source of await transaction.query<CountSourceRow>(COUNTS_SQL, userId, [...roomIds])) {
        rows.push({
            room_id: source.room_id,
            read_position: source.read_position,
            unread_count: source.unread_count,
            mention_count: await countMentions(transaction, source.room_id, JSON.parse(source.mentions) as Mention[]),
            is_partial: toSqlBoolean(source.gap_position > source.read_position || source.unread_count === MAX_COUNTED_EVENTS),
            needed_gap_position: source.needs_history ? source.gap_position : null,
        });
    }
    await transaction.upsertRows('unread_counts', rows);
}
