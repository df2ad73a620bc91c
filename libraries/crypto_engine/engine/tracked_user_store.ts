import {openDB} from 'idb';

const OBJECT_STORE = 'tracked_users';

type DeviceListStatus = 'current' | 'outdated';

/** Holds the status of each tracked user's device list. Reads are served from memory. */
export type TrackedUserStore = {
    statusesByUserId: ReadonlyMap<string, DeviceListStatus>;
    setStatus: (userIds: string[], status: DeviceListStatus) => Promise<void>;
    close: () => void;
};

type Schema = {[OBJECT_STORE]: {key: string; value: {userId: string; status: DeviceListStatus}}};

export async function openTrackedUserStore(storeName: string): Promise<TrackedUserStore> {
    const database = await openDB<Schema>(`${storeName}::tracked_users`, 1, {
        upgrade: (newDatabase) => newDatabase.createObjectStore(OBJECT_STORE),
    });
    const statusesByUserId = new Map((await database.getAll(OBJECT_STORE)).map(({userId, status}) => [userId, status]));
    return {
        statusesByUserId,
        setStatus: async (userIds, status) => {
            const changedUserIds = userIds.filter((userId) => statusesByUserId.get(userId) !== status);
            if (changedUserIds.length > 0) {
                const transaction = database.transaction(OBJECT_STORE, 'readwrite');
                const objectStore = transaction.objectStore(OBJECT_STORE);
                await Promise.all([...changedUserIds.map((userId) => objectStore.put({userId, status}, userId)), transaction.done]);
                changedUserIds.forEach((userId) => statusesByUserId.set(userId, status));
            }
        },
        close: () => database.close(),
    };
}
