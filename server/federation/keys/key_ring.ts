/**
 * Finds the public keys of other servers. No public notary is used.
 *
 * A key is fetched from its own server. If that server is unlisted, or unreachable and allowed only by `*`, the peer that
 * delivered the event is asked instead. A peer's word has limits: its keys verify only events that the same peer delivers, they
 * never authenticate a request, they are never passed on, and once a server has published keys to us directly, a peer can
 * extend their validity but not add to them.
 */
import {LRUCache} from 'lru-cache';
import {z} from 'zod';

import {RemoteServerKeyEntity, type RemoteServerKey} from '#database/entities/federation';
import {isOutageError, ServerUnreachableError} from '#federation/transport/errors';
import {isListedByName, isServerListed} from '#organisation/policy';
import {getSignatures, signJson, verifyJsonSignature, type SigningKey} from '#rooms/protocol/json_signing';
import {MatrixError} from '@chancery/protocol/errors';

import {buildKeyDocument, extractKeys, keyDocumentSchema, type KeyDocument} from './key_documents.ts';

import type {Database} from '#database/database';
import type {FederationClient} from '#federation/transport/client';
import type {Policy} from '#organisation/policy';
import type {Logger} from 'pino';

export const KEY_V2 = '/_matrix/key/v2';

const FETCH_LIMITS = {timeoutMs: 10_000, maxResponseBytes: 65_536};
const MAX_CACHED_SERVERS = 10_000;
const STORED_KEYS_TTL_MS = 600_000;

/** The minimum time between two fetches of a server's keys from one provider, so that unknown key IDs cause little traffic. */
const REFETCH_INTERVAL_MS = {afterSuccess: 30_000, afterFailure: 1_000};

/** For this long, the events of a server that gave no keys are verified with relayed ones, without waiting for it again. */
const UNAVAILABLE_OWNER_TTL_MS = 600_000;

export type KeyQuery = {
    serverName: string;
    keyId: string;

    /** The time at which the key must have been valid. */
    timestamp: number;
};

type KeyRingDependencies = {client: FederationClient; database: Database; logger: Logger; policy: Policy; signingKey: SigningKey};
type FetchOutcome = 'success' | 'refusal' | 'outage';

function findValidKey(keys: RemoteServerKey[], {keyId, timestamp}: KeyQuery, providerName: string): RemoteServerKey | undefined {
    return keys.find((key) => key.providerName === providerName && key.keyId === keyId && key.validUntilTs >= timestamp);
}

function selectDirectKeys(keys: RemoteServerKey[]): RemoteServerKey[] {
    return keys.filter((key) => key.providerName === key.serverName);
}

function findTrustedKey(keys: RemoteServerKey[], query: KeyQuery, peerName: string): string | undefined {
    const publicKey = (findValidKey(keys, query, query.serverName) ?? findValidKey(keys, query, peerName))?.publicKey;
    const directKeys = selectDirectKeys(keys);
    const wasRetired = (key: RemoteServerKey) => key.document === null && key.validUntilTs < query.timestamp;
    const isConfirmed = directKeys.some((key) => key.publicKey === publicKey && !wasRetired(key));
    return directKeys.length === 0 || isConfirmed ? publicKey : undefined;
}

export class KeyRing {
    readonly #dependencies: KeyRingDependencies;

