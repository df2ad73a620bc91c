// Sync does not announce a replaced or deleted backup. A device checks the version whenever it connects, when secret
// storage or its secrets change, and when the server refuses an upload.
//
// A replacement is used only with its private key, and until then nothing is uploaded. A deleted backup is created again with
// the same key, unless `m.key_backup` account data turns backups off.

import {Mutex} from 'async-mutex';

import {MatrixError} from '@chancery/protocol/errors';
import {putAccountData} from '@client/rest/users';
import {clearBackupSecret, fetchSecretStorage} from '@encryption/recovery/secret_storage';
import {createOnlineTask} from '@managers/session_task';
import {readAccountData} from '@queries/account_data';
import {reuseIfEqual} from '@queries/live_query';
import {splitIntoChunks} from '@utils/chunks';

import {deleteBackup, getBackedUpKeys, getBackedUpRoomKeys, getCurrentBackup, postBackup} from './api';

import type {ServerBackup} from './api';
import type {RoomKeyId} from '@chancery/crypto-engine/types';
import type {BackupState} from '@encryption/recovery/types';
import type {SessionContext} from '@typings/session';

const PREFERENCE_TYPE = 'm.key_backup';

/** The number of single keys that are requested concurrently. */
export const KEY_FETCH_BATCH_SIZE = 20;

/** The engine serves one call at a time, so a larger import would delay sending. */
const KEY_IMPORT_BATCH_SIZE = 100;

function isStaleVersionError(error: unknown): boolean {
    return error instanceof MatrixError && ['M_WRONG_ROOM_KEYS_VERSION', 'M_NOT_FOUND'].includes(error.errcode);
}

export class KeyBackup {
    private readonly session: SessionContext;
    private readonly loadRecoveryKey: () => Promise<string | null>;
    private readonly mutex = new Mutex();

    constructor(session: SessionContext, loadRecoveryKey: () => Promise<string | null>) {
        this.session = session;
        this.loadRecoveryKey = loadRecoveryKey;
    }

    start(): void {
        const {encryption, store} = this.session;
        const uploadTask = createOnlineTask('Backing up room keys', this.session, () => this.uploadKeys());
        encryption.services.subscribe(({roomKeyIds}) => {
            if (roomKeyIds.length > 0) {
                uploadTask.requestRun();
            }
        });
        store.subscribe((state, previousState) => {
            if (state.backup !== previousState.backup) {
                uploadTask.requestImmediateRun();
            }
        });
    }

    /** Updates the backup state, creating a backup if the account has none. Resolves with the backup if it is active. */
    checkVersion(): Promise<ServerBackup | undefined> {
        return this.mutex.runExclusive(async () => {
            const backup = await getCurrentBackup(this.session.client);
            const preference = await this.session.database.read((reader) => readAccountData(reader, PREFERENCE_TYPE));
            const shouldCreate = !backup && preference?.enabled !== false && await this.canCreateVersion();
            return shouldCreate ? this.createVersion(false) : this.activateVersion(backup);
        });
    }

    /** Turns a backup that was turned off in another app back on, and replaces one that this device cannot open. */
    enable(): Promise<void> {
        const {account, client} = this.session;
        return this.mutex.runExclusive(async () => {
            const backup = await getCurrentBackup(client);
            if (!await this.activateVersion(backup) && await this.canCreateVersion()) {
                await putAccountData(client, account.userId, PREFERENCE_TYPE, {enabled: true});
                await this.createVersion(true);
            }
        });
    }

    /** Deletes every version and then runs `operation`, with no version created in between. */
    deleteVersionsBefore<Result>(operation: () => Promise<Result>): Promise<Result> {
        const {client} = this.session;
        return this.mutex.runExclusive(async () => {
            for (let backup = await getCurrentBackup(client); backup; backup = await getCurrentBackup(client)) {
                await deleteBackup(client, backup.version);
            }
            return operation();
        });
    }

