import {randomInt} from 'node:crypto';

import {DeviceEntity, UserEntity} from '#database/entities/accounts';
import {prepareStatement} from '#database/sql';
import {hashToken} from '#utils/tokens';
import {MatrixError} from '@chancery/protocol/errors';

import {createLockedError, isUserLocked} from './locking.ts';
import {createRenewal, generateAccessToken} from './refresh_tokens.ts';

import type {User} from '#database/entities/accounts';
import type {SqlExecutor} from '#database/sql';
import type {Settings} from '#settings/schema';
import type {Stream} from '#stream/stream';
import type {Renewal} from './refresh_tokens.ts';
import type {DeviceAddress} from './session.ts';
import type {EntityManager} from 'typeorm';

const DEVICE_ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const DEVICE_ID_LENGTH = 10;

const UPSERT_DEVICE_AND_TOKEN = prepareStatement(`
    WITH device AS (
        INSERT INTO devices (user_id, device_id, display_name, last_seen_ts, last_seen_ip) VALUES ($1, $2, $3, $4, $5)
        ON CONFLICT (user_id, device_id) DO UPDATE SET last_seen_ts = excluded.last_seen_ts, last_seen_ip = excluded.last_seen_ip
    )
    INSERT INTO access_tokens (user_id, device_id, token_hash, issued_ts, expires_ts, refresh_token_hash) VALUES ($1, $2, $6, $7, $8, $9)
    ON CONFLICT (user_id, device_id) DO UPDATE SET token_hash = excluded.token_hash, issued_ts = excluded.issued_ts,
        expires_ts = excluded.expires_ts, refresh_token_hash = excluded.refresh_token_hash,
        previous_token_hash = NULL, previous_expires_ts = NULL, previous_refresh_token_hash = NULL
`);

export type Authentication = {
    userId: string;

    /** The start of the session lifetime. Defaults to now. */
    authenticatedTs?: number;

    /** The stored hash that a password was checked against. The login fails if it has been replaced or voided since. */
    passwordHash?: string;
};

type LoginRequest = Authentication & {
    clientAddress: string;

    /** An existing device keeps its name and keys, and its previous access token is revoked. */
    deviceId?: string;
    deviceName?: string;

    /** Ignores a `deviceId` that does not exist. A deleted device has lost its published keys, so its client must start afresh. */
    resumesDevice?: boolean;

    /** Issues a short-lived access token and a refresh token. */
    isRefreshable?: boolean;
};

export type Credentials = DeviceAddress & {
    accessToken: string;
    renewal?: Renewal;
    isAdmin: boolean;
};

function generateDeviceId(): string {
    return Array.from({length: DEVICE_ID_LENGTH}, () => DEVICE_ID_ALPHABET[randomInt(DEVICE_ID_ALPHABET.length)]).join('');
}

async function selectDeviceId(manager: EntityManager, {userId, deviceId, resumesDevice}: LoginRequest): Promise<string> {
    if (deviceId === undefined || (resumesDevice && !await manager.existsBy(DeviceEntity, {userId, deviceId}))) {
        return generateDeviceId();
    }
    return deviceId;
}

export function createWrongPasswordError(): MatrixError {
    return new MatrixError(403, 'M_FORBIDDEN', 'The username or password is not correct');
}

async function assertCanLogIn(transaction: SqlExecutor, user: User, {passwordHash}: Authentication): Promise<void> {
    if (passwordHash !== undefined && passwordHash !== user.passwordHash) {
        throw createWrongPasswordError();
    }
    if (user.deactivatedTs !== null) {
        throw new MatrixError(403, 'M_USER_DEACTIVATED', 'The account is deactivated');
    }
    if (await isUserLocked(transaction, user.userId)) {
        throw createLockedError();
    }
}

/** The last step of every way of signing in, and therefore the one place that refuses deactivated and locked accounts. */
export class Logins {
    readonly #stream: Stream;
    readonly #settings: Settings;

    constructor({stream, settings}: {stream: Stream; settings: Settings}) {
        this.#stream = stream;
        this.#settings = settings;
    }

    /** The caller has already verified the identity of `userId`. */
    issueCredentials(request: LoginRequest): Promise<Credentials> {
        const {userId, clientAddress, deviceName, authenticatedTs = Date.now()} = request;
        const accessToken = generateAccessToken();
        const renewal = request.isRefreshable ? createRenewal(this.#settings, authenticatedTs) : undefined;

        return this.#stream.write(async (transaction) => {
            const user = await transaction.manager.findOneByOrFail(UserEntity, {userId});
            await assertCanLogIn(transaction, user, request);

            const deviceId = await selectDeviceId(transaction.manager, request);
            const parameters = [userId, deviceId, deviceName, Date.now(), clientAddress, hashToken(accessToken), authenticatedTs];
            const renewalParameters = [renewal?.expiresTs, renewal && hashToken(renewal.refreshToken)];
            await transaction.query(UPSERT_DEVICE_AND_TOKEN, [...parameters, ...renewalParameters]);
            transaction.notify('session', userId);
            return {userId, deviceId, accessToken, renewal, isAdmin: user.isAdmin};
        });
    }
}
