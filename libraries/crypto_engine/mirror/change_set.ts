import type {ObjectStoreId, RecordId, StoreChanges, StoreRecord} from './types.ts';

export type Write =
    | {type: 'put'; record: StoreRecord}
    | {type: 'delete'; record: RecordId}
    | {type: 'clear'; objectStore: ObjectStoreId};

function serializeObjectStoreId({databaseName, objectStoreName}: ObjectStoreId): string {
    return JSON.stringify([databaseName, objectStoreName]);
}

/** Reduces `writes`, which are in commit order, to the last write of each record that no later `clear` covers. */
export function coalesceWrites(writes: Write[]): Omit<StoreChanges, 'databases'> {
    const clearedObjectStores = new Map<string, ObjectStoreId>();
    const visitedRecordIds = new Set<string>();
    const deletedRecords: RecordId[] = [];
    const writtenRecords: StoreRecord[] = [];

    for (const write of [...writes].reverse()) {
        if (write.type === 'clear') {
            clearedObjectStores.set(serializeObjectStoreId(write.objectStore), write.objectStore);
            continue;
        }
        const objectStoreId = serializeObjectStoreId(write.record);
        const recordId = objectStoreId + write.record.key;
        if (clearedObjectStores.has(objectStoreId) || visitedRecordIds.has(recordId)) {
            continue;
        }
        visitedRecordIds.add(recordId);
        if (write.type === 'put') {
            writtenRecords.push(write.record);
        } else {
            deletedRecords.push(write.record);
        }
    }
    return {clearedObjectStores: [...clearedObjectStores.values()], deletedRecords, writtenRecords};
}
