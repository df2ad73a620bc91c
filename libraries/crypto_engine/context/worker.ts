import {serveContext} from './server.ts';

// The host's first message is the URL of the wasm module, which only the app's bundler knows.
addEventListener('message', (event: MessageEvent<string>) => {
    serveContext(event.data, (message) => postMessage(message));
}, {once: true});
