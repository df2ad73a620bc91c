// An attachment is a row of the send queue whose content refers to stored files by `upload://` URIs. The send queue
// passes over such rows. This manager uploads them, one at a time in each room, and rewrites their content, which hands
// them over. Retry and Delete act on the row as for any message, and the manager follows.

import {recordSendError} from '@actions/remote/send';
import {listUploadPaths, uploadAttachment} from '@files/actions/upload';
import {refreshUploadLimit} from '@files/actions/upload_limit';
import {readPendingUploads} from '@files/database/uploads';
import {createOnlineTask, createSessionTask, logBackgroundFailure} from '@managers/session_task';
import {AppError, toAppError} from '@utils/errors';
import {waitForTimeout} from '@utils/timing';

import type {SendQueueRow} from '@database/rows';
import type {FileSession} from '@files/types';
import type {BackgroundTask} from '@utils/background_task';

export class UploadManager {
    private readonly session: FileSession;
    private readonly tasksByRoomId = new Map<string, BackgroundTask>();
    private readonly controllersByTxnId = new Map<string, AbortController>();
    private knownEntries: SendQueueRow[] = [];

    constructor(session: FileSession) {
        this.session = session;
    }

    start(): void {
        const {database, signal} = this.session;
        const followTask = createSessionTask('Following the upload queue', signal, () => this.followQueue());
        followTask.requestRun();
        database.subscribe((changes) => {
            if (changes.hasTable('send_queue')) {
                followTask.requestRun();
            }
        });
        createOnlineTask('Loading the upload limit', this.session, async () => {
            await refreshUploadLimit(this.session);
        });
        signal.addEventListener('abort', () => this.controllersByTxnId.forEach((controller) => controller.abort()));
    }

    /** Starts the rooms that have uploads, and discards what belongs to entries that were deleted or handed over. */
    private async followQueue(): Promise<void> {
        const entries = await this.session.database.read(readPendingUploads);
        const txnIds = new Set(entries.map((entry) => entry.txn_id));
        const removedEntries = this.knownEntries.filter((entry) => !txnIds.has(entry.txn_id));
        this.knownEntries = entries;

        entries.forEach((entry) => this.requestFlush(entry.room_id));
        removedEntries.forEach((entry) => this.controllersByTxnId.get(entry.txn_id)?.abort());
        await Promise.all(removedEntries.flatMap(listUploadPaths).map((path) => this.session.files.storage.deleteFile(path)));
    }

    private requestFlush(roomId: string): void {
        const task = this.tasksByRoomId.get(roomId) ?? createOnlineTask('Uploading', this.session, () => this.uploadNextEntry(roomId));
        this.tasksByRoomId.set(roomId, task);
        task.requestImmediateRun();
    }

    /** Every outcome changes the send queue, which requests the next run. */
    private async uploadNextEntry(roomId: string): Promise<void> {
        const entries = await this.session.database.read(readPendingUploads);
        const entry = entries.find((candidate) => candidate.room_id === roomId && candidate.state === 'queued');
        if (!entry || this.session.signal.aborted) {
            return;
        }

        const controller = new AbortController();
        this.controllersByTxnId.set(entry.txn_id, controller);
        try {
            await uploadAttachment(this.session, entry, controller.signal);
        } catch (error) {
            if (!controller.signal.aborted) {
                logBackgroundFailure('Uploading', error);
                await waitForTimeout(await recordSendError(this.session, entry, this.toUploadError(error)), controller.signal);
            }
        } finally {
            this.controllersByTxnId.delete(entry.txn_id);
        }
    }

    /** An upload that breaks while sync works uses an attempt, or a proxy that cuts large requests would cause endless repeats. */
    private toUploadError(error: unknown): unknown {
        const isInterrupted = toAppError(error).code === 'unreachable' && this.session.store.getState().connectionState === 'online';
        return isInterrupted ? new AppError('upload_interrupted', 'The upload got no response while sync was online', error) : error;
    }
}
