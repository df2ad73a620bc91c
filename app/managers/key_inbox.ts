// The server deletes to-device messages once the sync token advances. So they are stored in the token's transaction,
// and deleted only after the crypto engine has committed them. A kill in between replays the entry, which is safe.

import {Mutex} from 'async-mutex';

import {deliverKeyInbox} from '@actions/realtime/keys';

import {createSessionTask} from './session_task';

import type {SessionContext} from '@typings/session';

export type KeyInbox = {

    /** Resolves once the inbox is empty. */
    drain: () => Promise<void>;
};

export function startKeyInbox(session: SessionContext): KeyInbox {
    const mutex = new Mutex();
    const drain = () => mutex.runExclusive(() => deliverKeyInbox(session));
    const task = createSessionTask('Key delivery', session.signal, drain);

    session.database.subscribe((changes) => {
        if (changes.hasTable('key_inbox')) {
            task.requestRun();
        }
    });
    task.requestRun();
    return {drain};
}
