/**
 * The engine works on IndexedDB, and a mirror holds the authoritative copy of those databases. It has two purposes:
 *
 * - WebKit may evict the IndexedDB of a WebView.
 * - The engine stores a new Olm session and the room key that came through it in separate transactions. After a kill
 *   between the two, the message cannot be decrypted again and the key would be lost.
 *
 * The mirror commits all writes of one engine call in one transaction, before the call resolves. Each engine
 * transaction also stores a random revision in its own database. When a port opens and the revisions differ from
 * those in the mirror, IndexedDB is refilled from the mirror. The engine has already encrypted all secret values.
 */

type IndexSchema = {
    name: string;
    keyPath: string | string[];
    unique: boolean;
    multiEntry: boolean;
};

/** The engine's object stores use out-of-line keys and no key generator. */
export type ObjectStoreSchema = {
    name: string;
    indexes: IndexSchema[];
};

export type DatabaseDescriptor = {
    name: string;
    version: number;
    objectStores: ObjectStoreSchema[];

    /** Absent while a refill is incomplete. */
    revision?: string;
};

export type ObjectStoreId = {
    databaseName: string;
    objectStoreName: string;
};

/** `key` and `value` are serialised, and opaque to a mirror. */
export type RecordId = ObjectStoreId & {key: string};
export type StoreRecord = RecordId & {value: string};

/** The net effect of one engine call. `clearedObjectStores` applies first. */
export type StoreChanges = {
    databases: DatabaseDescriptor[];
    clearedObjectStores: ObjectStoreId[];
    deletedRecords: RecordId[];
    writtenRecords: StoreRecord[];
};

export type Mirror = {
    getDatabases: () => Promise<DatabaseDescriptor[]>;

    /** Returns up to `limit` records that follow `after` in the mirror's own order. */
    getRecords: (after: RecordId | undefined, limit: number) => Promise<StoreRecord[]>;

    /** Applies `changes` atomically and durably. */
    commitChanges: (changes: StoreChanges) => Promise<void>;
    close: () => Promise<void>;
};
