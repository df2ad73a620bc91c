// The page's side of `app/init/service_worker.ts`. The worker of a new release waits beside the active one, which goes on
// serving the open tabs. It takes over only when a tab asks it to, but the browser may delay that for minutes. A tab that is
// running the app by then offers the reload instead, and any other tab reloads before it starts the app.

import {createStore} from 'zustand/vanilla';

import {logWarning} from '@utils/log';

import type {ReleaseUpdates} from '@typings/platform/release_updates';

const BASE_PATH = process.env.EXPO_BASE_URL ?? '';
const SCRIPT_URL = `${BASE_PATH}/service_worker.js`;
const CHECK_INTERVAL_MS = 60 * 60 * 1000;
export const ACTIVATION_TIMEOUT_MS = 10_000;

/** A page without a controller has come from the network, so no worker holds a newer release. */
function findNewerWorker(container: ServiceWorkerContainer, registration: ServiceWorkerRegistration | undefined): ServiceWorker | null {
    return container.controller && registration ? registration.waiting : null;
}

/** The controller answers with the `index.html` of its release, in which the name of each script has a content hash. */
async function isOtherReleaseServed(scriptUrls: string[]): Promise<boolean> {
    try {
        const html = await (await fetch(`${BASE_PATH}/index.html`)).text();
        return scriptUrls.some((url) => !html.includes(url));
    } catch (error) {
        logWarning('Reading the release of the service worker failed', error);
        return false;
    }
}

async function watchWaitingWorker(container: ServiceWorkerContainer, onUpdateReady: () => void): Promise<void> {
    const registration = await container.ready;
    const reportState = () => findNewerWorker(container, registration) && onUpdateReady();
    const watchInstallation = () => registration.installing?.addEventListener('statechange', reportState);
    registration.addEventListener('updatefound', watchInstallation);
    watchInstallation();
    reportState();
}

/** A first installation that fails leaves no registration, so each check can be the one that registers. */
async function checkForRelease(container: ServiceWorkerContainer): Promise<void> {
    try {
        const registration = await container.getRegistration();
        await (registration ? registration.update() : container.register(SCRIPT_URL));
    } catch (error) {
        logWarning('Checking for a new release failed', error);
    }
}

/** Resolves to false if the browser delays the activation beyond the timeout. It may still activate `worker` later. */
function activateWorker(container: ServiceWorkerContainer, worker: ServiceWorker): Promise<boolean> {
    return new Promise((resolve) => {
        container.addEventListener('controllerchange', () => resolve(true), {once: true});
        setTimeout(() => resolve(false), ACTIVATION_TIMEOUT_MS);
        worker.postMessage('activate');
    });
}

/** Returns undefined where the browser has no service workers. Call it before a lazy bundle adds its script to the page. */
export function createReleaseUpdates(): ReleaseUpdates | undefined {
    if (!('serviceWorker' in navigator)) {
        return undefined;
    }

    const container = navigator.serviceWorker;
    const scriptUrls = [...document.querySelectorAll(`script[src^="${BASE_PATH}/"]`)].map((script) => script.getAttribute('src') ?? '');
    const store = createStore(() => ({isUpdateReady: false}));
    const requestCheck = () => void checkForRelease(container);
    let hasController = container.controller !== null;
    let hasNewerController = false;

    function recordNewerController(): void {
        hasNewerController = true;
        store.setState({isUpdateReady: true});
    }

    /** A page's first controller may hold either release, and a newer one may have taken over before the page's script ran. */
    async function checkControllerRelease(): Promise<void> {
        if (container.controller && await isOtherReleaseServed(scriptUrls)) {
            recordNewerController();
        }
    }

    async function reloadWithNewerRelease(): Promise<void> {
        const worker = findNewerWorker(container, await container.getRegistration());
        if (hasNewerController || (worker && await activateWorker(container, worker))) {
            location.reload();

            // The app must not start while the page unloads.
            await new Promise<never>(() => undefined);
        }
    }

    container.addEventListener('controllerchange', () => {
        if (hasController) {
            recordNewerController();
        } else {
            hasController = true;
            void checkControllerRelease();
        }
    });

    return {
        store,
        applyUpdate: () => reloadWithNewerRelease().catch((error: unknown) => logWarning('Applying a new release failed', error)),
        startChecking: () => {
            void checkControllerRelease();
            void watchWaitingWorker(container, () => store.setState({isUpdateReady: true}));
            window.addEventListener('online', requestCheck);
            document.addEventListener('visibilitychange', requestCheck);
            setInterval(requestCheck, CHECK_INTERVAL_MS);
            requestCheck();
        },
    };
}
