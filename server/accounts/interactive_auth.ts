/**
 * User-interactive authentication: a signed-in user confirms a sensitive operation by authenticating again.
 *
 * Each way of signing in contributes one `AuthStage`, and any one stage that is available to the account suffices. A challenge
 * (a "session" in Matrix) is stored in the database, so any process can complete it. It is valid once, for one device and one
 * operation.
 */
import {hash, randomUUID} from 'node:crypto';

import {MoreThan} from 'typeorm';
import {z} from 'zod';

import {AuthChallengeEntity} from '#database/entities/accounts';
import {MatrixError} from '@chancery/protocol/errors';
import {identifierSchema} from '@chancery/protocol/room_api';

import type {Database} from '#database/database';
import type {DeviceAddress} from './session.ts';

const CHALLENGE_LIFETIME_MS = 900_000;

/** The `auth` field of a request. matrix-js-sdk sends null to ask for a challenge. */
export const authDataSchema = z.looseObject({type: z.string().nullish(), session: identifierSchema.nullish()}).nullish();

type AuthData = NonNullable<z.output<typeof authDataSchema>>;
type ChallengeScope = DeviceAddress & {operationHash: string};

export type StageAttempt = {
    userId: string;
    auth: AuthData;
    clientAddress: string;
};

export type AuthStage = {
    type: string;
    isAvailable: (userId: string) => Promise<boolean>;
    verifyAttempt: (attempt: StageAttempt) => Promise<boolean>;
};

export type AuthRequest = {
    session: DeviceAddress;
    auth: AuthData | null | undefined;
    clientAddress: string;
};

/** A 401 that lists the available flows. It is not a `MatrixError`, because a first challenge has no `errcode`. */
export class AuthChallengeError extends Error {
    readonly body: object;

    constructor(challengeId: string, stages: AuthStage[], failure?: string) {
        super('The operation requires user-interactive authentication');
        this.body = {
            session: challengeId,
            flows: stages.map(({type}) => ({stages: [type]})),
            params: {},
            ...failure && {errcode: 'M_FORBIDDEN', error: failure},
        };
    }
}

export class InteractiveAuth {
    readonly #database: Database;
    readonly #stages: AuthStage[];

    constructor({database, stages}: {database: Database; stages: AuthStage[]}) {
        this.#database = database;
        this.#stages = stages;
    }

    /** Rejects with `AuthChallengeError` unless `auth` completes a stage. `operation` is the operation's name and arguments. */
    async confirmOperation({session: {userId, deviceId}, auth, clientAddress}: AuthRequest, operation: string[]): Promise<void> {
        const stages = await this.#listAvailableStages(userId);
        const scope = {userId, deviceId, operationHash: hash('sha256', JSON.stringify(operation), 'base64url')};
        const challengeId = auth?.session ?? await this.#createChallenge(scope);
        if (!auth?.type) {
            throw new AuthChallengeError(challengeId, stages);
        }

        const stage = stages.find(({type}) => type === auth.type);
        if (!await stage?.verifyAttempt({userId, auth, clientAddress})) {
            throw new AuthChallengeError(challengeId, stages, 'The credentials are not valid');
        }
        if (!await this.#consumeChallenge(challengeId, scope)) {
            throw new AuthChallengeError(await this.#createChallenge(scope), stages, 'The authentication session is not valid');
        }
    }

    async #listAvailableStages(userId: string): Promise<AuthStage[]> {
        const availability = await Promise.all(this.#stages.map((stage) => stage.isAvailable(userId)));
        if (!availability.includes(true)) {
            throw new MatrixError(403, 'M_FORBIDDEN', 'The account has no way to authenticate again');
        }
        return this.#stages.filter((_stage, index) => availability[index]);
    }

    async #createChallenge(scope: ChallengeScope): Promise<string> {
        const challengeId = randomUUID();
        await this.#database.manager.insert(AuthChallengeEntity, {...scope, challengeId, expiresTs: Date.now() + CHALLENGE_LIFETIME_MS});
        return challengeId;
    }

    async #consumeChallenge(challengeId: string, scope: ChallengeScope): Promise<boolean> {
        const criteria = {...scope, challengeId, expiresTs: MoreThan(Date.now())};
        const {affected} = await this.#database.manager.delete(AuthChallengeEntity, criteria);
        return affected === 1;
    }
}
