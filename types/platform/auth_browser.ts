import type {KeyValueStore} from './key_value_store';

/** The browser in which a person authenticates at an identity provider. */
export type AuthBrowser = {

    /** Holds the SSO attempt in progress, which must outlive the page or the process. */
    attemptStore: KeyValueStore;

    /** Returns the URL at which the browser hands control back to the app. */
    getReturnUrl: () => string;

    /**
     * Resolves to the URL that the browser returned to, or to undefined if the person left the browser. If the app is
     * unloaded meanwhile, as it always is on the web, its next start receives that URL from `takeLaunchUrl`.
     */
    openSignIn: (url: string) => Promise<string | undefined>;

    /** Resolves to the URL that started the app. */
    takeLaunchUrl: () => Promise<string | undefined>;

    /** Opens the page that confirms one operation. The app keeps running, and learns the outcome from the server. */
    openConfirmation: (url: string) => Promise<void>;
};
