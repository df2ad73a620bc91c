const FIRST_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 60_000;

/** Returns 2, 4, 8 ... 60 s for a `failureCount` of 1, 2, 3 and so on. */
export function getBackoffMs(failureCount: number): number {
    return Math.min(FIRST_BACKOFF_MS * (2 ** (failureCount - 1)), MAX_BACKOFF_MS);
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function waitForTimeout(durationMs: number, signal: AbortSignal): Promise<void> {
    if (signal.aborted) {
        return Promise.resolve();
    }
    return new Promise((resolve) => {
        const finishWaiting = () => {
            clearTimeout(timer);
            signal.removeEventListener('abort', finishWaiting);
            resolve();
        };
        const timer = setTimeout(finishWaiting, durationMs);
        signal.addEventListener('abort', finishWaiting);
    });
}
