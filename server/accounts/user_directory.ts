/**
 * Searches the organisation's active accounts.
 *
 * `user_search_terms` holds the folded words of each username and display name under the "C" collation, so a prefix is a range
 * of a B-tree index and no PostgreSQL extension is needed. A user matches when every word of the query is a prefix of one of
 * their terms. The longest word drives the scan, in index order, which puts exact matches first and stops at the limit.
 */
import {UserSearchTermEntity} from '#database/entities/accounts';
import {buildUserId, isValidLocalUsername} from '@chancery/protocol/identifiers';

import {buildSearchTerms, splitSearchWords} from './search_terms.ts';

import type {Database} from '#database/database';
import type {SqlExecutor} from '#database/sql';
import type {Settings} from '#settings/schema';

const MAX_QUERY_WORDS = 6;
const IS_LISTED_SQL = 'deactivated_ts IS NULL';

type UserRow = {
    user_id: string;
    display_name: string | null;
    avatar_url: string | null;
};

type SearchResponse = {
    limited: boolean;
    results: Array<{user_id: string; display_name?: string; avatar_url?: string}>;
};

export async function indexInDirectory(transaction: SqlExecutor, userId: string, displayName: string | null): Promise<void> {
    const terms = buildSearchTerms(userId.slice(1, userId.indexOf(':')), displayName ?? '');
    await transaction.manager.delete(UserSearchTermEntity, {userId});
    await transaction.query('INSERT INTO user_search_terms (user_id, term) SELECT $1, unnest($2::text[])', [userId, terms]);
}

/** `$1` is the row limit, and the following `wordCount` parameters are `LIKE` patterns. */
function buildSearchStatement(wordCount: number, condition: string): string {
    const otherWordConditions = Array.from({length: wordCount - 1}, (_value, index) => (
        `AND EXISTS (SELECT FROM user_search_terms WHERE user_id = candidate.user_id AND term LIKE $${index + 3})`
    ));
    return `
        SELECT user_id, display_name, avatar_url
        FROM (
            SELECT user_id, term FROM user_search_terms AS candidate
            WHERE term LIKE $2
                AND NOT EXISTS (SELECT FROM user_search_terms WHERE user_id = candidate.user_id AND term LIKE $2 AND term < candidate.term)
                ${otherWordConditions.join(' ')}
                AND (SELECT ${condition} FROM users WHERE user_id = candidate.user_id)
            ORDER BY term, user_id
            LIMIT $1
        ) AS matches JOIN users USING (user_id)
        ORDER BY term, user_id
    `;
}

/** `condition` is a constant SQL expression over the columns of `users`. */
export async function findUsersByWords(database: SqlExecutor, text: string, {limit, condition}: {limit: number; condition: string}) {
    const words = [...new Set(splitSearchWords(text))].sort((left, right) => right.length - left.length).slice(0, MAX_QUERY_WORDS);
    if (words.length === 0) {
        return [];
    }
    return database.query<UserRow>(buildSearchStatement(words.length, condition), [limit, ...words.map((word) => `${word}%`)]);
}

export class UserDirectory {
    readonly #database: Database;
    readonly #serverName: string;

    constructor({database, settings}: {database: Database; settings: Settings}) {
        this.#database = database;
        this.#serverName = settings.serverName;
    }

    /** `searchTerm` is part of a name, or the start of a user ID. The user with exactly that username comes first. */
    async searchUsers(searchTerm: string, limit: number): Promise<SearchResponse> {
        const text = searchTerm.trim().toLowerCase();
        const [, name = text, serverNamePrefix = ''] = /^@?([^:\s]*)(?::(\S*))?$/.exec(text) ?? [];
        if (!this.#serverName.startsWith(serverNamePrefix)) {
            return {limited: false, results: []};
        }

        const matches = await Promise.all([
            this.#findByUsername(name),
            findUsersByWords(this.#database, name, {limit: limit + 1, condition: IS_LISTED_SQL}),
        ]);
        const users = [...new Map(matches.flat().map((row) => [row.user_id, row])).values()];
        return {
            limited: users.length > limit,
            results: users.slice(0, limit).map((user) => ({
                user_id: user.user_id,
                display_name: user.display_name ?? undefined,
                avatar_url: user.avatar_url ?? undefined,
            })),
        };
    }

    async #findByUsername(username: string): Promise<UserRow[]> {
        if (!isValidLocalUsername(username)) {
            return [];
        }
        return this.#database.query<UserRow>(
            `SELECT user_id, display_name, avatar_url FROM users WHERE user_id = $1 AND ${IS_LISTED_SQL}`,
            [buildUserId(username, this.#serverName)],
        );
    }
}
