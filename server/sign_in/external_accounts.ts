import {IsNull} from 'typeorm';

import {UserEntity} from '#database/entities/accounts';
import {ExternalIdentityEntity} from '#database/entities/sign_in';
import {isLastAdministrator, updateAdminFlag} from '#organisation/administrators';
import {MatrixError} from '@chancery/protocol/errors';
import {SignInErrcode} from '@chancery/protocol/sign_in_api';

import {deriveUsername} from './usernames.ts';

import type {Users} from '#accounts/users';
import type {Database} from '#database/database';
import type {Stream} from '#stream/stream';
import type {StreamTransaction} from '#stream/types';
import type {ExternalProfile, IdentityProvider} from './providers/types.ts';

type Dependencies = {
    database: Database;
    stream: Stream;
    users: Users;
};

export function assertProfileIsAllowed(profile: ExternalProfile): void {
    if (!profile.isAllowed) {
        throw new MatrixError(403, SignInErrcode.Denied, 'The user is in none of the groups that may sign in');
    }
}

/** The last administrator keeps the flag, and a deactivated account never gains it. */
async function applyAdminGroups(transaction: StreamTransaction, userId: string, {isAdmin}: ExternalProfile): Promise<void> {
    const isActive = await transaction.manager.existsBy(UserEntity, {userId, deactivatedTs: IsNull()});
    if (isAdmin !== undefined && isActive && !await isLastAdministrator(transaction, userId)) {
        await updateAdminFlag(transaction, {source: 'provider'}, userId, isAdmin);
    }
}

/** The accounts that belong to identity providers. Only issuer and subject select an account, never a name or an address. */
export class ExternalAccounts {
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    /** Resolves to the user ID of `profile`. The first call creates the account; later ones update its address and admin flag. */
    async resolveAccount({issuer}: Pick<IdentityProvider, 'issuer'>, profile: ExternalProfile): Promise<string> {
        assertProfileIsAllowed(profile);
        const identityKey = {issuer, subject: profile.subject};

        // Stream writes are serialised across processes, so concurrent first sign-ins create one account.
        return this.#dependencies.stream.write(async (transaction) => {
            const {manager} = transaction;
            const isEmailFree = profile.email !== undefined && !await manager.existsBy(UserEntity, {email: profile.email});
            const email = isEmailFree ? profile.email : undefined;
            const identity = await manager.findOneBy(ExternalIdentityEntity, identityKey);
            if (!identity) {
                const baseName = deriveUsername([profile.username, profile.email, profile.displayName]);
                const username = await this.#dependencies.users.findFreeUsername(transaction, baseName);
                const account = {username, displayName: profile.displayName, email};
                const userId = await this.#dependencies.users.insertUser(transaction, account);
                await manager.insert(ExternalIdentityEntity, {...identityKey, userId});
                await applyAdminGroups(transaction, userId, profile);
                return userId;
            }

            if (email !== undefined) {
                await manager.update(UserEntity, {userId: identity.userId}, {email});
            }
            await applyAdminGroups(transaction, identity.userId, profile);
            return identity.userId;
        });
    }

    isExternal(userId: string): Promise<boolean> {
        return this.#dependencies.database.manager.existsBy(ExternalIdentityEntity, {userId});
    }

    /** Resolves to undefined unless one of `providers` owns the account. */
    async findIdentity<Provider extends IdentityProvider>(userId: string, providers: Provider[]) {
        const identity = await this.#dependencies.database.manager.findOneBy(ExternalIdentityEntity, {userId});
        const provider = providers.find(({issuer}) => issuer === identity?.issuer);
        return identity && provider ? {provider, subject: identity.subject} : undefined;
    }
}
