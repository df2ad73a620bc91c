import {UserEntity} from '#database/entities/accounts';
import {prepareStatement} from '#database/sql';
import {MatrixError} from '@chancery/protocol/errors';
import {GUEST_USERNAME_PREFIX} from '@chancery/protocol/guest_api';
import {buildUserId, isWithinIdentifierLimit} from '@chancery/protocol/identifiers';
import {MAX_IDENTIFIER_BYTES} from '@chancery/protocol/limits';

import {hashPassword} from './passwords.ts';
import {indexInDirectory} from './user_directory.ts';

import type {Database} from '#database/database';
import type {SqlExecutor} from '#database/sql';
import type {Settings} from '#settings/schema';
import type {CreateUserBody} from '@chancery/protocol/account_api';

const INSERT_USER = `
    INSERT INTO users (user_id, display_name, email, password_hash, is_admin, created_ts) VALUES ($1, $2, $3, $4, $5, $6)
    ON CONFLICT DO NOTHING
    RETURNING user_id
`;

const SELECT_PROFILES = prepareStatement(`
    SELECT user_id, json_strip_nulls(json_build_object('displayname', display_name, 'avatar_url', avatar_url)) AS profile
    FROM users
    WHERE user_id = ANY ($1) AND deactivated_ts IS NULL
`);

/** Unset fields are absent, so a profile can be spread into the content of a member event. */
export type Profile = {
    displayname?: string;
    avatar_url?: string;
};

type NewUser = Omit<CreateUserBody, 'password'> & {passwordHash?: string};
type InsertListener = (transaction: SqlExecutor, userId: string) => Promise<void>;

export class Users {
    readonly #database: Database;
    readonly #serverName: string;

    constructor({database, settings}: {database: Database; settings: Settings}) {
        this.#database = database;
        this.#serverName = settings.serverName;
    }

    /** Takes the output of `createUserBodySchema` and resolves to the new user ID. `onInsert` runs in the same transaction. */
    async createUser({password, ...account}: CreateUserBody, onInsert?: InsertListener): Promise<string> {
        if (account.username.startsWith(GUEST_USERNAME_PREFIX)) {
            throw new MatrixError(400, 'M_INVALID_USERNAME', `Usernames that start with ${GUEST_USERNAME_PREFIX} are reserved for guests`);
        }

        const passwordHash = password === undefined ? undefined : await hashPassword(password);
        return this.#database.runTransaction(async (transaction) => {
            const userId = await this.insertUser(transaction, {...account, passwordHash});
            await onInsert?.(transaction, userId);
            return userId;
        });
    }

    async insertUser(transaction: SqlExecutor, {username, displayName, email, passwordHash, admin = false}: NewUser): Promise<string> {
        const userId = buildUserId(username, this.#serverName);
        if (!isWithinIdentifierLimit(userId)) {
            throw new MatrixError(400, 'M_INVALID_USERNAME', `The user ID exceeds ${MAX_IDENTIFIER_BYTES} bytes`);
        }

        const name = displayName || username;
        const insertedRows = await transaction.query(INSERT_USER, [userId, name, email, passwordHash, admin, Date.now()]);
        if (insertedRows.length > 0) {
            await indexInDirectory(transaction, userId, name);
        } else if (await transaction.manager.existsBy(UserEntity, {userId})) {
            throw new MatrixError(400, 'M_USER_IN_USE', `The user ID ${userId} is already taken`);
        } else {
            throw new MatrixError(400, 'M_THREEPID_IN_USE', `The e-mail address ${email} belongs to another account`);
        }
        return userId;
    }

    /** Appends a number to `baseName` if it is taken. */
    async findFreeUsername({manager}: SqlExecutor, baseName: string): Promise<string> {
        let candidate = baseName;
        for (let suffix = 2; await manager.existsBy(UserEntity, {userId: buildUserId(candidate, this.#serverName)}); suffix++) {
            candidate = `${baseName}${suffix}`;
        }
        return candidate;
    }

    /** The result has an entry for each of `userIds` that is an active local account. */
    async getProfiles(userIds: string[]): Promise<Map<string, Profile>> {
        const rows = await this.#database.query<{user_id: string; profile: Profile}>(SELECT_PROFILES, [userIds]);
        return new Map(rows.map((row) => [row.user_id, row.profile]));
    }
}
