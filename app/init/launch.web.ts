import {createStore, type StoreApi} from 'zustand/vanilla';

import {acquireTabLock, requestTabTakeover} from '@platform/tab_lock';
import {logError} from '@utils/log';

import {startRuntime} from './runtime';

import type {LaunchState} from '@typings/launch';
import type {RuntimeDependencies} from '@typings/runtime';

// After a reload, the previous page can hold the lock for a moment.
const LOCK_NOTICE_DELAY_MS = 1_000;

export function launchRuntime(dependencies: RuntimeDependencies): StoreApi<LaunchState> {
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
        () => store.setState({status: 'running', runtime: startRuntime(dependencies)}, true),
        (error: unknown) => {
            logError('The browser refused the storage lock', error);
            store.setState({status: 'storage_unavailable'}, true);
        },
    );
    return store;
}
