import {BackupKeyEntity} from '#database/entities/key_backups';
import {prepareStatement} from '#database/sql';
import {MatrixError} from '@chancery/protocol/errors';

import {loadBackup} from './backup_versions.ts';
import {streamBackupJson, streamRoomJson} from './key_export.ts';

import type {Database} from '#database/database';
import type {BackupSelector, BackupState} from './backup_versions.ts';
import type {KeysByRoom} from './schemas.ts';

type KeyAddress = {roomId: string; sessionId: string};

/** Writers lock the row of their backup first, so that they take turns and cannot deadlock on its keys. */
const WRITE_LOCK = {mode: 'pessimistic_write'} as const;
const RETURNING_STATE = 'RETURNING revision::text AS etag, key_count AS count';

/** The better key is the verified one, then the one with the lower index, then the one forwarded less. `xmax` is 0 in an inserted row. */
const UPSERT_KEYS = prepareStatement(`
    WITH written AS (
        INSERT INTO backup_keys AS stored (backup_id, room_id, session_id, is_verified, first_message_index, forwarded_count, key_json)
        SELECT $1, * FROM unnest($2::text[], $3::text[], $4::boolean[], $5::bigint[], $6::bigint[], $7::text[])
        ON CONFLICT (backup_id, room_id, session_id) DO UPDATE
        SET is_verified = excluded.is_verified, first_message_index = excluded.first_message_index,
            forwarded_count = excluded.forwarded_count, key_json = excluded.key_json
        WHERE (NOT excluded.is_verified, excluded.first_message_index, excluded.forwarded_count)
            < (NOT stored.is_verified, stored.first_message_index, stored.forwarded_count)
        RETURNING xmax = 0 AS is_inserted
    )
    UPDATE key_backups
    SET key_count = key_count + (SELECT count(*) FROM written WHERE is_inserted), revision = revision + (SELECT count(*) FROM written)
    WHERE backup_id = $1 ${RETURNING_STATE}`);

const DELETE_KEYS = `
    WITH deleted AS (
        DELETE FROM backup_keys
        WHERE backup_id = $1 AND ($2::text IS NULL OR room_id = $2) AND ($3::text IS NULL OR session_id = $3)
        RETURNING 1
    )
    UPDATE key_backups
    SET key_count = key_count - (SELECT count(*) FROM deleted), revision = revision + (SELECT count(*) FROM deleted)
    WHERE backup_id = $1 ${RETURNING_STATE}`;

function buildKeyColumns(keysByRoom: KeysByRoom): unknown[][] {
    const rows = [...keysByRoom].flatMap(([roomId, {sessions}]) => [...sessions].map(([sessionId, key]) => ({roomId, sessionId, key})));
    return [
        rows.map(({roomId}) => roomId),
        rows.map(({sessionId}) => sessionId),
        rows.map(({key}) => key.is_verified),
        rows.map(({key}) => key.first_message_index),
        rows.map(({key}) => key.forwarded_count),
        rows.map(({key}) => JSON.stringify(key)),
    ];
}

export class BackupKeys {
    readonly #database: Database;

    constructor({database}: {database: Database}) {
        this.#database = database;
    }

    /** Only the current backup accepts keys. A stored key is replaced only by a better one. */
    storeKeys({userId, version}: Required<BackupSelector>, keysByRoom: KeysByRoom): Promise<BackupState> {
        const columns = buildKeyColumns(keysByRoom);
        return this.#database.runTransaction(async (transaction) => {
            const current = await loadBackup(transaction.manager, {userId}, WRITE_LOCK);
            if (current.version !== version) {
                const fields = {current_version: current.version};
                throw new MatrixError(403, 'M_WRONG_ROOM_KEYS_VERSION', `Version ${version} is not the current key backup`, fields);
            }

            const [state] = await transaction.query<BackupState>(UPSERT_KEYS, [current.backupId, ...columns]);
            return state as BackupState;
        });
    }

    /** Deletes one key, the keys of one room, or all keys. */
    deleteKeys(selector: Required<BackupSelector>, {roomId, sessionId}: Partial<KeyAddress>): Promise<BackupState> {
        return this.#database.runTransaction(async (transaction) => {
            const {backupId} = await loadBackup(transaction.manager, selector, WRITE_LOCK);
            const [state] = await transaction.query<BackupState>(DELETE_KEYS, [backupId, roomId, sessionId]);
            return state as BackupState;
        });
    }

    async getKeyJson(selector: BackupSelector, {roomId, sessionId}: KeyAddress): Promise<string> {
        const {manager} = this.#database;
        const {backupId} = await loadBackup(manager, selector);
        const key = await manager.findOneBy(BackupKeyEntity, {backupId, roomId, sessionId});
        if (!key) {
            throw new MatrixError(404, 'M_NOT_FOUND', `The backup has no key for session ${sessionId}`);
        }
        return key.keyJson;
    }

    async exportRoomKeys(selector: BackupSelector, roomId: string): Promise<AsyncIterable<string>> {
        const {backupId} = await loadBackup(this.#database.manager, selector);
        return streamRoomJson(this.#database, backupId, roomId);
    }

    async exportAllKeys(selector: BackupSelector): Promise<AsyncIterable<string>> {
        const {backupId} = await loadBackup(this.#database.manager, selector);
        return streamBackupJson(this.#database, backupId);
    }
}
