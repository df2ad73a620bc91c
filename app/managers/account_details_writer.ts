import {storeAccountDetails} from '@database/account_details';

import {createSessionTask} from './session_task';

import type {AccountDetails, SessionContext} from '@typings/session';

const FIELD_NAMES: Array<keyof AccountDetails> = ['profile', 'isAdmin', 'canChangePassword'];

/** Stores each change to the `AccountDetails` in the session's state, so that an offline start has them. */
export function startAccountDetailsWriter({database, signal, store}: SessionContext): void {
    const task = createSessionTask('Storing the account details', signal, () => (
        database.write((transaction) => storeAccountDetails(transaction, store.getState()))
    ));
    store.subscribe((state, previousState) => {
        if (FIELD_NAMES.some((name) => state[name] !== previousState[name])) {
            task.requestRun();
        }
    });
}
