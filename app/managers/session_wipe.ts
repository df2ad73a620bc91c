import {DATABASE_NAME} from '@database/database';
import {deleteEncryptionStore} from '@encryption/manager';
import {NOTIFICATION_SETTINGS_KEY} from '@notifications/settings';
import {ACCESS_TOKEN_KEY, CRYPTO_STORE_KEY, deleteSessionRecord, RECOVERY_KEY} from '@store/stored_session';

import type {RuntimeDependencies} from '@typings/runtime';
import type {Account} from '@typings/session';

/** Deletes everything that a closed session stored. The record goes last, and each step can be repeated. */
export async function wipeSessionData(dependencies: RuntimeDependencies, account: Account): Promise<void> {
    const {secureStore, settings, sqlite, cryptoHost, files} = dependencies;
    await secureStore.removeItem(ACCESS_TOKEN_KEY);
    await secureStore.removeItem(CRYPTO_STORE_KEY);
    await secureStore.removeItem(RECOVERY_KEY);
    await sqlite.deleteDatabase(DATABASE_NAME);
    await files.storage.deleteAllFiles();
    await deleteEncryptionStore(cryptoHost, account.deviceId);
    await settings.removeItem(NOTIFICATION_SETTINGS_KEY);
    await deleteSessionRecord(settings);
}
