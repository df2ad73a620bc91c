import {runAction} from '@actions/run_action';
import {getHistoryPage} from '@client/rest/rooms';
import {MAX_TIMELINE_WINDOW_SIZE, TIMELINE_PAGE_SIZE} from '@constants/timeline';
import {storeHistoryPage} from '@database/writers/timeline';
import {readRoomRow} from '@queries/rooms';
import {findNewerPosition, findNewestGap, findOlderPosition, resolveWindow} from '@queries/timeline_window';
import {moveTimelineWindow} from '@store/session_store';

import type {GapRow} from '@database/rows';
import type {Reader} from '@database/transaction';
import type {PositionRange} from '@queries/timeline_window';
import type {SessionContext} from '@typings/session';
import type {TimelineWindow} from '@typings/timeline';
import type {ActionResult} from '@utils/errors';

/** Bounds one scroll through a stretch of history that holds only hidden events. */
const MAX_PAGES_PER_LOAD = 10;

/** Resolves to the number of events fetched. */
export async function fetchGapPage({account, client, database}: SessionContext, gap: GapRow, limit = TIMELINE_PAGE_SIZE): Promise<number> {
    const page = await getHistoryPage(client, gap.room_id, gap.token, limit);
    await database.write((transaction) => storeHistoryPage(transaction, account.userId, gap, page));
    return page.events.length;
}

/**
 * Fetches one page of the newest gap in the window of an open room. Once there is none, fixes the start of the window,
 * so that new events do not push out the ones being read.
 */
export async function completeTimelineWindow(session: SessionContext, roomId: string): Promise<void> {
    const {database, store} = session;
    const window = store.getState().timelineWindows.get(roomId) ?? {};
    const {room, range, gap} = await database.read(async (reader) => {
        const resolved = await resolveWindow(reader, roomId, window);
        return {room: await readRoomRow(reader, roomId), range: resolved, gap: await findNewestGap(reader, roomId, resolved)};
    });

    const {connectionState, timelineWindows} = store.getState();
    if (room?.membership !== 'join' || window.contextPages || timelineWindows.get(roomId) !== window) {
        return;
    }
    if (gap && connectionState === 'online') {
        await fetchGapPage(session, gap);
    } else if (!gap && window.oldestPosition === undefined) {
        moveTimelineWindow(store, roomId, {oldestPosition: range.oldestPosition});
    }
}

async function findPrecedingPage(reader: Reader, roomId: string, range: PositionRange): Promise<PositionRange> {
    const newestPosition = range.oldestPosition - 1;
    return {oldestPosition: await findOlderPosition(reader, roomId, newestPosition, TIMELINE_PAGE_SIZE), newestPosition};
}

async function findExtendedWindow(reader: Reader, roomId: string, range: PositionRange): Promise<TimelineWindow> {
    const {oldestPosition} = await findPrecedingPage(reader, roomId, range);
    return {oldestPosition, newestPosition: await findNewerPosition(reader, roomId, oldestPosition, MAX_TIMELINE_WINDOW_SIZE)};
}

async function fetchPrecedingPage(session: SessionContext, roomId: string, range: PositionRange): Promise<void> {
    const {database, store} = session;
    for (let pageCount = 0; pageCount < MAX_PAGES_PER_LOAD && store.getState().connectionState === 'online'; pageCount++) {
        const gap = await database.read(async (reader) => findNewestGap(reader, roomId, await findPrecedingPage(reader, roomId, range)));
        if (!gap) {
            return;
        }
        await fetchGapPage(session, gap);
    }
}

/** Extends the window of an open room by one page. Without the server, it extends over the cached events and shows the gaps. */
export function loadOlderEvents(session: SessionContext, roomId: string): Promise<ActionResult> {
    const {database, store} = session;
    const getWindow = () => store.getState().timelineWindows.get(roomId) ?? {};
    return runAction(async () => {
        const window = getWindow();
        const range = await database.read((reader) => resolveWindow(reader, roomId, window));
        try {
            await fetchPrecedingPage(session, roomId, range);
        } finally {
            const extendedWindow = await database.read((reader) => findExtendedWindow(reader, roomId, range));

            // The window may have jumped while the page was in flight.
            if (getWindow().newestPosition === window.newestPosition && !getWindow().contextPages) {
                moveTimelineWindow(store, roomId, extendedWindow);
            }
        }
    });
}
