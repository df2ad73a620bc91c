import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {acquireTabLock, requestTabTakeover} from '@platform/tab_lock';
import {logError} from '@utils/log';

import {startRuntime} from './runtime';

import type {AppDependencies} from '@typings/app_dependencies';
import type {LaunchState} from '@typings/launch';

// After a reload, the previous page can hold the lock for a moment.
const LOCK_NOTICE_DELAY_MS = 1_000;

export function launchRuntime(dependencies: AppDependencies): StoreApi<LaunchState> {
    // zod otherwise probes for `new Function`, which violates the Content Security Policy.
    z.config({jitless: true});

    if (!isSecureContext) {
        return createStore<LaunchState>(() => ({status: 'insecure_context'}));
    }
    if (typeof WebAssembly === 'undefined') {
        return createStore<LaunchState>(() => ({status: 'webassembly_unavailable'}));
    }

    const store = createStore<LaunchState>(() => ({status: 'pending'}));
    const noticeTimer = setTimeout(() => {
        store.setState({status: 'open_in_other_tab', requestTakeover: requestTabTakeover}, true);
    }, LOCK_NOTICE_DELAY_MS);

    acquireTabLock().finally(() => clearTimeout(noticeTimer)).then(
        async () => {
            // No tab is running the app at this moment, so an update interrupts nothing.
            await dependencies.releaseUpdates?.applyUpdate();
            store.setState({status: 'running', runtime: startRuntime(dependencies)}, true);
            dependencies.releaseUpdates?.startChecking();
        },
        (error: unknown) => {
            logError('The browser refused the storage lock', error);
            store.setState({status: 'storage_unavailable'}, true);
        },
    );
    return store;
}
