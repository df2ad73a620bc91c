// The record of who is signed in is kept in the settings, and only the secrets in the secure store. The iOS keychain
// outlives the app, so a record kept there would resume a device whose keys an uninstall has deleted.

import type {KeyValueStore} from '@typings/platform/key_value_store';
import type {SignOutReason} from '@typings/runtime';
import type {Account} from '@typings/session';

export type SessionRecord = {
    account: Account;

    /** `suspended` keeps the data and the token. `wiping` is stored first, so that the next start finishes an interrupted wipe. */
    status: 'active' | 'suspended' | 'wiping';
    reason?: SignOutReason;

    /** A login on a suspended device revokes its stored token, even if the response is lost. That revocation must not wipe it. */
    hasUnansweredLogin?: boolean;
};

export const ACCESS_TOKEN_KEY = 'session.access_token';
export const CRYPTO_STORE_KEY = 'session.crypto_store_key';
export const RECOVERY_KEY = 'session.recovery_key';

const RECORD_KEY = 'session.record';

export async function readSessionRecord(settings: KeyValueStore): Promise<SessionRecord | undefined> {
    const text = await settings.getItem(RECORD_KEY);
    return text === null ? undefined : JSON.parse(text) as SessionRecord;
}

export function writeSessionRecord(settings: KeyValueStore, record: SessionRecord): Promise<void> {
    return settings.setItem(RECORD_KEY, JSON.stringify(record));
}

export function deleteSessionRecord(settings: KeyValueStore): Promise<void> {
    return settings.removeItem(RECORD_KEY);
}
