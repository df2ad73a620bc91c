import {MoreThan} from 'typeorm';

import {OpenIdTokenEntity} from '#database/entities/accounts';
import {generateToken, hashToken} from '#utils/tokens';
import {MatrixError} from '@chancery/protocol/errors';

import {isUserLocked} from './locking.ts';

import type {Database} from '#database/database';
import type {DeviceAddress} from './session.ts';

export const OPENID_TOKEN_LIFETIME_SECONDS = 3_600;

/** The token proves the user's ID to a third party and grants nothing else. It is deleted with its device. */
export async function issueOpenIdToken({manager}: Database, {userId, deviceId}: DeviceAddress): Promise<string> {
    const token = generateToken();
    const expiresTs = Date.now() + (OPENID_TOKEN_LIFETIME_SECONDS * 1_000);
    await manager.insert(OpenIdTokenEntity, {tokenHash: hashToken(token), userId, deviceId, expiresTs});
    return token;
}

export async function identifyOpenIdUser(database: Database, token: string): Promise<string> {
    const stored = await database.manager.findOneBy(OpenIdTokenEntity, {tokenHash: hashToken(token), expiresTs: MoreThan(Date.now())});
    if (!stored || await isUserLocked(database, stored.userId)) {
        throw new MatrixError(401, 'M_UNKNOWN_TOKEN', 'The OpenID token is unknown or expired');
    }
    return stored.userId;
}
