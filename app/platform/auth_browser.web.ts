import type {AuthBrowser} from '@typings/platform/auth_browser';
import type {KeyValueStore} from '@typings/platform/key_value_store';

const RETURN_PATH = '/app/sign-in';

// Another tab may start the app while this one is at the provider, so the attempt is stored per tab.
const tabStore: KeyValueStore = {
    getItem: (key) => Promise.resolve(sessionStorage.getItem(key)),
    setItem: (key, value) => Promise.resolve(sessionStorage.setItem(key, value)),
    removeItem: (key) => Promise.resolve(sessionStorage.removeItem(key)),
};

export const authBrowser: AuthBrowser = {
    attemptStore: tabStore,
    getReturnUrl: () => location.origin + RETURN_PATH,
    openSignIn: (url) => new Promise((resolve) => {
        // The event fires again if Back restores this page from the back/forward cache.
        window.addEventListener('pageshow', () => resolve(undefined), {once: true});
        location.assign(url);
    }),
    takeLaunchUrl() {
        const {href, pathname} = location;
        if (pathname === RETURN_PATH) {
            // Removes the login token from the address bar and the tab's history.
            history.replaceState(history.state, '', RETURN_PATH);
        }
        return Promise.resolve(href);
    },
    openConfirmation(url) {
        window.open(url, '_blank', 'noopener');
        return Promise.resolve();
    },
};
