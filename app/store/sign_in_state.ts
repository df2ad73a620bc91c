import {AppError} from '@utils/errors';

import type {Homeserver} from '@typings/accounts';
import type {RuntimeState, SignInState} from '@typings/runtime';
import type {StoreApi} from 'zustand/vanilla';

export function getSelectedServer(store: StoreApi<RuntimeState>): Homeserver {
    const state = store.getState();
    if (state.status !== 'sign_in') {
        throw new AppError('invalid_input', `Expected status sign_in, not ${state.status}`);
    }
    return state.server;
}

/** Does nothing once the app has left the Sign-in screen of `server`. */
export function updateSignInState(store: StoreApi<RuntimeState>, server: Homeserver, changes: Partial<SignInState>): void {
    const state = store.getState();
    if (state.status === 'sign_in' && state.server.baseUrl === server.baseUrl) {
        store.setState({...state, ...changes}, true);
    }
}
