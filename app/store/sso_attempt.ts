import type {Homeserver, IdentityProvider} from '@typings/accounts';
import type {KeyValueStore} from '@typings/platform/key_value_store';

/** A sign-in that this app has handed to the browser. */
export type SsoAttempt = {

    /** A random value in the return URL. A login token that arrives without it is ignored. */
    state: string;
    server: Homeserver;
    provider: IdentityProvider;
};

const ATTEMPT_KEY = 'sign_in.sso_attempt';

export function writeSsoAttempt(store: KeyValueStore, attempt: SsoAttempt): Promise<void> {
    return store.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
}

export function deleteSsoAttempt(store: KeyValueStore): Promise<void> {
    return store.removeItem(ATTEMPT_KEY);
}

/** Reads and deletes the stored attempt. */
export async function takeSsoAttempt(store: KeyValueStore): Promise<SsoAttempt | undefined> {
    const text = await store.getItem(ATTEMPT_KEY);
    if (text === null) {
        return undefined;
    }
    await deleteSsoAttempt(store);
    return JSON.parse(text) as SsoAttempt;
}
