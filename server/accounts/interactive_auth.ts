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
import type {AuthChallenge} from '#database/entities/accounts';
import type {DeviceAddress} from './session.ts';

const CHALLENGE_LIFETIME_MS = 900_000;

/** The `auth` field of a request. matrix-js-sdk sends null to ask for a challenge. */
export const authDataSchema = z.looseObject({type: z.string().nullish(), session: identifierSchema.nullish()}).nullish();

type AuthData = NonNullable<z.output<typeof authDataSchema>>;
type Operation = [name: string, ...operationArguments: string[]];
type ChallengeScope = DeviceAddress & {operationName: string; operationHash: string};

export type StageAttempt = {
    userId: string;
    auth: AuthData;
    clientAddress: string;
};

export type AuthStage = {
    type: string;
    isAvailable: (userId: string) => Promise<boolean>;

    /** Absent from a stage that is completed in a browser, through `completeChallenge`. */
    verifyAttempt?: (attempt: StageAttempt) => Promise<boolean>;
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

    /** Rejects with `AuthChallengeError` unless `auth` completes a stage. */
    async confirmOperation({session: {userId, deviceId}, auth, clientAddress}: AuthRequest, operation: Operation): Promise<void> {
        const stages = await this.#listAvailableStages(userId);
        const operationHash = hash('sha256', JSON.stringify(operation), 'base64url');
        const scope = {userId, deviceId, operationName: operation[0], operationHash};
        const challengeId = auth?.session ?? await this.#createChallenge(scope);
        const challenge = await this.findChallenge(challengeId, scope);
        if (challenge && !challenge.isCompleted) {
            if (!auth?.type) {
                throw new AuthChallengeError(challengeId, stages);
            }
            const stage = stages.find(({type}) => type === auth.type);
            if (!await stage?.verifyAttempt?.({userId, auth, clientAddress})) {
                throw new AuthChallengeError(challengeId, stages, 'The credentials are not valid');
            }
        }
        if (!challenge || !await this.#consumeChallenge(challengeId)) {
            throw new AuthChallengeError(await this.#createChallenge(scope), stages, 'The authentication session is not valid');
        }
    }

    findChallenge(challengeId: string, scope?: ChallengeScope): Promise<AuthChallenge | null> {
        return this.#database.manager.findOneBy(AuthChallengeEntity, {...scope, challengeId, expiresTs: MoreThan(Date.now())});
    }

    /** The caller has authenticated the user of the challenge. Resolves to false if the challenge has expired. */
    async completeChallenge(challengeId: string): Promise<boolean> {
        const criteria = {challengeId, expiresTs: MoreThan(Date.now())};
        return (await this.#database.manager.update(AuthChallengeEntity, criteria, {isCompleted: true})).affected === 1;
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
        const expiresTs = Date.now() + CHALLENGE_LIFETIME_MS;
        await this.#database.manager.insert(AuthChallengeEntity, {...scope, challengeId, isCompleted: false, expiresTs});
        return challengeId;
    }

    async #consumeChallenge(challengeId: string): Promise<boolean> {
        const {affected} = await this.#database.manager.delete(AuthChallengeEntity, {challengeId});
        return affected === 1;
    }
}
