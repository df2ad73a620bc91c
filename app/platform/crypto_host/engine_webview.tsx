import {CryptoHostError} from '@chancery/crypto-engine/port';

import type {ContextChannel} from '@chancery/crypto-engine/context/channel';
import type {Ref} from 'react';
import type {WebView} from 'react-native-webview';

type Props = {
    WebViewComponent: typeof WebView;
    channel: ContextChannel;
    pageUri: string;
    ref: Ref<WebView<object>>;
};

// react-native-webview opens a URL outside `originWhitelist` in the system browser, so every URL must reach `isPageUrl` instead.
const ALL_ORIGINS = ['*'];

/** Compares only the file name, because iOS can report the page's directory with symbolic links resolved. */
function isPageUrl(url: string, pageUri: string): boolean {
    return url.startsWith('file:///') && url.endsWith(pageUri.slice(pageUri.lastIndexOf('/')));
}

export default function EngineWebView({WebViewComponent, channel, pageUri, ref}: Props) {
    const terminateChannel = (message: string) => channel.terminate(new CryptoHostError('terminated', message));
    const handleProcessExit = () => terminateChannel('The process of the crypto WebView exited');

    return (
        <WebViewComponent<object>
            ref={ref}
            allowFileAccess={true}
            domStorageEnabled={true}
            onContentProcessDidTerminate={handleProcessExit}
            onError={({nativeEvent}) => terminateChannel(`Loading ${pageUri} failed: ${nativeEvent.description}`)}
            onMessage={({nativeEvent}) => channel.receiveMessage(nativeEvent.data)}
            onRenderProcessGone={handleProcessExit}
            onShouldStartLoadWithRequest={({url}) => isPageUrl(url, pageUri)}
            originWhitelist={ALL_ORIGINS}
            setSupportMultipleWindows={false}
            source={{uri: pageUri}}
        />
    );
}
