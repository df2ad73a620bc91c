import {hashToken} from '#utils/tokens';

import type {Database} from '#database/database';
import type {CacheProvider} from '@node-saml/node-saml';

const INSERT_ASSERTION = 'INSERT INTO saml_assertions (assertion_key, expires_ts) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING 1';

/**
 * Creates node-saml's store for one flow. The only request that a response may answer is `requestId`, which the flow's own row
 * stores and makes single-use. Assertion IDs are recorded in the database, so that every process refuses a replay.
 */
export function createSamlCache(database: Database, requestId: string): CacheProvider {
    const findRequest = (key: string | null) => Promise.resolve(key === requestId ? new Date().toISOString() : null);
    return {
        saveAsync: (_key, value) => Promise.resolve({value, createdAt: Date.now()}),
        getAsync: findRequest,
        removeAsync: findRequest,
        consumeAsync: findRequest,
        async saveIfAbsentAsync(key, _value, expiresAtMs) {
            const insertedRows = await database.query(INSERT_ASSERTION, [hashToken(key), expiresAtMs]);
            return insertedRows.length > 0;
        },
    };
}
