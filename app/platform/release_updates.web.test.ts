import {expect, onTestFinished, test, vi} from 'vitest';

import {ACTIVATION_TIMEOUT_MS, createReleaseUpdates} from './release_updates.web';

const OWN_SCRIPT_URL = '/app/index-1.js';
const NEXT_SCRIPT_URL = '/app/index-2.js';

function serveRelease(scriptUrl: string): void {
    vi.stubGlobal('fetch', async () => ({text: async () => `<script src="${scriptUrl}" defer></script>`}));
}

/** A page whose browser activates a worker only when the test calls `activateWorker`. */
function openPage({isControlled = true, isWorkerWaiting = true, servedScriptUrl = OWN_SCRIPT_URL} = {}) {
    const registration = Object.assign(new EventTarget(), {waiting: isWorkerWaiting ? {postMessage: vi.fn()} : null, update: vi.fn()});
    const container = Object.assign(new EventTarget(), {
        controller: isControlled ? {} : null,
        ready: Promise.resolve(registration),
        getRegistration: async () => registration,
    });
    const reload = vi.fn();
    vi.useFakeTimers();
    vi.stubGlobal('navigator', {serviceWorker: container});
    vi.stubGlobal('location', {reload});
    vi.stubGlobal('window', new EventTarget());
    vi.stubGlobal('document', Object.assign(new EventTarget(), {querySelectorAll: () => [{getAttribute: () => OWN_SCRIPT_URL}]}));
    serveRelease(servedScriptUrl);
    onTestFinished(() => void vi.useRealTimers().unstubAllGlobals());

    async function activateWorker(scriptUrl = NEXT_SCRIPT_URL): Promise<void> {
        serveRelease(scriptUrl);
        registration.waiting = null;
        container.controller = {};
        container.dispatchEvent(new Event('controllerchange'));
        await vi.advanceTimersByTimeAsync(0);
    }
    return {updates: createReleaseUpdates(), activateWorker, reload};
}

async function requestUpdate(updates: ReturnType<typeof createReleaseUpdates>, elapsedMs: number) {
    const onResolved = vi.fn();
    void updates.applyUpdate().then(onResolved);
    await vi.advanceTimersByTimeAsync(elapsedMs);
    return onResolved;
}

test('without a newer release, the app starts at once', async () => {
    const {updates} = openPage({isWorkerWaiting: false});

    expect(await requestUpdate(updates, 0)).toHaveBeenCalled();
});

test('an activation before the timeout reloads the page, and the app does not start', async () => {
    const {updates, activateWorker, reload} = openPage();
    const onResolved = await requestUpdate(updates, ACTIVATION_TIMEOUT_MS - 1);

    await activateWorker();
    await vi.advanceTimersByTimeAsync(ACTIVATION_TIMEOUT_MS);

    expect(reload).toHaveBeenCalledOnce();
    expect(onResolved).not.toHaveBeenCalled();
});

test('an activation after the timeout only offers the reload', async () => {
    const {updates, activateWorker, reload} = openPage();
    expect(await requestUpdate(updates, ACTIVATION_TIMEOUT_MS)).toHaveBeenCalled();

    await activateWorker();

    expect(reload).not.toHaveBeenCalled();
    expect(updates.store.getState().isUpdateReady).toBe(true);
});

test('an update whose worker is already active reloads the page at once', async () => {
    const {updates, activateWorker, reload} = openPage();
    await activateWorker();

    await requestUpdate(updates, 0);

    expect(reload).toHaveBeenCalledOnce();
});

test('an activation before the script of the page ran offers the reload', async () => {
    const {updates} = openPage({isWorkerWaiting: false, servedScriptUrl: NEXT_SCRIPT_URL});

    updates.startChecking();
    await vi.advanceTimersByTimeAsync(0);

    expect(updates.store.getState().isUpdateReady).toBe(true);
});

test.each([
    ["the page's release offers no reload", OWN_SCRIPT_URL, false],
    ['another release offers the reload', NEXT_SCRIPT_URL, true],
])('a first controller of %s', async (_name, scriptUrl, isUpdateReady) => {
    const {updates, activateWorker} = openPage({isControlled: false});

    await activateWorker(scriptUrl);

    expect(updates.store.getState()).toEqual({isUpdateReady});
});
