const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Runs an operation on demand, one run at a time, and retries a failed run with exponential back-off. */
export class BackgroundTask {
    private readonly operation: () => Promise<void>;
    private readonly onError: (error: unknown) => void;
    private isRequested = false;
    private isRunning = false;
    private isStopped = false;
    private failureCount = 0;
    private retryTimer?: ReturnType<typeof setTimeout>;

    constructor(operation: () => Promise<void>, onError: (error: unknown) => void) {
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
        clearTimeout(this.retryTimer);
        this.retryTimer = undefined;
        this.requestRun();
    }

    stop(): void {
        this.isStopped = true;
        clearTimeout(this.retryTimer);
    }

    private async runWhileRequested(): Promise<void> {
        this.isRunning = true;
        try {
            while (this.isRequested && !this.isStopped) {
                this.isRequested = false;
                await this.operation();
                this.failureCount = 0;
            }
        } catch (error) {
            this.handleFailure(error);
        } finally {
            this.isRunning = false;
        }
    }

    private handleFailure(error: unknown): void {
        if (this.isStopped) {
            return;
        }
        const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * (2 ** this.failureCount), MAX_RETRY_DELAY_MS);
        this.failureCount += 1;
        this.retryTimer = setTimeout(() => this.requestImmediateRun(), delayMs);
        this.onError(error);
    }
}
