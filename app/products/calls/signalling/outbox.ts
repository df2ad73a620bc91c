import {Mutex} from 'async-mutex';

import {toAppError} from '@utils/errors';
import {waitForTimeout} from '@utils/timing';

import type {ErrorCode} from '@utils/errors';

const RETRY_DELAY_MS = 500;
const TRANSIENT_CODES = new Set<ErrorCode>(['unreachable', 'rate_limited', 'server_error']);

/** Sends signalling in order. It is in memory only, unlike the send queue, because late signalling is useless. */
export class Outbox {
    private readonly mutex = new Mutex();
    private readonly signal: AbortSignal;
    private readonly timeoutMs: number;

    constructor(signal: AbortSignal, timeoutMs: number) {
        this.signal = signal;
        this.timeoutMs = timeoutMs;
    }

    /** Repeats the idempotent `sendRequest` after a transient failure, until `timeoutMs` has passed and `callSignal` has aborted. */
    enqueueRequest(sendRequest: () => Promise<unknown>, callSignal?: AbortSignal): Promise<void> {
        const deadlineTs = Date.now() + this.timeoutMs;
        return this.mutex.runExclusive(async () => {
            while (!this.signal.aborted) {
                try {
                    await sendRequest();
                    return;
                } catch (error) {
                    const hasExpired = Date.now() > deadlineTs && (callSignal?.aborted ?? true);
                    if (!TRANSIENT_CODES.has(toAppError(error).code) || hasExpired) {
                        throw error;
                    }
                    await waitForTimeout(RETRY_DELAY_MS, this.signal);
                }
            }
        });
    }
}
