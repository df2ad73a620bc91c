// Each room has its own queue in SQLite and sends one event at a time, so order never changes and a blocked room
// delays no other. An event leaves the queue when sync echoes it. Until then every repeat carries the same transaction
// ID, so a lost acknowledgement or a kill in mid-send duplicates nothing.

import {encryptForRoom} from '@actions/remote/encryption';
import {transmitPinChange} from '@actions/remote/pins';
import {recordSendError, transmitEvent} from '@actions/remote/send';
import {EventType} from '@chancery/protocol/events';
import {parseContent} from '@database/rows';
import {readQueuedRoomIds, readQueueHead} from '@queries/send_queue';
import {PIN_CHANGE_TYPE} from '@utils/pins';
import {waitForTimeout} from '@utils/timing';

import {createSessionTask, logBackgroundFailure} from './session_task';

import type {KeyInbox} from './key_inbox';
import type {SyncManager} from './sync_manager';
import type {SendQueueRow} from '@database/rows';
import type {SessionContext} from '@typings/session';
import type {SocketConnection} from '@typings/socket';
import type {BackgroundTask} from '@utils/background_task';

type SendQueueOptions = {
    session: SessionContext;
    syncManager: SyncManager;
    keyInbox: KeyInbox;
    onRequestError: (error: unknown) => void;
};

/** The server must read a redaction. A reaction consists of its relation alone, which Matrix sends outside the ciphertext. */
const UNENCRYPTED_TYPES = new Set<string>([EventType.Redaction, EventType.Reaction]);

export class SendQueue {
    private readonly options: SendQueueOptions;
    private readonly tasksByRoomId = new Map<string, BackgroundTask>();

    /** Aborts the delays between attempts when the connection state or the unreachable servers change, or the session closes. */
    private delayController = new AbortController();

    constructor(options: SendQueueOptions) {
        this.options = options;
    }

    start(): void {
        const {database, store, signal} = this.options.session;
        const resumeTask = createSessionTask('Resuming the send queue', signal, async () => {
            (await database.read(readQueuedRoomIds)).forEach((roomId) => this.requestFlush(roomId));
        });

        database.subscribe((changes) => {
            if (changes.hasTable('unreachable_servers')) {
                this.cancelDelays();
            }
            changes.getRoomIds(['send_queue']).forEach((roomId) => this.requestFlush(roomId));

            // After an epoch reset, a queue waits until sync delivers its room again.
            changes.getRoomIds(['members']).forEach((roomId) => this.tasksByRoomId.get(roomId)?.requestRun());
        });
        store.subscribe((state, previousState) => {
            if (state.connectionState !== previousState.connectionState) {
                this.cancelDelays();
                resumeTask.requestRun();
            }
        });
        signal.addEventListener('abort', () => this.delayController.abort());
    }

    private cancelDelays(): void {
        this.delayController.abort();
        this.delayController = new AbortController();
    }

    private requestFlush(roomId: string): void {
        const {signal} = this.options.session;
        const task = this.tasksByRoomId.get(roomId) ?? createSessionTask('Sending', signal, () => this.flushRoom(roomId));
        this.tasksByRoomId.set(roomId, task);
        task.requestImmediateRun();
    }

    private async flushRoom(roomId: string): Promise<void> {
        const {session, syncManager} = this.options;
        while (!session.signal.aborted) {
            const entry = await session.database.read((reader) => readQueueHead(reader, roomId));
            const connection = syncManager.getConnection();
            if (!connection || !entry || entry.state === 'failed') {
                return;
            }
            await this.attemptSend(connection, entry);
        }
    }

    private async sendEntry(connection: SocketConnection, entry: SendQueueRow): Promise<void> {
        const {session, keyInbox} = this.options;
        if (entry.type === PIN_CHANGE_TYPE) {
            return transmitPinChange(session, entry);
        }

        const plaintext = {type: entry.type, content: parseContent(entry.content)};
        const event = UNENCRYPTED_TYPES.has(entry.type) ? plaintext : await encryptForRoom(session, keyInbox, entry.room_id, plaintext);
        return transmitEvent(session, connection, entry, event);
    }

    private async attemptSend(connection: SocketConnection, entry: SendQueueRow): Promise<void> {
        const {session, onRequestError} = this.options;
        const delaySignal = this.delayController.signal;
        try {
            await this.sendEntry(connection, entry);
        } catch (error) {
            onRequestError(error);
            session.signal.throwIfAborted();
            logBackgroundFailure('Sending', error);
            await waitForTimeout(await recordSendError(session, entry, error), delaySignal);
        }
    }
}
