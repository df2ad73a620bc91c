import path from 'node:path';
import {fileURLToPath} from 'node:url';

import type {Page, Worker} from '@playwright/test';
import type {CryptoHost} from '@typings/platform/crypto_host';

export const GENERATED_DIRECTORY = path.dirname(fileURLToPath(import.meta.resolve('@chancery/crypto-engine/generated/page.html')));

/** A shipped crypto host whose engine runs in Chromium and whose callers run in the test's process. */
export type HostHarness = {
    host: CryptoHost;

    /** Returns the page or worker of the most recent port. */
    getEngineContext: () => Page | Worker;

    /** Ends the engine of the most recent port abruptly. */
    killEngine: () => Promise<void>;

    /** Opens a page that shares the engine's IndexedDB. */
    openSameOriginPage: () => Promise<Page>;
    close: () => Promise<void>;
};

export async function listDatabaseNames(harness: HostHarness): Promise<string[]> {
    const page = await harness.openSameOriginPage();
    return page.evaluate(async () => (await indexedDB.databases()).map(({name}) => name));
}

export async function evictEngineDatabases(harness: HostHarness): Promise<void> {
    const page = await harness.openSameOriginPage();
    const deletedCount = await page.evaluate(async () => {
        const databases = (await indexedDB.databases()).filter(({name}) => name.includes('::'));
        for (const {name} of databases) {
            await new Promise((resolve) => indexedDB.deleteDatabase(name).addEventListener('success', resolve));
        }
        return databases.length;
    });
    if (deletedCount === 0) {
        throw new Error('The page found no engine database to evict');
    }
}

/** Freezes the engine once it has committed `commitCount` more IndexedDB transactions. `isFrozen` resolves with true at that point. */
export async function freezeAfterCommits(harness: HostHarness, commitCount: number): Promise<{isFrozen: Promise<boolean>}> {
    const state = await harness.getEngineContext().evaluateHandle((limit) => {
        const {promise, resolve} = Promise.withResolvers();
        const createTransaction = IDBDatabase.prototype.transaction;
        let completedCount = 0;
        IDBDatabase.prototype.transaction = function (...args) {
            const transaction = createTransaction.apply(this, args);
            transaction.addEventListener('complete', (event) => {
                if (transaction.mode === 'readwrite' && ++completedCount >= limit) {
                    event.stopImmediatePropagation();
                    resolve(true);
                }
            });
            return transaction;
        };
        return {promise};
    }, commitCount);
    return {isFrozen: state.evaluate(({promise}) => promise).catch(() => false)};
}