    readonly #storedKeys = new LRUCache<string, RemoteServerKey[]>({
        max: MAX_CACHED_SERVERS,
        ttl: STORED_KEYS_TTL_MS,
        ignoreFetchAbort: true,
        fetchMethod: (serverName) => this.#readKeys(serverName),
    });

    /** Has an entry for each fetch that is in progress or recent. */
    readonly #recentFetches = new LRUCache<string, FetchOutcome, {query: KeyQuery; providerName: string}>({
        max: MAX_CACHED_SERVERS,
        ttl: REFETCH_INTERVAL_MS.afterSuccess,
        ignoreFetchAbort: true,
        fetchMethod: async (_cacheKey, _previous, {context, options}) => {
            const outcome = await this.#fetchKeys(context.query, context.providerName);
            options.ttl = outcome === 'success' ? REFETCH_INTERVAL_MS.afterSuccess : REFETCH_INTERVAL_MS.afterFailure;
            return outcome;
        },
    });

    readonly #unavailableOwners = new LRUCache<string, true>({max: MAX_CACHED_SERVERS, ttl: UNAVAILABLE_OWNER_TTL_MS});

    constructor(dependencies: KeyRingDependencies) {
        this.#dependencies = dependencies;
    }

    /** Returns a key that `serverName` itself publishes as current. */
    async findRequestKey(serverName: string, keyId: string): Promise<string | undefined> {
        return (await this.#findCurrentKey(serverName, keyId)).publicKey;
    }

    /** Returns a key for an event that `peerName` delivered. Throws `ServerUnreachableError` if an outage may be what withholds it. */
    async findEventKey(query: KeyQuery, peerName: string): Promise<string | undefined> {
        const {signingKey} = this.#dependencies;

        // A name that differs from ours only in letter case is the same host, so no peer may supply its key.
        if (query.serverName.toLowerCase() === signingKey.serverName.toLowerCase()) {
            return query.keyId === signingKey.keyId ? signingKey.publicKey : undefined;
        }
        if (peerName !== query.serverName && !await this.#hasDirectKeys(query.serverName)) {
            await this.#fetchFirstDirectKeys(query);
        }
        return findTrustedKey(await this.#storedKeys.forceFetch(query.serverName), query, peerName) ?? this.#fetchEventKey(query, peerName);
    }

    /** Answers a peer's key query from storage. Our signature vouches for a document, so relayed ones are omitted. */
    async listKeyDocuments(serverNames: string[]): Promise<KeyDocument[]> {
        const {signingKey} = this.#dependencies;
        const documents = serverNames.includes(signingKey.serverName) ? [buildKeyDocument(signingKey)] : [];
        for (const serverName of serverNames) {
            const directKeys = selectDirectKeys(await this.#readKeys(serverName));
            for (const json of new Set(directKeys.flatMap(({document}) => document ?? []))) {
                documents.push(signJson(JSON.parse(json) as KeyDocument, signingKey));
            }
        }
        return documents;
    }

    #readKeys(serverName: string): Promise<RemoteServerKey[]> {
        return this.#dependencies.database.manager.findBy(RemoteServerKeyEntity, {serverName});
    }

    async #hasDirectKeys(serverName: string): Promise<boolean> {
        return selectDirectKeys(await this.#storedKeys.forceFetch(serverName)).length > 0;
    }

    /** Precedes every use of a relayed key, a stored one too. Throws if a server that is listed by name supplies no keys. */
    async #fetchFirstDirectKeys(query: KeyQuery): Promise<void> {
        const {serverName} = query;
        const policy = await this.#dependencies.policy.getPolicy();
        const isRequired = isListedByName(policy, serverName);
        if (!isServerListed(policy, serverName) || (!isRequired && this.#unavailableOwners.has(serverName))) {
            return;
        }

        await this.#refreshKeys(query, serverName);
        if (await this.#hasDirectKeys(serverName)) {
            return;
        }
        if (isRequired) {
            throw new ServerUnreachableError(serverName, `The first keys of ${serverName} must come from that server`);
        }
        this.#unavailableOwners.set(serverName, true);
    }

    async #findCurrentKey(serverName: string, keyId: string): Promise<{publicKey?: string; outcome?: FetchOutcome}> {
        const query = {serverName, keyId, timestamp: Date.now()};
        const storedKey = findValidKey(await this.#storedKeys.forceFetch(serverName), query, serverName);
        const refresh = storedKey ? undefined : await this.#refreshKeys(query, serverName);
        const key = refresh ? findValidKey(refresh.keys, query, serverName) : storedKey;
        return {publicKey: key?.document ? key.publicKey : undefined, outcome: refresh?.outcome};
    }

    /** A server that only `*` allows may be gone for good, so its outage does not count once the peer has answered. */
    async #fetchEventKey(query: KeyQuery, peerName: string): Promise<string | undefined> {
        const {policy} = this.#dependencies;
        let unreachableName: string | undefined;
        for (const providerName of await policy.filterAllowedServers([query.serverName, peerName])) {
            const {keys, outcome} = await this.#refreshKeys(query, providerName);
            const publicKey = findTrustedKey(keys, query, peerName);
            if (publicKey !== undefined) {
                return publicKey;
            }
            unreachableName = outcome === 'outage' ? providerName : unreachableName;
        }

        if (unreachableName !== undefined && (unreachableName === peerName || isListedByName(await policy.getPolicy(), unreachableName))) {
            throw new ServerUnreachableError(unreachableName, `Fetching the key ${query.keyId} of ${query.serverName} failed`);
        }
        return undefined;
    }

    async #refreshKeys(query: KeyQuery, providerName: string): Promise<{keys: RemoteServerKey[]; outcome: FetchOutcome}> {
        // A server returns all of its own keys, whereas a peer is asked for one.
        const cacheKey = providerName === query.serverName ? providerName : `${query.serverName} ${providerName} ${query.keyId}`;
        const outcome = await this.#recentFetches.forceFetch(cacheKey, {context: {query, providerName}});
        return {keys: await this.#storedKeys.forceFetch(query.serverName), outcome};
    }

    async #fetchKeys(query: KeyQuery, providerName: string): Promise<FetchOutcome> {
        const {database, logger} = this.#dependencies;
        const {serverName} = query;
        try {
            const isDirect = providerName === serverName;
            const documents = isDirect ? [await this.#requestFromOwner(serverName)] : await this.#requestFromPeer(query, providerName);
            const keys = documents.
                filter((document) => document.server_name === serverName).
                sort((left, right) => left.valid_until_ts - right.valid_until_ts).
                flatMap((document) => extractKeys(document, providerName));
            const latestKeys = [...new Map(keys.map((key) => [key.keyId, key])).values()];
            await database.manager.upsert(RemoteServerKeyEntity, latestKeys, ['serverName', 'providerName', 'keyId']);
            this.#storedKeys.set(serverName, await this.#readKeys(serverName));
            return 'success';
        } catch (error) {
            if (!(error instanceof MatrixError)) {
                throw error;
            }
            logger.debug({err: error, serverName, providerName}, 'Cannot fetch signing keys');
            return isOutageError(error) ? 'outage' : 'refusal';
        }
    }

    #requestFromOwner(destination: string): Promise<KeyDocument> {
        const {client} = this.#dependencies;
        const path = `${KEY_V2}/server`;
        return client.sendRequest({...FETCH_LIMITS, destination, method: 'GET', path, responseSchema: keyDocumentSchema});
    }

    async #requestFromPeer({serverName, keyId, timestamp}: KeyQuery, peerName: string): Promise<KeyDocument[]> {
        const {server_keys: documents} = await this.#dependencies.client.sendRequest({
            ...FETCH_LIMITS,
            destination: peerName,
            method: 'POST',
            path: `${KEY_V2}/query`,
            body: {server_keys: {[serverName]: {[keyId]: {minimum_valid_until_ts: timestamp}}}},
            responseSchema: z.object({server_keys: z.array(keyDocumentSchema)}),
        });
        const signatureResults = await Promise.all(documents.map((document) => this.#isSignedBy(document, peerName)));
        return documents.filter((_document, index) => signatureResults[index]);
    }

    async #isSignedBy(document: KeyDocument, peerName: string): Promise<boolean> {
        for (const keyId of getSignatures(document, peerName).keys()) {
            const {publicKey, outcome} = await this.#findCurrentKey(peerName, keyId);
            if (publicKey !== undefined) {
                return verifyJsonSignature(document, peerName, keyId, publicKey);
            }
            if (outcome === 'outage') {
                throw new ServerUnreachableError(peerName, `Fetching the key ${keyId} failed`);
            }
        }
        return false;
    }
}
