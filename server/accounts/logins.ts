import {randomBytes, randomInt} from 'node:crypto';

import {MatrixError} from '@chancery/protocol/errors';

import {AccessTokenEntity, DeviceEntity, UserEntity} from '#database/entities/accounts';

import {hashAccessToken, publishSessionChange} from './sessions.ts';

import type {DeviceAddress} from './session.ts';
import type {Sessions} from './sessions.ts';
import type {Database} from '#database/database';

const ACCESS_TOKEN_BYTES = 32;
const DEVICE_ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const DEVICE_ID_LENGTH = 10;

type LoginRequest = {
    userId: string;
    clientAddress: string;

    /** An existing device keeps its name and keys, and its previous access token is revoked. */
    deviceId?: string;
    deviceName?: string;
};

export type Credentials = DeviceAddress & {
    accessToken: string;
    isAdmin: boolean;
};

function generateDeviceId(): string {
    return Array.from({length: DEVICE_ID_LENGTH}, () => DEVICE_ID_ALPHABET[randomInt(DEVICE_ID_ALPHABET.length)]).join('');
}

/** The last step of every way of signing in, and therefore the one place that refuses deactivated accounts. */
export class Logins {
    readonly #database: Database;
    readonly #sessions: Sessions;

    constructor({database, sessions}: {database: Database; sessions: Sessions}) {
        this.#database = database;
        this.#sessions = sessions;
    }

    /** The caller has already verified the identity of `userId`. */
    async issueCredentials(request: LoginRequest): Promise<Credentials> {
        const {userId, clientAddress, deviceId = generateDeviceId(), deviceName = null} = request;
        const mayReplaceToken = request.deviceId !== undefined;
        const accessToken = `chy_${randomBytes(ACCESS_TOKEN_BYTES).toString('base64url')}`;

        const {isAdmin} = await this.#database.runTransaction(async (transaction) => {
            const {manager} = transaction;
            const user = await manager.findOneOrFail(UserEntity, {where: {userId}, lock: {mode: 'pessimistic_read'}});
            if (user.deactivatedTs !== null) {
                throw new MatrixError(403, 'M_USER_DEACTIVATED', 'The account is deactivated');
            }

            await manager.createQueryBuilder().insert().into(DeviceEntity).
                values({userId, deviceId, displayName: deviceName, lastSeenTs: Date.now(), lastSeenIp: clientAddress}).
                orUpdate(['last_seen_ts', 'last_seen_ip'], ['user_id', 'device_id']).
                execute();
            await manager.upsert(AccessTokenEntity, {userId, deviceId, tokenHash: hashAccessToken(accessToken)}, ['userId', 'deviceId']);
            if (mayReplaceToken) {
                await publishSessionChange(transaction, userId);
            }
            return user;
        });
        if (mayReplaceToken) {
            this.#sessions.invalidateUser(userId);
        }
        return {userId, deviceId, accessToken, isAdmin};
    }
}
