import {loadUnreadHistory, publishPreferences, publishReceipts} from '@actions/remote/read_state';
import {updateUnreadCounts} from '@database/writers/unread_counts';

import {createOnlineTask} from './session_task';

import type {TableName} from '@database/change_set';
import type {SessionContext} from '@typings/session';

function runOnChange(session: SessionContext, table: TableName, description: string, operation: () => Promise<void>): void {
    const task = createOnlineTask(description, session, operation);
    session.database.subscribe((changes) => {
        if (changes.hasTable(table)) {
            task.requestRun();
        }
    });
}

/** Keeps the unread counts current, and sends the receipts and preferences that this device has stored. */
export function startReadState(session: SessionContext): void {
    session.database.addCommitHook((transaction) => updateUnreadCounts(transaction, session.account.userId));
    runOnChange(session, 'receipts', 'Sending receipts', () => publishReceipts(session));
    runOnChange(session, 'preferences', 'Saving preferences', () => publishPreferences(session));
    runOnChange(session, 'unread_counts', 'Loading unread history', () => loadUnreadHistory(session));
}
