const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 600_000;
const JITTER_RATIO = 0.25;

/** Doubles with each failure. The jitter keeps many queues from retrying in step after a shared outage. */
export function getRetryDelayMs(failureCount: number): number {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * (2 ** (failureCount - 1)), MAX_RETRY_DELAY_MS);
    return Math.round(delayMs * (1 - (JITTER_RATIO * Math.random())));
}
