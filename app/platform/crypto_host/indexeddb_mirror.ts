import {openDB, type IDBPDatabase} from 'idb';

import type {DatabaseDescriptor, Mirror, ObjectStoreId, RecordId, StoreChanges, StoreRecord} from '@chancery/crypto-engine/mirror/types';

type MirrorSchema = {
    databases: {key: string; value: DatabaseDescriptor};
    records: {key: string[]; value: StoreRecord};
};

function getRecordKey({databaseName, objectStoreName, key}: RecordId): string[] {
    return [databaseName, objectStoreName, key];
}

/** In IndexedDB's key order, an array follows every string. */
function getObjectStoreRange({databaseName, objectStoreName}: ObjectStoreId): IDBKeyRange {
    return IDBKeyRange.bound([databaseName, objectStoreName], [databaseName, objectStoreName, []]);
}

async function commitChanges(database: IDBPDatabase<MirrorSchema>, changes: StoreChanges): Promise<void> {
    // The server deletes a to-device message once it is acknowledged, so a commit must survive power loss.
    const transaction = database.transaction(['databases', 'records'], 'readwrite', {durability: 'strict'});
    const records = transaction.objectStore('records');
    await Promise.all([
        ...changes.databases.map((descriptor) => transaction.objectStore('databases').put(descriptor)),
        ...changes.clearedObjectStores.map((objectStore) => records.delete(getObjectStoreRange(objectStore))),
        ...changes.deletedRecords.map((record) => records.delete(getRecordKey(record))),
        ...changes.writtenRecords.map((record) => records.put(record)),
        transaction.done,
    ]);
}

export async function openIndexedDbMirror(name: string): Promise<Mirror> {
    const database = await openDB<MirrorSchema>(name, 1, {
        upgrade: (newDatabase) => {
            newDatabase.createObjectStore('databases', {keyPath: 'name'});
            newDatabase.createObjectStore('records', {keyPath: ['databaseName', 'objectStoreName', 'key']});
        },
    });
    return {
        getDatabases: () => database.getAll('databases'),
        getRecords: (after, limit) => database.getAll('records', after && IDBKeyRange.lowerBound(getRecordKey(after), true), limit),
        commitChanges: (changes) => commitChanges(database, changes),
        close: () => Promise.resolve(database.close()),
    };
}
