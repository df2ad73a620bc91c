import {openMirroredPort} from '@chancery/crypto-engine/mirror/mirrored_port';
import {isCryptoHostError} from '@chancery/crypto-engine/port';

import {openSqliteMirror} from './sqlite_mirror';

import type {ContextChannel} from '@chancery/crypto-engine/context/channel';
import type {CryptoHost} from '@typings/platform/crypto_host';
import type {SqliteDriver} from '@typings/platform/sqlite';

function getMirrorFileName(storeName: string): string {
    return `${storeName}.db`;
}

async function deletePageDatabases(channel: ContextChannel, storeName: string): Promise<void> {
    try {
        await channel.call('deleteDatabases', storeName);
    } catch (error) {
        // Lockdown Mode must not prevent signing out. Any records that remain are unreadable without the store key.
        if (!isCryptoHostError(error, 'webassembly_unavailable')) {
            throw error;
        }
    } finally {
        channel.close();
    }
}

/** `openChannel` loads the engine's page in a new WebView. */
export function createWebViewHost(openChannel: () => ContextChannel, sqlite: SqliteDriver): CryptoHost {
    return {
        openPort: (storeName) => openMirroredPort({
            storeName,
            openMirror: () => openSqliteMirror(sqlite, getMirrorFileName(storeName)),
            openChannel,
        }),
        deleteStore: async (storeName) => {
            await sqlite.deleteDatabase(getMirrorFileName(storeName));
            await deletePageDatabases(openChannel(), storeName);
        },
    };
}
