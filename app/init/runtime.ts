import {createStore} from 'zustand/vanilla';

import {SessionManager} from '@managers/session_manager';
import {logError} from '@utils/log';

import type {Runtime, RuntimeDependencies, RuntimeState} from '@typings/runtime';

/** Starts the app without its views. The state is `starting` until the stored session has been restored. */
export function startRuntime(dependencies: RuntimeDependencies): Runtime {
    const store = createStore<RuntimeState>(() => ({status: 'starting'}));
    const sessionManager = new SessionManager(dependencies, store);
    sessionManager.restore().catch((error: unknown) => logError('Restoring the session failed', error));
    return {dependencies, store, sessionManager};
}
