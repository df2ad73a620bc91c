import {deleteDB, openDB, unwrap} from 'idb';

import type {DatabaseDescriptor, ObjectStoreSchema} from './types.ts';

/** An object store that is added to each of the engine's databases. It holds one record. */
export const REVISION_OBJECT_STORE = 'mirror_revision';
export const REVISION_KEY = 'revision';

export function hasRevisionObjectStore(database: IDBDatabase): boolean {
    return database.objectStoreNames.contains(REVISION_OBJECT_STORE);
}

async function getDatabaseNames(storeName: string): Promise<string[]> {
    const databases = await indexedDB.databases();
    return databases.flatMap(({name}) => (name?.startsWith(`${storeName}::`) ? [name] : []));
}

function describeObjectStore(objectStore: IDBObjectStore): ObjectStoreSchema {
    const indexes = Array.from(objectStore.indexNames, (indexName) => {
        const {name, keyPath, unique, multiEntry} = objectStore.index(indexName);
        return {name, keyPath, unique, multiEntry};
    });
    return {name: objectStore.name, indexes};
}

export async function describeDatabase(name: string): Promise<DatabaseDescriptor> {
    const database = await openDB(name);
    try {
        if (!hasRevisionObjectStore(unwrap(database))) {
            return {name, version: database.version, objectStores: []};
        }
        const objectStoreNames = Array.from(database.objectStoreNames);
        const transaction = database.transaction(objectStoreNames);
        const objectStores = objectStoreNames.map((storeName) => describeObjectStore(unwrap(transaction.objectStore(storeName))));
        const revision = await transaction.objectStore(REVISION_OBJECT_STORE).get(REVISION_KEY) as string | undefined;
        return {name, version: database.version, objectStores, revision};
    } finally {
        database.close();
    }
}

export async function describeDatabases(storeName: string): Promise<DatabaseDescriptor[]> {
    return Promise.all((await getDatabaseNames(storeName)).map(describeDatabase));
}

export async function deleteDatabases(storeName: string): Promise<void> {
    await Promise.all((await getDatabaseNames(storeName)).map((name) => deleteDB(name)));
}
