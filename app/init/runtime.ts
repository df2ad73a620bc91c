import {createStore} from 'zustand/vanilla';

import {resumeSignIn, takeInterruptedSignIn} from '@actions/remote/sso';
import {SessionManager} from '@managers/session_manager';
import {logError} from '@utils/log';

import type {Runtime, RuntimeDependencies, RuntimeState} from '@typings/runtime';

async function restoreState(runtime: Runtime): Promise<void> {
    const {dependencies, sessionManager} = runtime;
    const [interruptedSignIn] = await Promise.all([takeInterruptedSignIn(dependencies.authBrowser), sessionManager.restore()]);
    if (interruptedSignIn) {
        await resumeSignIn(runtime, interruptedSignIn);
    }
}

/** Starts the app without its views. The state is `starting` until the stored session has been restored. */
export function startRuntime(dependencies: RuntimeDependencies): Runtime {
    const store = createStore<RuntimeState>(() => ({status: 'starting'}));
    const runtime = {dependencies, store, sessionManager: new SessionManager(dependencies, store)};
    restoreState(runtime).catch((error: unknown) => logError('Restoring the session failed', error));
    return runtime;
}
