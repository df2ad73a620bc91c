/**
 * Verifies and stores cross-signing signatures.
 *
 * A user signs their devices with their self-signing key, and their master key with their devices. Those signatures are public,
 * so they are merged into the stored key. A signature on another user's master key reveals whom the signer has verified, so it
 * is stored apart and shown only to the signer.
 */
import {UserSignatureEntity} from '#database/entities/keys';
import {MatrixError} from '@chancery/protocol/errors';

import {loadDeviceKeys, loadIdentity, storeCrossSigningKey, storeDeviceKeys} from './key_store.ts';
import {isSameKey, listValidSignatures, mergeSignatures} from './signed_keys.ts';

import type {Stream} from '#stream/stream';
import type {StreamTransaction} from '#stream/types';
import type {DeviceLists} from './device_lists.ts';
import type {KeyDirectory} from './key_directory.ts';
import type {CrossSigningKey, SignatureUpload} from './schemas.ts';
import type {KeySignatures, SignedKey} from './signed_keys.ts';
import type {ErrorBody} from '@chancery/protocol/errors';
import type {JsonObject} from '@chancery/protocol/events';

const MAX_KEYS_PER_UPLOAD = 250;

type Dependencies = {
    stream: Stream;
    deviceLists: DeviceLists;
    keyDirectory: KeyDirectory;
};

type SignedCopy = {
    signerId: string;
    ownerId: string;

    /** A device ID or a public master key. */
    keyName: string;
    value: JsonObject;
};

/** Errors by user ID and key name. */
type SignatureFailures = Record<string, Record<string, ErrorBody>>;

function hasPublicKey(key: CrossSigningKey, publicKey: string): boolean {
    return Object.values(key.keys).includes(publicKey);
}

function createUnknownKeyError({ownerId, keyName}: SignedCopy): MatrixError {
    return new MatrixError(404, 'M_NOT_FOUND', `${ownerId} has no key ${keyName} that this user can sign`);
}

/** Returns the valid signatures by any of `signingKeys`, and throws if there is none. */
function verifySignedCopy({value}: SignedCopy, publishedKey: SignedKey, signingKeys: Array<SignedKey | undefined>): KeySignatures {
    if (!isSameKey(value, publishedKey)) {
        throw new MatrixError(400, 'M_INVALID_PARAM', 'The signed object differs from the published key');
    }

    const signatures = signingKeys.flatMap((signingKey) => (signingKey ? listValidSignatures(value, signingKey) : []));
    if (signatures.length === 0) {
        throw new MatrixError(400, 'M_INVALID_SIGNATURE', 'The object has no valid signature by a key that may sign it');
    }
    return signatures;
}

export class SignatureUploads {
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    /** Each key succeeds or fails on its own. */
    async uploadSignatures(signerId: string, upload: SignatureUpload): Promise<SignatureFailures> {
        const copies = [...upload].flatMap(([ownerId, keys]) => [...keys].map(([keyName, value]) => ({signerId, ownerId, keyName, value})));
        if (copies.length > MAX_KEYS_PER_UPLOAD) {
            throw new MatrixError(413, 'M_TOO_LARGE', `A request may sign at most ${MAX_KEYS_PER_UPLOAD} keys`);
        }

        const failures: SignatureFailures = {};
        for (const copy of copies) {
            try {
                await (copy.ownerId === signerId ? this.#signOwnKey(copy) : this.#signOtherUser(copy));
            } catch (error) {
                if (!(error instanceof MatrixError) || error.status === 429) {
                    throw error;
                }
                failures[copy.ownerId] = {...failures[copy.ownerId], [copy.keyName]: error.toBody()};
            }
        }
        return failures;
    }

    #signOwnKey(copy: SignedCopy): Promise<void> {
        const {stream, deviceLists} = this.#dependencies;
        const userId = copy.signerId;

        return stream.write(async (transaction) => {
            const {master: masterKey, self_signing: selfSigningKey} = await loadIdentity(transaction, userId);
            const devices = await loadDeviceKeys(transaction, [userId]);
            const device = devices.find((keys) => keys.device_id === copy.keyName);

            if (masterKey && hasPublicKey(masterKey, copy.keyName)) {
                const signatures = verifySignedCopy(copy, masterKey, devices);
                await storeCrossSigningKey(transaction, 'master', mergeSignatures(masterKey, userId, signatures));
                await deviceLists.recordChange(transaction, {userId, hasCrossSigningChange: true});
            } else if (device) {
                await storeDeviceKeys(transaction, mergeSignatures(device, userId, verifySignedCopy(copy, device, [selfSigningKey])));
                await deviceLists.recordChange(transaction, {userId, deviceIds: [device.device_id]});
            } else {
                throw createUnknownKeyError(copy);
            }
        });
    }

    async #signOtherUser(copy: SignedCopy): Promise<void> {
        const {stream, keyDirectory} = this.#dependencies;
        const masterKey = (await keyDirectory.queryKeys(copy.signerId, new Map([[copy.ownerId, []]]))).master_keys[copy.ownerId];
        if (!masterKey || !hasPublicKey(masterKey, copy.keyName)) {
            throw createUnknownKeyError(copy);
        }
        await stream.write((transaction) => this.#storeUserSignature(transaction, copy, masterKey));
    }

    async #storeUserSignature(transaction: StreamTransaction, copy: SignedCopy, masterKey: CrossSigningKey): Promise<void> {
        const userId = copy.signerId;
        const {user_signing: userSigningKey} = await loadIdentity(transaction, userId);
        const rows = verifySignedCopy(copy, masterKey, [userSigningKey]).map(([signingKeyId, signature]) => (
            {userId, targetUserId: copy.ownerId, targetKeyId: `ed25519:${copy.keyName}`, signingKeyId, signature}
        ));
        await transaction.manager.upsert(UserSignatureEntity, rows, ['userId', 'targetUserId']);

        // The signer's other devices receive the signature by querying the signed user again.
        await this.#dependencies.deviceLists.recordChange(transaction, {userId: copy.ownerId});
    }
}
