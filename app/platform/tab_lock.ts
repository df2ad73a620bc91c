// Browsers only. One tab at a time can open the databases, and SQLite's worker releases its files only when its page unloads.
// So every tab queues for one Web Lock, and the tab that is granted it holds it until it unloads. A tab takes over by
// making all other tabs reload, which releases the lock and moves them to the end of the queue.

const LOCK_NAME = 'chancery.storage';
const takeoverChannel = new BroadcastChannel('chancery.takeover');

/** Resolves once this tab holds the lock. */
export function acquireTabLock(): Promise<void> {
    takeoverChannel.onmessage = () => location.reload();

    return new Promise((resolve, reject) => {
        navigator.locks.request(LOCK_NAME, () => {
            resolve();
            return new Promise<never>(() => undefined);
        }).catch(reject);
    });
}

export function requestTabTakeover(): void {
    takeoverChannel.postMessage('reload');
}
