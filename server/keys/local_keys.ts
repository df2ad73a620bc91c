import {loadDeviceKeys, loadIdentities} from './key_store.ts';
import {claimPreKeys} from './pre_key_store.ts';

import type {Database} from '#database/database';
import type {Stream} from '#stream/stream';
import type {ClaimedKeys} from './pre_key_store.ts';
import type {CrossSigningKey, DeviceKeys, KeyClaims} from './schemas.ts';
import type {MatrixError} from '@chancery/protocol/errors';

/** What a user publishes to everyone. */
export type PublishedKeys = {
    devices: DeviceKeys[];
    masterKey?: CrossSigningKey;
    selfSigningKey?: CrossSigningKey;
};

export type KeyLookup = {
    keysByUser: Map<string, PublishedKeys>;

    /** Why the keys of some users are unavailable. */
    failure?: MatrixError;
};

/** Provides the keys of the users of one server. */
export type KeySource = {
    getPublishedKeys: (userIds: string[], timeoutMs: number) => Promise<KeyLookup>;
    claimKeys: (claims: KeyClaims, timeoutMs: number) => Promise<ClaimedKeys>;
};

export class LocalKeys implements KeySource {
    readonly #database: Database;
    readonly #stream: Stream;

    constructor({database, stream}: {database: Database; stream: Stream}) {
        this.#database = database;
        this.#stream = stream;
    }

    /** An unknown user is indistinguishable from one who has published no keys. */
    async getPublishedKeys(userIds: string[]): Promise<KeyLookup> {
        const [devices, identities] = await Promise.all([loadDeviceKeys(this.#database, userIds), loadIdentities(this.#database, userIds)]);
        const devicesByUser = Map.groupBy(devices, (device) => device.user_id);
        const keysByUser = new Map(userIds.map((userId) => [userId, {
            devices: devicesByUser.get(userId) ?? [],
            masterKey: identities.get(userId)?.master,
            selfSigningKey: identities.get(userId)?.self_signing,
        }]));
        return {keysByUser};
    }

    claimKeys(claims: KeyClaims): Promise<ClaimedKeys> {
        return this.#stream.write((transaction) => claimPreKeys(transaction, claims));
    }
}
