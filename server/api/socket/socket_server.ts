import {Semaphore} from 'async-mutex';
import proxyAddress from 'proxy-addr';
import {Server} from 'socket.io';

import {MatrixError} from '@chancery/protocol/errors';

import {SocketConnection} from './connection.ts';
import {toSocketError} from './socket_errors.ts';
import {TransportGuard} from './transport_guard.ts';

import type {Session} from '#accounts/session';
import type {Services} from '#services';
import type {ClientSocket, SocketData} from './connection.ts';
import type {EngineConnection} from './transport_guard.ts';
import type {Server as HttpServer, IncomingMessage, ServerResponse} from 'node:http';
import type {DefaultEventsMap} from 'socket.io';

/** Well above the event size limit, so that an oversize event gets `M_TOO_LARGE`. A larger packet closes the connection. */
const MAX_PACKET_BYTES = 1024 * 1024;
const HANDSHAKE_TIMEOUT_MS = 15_000;
const DRAIN_TIMEOUT_MS = 2_000;

/** A token that is not cached costs a query, and writes must not wait in the pool's queue behind thousands of them. */
const MAX_CONCURRENT_AUTHENTICATIONS = 64;

async function authenticateToken({rateLimiter, sessions}: Services, token: unknown, clientAddress: string): Promise<Session> {
    try {
        if (typeof token !== 'string') {
            throw new MatrixError(401, 'M_MISSING_TOKEN', 'Expected an access token in auth.token');
        }
        return await sessions.authenticate(token);
    } catch (error) {
        await rateLimiter.consume('anonymous', clientAddress);
        throw error;
    }
}

/** Takes a connection from its first HTTP request to an authenticated socket. */
class ConnectionAcceptor {
    readonly #services: Services;
    readonly #isTrustedProxy: ReturnType<typeof proxyAddress.compile>;
    readonly #authenticationSemaphore = new Semaphore(MAX_CONCURRENT_AUTHENTICATIONS);
    readonly #guardsBySessionId = new Map<string | undefined, TransportGuard>();

    constructor(services: Services) {
        this.#services = services;
        this.#isTrustedProxy = proxyAddress.compile(services.settings.trustedProxies);
    }

    addConnection(connection: EngineConnection): void {
        const {sid, name} = connection.transport;
        const guard = new TransportGuard(connection);
        this.#guardsBySessionId.set(sid, guard);
        connection.once('close', () => this.#guardsBySessionId.delete(sid));
        if (name === 'polling') {
            this.#limitPollingHandshakes(connection, guard);
        }
    }

    /** Engine.IO answers before Express can limit pipelining. No client pipelines its polls. */
    admitRequest(request: IncomingMessage, response: ServerResponse, next: () => void): void {
        if (!response.socket) {
            request.socket.destroy();
            return;
        }

        const sessionId = new URL(request.url ?? '', this.#services.settings.publicUrl).searchParams.getAll('sid').at(-1);
        this.#guardsBySessionId.get(sessionId)?.watchRequest(request, response);
        next();
    }

    /** A connection has one attempt, because each wrong token costs a query. */
    async authenticateSocket({conn: connection, handshake}: ClientSocket): Promise<SocketData> {
        const {memoryBudgets, rateLimiter} = this.#services;
        const guard = this.#guardsBySessionId.get(connection.transport.sid);
        if (guard?.handshakeState !== 'expected') {
            connection.close(true);
            throw new MatrixError(400, 'M_UNRECOGNIZED', 'A connection can authenticate only once');
        }

        guard.handshakeState = 'started';
        const clientAddress = this.#getClientAddress(connection);
        const session = await this.#authenticationSemaphore.runExclusive(() => (
            authenticateToken(this.#services, handshake.auth.token, clientAddress)
        ));
        await rateLimiter.consume('socket', session.userId);
        guard.replaceReservation(memoryBudgets.reserveMemory(session.userId, 0, () => guard.measureOutput()));
        guard.handshakeState = 'authenticated';
        return {session, clientAddress};
    }

    #getClientAddress({request, remoteAddress}: EngineConnection): string {
        return proxyAddress(request, this.#isTrustedProxy) || remoteAddress;
    }

    /** A polling session holds no file descriptor, so nothing else bounds the number that have not authenticated. */
    #limitPollingHandshakes(connection: EngineConnection, guard: TransportGuard): void {
        try {
            guard.replaceReservation(this.#services.memoryBudgets.reserveMemory(`polling ${this.#getClientAddress(connection)}`, 0));
        } catch {
            connection.close(true);
        }
    }
}

/** Serves Socket.IO on `httpServer` until the shutdown starts. */
export function attachSocketServer(httpServer: HttpServer, services: Services): void {
    const {logger, shutdown} = services;
    const acceptor = new ConnectionAcceptor(services);
    const server = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>(httpServer, {
        serveClient: false,
        cors: {origin: '*'},
        connectTimeout: HANDSHAKE_TIMEOUT_MS,
        maxHttpBufferSize: MAX_PACKET_BYTES,

        // `TransportGuard` could not measure the output that waits in a compression stream.
        httpCompression: false,
        allowRequest: (_request, callback) => callback(undefined, !shutdown.hasStarted),
    });

    server.engine.on('connection', (connection: EngineConnection) => acceptor.addConnection(connection));
    server.engine.use(acceptor.admitRequest.bind(acceptor));
    server.use((socket, next) => {
        acceptor.authenticateSocket(socket).then((data) => {
            socket.data = data;
            next();
        }, (error: unknown) => {
            const data = toSocketError(error, logger);
            next(Object.assign(new Error(data.error), {data}));
        });
    });
    server.on('connection', (socket) => new SocketConnection(services, socket).start());

    // Each socket closes itself once it has answered its requests. `server.close` would also close `httpServer`, which its owner drains.
    shutdown.watch(() => setTimeout(() => server.engine.close(), DRAIN_TIMEOUT_MS).unref());
}
