import {assertWellFormedJson, parseInput} from '#api/validation';
import {createGuestForbiddenError} from '#organisation/guests/guest_scope';
import {syncFilterSchema} from '#sync/filters';
import {MatrixError} from '@chancery/protocol/errors';
import {isGuestUser} from '@chancery/protocol/guest_api';
import {MAX_EVENT_BYTES, SYNC_TIMEOUT_MS} from '@chancery/protocol/limits';
import {socketSendRequestSchema, socketSyncRequestSchema} from '@chancery/protocol/socket_api';

import {toSocketError} from './socket_errors.ts';

import type {Session} from '#accounts/session';
import type {Services} from '#services';
import type {SendEventResponse} from '@chancery/protocol/room_api';
import type {SocketSyncResponse} from '@chancery/protocol/socket_api';
import type {DefaultEventsMap, Socket} from 'socket.io';

/** Counts syncs that are waiting, and those whose response the client has not read, so it bounds a connection's memory. */
const MAX_PENDING_SYNCS = 8;
const PENDING_SYNC_RETRY_MS = 1_000;

/** A client that exceeds either is flooding, and its connection closes. The rate limits admit fewer pending requests than this. */
const MAX_PENDING_REQUESTS = 2_000;
const MAX_LIMIT_REFUSALS = 100;

const SYNC_FILTER = syncFilterSchema.parse({room: {state: {lazy_load_members: true}, timeline: {limit: 100}}});
const INITIAL_PAGING = {firstPageSize: 20, pageSize: 100, timelineLimit: 20};

/** About 2 MB, so that a device that has been offline for long can catch up within its timeout on a slow link. */
const MAX_TIMELINE_EVENTS = 2_000;

/** Guests are refused every other event. These reach only rooms in which the requester has a membership. */
const GUEST_EVENTS = new Set<unknown>(['send', 'sync']);

export type SocketData = {session: Session; clientAddress: string};
export type ClientSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

type Acknowledge = (response: object) => void;

/** Serves the requests of one authenticated socket until it closes, its access token is revoked or the shutdown starts. */
export class SocketConnection {
    readonly #services: Services;
    readonly #socket: ClientSocket;
    readonly #closeController = new AbortController();
    readonly #pendingAcknowledgements = new Set<Acknowledge>();
    #pendingSyncCount = 0;
    #limitRefusalCount = 0;

    constructor(services: Services, socket: ClientSocket) {
        this.#services = services;
        this.#socket = socket;
    }

    start(): void {
        const {metrics, sessions, shutdown} = this.#services;
        const socket = this.#socket;
        const unwatchRevocation = sessions.watchRevocation(socket.data.session, (error) => this.#close(error));
        const unwatchShutdown = shutdown.watch(() => {
            this.#closeController.abort();
            this.#closeIfDrained();
        });
        metrics?.sockets.inc();
        socket.once('disconnect', (reason) => {
            metrics?.sockets.dec();
            unwatchRevocation();
            unwatchShutdown();
            this.#closeController.abort(reason);
        });
        socket.onAny((name: unknown, ...values: unknown[]) => {
            if (this.#pendingAcknowledgements.size >= MAX_PENDING_REQUESTS || this.#limitRefusalCount >= MAX_LIMIT_REFUSALS) {
                socket.conn.close(true);
            } else if (!shutdown.hasStarted) {
                const acknowledge = typeof values.at(-1) === 'function' ? values.pop() as Acknowledge : () => undefined;
                void this.#answerRequest(name, values[0], acknowledge);
            }
        });
    }

    #close(error: MatrixError): void {
        this.#pendingAcknowledgements.forEach((acknowledge) => acknowledge(toSocketError(error, this.#services.logger)));
        this.#socket.disconnect(true);
    }

    #closeIfDrained(): void {
        if (this.#services.shutdown.hasStarted && this.#pendingAcknowledgements.size === 0) {
            this.#socket.conn.close();
        }
    }

    async #answerRequest(name: unknown, request: unknown, acknowledge: Acknowledge): Promise<void> {
        const {logger, memoryBudgets, metrics} = this.#services;
        const stopTimer = metrics?.socketRequestDuration.startTimer({event: name === 'send' || name === 'sync' ? name : 'other'});
        this.#pendingAcknowledgements.add(acknowledge);
        try {
            const response = await this.#handleRequest(name, request);

            // No `await` may separate this check from the write, or concurrent syncs would all pass it.
            if (name === 'sync') {
                memoryBudgets.assertWithinBudget(this.#socket.data.session.userId);
            }
            acknowledge(response);
            stopTimer?.({status: 200});
        } catch (error) {
            const refusal = toSocketError(error, logger);
            if (refusal.status === 429) {
                this.#limitRefusalCount++;
            }
            acknowledge(refusal);
            stopTimer?.({status: refusal.status});
        } finally {
            this.#pendingAcknowledgements.delete(acknowledge);
            this.#closeIfDrained();
        }
    }

    async #handleRequest(name: unknown, request: unknown): Promise<object> {
        const {session, clientAddress} = this.#socket.data;
        await this.#services.rateLimiter.consume(name === 'sync' ? 'sync' : 'send', session.userId);
        this.#services.lastSeen.recordActivity(session, () => clientAddress);
        if (isGuestUser(session.userId) && !GUEST_EVENTS.has(name)) {
            throw createGuestForbiddenError();
        }
        assertWellFormedJson(request);

        switch (name) {
            case 'send':
                return this.#handleSend(request);
            case 'sync':
                return this.#handleSync(request ?? {});
            default:
                throw new MatrixError(404, 'M_UNRECOGNIZED', 'Expected the event "send" or "sync"');
        }
    }

    async #handleSend(input: unknown): Promise<SendEventResponse> {
        const request = parseInput(socketSendRequestSchema, input, 'M_BAD_JSON');
        const contentLength = JSON.stringify(request.content).length;
        if (contentLength > MAX_EVENT_BYTES) {
            throw new MatrixError(413, 'M_TOO_LARGE', `The content exceeds ${MAX_EVENT_BYTES} bytes`);
        }

        const {session} = this.#socket.data;
        const releaseMemory = this.#services.memoryBudgets.reserveMemory(session.userId, contentLength);
        return {eventId: await this.#services.rooms.sender.sendEvent(session, request).finally(releaseMemory)};
    }

    async #handleSync(input: unknown): Promise<SocketSyncResponse> {
        const {since, timeoutMs = SYNC_TIMEOUT_MS} = parseInput(socketSyncRequestSchema, input, 'M_BAD_JSON');
        if (this.#pendingSyncCount >= MAX_PENDING_SYNCS) {
            throw new MatrixError(429, 'M_LIMIT_EXCEEDED', 'Too many syncs are pending', {retry_after_ms: PENDING_SYNC_RETRY_MS});
        }

        this.#pendingSyncCount++;
        try {
            const {response, isReset, hasMoreRooms} = await this.#services.sync.waitForUpdates({
                requester: this.#socket.data.session,
                since,
                timeoutMs: Math.min(timeoutMs, SYNC_TIMEOUT_MS),
                filter: SYNC_FILTER,
                useStateAfter: true,
                initialPaging: INITIAL_PAGING,
                maxTimelineEvents: MAX_TIMELINE_EVENTS,
            }, this.#closeController.signal);
            return {...response, is_reset: isReset || undefined, has_more_rooms: hasMoreRooms || undefined};
        } finally {
            // Engine.IO drains its buffer only after the transport has written the previous packets.
            this.#socket.conn.once('drain', () => this.#pendingSyncCount--);
        }
    }
}
