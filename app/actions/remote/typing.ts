import {Mutex} from 'async-mutex';

import {runAction} from '@actions/run_action';
import {putTyping} from '@client/rest/read_state';

import {prepareEncryption} from './encryption';

import type {SessionContext} from '@typings/session';

const SERVER_TIMEOUT_MS = 20_000;
const REFRESH_INTERVAL_MS = 12_000;
const IDLE_TIMEOUT_MS = 6_000;

/**
 * Returns a function to call with the composer's text after each edit. Empty text, or a pause, ends the typing notification.
 * The first notification also starts to prepare the room's encryption.
 */
export function createTypingReporter(session: SessionContext, roomId: string): (text: string) => void {
    const {account, client, signal, store} = session;

    // Requests are serialised, so that a stop cannot overtake its start. A lost one is not retried: the notification expires.
    const mutex = new Mutex();
    let reportedTs: number | undefined;
    let hasPreparedEncryption = false;
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    function sendTyping(isTyping: boolean): void {
        reportedTs = isTyping ? Date.now() : undefined;
        if (!signal.aborted && store.getState().connectionState === 'online') {
            const body = {typing: isTyping, timeout: SERVER_TIMEOUT_MS};
            void runAction(() => mutex.runExclusive(() => putTyping(client, roomId, account.userId, body)));
            if (!hasPreparedEncryption) {
                hasPreparedEncryption = true;
                void prepareEncryption(session, roomId);
            }
        }
    }

    return (text) => {
        clearTimeout(idleTimer);
        if (text !== '') {
            idleTimer = setTimeout(() => sendTyping(false), IDLE_TIMEOUT_MS);
            if (reportedTs === undefined || Date.now() - reportedTs >= REFRESH_INTERVAL_MS) {
                sendTyping(true);
            }
        } else if (reportedTs !== undefined) {
            sendTyping(false);
        }
    };
}
