import proxyAddress from 'proxy-addr';
import {Server} from 'socket.io';

import {MatrixError} from '@chancery/protocol/errors';

import {SocketConnection} from './connection.ts';
import {toSocketError} from './socket_errors.ts';

import type {Services} from '#services';
import type {ClientSocket, SocketData} from './connection.ts';
import type {Server as HttpServer} from 'node:http';
import type {DefaultEventsMap} from 'socket.io';

/** Well above the event size limit, so that an oversize event gets `M_TOO_LARGE`. A larger packet closes the connection. */
const MAX_PACKET_BYTES = 1024 * 1024;
const MAX_UNSENT_PACKETS = 5_000;
const HANDSHAKE_TIMEOUT_MS = 15_000;

async function authenticateSocket({rateLimiter, sessions}: Services, socket: ClientSocket, clientAddress: string): Promise<SocketData> {
    const token: unknown = socket.handshake.auth.token;
    try {
        if (typeof token !== 'string') {
            throw new MatrixError(401, 'M_MISSING_TOKEN', 'Expected an access token in auth.token');
        }

        const session = await sessions.authenticate(token);
        await rateLimiter.consume('sync', session.userId);
        return {session, clientAddress};
    } catch (error) {
        await rateLimiter.consume('anonymous', clientAddress);
        throw error;
    }
}

/** Closes the connection of a client that keeps sending requests without reading the responses. */
function limitUnsentPackets(connection: ClientSocket['conn']): void {
    let unsentCount = 0;
    connection.on('drain', () => {
        unsentCount = 0;
    });
    connection.on('packetCreate', () => {
        if (++unsentCount > MAX_UNSENT_PACKETS) {
            connection.close(true);
        }
    });
}

/** Serves Socket.IO on `httpServer` until the shutdown starts. */
export function attachSocketServer(httpServer: HttpServer, services: Services): void {
    const {logger, settings, shutdown} = services;
    const isTrustedProxy = proxyAddress.compile(settings.trustedProxies);
    const server = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>(httpServer, {
        serveClient: false,
        cors: {origin: '*'},
        connectTimeout: HANDSHAKE_TIMEOUT_MS,
        maxHttpBufferSize: MAX_PACKET_BYTES,
        allowRequest: (_request, callback) => callback(undefined, !shutdown.hasStarted),
    });

    server.engine.on('connection', limitUnsentPackets);
    server.use((socket, next) => {
        authenticateSocket(services, socket, proxyAddress(socket.request, isTrustedProxy) || socket.handshake.address).then((data) => {
            socket.data = data;
            next();
        }, (error: unknown) => {
            const data = toSocketError(error, logger);
            next(Object.assign(new Error(data.error), {data}));
        });
    });
    server.on('connection', (socket) => new SocketConnection(services, socket).start());

    // `server.close` would also close `httpServer`, which its owner drains first.
    shutdown.watch(() => server.engine.close());
}
