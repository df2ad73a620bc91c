import {EntitySchema} from 'typeorm';

import {referenceDevice, referenceUser} from './accounts.ts';

export type CrossSigningUsage = 'master' | 'self_signing' | 'user_signing';

type DeviceRow = {userId: string; deviceId: string};
type PreKeyRow = DeviceRow & {algorithm: string; keyId: string; keyJson: string};

const DEVICE_COLUMNS = {
    userId: {name: 'user_id', type: 'text', primary: true},
    deviceId: {name: 'device_id', type: 'text', primary: true},
} as const;

export const DeviceKeysEntity = new EntitySchema<DeviceRow & {keyJson: string}>({
    name: 'DeviceKeys',
    tableName: 'device_keys',
    columns: {
        ...DEVICE_COLUMNS,
        keyJson: {name: 'key_json', type: 'text'},
    },
    foreignKeys: [referenceDevice('device_keys_user_id_device_id_fkey')],
});

export const OneTimeKeyEntity = new EntitySchema<PreKeyRow & {uploadOrder: number; claimedTs: number | null}>({
    name: 'OneTimeKey',
    tableName: 'one_time_keys',
    columns: {
        ...DEVICE_COLUMNS,
        keyId: {name: 'key_id', type: 'text', primary: true},
        algorithm: {type: 'text'},
        keyJson: {name: 'key_json', type: 'text'},
        uploadOrder: {name: 'upload_order', type: 'bigint', generated: 'increment'},
        claimedTs: {name: 'claimed_ts', type: 'bigint', nullable: true},
    },
    indices: [
        {name: 'one_time_keys_unclaimed_idx', columns: ['userId', 'deviceId', 'algorithm', 'uploadOrder'], where: 'claimed_ts IS NULL'},
        {name: 'one_time_keys_claimed_idx', columns: ['claimedTs'], where: 'claimed_ts IS NOT NULL'},
    ],
    foreignKeys: [referenceDevice('one_time_keys_user_id_device_id_fkey')],
});

export const FallbackKeyEntity = new EntitySchema<PreKeyRow & {isUsed: boolean}>({
    name: 'FallbackKey',
    tableName: 'fallback_keys',
    columns: {
        ...DEVICE_COLUMNS,
        algorithm: {type: 'text', primary: true},
        keyId: {name: 'key_id', type: 'text'},
        keyJson: {name: 'key_json', type: 'text'},
        isUsed: {name: 'is_used', type: 'boolean'},
    },
    foreignKeys: [referenceDevice('fallback_keys_user_id_device_id_fkey')],
});

export const CrossSigningKeyEntity = new EntitySchema<{userId: string; usage: CrossSigningUsage; keyJson: string}>({
    name: 'CrossSigningKey',
    tableName: 'cross_signing_keys',
    columns: {
        userId: {name: 'user_id', type: 'text', primary: true},
        usage: {type: 'text', primary: true},
        keyJson: {name: 'key_json', type: 'text'},
    },
    foreignKeys: [referenceUser('cross_signing_keys_user_id_fkey')],
});

type UserSignature = {userId: string; targetUserId: string; targetKeyId: string; signingKeyId: string; signature: string};

/** The signature that `userId` has put on another user's master key. */
export const UserSignatureEntity = new EntitySchema<UserSignature>({
    name: 'UserSignature',
    tableName: 'user_signatures',
    columns: {
        userId: {name: 'user_id', type: 'text', primary: true},
        targetUserId: {name: 'target_user_id', type: 'text', primary: true},
        targetKeyId: {name: 'target_key_id', type: 'text'},
        signingKeyId: {name: 'signing_key_id', type: 'text'},
        signature: {type: 'text'},
    },
    foreignKeys: [referenceUser('user_signatures_user_id_fkey')],
});

/** The latest change of each device list. The user may belong to another server. */
const DeviceListChangeEntity = new EntitySchema<{userId: string; position: number}>({
    name: 'DeviceListChange',
    tableName: 'device_list_changes',
    columns: {
        userId: {name: 'user_id', type: 'text', primary: true},
        position: {type: 'bigint'},
    },
    indices: [{name: 'device_list_changes_position_idx', columns: ['position']}],
});

const ToDeviceMessageEntity = new EntitySchema<DeviceRow & {position: number; eventJson: string}>({
    name: 'ToDeviceMessage',
    tableName: 'to_device_messages',
    columns: {
        ...DEVICE_COLUMNS,
        position: {type: 'bigint', primary: true},
        eventJson: {name: 'event_json', type: 'text'},
    },
    foreignKeys: [referenceDevice('to_device_messages_user_id_device_id_fkey')],
});

export const ToDeviceTransactionEntity = new EntitySchema<DeviceRow & {eventType: string; txnId: string; createdTs: number}>({
    name: 'ToDeviceTransaction',
    tableName: 'to_device_transactions',
    columns: {
        ...DEVICE_COLUMNS,
        eventType: {name: 'event_type', type: 'text', primary: true},
        txnId: {name: 'txn_id', type: 'text', primary: true},
        createdTs: {name: 'created_ts', type: 'bigint'},
    },
    indices: [{name: 'to_device_transactions_created_idx', columns: ['createdTs']}],
    foreignKeys: [referenceDevice('to_device_transactions_user_id_device_id_fkey')],
});

export const KEY_ENTITIES = [
    DeviceKeysEntity,
    OneTimeKeyEntity,
    FallbackKeyEntity,
    CrossSigningKeyEntity,
    UserSignatureEntity,
    DeviceListChangeEntity,
    ToDeviceMessageEntity,
    ToDeviceTransactionEntity,
];
