import {parse} from 'devalue';
import {openDB, type IDBPDatabase} from 'idb';

import {REVISION_KEY, REVISION_OBJECT_STORE} from './databases.ts';

import type {DatabaseDescriptor, ObjectStoreSchema, StoreRecord} from './types.ts';

function createObjectStore(database: IDBPDatabase, schema: ObjectStoreSchema): void {
    const objectStore = database.createObjectStore(schema.name);
    for (const {name, keyPath, unique, multiEntry} of schema.indexes) {
        objectStore.createIndex(name, keyPath, {unique, multiEntry});
    }
}

export async function createDatabases(descriptors: DatabaseDescriptor[]): Promise<void> {
    for (const {name, version, objectStores} of descriptors) {
        const database = await openDB(name, version, {
            upgrade: (newDatabase) => objectStores.forEach((schema) => createObjectStore(newDatabase, schema)),
        });
        database.close();
    }
}

async function writeDatabaseRecords(databaseName: string, records: StoreRecord[]): Promise<void> {
    const database = await openDB(databaseName);
    const transaction = database.transaction(Array.from(database.objectStoreNames), 'readwrite');
    const requests = records.map(({objectStoreName, key, value}) => {
        return transaction.objectStore(objectStoreName).put(parse(value), parse(key) as IDBValidKey);
    });
    await Promise.all([...requests, transaction.done]).finally(() => database.close());
}

export async function writeRecords(records: StoreRecord[]): Promise<void> {
    for (const name of new Set(records.map(({databaseName}) => databaseName))) {
        await writeDatabaseRecords(name, records.filter(({databaseName}) => databaseName === name));
    }
}

/** The last step of a refill, so that an interrupted refill is repeated. */
export async function writeRevisions(descriptors: DatabaseDescriptor[]): Promise<void> {
    for (const {name, revision} of descriptors) {
        const database = await openDB(name);
        await database.put(REVISION_OBJECT_STORE, revision, REVISION_KEY).finally(() => database.close());
    }
}
