// Fetches from the backup only the room keys that stored events lack, those of open rooms first. Another device may
// upload a key later without notice, so while keys are missing the backup's `etag` is polled with back-off.

import {createOnlineTask} from '@managers/session_task';
import {readMissingKeyIds} from '@queries/encryption';
import {getBackoffMs} from '@utils/timing';

import {KEY_FETCH_BATCH_SIZE} from './key_backup';

import type {KeyBackup} from './key_backup';
import type {RoomKeyId} from '@chancery/crypto-engine/types';
import type {SessionContext} from '@typings/session';
import type {BackgroundTask} from '@utils/background_task';

/** After a change of the backup, this many missing keys are requested again, in addition to those of open rooms. */
const MAX_BACKGROUND_RETRY_COUNT = 100;

function serializeKeyId({roomId, sessionId}: RoomKeyId): string {
    return JSON.stringify([roomId, sessionId]);
}

export class KeyRestorer {
    private readonly session: SessionContext;
    private readonly backup: KeyBackup;
    private readonly restoreTask: BackgroundTask;
    private readonly pollTask: BackgroundTask;

    /** For each requested key, the value of `etag` at the time. */
    private readonly requestEtags = new Map<string, string>();
    private etag = '';
    private pollCount = 0;
    private pollTimer?: ReturnType<typeof setTimeout>;

    constructor(session: SessionContext, backup: KeyBackup) {
        this.session = session;
        this.backup = backup;
        this.restoreTask = createOnlineTask('Restoring room keys', session, () => this.restoreMissingKeys());
        this.pollTask = createOnlineTask('Polling the key backup', session, () => this.pollBackup());
    }

    start(): void {
        const {database, signal, store} = this.session;
        database.subscribe((changes) => {
            if (changes.hasTable('events')) {
                this.restoreTask.requestRun();
            }
        });
        store.subscribe((state, previousState) => {
            if (state.backup !== previousState.backup) {
                this.requestEtags.clear();
                this.restoreTask.requestImmediateRun();
            } else if (state.timelineWindows !== previousState.timelineWindows) {
                this.restoreTask.requestRun();
            }
        });
        signal.addEventListener('abort', () => clearTimeout(this.pollTimer));
    }

    private async restoreMissingKeys(): Promise<void> {
        const {store} = this.session;
        try {
            let hasRequested = true;
            while (hasRequested && store.getState().backup?.status === 'active') {
                hasRequested = await this.restoreNextBatch();
            }
        } finally {
            if (store.getState().restoreProgress) {
                store.setState({restoreProgress: undefined});
            }
        }
    }

    /** Resolves with false if no key is due. */
    private async restoreNextBatch(): Promise<boolean> {
        const {database, store} = this.session;
        const {etag} = this;
        const {timelineWindows} = store.getState();
        const missingIds = await database.read((reader) => readMissingKeyIds(reader, [...timelineWindows.keys()]));
        const newIds = missingIds.filter((keyId) => !this.requestEtags.has(serializeKeyId(keyId)));
        const retryIds = missingIds.filter((keyId, index) => {
            const isRetried = index < MAX_BACKGROUND_RETRY_COUNT || timelineWindows.has(keyId.roomId);
            return isRetried && this.requestEtags.get(serializeKeyId(keyId)) !== etag;
        });
        const batch = (newIds.length > 0 ? newIds : retryIds).slice(0, KEY_FETCH_BATCH_SIZE);
        if (batch.length === 0) {
            this.schedulePoll(missingIds.length > 0);
            return false;
        }

        await (newIds.length > 0 ? this.restoreWithProgress(batch, newIds.length) : this.backup.restoreKeys(batch));
        batch.forEach((keyId) => this.requestEtags.set(serializeKeyId(keyId), etag));
        return true;
    }

    private async restoreWithProgress(batch: RoomKeyId[], remainingCount: number): Promise<void> {
        const {store} = this.session;
        const completedCount = store.getState().restoreProgress?.completedCount ?? 0;
        const totalCount = completedCount + remainingCount;
        this.cancelPoll();
        store.setState({restoreProgress: {completedCount, totalCount}});
        await this.backup.restoreKeys(batch);
        store.setState({restoreProgress: {completedCount: completedCount + batch.length, totalCount}});
    }

    private cancelPoll(): void {
        clearTimeout(this.pollTimer);
        this.pollTimer = undefined;
        this.pollCount = 0;
    }

    private schedulePoll(hasMissingKeys: boolean): void {
        if (!hasMissingKeys || this.session.signal.aborted) {
            this.cancelPoll();
        } else if (this.pollTimer === undefined) {
            this.pollCount += 1;
            this.pollTimer = setTimeout(() => this.pollTask.requestRun(), getBackoffMs(this.pollCount));
        }
    }

    private async pollBackup(): Promise<void> {
        if (this.pollTimer !== undefined) {
            this.etag = (await this.backup.checkVersion())?.etag ?? '';
            clearTimeout(this.pollTimer);
            this.pollTimer = undefined;
            this.restoreTask.requestRun();
        }
    }
}
