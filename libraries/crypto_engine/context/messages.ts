import type {DatabaseDescriptor, StoreChanges, StoreRecord} from '../mirror/types.ts';
import type {CryptoHostErrorCode} from '../port.ts';

/** The methods of a context: the Web Worker or WebView page in which one engine runs. */
export type ContextMethods = {
    describeDatabases: (storeName: string) => Promise<DatabaseDescriptor[]>;
    deleteDatabases: (storeName: string) => Promise<void>;
    createDatabases: (databases: DatabaseDescriptor[]) => Promise<void>;
    writeRecords: (records: StoreRecord[]) => Promise<void>;
    writeRevisions: (databases: DatabaseDescriptor[]) => Promise<void>;
    startEngine: (storeName: string) => Promise<void>;
    callEngine: (request: string) => Promise<{response: string; changes?: StoreChanges}>;
};

export type ContextRequest = {
    method: keyof ContextMethods;
    params: unknown;
};

/** A context sends `ready` once, then one `result` per request. A `failure` is final. */
export type ContextMessage =
    | {type: 'ready'}
    | {type: 'result'; result: unknown}
    | {type: 'failure'; code: CryptoHostErrorCode; message: string};
