import {once} from 'node:events';
import {connect, createServer} from 'node:net';

import type {AddressInfo, NetConnectOpts, Socket} from 'node:net';

/** `cut` closes both sides. `silence` discards all further data, and tells neither side when the other closes. */
type FailureMode = 'cut' | 'silence';

/** Matches the first response that contains `response`, on a connection that has sent a request containing `request`. */
export type ResponsePattern = {request: string; response: string};

type Interception = {pattern: ResponsePattern; requesters: Set<ProxyConnection>; onMatch: (connection: ProxyConnection) => void};

class ProxyConnection {
    readonly #sockets: Socket[];
    #isSilent = false;

    constructor(sockets: Socket[]) {
        this.#sockets = sockets;
        const propagateClose = () => {
            if (!this.#isSilent) {
                sockets.forEach((socket) => socket.destroySoon());
            }
        };
        sockets.forEach((socket) => socket.setNoDelay().on('close', propagateClose).on('error', propagateClose));
    }

    /** If `inspectChunk` fails the connection, the chunk is lost. */
    forwardData(source: Socket, destination: Socket, inspectChunk: (chunk: Buffer) => void): void {
        source.on('data', (chunk: Buffer) => {
            if (!this.#isSilent) {
                inspectChunk(chunk);
            }
            if (!this.#isSilent && destination.writable) {
                destination.write(chunk);
            }
        });
    }

    injectFailure(mode: FailureMode): void {
        this.#isSilent = true;
        if (mode === 'cut') {
            this.#sockets.forEach((socket) => socket.destroy());
        }
    }
}

/** Forwards connections from a loopback port to `target`, and fails them on request. */
export class TcpProxy {
    readonly #server = createServer((socket) => this.#acceptConnection(socket));
    readonly #connections = new Set<ProxyConnection>();
    readonly #target: NetConnectOpts;
    #interception: Interception | undefined;

    constructor(target: NetConnectOpts) {
        this.#target = target;
    }

    /** Resolves to the proxy's `host:port`. */
    async startListening(): Promise<string> {
        await once(this.#server.listen(0, '127.0.0.1'), 'listening');
        return `127.0.0.1:${(this.#server.address() as AddressInfo).port}`;
    }

    /** Later connections work normally. */
    failConnections(mode: FailureMode): void {
        this.#connections.forEach((connection) => connection.injectFailure(mode));
    }

    /** Withholds the next matching response and fails its connection. Resolves when that has happened. */
    failResponse(pattern: ResponsePattern, mode: FailureMode): Promise<void> {
        return new Promise((resolve) => {
            const onMatch = (connection: ProxyConnection) => {
                this.#interception = undefined;
                connection.injectFailure(mode);
                resolve();
            };
            this.#interception = {pattern, requesters: new Set(), onMatch};
        });
    }

    [Symbol.dispose](): void {
        this.#server.close();
        this.failConnections('cut');
    }

    #acceptConnection(clientSocket: Socket): void {
        const targetSocket = connect(this.#target);
        const connection = new ProxyConnection([clientSocket, targetSocket]);
        const removeIfClosed = () => clientSocket.closed && targetSocket.closed && this.#connections.delete(connection);
        this.#connections.add(connection);
        clientSocket.on('close', removeIfClosed);
        targetSocket.on('close', removeIfClosed);

        connection.forwardData(clientSocket, targetSocket, (chunk) => {
            if (this.#interception && chunk.includes(this.#interception.pattern.request)) {
                this.#interception.requesters.add(connection);
            }
        });
        connection.forwardData(targetSocket, clientSocket, (chunk) => {
            if (this.#interception?.requesters.has(connection) && chunk.includes(this.#interception.pattern.response)) {
                this.#interception.onMatch(connection);
            }
        });
    }
}
