import {IsNull, Not} from 'typeorm';
import {z} from 'zod';

import {verifyPassword} from '#accounts/passwords';
import {UserEntity} from '#database/entities/accounts';
import {MAX_PASSWORD_LENGTH, textSchema} from '@chancery/protocol/account_api';
import {buildUserId} from '@chancery/protocol/identifiers';
import {MAX_IDENTIFIER_BYTES} from '@chancery/protocol/limits';
import {LoginType} from '@chancery/protocol/sign_in_api';

import type {AuthStage, StageAttempt} from '#accounts/interactive_auth';
import type {Authentication} from '#accounts/logins';
import type {Database} from '#database/database';
import type {RateLimiter} from '#rate_limits/rate_limiter';
import type {Settings} from '#settings/schema';
import type {ExternalAccounts} from './external_accounts.ts';
import type {EntryKey, LdapDirectory} from './providers/ldap_directory.ts';
import type {Logger} from 'pino';

const loginNameSchema = textSchema.normalize('NFKC').trim().toLowerCase().max(MAX_IDENTIFIER_BYTES);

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

type Dependencies = {
    database: Database;
    settings: Settings;
    logger: Logger;
    rateLimiter: RateLimiter;
    ldapDirectories: LdapDirectory[];
    externalAccounts: ExternalAccounts;
};

type LoginName = {
    accountKey: {userId: string} | {email: string};

    /** The name to search directories for. A full user ID or an address names an existing account instead. */
    username?: string;
};

type DirectoryLookup = {directory: LdapDirectory; key: EntryKey};

/** Accepts `name`, `@name`, `name:server` and `@name:server`. */
function parseLoginName({identifier, user = ''}: PasswordCredentials, serverName: string): LoginName {
    if (identifier?.type === 'm.id.thirdparty') {
        return {accountKey: {email: identifier.address}};
    }

    const username = (identifier?.user ?? user).replace(/^@/, '');
    const name = username.replace(/\s/g, '');
    return name.includes(':') ? {accountKey: {userId: `@${name}`}} : {accountKey: {userId: buildUserId(name, serverName)}, username};
}

/** Checks a password against this server's accounts and then the LDAP directories, at login and in user-interactive authentication. */
export class PasswordAuthenticator implements AuthStage {
    readonly type = LoginType.Password;
    readonly isEnabled: boolean;
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.isEnabled = dependencies.settings.isPasswordLoginEnabled || dependencies.ldapDirectories.length > 0;
        this.#dependencies = dependencies;
    }

    /** Resolves to undefined unless the password is correct. An unknown account is handled exactly like a wrong password. */
    async identifyUser(credentials: PasswordCredentials, clientAddress: string): Promise<Authentication | undefined> {
        const {rateLimiter, settings} = this.#dependencies;
        const loginName = parseLoginName(credentials, settings.serverName);
        const limitKey = JSON.stringify(loginName.accountKey);

        // These are thrown only after the attempt has been counted. Otherwise a directory outage would lift the limit on guesses.
        const directoryErrors: unknown[] = [];
        const checkPassword = () => this.#checkPassword(loginName, credentials.password, directoryErrors);

        // An address that has reached its own limit no longer counts against the account, so it cannot lock the owner out.
        const authentication = await rateLimiter.limitFailures('passwordFailure', `${clientAddress} ${limitKey}`, () => (
            rateLimiter.limitFailures('accountPasswordFailure', limitKey, checkPassword)
        ));
        if (authentication === undefined && directoryErrors.length > 0) {
            throw directoryErrors[0];
        }
        return authentication;
    }

    async hasLocalPassword(userId: string): Promise<boolean> {
        const {database, settings} = this.#dependencies;
        return settings.isPasswordLoginEnabled && database.manager.existsBy(UserEntity, {userId, passwordHash: Not(IsNull())});
    }

    async isAvailable(userId: string): Promise<boolean> {
        return await this.hasLocalPassword(userId) || (await this.#listDirectoryLookups({userId})).length > 0;
    }

    async verifyAttempt({userId, auth, clientAddress}: StageAttempt): Promise<boolean> {
        const {data: credentials} = passwordCredentialsSchema.safeParse({user: userId, ...auth});
        return credentials !== undefined && (await this.identifyUser(credentials, clientAddress))?.userId === userId;
    }

    async #checkPassword(loginName: LoginName, password: string, directoryErrors: unknown[]): Promise<Authentication | undefined> {
        const {accountKey, username} = loginName;
        const {database, settings, logger, externalAccounts} = this.#dependencies;
        const user = await database.manager.findOneBy(UserEntity, accountKey);
        if (settings.isPasswordLoginEnabled && await verifyPassword(password, user?.passwordHash ?? null) && user?.passwordHash) {
            return {userId: user.userId, passwordHash: user.passwordHash};
        }

        for (const {directory, key} of await this.#listDirectoryLookups({username, userId: user?.userId})) {
            const profile = await directory.authenticateUser(key, password).catch((error: unknown) => {
                logger.warn({err: error, providerId: directory.id}, 'Cannot check a password against the directory');
                directoryErrors.push(error);
            });
            if (profile) {
                return {userId: await externalAccounts.resolveAccount(directory, profile)};
            }
        }
        return undefined;
    }

    async #listDirectoryLookups({username, userId}: {username?: string; userId?: string}): Promise<DirectoryLookup[]> {
        const {ldapDirectories, externalAccounts} = this.#dependencies;
        if (username) {
            return ldapDirectories.map((directory) => ({directory, key: {username}}));
        }

        const identity = userId === undefined ? undefined : await externalAccounts.findIdentity(userId, ldapDirectories);
        return identity ? [{directory: identity.provider, key: {subject: identity.subject}}] : [];
    }
}
