import {z} from 'zod';

import {FederationError} from '#federation/transport/errors';
import {ServerDeniedError} from '#organisation/policy';
import {MatrixError} from '@chancery/protocol/errors';

import type {RoomFederationDependencies} from './types.ts';

const MAX_CANDIDATE_SERVERS = 5;

/** For responses that hold the whole state of a room. */
export const ROOM_STATE_LIMITS = {timeoutMs: 180_000, maxResponseBytes: 128 * 1024 * 1024};

/** Events are validated one by one; see `checkEvents`. */
export const pduListSchema = z.array(z.unknown());

/** Runs `request` against the allowed servers among `serverNames` in turn. If all fail, a refusal is reported rather than an outage. */
export async function requestFromAnyServer<Result>(
    {policy, signingKey}: RoomFederationDependencies,
    serverNames: string[],
    request: (peerName: string) => Promise<Result>,
): Promise<Result> {
    const errors: FederationError[] = [];
    for (const peerName of (await policy.filterAllowedServers(serverNames)).slice(0, MAX_CANDIDATE_SERVERS)) {
        try {
            return await request(peerName);
        } catch (error) {
            if (!(error instanceof FederationError)) {
                throw error;
            }
            errors.push(error);
        }
    }

    const firstRemoteName = serverNames.find((serverName) => serverName !== signingKey.serverName);
    if (firstRemoteName === undefined) {
        throw new MatrixError(404, 'M_NOT_FOUND', 'No other server is known to be in the room');
    }
    throw errors.find(({status}) => status < 500) ?? errors[0] ?? new ServerDeniedError(firstRemoteName);
}
