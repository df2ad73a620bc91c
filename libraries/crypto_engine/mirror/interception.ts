import {stringify} from 'devalue';

import {hasRevisionObjectStore, REVISION_OBJECT_STORE} from './databases.ts';

import type {Write} from './change_set.ts';
import type {Journal} from './journal.ts';
import type {ObjectStoreId, RecordId} from './types.ts';

type Method = (...args: never[]) => unknown;

function wrapMethod<Name extends string, Target extends Record<Name, Method>>(
    prototype: Target,
    name: Name,
    wrapper: (target: Target, callOriginal: Target[Name], args: Parameters<Target[Name]>) => ReturnType<Target[Name]>,
): void {
    prototype[name] = new Proxy(prototype[name], {
        apply: (method, target: Target, args: Parameters<Target[Name]>) => wrapper(target, method.bind(target) as Target[Name], args),
    });
}

function getObjectStoreId(objectStore: IDBObjectStore): ObjectStoreId {
    return {databaseName: objectStore.transaction.db.name, objectStoreName: objectStore.name};
}

function getRecordId(objectStore: IDBObjectStore, key: IDBValidKey): RecordId {
    return {...getObjectStoreId(objectStore), key: stringify(key)};
}

function getCursorObjectStore({source}: IDBCursor): IDBObjectStore {
    return source instanceof IDBIndex ? source.objectStore : source;
}

/** Requests succeed in the order of their creation, so the journal receives writes in order and omits failed ones. */
function recordOnSuccess<Request extends EventTarget>(
    journal: Journal,
    objectStore: IDBObjectStore,
    request: Request,
    getWrites: () => Write[],
): Request {
    if (objectStore.name !== REVISION_OBJECT_STORE) {
        const writes = journal.trackTransaction(objectStore.transaction);
        request.addEventListener('success', () => getWrites().forEach((write) => writes.push(write)));
    }
    return request;
}

function recordPut(journal: Journal, objectStore: IDBObjectStore, request: IDBRequest<IDBValidKey>, value: unknown) {
    const serializedValue = stringify(value);
    return recordOnSuccess(journal, objectStore, request, () => [
        {type: 'put', record: {...getRecordId(objectStore, request.result), value: serializedValue}},
    ]);
}

function recordDelete(journal: Journal, objectStore: IDBObjectStore, request: IDBRequest<undefined>, getKeys: () => IDBValidKey[]) {
    const getWrites = () => getKeys().map((key): Write => ({type: 'delete', record: getRecordId(objectStore, key)}));
    return recordOnSuccess(journal, objectStore, request, getWrites);
}

function interceptObjectStoreWrites(journal: Journal): void {
    for (const name of ['add', 'put'] as const) {
        wrapMethod(IDBObjectStore.prototype, name, (objectStore, callOriginal, [value, key]) => {
            return recordPut(journal, objectStore, callOriginal(value, key), value);
        });
    }
    wrapMethod(IDBObjectStore.prototype, 'delete', (objectStore, callOriginal, [keyOrRange]) => {
        const keysRequest = objectStore.getAllKeys(keyOrRange);
        return recordDelete(journal, objectStore, callOriginal(keyOrRange), () => keysRequest.result);
    });
    wrapMethod(IDBObjectStore.prototype, 'clear', (objectStore, callOriginal) => {
        return recordOnSuccess(journal, objectStore, callOriginal(), () => [{type: 'clear', objectStore: getObjectStoreId(objectStore)}]);
    });
}

function interceptCursorWrites(journal: Journal): void {
    wrapMethod(IDBCursor.prototype, 'update', (cursor, callOriginal, [value]) => {
        return recordPut(journal, getCursorObjectStore(cursor), callOriginal(value), value);
    });
    wrapMethod(IDBCursor.prototype, 'delete', (cursor, callOriginal) => {
        const {primaryKey} = cursor;
        return recordDelete(journal, getCursorObjectStore(cursor), callOriginal(), () => [primaryKey]);
    });
}

function observeConnection(journal: Journal, database: IDBDatabase): void {
    database.addEventListener('close', () => journal.reportConnectionLoss(database.name));
    database.addEventListener('versionchange', ({newVersion}) => {
        // An unmounted WebView can outlive its port, and its connections must not block the next port's refill.
        if (newVersion === null) {
            database.close();
            journal.reportConnectionLoss(database.name);
        }
    });
}

function interceptSchemaChanges(journal: Journal): void {
    const upgradeTransactions = new WeakMap<IDBDatabase, IDBTransaction>();
    wrapMethod(IDBFactory.prototype, 'open', (_factory, callOriginal, args) => {
        const request = callOriginal(...args);
        request.addEventListener('success', () => observeConnection(journal, request.result));
        request.addEventListener('upgradeneeded', () => {
            const transaction = request.transaction as IDBTransaction;
            upgradeTransactions.set(request.result, transaction);
            if (hasRevisionObjectStore(request.result)) {
                journal.trackTransaction(transaction);
            }
        });
        return request;
    });
    wrapMethod(IDBDatabase.prototype, 'createObjectStore', (database, callOriginal, args) => {
        // The engine recognises a new database by its lack of object stores, so this one is not created any earlier.
        if (!hasRevisionObjectStore(database)) {
            journal.trackTransaction(callOriginal(REVISION_OBJECT_STORE).transaction);
        }
        return callOriginal(...args);
    });
    wrapMethod(IDBDatabase.prototype, 'deleteObjectStore', (database, callOriginal, [name]) => {
        // The intercepted `clear` removes the object store's records from the mirror.
        upgradeTransactions.get(database)?.objectStore(name).clear();
        callOriginal(name);
    });
}

function interceptTransactionScopes(): void {
    wrapMethod(IDBDatabase.prototype, 'transaction', (_database, callOriginal, [names, mode, options]) => {
        const scope = typeof names === 'string' ? [names] : [...names];
        return callOriginal(mode === 'readwrite' ? [...scope, REVISION_OBJECT_STORE] : scope, mode, options);
    });
}

/** Wraps the standard IndexedDB methods of this JavaScript context so that `journal` receives every write. */
export function interceptWrites(journal: Journal): void {
    interceptSchemaChanges(journal);
    interceptTransactionScopes();
    interceptObjectStoreWrites(journal);
    interceptCursorWrites(journal);
}
