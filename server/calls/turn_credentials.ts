import {createHmac} from 'node:crypto';

import {RELAY_ONLY_FIELD} from '@chancery/protocol/calls';
import {MatrixError} from '@chancery/protocol/errors';

import type {Settings} from '#settings/schema';
import type {TurnCredentials} from '@chancery/protocol/calls';

const LIFETIME_SECONDS = 3_600;

/** Returns credentials for coturn's `use-auth-secret` mode, in which the username carries its own expiry time. */
export function createTurnCredentials({uris, secret, isRelayOnly}: Settings['turn'], userId: string): TurnCredentials {
    if (uris === undefined || secret === undefined) {
        throw new MatrixError(404, 'M_NOT_FOUND', 'This server has no TURN server');
    }

    const username = `${Math.floor(Date.now() / 1_000) + LIFETIME_SECONDS}:${userId}`;
    const password = createHmac('sha1', secret).update(username).digest('base64');
    return {uris, username, password, ttl: LIFETIME_SECONDS, [RELAY_ONLY_FIELD]: isRelayOnly};
}
