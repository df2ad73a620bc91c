// `openApp` fails every test in which the monitor records a fault. These tests show that it records each kind.
import {monitorContext} from './support/context_monitor';
import {test as base, expect} from './support/fixtures';

import type {Page, Worker} from '@playwright/test';

type MonitoredApp = {scopes: {page: Page; worker: Worker}; faults: string[]; otherHost: string};

/** `app` is an empty page and an empty worker under the web client's CSP. */
const test = base.extend<{app: MonitoredApp}>({
    async app({context, page, server}, use) {
        const faults = await monitorContext(context);
        const policy = (await fetch(`${server.url}/app/`)).headers.get('content-security-policy');
        const headers = {'content-security-policy': policy};
        await page.route('**/empty.html', (route) => route.fulfill({headers, contentType: 'text/html', body: ''}));
        await page.route('**/empty.js', (route) => route.fulfill({headers, contentType: 'text/javascript', body: ''}));
        await page.goto(`${server.url}/app/empty.html`);
        const [worker] = await Promise.all([page.waitForEvent('worker'), page.evaluateHandle(() => new Worker('empty.js'))]);

        // Chromium resolves every name below `localhost` to the loopback address, so this is the test's own server.
        await use({scopes: {page, worker}, faults, otherHost: `other.localhost:${new URL(server.url).port}`});
    },
});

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
