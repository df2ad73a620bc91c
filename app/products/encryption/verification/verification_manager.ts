import {Mutex} from 'async-mutex';

import {QR_CODE_LIFETIME_MS} from '@chancery/protocol/qr_login_api';
import {logBackgroundFailure} from '@managers/session_task';
import {reuseIfEqual} from '@queries/live_query';

import type {VerificationCommand, VerificationFlow} from '@chancery/crypto-engine/verification_messages';
import type {RecoveryManager} from '@encryption/recovery/recovery_manager';
import type {SessionContext} from '@typings/session';

function hasEnded({step}: VerificationFlow): boolean {
    return step.name === 'done' || step.name === 'failed';
}

function markInterrupted(flow: VerificationFlow): VerificationFlow {
    return {...flow, step: {name: 'failed', reason: 'interrupted'}};
}

/** Drives the engine's one verification: sends its messages, expires it, and publishes it as `verification` in the session store. */
export class VerificationManager {
    private readonly session: SessionContext;
    private readonly recovery: RecoveryManager;
    private readonly mutex = new Mutex();
    private activeFlow?: VerificationFlow;
    private closedFlowId?: string;
    private deadlineTs = Infinity;
    private expiryTimer?: ReturnType<typeof setTimeout>;

    constructor(session: SessionContext, recovery: RecoveryManager) {
        this.session = session;
        this.recovery = recovery;
        session.signal.addEventListener('abort', () => clearTimeout(this.expiryTimer));
    }

    runCommand(command: VerificationCommand): Promise<void> {
        return this.mutex.runExclusive(async () => {
            // Timers stop while a phone suspends the app.
            if (this.activeFlow && Date.now() >= this.deadlineTs) {
                await this.executeCommand({type: 'expire'});
            }
            await this.executeCommand(command);
        });
    }

    runInBackground(command: VerificationCommand): void {
        this.runCommand(command).catch((error: unknown) => {
            if (!this.session.signal.aborted) {
                logBackgroundFailure(`The verification command ${command.type}`, error);
            }
        });
    }

    /** The engine reveals the emoji only once its own key is sent, which it can learn after the other device's key has arrived. */
    refreshActiveFlow(): void {
        if (this.activeFlow) {
            this.runInBackground({type: 'refresh'});
        }
    }

    /** Removes the flow from the store at once, and cancels it unless it has ended. */
    closeFlow(): void {
        const {store} = this.session;
        const flow = store.getState().verification;
        store.setState({verification: undefined});
        if (flow && !hasEnded(flow)) {
            this.closedFlowId = flow.flowId;
            this.runInBackground({type: 'cancel'});
        }
    }

    private async executeCommand(command: VerificationCommand): Promise<void> {
        const previousFlow = this.activeFlow;

        // An engine that has restarted reports no flow.
        const flow = await this.sendCommand(command) ?? (previousFlow && markInterrupted(previousFlow));
        if (!flow) {
            return;
        }

        this.activeFlow = hasEnded(flow) ? undefined : flow;
        if (!this.activeFlow) {
            clearTimeout(this.expiryTimer);
        } else if (!previousFlow || (flow.step.name === 'ready' && previousFlow.step.name !== 'ready')) {
            this.restartExpiryTimer();
        }
        if (flow.step.name === 'done') {
            await this.publishSignatures(flow).catch((error: unknown) => logBackgroundFailure('Completing the verification', error));
        }

        // A request that was withdrawn, or answered on another device, disappears without a message.
        const isWithdrawn = previousFlow?.step.name === 'incoming' && flow.step.name === 'failed' && command.type !== 'accept';
        const shownFlow = isWithdrawn || flow.flowId === this.closedFlowId ? undefined : flow;
        this.session.store.setState((state) => ({verification: reuseIfEqual(state.verification, shownFlow)}));
    }

    private async sendCommand(command: VerificationCommand): Promise<VerificationFlow | undefined> {
        const {engine, sender} = this.session.encryption.services;
        const {flow, requests} = await engine.call('runVerificationCommand', command);
        try {
            await sender.sendInOrder(requests);
            return flow;
        } catch (error) {
            logBackgroundFailure('Sending a verification message', error);
            await engine.call('runVerificationCommand', {type: 'cancel'});
            return !flow || flow.step.name === 'failed' ? flow : markInterrupted(flow);
        }
    }

    private restartExpiryTimer(): void {
        clearTimeout(this.expiryTimer);
        this.deadlineTs = Date.now() + QR_CODE_LIFETIME_MS;
        if (!this.session.signal.aborted) {
            this.expiryTimer = setTimeout(() => this.runInBackground({type: 'expire'}), QR_CODE_LIFETIME_MS);
        }
    }

    private async publishSignatures({userId}: VerificationFlow): Promise<void> {
        const {account, encryption: {services: {keyExchange}}} = this.session;
        await keyExchange.sendPendingRequests();
        await (userId === account.userId ? this.recovery.exchangeSecrets() : keyExchange.queryKeys([userId]));
    }
}
