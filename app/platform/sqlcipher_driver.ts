import type {KeyValueStore} from '@typings/platform/key_value_store';
import type {SqliteDriver} from '@typings/platform/sqlite';

type Dependencies = {

    /** Opens files with a SQLCipher build of SQLite. */
    fileDriver: SqliteDriver;
    secureStore: KeyValueStore;
    getRandomBytes: (byteCount: number) => Promise<Uint8Array>;
};

const KEY_BYTES = 32;

function getKeyItemName(databaseName: string): string {
    return `database_key.${databaseName}`;
}

/** Encrypts each database under its own random key, which is kept in `secureStore`. */
export function createSqlcipherDriver({fileDriver, secureStore, getRandomBytes}: Dependencies): SqliteDriver {
    async function createKey(databaseName: string): Promise<string> {
        // A file can outlive its key, as after an interrupted deletion, and then cannot be read.
        await fileDriver.deleteDatabase(databaseName);

        const key = Array.from(await getRandomBytes(KEY_BYTES), (byte) => byte.toString(16).padStart(2, '0')).join('');
        await secureStore.setItem(getKeyItemName(databaseName), key);
        return key;
    }

    return {
        async openDatabase(name) {
            const key = await secureStore.getItem(getKeyItemName(name)) ?? await createKey(name);
            const connection = await fileDriver.openDatabase(name);

            // PRAGMA takes no bound parameters. The x'...' form is a raw key, which skips key derivation.
            await connection.executeScript(`PRAGMA key = "x'${key}'"`);
            return connection;
        },
        async deleteDatabase(name) {
            await secureStore.removeItem(getKeyItemName(name));
            await fileDriver.deleteDatabase(name);
        },
    };
}
