import {stringify as encodeQuery, type ParsedUrlQueryInput} from 'node:querystring';

import {z} from 'zod';

import {encodeCanonicalJson} from '#rooms/protocol/canonical_json';

import {InvalidResponseError, RemoteRefusalError, ServerUnreachableError} from './errors.ts';
import {buildAuthorizationHeader} from './request_signing.ts';

import type {HttpClient, HttpRequest, HttpResponse} from '#network/http_client';
import type {Policy} from '#organisation/policy';
import type {SigningKey} from '#rooms/protocol/json_signing';
import type {ServerDiscovery} from './discovery.ts';
import type {Logger} from 'pino';

export const FEDERATION_V1 = '/_matrix/federation/v1';
export const FEDERATION_V2 = '/_matrix/federation/v2';

const DEFAULT_TIMEOUT_MS = 20_000;
const DEFAULT_MAX_RESPONSE_BYTES = 10 * 1024 * 1024;

export type FederationRequest<Response> = {
    destination: string;
    method: HttpRequest['method'];

    /** Percent-encoded; see `buildPath`. */
    path: string;
    query?: ParsedUrlQueryInput;

    /** An object to encode, or canonical JSON text. */
    body?: object | string;
    responseSchema: z.ZodType<Response>;
    timeoutMs?: number;
    maxResponseBytes?: number;
};

type ClientDependencies = {
    discovery: ServerDiscovery;
    httpClient: HttpClient;
    logger: Logger;
    policy: Pick<Policy, 'assertServerAllowed'>;
    signingKey: SigningKey;
};

export function buildPath(prefix: string, ...parameters: string[]): string {
    return [prefix, ...parameters.map(encodeURIComponent)].join('/');
}

function buildUri(path: string, query: ParsedUrlQueryInput = {}): string {
    const queryText = encodeQuery(Object.fromEntries(Object.entries(query).filter(([, value]) => value !== undefined)));
    return queryText ? `${path}?${queryText}` : path;
}

function parseJsonOrUndefined(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

/** Every request to another homeserver passes through here, and so through the allow-list and the address guard. */
export class FederationClient {
    readonly #dependencies: ClientDependencies;

    constructor(dependencies: ClientDependencies) {
        this.#dependencies = dependencies;
    }

    /** Rejects with `ServerDeniedError` or a `FederationError`. It does not retry. */
    async sendRequest<Response>(request: FederationRequest<Response>): Promise<Response> {
        const {destination, method, timeoutMs = DEFAULT_TIMEOUT_MS, maxResponseBytes = DEFAULT_MAX_RESPONSE_BYTES} = request;
        await this.#dependencies.policy.assertServerAllowed(destination);

        const uri = buildUri(request.path, request.query);
        const body = typeof request.body === 'object' ? encodeCanonicalJson(request.body) : request.body;
        const headers = {
            authorization: buildAuthorizationHeader({method, uri, destination, body}, this.#dependencies.signingKey),
            'content-type': 'application/json',
            'user-agent': 'Chancery',
        };
        const response = await this.#sendToServer(destination, {method, path: uri, headers, body, timeoutMs, maxResponseBytes});
        const responseBody = parseJsonOrUndefined(response.body);
        if (response.status !== 200) {
            throw new RemoteRefusalError(destination, response.status, responseBody);
        }

        const result = request.responseSchema.safeParse(responseBody);
        if (!result.success) {
            throw new InvalidResponseError(destination, z.prettifyError(result.error));
        }
        return result.data;
    }

    async #sendToServer(destination: string, request: Omit<HttpRequest, 'origin'>): Promise<HttpResponse> {
        const {discovery, logger} = this.#dependencies;
        try {
            const {hostHeader, origins} = await discovery.resolveServer(destination);
            return await this.#sendToFirstReachable(origins, {...request, headers: {...request.headers, host: hostHeader}});
        } catch (error) {
            logger.warn({err: error, destination}, 'Cannot reach a federation peer');
            throw new ServerUnreachableError(destination, error);
        }
    }

    async #sendToFirstReachable(origins: string[], request: Omit<HttpRequest, 'origin'>): Promise<HttpResponse> {
        let lastError: unknown;
        for (const origin of origins) {
            try {
                return await this.#dependencies.httpClient.sendRequest({...request, origin});
            } catch (error) {
                lastError = error;
            }
        }
        throw lastError;
    }
}
