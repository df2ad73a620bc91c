// Socket.IO would buffer emits while offline and replay them, so that a deleted message could still be sent, and it
// never reconnects after a refused handshake. So each connection is a new socket with reconnection off.

import {io} from 'socket.io-client';

import {isJsonObject} from '@chancery/protocol/events';
import {SYNC_TIMEOUT_MS} from '@chancery/protocol/limits';
import {AppError} from '@utils/errors';

import {toMatrixError} from './http';

import type {ClientToServerEvents, SocketError} from '@chancery/protocol/socket_api';
import type {SocketConnection} from '@typings/socket';
import type {Socket} from 'socket.io-client';

const CONNECT_TIMEOUT_MS = 15_000;
const RESPONSE_TIMEOUT_MS = 20_000;

function isSocketError(value: unknown): value is SocketError {
    return isJsonObject(value) && typeof value.errcode === 'string' && typeof value.status === 'number';
}

async function emitRequest<Response>(socket: Socket, name: keyof ClientToServerEvents, request: object, timeoutMs: number) {
    if (!socket.connected) {
        throw new AppError('unreachable', 'The socket is closed');
    }

    const response: unknown = await socket.timeout(timeoutMs).emitWithAck(name, request).catch((error: unknown) => {
        // A timeout means a dead connection. Closing it rejects the other requests in flight.
        socket.disconnect();
        throw new AppError('unreachable', `The socket request ${name} was not acknowledged`, error);
    });
    if (isSocketError(response)) {
        throw toMatrixError(response.status, response);
    }
    return response as Response;
}

function createConnection(socket: Socket): SocketConnection {
    return {
        requestSync: (request) => emitRequest(socket, 'sync', request, SYNC_TIMEOUT_MS + RESPONSE_TIMEOUT_MS),
        sendEvent: (request) => emitRequest(socket, 'send', request, RESPONSE_TIMEOUT_MS),
    };
}

export function connectSocket(baseUrl: string, accessToken: string, signal: AbortSignal): Promise<SocketConnection> {
    if (signal.aborted) {
        return Promise.reject(new AppError('unreachable', 'The connection was aborted', signal.reason));
    }

    return new Promise((resolve, reject) => {
        const url = new URL(`${baseUrl}/socket.io`);
        const socket = io(url.origin, {
            path: url.pathname,
            auth: {token: accessToken},
            transports: ['websocket', 'polling'],
            tryAllTransports: true,
            forceNew: true,
            reconnection: false,
            timeout: CONNECT_TIMEOUT_MS,
        });
        const closeSocket = (cause: unknown) => {
            const refusal = isJsonObject(cause) ? cause.data : undefined;
            const isRefused = isSocketError(refusal);
            reject(isRefused ? toMatrixError(refusal.status, refusal) : new AppError('unreachable', `Cannot connect to ${baseUrl}`, cause));
            socket.disconnect();
        };
        socket.once('connect', () => resolve(createConnection(socket)));
        socket.once('connect_error', closeSocket);
        socket.once('disconnect', closeSocket);
        signal.addEventListener('abort', () => closeSocket(signal.reason));
    });
}
