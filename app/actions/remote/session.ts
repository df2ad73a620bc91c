import {runAction} from '@actions/run_action';
import {AppError, toAppError} from '@utils/errors';
import {parseServerAddress} from '@utils/server_address';

import type {Homeserver} from '@typings/accounts';
import type {Runtime} from '@typings/runtime';
import type {ActionResult} from '@utils/errors';

/** `address` is a server name, a full user ID or a URL. */
export function selectServer({dependencies: {accounts}, store}: Runtime, address: string): Promise<ActionResult<Homeserver>> {
    return runAction(async () => {
        const location = await accounts.discoverServer(parseServerAddress(address));
        const server = {...location, ...await accounts.getLoginOptions(location.baseUrl)};
        if (store.getState().status === 'server_select') {
            store.setState({status: 'sign_in', server}, true);
        }
        return server;
    });
}

export function signInWithPassword(runtime: Runtime, username: string, password: string): Promise<ActionResult> {
    return runAction(async () => {
        const state = runtime.store.getState();
        if (state.status !== 'sign_in') {
            throw new AppError('invalid_input', `Expected status sign_in, not ${state.status}`);
        }

        const {accounts, device} = runtime.dependencies;
        const displayName = device.getDisplayName();
        await runtime.sessionManager.signIn(state.server, async (deviceId) => {
            try {
                return await accounts.loginWithPassword(state.server.baseUrl, username.trim(), password, {deviceId, displayName});
            } catch (error) {
                throw toAppError(error).code === 'forbidden' ? new AppError('invalid_credentials', 'The login was refused', error) : error;
            }
        });
    });
}

/** Wipes the token, the database and the keys, and returns to Server select. Needs no network. */
export function signOut(runtime: Runtime): Promise<ActionResult> {
    return runAction(() => runtime.sessionManager.signOut());
}
