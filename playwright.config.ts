import {defineConfig} from '@playwright/test';

import {getLaunchOptions} from './e2e/support/chromium';

export default defineConfig({
    testDir: 'e2e',
    testMatch: '**/*.spec.ts',
    testIgnore: 'interop/**',
    timeout: 120_000,
    expect: {timeout: 30_000},
    forbidOnly: Boolean(process.env.CI),

    // A test that passes only on its retry is listed as flaky, and is still a bug to fix.
    retries: process.env.CI ? 1 : 0,
    fullyParallel: true,
    workers: 2,
    reporter: 'list',
    use: {
        actionTimeout: 30_000,
        launchOptions: getLaunchOptions(),
        locale: 'en-GB',
        screenshot: 'only-on-failure',

        // Each context would store the whole client. The tests of the service worker allow it themselves.
        serviceWorkers: 'block',
    },
});
