// Events are stored encrypted and flagged, and this manager replaces them with their plaintext in batches. Requests
// to decrypt again are applied between batches, so a batch that fails just before its key arrives is not left failed.

import {decryptNextBatch, flagEventsForDecryption} from '@actions/realtime/decryption';

import {createSessionTask} from './session_task';

import type {KeyInbox} from './key_inbox';
import type {DecryptionRetry} from '@actions/realtime/decryption';
import type {SessionContext} from '@typings/session';
import type {BackgroundTask} from '@utils/background_task';

export class DecryptionManager {
    private readonly session: SessionContext;
    private readonly keyInbox: KeyInbox;
    private readonly task: BackgroundTask;

    // The previous run may have been killed after the engine stored a key and before its events were flagged.
    private readonly retries: DecryptionRetry[] = [{kind: 'all'}];

    constructor(session: SessionContext, keyInbox: KeyInbox) {
        this.session = session;
        this.keyInbox = keyInbox;
        this.task = createSessionTask('Decryption', session.signal, () => this.decryptFlaggedEvents());
    }

    start(): void {
        this.session.database.subscribe((changes) => {
            if (changes.hasTable('events')) {
                this.task.requestRun();
            }
        });
        this.task.requestRun();
    }

    requestRetry(retry: DecryptionRetry): void {
        this.retries.push(retry);
        this.task.requestRun();
    }

    private async decryptFlaggedEvents(): Promise<void> {
        let hasDecrypted = true;
        while (hasDecrypted) {
            await this.keyInbox.drain();
            await this.applyRetries();
            hasDecrypted = await decryptNextBatch(this.session);
        }
    }

    private async applyRetries(): Promise<void> {
        const retries = [...this.retries];
        if (retries.length > 0) {
            await flagEventsForDecryption(this.session, retries);
            this.retries.splice(0, retries.length);
        }
    }
}
