// `openApp` fails every test in which the monitor records a fault. These tests show that it records each kind.
import {openDevice} from './support/devices';
import {test as base, expect} from './support/fixtures';

import type {Page, Worker} from '@playwright/test';

type MonitoredApp = {scopes: {page: Page; worker: Worker}; faults: string[]; otherHost: string};

const test = base.extend<object, {app: MonitoredApp}>({
    app: [async ({launchOptions, server}, use) => {
        await server.start();
        const {app: {page}, faults} = await openDevice(server, {...launchOptions, serviceWorkers: 'block'});
        await using context = page.context();
        const response = await context.request.get('/app/');

        const headers = {'content-type': 'text/javascript', 'content-security-policy': response.headers()['content-security-policy']};
        await page.route('**/empty_worker.js', (route) => route.fulfill({headers, body: ''}));
        const [worker] = await Promise.all([
            page.waitForEvent('worker', (candidate) => candidate.url().endsWith('empty_worker.js')),
            page.evaluateHandle(() => new Worker('empty_worker.js')),
        ]);

        // Chromium resolves every name below `localhost` to the loopback address, so this is the test's own server.
        await use({scopes: {page, worker}, faults, otherHost: `other.localhost:${new URL(server.url).port}`});
    }, {scope: 'worker'}],
});

test.describe.configure({mode: 'default'});

for (const scope of ['page', 'worker'] as const) {
    test(`records a request from a ${scope} to another host`, async ({app: {scopes, faults, otherHost}}) => {
        const url = `https://${otherHost}/${scope}`;

        await scopes[scope].evaluate((address) => Promise.allSettled([fetch(address)]), url);

        await expect.poll(() => faults).toContain(`Request to another host: ${url}`);
    });

    test(`records a WebSocket from a ${scope} to another host`, async ({app: {scopes, faults, otherHost}}) => {
        const url = `wss://${otherHost}/${scope}`;

        await scopes[scope].evaluateHandle((address) => new WebSocket(address), url);

        await expect.poll(() => faults).toContain(`Request to another host: ${url}`);
    });

    test(`records a CSP violation in a ${scope}`, async ({app: {scopes, faults, otherHost}}) => {
        const url = `http://${otherHost}/${scope}`;

        await scopes[scope].evaluate((address) => Promise.allSettled([fetch(address)]), url);

        await expect.poll(() => faults).toContainEqual(expect.stringContaining(`CSP violation: connect-src blocked ${url}`));
    });
}
