import {EntitySchema} from 'typeorm';

import {referenceUser} from './accounts.ts';

export type KeyBackup = {
    backupId: number;
    userId: string;
    version: string;
    algorithm: string;
    authDataJson: string;
    keyCount: number;

    /** Increases whenever the stored keys change. Clients see it as `etag`. */
    revision: number;

    /** The row outlives its keys, because deleting a version twice succeeds while deleting an unknown one fails. */
    isDeleted: boolean;
};

export const KeyBackupEntity = new EntitySchema<KeyBackup>({
    name: 'KeyBackup',
    tableName: 'key_backups',
    columns: {
        backupId: {name: 'backup_id', type: 'bigint', primary: true, generated: 'increment'},
        userId: {name: 'user_id', type: 'text'},
        version: {type: 'text'},
        algorithm: {type: 'text'},
        authDataJson: {name: 'auth_data_json', type: 'text'},
        keyCount: {name: 'key_count', type: 'bigint'},
        revision: {type: 'bigint'},
        isDeleted: {name: 'is_deleted', type: 'boolean'},
    },
    indices: [{name: 'key_backups_version_idx', columns: ['userId', 'version'], unique: true}],
    foreignKeys: [referenceUser('key_backups_user_id_fkey')],
});

type BackupKey = {
    backupId: number;
    roomId: string;
    sessionId: string;
    isVerified: boolean;
    firstMessageIndex: number;
    forwardedCount: number;
    keyJson: string;
};

export const BackupKeyEntity = new EntitySchema<BackupKey>({
    name: 'BackupKey',
    tableName: 'backup_keys',
    columns: {
        backupId: {name: 'backup_id', type: 'bigint', primary: true},
        roomId: {name: 'room_id', type: 'text', collation: 'C', primary: true},
        sessionId: {name: 'session_id', type: 'text', collation: 'C', primary: true},
        isVerified: {name: 'is_verified', type: 'boolean'},
        firstMessageIndex: {name: 'first_message_index', type: 'bigint'},
        forwardedCount: {name: 'forwarded_count', type: 'bigint'},
        keyJson: {name: 'key_json', type: 'text'},
    },
    foreignKeys: [{
        name: 'backup_keys_backup_id_fkey',
        target: 'KeyBackup',
        columnNames: ['backupId'],
        referencedColumnNames: ['backupId'],
        onDelete: 'CASCADE',
    }],
});

export const KEY_BACKUP_ENTITIES = [KeyBackupEntity, BackupKeyEntity];
