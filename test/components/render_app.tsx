import {act, cleanup, fireEvent, render, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createStore} from 'zustand/vanilla';

import App from '@init/app';
import {startHeadlessApp, type HeadlessApp, type HeadlessAppOptions} from '@test/app/headless_app';
import {ScriptedSocketServer, type ScriptedUpdate} from '@test/app/scripted_socket_server';
import {createSessionRoutes, createStubFetch, type StubRoutes} from '@test/app/stub_fetch';
import FakeStreamView from '@test/calls/fake_stream_view';

import {FakePermissions} from './fake_permissions';
import FakeQrCamera from './fake_qr_camera';
import {PHONE_WIDTH, setWindowWidth} from './render';

import type {AppDependencies} from '@typings/app_dependencies';

type Options = Pick<HeadlessAppOptions, 'cryptoHost' | 'pushGateway'> & {
    width?: number;
    dependencies?: Partial<AppDependencies>;
    extraRoutes?: StubRoutes;
};

const FAKE_VIEWS = {QrCamera: FakeQrCamera, StreamView: FakeStreamView};

const runningApps: HeadlessApp[] = [];

afterEach(async () => {
    await cleanup();
    await Promise.all(runningApps.splice(0).map((app) => app.dispose()));
});

/** Renders the whole app on the real core and SQLite, with a scripted socket server and stub HTTP routes. */
export async function renderApp({width = PHONE_WIDTH, dependencies, extraRoutes, ...appOptions}: Options = {}) {
    const routes = new Map([...createSessionRoutes(), ...extraRoutes ?? []]);
    const socketServer = new ScriptedSocketServer();
    const app = await startHeadlessApp({fetch: createStubFetch(routes), connectSocket: socketServer.connectSocket, ...appOptions});
    runningApps.push(app);
    const permissions = new FakePermissions();

    await setWindowWidth(width);
    await render(
        <App
            dependencies={{...app.runtime.dependencies, defaultServerAddress: '', permissions, ...FAKE_VIEWS, ...dependencies}}
            launchStore={createStore(() => ({status: 'running', runtime: app.runtime}))}
        />,
    );
    return {app, routes, socketServer, permissions};
}

export async function renderSignedInApp(updates: ScriptedUpdate[] = [], options?: Options) {
    const fixture = await renderApp(options);
    updates.forEach((update) => fixture.socketServer.pushUpdate(update));
    await act(() => fixture.app.signIn('example.test', {username: 'ada', password: crypto.randomUUID()}));
    await pressControl('Skip');
    return fixture;
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
    await userEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

/** For a control with `onLongPress`. `userEvent.press` releases on a real timer, which a slow machine delays past `delayLongPress`. */
export async function pressControlInstantly(name: string | RegExp, role = 'button'): Promise<void> {
    await fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export async function fillField(label: string, text: string): Promise<void> {
    await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
    await userEvent.paste(screen.getByLabelText(label), text);
}
