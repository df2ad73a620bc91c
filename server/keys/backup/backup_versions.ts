import {randomUUID} from 'node:crypto';

import {BackupKeyEntity, KeyBackupEntity} from '#database/entities/key_backups';
import {MatrixError} from '@chancery/protocol/errors';

import type {Database} from '#database/database';
import type {KeyBackup} from '#database/entities/key_backups';
import type {BackupDefinition} from './schemas.ts';
import type {JsonObject} from '@chancery/protocol/events';
import type {EntityManager, FindOneOptions} from 'typeorm';

/** Without `version` it selects the current backup: the newest that is not deleted. */
export type BackupSelector = {userId: string; version?: string};
export type BackupState = {etag: string; count: number};
type BackupDescription = BackupDefinition & BackupState & {version: string};

class UnknownBackupError extends MatrixError {
    constructor(version?: string) {
        super(404, 'M_NOT_FOUND', version === undefined ? 'There is no key backup' : `There is no key backup with version ${version}`);
    }
}

export async function loadBackup(manager: EntityManager, selector: BackupSelector, lock?: FindOneOptions['lock']): Promise<KeyBackup> {
    const {userId, version} = selector;
    const where = {userId, isDeleted: false, ...version !== undefined && {version}};
    const backup = await manager.findOne(KeyBackupEntity, {where, order: {backupId: 'DESC'}, lock});
    if (!backup) {
        throw new UnknownBackupError(version);
    }
    return backup;
}

export class BackupVersions {
    readonly #database: Database;

    constructor({database}: {database: Database}) {
        this.#database = database;
    }

    /** The version is random, so that a restored database never gives a version that devices know to a different backup key. */
    async createVersion(userId: string, {algorithm, auth_data: authData}: BackupDefinition): Promise<string> {
        const backup = {userId, version: randomUUID(), algorithm, authDataJson: JSON.stringify(authData)};
        await this.#database.manager.insert(KeyBackupEntity, {...backup, keyCount: 0, revision: 0, isDeleted: false});
        return backup.version;
    }

    async describeVersion(selector: BackupSelector): Promise<BackupDescription> {
        const {version, algorithm, authDataJson, keyCount, revision} = await loadBackup(this.#database.manager, selector);
        return {version, algorithm, auth_data: JSON.parse(authDataJson) as JsonObject, count: keyCount, etag: String(revision)};
    }

    async updateVersion(selector: Required<BackupSelector>, definition: BackupDefinition): Promise<void> {
        const {manager} = this.#database;
        const {backupId, algorithm} = await loadBackup(manager, selector);
        if (definition.algorithm !== algorithm) {
            throw new MatrixError(400, 'M_INVALID_PARAM', `algorithm: Expected ${algorithm}, which cannot change`);
        }
        await manager.update(KeyBackupEntity, {backupId}, {authDataJson: JSON.stringify(definition.auth_data)});
    }

    deleteVersion({userId, version}: Required<BackupSelector>): Promise<void> {
        return this.#database.runTransaction(async ({manager}) => {
            const backup = await manager.findOneBy(KeyBackupEntity, {userId, version});
            if (!backup) {
                throw new UnknownBackupError(version);
            }

            // The update waits for the row lock of an upload in progress, so that its keys are deleted too.
            await manager.update(KeyBackupEntity, {backupId: backup.backupId}, {isDeleted: true, keyCount: 0});
            await manager.delete(BackupKeyEntity, {backupId: backup.backupId});
        });
    }
}
