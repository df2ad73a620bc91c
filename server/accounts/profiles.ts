import {IsNull} from 'typeorm';

import {UserEntity} from '#database/entities/accounts';
import {MatrixError} from '@chancery/protocol/errors';
import {getServerName} from '@chancery/protocol/identifiers';

import {indexInDirectory} from './user_directory.ts';

import type {Database} from '#database/database';
import type {Settings} from '#settings/schema';
import type {Profile, Users} from './users.ts';

type Dependencies = {
    database: Database;
    settings: Settings;
    users: Users;
    fetchRemoteProfile: (userId: string) => Promise<Profile>;

    /** Copies the stored profile into the user's member event in each joined room. */
    updateMemberEvents: (userId: string) => Promise<void>;
};

export class Profiles {
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    getProfile(userId: string): Promise<Profile> {
        const {fetchRemoteProfile, settings} = this.#dependencies;
        return getServerName(userId) === settings.serverName ? this.getLocalProfile(userId) : fetchRemoteProfile(userId);
    }

    async getLocalProfile(userId: string): Promise<Profile> {
        const profile = (await this.#dependencies.users.getProfiles([userId])).get(userId);
        if (!profile) {
            throw new MatrixError(404, 'M_NOT_FOUND', `There is no profile for ${userId}`);
        }
        return profile;
    }

    /** A null `value` removes the field. Repeating an interrupted call completes it. */
    async setField(userId: string, field: keyof Profile, value: string | null): Promise<void> {
        const {database, updateMemberEvents} = this.#dependencies;
        await database.runTransaction(async (transaction) => {
            const changes = field === 'displayname' ? {displayName: value} : {avatarUrl: value};
            const {affected} = await transaction.manager.update(UserEntity, {userId, deactivatedTs: IsNull()}, changes);
            if (affected === 1 && field === 'displayname') {
                await indexInDirectory(transaction, userId, value);
            }
        });
        await updateMemberEvents(userId);
    }
}
