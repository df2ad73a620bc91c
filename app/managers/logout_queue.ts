import {Mutex} from 'async-mutex';

import {revokeAccessToken} from '@client/rest/client';
import {getSignOutReason} from '@client/sign_out_reason';

import {createSessionTask} from './session_task';

import type {RuntimeDependencies} from '@typings/runtime';

type PendingLogout = {
    baseUrl: string;
    accessToken: string;
};

const PENDING_LOGOUTS_KEY = 'session.pending_logouts';

/** Keeps the token of each ended session in the secure store, and retries its logout, until the server has revoked it. */
export class LogoutQueue {
    private readonly dependencies: RuntimeDependencies;
    private readonly mutex = new Mutex();
    private readonly controller = new AbortController();
    private readonly retryTask = createSessionTask('Revoking an access token', this.controller.signal, () => this.sendStoredLogouts());

    constructor(dependencies: RuntimeDependencies) {
        this.dependencies = dependencies;
    }

    start(): void {
        this.controller.signal.addEventListener('abort', this.dependencies.connectivity.subscribe((isOnline) => {
            if (isOnline) {
                this.retryTask.requestImmediateRun();
            }
        }));
        this.retryTask.requestRun();
    }

    stop(): void {
        this.controller.abort();
    }

    storeLogout(logout: PendingLogout): Promise<void> {
        return this.updateLogouts((logouts) => [...logouts, logout]);
    }

    /** Makes the first attempt for a stored `logout`. After a failure it resolves, and retries in the background. */
    attemptLogout(logout: PendingLogout): Promise<void> {
        return this.sendLogout(logout).catch(() => this.retryTask.requestRun());
    }

    private async sendStoredLogouts(): Promise<void> {
        await Promise.all((await this.readLogouts()).map((logout) => this.sendLogout(logout)));
    }

    private async sendLogout({baseUrl, accessToken}: PendingLogout): Promise<void> {
        try {
            await revokeAccessToken(this.dependencies.fetch, baseUrl, accessToken);
        } catch (error) {
            // A token that the server no longer accepts cannot log out.
            if (!getSignOutReason(error)) {
                throw error;
            }
        }
        await this.updateLogouts((logouts) => logouts.filter((logout) => logout.accessToken !== accessToken));
    }

    private async readLogouts(): Promise<PendingLogout[]> {
        return JSON.parse(await this.dependencies.secureStore.getItem(PENDING_LOGOUTS_KEY) ?? '[]') as PendingLogout[];
    }

    private updateLogouts(update: (logouts: PendingLogout[]) => PendingLogout[]): Promise<void> {
        const {secureStore} = this.dependencies;
        return this.mutex.runExclusive(async () => {
            const logouts = update(await this.readLogouts());
            if (logouts.length === 0) {
                await secureStore.removeItem(PENDING_LOGOUTS_KEY);
            } else {
                await secureStore.setItem(PENDING_LOGOUTS_KEY, JSON.stringify(logouts));
            }
        });
    }
}