    /** Resolves once the active backup, if there is one, has every room key of this device. */
    async uploadKeys(): Promise<void> {
        try {
            await this.uploadBatches();
        } catch (error) {
            if (!isStaleVersionError(error)) {
                throw error;
            }
            await this.checkVersion();
            await this.uploadBatches();
        }
    }

    async restoreKeys(keyIds: RoomKeyId[]): Promise<void> {
        const {client, encryption, store} = this.session;
        const {backup} = store.getState();
        if (backup?.status === 'active') {
            for (const batch of splitIntoChunks(keyIds, KEY_FETCH_BATCH_SIZE)) {
                await encryption.services.engine.call('importBackedUpKeys', await getBackedUpKeys(client, backup.version, batch));
            }
        }
    }

    async restoreRoom(roomId: string): Promise<void> {
        const {client, encryption, store} = this.session;
        const {backup} = store.getState();
        if (backup?.status === 'active') {
            for (const batch of splitIntoChunks(await getBackedUpRoomKeys(client, backup.version, roomId), KEY_IMPORT_BATCH_SIZE)) {
                await encryption.services.engine.call('importBackedUpKeys', batch);
            }
        }
    }

    /** Sends the key of the active backup to the other verified devices. One that holds an earlier key does not request it. */
    async pushKey(): Promise<void> {
        const {account, encryption, store} = this.session;
        if (store.getState().backup?.status === 'active') {
            await encryption.services.keyExchange.prepareRecipients([account.userId]);
            await encryption.services.engine.call('pushBackupKey', null);
            encryption.retryRequests();
        }
    }

    private async uploadBatches(): Promise<void> {
        let hasUploaded = true;
        while (hasUploaded) {
            hasUploaded = await this.mutex.runExclusive(() => this.uploadNextBatch());
        }
    }

    /** Before the first check of this run, it uses the version that an earlier run activated. */
    private async uploadNextBatch(): Promise<boolean> {
        const {engine, sender} = this.session.encryption.services;
        const {backup} = this.session.store.getState();
        const request = !backup || backup.status === 'active' ? await engine.call('createBackupUpload', null) : null;
        if (request) {
            await sender.sendRequest(request);
        }
        return request !== null;
    }

    /** A backup also disappears when another device resets the identity, so the identity is queried again first. */
    private async canCreateVersion(): Promise<boolean> {
        const {engine, keyExchange} = this.session.encryption.services;
        const hasIdentityKeys = async () => (await engine.call('getOwnKeyStatus', null)).hasIdentityKeys;
        if (!await hasIdentityKeys()) {
            return false;
        }
        await keyExchange.queryOwnKeys();
        return hasIdentityKeys();
    }

    private async createVersion(shouldReplaceKey: boolean): Promise<ServerBackup | undefined> {
        const {client, encryption} = this.session;
        const {body, isNewKey} = await encryption.services.engine.call('describeNewBackup', {shouldReplaceKey});
        if (isNewKey) {
            await clearBackupSecret(this.session);
        }
        await postBackup(client, body);
        const backup = await this.activateVersion(await getCurrentBackup(client));
        await this.pushKey();
        return backup;
    }

    private async activateVersion(backup: ServerBackup | undefined): Promise<ServerBackup | undefined> {
        if (backup && await this.authenticateVersion(backup)) {
            this.setState({status: 'active', version: backup.version});
            return backup;
        }
        this.setState({status: backup ? 'key_required' : 'off'});
        return undefined;
    }

    private async authenticateVersion(backup: ServerBackup): Promise<boolean> {
        const {engine} = this.session.encryption.services;
        if (await engine.call('activateBackup', {backup})) {
            return true;
        }

        const recoveryKey = await this.loadRecoveryKey();
        if (recoveryKey === null) {
            return false;
        }
        const storage = await fetchSecretStorage(this.session);
        return storage !== undefined && engine.call('activateBackup', {backup, access: {recoveryKey, storage}});
    }

    private setState(backup: BackupState): void {
        this.session.store.setState((state) => ({backup: reuseIfEqual(state.backup, backup)}));
    }
}
