import {Asset} from 'expo-asset';
import {WebView} from 'react-native-webview';

import pageAsset from '@chancery/crypto-engine/generated/page.html';

import {createWebViewContainer} from './webview_container';
import {createWebViewHost} from './webview_host';

import type {MountableCryptoHost} from '@typings/platform/crypto_host';
import type {SqliteDriver} from '@typings/platform/sqlite';

/** In a release build, `downloadAsync` resolves the asset from the app bundle and uses no network. */
async function loadPageUri(): Promise<string> {
    const {localUri} = await Asset.fromModule(pageAsset).downloadAsync();
    if (localUri === null) {
        throw new Error('The crypto page asset has no localUri');
    }
    return localUri;
}

export function createCryptoHost(sqlite: SqliteDriver): MountableCryptoHost {
    const {openChannel, HostView} = createWebViewContainer(WebView, loadPageUri);
    return {host: createWebViewHost(openChannel, sqlite), HostView};
}
