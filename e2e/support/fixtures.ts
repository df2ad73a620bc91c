import {test as base, expect, type BrowserContext, type BrowserContextOptions} from '@playwright/test';

import {V3} from '@test/server/http_client';

import {AppPage} from './app_page';
import {Homeserver, type Account} from './homeserver';

import type {Environment} from '@test/server/server_process';

export const PHONE_VIEWPORT = {width: 360, height: 740};
export const DESKTOP_VIEWPORT = {width: 1440, height: 900};

export type SignedInApp = AppPage & {account: Account};

type TestFixtures = {

    /** Opens the app on a new device. The test fails if one of its pages throws an uncaught error. */
    openApp: (options?: BrowserContextOptions) => Promise<AppPage>;

    /** Creates an account and signs it in on a new device, which is ready to receive room keys. */
    signInNewUser: (displayName: string, options?: BrowserContextOptions) => Promise<SignedInApp>;
};

type WorkerFixtures = {

    /** Additional server settings, for `test.use`. */
    serverEnvironment: Environment;
    server: Homeserver;
};

async function hasCrossSignedDevice(account: Account): Promise<boolean> {
    const {device_keys: deviceKeys} = await account.post(`${V3}/keys/query`, {device_keys: {[account.userId]: []}});
    return Object.values(deviceKeys[account.userId] ?? {}).some((device) => Object.keys(device.signatures[account.userId]).length > 1);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
    serverEnvironment: [{}, {scope: 'worker', option: true}],

    server: [async ({serverEnvironment}, use) => {
        const server = new Homeserver();
        try {
            await server.setUp(serverEnvironment);
            await use(server);
        } finally {
            await server.tearDown();
        }
    }, {scope: 'worker'}],

    async openApp({browser, server}, use) {
        const contexts: BrowserContext[] = [];
        const uncaughtErrors: Error[] = [];
        await server.start();

        await use(async (options) => {
            const context = await browser.newContext({baseURL: server.url, viewport: DESKTOP_VIEWPORT, ...options});
            contexts.push(context);
            context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
            const page = await context.newPage();
            await page.goto('/');
            return new AppPage(page);
        });

        await Promise.all(contexts.map((context) => context.close()));
        expect(uncaughtErrors).toEqual([]);
    },

    async signInNewUser({openApp, server}, use) {
        await use(async (displayName, options) => {
            const [account, app] = await Promise.all([server.createAccount(displayName), openApp(options)]);
            await app.signIn(account);
            await expect.poll(() => hasCrossSignedDevice(account)).toBe(true);
            return Object.assign(app, {account});
        });
    },
});

export {expect};
