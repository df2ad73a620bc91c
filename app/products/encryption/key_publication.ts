/**
 * Publishes a new device's keys and, on an account's first device, its cross-signing identity.
 *
 * The identity is created before the device keys are uploaded, so those keys already carry its signature. Other users
 * therefore never see the identity together with an unsigned first device, from which they would withhold room keys.
 *
 * Every step is repeatable and pinning the identity is the last, so an interrupted attempt runs again from the start.
 * When two first devices race, the server accepts one identity, and the other device continues as an unverified one.
 */
import {MatrixError} from '@chancery/protocol/errors';

import type {RequestSender} from './request_sender';
import type {EngineClient} from '@chancery/crypto-engine/client';

/** The server requires interactive authentication only for replacing an existing identity. */
function isIdentityConflict(error: unknown): boolean {
    return error instanceof MatrixError && error.status === 401 && 'flows' in error.fields;
}

export async function publishInitialKeys(engine: EngineClient, sender: RequestSender, userId: string): Promise<void> {
    if (await engine.call('hasPinnedOwnIdentity', null)) {
        return;
    }

    const queryOwnKeys = async () => sender.sendRequest(await engine.call('createKeyQuery', [userId]));
    await queryOwnKeys();
    try {
        await sender.sendInOrder(await engine.call('createKeyUploads', null));
    } catch (error) {
        if (!isIdentityConflict(error)) {
            throw error;
        }
    }
    await queryOwnKeys();
    await engine.call('pinIdentity', userId);
}
