import {stringify as encodeQuery, type ParsedUrlQueryInput} from 'node:querystring';

import {z} from 'zod';

import {readResponse} from '#network/http_client';
import {encodeCanonicalJson} from '#rooms/protocol/canonical_json';

import {InvalidResponseError, RemoteRefusalError, ServerUnreachableError} from './errors.ts';
import {buildAuthorizationHeader} from './request_signing.ts';

import type {HttpClient, HttpRequest, StreamedRequest, StreamedResponse} from '#network/http_client';
import type {PartnerContacts} from '#organisation/partner_contacts';
import type {Policy} from '#organisation/policy';
import type {SigningKey} from '#rooms/protocol/json_signing';
import type {Shutdown} from '#utils/shutdown';
import type {ServerDiscovery} from './discovery.ts';
import type {Logger} from 'pino';

export const FEDERATION_V1 = '/_matrix/federation/v1';
export const FEDERATION_V2 = '/_matrix/federation/v2';

const DEFAULT_TIMEOUT_MS = 20_000;
const DEFAULT_MAX_RESPONSE_BYTES = 10 * 1024 * 1024;

type SignedRequest = {
    destination: string;
    method: HttpRequest['method'];

    /** Percent-encoded; see `buildPath`. */
    path: string;
    query?: ParsedUrlQueryInput;

    /** An object to encode, or canonical JSON text. */
    body?: object | string;
    timeoutMs?: number;
    idleTimeoutMs?: number;

    /** The limit for a JSON response. */
    maxResponseBytes?: number;
};

export type FederationRequest<Response> = SignedRequest & {responseSchema: z.ZodType<Response>};

type ClientDependencies = {
    contacts: PartnerContacts;
    discovery: ServerDiscovery;
    httpClient: HttpClient;
    logger: Logger;
    policy: Pick<Policy, 'assertServerAllowed'>;
    shutdown: Shutdown;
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
        const result = request.responseSchema.safeParse(await this.#readJson(request, await this.openResponse(request)));
        if (!result.success) {
            throw new InvalidResponseError(request.destination, z.prettifyError(result.error));
        }
        return result.data;
    }

    /** Like `sendRequest`, but leaves the body of a successful response to the caller. */
    async openResponse(request: SignedRequest): Promise<StreamedResponse> {
        const {destination, method, timeoutMs = DEFAULT_TIMEOUT_MS, idleTimeoutMs} = request;
        await this.#dependencies.policy.assertServerAllowed(destination);

        const uri = buildUri(request.path, request.query);
        const body = typeof request.body === 'object' ? encodeCanonicalJson(request.body) : request.body;
        const headers = {
            authorization: buildAuthorizationHeader({method, uri, destination, body}, this.#dependencies.signingKey),
            'content-type': 'application/json',
            'user-agent': 'Chancery',
        };
        const response = await this.#sendToServer(destination, {method, path: uri, headers, body, timeoutMs, idleTimeoutMs});
        if (response.status !== 200) {
            throw await this.#reportRefusal(request, response);
        }
        await this.#dependencies.contacts.recordContact(destination);
        return response;
    }

    async #readJson(request: SignedRequest, response: StreamedResponse): Promise<unknown> {
        try {
            return parseJsonOrUndefined((await readResponse(response, request.maxResponseBytes ?? DEFAULT_MAX_RESPONSE_BYTES)).body);
        } catch (error) {
            throw await this.#reportUnreachable(request.destination, error);
        }
    }

    async #sendToServer(destination: string, request: Omit<StreamedRequest, 'origin'>): Promise<StreamedResponse> {
        try {
            const {hostHeader, origins} = await this.#dependencies.discovery.resolveServer(destination);
            return await this.#sendToFirstReachable(origins, {...request, headers: {...request.headers, host: hostHeader}});
        } catch (error) {
            throw await this.#reportUnreachable(destination, error);
        }
    }

    async #sendToFirstReachable(origins: string[], request: Omit<StreamedRequest, 'origin'>): Promise<StreamedResponse> {
        let lastError: unknown;
        for (const origin of origins) {
            try {
                return await this.#dependencies.httpClient.openResponse({...request, origin});
            } catch (error) {
                lastError = error;
            }
        }
        throw lastError;
    }

    /** `M_NOT_FOUND` is the ordinary answer of a working server to a lookup. */
    async #reportRefusal(request: SignedRequest, response: StreamedResponse): Promise<RemoteRefusalError> {
        const {contacts} = this.#dependencies;
        const {destination} = request;
        const error = new RemoteRefusalError(destination, response.status, await this.#readJson(request, response));
        await (error.errcode === 'M_NOT_FOUND' ? contacts.recordContact(destination) : contacts.recordError(destination, error));
        return error;
    }

    async #reportUnreachable(destination: string, cause: unknown): Promise<ServerUnreachableError> {
        const {contacts, logger, shutdown} = this.#dependencies;
        const error = new ServerUnreachableError(destination, cause);
        logger.warn({err: cause, destination}, 'Cannot reach a federation peer');
        if (!shutdown.hasStarted) {
            await contacts.recordError(destination, error);
        }
        return error;
    }
}
