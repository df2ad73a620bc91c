// The tests share one signed-in device, which goes from the current release to the next and back.
import {openDevice, signInFirstDevice, type SignedInApp} from './support/devices';
import {expect, test} from './support/fixtures';
import {readReleaseName, startReleaseHost, waitForServiceWorker} from './support/releases';
import {listEvents} from './support/rooms';

import type {Page} from '@playwright/test';

const MESSAGE_TEXT = 'Platform 4 at noon';
const UPDATE_NOTICE = 'A new version of Chancery is ready.';

let host: Awaited<ReturnType<typeof startReleaseHost>>;
let app: SignedInApp;
let faults: string[];
let secondTab: Page;

/** Makes the browser check for a release, and resolves to the state in which its installation ends. */
function installRelease(page: Page): Promise<string> {
    return page.evaluate(async () => {
        const {installing, waiting} = await (await navigator.serviceWorker.ready).update();
        return waiting?.state ?? new Promise((resolve) => installing.addEventListener('statechange', () => resolve(installing.state)));
    });
}

function listCachedPaths(page: Page): Promise<string[]> {
    return page.evaluate(async () => {
        const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
        return requests.flat().map((request) => new URL(request.url).pathname);
    });
}

async function clearHttpCache(page: Page): Promise<void> {
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

test.describe.configure({mode: 'serial'});

test.beforeAll(async ({launchOptions, server}) => {
    await server.start();
    host = await startReleaseHost();
    const device = await openDevice(server, {...launchOptions, baseURL: host.url, serviceWorkers: 'allow'});
    faults = device.faults;
    await device.app.getField('Server name or user ID').fill(server.url);
    app = await signInFirstDevice(device.app, await server.createAccount('Alice Archer'));
    await app.createPrivateRoom('Notes');
    await app.sendMessage(MESSAGE_TEXT);
    await waitForServiceWorker(app.page);
});

test.afterEach(() => {
    expect(faults).toEqual([]);
});

test.afterAll(async () => {
    await app?.page.context().close();
    await host?.stop();
});

test('a release with a file of another release is refused', async () => {
    host.deployRelease('next', '/app/index.html');

    expect(await installRelease(app.page)).toBe('redundant');
    await expect(app.page.getByText(UPDATE_NOTICE)).toBeHidden();
});

test('a running tab announces a release when the network returns', async () => {
    host.deployRelease('next');

    await app.setOffline(true);
    await app.setOffline(false);

    await expect(app.page.getByRole('status').getByText(UPDATE_NOTICE)).toBeVisible();
});

test('a running tab goes on with its release after an activation that it did not wait for', async () => {
    secondTab = await app.page.context().newPage();
    await secondTab.goto('/app/');

    // Chromium can delay an activation that coincides with a request, so the tab must have finished loading.
    await expect(secondTab.getByRole('button', {name: 'Use here'})).toBeVisible();

    await secondTab.evaluate(async () => {
        const {waiting} = await navigator.serviceWorker.ready;
        waiting.postMessage('activate');
        await new Promise<void>((resolve) => waiting.addEventListener('statechange', () => waiting.state === 'activated' && resolve()));
    });

    await app.sendMessage('Still running');
    expect(await readReleaseName(app.page)).toBe('current');
});

test('that tab loads a bundle that neither the server nor the new release has', async () => {
    await clearHttpCache(app.page);

    await app.getMessage(MESSAGE_TEXT).getByRole('button', {name: 'Message options'}).press('Enter');
    await app.page.getByRole('menuitem', {name: 'React'}).press('Enter');

    await expect(app.getButton('grinning face')).toBeVisible();
    await app.page.keyboard.press('Escape');
});

test('Reload applies the release to the running tab, and to the tab that takes over from it', async () => {
    await app.getButton('Reload').click();

    await expect.poll(() => Promise.all([app.page, secondTab].map(readReleaseName))).toEqual(['next', 'next']);
    await secondTab.close();
    await expect(app.getMessage('Still running')).toBeVisible();
});

test('a stored release is applied at the next start', async () => {
    host.deployRelease('current');
    expect(await installRelease(app.page)).toBe('installed');

    // This also returns the redirect of the bare address to the HTTP cache, where the next test needs it.
    await app.page.goto('/', {waitUntil: 'commit'});

    await expect.poll(() => readReleaseName(app.page)).toBe('current');
    await expect(app.getRoomRow('Notes')).toBeVisible();
});

test('the app starts and works while the server is down', async ({server}) => {
    await app.openRoom('Notes');
    const roomUrl = app.page.url();
    await Promise.all([server.stop(), host.stop()]);

    await test.step('the bare address opens the cached room list', async () => {
        await app.page.goto('/');
        await expect(app.getRoomRow('Notes')).toBeVisible();
    });

    await test.step('a deep link opens the cached room', async () => {
        await clearHttpCache(app.page);
        await app.page.goto(roomUrl);
        await expect(app.getMessage(MESSAGE_TEXT)).toBeVisible();
    });

    await test.step('a queued message is sent once', async () => {
        await app.queueMessage('hello');
        await expect(app.getSendState('hello', 'Queued')).toBeVisible();
        await server.start();
        await expect(app.getSendState('hello', 'Sent')).toBeVisible();
        expect(await listEvents(app.account, app.roomId, 'm.room.encrypted')).toHaveLength(3);
    });

    await test.step('no API response is cached', async () => {
        expect((await listCachedPaths(app.page)).filter((cachedPath) => !cachedPath.startsWith('/app/'))).toEqual([]);
    });
});
