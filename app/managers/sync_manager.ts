// Sync is a long poll on one socket: request with the stored token, store the response, repeat. Any failure closes
// the socket, and a new one resumes from the same token after 2, 4, 8 ... 60 s.

import {storeSyncBatch} from '@actions/realtime/sync';
import {parseSyncBatch} from '@client/sync_batch';
import {getBackoffMs, waitForTimeout} from '@utils/timing';

import {logBackgroundFailure} from './session_task';

import type {SessionContext} from '@typings/session';
import type {SocketConnection} from '@typings/socket';

type SyncManagerOptions = {
    session: SessionContext;
    token: string | undefined;
    connect: (signal: AbortSignal) => Promise<SocketConnection>;
    onRequestError: (error: unknown) => void;
};

const PROBE_TIMEOUT_MS = 5_000;

export class SyncManager {
    private readonly options: SyncManagerOptions;
    private token?: string;
    private keyCounts?: string;
    private connection?: SocketConnection;
    private failureCount = 0;
    private shouldSkipBackoff = false;
    private isProbing = false;

    /** Aborts the current connection, or the current back-off. */
    private phase = new AbortController();

    constructor(options: SyncManagerOptions) {
        this.options = options;
        this.token = options.token;
        options.session.signal.addEventListener('abort', () => this.phase.abort());
    }

    /** Returns the connection once it has caught up, so that nothing is sent on the basis of stale members or devices. */
    getConnection(): SocketConnection | undefined {
        return this.connection;
    }

    /** Resolves when the session closes. */
    async run(): Promise<void> {
        const {signal, store} = this.options.session;
        while (!signal.aborted) {
            if (store.getState().connectionState === 'online') {
                store.setState({connectionState: 'connecting'});
            }
            this.shouldSkipBackoff = false;
            await this.runConnection();
            if (!signal.aborted && !this.shouldSkipBackoff) {
                this.failureCount += 1;
                this.phase = new AbortController();
                store.setState({connectionState: 'offline'});
                await waitForTimeout(getBackoffMs(this.failureCount), this.phase.signal);
            }
        }
    }

    /** Reconnects without back-off, unless the current connection proves to be alive. */
    ensureConnected(): void {
        if (this.phase.signal.aborted || this.options.session.store.getState().connectionState === 'offline') {
            this.restartConnection();
        } else if (this.connection && !this.isProbing) {
            void this.probeConnection(this.connection);
        }
    }

    /** Attempts continue with back-off, because a device can report no network while the server is reachable. */
    handleNetworkLoss(): void {
        if (this.options.session.store.getState().connectionState !== 'offline') {
            this.phase.abort();
        }
    }

    private restartConnection(): void {
        this.failureCount = 0;
        this.shouldSkipBackoff = true;
        this.phase.abort();
    }

    /** A socket dies without notice when the device sleeps or changes network. The response is not needed, only its arrival. */
    private async probeConnection(connection: SocketConnection): Promise<void> {
        this.isProbing = true;
        const timer = setTimeout(() => this.restartConnection(), PROBE_TIMEOUT_MS);
        await connection.requestSync({since: this.token, timeoutMs: 0}).catch(this.options.onRequestError);
        clearTimeout(timer);
        this.isProbing = false;
    }

    private async runConnection(): Promise<void> {
        const {session, connect, onRequestError} = this.options;
        const phase = new AbortController();
        this.phase = phase;
        try {
            const connection = await connect(phase.signal);
            let hasMoreRooms = await this.syncOnce(connection, 0);
            phase.signal.throwIfAborted();

            this.connection = connection;
            this.failureCount = 0;
            session.store.setState({connectionState: 'online'});
            while (!phase.signal.aborted) {
                hasMoreRooms = await this.syncOnce(connection, hasMoreRooms ? 0 : undefined);
            }
        } catch (error) {
            if (!phase.signal.aborted) {
                logBackgroundFailure('Sync', error);
                onRequestError(error);
            }
        } finally {
            this.connection = undefined;
            phase.abort();
        }
    }

    /** Returns whether the server has more rooms to deliver. */
    private async syncOnce(connection: SocketConnection, timeoutMs: number | undefined): Promise<boolean> {
        const batch = parseSyncBatch(await connection.requestSync({since: this.token, timeoutMs}));
        const keyCounts = JSON.stringify([batch.keyChanges.oneTimeKeyCounts, batch.keyChanges.unusedFallbackKeyTypes]);
        await storeSyncBatch(this.options.session, batch, keyCounts !== this.keyCounts);
        this.token = batch.nextToken;
        this.keyCounts = keyCounts;
        return batch.hasMoreRooms;
    }
}
