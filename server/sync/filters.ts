import {hash} from 'node:crypto';

import {LRUCache} from 'lru-cache';
import {z} from 'zod';

import {SyncFilterEntity} from '#database/entities/rooms';
import {eventFilterSchema, roomSelectionSchema} from '#rooms/history/event_filter';
import {MatrixError} from '@chancery/protocol/errors';

import type {Database} from '#database/database';

const MAX_CACHE_BYTES = 4 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 200;
const FILTER_ID_LENGTH = 20;
const MAX_EVENT_FIELDS = 100;
const MAX_FIELD_PATH_LENGTH = 255;

export const syncFilterSchema = z.object({
    event_fields: z.array(z.string().max(MAX_FIELD_PATH_LENGTH)).max(MAX_EVENT_FIELDS).nullish(),
    event_format: z.enum(['client', 'federation']).nullish(),
    account_data: eventFilterSchema.prefault({}),
    room: roomSelectionSchema.extend({
        include_leave: z.boolean().optional(),
        account_data: eventFilterSchema.prefault({}),
        ephemeral: eventFilterSchema.prefault({}),
        state: eventFilterSchema.prefault({}),
        timeline: eventFilterSchema.extend({unread_thread_notifications: z.boolean().optional()}).prefault({}),
    }).prefault({}),
});

export type SyncFilter = z.infer<typeof syncFilterSchema>;

type StoredFilter = {
    filter: SyncFilter;

    /** The definition as the client uploaded it. */
    json: string;
};

/** A filter's ID is a hash of its definition, so that clients which upload one at every start add no rows. */
export class SyncFilters {
    readonly #database: Database;
    readonly #cache = new LRUCache<string, StoredFilter>({
        maxSize: MAX_CACHE_BYTES,
        sizeCalculation: ({json}) => json.length + ENTRY_OVERHEAD_BYTES,
    });

    constructor({database}: {database: Database}) {
        this.#database = database;
    }

    /** `definition` must satisfy `syncFilterSchema`. Resolves to the filter's ID. */
    async saveFilter(userId: string, definition: unknown): Promise<string> {
        const json = JSON.stringify(definition);
        const filterId = hash('sha256', json, 'hex').slice(0, FILTER_ID_LENGTH);
        await this.#database.manager.upsert(SyncFilterEntity, {userId, filterId, json}, ['userId', 'filterId']);
        return filterId;
    }

    async getFilter(userId: string, filterId: string): Promise<StoredFilter> {
        const cacheKey = JSON.stringify([userId, filterId]);
        const storedFilter = this.#cache.get(cacheKey) ?? await this.#loadFilter(userId, filterId);
        this.#cache.set(cacheKey, storedFilter);
        return storedFilter;
    }

    async #loadFilter(userId: string, filterId: string): Promise<StoredFilter> {
        const row = await this.#database.manager.findOneBy(SyncFilterEntity, {userId, filterId});
        if (!row) {
            throw new MatrixError(404, 'M_NOT_FOUND', 'The user has no filter with that ID');
        }
        return {filter: syncFilterSchema.parse(JSON.parse(row.json)), json: row.json};
    }
}
