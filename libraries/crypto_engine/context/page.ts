import {serveContext} from './server.ts';

/** Injected by react-native-webview before the page's scripts run. */
declare const ReactNativeWebView: {postMessage: (message: string) => void};

/** Defined by `build.ts`. */
declare const WASM_DATA_URL: string;

serveContext(WASM_DATA_URL, (message) => ReactNativeWebView.postMessage(message));
