import {coalesceWrites, type Write} from './change_set.ts';
import {describeDatabase, REVISION_KEY, REVISION_OBJECT_STORE} from './databases.ts';

import type {DatabaseDescriptor, StoreChanges} from './types.ts';

function createRevision(): string {
    return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

/** Collects the writes of committed IndexedDB transactions. */
export class Journal {
    private readonly openTransactions = new Map<IDBTransaction, {writes: Write[]; completion: Promise<void>}>();
    private readonly descriptors = new Map<string, DatabaseDescriptor>();
    private readonly changedRevisions = new Map<string, string>();
    private committedTransactions: Write[][] = [];
    private lostDatabaseName?: string;

    /** Returns the list that receives the writes of `transaction`. The first call also stores a new revision through it. */
    trackTransaction(transaction: IDBTransaction): Write[] {
        const trackedTransaction = this.openTransactions.get(transaction);
        if (trackedTransaction) {
            return trackedTransaction.writes;
        }
        if (transaction.mode === 'versionchange') {
            this.descriptors.delete(transaction.db.name);
        }

        const writes: Write[] = [];
        const revision = createRevision();
        transaction.objectStore(REVISION_OBJECT_STORE).put(revision, REVISION_KEY);
        const completion = new Promise<void>((resolve) => {
            transaction.addEventListener('abort', () => resolve());
            transaction.addEventListener('complete', () => {
                this.committedTransactions.push(writes);
                this.changedRevisions.set(transaction.db.name, revision);
                resolve();
            });
        });
        this.openTransactions.set(transaction, {writes, completion});
        return writes;
    }

    reportConnectionLoss(databaseName: string): void {
        this.lostDatabaseName = databaseName;
    }

    /** Returns the changes since the previous call, if any. Waits for open transactions, which can outlast the engine's promise. */
    async takeChanges(): Promise<StoreChanges | undefined> {
        for (const [transaction, {completion}] of this.openTransactions) {
            await completion;
            this.openTransactions.delete(transaction);
        }
        if (this.lostDatabaseName !== undefined) {
            throw new Error(`The browser closed or deleted the IndexedDB database ${this.lostDatabaseName}`);
        }
        if (this.changedRevisions.size === 0) {
            return undefined;
        }

        const revisions = [...this.changedRevisions];
        const recordChanges = coalesceWrites(this.committedTransactions.flat());
        this.changedRevisions.clear();
        this.committedTransactions = [];
        const databases = await Promise.all(revisions.map(async ([name, revision]) => ({...await this.getDescriptor(name), revision})));
        return {databases, ...recordChanges};
    }

    private async getDescriptor(databaseName: string): Promise<DatabaseDescriptor> {
        const descriptor = this.descriptors.get(databaseName) ?? await describeDatabase(databaseName);
        this.descriptors.set(databaseName, descriptor);
        return descriptor;
    }
}
