import {createRef, type ComponentType, type RefObject} from 'react';
import {StyleSheet, View} from 'react-native';
import {createStore, useStore} from 'zustand';

import {ContextChannel} from '@chancery/crypto-engine/context/channel';
import {CryptoHostError} from '@chancery/crypto-engine/port';

import {extendBackgroundWork} from '../background_work';

import EngineWebView from './engine_webview';

import type {WebView} from 'react-native-webview';

type Page = {
    id: number;
    channel: ContextChannel;
    ref: RefObject<WebView<object> | null>;
};

type WebViewContainer = {
    openChannel: () => ContextChannel;
    HostView: ComponentType;
};

const CALL_TIMEOUT_MS = 60_000;

const styles = StyleSheet.create({

    // WebKit throttles or suspends a web view that is outside the window, so the container is transparent and not `display: none`.
    container: {height: 1, left: 0, opacity: 0, overflow: 'hidden', pointerEvents: 'none', position: 'absolute', top: 0, width: 1},
});

/** `HostView` renders one WebView per open channel. A WebView is never reused: Android forbids that once its process has exited. */
export function createWebViewContainer(WebViewComponent: typeof WebView, loadPageUri: () => Promise<string>): WebViewContainer {
    const store = createStore<{pages: Page[]; pageUri?: string}>(() => ({pages: []}));
    let nextPageId = 0;

    function openChannel(): ContextChannel {
        const id = nextPageId++;
        const ref = createRef<WebView<object>>();
        const channel = new ContextChannel({
            postMessage: (message) => {
                extendBackgroundWork();
                ref.current?.postMessage(message);
            },
            destroyContext: () => store.setState(({pages}) => ({pages: pages.filter((page) => page.id !== id)})),
            timeoutMs: CALL_TIMEOUT_MS,
        });

        // In the background, Android mounts views and delivers messages to them only during background work.
        extendBackgroundWork();
        store.setState(({pages}) => ({pages: [...pages, {id, channel, ref}]}));
        loadPageUri().then(
            (pageUri) => store.setState({pageUri}),
            (cause: unknown) => channel.terminate(new CryptoHostError('terminated', 'Loading the crypto page asset failed', {cause})),
        );
        return channel;
    }

    function HostView() {
        const {pages, pageUri} = useStore(store);
        return (
            <View
                aria-hidden={true}
                style={styles.container}
            >
                {pageUri !== undefined && pages.map(({id, channel, ref}) => (
                    <EngineWebView
                        key={id}
                        ref={ref}
                        WebViewComponent={WebViewComponent}
                        channel={channel}
                        pageUri={pageUri}
                    />
                ))}
            </View>
        );
    }

    return {openChannel, HostView};
}
