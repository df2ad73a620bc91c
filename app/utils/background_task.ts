import {getBackoffMs} from './timing';

/** Runs an operation on request until `signal` aborts: never concurrently with itself, and again with back-off after it fails. */
export class BackgroundTask {
    private readonly signal: AbortSignal;
    private readonly operation: () => Promise<void>;
    private readonly onError: (error: unknown) => void;
    private retryTimer?: ReturnType<typeof setTimeout>;
    private failureCount = 0;
    private isRequested = false;
    private isRunning = false;

    constructor(signal: AbortSignal, operation: () => Promise<void>, onError: (error: unknown) => void) {
        this.signal = signal;
        this.operation = operation;
        this.onError = onError;
    }

    /** Starts a run now, or after the current run or back-off. */
    requestRun(): void {
        this.isRequested = true;
        if (!this.isRunning && this.retryTimer === undefined) {
            void this.runWhileRequested();
        }
    }

    /** Like `requestRun`, but cancels the back-off. */
    requestImmediateRun(): void {
        this.cancelRetry();
        this.requestRun();
    }

    private async runWhileRequested(): Promise<void> {
        this.isRunning = true;
        try {
            while (this.isRequested && !this.signal.aborted) {
                this.isRequested = false;
                await this.operation();
                this.failureCount = 0;
            }
        } catch (error) {
            this.scheduleRetry(error);
        } finally {
            this.isRunning = false;
        }
    }

    private scheduleRetry(error: unknown): void {
        if (!this.signal.aborted) {
            this.failureCount += 1;
            this.retryTimer = setTimeout(() => this.requestImmediateRun(), getBackoffMs(this.failureCount));
            this.signal.addEventListener('abort', this.cancelRetry);
            this.onError(error);
        }
    }

    private cancelRetry = (): void => {
        clearTimeout(this.retryTimer);
        this.retryTimer = undefined;
        this.signal.removeEventListener('abort', this.cancelRetry);
    };
}
