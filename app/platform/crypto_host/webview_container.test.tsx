import {act, render, screen} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {View} from 'react-native';

import {extendBackgroundWork} from '../background_work';

import {createWebViewContainer} from './webview_container';

jest.mock('../background_work', () => ({extendBackgroundWork: jest.fn()}));

const PAGE_URI = 'file:///var/containers/Chancery.app/assets/page.html';

function queryWebView() {
    return screen.queryByTestId('webview', {includeHiddenElements: true});
}

function emitMessage(message: object) {
    return act(() => queryWebView().props.onMessage({nativeEvent: {data: JSON.stringify(message)}}));
}

/** Renders the container and starts one call. `outcome` resolves with the call's result or error. */
async function renderWithPendingCall(loadPageUri = () => Promise.resolve(PAGE_URI)) {
    const postMessage = jest.fn();
    function FakeWebView({ref, ...props}) {
        useImperativeHandle(ref, () => ({postMessage}));
        return (
            <View
                {...props}
                testID='webview'
            />
        );
    }
    const {HostView, openChannel} = createWebViewContainer(FakeWebView, loadPageUri);
    await render(<HostView />);
    return act(async () => {
        const channel = openChannel();
        return {channel, openChannel, postMessage, outcome: channel.call('describeDatabases', 'store').catch((error) => error)};
    });
}

beforeEach(() => {
    jest.useFakeTimers();
    extendBackgroundWork.mockClear();
});
afterEach(() => {
    jest.useRealTimers();
});

it('hides the page from assistive technology', async () => {
    await renderWithPendingCall();

    expect(queryWebView()).toHaveProp('source', {uri: PAGE_URI});
    expect(screen.queryByTestId('webview')).toBeNull();
});

it('posts a call only once the page is ready', async () => {
    const {postMessage} = await renderWithPendingCall();
    expect(postMessage).not.toHaveBeenCalled();

    await emitMessage({type: 'ready'});

    expect(postMessage.mock.calls).toEqual([[JSON.stringify({method: 'describeDatabases', params: 'store'})]]);
});

it('extends background work to mount the page', async () => {
    await renderWithPendingCall();

    expect(extendBackgroundWork).toHaveBeenCalledTimes(1);
});

it('extends background work to post a call', async () => {
    await renderWithPendingCall();
    extendBackgroundWork.mockClear();

    await emitMessage({type: 'ready'});

    expect(extendBackgroundWork).toHaveBeenCalledTimes(1);
});

it('resolves a call with the result from the page', async () => {
    const {outcome} = await renderWithPendingCall();

    await emitMessage({type: 'ready'});
    await emitMessage({type: 'result', result: [{name: 'store::pins'}]});

    expect(await outcome).toEqual([{name: 'store::pins'}]);
});

it.each([
    [PAGE_URI, true],
    ['file:///private/var/containers/Chancery.app/assets/page.html', true],
    ['file:///var/containers/Chancery.app/assets/other.html', false],
    ['https://chancery.test/page.html', false],
])('decides navigation to %s as %s', async (url, isAllowed) => {
    await renderWithPendingCall();

    expect(queryWebView().props.onShouldStartLoadWithRequest({url})).toBe(isAllowed);
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone', 'onError'])('rejects the call and unmounts on %s', async (handler) => {
    const {outcome} = await renderWithPendingCall();

    await act(() => queryWebView().props[handler]({nativeEvent: {}}));

    expect(await outcome).toMatchObject({code: 'terminated'});
    expect(queryWebView()).toBeNull();
});

it('mounts a new WebView for the next channel', async () => {
    const {channel, openChannel} = await renderWithPendingCall();
    const firstWebView = queryWebView();

    await act(async () => {
        channel.close();
        openChannel();
    });

    expect(queryWebView()).not.toBeNull();
    expect(firstWebView).not.toBeOnTheScreen();
});

it('rejects the call when the page reloads', async () => {
    const {outcome} = await renderWithPendingCall();

    await emitMessage({type: 'ready'});
    await emitMessage({type: 'ready'});

    expect(await outcome).toMatchObject({code: 'terminated'});
});

it('rejects the call when the page does not respond', async () => {
    const {outcome} = await renderWithPendingCall();

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(await outcome).toMatchObject({code: 'terminated', message: expect.stringContaining('timed out')});
});

it('rejects the call when the page asset does not load', async () => {
    const cause = new Error('No space left on device');

    const {outcome} = await renderWithPendingCall(() => Promise.reject(cause));

    expect(await outcome).toMatchObject({code: 'terminated', cause});
});
