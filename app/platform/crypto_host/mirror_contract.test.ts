import 'fake-indexeddb/auto';

import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {parse} from 'devalue';
import * as fc from 'fast-check';
import {openDB, unwrap, type IDBPDatabase} from 'idb';
import {afterAll, describe, expect, it} from 'vitest';

import {describeDatabases} from '@chancery/crypto-engine/mirror/databases';
import {interceptWrites} from '@chancery/crypto-engine/mirror/interception';
import {Journal} from '@chancery/crypto-engine/mirror/journal';
import {createNodeSqliteDriver} from '@test/app/sqlite_driver';

import {openIndexedDbMirror} from './indexeddb_mirror';
import {openSqliteMirror} from './sqlite_mirror';

import type {Mirror} from '@chancery/crypto-engine/mirror/types';

const OBJECT_STORE_NAMES = ['keys', 'keys_backup'];
const PAGE_SIZE = 3;

const OPERATIONS = {
    put: (objectStore, key, value) => objectStore.put(value, key),
    add: (objectStore, key, value) => unwrap(objectStore).add(value, key).addEventListener('error', (event) => {
        event.preventDefault();
        event.stopPropagation();
    }),
    delete: (objectStore, key) => objectStore.delete(key),
    deleteRange: (objectStore, key) => objectStore.delete(IDBKeyRange.lowerBound(key)),
    clear: (objectStore) => objectStore.clear(),
    cursorUpdate: async (objectStore, key, value) => (await objectStore.openCursor(IDBKeyRange.lowerBound(key)))?.update(value),
    cursorDelete: async (objectStore, key) => (await objectStore.openCursor(IDBKeyRange.lowerBound(key)))?.delete(),
};

const transactionArbitrary = fc.record({
    isAborted: fc.constantFrom(false, false, false, true),
    operations: fc.array(fc.record({
        name: fc.oneof(fc.constant('put'), fc.constantFrom(...Object.keys(OPERATIONS))),
        objectStoreName: fc.constantFrom(...OBJECT_STORE_NAMES),
        key: fc.constantFrom('a', 'a\u001db', 'é"', '1', 1),
        value: fc.oneof(fc.string({unit: 'binary'}), fc.record({bytes: fc.uint8Array()}, {noNullPrototype: true})),
    })),
});

const sqliteDirectory = mkdtempSync(path.join(tmpdir(), 'chancery-mirror-'));
const journal = new Journal();
interceptWrites(journal);

afterAll(() => rmSync(sqliteDirectory, {recursive: true}));

function createDatabase(storeName: string): Promise<IDBPDatabase> {
    return openDB(`${storeName}::test`, 1, {upgrade: (database) => OBJECT_STORE_NAMES.forEach((name) => database.createObjectStore(name))});
}

/** Does not wait for the transaction to complete, as the engine does not always. */
async function runTransaction(database: IDBPDatabase, {operations, isAborted}): Promise<void> {
    const transaction = database.transaction(OBJECT_STORE_NAMES, 'readwrite');
    for (const {name, objectStoreName, key, value} of operations) {
        await OPERATIONS[name](transaction.objectStore(objectStoreName), key, value);
    }
    if (isAborted) {
        transaction.abort();
        await expect(transaction.done).rejects.toThrow();
    }
}

async function flushJournal(mirror: Mirror): Promise<void> {
    const changes = await journal.takeChanges();
    if (changes) {
        await mirror.commitChanges(changes);
    }

    // In this test the IndexedDB mirror shares the intercepted context, so its own writes are discarded here.
    await journal.takeChanges();
}

async function readMirror(mirror: Mirror): Promise<Set<unknown>> {
    const entries = new Set();
    let records = await mirror.getRecords(undefined, PAGE_SIZE);
    while (records.length > 0) {
        records.forEach(({objectStoreName, key, value}) => entries.add([objectStoreName, parse(key), parse(value)]));
        records = await mirror.getRecords(records.at(-1), PAGE_SIZE);
    }
    return entries;
}

async function readDatabase(database: IDBPDatabase): Promise<Set<unknown>> {
    const entries = new Set();
    for (const objectStoreName of OBJECT_STORE_NAMES) {
        for await (const {key, value} of database.transaction(objectStoreName).store) {
            entries.add([objectStoreName, key, value]);
        }
    }
    return entries;
}

describe.each([
    ['SQLite mirror', (name: string) => openSqliteMirror(createNodeSqliteDriver(sqliteDirectory), name)],
    ['IndexedDB mirror', (name: string) => openIndexedDbMirror(name).finally(() => journal.takeChanges())],
])('%s', (_name, openMirror) => {
    it('holds the records of the database after any sequence of transactions', async () => {
        await fc.assert(fc.asyncProperty(fc.array(fc.array(transactionArbitrary, {maxLength: 3}), {maxLength: 4}), async (calls) => {
            const storeName = randomUUID();
            const mirror = await openMirror(storeName);
            const database = await createDatabase(storeName);
            await flushJournal(mirror);

            for (const transactions of calls) {
                await Promise.all(transactions.map((transaction) => runTransaction(database, transaction)));
                await flushJournal(mirror);
                expect(await readMirror(mirror)).toEqual(await readDatabase(database));
                expect(await mirror.getDatabases()).toEqual(await describeDatabases(storeName));
            }
            await mirror.close();
        }), {seed: 1, numRuns: 60});
    });

    it('follows a schema migration', async () => {
        const storeName = randomUUID();
        const mirror = await openMirror(storeName);
        const database = await createDatabase(storeName);
        await database.transaction('keys', 'readwrite').objectStore('keys').put('old', 'a');
        database.close();
        await flushJournal(mirror);

        await openDB(database.name, 2, {
            upgrade: (upgradedDatabase) => {
                upgradedDatabase.deleteObjectStore('keys');
                const objectStore = upgradedDatabase.createObjectStore('keys_v2');
                objectStore.createIndex('by_sender', ['sender', 'id']);
                objectStore.put('new', 'a');
            },
        });
        await flushJournal(mirror);

        expect(await readMirror(mirror)).toEqual(new Set([['keys_v2', 'a', 'new']]));
        expect(await mirror.getDatabases()).toEqual(await describeDatabases(storeName));
        await mirror.close();
    });
});
