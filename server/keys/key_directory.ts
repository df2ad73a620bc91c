import {prepareStatement} from '#database/sql';
import {MatrixError} from '@chancery/protocol/errors';
import {getServerName} from '@chancery/protocol/identifiers';

import {loadIdentity} from './key_store.ts';
import {mergeSignatures} from './signed_keys.ts';

import type {Database} from '#database/database';
import type {Settings} from '#settings/schema';
import type {KeySource, PublishedKeys} from './local_keys.ts';
import type {ClaimedKeys} from './pre_key_store.ts';
import type {CrossSigningKey, DeviceKeys, KeyClaims, KeyQuery} from './schemas.ts';
import type {ErrorBody} from '@chancery/protocol/errors';

export const DEFAULT_REMOTE_TIMEOUT_MS = 10_000;

const SELECT_USER_SIGNATURES = prepareStatement(`
    SELECT target_user_id, target_key_id, signing_key_id, signature FROM user_signatures WHERE user_id = $1 AND target_user_id = ANY ($2)
`);

type Dependencies = {
    database: Database;
    settings: Settings;
    localKeys: KeySource;

    /** A claim through the source rejects with a `MatrixError` if the server is not allowed or not reachable. */
    getRemoteKeySource: (serverName: string) => KeySource;
};

type UserSignatureRow = {target_user_id: string; target_key_id: string; signing_key_id: string; signature: string};

/** Errors by server name. */
type Failures = Record<string, ErrorBody>;

/** Each field is keyed by user ID. */
export type PublishedKeysResponse = {
    device_keys: Record<string, Record<string, DeviceKeys>>;
    master_keys: Record<string, CrossSigningKey | undefined>;
    self_signing_keys: Record<string, CrossSigningKey | undefined>;
};

type KeyQueryResponse = PublishedKeysResponse & {
    user_signing_keys: Record<string, CrossSigningKey | undefined>;
    failures: Failures;
};

export function formatPublishedKeys(query: KeyQuery, keysByUser: Iterable<[string, PublishedKeys]>): PublishedKeysResponse {
    const response: PublishedKeysResponse = {device_keys: {}, master_keys: {}, self_signing_keys: {}};
    for (const [userId, {devices, masterKey, selfSigningKey}] of keysByUser) {
        const deviceIds = new Set(query.get(userId));
        const selectedDevices = devices.filter((device) => deviceIds.size === 0 || deviceIds.has(device.device_id));
        response.device_keys[userId] = Object.fromEntries(selectedDevices.map((device) => [device.device_id, device]));
        response.master_keys[userId] = masterKey;
        response.self_signing_keys[userId] = selfSigningKey;
    }
    return response;
}

/** Answers the key queries and claims of local clients, from the key source of each user's server. */
export class KeyDirectory {
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    async queryKeys(requesterId: string, query: KeyQuery, timeoutMs = DEFAULT_REMOTE_TIMEOUT_MS): Promise<KeyQueryResponse> {
        const {database} = this.#dependencies;
        const [{results, failures}, signatures, ownIdentity] = await Promise.all([
            this.#callSources(query, (source, serverQuery) => source.getPublishedKeys([...serverQuery.keys()], timeoutMs)),
            database.query<UserSignatureRow>(SELECT_USER_SIGNATURES, [requesterId, [...query.keys()]]),
            query.has(requesterId) ? loadIdentity(database, requesterId) : undefined,
        ]);

        const response = formatPublishedKeys(query, results.flatMap(({keysByUser}) => [...keysByUser]));
        for (const row of signatures) {
            const masterKey = response.master_keys[row.target_user_id];
            if (masterKey && row.target_key_id in masterKey.keys) {
                response.master_keys[row.target_user_id] = mergeSignatures(masterKey, requesterId, [[row.signing_key_id, row.signature]]);
            }
        }
        return {...response, user_signing_keys: {[requesterId]: ownIdentity?.user_signing}, failures};
    }

    async claimKeys(claims: KeyClaims, timeoutMs: number): Promise<{one_time_keys: ClaimedKeys; failures: Failures}> {
        const {results, failures} = await this.#callSources(claims, async (source, serverClaims) => (
            {claimedKeys: await source.claimKeys(serverClaims, timeoutMs)}
        ));
        return {one_time_keys: Object.fromEntries(results.flatMap(({claimedKeys}) => Object.entries(claimedKeys))), failures};
    }

    /** Splits `requestsByUser` by server and calls the sources concurrently. A remote failure does not fail the others. */
    async #callSources<Request, Result>(
        requestsByUser: Map<string, Request>,
        call: (source: KeySource, requests: Map<string, Request>) => Promise<Result & {failure?: MatrixError}>,
    ): Promise<{results: Result[]; failures: Failures}> {
        const {settings, localKeys, getRemoteKeySource} = this.#dependencies;
        const results: Result[] = [];
        const failures = new Map<string, ErrorBody>();

        await Promise.all([...Map.groupBy(requestsByUser, ([userId]) => getServerName(userId))].map(async ([serverName, requests]) => {
            const isLocal = serverName === settings.serverName;
            try {
                const result = await call(isLocal ? localKeys : getRemoteKeySource(serverName), new Map(requests));
                results.push(result);
                if (result.failure) {
                    failures.set(serverName, result.failure.toBody());
                }
            } catch (error) {
                if (isLocal || !(error instanceof MatrixError)) {
                    throw error;
                }
                failures.set(serverName, error.toBody());
            }
        }));
        return {results, failures: Object.fromEntries(failures)};
    }
}
