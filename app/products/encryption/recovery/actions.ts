import {runWithReauthentication} from '@actions/remote/reauthentication';
import {runAction} from '@actions/run_action';
import {putAccountData} from '@client/rest/users';
import {IDENTITY_RESET_TYPE} from '@encryption/history_sharing/missing_key_reasons';
import {AppError} from '@utils/errors';

import type {Session} from '@typings/session';
import type {ActionResult} from '@utils/errors';

/** The key has no effect until `saveRecoveryKey`. */
export function generateRecoveryKey({encryption: {services: {engine}}}: Session): Promise<ActionResult<string>> {
    return runAction(async () => {
        if (!(await engine.call('getOwnKeyStatus', null)).hasIdentityKeys) {
            throw new AppError('missing_identity_keys', 'A recovery key needs the private cross-signing keys');
        }
        return engine.call('generateRecoveryKey', null);
    });
}

export function saveRecoveryKey({recovery}: Session, recoveryKey: string): Promise<ActionResult> {
    return runAction(() => recovery.saveRecoveryKey(recoveryKey));
}

export function verifyWithRecoveryKey({recovery}: Session, recoveryKey: string): Promise<ActionResult> {
    return runAction(() => recovery.verifyWithRecoveryKey(recoveryKey));
}

/** Replaces the account's identity, and deletes its backup and recovery key. Nothing changes unless the person authenticates. */
export function resetIdentity(session: Session): Promise<ActionResult> {
    return runAction(async () => {
        const {account, client, encryption, recovery} = session;
        await encryption.publishKeys();
        const {method, path, body} = await encryption.services.engine.call('prepareIdentityReset', null);
        await runWithReauthentication(session, (auth) => client.request(method, path, {...body, auth}));
        await putAccountData(client, account.userId, IDENTITY_RESET_TYPE, {ts: Date.now()});
        await recovery.completeIdentityReset();
    });
}

/** Call before signing out. Fails offline, because the server may hold room keys that were sent only to this device. */
export function finishBackup({recovery, store}: Session): Promise<ActionResult> {
    return runAction(async () => {
        const {connectionState, trust} = store.getState();
        const isBackupReadableLater = trust?.isVerified && (trust.recovery === 'set_up' || trust.hasOtherVerifiedDevices);
        if (!isBackupReadableLater) {
            return;
        }
        if (connectionState === 'offline') {
            throw new AppError('unreachable', 'The key backup cannot be finished offline');
        }
        await recovery.finishBackup();
    });
}
