import {expect, test as base} from './support/fixtures';
import {readReleaseName, startReleaseHost, waitForServiceWorker} from './support/releases';
import {createUnencryptedRoom, listEvents, sendPlaintext} from './support/rooms';

import type {Page} from '@playwright/test';

const test = base.extend({
    async releaseHost({openApp}, use) {
        const host = await startReleaseHost();
        const app = await openApp({baseURL: host.url});
        await waitForServiceWorker(app.page);
        await use({...host, app});
        await host.stop();
    },
});

test.use({serviceWorkers: 'allow'});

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

test('the app starts and works while the server is down', async ({server, signInNewUser}) => {
    const alice = await signInNewUser('Alice Archer');
    await alice.createPrivateRoom('Notes');
    await alice.sendMessage('Platform 4 at noon');
    await waitForServiceWorker(alice.page);
    const roomUrl = alice.page.url();
    await server.stop();

    await test.step('the bare address opens the cached room list', async () => {
        await alice.page.goto('/');
        await expect(alice.getRoomRow('Notes')).toBeVisible();
    });

    await test.step('a deep link opens the cached room', async () => {
        await clearHttpCache(alice.page);
        await alice.page.goto(roomUrl);
        await expect(alice.getMessage('Platform 4 at noon')).toBeVisible();
    });

    await test.step('a queued message is sent once', async () => {
        await alice.queueMessage('hello');
        await expect(alice.getSendState('hello', 'Queued')).toBeVisible();
        await server.start();
        await expect(alice.getSendState('hello', 'Sent')).toBeVisible();
        expect(await listEvents(alice.account, alice.roomId, 'm.room.encrypted')).toHaveLength(2);
    });

    await test.step('no API response is cached', async () => {
        expect((await listCachedPaths(alice.page)).filter((cachedPath) => !cachedPath.startsWith('/app/'))).toEqual([]);
    });
});

test('an open tab keeps its release until the person reloads', async ({releaseHost: {app, deployNextRelease}, server}) => {
    const account = await server.createAccount('Alice Archer');
    await sendPlaintext(account, await createUnencryptedRoom(account, 'Notes'), 'Noted');
    await app.getField('Server name or user ID').fill(server.url);
    await app.signIn(account);

    await deployNextRelease();
    await app.setOffline(true);
    await app.setOffline(false);
    await expect(app.page.getByRole('status').getByText('A new version of Chancery is ready.')).toBeVisible();

    await test.step('a bundle that the server no longer has still loads', async () => {
        await clearHttpCache(app.page);
        await app.openRoom('Notes');
        await app.getMessage('Noted').getByRole('button', {name: 'Message options'}).press('Enter');
        await app.page.getByRole('menuitem', {name: 'React'}).press('Enter');
        await expect(app.getButton('grinning face')).toBeVisible();
        await app.page.keyboard.press('Escape');
    });

    await app.getButton('Reload').click();

    await expect.poll(() => readReleaseName(app.page)).toBe('next');
    await expect(app.composer).toBeVisible();
});

test('a stored release is applied to every tab at the next start', async ({releaseHost: {app, deployNextRelease}}) => {
    const secondTab = await app.page.context().newPage();
    await secondTab.goto('/app/');
    await deployNextRelease();
    expect(await installRelease(app.page)).toBe('installed');

    await app.page.reload({waitUntil: 'commit'});

    await expect.poll(() => Promise.all([app.page, secondTab].map(readReleaseName))).toEqual(['next', 'next']);
});

test('a release with a file of another release is refused', async ({releaseHost: {app, deployNextRelease}}) => {
    await deployNextRelease('index.html');

    expect(await installRelease(app.page)).toBe('redundant');
});
