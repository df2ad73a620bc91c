/**
 * Limits an Engine.IO connection below Socket.IO, which parses whatever arrives and buffers output without a limit.
 *
 * Output waits first in Engine.IO's queue and then in a TCP socket: the WebSocket's, or that of each polling request. Closing the
 * connection leaves those sockets open until the client has read them, so the guard destroys the ones that hold output.
 */
import {countResponseBytes} from '#rate_limits/memory_budgets';
import {hasTooManyValues} from '#utils/json_size';
import {MAX_EVENT_BYTES} from '@chancery/protocol/limits';

import type {IncomingMessage, ServerResponse} from 'node:http';
import type {Socket as TcpSocket} from 'node:net';
import type {Socket} from 'socket.io';

const MAX_QUEUED_PACKETS = 5_000;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 2_000;

/** Covers the packet with the access token. */
const MAX_UNAUTHENTICATED_BYTES = 32 * 1024;

export type EngineConnection = Socket['conn'];

type EnginePacket = {data?: unknown};

export class TransportGuard {
    handshakeState: 'expected' | 'started' | 'authenticated' = 'expected';

    readonly #connection: EngineConnection;
    readonly #tcpSockets = new Set<TcpSocket>();
    #queuedPacketCount = 0;
    #queuedBytes = 0;
    #releaseReservation: (() => void) | undefined;

    constructor(connection: EngineConnection) {
        this.#connection = connection;
        connection.on('packet', ({data}: EnginePacket) => {
            if (typeof data === 'string' && hasTooManyValues(data, MAX_EVENT_BYTES)) {
                connection.close(true);
            }
        });
        connection.on('packetCreate', ({data}: EnginePacket) => {
            this.#queuedBytes += typeof data === 'string' ? countResponseBytes(data.length) : 0;
            if (++this.#queuedPacketCount > MAX_QUEUED_PACKETS) {
                connection.close(true);
            }
        });
        connection.on('drain', () => {
            this.#queuedPacketCount = 0;
            this.#queuedBytes = 0;
        });
        connection.once('close', () => {
            this.#releaseReservation?.();
            this.#tcpSockets.values().filter(({writableLength}) => writableLength > 0).forEach((tcpSocket) => tcpSocket.destroy());
        });
        if (connection.transport.name === 'websocket') {
            this.#watchWebSocket(connection.request.socket);
        }
    }

    measureOutput(): number {
        let byteCount = this.#queuedBytes;
        for (const {writableLength} of this.#tcpSockets) {
            byteCount += countResponseBytes(writableLength);
        }
        return byteCount;
    }

    /** Ends the connection's previous memory reservation, and calls `release` when the connection has closed. */
    replaceReservation(release: () => void): void {
        if (this.#connection.readyState === 'closed') {
            release();
        } else {
            this.#releaseReservation?.();
            this.#releaseReservation = release;
        }
    }

    /** Takes each HTTP request of the connection after the first: a poll, a POST of packets, or the upgrade to a WebSocket. */
    watchRequest({method, headers, socket}: IncomingMessage, response: ServerResponse): void {
        if (method === 'POST') {
            this.#limitUnauthenticatedInput(socket, Number(headers['content-length'] ?? Infinity));
            return;
        }

        response.once('close', () => this.#tcpSockets.delete(socket));
        if (headers.upgrade === undefined) {
            this.#tcpSockets.add(socket);
        } else {
            this.#watchWebSocket(socket);
        }
    }

    #watchWebSocket(tcpSocket: TcpSocket): void {
        // A reverse proxy may upgrade a TCP connection that has carried other requests.
        const initialByteCount = tcpSocket.bytesRead;
        this.#tcpSockets.add(tcpSocket);
        tcpSocket.on('data', () => this.#limitUnauthenticatedInput(tcpSocket, tcpSocket.bytesRead - initialByteCount));
        this.#connection.once('close', () => tcpSocket.setTimeout(CLOSE_HANDSHAKE_TIMEOUT_MS, () => tcpSocket.destroy()));
    }

    #limitUnauthenticatedInput(tcpSocket: TcpSocket, byteCount: number): void {
        if (this.handshakeState !== 'authenticated' && byteCount > MAX_UNAUTHENTICATED_BYTES) {
            tcpSocket.destroy();
            this.#connection.close(true);
        }
    }
}
