import type {OutgoingRequest} from './messages.ts';
import type {RoomKeyId} from './types.ts';
import type {BasicEvent, JsonObject} from '@chancery/protocol/events';

/** The account data types of the secrets in secret storage. */
export const SecretName = {
    MasterKey: 'm.cross_signing.master',
    SelfSigningKey: 'm.cross_signing.self_signing',
    UserSigningKey: 'm.cross_signing.user_signing',
    BackupKey: 'm.megolm_backup.v1',
} as const;

export type OwnKeyStatus = {

    /** True if this device trusts the account's identity and is cross-signed by it. */
    isVerified: boolean;
    hasOtherVerifiedDevices: boolean;

    /** True if this device holds the three private cross-signing keys. */
    hasIdentityKeys: boolean;
    deviceCreatedTs: number;
};

/** The default key of an account's secret storage, and the account data events of its secrets. */
export type SecretStorage = {
    keyId: string;
    keyDescription: JsonObject;
    secrets: BasicEvent[];
};

export type SecretStorageAccess = {
    recoveryKey: string;
    storage: SecretStorage;
};

/** `missing_secrets`: the key is right, but the storage lacks the private keys of the current identity. */
export type IdentityImportResult = 'imported' | 'malformed_recovery_key' | 'wrong_recovery_key' | 'missing_secrets';

export type BackupVersion = {
    version: string;
    algorithm: string;
    publicKey?: string;
};

export type BackedUpKey = RoomKeyId & {
    ephemeral: string;
    mac: string;
    ciphertext: string;
};

export type RecoveryMethods = {
    getOwnKeyStatus: (params: null) => Promise<OwnKeyStatus>;

    /** Returns the signature upload for an unverified device that holds the identity's private keys, and otherwise null. */
    signOwnDevice: (params: null) => Promise<OutgoingRequest | null>;

    /** Queues a request to the account's other devices for each secret that this device lacks. */
    requestMissingSecrets: (params: null) => Promise<void>;

    /** Queues the backup key for the account's other verified devices, with which Olm sessions must exist. */
    pushBackupKey: (params: null) => Promise<void>;

    /** Returns the upload of a new identity, the same one until `commitIdentityReset`. The current identity stays in effect. */
    prepareIdentityReset: (params: null) => Promise<OutgoingRequest>;

    /** Stores the prepared identity and a new backup key, and returns the upload of this device's new signature. */
    commitIdentityReset: (params: null) => Promise<OutgoingRequest>;
    generateRecoveryKey: (params: null) => Promise<string>;

    /** Returns null unless this device holds every secret. */
    encryptSecrets: (recoveryKey: string) => Promise<SecretStorage | null>;
    importIdentityKeys: (access: SecretStorageAccess) => Promise<IdentityImportResult>;

    /** Returns the body of `POST /room_keys/version`, for the stored backup key or, if there is none, a new one. */
    describeNewBackup: (params: {shouldReplaceKey: boolean}) => Promise<{body: JsonObject; isNewKey: boolean}>;

    /** Starts using `backup` if its private key is stored, was sent by a verified own device, or is in secret storage. */
    activateBackup: (params: {backup: BackupVersion; access?: SecretStorageAccess}) => Promise<boolean>;

    /** Returns the next batch of room keys for the last activated backup, or null if there is none. */
    createBackupUpload: (params: null) => Promise<OutgoingRequest | null>;

    /** Skips the keys that the backup key does not decrypt. */
    importBackedUpKeys: (keys: BackedUpKey[]) => Promise<void>;
};
