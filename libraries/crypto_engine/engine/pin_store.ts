import {openDB} from 'idb';

const OBJECT_STORE = 'pins';
const OWN_MASTER_KEY = 'own_master_key';

/** Holds the accepted public master key of the account's own user. `OlmMachine` pins only other users' identities. */
export type PinStore = {
    getMasterKey: () => Promise<string | undefined>;
    setMasterKey: (masterKey: string) => Promise<void>;
    close: () => void;
};

export async function openPinStore(storeName: string): Promise<PinStore> {
    const database = await openDB<{[OBJECT_STORE]: {key: string; value: string}}>(`${storeName}::pins`, 1, {
        upgrade: (newDatabase) => newDatabase.createObjectStore(OBJECT_STORE),
    });
    return {
        getMasterKey: () => database.get(OBJECT_STORE, OWN_MASTER_KEY),
        setMasterKey: async (masterKey) => {
            const transaction = database.transaction(OBJECT_STORE, 'readwrite');
            await Promise.all([transaction.objectStore(OBJECT_STORE).put(masterKey, OWN_MASTER_KEY), transaction.done]);
        },
        close: () => database.close(),
    };
}
