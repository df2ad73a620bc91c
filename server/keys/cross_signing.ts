import {In} from 'typeorm';

import {DeviceEntity} from '#database/entities/accounts';
import {MatrixError} from '@chancery/protocol/errors';

import {deleteIdentity, loadIdentity, storeCrossSigningKey} from './key_store.ts';
import {isSameKey, listValidSignatures} from './signed_keys.ts';

import type {AuthRequest, InteractiveAuth} from '#accounts/interactive_auth';
import type {CrossSigningUsage} from '#database/entities/keys';
import type {SqlExecutor} from '#database/sql';
import type {Stream} from '#stream/stream';
import type {StreamTransaction} from '#stream/types';
import type {DeviceLists} from './device_lists.ts';
import type {Identity} from './key_store.ts';
import type {CrossSigningKey} from './schemas.ts';

const USAGES: CrossSigningUsage[] = ['master', 'self_signing', 'user_signing'];

type Dependencies = {
    stream: Stream;
    deviceLists: DeviceLists;
    interactiveAuth: InteractiveAuth;
};

type UploadedKey = {usage: CrossSigningUsage; key: CrossSigningKey};
type IdentityUpload = {userId: string; identity: Identity; isConfirmed: boolean};

function listKeys(identity: Identity): UploadedKey[] {
    return USAGES.flatMap((usage) => (identity[usage] ? [{usage, key: identity[usage]}] : []));
}

function assertValidKey({usage, key}: UploadedKey, userId: string, masterKey: CrossSigningKey | undefined): void {
    if (key.user_id !== userId || !key.usage.includes(usage)) {
        throw new MatrixError(400, 'M_INVALID_PARAM', `${usage}_key must have the user_id ${userId} and the usage "${usage}"`);
    }
    if (!masterKey) {
        throw new MatrixError(400, 'M_MISSING_PARAM', `${usage}_key requires a master_key`);
    }
    if (usage !== 'master' && listValidSignatures(key, masterKey).length === 0) {
        throw new MatrixError(400, 'M_INVALID_SIGNATURE', `${usage}_key is not signed by the master key`);
    }
}

/** Device IDs and public cross-signing keys share the namespace of key IDs. */
async function assertNoDeviceIdCollision({manager}: SqlExecutor, userId: string, keys: UploadedKey[]): Promise<void> {
    if (await manager.existsBy(DeviceEntity, {userId, deviceId: In(keys.flatMap(({key}) => Object.values(key.keys)))})) {
        throw new MatrixError(403, 'M_FORBIDDEN', 'A cross-signing key equals the ID of a device');
    }
}

export class CrossSigning {
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    /** Only a change to an existing identity needs user-interactive authentication. Of two concurrent first uploads, one wins. */
    async uploadIdentity(request: AuthRequest, identity: Identity): Promise<void> {
        const {stream, interactiveAuth} = this.#dependencies;
        const {userId} = request.session;

        const outcome = await stream.write((transaction) => this.#storeIdentity(transaction, {userId, identity, isConfirmed: false}));
        if (outcome === 'needs_confirmation') {
            await interactiveAuth.confirmOperation(request, ['replace_identity', ...Object.values(identity.master?.keys ?? {})]);
            await stream.write((transaction) => this.#storeIdentity(transaction, {userId, identity, isConfirmed: true}));
        }
    }

    async #storeIdentity(transaction: StreamTransaction, upload: IdentityUpload): Promise<'stored' | 'needs_confirmation'> {
        const {userId, identity, isConfirmed} = upload;
        const storedIdentity = await loadIdentity(transaction, userId);
        const keys = listKeys(identity);
        if (keys.every(({usage, key}) => isSameKey(key, storedIdentity[usage]))) {
            return 'stored';
        }
        if (storedIdentity.master && !isConfirmed) {
            return 'needs_confirmation';
        }

        keys.forEach((key) => assertValidKey(key, userId, identity.master ?? storedIdentity.master));
        await assertNoDeviceIdCollision(transaction, userId, keys);

        // A new master key voids the keys that the old one signed. An unchanged key keeps the signatures that it has collected.
        const hasNewMasterKey = identity.master !== undefined && !isSameKey(identity.master, storedIdentity.master);
        if (hasNewMasterKey) {
            await deleteIdentity(transaction, userId);
        }
        for (const {usage, key} of keys) {
            if (hasNewMasterKey || !isSameKey(key, storedIdentity[usage])) {
                await storeCrossSigningKey(transaction, usage, key);
            }
        }
        await this.#dependencies.deviceLists.recordChange(transaction, {userId, hasCrossSigningChange: true});
        return 'stored';
    }
}
