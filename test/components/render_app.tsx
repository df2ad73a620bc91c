import {act, cleanup, fireEvent, render, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createStore} from 'zustand/vanilla';

import App from '@init/app';
import {startHeadlessApp, type HeadlessApp, type HeadlessAppOptions} from '@test/app/headless_app';
import {ScriptedSocketServer, type ScriptedUpdate} from '@test/app/scripted_socket_server';
import {OWN_USER_ID} from '@test/app/sync_fixtures';
import FakeStreamView from '@test/calls/fake_stream_view';

import {FakePermissions} from './fake_permissions';
import FakeQrCamera from './fake_qr_camera';
import {PHONE_WIDTH, setWindowWidth} from './render';

import type {AppDependencies} from '@typings/app_dependencies';
import type {Fetch} from '@typings/runtime';

/** Maps the end of a URL path to a function of the request body. It returns a `Response`, or the body of a successful one. */
type StubRoutes = Map<string, (body: unknown) => unknown>;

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

function createStubFetch(routes: StubRoutes): Fetch {
    return async (url, {body, signal}) => {
        const [, handleRequest] = [...routes].find(([suffix]) => url.split('?')[0].endsWith(suffix)) ?? [];
        if (!handleRequest || signal.aborted) {
            throw new TypeError('Network request failed');
        }
        const result = await handleRequest(typeof body === 'string' ? JSON.parse(body) : body);
        return result instanceof Response ? result : Response.json(result);
    };
}

/** Renders the whole app on the real core and SQLite, with a scripted socket server and stub HTTP routes. */
export async function renderApp({width = PHONE_WIDTH, dependencies, extraRoutes, ...appOptions}: Options = {}) {
    const routes: StubRoutes = new Map([
        ['/versions', () => ({versions: ['v1.19']})],
        ['/login', () => ({flows: [{type: 'm.login.password'}], user_id: OWN_USER_ID, device_id: 'DEVICE', access_token: 'token'})],
        ...extraRoutes ?? [],
    ]);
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
