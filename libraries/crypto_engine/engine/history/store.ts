import {openDB, type IDBPDatabase} from 'idb';

import type {BundleOffer} from '../../history_messages.ts';
import type {Grant} from './grants.ts';

/** `encryptedDetails` is encrypted with the store key (see `offers.ts`). */
export type StoredOffer = BundleOffer & {encryptedDetails: {iv: string; ciphertext: string; mac: string}};

type Schema = {
    grants: Grant[];

    /** The recipients who had no device when the room's current key was last used. */
    deviceless_users: string[];

    /** The offers of each sender are oldest first. */
    offers: StoredOffer[];

    /** At most one: the room key with which this device last encrypted. `OlmMachine` does not reveal its age. */
    outbound_sessions: Array<{sessionId: string; createdTs: number}>;
};

/** Lists by room ID. They are among the engine's databases, so they commit together with the keys that they refer to. */
export class HistoryStore {
    private readonly database: IDBPDatabase;

    constructor(database: IDBPDatabase) {
        this.database = database;
    }

    async getList<Name extends keyof Schema>(name: Name, roomId: string): Promise<Schema[Name]> {
        return await this.database.get(name, roomId) as Schema[Name] | undefined ?? [];
    }

    private async setList<Name extends keyof Schema>(name: Name, roomId: string, list: Schema[Name]): Promise<void> {
        const transaction = this.database.transaction(name, 'readwrite');
        const objectStore = transaction.objectStore(name);
        await Promise.all([list.length > 0 ? objectStore.put(list, roomId) : objectStore.delete(roomId), transaction.done]);
    }

    /** Writes only if the list changes, and resolves with the new list. */
    async updateList<Name extends keyof Schema>(name: Name, roomId: string, update: (list: Schema[Name]) => Schema[Name]) {
        const previousList = await this.getList(name, roomId);
        const list = update(previousList);
        if (JSON.stringify(list) !== JSON.stringify(previousList)) {
            await this.setList(name, roomId, list);
        }
        return list;
    }

    listRoomIds(name: keyof Schema): Promise<string[]> {
        return this.database.getAllKeys(name) as Promise<string[]>;
    }

    close(): void {
        this.database.close();
    }
}

export async function openHistoryStore(storeName: string): Promise<HistoryStore> {
    const names: Array<keyof Schema> = ['grants', 'deviceless_users', 'offers', 'outbound_sessions'];
    return new HistoryStore(await openDB(`${storeName}::history`, 1, {
        upgrade: (database) => names.forEach((name) => database.createObjectStore(name)),
    }));
}
