import type {SendEventResponse} from '@chancery/protocol/room_api';
import type {SocketSendRequest, SocketSyncRequest, SocketSyncResponse} from '@chancery/protocol/socket_api';

/**
 * One connection, which never reconnects or buffers. A request rejects with `MatrixError` when the server refuses it,
 * and with the `AppError` code `unreachable` when the connection closes or the request times out.
 */
export type SocketConnection = {
    requestSync: (request: SocketSyncRequest) => Promise<SocketSyncResponse>;
    sendEvent: (request: SocketSendRequest) => Promise<SendEventResponse>;
};

/** Opens a connection that lasts until it fails or `signal` aborts. Rejects in the same way as a request. */
export type ConnectSocket = (baseUrl: string, accessToken: string, signal: AbortSignal) => Promise<SocketConnection>;
