// The page's side of `app/init/service_worker.ts`. The worker of a new release waits beside the active one, which goes on
// serving the open tabs. It takes over only when a tab asks it to, and then every tab reloads.

import {createStore} from 'zustand/vanilla';

import {logWarning} from '@utils/log';

import type {ReleaseUpdates} from '@typings/platform/release_updates';

const SCRIPT_URL = `${process.env.EXPO_BASE_URL ?? ''}/service_worker.js`;
const CHECK_INTERVAL_MS = 60 * 60 * 1000;
const ACTIVATION_TIMEOUT_MS = 10_000;

/** A page without a controller has come from the network, so no worker holds a newer release. */
function findNewerWorker(container: ServiceWorkerContainer, registration: ServiceWorkerRegistration | undefined): ServiceWorker | null {
    return container.controller && registration ? registration.waiting : null;
}

async function watchWaitingWorker(container: ServiceWorkerContainer, store: ReleaseUpdates['store']): Promise<void> {
    const registration = await container.ready;
    const reportState = () => store.setState({isUpdateReady: findNewerWorker(container, registration) !== null});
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

/** The timeout elapses only if the browser delays the activation. */
async function activateWaitingWorker(container: ServiceWorkerContainer): Promise<void> {
    const worker = findNewerWorker(container, await container.getRegistration());
    if (worker) {
        container.addEventListener('controllerchange', () => location.reload());
        worker.postMessage('activate');
        await new Promise((resolve) => setTimeout(resolve, ACTIVATION_TIMEOUT_MS));
    }
}

/** Returns undefined where the browser has no service workers. */
export function createReleaseUpdates(): ReleaseUpdates | undefined {
    if (!('serviceWorker' in navigator)) {
        return undefined;
    }

    const container = navigator.serviceWorker;
    const store = createStore(() => ({isUpdateReady: false}));
    const requestCheck = () => void checkForRelease(container);
    return {
        store,
        applyUpdate: () => activateWaitingWorker(container).catch((error: unknown) => logWarning('Applying a new release failed', error)),
        startChecking: () => {
            void watchWaitingWorker(container, store);
            window.addEventListener('online', requestCheck);
            document.addEventListener('visibilitychange', requestCheck);
            setInterval(requestCheck, CHECK_INTERVAL_MS);
            requestCheck();
        },
    };
}
