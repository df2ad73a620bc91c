import {mkdtemp, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {expect, onTestFinished, test, vi} from 'vitest';

import {createNodeSqliteDriver} from '@test/app/sqlite_driver';

import {DATABASE_NAME, openDatabase} from './database';

import type {Reader} from './transaction';

const GAP = {room_id: '!a', position: 1, token: 'first'};

async function openTestDatabase() {
    const directory = await mkdtemp(path.join(tmpdir(), 'chancery-database-'));
    const driver = createNodeSqliteDriver(directory);
    const database = await openDatabase(driver);
    onTestFinished(() => database.close().then(() => rm(directory, {recursive: true})));
    return {database, directory, driver};
}

function readGaps(reader: Reader) {
    return reader.query('SELECT * FROM gaps');
}

test('a read that starts during a transaction sees all of it', async () => {
    const {database} = await openTestDatabase();
    let concurrentRead;

    await database.write(async (transaction) => {
        await transaction.insertRows('gaps', [GAP]);
        concurrentRead = database.read(readGaps);
        await transaction.insertRows('gaps', [{...GAP, position: 2}]);
    });

    expect(await concurrentRead).toHaveLength(2);
});

test('a failed transaction stores nothing and notifies nobody', async () => {
    const {database} = await openTestDatabase();
    const listener = vi.fn();
    database.subscribe(listener);

    await expect(database.write(async (transaction) => {
        await transaction.insertRows('gaps', [GAP]);
        await transaction.insertRows('gaps', [GAP]);
    })).rejects.toThrow('UNIQUE');

    expect(await database.read(readGaps)).toEqual([]);
    expect(listener).not.toHaveBeenCalled();
});

test('an upsert reports only the rooms whose rows differ', async () => {
    const {database} = await openTestDatabase();
    await database.write((transaction) => transaction.insertRows('gaps', [GAP, {...GAP, room_id: '!b'}]));

    const roomIds = await database.write((transaction) => transaction.upsertRows('gaps', [GAP, {...GAP, room_id: '!b', token: 'next'}]));

    expect(roomIds).toEqual(['!b']);
});

test('opening truncates the write-ahead log of a database that was not closed', async () => {
    const {database, directory, driver} = await openTestDatabase();
    await database.write((transaction) => transaction.insertRows('gaps', [GAP]));

    const reopenedDatabase = await openDatabase(driver);
    onTestFinished(() => reopenedDatabase.close());

    expect(await stat(path.join(directory, `${DATABASE_NAME}-wal`))).toMatchObject({size: 0});
    expect(await reopenedDatabase.read(readGaps)).toEqual([GAP]);
});

test('refuses a database that a newer version of the app has migrated', async () => {
    const {database, driver} = await openTestDatabase();
    await database.write((transaction) => transaction.query('PRAGMA user_version = 999'));

    await expect(openDatabase(driver)).rejects.toThrow('version 999 is newer');
});
