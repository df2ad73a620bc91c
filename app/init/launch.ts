import {createStore, type StoreApi} from 'zustand/vanilla';

import {startRuntime} from './runtime';

import type {LaunchState} from '@typings/launch';
import type {RuntimeDependencies} from '@typings/runtime';

export function launchRuntime(dependencies: RuntimeDependencies): StoreApi<LaunchState> {
    return createStore<LaunchState>(() => ({status: 'running', runtime: startRuntime(dependencies)}));
}
