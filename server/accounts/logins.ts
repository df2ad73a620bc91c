import {randomBytes, randomInt} from 'node:crypto';

import {prepareStatement} from '#database/sql';
import {MatrixError} from '@chancery/protocol/errors';

import {hashAccessToken} from './sessions.ts';

import type {Stream} from '#stream/stream';
import type {DeviceAddress} from './session.ts';

const ACCESS_TOKEN_BYTES = 32;
const DEVICE_ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const DEVICE_ID_LENGTH = 10;

const UPSERT_DEVICE_AND_TOKEN = prepareStatement(`
    WITH account AS (
        SELECT user_id, is_admin FROM users WHERE user_id = $1 AND deactivated_ts IS NULL
    ), device AS (
        INSERT INTO devices (user_id, device_id, display_name, last_seen_ts, last_seen_ip) SELECT user_id, $2, $3, $4, $5 FROM account
        ON CONFLICT (user_id, device_id) DO UPDATE SET last_seen_ts = excluded.last_seen_ts, last_seen_ip = excluded.last_seen_ip
    ), token AS (
        INSERT INTO access_tokens (user_id, device_id, token_hash) SELECT user_id, $2, $6 FROM account
        ON CONFLICT (user_id, device_id) DO UPDATE SET token_hash = excluded.token_hash
    )
    SELECT is_admin FROM account
`);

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
    readonly #stream: Stream;

    constructor({stream}: {stream: Stream}) {
        this.#stream = stream;
    }

    /** The caller has already verified the identity of `userId`. */
    async issueCredentials({userId, clientAddress, deviceId = generateDeviceId(), deviceName}: LoginRequest): Promise<Credentials> {
        const accessToken = `chy_${randomBytes(ACCESS_TOKEN_BYTES).toString('base64url')}`;
        const parameters = [userId, deviceId, deviceName, Date.now(), clientAddress, hashAccessToken(accessToken)];

        const [account] = await this.#stream.write((transaction) => {
            transaction.notify('session', userId);
            return transaction.query<{is_admin: boolean}>(UPSERT_DEVICE_AND_TOKEN, parameters);
        });
        if (!account) {
            throw new MatrixError(403, 'M_USER_DEACTIVATED', 'The account is deactivated');
        }
        return {userId, deviceId, accessToken, isAdmin: account.is_admin};
    }
}
