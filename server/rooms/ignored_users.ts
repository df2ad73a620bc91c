import {LRUCache} from 'lru-cache';

import {prepareStatement} from '#database/sql';
import {isJsonObject} from '@chancery/protocol/events';

import type {SqlExecutor} from '#database/sql';
import type {Stream} from '#stream/stream';
import type {JsonObject} from '@chancery/protocol/events';

const MAX_CACHE_BYTES = 16 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 400;

const SELECT_IGNORE_LIST = prepareStatement(
    "SELECT content_json FROM account_data WHERE user_id = $1 AND room_id = '' AND type = 'm.ignored_user_list'",
);

export async function loadIgnoredUsers(database: SqlExecutor, userId: string): Promise<ReadonlySet<string>> {
    const [row] = await database.query<{content_json: string}>(SELECT_IGNORE_LIST, [userId]);
    const users = row && (JSON.parse(row.content_json) as JsonObject).ignored_users;
    return new Set(isJsonObject(users) ? Object.keys(users).filter((ignoredId) => ignoredId !== userId) : []);
}

/** State events are delivered whoever sent them, so that the client's copy of the room state stays complete. */
export function isIgnoredEvent(ignoredUsers: ReadonlySet<string>, event: {sender: string; state_key?: string}): boolean {
    return event.state_key === undefined && ignoredUsers.has(event.sender);
}

/** Users' ignore lists, behind a bounded cache that is never older than the stream's head. */
export class IgnoreLists {
    readonly #database: SqlExecutor;
    readonly #cache = new LRUCache<string, ReadonlySet<string>>({
        maxSize: MAX_CACHE_BYTES,
        sizeCalculation: (userIds) => JSON.stringify([...userIds]).length + ENTRY_OVERHEAD_BYTES,
    });

    #invalidationCount = 0;

    constructor({database, stream}: {database: SqlExecutor; stream: Stream}) {
        this.#database = database;
        stream.subscribe({
            onUpdate: ({changes}) => {
                for (const {key} of changes.filter(({kind}) => kind === 'account_data')) {
                    this.#invalidationCount++;
                    this.#cache.delete(key);
                }
            },
            onReset: () => {
                this.#invalidationCount++;
                this.#cache.clear();
            },
        });
    }

    async getIgnoredUsers(userId: string): Promise<ReadonlySet<string>> {
        return this.#cache.get(userId) ?? this.#loadIntoCache(userId);
    }

    async #loadIntoCache(userId: string): Promise<ReadonlySet<string>> {
        const invalidationCount = this.#invalidationCount;
        const ignoredUsers = await loadIgnoredUsers(this.#database, userId);

        // A list that was read while an invalidation arrived may already be stale, so it is not cached.
        if (invalidationCount === this.#invalidationCount) {
            this.#cache.set(userId, ignoredUsers);
        }
        return ignoredUsers;
    }
}
