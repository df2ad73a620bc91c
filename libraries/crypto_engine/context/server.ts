import {initAsync} from '@matrix-org/matrix-sdk-crypto-wasm';

import {createEngine} from '../engine/engine.ts';
import {deleteDatabases, describeDatabases} from '../mirror/databases.ts';
import {interceptWrites} from '../mirror/interception.ts';
import {Journal} from '../mirror/journal.ts';
import {createDatabases, writeRecords, writeRevisions} from '../mirror/refill.ts';

import type {CryptoPort} from '../port.ts';
import type {ContextMessage, ContextMethods, ContextRequest} from './messages.ts';

function createMethods(wasmInitialization: Promise<void>): ContextMethods {
    const journal = new Journal();
    let engine: CryptoPort | undefined;
    return {
        describeDatabases,
        deleteDatabases,
        createDatabases,
        writeRecords,
        writeRevisions,
        startEngine: async (storeName) => {
            await wasmInitialization;
            interceptWrites(journal);
            engine = createEngine(storeName);
        },
        callEngine: async (request) => {
            if (!engine) {
                throw new Error('callEngine was called before startEngine');
            }
            const response = await engine.call(request);
            return {response, changes: await journal.takeChanges()};
        },
    };
}

/** Serves the host's requests in the current Web Worker or page. */
export function serveContext(wasmUrl: string, postMessage: (message: string) => void): void {
    const sendMessage = (message: ContextMessage) => postMessage(JSON.stringify(message));
    const sendFailure = (error: unknown) => sendMessage({type: 'failure', code: 'terminated', message: String(error)});
    if (typeof WebAssembly === 'undefined') {
        sendMessage({type: 'failure', code: 'webassembly_unavailable', message: 'WebAssembly is disabled in the crypto context'});
        return;
    }

    // A Rust panic surfaces only as an uncaught error; the promise of the call never settles.
    addEventListener('error', (event) => sendFailure(event.message));
    addEventListener('unhandledrejection', (event) => sendFailure(event.reason));

    const wasmInitialization = initAsync(wasmUrl);
    wasmInitialization.catch(sendFailure);

    const methods = createMethods(wasmInitialization);
    const handleMessage = (event: MessageEvent<string>) => {
        const {method, params} = JSON.parse(event.data) as ContextRequest;
        methods[method](params as never).then((result) => sendMessage({type: 'result', result}), sendFailure);
    };

    // react-native-webview dispatches on `window` on iOS, and on `document`, without bubbling, on Android.
    addEventListener('message', handleMessage, {capture: true});
    sendMessage({type: 'ready'});
}
