import {deleteDB} from 'idb';

import {ContextChannel} from '@chancery/crypto-engine/context/channel';
import {deleteDatabases} from '@chancery/crypto-engine/mirror/databases';
import {openMirroredPort} from '@chancery/crypto-engine/mirror/mirrored_port';
import {CryptoHostError} from '@chancery/crypto-engine/port';

import {openIndexedDbMirror} from './indexeddb_mirror';

import type {CryptoHost} from '@typings/platform/crypto_host';

/** Allows for downloading the wasm module over a slow connection. */
const CALL_TIMEOUT_MS = 300_000;

function getMirrorName(storeName: string): string {
    return `${storeName}-mirror`;
}

function connectWorker(worker: Worker, wasmUrl: string): ContextChannel {
    const channel = new ContextChannel({
        postMessage: (message) => worker.postMessage(message),
        destroyContext: () => worker.terminate(),
        timeoutMs: CALL_TIMEOUT_MS,
    });
    worker.addEventListener('message', (event: MessageEvent<string>) => channel.receiveMessage(event.data));
    worker.addEventListener('error', (event) => {
        channel.terminate(new CryptoHostError('terminated', `The crypto worker failed: ${event.message ?? 'its script did not load'}`));
    });
    worker.postMessage(wasmUrl);
    return channel;
}

/** `wasmUrl` must be absolute. */
export function createWorkerHost(createWorker: () => Worker, wasmUrl: string): CryptoHost {
    let preloadedChannel: ContextChannel | undefined;

    const openChannel = () => {
        const channel = preloadedChannel && !preloadedChannel.isTerminated ? preloadedChannel : connectWorker(createWorker(), wasmUrl);
        preloadedChannel = undefined;
        return channel;
    };

    return {
        preloadEngine: () => {
            preloadedChannel = openChannel();
        },
        openPort: (storeName) => openMirroredPort({
            storeName,
            openMirror: () => openIndexedDbMirror(getMirrorName(storeName)),
            openChannel,
        }),
        deleteStore: async (storeName) => {
            await deleteDB(getMirrorName(storeName));
            await deleteDatabases(storeName);
        },
    };
}
