import {fetchGapPage} from '@actions/remote/timeline';
import {waitForSync} from '@actions/remote/wait_for_sync';
import {runAction} from '@actions/run_action';

import {observeCoverage, readNewestGap} from './queries/coverage';

import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

type HistoryRequest = {

    /** Unset for all rooms. */
    roomId?: string;
    signal: AbortSignal;
    onProgress: (fetchedCount: number) => void;
};

export const HISTORY_PAGE_SIZE = 200;

/** The text is kept in memory and not in the route, because a reload would send the URL to the server. */
export function setSearchText({store}: SessionContext, searchText: string): void {
    store.setState({searchText});
}

/** Fetches and decrypts history, the most recent first, until there is none left or `signal` aborts. */
export function fetchOlderHistory(session: SessionContext, {roomId, signal, onProgress}: HistoryRequest): Promise<ActionResult> {
    const findGap = () => session.database.read((reader) => readNewestGap(reader, roomId));
    return runAction(async () => {
        let fetchedCount = 0;
        for (let gap = await findGap(); gap && !signal.aborted; gap = await findGap()) {
            fetchedCount += await fetchGapPage(session, gap, HISTORY_PAGE_SIZE);
            await waitForSync(session, observeCoverage(session, gap.room_id), (coverage) => coverage?.decryptingCount === 0);
            onProgress(fetchedCount);
        }
    });
}
