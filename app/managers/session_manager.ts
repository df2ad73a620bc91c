// Owns the transitions between signed out and signed in. They run one at a time, and each stores its intent before it
// acts, so that `restore` can finish one that a kill interrupted.

import {Mutex} from 'async-mutex';

import {getSignOutReason} from '@client/sign_out_reason';
import {DATABASE_NAME} from '@database/database';
import {clearNotifications} from '@notifications/managers/notification_manager';
import {ACCESS_TOKEN_KEY, CRYPTO_STORE_KEY, readSessionRecord, RECOVERY_KEY, writeSessionRecord} from '@store/stored_session';
import {AppError, toAppError} from '@utils/errors';
import {logError} from '@utils/log';

import {LogoutQueue} from './logout_queue';
import {openSession} from './open_session';
import {startRevocationCheck} from './revocation_check';
import {logBackgroundFailure} from './session_task';
import {wipeSessionData} from './session_wipe';

import type {SessionRecord} from '@store/stored_session';
import type {Credentials, Homeserver} from '@typings/accounts';
import type {Device} from '@typings/platform/device';
import type {RuntimeDependencies, RuntimeState, SignOutReason} from '@typings/runtime';
import type {Account, Session} from '@typings/session';
import type {ErrorCode} from '@utils/errors';
import type {StoreApi} from 'zustand/vanilla';

export type PrepareSession = (session: Session) => Promise<void>;

/** After these errors, the server may have carried out the request. */
const UNANSWERED_ERROR_CODES: ErrorCode[] = ['unreachable', 'server_error', 'cancelled', 'unknown'];

/** Returns 64 hexadecimal digits. The first 8 digits of a version 4 UUID are all random. */
function createStoreKey(device: Device): string {
    return Array.from({length: 8}, () => device.createUuid().slice(0, 8)).join('');
}

/** Nobody can encrypt for a device before its keys are on the server. After a failure, the encryption manager tries again itself. */
function publishDeviceKeys({encryption}: Session): Promise<void> {
    return encryption.publishKeys().catch((error: unknown) => logBackgroundFailure('Publishing the device keys', error));
}

function getSignedOutState({account, status, reason}: SessionRecord): RuntimeState {
    if (status === 'suspended') {
        return {status: 'sign_in', server: account.server, reason, userId: account.userId};
    }
    return reason === 'revoked' ? {status: 'sign_in', server: account.server, reason} : {status: 'server_select', reason};
}

export class SessionManager {
    private readonly dependencies: RuntimeDependencies;
    private readonly store: StoreApi<RuntimeState>;
    private readonly logoutQueue: LogoutQueue;
    private readonly mutex = new Mutex();
    private session?: Session;
    private suspensionController?: AbortController;

    constructor(dependencies: RuntimeDependencies, store: StoreApi<RuntimeState>) {
        this.dependencies = dependencies;
        this.store = store;
        this.logoutQueue = new LogoutQueue(dependencies);
        this.logoutQueue.start();
    }

    /** Resumes whatever the previous run stored. Needs no network. */
    restore(): Promise<void> {
        return this.runTransition(async (record) => {
            if (record) {
                await this.applyRecord(record);
            } else {
                this.setState({status: 'server_select'});
            }
        });
    }

    /**
     * `logIn` receives the ID of the suspended device, if there is one, so that the same person keeps its keys and queue.
     * `prepareSession` runs before the app shows the session.
     */
    async signIn(server: Homeserver, logIn: (deviceId?: string) => Promise<Credentials>, prepareSession?: PrepareSession): Promise<void> {
        const suspendedRecord = await this.storeUnansweredLogin(true);
        const suspendedAccount = suspendedRecord?.account;
        const {userId, deviceId, accessToken} = await logIn(suspendedAccount?.deviceId).catch(async (error: unknown) => {
            if (!UNANSWERED_ERROR_CODES.includes(toAppError(error).code)) {
                await this.storeUnansweredLogin(suspendedRecord?.hasUnansweredLogin ?? false);
            }
            throw error;
        });
        if (suspendedAccount && suspendedAccount.userId !== userId) {
            const logout = {baseUrl: server.baseUrl, accessToken};
            await this.logoutQueue.storeLogout(logout);
            await this.logoutQueue.attemptLogout(logout);
            throw new AppError('different_account', `This device holds the data of ${suspendedAccount.userId}, not of ${userId}`);
        }

        const account = {userId, deviceId, server};
        await this.runTransition(async (record) => {
            const isNewDevice = record?.status !== 'suspended' || record.account.deviceId !== deviceId;
            if (isNewDevice) {
                await this.prepareNewDevice(record);
            }
            this.suspensionController?.abort();
            await this.dependencies.secureStore.setItem(ACCESS_TOKEN_KEY, accessToken);
            await writeSessionRecord(this.dependencies.settings, {account, status: 'active'});
            await this.startSession(account, async (session) => {
                session.store.setState({isNewDevice});
                await publishDeviceKeys(session);
                await prepareSession?.(session);
            });
        });
    }

