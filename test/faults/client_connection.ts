import {io} from 'socket.io-client';

import {SYNC_TIMEOUT_MS} from '@chancery/protocol/limits';

import {buildRoomPath} from '../rooms/room_requests.ts';
import {V3} from '../server/http_client.ts';

import type {RequestOptions} from '../server/http_client.ts';
import type {TestUser} from '../server/test_user.ts';
import type {SocketSendRequest} from '@chancery/protocol/socket_api';
import type {SyncResponse} from '@chancery/protocol/sync';

export const TRANSPORTS = ['websocket', 'http', 'polling'] as const;

/** The limit is low, so that many timelines have a gap. */
const HTTP_SYNC_QUERY = {timeout: SYNC_TIMEOUT_MS, filter: JSON.stringify({room: {timeline: {limit: 5}}})};

export type Transport = typeof TRANSPORTS[number];

/** One device's connection to one process. Requests have no timeout, so one that the server never answers stalls the run. */
export type ClientConnection = {
    user: TestUser;
    sendEvent: (request: SocketSendRequest) => Promise<string>;
    requestSync: (since: string) => Promise<SyncResponse>;
    close: () => void;
};

/** A response after which a client does not try again. No fault may cause one. */
export class RefusalError extends Error {}

function createResponseError(status: number, body: unknown): Error {
    const message = `The server answered ${status}: ${JSON.stringify(body)}`;
    return status >= 500 || status === 429 ? new Error(message) : new RefusalError(message);
}

export async function requestJson(user: TestUser, method: string, path: string, options: RequestOptions) {
    const {status, body} = await user.request(method, path, options);
    if (status !== 200) {
        throw createResponseError(status, body);
    }
    return body;
}

function openHttpConnection(user: TestUser): ClientConnection {
    return {
        user,
        async sendEvent({roomId, type, txnId, content}) {
            return (await requestJson(user, 'PUT', buildRoomPath(roomId, 'send', type, txnId), {body: content})).event_id;
        },
        requestSync: (since) => requestJson(user, 'GET', `${V3}/sync`, {query: {...HTTP_SYNC_QUERY, since}}),
        close: () => undefined,
    };
}

function openSocketConnection(user: TestUser, transport: Transport): ClientConnection {
    const socket = io(user.baseUrl, {auth: {token: user.accessToken}, transports: [transport], reconnection: false, forceNew: true});
    const pendingRejections = new Set<(error: Error) => void>();
    let closeError: Error | undefined;

    function closeSocket(error: Error) {
        closeError ??= error;
        pendingRejections.forEach((reject) => reject(closeError));
        socket.close();
    }

    async function emitRequest(name: string, request: object) {
        if (closeError) {
            throw closeError;
        }

        const {promise, resolve, reject} = Promise.withResolvers();
        pendingRejections.add(reject);
        socket.emit(name, request, resolve);
        const response = await promise.finally(() => pendingRejections.delete(reject));
        if (response.errcode) {
            throw createResponseError(response.status, response);
        }
        return response;
    }

    socket.on('connect_error', (error) => closeSocket(error.data ? createResponseError(error.data.status, error.data) : error));
    socket.on('disconnect', (reason) => closeSocket(new Error(reason)));
    return {
        user,
        sendEvent: async (request) => (await emitRequest('send', request)).eventId,
        requestSync: (since) => emitRequest('sync', {since}),
        close: () => closeSocket(new Error('The client closed the socket')),
    };
}

export function openConnection(user: TestUser, transport: Transport): ClientConnection {
    return transport === 'http' ? openHttpConnection(user) : openSocketConnection(user, transport);
}
