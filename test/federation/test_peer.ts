import {randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer, type Server} from 'node:https';
import {text} from 'node:stream/consumers';

import {buildKeyDocument} from '@chancery/server/federation/keys/key_documents';
import {buildAuthorizationHeader} from '@chancery/server/federation/transport/request_signing';
import {encodeCanonicalJson} from '@chancery/server/rooms/protocol/canonical_json';
import {createSigningKey, type SigningKey} from '@chancery/server/rooms/protocol/json_signing';

import type {IncomingHttpHeaders, IncomingMessage, ServerResponse} from 'node:http';
import type {TLSSocket} from 'node:tls';

export const V1 = '/_matrix/federation/v1';
export const V2 = '/_matrix/federation/v2';

export type NamedServer = {serverName: string};
export type PeerRequest = {url: string; headers: IncomingHttpHeaders; tlsServerName: unknown; body?: Record<string, unknown>};
export type PeerResponse = {status?: number; headers?: Record<string, string>; body?: unknown};
type PeerHandler = (request: PeerRequest) => PeerResponse | Promise<PeerResponse>;

export function generateSigningKey(serverName: string, keyId = 'ed25519:test'): SigningKey {
    return createSigningKey(serverName, keyId, randomBytes(32));
}

/** A scriptable homeserver. It publishes a key, accepts transactions, records requests and sends whatever a test tells it to. */
export class TestPeer {
    readonly port: number;
    readonly serverName: string;
    readonly requests: PeerRequest[] = [];
    signingKey: SigningKey;
    readonly #handlers = new Map<string, PeerHandler>();
    #server: Server;

    constructor(port: number) {
        this.port = port;
        this.serverName = `localhost:${port}`;
        this.signingKey = generateSigningKey(this.serverName);
        this.setHandler('/_matrix/key/v2/server', () => ({body: buildKeyDocument(this.signingKey)}));
        this.setHandler(`${V1}/send/`, () => ({body: {pdus: {}}}));
    }

    async start({certificatePath, keyPath}: {certificatePath: string; keyPath: string}): Promise<void> {
        const options = {cert: await readFile(certificatePath), key: await readFile(keyPath)};
        this.#server = createServer(options, (request, response) => this.#handleRequest(request, response));
        await once(this.#server.listen(this.port, '127.0.0.1'), 'listening');
    }

    stop(): void {
        this.#server.close();
        this.#server.closeAllConnections();
    }

    setHandler(pathPrefix: string, handler: PeerHandler): void {
        this.#handlers.set(pathPrefix, handler);
    }

    getHandler(pathPrefix: string): PeerHandler {
        return this.#handlers.get(pathPrefix);
    }

    listRequests(pathPrefix: string): PeerRequest[] {
        return this.requests.filter(({url}) => url.startsWith(pathPrefix));
    }

    /** A string `content` is signed and sent unchanged. */
    async sendRequest({serverName: destination}: NamedServer, method: string, uri: string, content?: unknown, key = this.signingKey) {
        const body = typeof content === 'object' ? encodeCanonicalJson(content) : content as string | undefined;
        const authorization = buildAuthorizationHeader({method, uri, destination, body}, key);
        const response = await fetch(`https://${destination}${uri}`, {method, body, headers: {authorization, connection: 'close'}});
        return {status: response.status, body: await response.json()};
    }

    sendTransaction(destination: NamedServer, items: {pdus?: unknown[]; edus?: unknown[]}, txnId: string = randomUUID()) {
        const transaction = {origin: this.serverName, origin_server_ts: 0, pdus: [], ...items};
        return this.sendRequest(destination, 'PUT', `${V1}/send/${txnId}`, transaction);
    }

    async #handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
        const json = await text(message).catch(() => '');
        const tlsServerName = (message.socket as TLSSocket).servername;
        const request = {url: message.url, headers: message.headers, tlsServerName, body: json ? JSON.parse(json) : undefined};
        this.requests.push(request);

        const handler = this.#handlers.entries().find(([pathPrefix]) => request.url.startsWith(pathPrefix))?.[1];
        const {status = 200, headers, body = {}} = await handler?.(request) ?? {status: 404, body: {errcode: 'M_NOT_FOUND'}};
        response.writeHead(status, {'content-type': 'application/json', ...headers});
        response.end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
    }
}
