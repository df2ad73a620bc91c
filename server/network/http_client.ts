/**
 * The HTTP client for addresses that other parties choose. The address guard runs inside the connector, on the result of the
 * one DNS lookup that the socket uses, so neither DNS rebinding nor a redirect can reach an address that it refuses.
 */
import {lookup} from 'node:dns';
import {isIP, type LookupFunction} from 'node:net';
import {text} from 'node:stream/consumers';

import {Agent, buildConnector, type Dispatcher} from 'undici';

import {limitByteCount} from '#utils/byte_stream';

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

    /** Covers the wait for the response headers, and each pause in the body. */
    idleTimeoutMs?: number;
    maxResponseBytes: number;
};

export type HttpResponse = {
    status: number;
    headers: Dispatcher.ResponseData['headers'];
    body: string;
};

export type StreamedRequest = Omit<HttpRequest, 'maxResponseBytes'>;

/** Disposing of it aborts the request, unless the body has been read to its end. */
export type StreamedResponse = Omit<HttpResponse, 'body'> & {body: AsyncIterable<Buffer>} & Disposable;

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

export async function readResponse({status, headers, body}: StreamedResponse, maxBytes: number): Promise<HttpResponse> {
    return {status, headers, body: await text(limitByteCount(body, maxBytes, () => new Error(`The response exceeds ${maxBytes} bytes`)))};
}

export class HttpClient {
    readonly #agent: Agent;

    constructor(isAddressAllowed: AddressGuard) {
        this.#agent = new Agent({connect: createGuardedConnector(isAddressAllowed)});
    }

    /** Does not follow redirects. */
    async openResponse({timeoutMs, idleTimeoutMs, ...request}: StreamedRequest): Promise<StreamedResponse> {
        const timeouts = {signal: AbortSignal.timeout(timeoutMs), headersTimeout: idleTimeoutMs, bodyTimeout: idleTimeoutMs};
        const {statusCode, headers, body} = await this.#agent.request({...request, ...timeouts});

        // undici reports the destruction of an unread body as an `error` event, which needs a listener.
        return {status: statusCode, headers, body, [Symbol.dispose]: () => body.on('error', () => undefined).destroy()};
    }

    /** Follows redirects to HTTPS URLs only. `timeouts` apply to each request. */
    async openFollowingRedirects(startUrl: URL, timeouts: Pick<HttpRequest, 'timeoutMs' | 'idleTimeoutMs'>): Promise<StreamedResponse> {
        let url = startUrl;
        for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount++) {
            if (url.protocol !== 'https:') {
                throw new Error(`Expected an https URL, got ${url.protocol}`);
            }

            const response = await this.openResponse({...timeouts, method: 'GET', origin: url.origin, path: url.pathname + url.search});
            const {location} = response.headers;
            if (!REDIRECT_STATUSES.has(response.status) || typeof location !== 'string') {
                return response;
            }
            response[Symbol.dispose]();
            url = new URL(location, url);
        }
        throw new Error(`${startUrl.origin}${startUrl.pathname} redirects more than ${MAX_REDIRECTS} times`);
    }

    async sendRequest({maxResponseBytes, ...request}: HttpRequest): Promise<HttpResponse> {
        return readResponse(await this.openResponse(request), maxResponseBytes);
    }

    async getFollowingRedirects(startUrl: URL, limits: Pick<HttpRequest, 'timeoutMs' | 'maxResponseBytes'>): Promise<HttpResponse> {
        return readResponse(await this.openFollowingRedirects(startUrl, {timeoutMs: limits.timeoutMs}), limits.maxResponseBytes);
    }

    /** Aborts the requests in progress and refuses new ones. */
    close(): Promise<void> {
        return this.#agent.destroy();
    }
}
