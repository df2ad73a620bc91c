import {Asset} from 'expo-asset';

import wasmAsset from '@chancery/crypto-engine/generated/engine.wasm';

import {createWorkerHost} from './worker_host';

import type {MountableCryptoHost} from '@typings/platform/crypto_host';

// Expo's bundler recognises this exact form of expression and emits the script as a separate bundle.
function createWorker(): Worker {
    return new Worker(new URL('@chancery/crypto-engine/generated/worker.js', window.location.href));
}

export function createCryptoHost(): MountableCryptoHost {
    const wasmUrl = new URL(Asset.fromModule(wasmAsset).uri, window.location.href);
    return {host: createWorkerHost(createWorker, wasmUrl.href)};
}
