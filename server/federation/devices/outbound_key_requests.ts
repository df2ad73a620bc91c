import {LRUCache} from 'lru-cache';

import {FEDERATION_V1} from '#federation/transport/client';
import {ServerUnreachableError} from '#federation/transport/errors';
import {DEFAULT_REMOTE_TIMEOUT_MS} from '#keys/key_directory';

import {claimResponseSchema, queryResponseSchema, selectClaimedKeys, selectPublishedKeys} from './key_responses.ts';

import type {FederationClient, FederationRequest} from '#federation/transport/client';
import type {PublishedKeys} from '#keys/local_keys';
import type {ClaimedKeys} from '#keys/pre_key_store';
import type {KeyClaims} from '#keys/schemas';

const UNRESPONSIVE_SERVER_TIMEOUT_MS = 1_000;
const UNRESPONSIVE_SERVER_TTL_MS = 300_000;
const MAX_UNRESPONSIVE_SERVERS = 1_000;

/**
 * Queries and claims keys at other servers. After a timeout, callers wait only briefly for that server. Their requests are
 * still sent and outlive the wait, so the first response restores the full timeout.
 */
export class OutboundKeyRequests {
    readonly #client: FederationClient;
    readonly #unresponsiveServers = new LRUCache<string, true>({max: MAX_UNRESPONSIVE_SERVERS, ttl: UNRESPONSIVE_SERVER_TTL_MS});

    constructor({client}: {client: FederationClient}) {
        this.#client = client;
    }

    async queryKeys(destination: string, userIds: string[], timeoutMs: number): Promise<Map<string, PublishedKeys>> {
        const body = {device_keys: Object.fromEntries(userIds.map((userId) => [userId, []]))};
        const request = {destination, path: `${FEDERATION_V1}/user/keys/query`, body, responseSchema: queryResponseSchema};
        return selectPublishedKeys(await this.#postRequest(request, timeoutMs), userIds);
    }

    async claimKeys(destination: string, claims: KeyClaims, timeoutMs: number): Promise<ClaimedKeys> {
        const body = {one_time_keys: Object.fromEntries([...claims].map(([userId, devices]) => [userId, Object.fromEntries(devices)]))};
        const request = {destination, path: `${FEDERATION_V1}/user/keys/claim`, body, responseSchema: claimResponseSchema};
        return selectClaimedKeys(await this.#postRequest(request, timeoutMs), claims);
    }

    #postRequest<Response>(request: Omit<FederationRequest<Response>, 'method'>, timeoutMs: number): Promise<Response> {
        const {destination} = request;
        const waitMs = this.#unresponsiveServers.has(destination) ? Math.min(timeoutMs, UNRESPONSIVE_SERVER_TIMEOUT_MS) : timeoutMs;
        const timeout = Promise.withResolvers<never>();
        const timer = setTimeout(() => {
            // A client that asks for a very short timeout must not shorten the timeout of other clients.
            if (waitMs >= UNRESPONSIVE_SERVER_TIMEOUT_MS) {
                this.#unresponsiveServers.set(destination, true);
            }
            timeout.reject(new ServerUnreachableError(destination, new Error(`No response within ${waitMs} ms`)));
        }, waitMs);

        const response = this.#sendRequest({...request, method: 'POST', timeoutMs: Math.max(timeoutMs, DEFAULT_REMOTE_TIMEOUT_MS)});
        return Promise.race([response, timeout.promise]).finally(() => clearTimeout(timer));
    }

    async #sendRequest<Response>(request: FederationRequest<Response>): Promise<Response> {
        const response = await this.#client.sendRequest(request);
        this.#unresponsiveServers.delete(request.destination);
        return response;
    }
}
