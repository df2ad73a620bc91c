import {shallow} from 'zustand/vanilla/shallow';

import {addMissingKeyReasons} from '@encryption/history_sharing/missing_key_reasons';

import {DatabaseQuery, reuseEqualItems} from './live_query';
import {QUEUED_COLUMNS, STORED_COLUMNS} from './message_rows';
import {buildMessages, MESSAGE_TABLES, readStoredRows} from './messages';
import {addSendStatuses} from './send_status';
import {toStateItem, toUnsentChangeItem} from './timeline_items';
import {isLiveWindow, resolveWindow} from './timeline_window';

import type {QueuedRow, StoredRow} from './message_rows';
import type {PositionRange} from './timeline_window';
import type {Reader} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';
import type {ContextPage, GapItem, Timeline, TimelineItem} from '@typings/timeline';

type PositionedRow = StoredRow & {position: number};

type BoundsRow = {
    gap_positions: string;

    /** The position of the newest visible event or gap before the range. */
    older_position: number | null;
};

type History = {

    /** Oldest first. */
    entries: Array<StoredRow | GapItem>;
    hasOlder: boolean;
    firstUnreadKey?: string;
};

const EVENTS_SQL = `
    SELECT ${STORED_COLUMNS} FROM events WHERE room_id = ?1 AND category != 'hidden' AND position BETWEEN ?2 AND ?3 ORDER BY position
`;

const BOUNDS_SQL = `
    SELECT (SELECT json_group_array(position) FROM gaps WHERE room_id = ?1 AND position BETWEEN ?2 AND ?3) AS gap_positions,
        max(position) AS older_position
    FROM (
        SELECT max(position) AS position FROM gaps WHERE room_id = ?1 AND position < ?2
        UNION ALL SELECT max(position) FROM events WHERE room_id = ?1 AND category != 'hidden' AND position < ?2
    )
`;

const QUEUE_SQL = `SELECT ${QUEUED_COLUMNS} FROM send_queue WHERE room_id = ?2 ORDER BY sequence`;

async function readRange(reader: Reader, roomId: string, range: PositionRange, readPosition = Infinity): Promise<History> {
    const parameters = [roomId, range.oldestPosition, range.newestPosition];
    const rows = await reader.query<PositionedRow>(EVENTS_SQL, ...parameters);
    const bounds = await reader.queryFirst<BoundsRow>(BOUNDS_SQL, ...parameters);
    const gapPositions = JSON.parse(bounds?.gap_positions ?? '[]') as number[];
    const olderPosition = bounds?.older_position ?? -Infinity;
    const positionedEntries = [
        ...rows.map((row) => ({position: row.position, entry: row})),
        ...gapPositions.map((position) => ({position, entry: {kind: 'gap', key: `gap:${position}`} satisfies GapItem})),
    ];
    const firstUnreadRow = rows.find((row) => row.category === 'message' && row.position > readPosition);
    return {
        entries: positionedEntries.sort((first, second) => first.position - second.position).map(({entry}) => entry),
        hasOlder: olderPosition > -Infinity,
        firstUnreadKey: olderPosition <= readPosition ? firstUnreadRow?.id : undefined,
    };
}

async function readContext(reader: Reader, userId: string, roomId: string, pages: ContextPage[]): Promise<History> {
    const eventIds = [...new Set(pages.flatMap((page) => page.eventIds))];
    const rowsById = new Map((await readStoredRows(reader, userId, roomId, eventIds)).map((row) => [row.id, row]));
    return {entries: eventIds.flatMap((eventId) => rowsById.get(eventId) ?? []), hasOlder: pages[0]?.olderToken !== undefined};
}

async function readUnreadStart(reader: Reader, roomId: string): Promise<number | undefined> {
    const sql = 'SELECT read_position FROM unread_counts WHERE room_id = ? AND unread_count > 0';
    return (await reader.queryFirst<{read_position: number}>(sql, roomId))?.read_position;
}

async function buildItems(reader: Reader, session: SessionContext, roomId: string, {entries}: History, queuedRows: QueuedRow[]) {
    const storedRows = entries.filter((entry) => 'id' in entry);
    const messageRows = [...storedRows, ...queuedRows].filter((row) => row.category === 'message');
    const messages = await buildMessages(reader, session.account.userId, roomId, messageRows);
    const messagesByRow = new Map(messageRows.map((row, index) => [row, messages[index]]));

    const historyItems = entries.map((entry) => ('id' in entry ? messagesByRow.get(entry) ?? toStateItem(entry) : entry));
    const queuedItems = addSendStatuses(queuedRows, session.store.getState().connectionState === 'offline').map(({row, sendStatus}) => {
        const message = messagesByRow.get(row);
        return message ? {...message, sendStatus} : toUnsentChangeItem(row, sendStatus);
    });
    const items: TimelineItem[] = [...historyItems, ...queuedItems].filter((item) => item !== undefined);
    return addMissingKeyReasons(reader, session, roomId, items);
}

async function readTimeline(reader: Reader, session: SessionContext, roomId: string, previous: Timeline | undefined): Promise<Timeline> {
    const {userId} = session.account;
    const window = session.store.getState().timelineWindows.get(roomId) ?? {};
    const hasNewer = !isLiveWindow(window);
    const readPosition = previous ? previous.readPosition : await readUnreadStart(reader, roomId);

    const history = window.contextPages ?
            await readContext(reader, userId, roomId, window.contextPages) :
            await readRange(reader, roomId, await resolveWindow(reader, roomId, window), readPosition);
    const queuedRows = hasNewer ? [] : await reader.query<QueuedRow>(QUEUE_SQL, userId, roomId);
    const items = reuseEqualItems(previous?.items, await buildItems(reader, session, roomId, history, queuedRows));

    const timeline = {items, hasOlder: history.hasOlder, hasNewer, readPosition, firstUnreadKey: history.firstUnreadKey};
    return previous && shallow(previous, timeline) ? previous : timeline;
}

export function observeTimeline(session: SessionContext, roomId: string): LiveQuery<Timeline> {
    return new DatabaseQuery<Timeline>(session, {
        tables: MESSAGE_TABLES,
        roomId,
        selectState: ({timelineWindows, connectionState, trust, backup, restoreProgress}) => {
            return [timelineWindows.get(roomId), connectionState, trust, backup, restoreProgress === undefined];
        },
        load: (reader, previous) => readTimeline(reader, session, roomId, previous),
    });
}
