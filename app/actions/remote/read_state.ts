import {putPreference} from '@client/rest/preferences';
import {postReceipt} from '@client/rest/read_state';
import {settlePreference} from '@database/writers/preferences';
import {markReceiptAnswered} from '@database/writers/receipts';
import {readPendingPreferences} from '@queries/preferences';
import {readPendingReceipts} from '@queries/receipts';
import {readNeededGaps} from '@queries/unread_counts';
import {toAppError} from '@utils/errors';
import {runForEach} from '@utils/run_for_each';

import {fetchGapPage} from './timeline';

import type {PreferenceEntry} from '@typings/preferences';
import type {SessionContext} from '@typings/session';
import type {ErrorCode} from '@utils/errors';

const REFUSAL_CODES: ErrorCode[] = ['forbidden', 'invalid_input', 'not_found', 'too_large'];
const MAX_CONCURRENT_PAGES = 3;

/** Resolves to false after a refusal that a retry would not change. Rejects with any other failure. */
async function checkAccepted(request: Promise<void>): Promise<boolean> {
    try {
        await request;
        return true;
    } catch (error) {
        if (!REFUSAL_CODES.includes(toAppError(error).code)) {
            throw error;
        }
        return false;
    }
}

export async function publishReceipts({client, database}: SessionContext): Promise<void> {
    await runForEach(await database.read(readPendingReceipts), async (row) => {
        await checkAccepted(postReceipt(client, row.room_id, row.type, row.event_id));
        await database.write((transaction) => markReceiptAnswered(transaction, row));
    });
}

export async function publishPreferences({account, client, database, store}: SessionContext): Promise<void> {
    await runForEach(await database.read(readPendingPreferences), async (row) => {
        const value: unknown = JSON.parse(row.pending_value);
        const entry = {name: row.name, roomId: row.room_id, value} as PreferenceEntry;
        const isAccepted = await checkAccepted(putPreference(client, account.userId, entry));
        await database.write((transaction) => settlePreference(transaction, row, isAccepted));
        if (!isAccepted) {
            store.setState({hasPreferenceError: true});
        }
    });
}

/** Fetches history until every room's counts and preview are complete. A room that fails does not keep the others from loading. */
export async function loadUnreadHistory(session: SessionContext): Promise<void> {
    const errorsByRoomId = new Map<string, unknown>();
    const readGaps = () => session.database.read((reader) => readNeededGaps(reader, [...errorsByRoomId.keys()], MAX_CONCURRENT_PAGES));
    for (let gaps = await readGaps(); gaps.length > 0 && session.store.getState().connectionState === 'online'; gaps = await readGaps()) {
        await Promise.all(gaps.map((gap) => fetchGapPage(session, gap).catch((error: unknown) => errorsByRoomId.set(gap.room_id, error))));
    }
    if (errorsByRoomId.size > 0) {
        throw toAppError([...errorsByRoomId.values()][0]);
    }
}
