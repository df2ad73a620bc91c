import {randomBytes} from 'node:crypto';

import {SigningKeyEntity} from '#database/entities/federation';
import {createSigningKey, type SigningKey} from '#rooms/protocol/json_signing';

import type {EntityManager} from 'typeorm';

const ROW_ID = 1;
const SEED_BYTES = 32;
const KEY_VERSION_BYTES = 4;

/** Creates the key at the first start. Processes that start together all read the one that was stored first. */
export async function loadSigningKey({manager}: {manager: EntityManager}, serverName: string): Promise<SigningKey> {
    const newKey = {id: ROW_ID, keyId: `ed25519:${randomBytes(KEY_VERSION_BYTES).toString('hex')}`, seed: randomBytes(SEED_BYTES)};
    await manager.createQueryBuilder().insert().into(SigningKeyEntity).values(newKey).orIgnore().execute();

    const {keyId, seed} = await manager.findOneByOrFail(SigningKeyEntity, {id: ROW_ID});
    return createSigningKey(serverName, keyId, seed);
}
