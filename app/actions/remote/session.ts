import {runAction} from '@actions/run_action';
import {getSelectedServer, updateSignInState} from '@store/sign_in_state';
import {AppError, toAppError} from '@utils/errors';
import {parseServerAddress} from '@utils/server_address';

import type {CodeLogin} from '@chancery/protocol/sign_in_api';
import type {PrepareSession} from '@managers/session_manager';
import type {AccountsApi, Credentials, Homeserver, LoginDevice} from '@typings/accounts';
import type {Runtime} from '@typings/runtime';
import type {ActionResult, ErrorCode} from '@utils/errors';

type LogIn = (accounts: AccountsApi, baseUrl: string, device: LoginDevice) => Promise<Credentials>;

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

/** The options stored with a session are out of date if the server's settings have changed since it began. */
export function refreshLoginOptions({dependencies: {accounts}, store}: Runtime): Promise<ActionResult> {
    return runAction(async () => {
        const server = getSelectedServer(store);
        updateSignInState(store, server, {server: {...server, ...await accounts.getLoginOptions(server.baseUrl)}});
    });
}

/** Logs in at the selected server and starts the session. A plain 403 of the login becomes `refusalCode`. */
export function logInDevice(runtime: Runtime, refusalCode: ErrorCode, logIn: LogIn, prepareSession?: PrepareSession): Promise<void> {
    const {dependencies, store, sessionManager} = runtime;
    const server = getSelectedServer(store);
    return sessionManager.signIn(server, async (deviceId) => {
        try {
            return await logIn(dependencies.accounts, server.baseUrl, {deviceId, displayName: dependencies.device.getDisplayName()});
        } catch (error) {
            throw toAppError(error).code === 'forbidden' ? new AppError(refusalCode, 'The login was refused', error) : error;
        }
    }, prepareSession);
}

export function signInWithPassword(runtime: Runtime, username: string, password: string): Promise<ActionResult> {
    const logIn: LogIn = (accounts, baseUrl, device) => accounts.loginWithPassword(baseUrl, username.trim(), password, device);
    return runAction(() => logInDevice(runtime, 'invalid_credentials', logIn));
}

export function requestSignInCode({dependencies: {accounts}, store}: Runtime, email: string): Promise<ActionResult> {
    return runAction(() => accounts.requestSignInCode(getSelectedServer(store).baseUrl, email));
}

/** Fails with `new_password_required` if the code is correct and must be sent again with a new password. */
export function signInWithCode(runtime: Runtime, login: CodeLogin): Promise<ActionResult> {
    const logIn: LogIn = (accounts, baseUrl, device) => accounts.loginWithCode(baseUrl, login, device);
    return runAction(() => logInDevice(runtime, 'invalid_code', logIn));
}

/** Wipes the token, the database and the keys, and returns to Server select. Needs no network. */
export function signOut(runtime: Runtime): Promise<ActionResult> {
    return runAction(() => runtime.sessionManager.signOut());
}
