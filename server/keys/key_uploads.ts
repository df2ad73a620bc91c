import {isDeepStrictEqual} from 'node:util';

import {loadSession} from '#accounts/sessions';
import {getSignatures} from '#rooms/protocol/json_signing';
import {MatrixError} from '@chancery/protocol/errors';

import {loadDeviceKeys, storeDeviceKeys} from './key_store.ts';
import {countKeys, deletePreKeys, storeFallbackKeys, storeOneTimeKeys} from './pre_key_store.ts';
import {isSameKey, mergeSignatures, serializeKey} from './signed_keys.ts';

import type {Session} from '#accounts/session';
import type {Database} from '#database/database';
import type {Stream} from '#stream/stream';
import type {StreamTransaction} from '#stream/types';
import type {DeviceLists} from './device_lists.ts';
import type {KeyCounts} from './pre_key_store.ts';
import type {DeviceKeys, PreKeys} from './schemas.ts';

export const MAX_UNCLAIMED_KEYS = 2_000;

type Dependencies = {
    database: Database;
    stream: Stream;
    deviceLists: DeviceLists;
};

type KeyUpload = {
    deviceKeys?: DeviceKeys | null;
    oneTimeKeys?: PreKeys | null;
    fallbackKeys?: PreKeys | null;
};

function assertWithinKeyLimit({oneTimeKeyCounts, unusedFallbackKeyTypes}: KeyCounts): void {
    const keyCount = Object.values(oneTimeKeyCounts).reduce((sum, count) => sum + count, unusedFallbackKeyTypes.length);
    if (keyCount > MAX_UNCLAIMED_KEYS) {
        throw new MatrixError(413, 'M_TOO_LARGE', `A device may have at most ${MAX_UNCLAIMED_KEYS} unclaimed keys`);
    }
}

/** Publishes the keys of one device. An upload is stored completely or not at all, and repeating it changes nothing. */
export class KeyUploads {
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    async uploadKeys(session: Session, {deviceKeys, oneTimeKeys, fallbackKeys}: KeyUpload): Promise<KeyCounts> {
        if (deviceKeys && (deviceKeys.user_id !== session.userId || deviceKeys.device_id !== session.deviceId)) {
            throw new MatrixError(400, 'M_INVALID_PARAM', 'device_keys must have the user_id and device_id of the access token');
        }

        return this.#dependencies.stream.write(async (transaction) => {
            // The device may have been deleted while this write was queued.
            await loadSession(transaction, session.tokenHash);
            if (deviceKeys) {
                await this.#publishDeviceKeys(transaction, deviceKeys);
            }
            if (oneTimeKeys?.size) {
                await storeOneTimeKeys(transaction, session, oneTimeKeys);
            }
            if (fallbackKeys?.size) {
                await storeFallbackKeys(transaction, session, fallbackKeys);
            }

            const counts = await countKeys(transaction, session);
            assertWithinKeyLimit(counts);
            return counts;
        });
    }

    getKeyCounts(userId: string, deviceId: string): Promise<KeyCounts> {
        return countKeys(this.#dependencies.database, {userId, deviceId});
    }

    async #publishDeviceKeys(transaction: StreamTransaction, uploadedKeys: DeviceKeys): Promise<void> {
        const {user_id: userId, device_id: deviceId} = uploadedKeys;
        const storedKeys = (await loadDeviceKeys(transaction, [userId])).find((keys) => keys.device_id === deviceId);

        let keys = uploadedKeys;
        if (storedKeys && isSameKey(uploadedKeys, storedKeys)) {
            keys = mergeSignatures(storedKeys, userId, [...getSignatures(uploadedKeys, userId)]);
        } else if (storedKeys && !isDeepStrictEqual(storedKeys.keys, uploadedKeys.keys)) {
            // The device has lost its Olm account, so it could not decrypt a message sent with one of its earlier pre-keys.
            await deletePreKeys(transaction, {userId, deviceId});
        }

        if (!storedKeys || serializeKey(keys) !== serializeKey(storedKeys)) {
            await storeDeviceKeys(transaction, keys);
            await this.#dependencies.deviceLists.recordChange(transaction, {userId, deviceIds: [deviceId]});
        }
    }
}
