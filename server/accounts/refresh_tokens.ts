/**
 * A refresh replaces the tokens in a device's row of `access_tokens` and keeps its `issued_ts`. Whatever ends a session therefore
 * ends its refresh token too, and refreshing never extends the session lifetime.
 *
 * The replaced access token stays valid until it expires: a client would take a 401 for a request in flight as a sign-out.
 */
import {AccessTokenEntity} from '#database/entities/accounts';
import {generateToken, hashToken} from '#utils/tokens';
import {MatrixError} from '@chancery/protocol/errors';

import type {Database} from '#database/database';
import type {Settings} from '#settings/schema';
import type {Stream} from '#stream/stream';
import type {Sessions} from './sessions.ts';

const REFRESHABLE_TOKEN_LIFETIME_MS = 900_000;

type Dependencies = {database: Database; stream: Stream; settings: Settings; sessions: Sessions};

export type Renewal = {
    refreshToken: string;

    /** The expiry of the access token that is issued with `refreshToken`. */
    expiresTs: number;
};

export function generateAccessToken(): string {
    return `chy_${generateToken()}`;
}

export function createRenewal({sessionLifetimeMs}: Settings, authenticatedTs: number): Renewal {
    const expiresTs = Math.min(Date.now() + REFRESHABLE_TOKEN_LIFETIME_MS, Math.floor(authenticatedTs + sessionLifetimeMs));
    return {refreshToken: `chr_${generateToken()}`, expiresTs};
}

function createUnknownTokenError(): MatrixError {
    return new MatrixError(401, 'M_UNKNOWN_TOKEN', 'The refresh token is not valid', {soft_logout: false});
}

/** `refreshToken` stays valid until one of the new tokens is used, so that a client can retry after a lost response. */
export async function refreshSession(dependencies: Dependencies, refreshToken: string): Promise<{accessToken: string; renewal: Renewal}> {
    const {database, stream, settings, sessions} = dependencies;
    const presentedHash = hashToken(refreshToken);
    const conditions = [{refreshTokenHash: presentedHash}, {previousRefreshTokenHash: presentedHash}];
    const stored = await database.manager.findOneBy(AccessTokenEntity, conditions);
    if (!stored) {
        throw createUnknownTokenError();
    }
    await sessions.assertRefreshable(stored.tokenHash);

    const accessToken = generateAccessToken();
    const renewal = createRenewal(settings, stored.issuedTs);
    const isRetry = presentedHash === stored.previousRefreshTokenHash;
    const {affected} = await stream.write((transaction) => {
        transaction.notify('session', stored.userId);
        return transaction.manager.update(AccessTokenEntity, conditions, {
            tokenHash: hashToken(accessToken),
            expiresTs: renewal.expiresTs,
            refreshTokenHash: hashToken(renewal.refreshToken),
            previousRefreshTokenHash: presentedHash,
            ...!isRetry && {previousTokenHash: stored.tokenHash, previousExpiresTs: stored.expiresTs},
        });
    });
    if (affected === 0) {
        throw createUnknownTokenError();
    }
    return {accessToken, renewal};
}
