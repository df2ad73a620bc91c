// One connection, used by one reader or writer at a time. Statements are asynchronous, so without the lock a read
// could run inside another caller's transaction and see half of it.

import {Mutex} from 'async-mutex';

import {AppError} from '@utils/errors';
import {logWarning} from '@utils/log';

import {compactIfDue, markCompactionPending, type CompactionTrigger} from './compaction';
import {applyMigrations} from './migrations';
import {Reader, Transaction} from './transaction';

import type {ChangeSet} from './change_set';
import type {Unsubscribe} from '@typings/platform/device';
import type {SqliteConnection, SqliteDriver} from '@typings/platform/sqlite';

type ChangeListener = (changes: ChangeSet) => void;
type CommitHook = (transaction: Transaction) => Promise<void>;

export const DATABASE_NAME = 'chancery.db';

// A commit must be durable, because the server deletes to-device messages once the sync token advances.
const CONNECTION_PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY';

// 32 MiB holds the table that a search over 100,000 messages scans.
const CACHE_PRAGMA = 'PRAGMA cache_size = -32768';

/**
 * `secure_delete` clears only the new version of a page. Earlier versions stay in the database file until a checkpoint, and in the
 * write-ahead log until it is truncated. A failure, as on a full disk, does not undo a commit, so it is only logged.
 */
async function truncateWriteAheadLog(connection: SqliteConnection): Promise<void> {
    try {
        await connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
    } catch (error) {
        logWarning('Truncating the write-ahead log failed', error);
    }
}

export class Database {
    private readonly connection: SqliteConnection;
    private readonly mutex = new Mutex();
    private readonly listeners = new Set<ChangeListener>();
    private readonly commitHooks: CommitHook[] = [];
    private isClosed = false;

    constructor(connection: SqliteConnection) {
        this.connection = connection;
    }

    read<Result>(operation: (reader: Reader) => Promise<Result>): Promise<Result> {
        return this.runExclusive(() => operation(new Reader(this.connection)));
    }

    /** Runs `operation` in one transaction, and notifies the listeners after the commit. */
    async write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
        const transaction = new Transaction(this.connection);
        const result = await this.runExclusive(() => this.runTransaction(transaction, operation));
        this.listeners.forEach((listener) => listener(transaction.changes));
        return result;
    }

    /** Removes the remaining copies of erased text. Other operations wait meanwhile, for seconds in a large database. */
    compactIfDue(trigger: CompactionTrigger): Promise<void> {
        return this.runExclusive(() => compactIfDue(this.connection, trigger));
    }

    /** `hook` runs last in every transaction, to update the rows that derive from its changes. */
    addCommitHook(hook: CommitHook): void {
        this.commitHooks.push(hook);
    }

    subscribe(listener: ChangeListener): Unsubscribe {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }

    /** After a commit, these include the reads of the live queries that it invalidated. */
    waitForQueuedOperations(): Promise<void> {
        return this.mutex.runExclusive(() => undefined);
    }

    /** Waits for the operations that are already queued. Later ones reject. */
    close(): Promise<void> {
        this.listeners.clear();
        return this.runExclusive(() => {
            this.isClosed = true;
            return this.connection.close();
        });
    }

    private runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
        return this.mutex.runExclusive(() => {
            if (this.isClosed) {
                throw new AppError('signed_out', 'The database is closed');
            }
            return operation();
        });
    }

    private async runTransaction<Result>(transaction: Transaction, operation: (transaction: Transaction) => Promise<Result>) {
        await this.connection.executeScript('BEGIN IMMEDIATE');
        try {
            const result = await operation(transaction);
            for (const hook of this.commitHooks) {
                await hook(transaction);
            }
            if (transaction.hasErasedText) {
                await markCompactionPending(this.connection);
            }
            await this.connection.executeScript('COMMIT');
            if (transaction.hasErasedText) {
                await truncateWriteAheadLog(this.connection);
            }
            return result;
        } catch (error) {
            // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
            await Promise.allSettled([this.connection.executeScript('ROLLBACK')]);
            throw error;
        }
    }
}

export async function openDatabase(driver: SqliteDriver): Promise<Database> {
    const connection = await driver.openDatabase(DATABASE_NAME);
    try {
        await connection.executeScript(`${CONNECTION_PRAGMAS}; ${CACHE_PRAGMA}`);
        await applyMigrations(connection);
    } catch (error) {
        await connection.close();
        throw error;
    }

    // The previous run may have ended between a commit and its truncation.
    await truncateWriteAheadLog(connection);
    return new Database(connection);
}
