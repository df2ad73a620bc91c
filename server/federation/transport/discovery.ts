import {isIP} from 'node:net';

import {LRUCache} from 'lru-cache';
import {z} from 'zod';

import {parseServerName, type ServerAddress} from '@chancery/protocol/identifiers';

import type {HttpClient, HttpResponse} from '#network/http_client';
import type {SrvRecord} from 'node:dns';
import type {Logger} from 'pino';

type ResolvedServer = {

    /** The `Host` header. Its host is also the name that the certificate must have. */
    hostHeader: string;

    /** Where to connect, in order of preference. */
    origins: string[];
};

type DiscoveryDependencies = {
    httpClient: Pick<HttpClient, 'getFollowingRedirects'>;
    resolveSrv: (name: string) => Promise<SrvRecord[]>;
    logger: Logger;
};

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DEFAULT_PORT = 8448;
const SRV_SERVICES = ['_matrix-fed._tcp', '_matrix._tcp'];
const MAX_SRV_TARGETS = 3;
const NO_RECORD_CODES = new Set(['ENODATA', 'ENOTFOUND']);
const WELL_KNOWN_LIMITS = {timeoutMs: 10_000, maxResponseBytes: 65_536};
const DELEGATION_TTL_MS = {minimum: 5 * MINUTE_MS, default: 24 * HOUR_MS, maximum: 48 * HOUR_MS, absent: HOUR_MS, failed: 2 * MINUTE_MS};
const RESOLUTION_TTL_MS = MINUTE_MS;
const MAX_CACHED_SERVERS = 5_000;

const wellKnownSchema = z.object({'m.server': z.string().refine((name) => parseServerName(name) !== undefined)});

function parseAddress(serverName: string): ServerAddress {
    const address = parseServerName(serverName);
    if (!address) {
        throw new Error(`"${serverName}" is not a valid server name`);
    }
    return address;
}

function isExplicitAddress({host, port}: ServerAddress): boolean {
    return port !== undefined || host.startsWith('[') || isIP(host) !== 0;
}

export function getDelegationTtlMs({headers}: Pick<HttpResponse, 'headers'>): number {
    const cacheControl = String(headers['cache-control']);
    const maxAgeSeconds = /no-store|no-cache/i.test(cacheControl) ? '0' : /\bmax-age=(\d+)/i.exec(cacheControl)?.[1];
    const ttlMs = maxAgeSeconds === undefined ? DELEGATION_TTL_MS.default : Number(maxAgeSeconds) * 1_000;
    return Math.min(Math.max(ttlMs, DELEGATION_TTL_MS.minimum), DELEGATION_TTL_MS.maximum);
}

/** RFC 2782: lowest priority first, and within a priority a random order in which weight is the relative chance to be next. */
function orderSrvRecords(records: SrvRecord[]): SrvRecord[] {
    return records.
        map((record) => ({record, rank: Math.random() ** (1 / record.weight)})).
        sort((left, right) => (left.record.priority - right.record.priority) || (right.rank - left.rank)).
        map(({record}) => record);
}

/** Resolves server names as "Resolving server names" of the Server-Server API describes. */
export class ServerDiscovery {
    readonly #dependencies: DiscoveryDependencies;

    readonly #delegations = new LRUCache<string, string>({
        max: MAX_CACHED_SERVERS,
        ttl: DELEGATION_TTL_MS.failed,
        ignoreFetchAbort: true,
        fetchMethod: async (hostname, expiredName, {options}) => {
            const {delegatedName, ttlMs} = await this.#fetchDelegation(hostname, expiredName);
            options.ttl = ttlMs;
            return delegatedName;
        },
    });

    readonly #resolutions = new LRUCache<string, ResolvedServer>({
        max: MAX_CACHED_SERVERS,
        ttl: RESOLUTION_TTL_MS,
        ignoreFetchAbort: true,
        fetchMethod: async (serverName) => {
            const hostHeader = isExplicitAddress(parseAddress(serverName)) ? serverName : await this.#delegations.forceFetch(serverName);
            return {hostHeader, origins: await this.#findOrigins(parseAddress(hostHeader))};
        },
    });

    constructor(dependencies: DiscoveryDependencies) {
        this.#dependencies = dependencies;
    }

    resolveServer(serverName: string): Promise<ResolvedServer> {
        return this.#resolutions.forceFetch(serverName);
    }

    /** While the document cannot be read, `expiredName` stays in use, so that an outage of a website does not stop federation. */
    async #fetchDelegation(hostname: string, expiredName = hostname): Promise<{delegatedName: string; ttlMs: number}> {
        const {httpClient, logger} = this.#dependencies;
        try {
            const response = await httpClient.getFollowingRedirects(new URL(`https://${hostname}/.well-known/matrix/server`), WELL_KNOWN_LIMITS);
            if (response.status === 200) {
                return {delegatedName: wellKnownSchema.parse(JSON.parse(response.body))['m.server'], ttlMs: getDelegationTtlMs(response)};
            }
            if (response.status === 404) {
                return {delegatedName: hostname, ttlMs: DELEGATION_TTL_MS.absent};
            }
        } catch (error) {
            logger.debug({err: error, hostname}, 'Cannot read /.well-known/matrix/server');
        }
        return {delegatedName: expiredName, ttlMs: DELEGATION_TTL_MS.failed};
    }

    async #findOrigins(address: ServerAddress): Promise<string[]> {
        for (const service of isExplicitAddress(address) ? [] : SRV_SERVICES) {
            const records = await this.#findSrvRecords(`${service}.${address.host}`);
            if (records.length > 0) {
                return orderSrvRecords(records).slice(0, MAX_SRV_TARGETS).map(({name, port}) => `https://${name}:${port}`);
            }
        }
        return [`https://${address.host}:${address.port ?? DEFAULT_PORT}`];
    }

    async #findSrvRecords(name: string): Promise<SrvRecord[]> {
        try {
            return await this.#dependencies.resolveSrv(name);
        } catch (error) {
            if (NO_RECORD_CODES.has((error as NodeJS.ErrnoException).code ?? '')) {
                return [];
            }
            throw error;
        }
    }
}
