import {AppError} from '@utils/errors';

import type {MatrixError} from '@chancery/protocol/errors';
import type {SocketSendRequest, SocketSyncRequest, SocketSyncResponse} from '@chancery/protocol/socket_api';
import type {ConnectSocket} from '@typings/socket';

export type ScriptedUpdate = Omit<SocketSyncResponse, 'next_batch'>;

/** `drop_acknowledgement` accepts the event and closes the connection. A `MatrixError` refuses the event. */
type SendOutcome = 'acknowledge' | 'drop_acknowledgement' | MatrixError;

type Connection = {
    controller: AbortController;
    isSilent: boolean;
};

/** An in-memory socket server that replays scripted updates, and acknowledges or refuses sends. A sync token is an update index. */
export class ScriptedSocketServer {
    /** The value of `Date.now()` at each connection attempt. */
    readonly connectionTimes: number[] = [];
    readonly syncRequests: SocketSyncRequest[] = [];
    readonly sendRequests: SocketSendRequest[] = [];

    /** The accepted events by transaction ID, in order. */
    readonly acceptedEvents = new Map<string, SocketSendRequest>();

    /** While set, connection attempts reject with it. */
    connectionError?: Error;

    readonly #updates: ScriptedUpdate[] = [];
    readonly #sendOutcomes: SendOutcome[] = [];
    readonly #connections: Connection[] = [];
    #nextUpdate = Promise.withResolvers<void>();

    connectSocket: ConnectSocket = async (_baseUrl, _accessToken, signal) => {
        this.connectionTimes.push(Date.now());
        if (signal.aborted || this.connectionError) {
            throw this.connectionError ?? new AppError('unreachable', 'The connection was aborted');
        }

        const connection = {controller: new AbortController(), isSilent: false};
        this.#connections.push(connection);
        signal.addEventListener('abort', () => connection.controller.abort());
        return {
            requestSync: (request) => this.#respond(connection, () => this.#handleSync(request)),
            sendEvent: (request) => this.#respond(connection, async () => this.#handleSend(request)),
        };
    };

    /** Returns the token that a client holds once it has received `update`. */
    pushUpdate(update: ScriptedUpdate): string {
        this.#updates.push(update);
        this.#nextUpdate.resolve();
        this.#nextUpdate = Promise.withResolvers();
        return String(this.#updates.length);
    }

    /** Decides the next sends, one outcome each. Later sends are acknowledged. */
    scriptSends(...outcomes: SendOutcome[]): void {
        this.#sendOutcomes.push(...outcomes);
    }

    closeConnections(): void {
        this.#connections.splice(0).forEach((connection) => connection.controller.abort());
    }

    /** The open connections stop answering, without closing. */
    silenceConnections(): void {
        for (const connection of this.#connections) {
            connection.isSilent = true;
        }
    }

    #respond<Response>(connection: Connection, handleRequest: () => Promise<Response>): Promise<Response> {
        const {signal} = connection.controller;
        const {promise, resolve, reject} = Promise.withResolvers<Response>();
        const rejectAsClosed = () => reject(new AppError('unreachable', 'The connection is closed'));
        signal.addEventListener('abort', rejectAsClosed);
        if (signal.aborted) {
            rejectAsClosed();
        } else if (!connection.isSilent) {
            handleRequest().then((response) => connection.isSilent || resolve(response), reject);
        }
        return promise.finally(() => signal.removeEventListener('abort', rejectAsClosed));
    }

    async #handleSync(request: SocketSyncRequest): Promise<SocketSyncResponse> {
        this.syncRequests.push(request);
        const index = Number(request.since ?? 0);
        if (index === this.#updates.length && request.timeoutMs !== 0) {
            await this.#nextUpdate.promise;
        }

        const update = this.#updates[index];
        return {...structuredClone(update), next_batch: String(update ? index + 1 : index)};
    }

    #handleSend(request: SocketSendRequest) {
        this.sendRequests.push(request);
        const outcome = this.#sendOutcomes.shift() ?? 'acknowledge';
        if (outcome instanceof Error) {
            throw outcome;
        }

        if (!this.acceptedEvents.has(request.txnId)) {
            this.acceptedEvents.set(request.txnId, request);
        }
        if (outcome === 'drop_acknowledgement') {
            this.closeConnections();
        }
        return {eventId: `$${request.txnId}`};
    }
}
