import type {OwnKeyStatus} from '@chancery/crypto-engine/recovery_messages';

/** `incomplete`: the recovery key verifies a device, but does not open the key backup. */
export type RecoveryStatus = 'missing' | 'incomplete' | 'set_up';

export type TrustState = OwnKeyStatus & {recovery: RecoveryStatus};

/** `key_required`: the server has a backup whose key this device lacks. `off`: it has none. */
export type BackupState = {status: 'active'; version: string} | {status: 'key_required' | 'off'};

/** Counts room keys. */
export type RestoreProgress = {
    completedCount: number;
    totalCount: number;
};
