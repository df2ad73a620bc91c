/**
 * The HTTP client for addresses that other parties choose. The address guard runs inside the connector, on the result of the
 * one DNS lookup that the socket uses, so neither DNS rebinding nor a redirect can reach an address that it refuses.
 */
import {lookup} from 'node:dns';
import {isIP, type LookupFunction} from 'node:net';

import {Agent, buildConnector, type Dispatcher} from 'undici';

import type {AddressGuard} from './address_guard.ts';

export type HttpRequest = {
    method: 'GET' | 'POST' | 'PUT';
    origin: string;
    path: string;

    /** A `host` header also sets the name that is sent as SNI and expected in the certificate. */
    headers?: Record<string, string>;
    body?: string;

    /** Covers the whole exchange, from connecting to the last byte of the body. */
    timeoutMs: number;
    maxResponseBytes: number;
};

export type HttpResponse = {
    status: number;
    headers: Dispatcher.ResponseData['headers'];
    body: string;
};

const CONNECT_TIMEOUT_MS = 10_000;
const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);

export class BlockedAddressError extends Error {
    override name = 'BlockedAddressError';

    constructor(hostname: string) {
        super(`${hostname} has no address that is public or within CHANCERY_PRIVATE_NETWORKS`);
    }
}

function createGuardedLookup(isAddressAllowed: AddressGuard): LookupFunction {
    return (hostname, options, callback) => {
        lookup(hostname, {...options, all: true}, (error, addresses) => {
            const allowedAddresses = error ? [] : addresses.filter(({address}) => isAddressAllowed(address));
            callback(allowedAddresses.length > 0 ? null : error ?? new BlockedAddressError(hostname), allowedAddresses);
        });
    };
}

function createGuardedConnector(isAddressAllowed: AddressGuard): buildConnector.connector {
    const connect = buildConnector({
        allowH2: false,
        autoSelectFamily: true,
        lookup: createGuardedLookup(isAddressAllowed),
        timeout: CONNECT_TIMEOUT_MS,
    });

    return (options, callback) => {
        // Node skips the lookup for an IP literal.
        if (isIP(options.hostname) && !isAddressAllowed(options.hostname)) {
            callback(new BlockedAddressError(options.hostname), null);
        } else {
            connect(options, callback);
        }
    };
}

async function readBody(body: AsyncIterable<Buffer>, maxBytes: number): Promise<string> {
    const chunks: Buffer[] = [];
    let byteCount = 0;
    for await (const chunk of body) {
        byteCount += chunk.length;
        if (byteCount > maxBytes) {
            throw new Error(`The response exceeds ${maxBytes} bytes`);
        }
        chunks.push(chunk);
    }
    return Buffer.concat(chunks).toString();
}

export class HttpClient {
    readonly #agent: Agent;

    constructor(isAddressAllowed: AddressGuard) {
        this.#agent = new Agent({connect: createGuardedConnector(isAddressAllowed)});
    }

    /** Does not follow redirects. */
    async sendRequest({timeoutMs, maxResponseBytes, ...request}: HttpRequest): Promise<HttpResponse> {
        const {statusCode, headers, body} = await this.#agent.request({...request, signal: AbortSignal.timeout(timeoutMs)});
        return {status: statusCode, headers, body: await readBody(body, maxResponseBytes)};
    }

    /** Follows redirects to HTTPS URLs only. `limits` apply to each request. */
    async getFollowingRedirects(startUrl: URL, limits: Pick<HttpRequest, 'timeoutMs' | 'maxResponseBytes'>): Promise<HttpResponse> {
        let url = startUrl;
        for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount++) {
            if (url.protocol !== 'https:') {
                throw new Error(`Expected an https URL, got ${url.protocol}`);
            }

            const response = await this.sendRequest({...limits, method: 'GET', origin: url.origin, path: url.pathname + url.search});
            const {location} = response.headers;
            if (!REDIRECT_STATUSES.has(response.status) || typeof location !== 'string') {
                return response;
            }
            url = new URL(location, url);
        }
        throw new Error(`${startUrl.href} redirects more than ${MAX_REDIRECTS} times`);
    }

    /** Aborts the requests in progress and refuses new ones. */
    close(): Promise<void> {
        return this.#agent.destroy();
    }
}
