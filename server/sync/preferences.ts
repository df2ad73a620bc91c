import {hash} from 'node:crypto';

import {LRUCache} from 'lru-cache';

import {loadIgnoredUsers} from '#rooms/ignored_users';
import {EventType} from '@chancery/protocol/events';

import type {SyncDependencies, SyncRange} from './types.ts';
import type {PushRuleset} from '@chancery/protocol/push_rules';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

/** The account data that changes what a sync contains. */
export type Preferences = {
    ruleset: PushRuleset;
    ignoredUsers: ReadonlySet<string>;
    directRoomIds: ReadonlySet<unknown>;

    /** Changes whenever `ruleset` or `ignoredUsers` does. */
    rulesHash: string;
};

type CacheEntry = {preferences: Preferences; position: number; size: number};

export class PreferenceCache {
    readonly #dependencies: SyncDependencies;
    readonly #cache = new LRUCache<string, CacheEntry>({maxSize: MAX_CACHE_BYTES, sizeCalculation: ({size}) => size});

    constructor(dependencies: SyncDependencies) {
        this.#dependencies = dependencies;
        dependencies.stream.subscribe({onUpdate: () => undefined, onReset: () => this.#cache.clear()});
    }

    async getPreferences({feed, upTo}: SyncRange): Promise<Preferences> {
        const {userId} = feed;
        const entry = this.#cache.get(userId);
        if (entry && !feed.mayHaveChanged('account_data', entry.position)) {
            return entry.preferences;
        }

        const {accountData, database, pushRules} = this.#dependencies;
        const [ruleset, ignoredUsers, directRooms = {}] = await Promise.all([
            pushRules.getRuleset(userId),
            loadIgnoredUsers(database, userId),
            accountData.getContent({userId, type: EventType.Direct}),
        ]);
        const rulesJson = JSON.stringify([ruleset, [...ignoredUsers]]);
        const directRoomIds = new Set(Object.values(directRooms).flat());
        const preferences = {ruleset, ignoredUsers, directRoomIds, rulesHash: hash('sha256', rulesJson, 'base64url')};
        this.#cache.set(userId, {preferences, position: upTo, size: rulesJson.length + JSON.stringify(directRooms).length});
        return preferences;
    }
}