    /** Wipes the device without waiting for the server. Resolves after the wipe and the first attempt to revoke the token. */
    signOut(): Promise<void> {
        return this.runTransition(async (record) => {
            if (!record) {
                const state = this.store.getState();
                this.setState({status: 'server_select', lastServerAddress: state.status === 'sign_in' ? state.server.name : undefined});
                return;
            }

            const accessToken = await this.dependencies.secureStore.getItem(ACCESS_TOKEN_KEY);
            const logout = accessToken === null ? undefined : {baseUrl: record.account.server.baseUrl, accessToken};
            if (logout) {
                await this.logoutQueue.storeLogout(logout);
            }
            await Promise.all([
                logout && this.logoutQueue.attemptLogout(logout),
                this.storeAndApplyRecord({account: record.account, status: 'wiping'}),
            ]);
        });
    }

    /** Closes the session and keeps its data. */
    stop(): Promise<void> {
        this.logoutQueue.stop();
        return this.mutex.runExclusive(() => this.closeSession());
    }

    /** Changes only the record of a suspended session, and resolves to that record as it was before. */
    private storeUnansweredLogin(hasUnansweredLogin: boolean): Promise<SessionRecord | undefined> {
        return this.mutex.runExclusive(async () => {
            const record = await readSessionRecord(this.dependencies.settings);
            if (record?.status !== 'suspended') {
                return undefined;
            }
            await writeSessionRecord(this.dependencies.settings, {...record, hasUnansweredLogin});
            return record;
        });
    }

    private runTransition(transition: (record: SessionRecord | undefined) => Promise<void>): Promise<void> {
        return this.mutex.runExclusive(async () => {
            try {
                await transition(await readSessionRecord(this.dependencies.settings));
            } catch (error) {
                this.setState({status: 'start_failed', error: toAppError(error)});
                throw error;
            }
        });
    }

    private async prepareNewDevice(previous: SessionRecord | undefined): Promise<void> {
        const {secureStore, sqlite, device} = this.dependencies;
        if (previous) {
            await this.storeAndApplyRecord({account: previous.account, status: 'wiping'});
        }

        // A browser can clear the settings and keep the database, and the iOS keychain outlives an uninstall.
        await sqlite.deleteDatabase(DATABASE_NAME);
        await secureStore.removeItem(RECOVERY_KEY);
        await secureStore.setItem(CRYPTO_STORE_KEY, createStoreKey(device));
    }

    private async storeAndApplyRecord(record: SessionRecord): Promise<void> {
        await writeSessionRecord(this.dependencies.settings, record);
        await this.applyRecord(record);
    }

    private async applyRecord(record: SessionRecord): Promise<void> {
        await this.closeSession();
        if (record.status === 'active') {
            await this.startSession(record.account);
            return;
        }

        clearNotifications(this.dependencies.notificationPresenter);
        if (record.status === 'wiping') {
            await wipeSessionData(this.dependencies, record.account);
        } else {
            await this.watchSuspendedAccount(record.account);
        }
        this.setState(getSignedOutState(record));
    }

    /** A directory usually locks a leaver before it deletes them, and the device must still wipe itself. */
    private async watchSuspendedAccount(account: Account): Promise<void> {
        const accessToken = await this.dependencies.secureStore.getItem(ACCESS_TOKEN_KEY);
        if (accessToken === null) {
            return;
        }

        this.suspensionController = new AbortController();
        const {signal} = this.suspensionController;
        const onRevocation = (reason: SignOutReason) => this.runTransition(async (record) => {
            if (!signal.aborted && (reason === 'deactivated' || !record?.hasUnansweredLogin)) {
                await this.storeAndApplyRecord({account, status: 'wiping', reason});
            }
        });
        startRevocationCheck(this.dependencies, {baseUrl: account.server.baseUrl, accessToken, signal, onRevocation});
    }

    private async startSession(account: Account, prepareSession?: PrepareSession): Promise<void> {
        const {dependencies} = this;
        const accessToken = await dependencies.secureStore.getItem(ACCESS_TOKEN_KEY);
        const storeKey = await dependencies.secureStore.getItem(CRYPTO_STORE_KEY);
        if (accessToken === null || storeKey === null) {
            // A backup restored to another phone has the settings and none of the secrets.
            await this.storeAndApplyRecord({account, status: 'wiping', reason: 'revoked'});
            return;
        }

        const onRequestError = (error: unknown) => {
            const reason = getSignOutReason(error);
            if (reason) {
                this.endSession(account, reason).catch((cause: unknown) => logError('Ending the session failed', cause));
            }
        };
        this.session = await openSession({dependencies, account, accessToken, storeKey, onRequestError});
        await prepareSession?.(this.session);
        this.setState({status: 'signed_in', session: this.session});
    }

    private endSession(account: Account, reason: SignOutReason): Promise<void> {
        return this.runTransition(async () => {
            // A late response to an earlier session must not end the current one.
            if (this.session?.account === account) {
                const status = reason === 'expired' || reason === 'locked' ? 'suspended' : 'wiping';
                await this.storeAndApplyRecord({account, status, reason});
            }
        });
    }

    private async closeSession(): Promise<void> {
        this.suspensionController?.abort();
        const {session} = this;
        if (session) {
            this.session = undefined;
            this.setState({status: 'starting'});
            await session.close();
        }
    }

    private setState(state: RuntimeState): void {
        this.store.setState(state, true);
    }
}
