import {GLOBAL_ROOM_ID} from '@database/rows';
import {KeyBackup} from '@encryption/backup/key_backup';
import {KeyRestorer} from '@encryption/backup/key_restorer';
import {BundleImporter} from '@encryption/history_sharing/bundle_importer';
import {BundleSender} from '@encryption/history_sharing/bundle_sender';
import {createOnlineTask, createSessionTask} from '@managers/session_task';
import {reuseIfEqual} from '@queries/live_query';
import {RECOVERY_KEY} from '@store/stored_session';
import {AppError} from '@utils/errors';

import {clearSecretStorage, fetchSecretStorage, readRecoveryStatus, replaceSecretStorage} from './secret_storage';

import type {KeyInbox} from '@managers/key_inbox';
import type {KeyValueStore} from '@typings/platform/key_value_store';
import type {SessionContext} from '@typings/session';

/** Owns the account's secrets on this device: the trust state, the recovery key, the key backup and history sharing. */
export class RecoveryManager {
    private readonly session: SessionContext;
    private readonly secureStore: KeyValueStore;
    private readonly keyInbox: KeyInbox;
    private readonly backup: KeyBackup;
    private readonly bundleSender: BundleSender;
    private readonly bundleImporter: BundleImporter;
    private hasRequestedSecrets = false;

    constructor(session: SessionContext, secureStore: KeyValueStore, keyInbox: KeyInbox) {
        this.session = session;
        this.secureStore = secureStore;
        this.keyInbox = keyInbox;
        this.backup = new KeyBackup(session, () => secureStore.getItem(RECOVERY_KEY));
        this.bundleSender = new BundleSender(session, this.backup, keyInbox);
        this.bundleImporter = new BundleImporter(session);
    }

    start(): void {
        const {account, database, encryption, signal, store} = this.session;
        const trustTask = createSessionTask('Reading the trust state', signal, () => this.updateTrust());
        const secretsTask = createOnlineTask('Checking the key backup', this.session, () => this.reconcileSecrets());
        const requestUpdate = () => {
            trustTask.requestImmediateRun();
            secretsTask.requestRun();
        };

        encryption.services.subscribe(({userIds, hasNewSecret}) => {
            if (hasNewSecret || userIds.includes(account.userId)) {
                requestUpdate();
            }
        });
        database.subscribe((changes) => {
            if (changes.getRoomIds(['account_data']).has(GLOBAL_ROOM_ID)) {
                requestUpdate();
            }
        });
        store.subscribe((state, previousState) => {
            if (state.isInitialSyncDone !== previousState.isInitialSyncDone) {
                requestUpdate();
            }
        });

        trustTask.requestRun();
        this.backup.start();
        new KeyRestorer(this.session, this.backup).start();
        this.bundleSender.start();
        this.bundleImporter.start();
    }

    /** Call on both devices after a self-verification, and after importing a secrets bundle. */
    async exchangeSecrets(): Promise<void> {
        await this.session.encryption.services.keyExchange.queryOwnKeys();
        this.hasRequestedSecrets = false;
        await this.reconcileSecrets();
        await this.backup.pushKey();
    }

    async verifyWithRecoveryKey(recoveryKey: string): Promise<void> {
        const {engine, keyExchange} = this.session.encryption.services;
        const [storage] = await Promise.all([fetchSecretStorage(this.session), keyExchange.queryOwnKeys()]);
        if (!storage) {
            throw new AppError('recovery_not_set_up', 'The account has no default secret storage key');
        }
        const result = await engine.call('importIdentityKeys', {recoveryKey, storage});
        if (result !== 'imported') {
            throw new AppError(result, `Importing the identity keys failed with ${result}`);
        }

        await this.storeRecoveryKey(recoveryKey);
        await this.reconcileSecrets();
        if (this.session.store.getState().backup?.status === 'key_required') {
            throw new AppError('missing_backup_key', 'Secret storage lacks the key of the current backup');
        }
    }

    /** Replaces any previous recovery key, and a backup that this device cannot open. */
    async saveRecoveryKey(recoveryKey: string): Promise<void> {
        await this.backup.enable();
        const storage = await this.session.encryption.services.engine.call('encryptSecrets', recoveryKey);
        if (!storage) {
            throw new AppError('missing_identity_keys', 'This device lacks the private cross-signing keys');
        }
        await replaceSecretStorage(this.session, storage);
        await this.storeRecoveryKey(recoveryKey);
    }

    /** Call once the server has accepted the prepared identity. Until it is committed, the device stays unverified and can reset again. */
    async completeIdentityReset(): Promise<void> {
        const {account, encryption: {services: {engine, keyExchange, sender}}} = this.session;
        await clearSecretStorage(this.session);
        await this.secureStore.removeItem(RECOVERY_KEY);

        // An earlier key query that returned after the commit would bring back the previous identity.
        await keyExchange.queryOwnKeys();
        const signatureUpload = await this.backup.deleteVersionsBefore(() => engine.call('commitIdentityReset', null));
        await engine.call('pinIdentity', account.userId);
        await sender.sendRequest(signatureUpload);
        await keyExchange.queryOwnKeys();
        await this.reconcileSecrets();
    }

    /** Resolves once the server has everything that only this device holds. */
    async finishBackup(): Promise<void> {
        await this.keyInbox.drain();
        await this.bundleImporter.importOffers(['join', 'invite']).finally(() => this.backup.uploadKeys());
        await this.bundleSender.publishAllGrants();
    }

    /** A write after the session has closed would outlive the wipe. */
    private storeRecoveryKey(recoveryKey: string): Promise<void> {
        this.session.signal.throwIfAborted();
        return this.secureStore.setItem(RECOVERY_KEY, recoveryKey);
    }

    private async updateTrust(): Promise<void> {
        const {database, encryption, store} = this.session;
        if (!store.getState().isInitialSyncDone) {
            return;
        }

        await encryption.publishKeys();
        const recovery = await database.read(readRecoveryStatus);
        const keyStatus = await encryption.services.engine.call('getOwnKeyStatus', null);
        store.setState((state) => ({trust: reuseIfEqual(state.trust, {...keyStatus, recovery})}));
    }

    /** Brings this device as far as its secrets allow. Every step is repeatable, so it also finishes an interrupted flow. */
    private async reconcileSecrets(): Promise<void> {
        const {encryption, store} = this.session;
        const {engine, keyExchange, sender} = encryption.services;
        await encryption.publishKeys();
        const signatureUpload = await engine.call('signOwnDevice', null);
        if (signatureUpload) {
            await sender.sendRequest(signatureUpload);
            await keyExchange.queryOwnKeys();
        }
        await this.backup.checkVersion();
        await this.updateTrust();

        const {trust, backup} = store.getState();
        const lacksSecrets = trust?.isVerified === true && (!trust.hasIdentityKeys || backup?.status === 'key_required');
        if (lacksSecrets && !this.hasRequestedSecrets) {
            await engine.call('requestMissingSecrets', null);
            encryption.retryRequests();
        }
        this.hasRequestedSecrets = lacksSecrets;
    }
}
