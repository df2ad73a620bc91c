/** One restartable timeout, which never fires after `signal` aborts. */
export class Timer {
    private readonly signal: AbortSignal;
    private handle?: ReturnType<typeof setTimeout>;

    constructor(signal: AbortSignal) {
        this.signal = signal;
        signal.addEventListener('abort', () => this.cancel());
    }

    /** Replaces the pending timeout. A `delayMs` of `Infinity` only cancels it. */
    start(delayMs: number, callback: () => void): void {
        this.cancel();
        if (!this.signal.aborted && delayMs !== Infinity) {
            this.handle = setTimeout(callback, Math.max(delayMs, 0));
        }
    }

    cancel(): void {
        clearTimeout(this.handle);
    }
}
