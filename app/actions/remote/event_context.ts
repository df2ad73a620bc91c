// A jump to a message outside the cached history does not page back to it. The window becomes a list of pages around the
// message, whose events are stored detached, and returns to the cached history once paging reaches the newest event.

import {loadNewerEvents} from '@actions/local/timeline';
import {runAction} from '@actions/run_action';
import {getAdjacentEvents, getEventContext} from '@client/rest/events';
import {MAX_POSITION, MAX_TIMELINE_WINDOW_SIZE, TIMELINE_PAGE_SIZE} from '@constants/timeline';
import {storeDetachedEvents} from '@database/writers/timeline';
import {readStoredRows} from '@queries/messages';
import {findNewerPosition, findNewestGap, findOlderPosition} from '@queries/timeline_window';
import {moveTimelineWindow} from '@store/session_store';
import {AppError} from '@utils/errors';
import {isEventId} from '@utils/message_id';

import {loadOlderEvents} from './timeline';

import type {EventSequence, PagingDirection} from '@client/rest/events';
import type {Reader} from '@database/transaction';
import type {SessionContext} from '@typings/session';
import type {ContextPage, TimelineWindow} from '@typings/timeline';
import type {ActionResult} from '@utils/errors';

async function storeContextPage({database}: SessionContext, roomId: string, sequence: EventSequence): Promise<ContextPage> {
    const rows = await database.write((transaction) => storeDetachedEvents(transaction, roomId, sequence));
    const eventIds = rows.filter((row) => row.category !== 'hidden').map((row) => row.event_id);
    return {eventIds, olderToken: sequence.olderToken, newerToken: sequence.newerToken};
}

/** Returns undefined where the server gives a better window: filling a gap could take any number of requests. */
async function findCachedWindow(reader: Reader, {account, store}: SessionContext, roomId: string, messageId: string) {
    const [row] = await readStoredRows(reader, account.userId, roomId, [messageId]);
    if (row?.category !== 'message' || row.position === null) {
        return isEventId(messageId) ? undefined : {};
    }

    const oldestPosition = await findOlderPosition(reader, roomId, row.position, TIMELINE_PAGE_SIZE / 2);
    const newestPosition = await findNewerPosition(reader, roomId, row.position, TIMELINE_PAGE_SIZE / 2);
    const gap = await findNewestGap(reader, roomId, {oldestPosition, newestPosition: newestPosition ?? MAX_POSITION});
    return gap && store.getState().connectionState === 'online' ? undefined : {oldestPosition, newestPosition};
}

async function fetchContextWindow(session: SessionContext, roomId: string, messageId: string): Promise<TimelineWindow> {
    const {account, client, database} = session;
    const readRow = async () => (await database.read((reader) => readStoredRows(reader, account.userId, roomId, [messageId])))[0];
    const context = await getEventContext(client, roomId, (await readRow())?.id ?? messageId, TIMELINE_PAGE_SIZE);
    const page = await storeContextPage(session, roomId, context);
    if ((await readRow())?.category !== 'message') {
        throw new AppError('not_found', `${messageId} is not a message`);
    }
    return {contextPages: [page]};
}

/** Moves the window of an open room to a message, unless another jump is requested in the meantime. */
export function loadEventsAround(session: SessionContext, roomId: string, messageId: string): Promise<ActionResult> {
    const {database, store} = session;
    return runAction(async () => {
        const {jumpRequest} = store.getState();
        const cachedWindow = await database.read((reader) => findCachedWindow(reader, session, roomId, messageId));
        const window = cachedWindow ?? await fetchContextWindow(session, roomId, messageId);
        if (store.getState().jumpRequest === jumpRequest) {
            moveTimelineWindow(store, roomId, window);
        }
    });
}

/** Drops pages from the side opposite to `direction` until the window is within its size limit. */
function trimPages(pages: ContextPage[], direction: PagingDirection): ContextPage[] {
    if (pages.flatMap((page) => page.eventIds).length <= MAX_TIMELINE_WINDOW_SIZE) {
        return pages;
    }
    return trimPages(direction === 'older' ? pages.slice(0, -1) : pages.slice(1), direction);
}

async function extendContext(session: SessionContext, roomId: string, pages: ContextPage[], direction: PagingDirection): Promise<void> {
    const {client, store} = session;
    const token = direction === 'older' ? pages[0]?.olderToken : pages.at(-1)?.newerToken;
    if (token === undefined) {
        if (direction === 'newer') {
            moveTimelineWindow(store, roomId, {});
        }
        return;
    }

    const page = await storeContextPage(session, roomId, await getAdjacentEvents(client, roomId, token, direction, TIMELINE_PAGE_SIZE));
    const contextPages = trimPages(direction === 'older' ? [page, ...pages] : [...pages, page], direction);
    if (store.getState().timelineWindows.get(roomId)?.contextPages === pages) {
        moveTimelineWindow(store, roomId, {contextPages});
    }
}

/** Extends the window of an open room by one page, whether it shows cached history or the context of a message. */
export function loadAdjacentEvents(session: SessionContext, roomId: string, direction: PagingDirection): Promise<ActionResult> {
    const pages = session.store.getState().timelineWindows.get(roomId)?.contextPages;
    if (pages) {
        return runAction(() => extendContext(session, roomId, pages, direction));
    }
    return direction === 'older' ? loadOlderEvents(session, roomId) : loadNewerEvents(session, roomId);
}
