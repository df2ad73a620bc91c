import {z} from 'zod';

import {UserEntity} from '#database/entities/accounts';
import {MAX_PASSWORD_LENGTH, textSchema} from '@chancery/protocol/account_api';
import {buildUserId} from '@chancery/protocol/identifiers';
import {MAX_IDENTIFIER_BYTES} from '@chancery/protocol/limits';

import {verifyPassword} from './passwords.ts';

import type {Database} from '#database/database';
import type {RateLimiter} from '#rate_limits/rate_limiter';
import type {Settings} from '#settings/schema';
import type {AuthStage, StageAttempt} from './interactive_auth.ts';

export const PASSWORD_LOGIN_TYPE = 'm.login.password';

const loginNameSchema = textSchema.trim().toLowerCase().max(MAX_IDENTIFIER_BYTES);

export const passwordCredentialsSchema = z.object({
    identifier: z.discriminatedUnion('type', [
        z.object({type: z.literal('m.id.user'), user: loginNameSchema}),
        z.object({type: z.literal('m.id.thirdparty'), medium: z.literal('email'), address: loginNameSchema}),
    ]).optional(),

    /** The deprecated form of `identifier`. */
    user: loginNameSchema.optional(),
    password: z.string().max(MAX_PASSWORD_LENGTH),
});

type PasswordCredentials = z.output<typeof passwordCredentialsSchema>;
type AccountKey = {userId: string} | {email: string};

/** Checks passwords, at login and as a stage of user-interactive authentication. */
export class PasswordAuthenticator implements AuthStage {
    readonly type = PASSWORD_LOGIN_TYPE;
    readonly #database: Database;
    readonly #rateLimiter: RateLimiter;
    readonly #serverName: string;

    constructor({database, rateLimiter, settings}: {database: Database; rateLimiter: RateLimiter; settings: Settings}) {
        this.#database = database;
        this.#rateLimiter = rateLimiter;
        this.#serverName = settings.serverName;
    }

    /** Resolves to the user ID if the password is correct. An unknown account is handled exactly like a wrong password. */
    identifyUser(credentials: PasswordCredentials, clientAddress: string): Promise<string | undefined> {
        const accountKey = this.#parseAccountKey(credentials);
        const limitKey = JSON.stringify(accountKey);
        const checkPassword = async () => {
            const user = await this.#database.manager.findOneBy(UserEntity, accountKey);
            return await verifyPassword(credentials.password, user?.passwordHash ?? null) ? user?.userId : undefined;
        };

        // An address that has reached its own limit no longer counts against the account, so it cannot lock the owner out.
        return this.#rateLimiter.limitFailures('passwordFailure', `${clientAddress} ${limitKey}`, () => (
            this.#rateLimiter.limitFailures('accountPasswordFailure', limitKey, checkPassword)
        ));
    }

    async isAvailable(userId: string): Promise<boolean> {
        const {passwordHash} = await this.#database.manager.findOneByOrFail(UserEntity, {userId});
        return passwordHash !== null;
    }

    async verifyAttempt({userId, auth, clientAddress}: StageAttempt): Promise<boolean> {
        const {data: credentials} = passwordCredentialsSchema.safeParse({user: userId, ...auth});
        return credentials !== undefined && await this.identifyUser(credentials, clientAddress) === userId;
    }

    /** Accepts `name`, `@name`, `name:server` and `@name:server`. */
    #parseAccountKey({identifier, user = ''}: PasswordCredentials): AccountKey {
        if (identifier?.type === 'm.id.thirdparty') {
            return {email: identifier.address};
        }

        const name = (identifier?.user ?? user).replace(/\s/g, '').replace(/^@/, '');
        return {userId: name.includes(':') ? `@${name}` : buildUserId(name, this.#serverName)};
    }
}
