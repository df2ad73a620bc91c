import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {expect, onTestFinished, test, vi} from 'vitest';

import {createNodeSqliteDriver} from '@test/app/sqlite_driver';

import {getCompactionIntervalMs} from './compaction';
import {DATABASE_NAME, openDatabase} from './database';
import compactionMigration from './migrations/009_compaction';
import {storeSyncToken} from './writers/sync_state';

const HOUR_MS = 60 * 60 * 1000;

/** `onVacuum` is called before each VACUUM. */
async function openTestDatabase() {
    vi.useFakeTimers({toFake: ['Date']});
    const directory = await mkdtemp(path.join(tmpdir(), 'chancery-compaction-'));
    const driver = createNodeSqliteDriver(directory);
    const connection = await driver.openDatabase(DATABASE_NAME);
    const onVacuum = vi.fn();
    const executeScript = (sql: string) => {
        if (sql.includes('VACUUM')) {
            onVacuum();
        }
        return connection.executeScript(sql);
    };
    const database = await openDatabase({...driver, openDatabase: async () => ({...connection, executeScript})});
    onTestFinished(async () => {
        vi.useRealTimers();
        await database.close();
        await rm(directory, {recursive: true});
    });

    const eraseText = () => database.write(async (transaction) => {
        transaction.hasErasedText = true;
    });
    return {connection, database, eraseText, onVacuum};
}

test('a database without erased text is not compacted', async () => {
    const {database, onVacuum} = await openTestDatabase();
    await database.write((transaction) => storeSyncToken(transaction, 'token'));

    await database.compactIfDue('idle');

    expect(onVacuum).not.toHaveBeenCalled();
});

test('one erasure leads to one compaction', async () => {
    const {database, eraseText, onVacuum} = await openTestDatabase();
    await eraseText();

    await database.compactIfDue('idle');
    vi.setSystemTime(Date.now() + HOUR_MS);
    await database.compactIfDue('idle');

    expect(onVacuum).toHaveBeenCalledTimes(1);
});

test.each([['advances', HOUR_MS], ['is set back', -HOUR_MS]])('a second compaction waits until the clock %s', async (_name, offsetMs) => {
    const {database, eraseText, onVacuum} = await openTestDatabase();
    await eraseText();
    await database.compactIfDue('idle');
    await eraseText();

    await database.compactIfDue('idle');
    expect(onVacuum).toHaveBeenCalledTimes(1);

    vi.setSystemTime(Date.now() + offsetMs);
    await database.compactIfDue('idle');
    expect(onVacuum).toHaveBeenCalledTimes(2);
});

test('a failed compaction is repeated only after the interval', async () => {
    const {database, eraseText, onVacuum} = await openTestDatabase();
    await eraseText();
    onVacuum.mockImplementationOnce(() => {
        throw new Error('database or disk is full');
    });
    await expect(database.compactIfDue('idle')).rejects.toThrow('disk is full');

    await database.compactIfDue('idle');
    expect(onVacuum).toHaveBeenCalledTimes(1);

    vi.setSystemTime(Date.now() + HOUR_MS);
    await database.compactIfDue('idle');
    expect(onVacuum).toHaveBeenCalledTimes(2);
});

test('an erasure that starts during a compaction leads to another', async () => {
    const {database, eraseText, onVacuum} = await openTestDatabase();
    await eraseText();
    onVacuum.mockImplementationOnce(eraseText);
    await database.compactIfDue('idle');

    vi.setSystemTime(Date.now() + HOUR_MS);
    await database.compactIfDue('idle');

    expect(onVacuum).toHaveBeenCalledTimes(2);
});

test('the migration schedules a compaction of a database that has synced', async () => {
    const {connection, database, onVacuum} = await openTestDatabase();
    await database.write((transaction) => storeSyncToken(transaction, 'token'));
    await connection.executeScript(`DROP TABLE compaction; ${compactionMigration}`);

    await database.compactIfDue('idle');

    expect(onVacuum).toHaveBeenCalledTimes(1);
});

test.each([
    [6_000_000, 'idle', 1],
    [60_000_000, 'idle', 10],
    [1_000_000_000, 'idle', 24],
    [6_000_000, 'background', 1],
    [60_000_000, 'background', 168],
])('the interval for %i bytes and the trigger %s is %i h', (sizeBytes, trigger, hourCount) => {
    expect(getCompactionIntervalMs(sizeBytes, trigger)).toBe(hourCount * HOUR_MS);
});
