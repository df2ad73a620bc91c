import {MAX_POSITION, MAX_TIMELINE_WINDOW_SIZE, MIN_POSITION, TIMELINE_PAGE_SIZE} from '@constants/timeline';

import type {GapRow} from '@database/rows';
import type {Reader} from '@database/transaction';
import type {TimelineWindow} from '@typings/timeline';

export type PositionRange = Required<Omit<TimelineWindow, 'contextPages'>>;

const VISIBLE_POSITIONS = "SELECT position FROM events WHERE room_id = ? AND category != 'hidden'";

/** True if the window follows new events. */
export function isLiveWindow({newestPosition, contextPages}: TimelineWindow): boolean {
    return newestPosition === undefined && contextPages === undefined;
}

/** Returns the position of the `count`th visible event at or before `start`, or `MIN_POSITION` if there are fewer. */
export async function findOlderPosition(reader: Reader, roomId: string, start: number, count: number): Promise<number> {
    const sql = `${VISIBLE_POSITIONS} AND position <= ? ORDER BY position DESC LIMIT 1 OFFSET ?`;
    return (await reader.queryFirst<{position: number}>(sql, roomId, start, count - 1))?.position ?? MIN_POSITION;
}

/** Returns the position of the `count`th visible event at or after `start`, or undefined if no event follows that one. */
export async function findNewerPosition(reader: Reader, roomId: string, start: number, count: number): Promise<number | undefined> {
    const sql = `${VISIBLE_POSITIONS} AND position >= ? ORDER BY position LIMIT 2 OFFSET ?`;
    const [row, nextRow] = await reader.query<{position: number}>(sql, roomId, start, count - 1);
    return nextRow && row?.position;
}

export async function resolveWindow(reader: Reader, roomId: string, window: TimelineWindow): Promise<PositionRange> {
    const newestPosition = window.newestPosition ?? MAX_POSITION;
    const maxSize = window.oldestPosition === undefined ? TIMELINE_PAGE_SIZE : MAX_TIMELINE_WINDOW_SIZE;
    const limitPosition = await findOlderPosition(reader, roomId, newestPosition, maxSize);
    return {oldestPosition: Math.max(window.oldestPosition ?? MIN_POSITION, limitPosition), newestPosition};
}

export function findNewestGap(reader: Reader, roomId: string, range: PositionRange): Promise<GapRow | undefined> {
    const sql = 'SELECT * FROM gaps WHERE room_id = ? AND position BETWEEN ? AND ? ORDER BY position DESC LIMIT 1';
    return reader.queryFirst(sql, roomId, range.oldestPosition, range.newestPosition);
}
