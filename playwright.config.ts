import {defineConfig} from '@playwright/test';

import {getLaunchOptions} from './e2e/support/chromium';

// Each device is a browser of its own, and a test ends before extra processes or fully optimised code have repaid their cost.
const LOW_CPU_ARGUMENTS = ['--enable-features=NetworkServiceInProcess2', '--in-process-gpu', '--js-flags=--liftoff-only --no-turbofan'];

const {executablePath, args = []} = getLaunchOptions();

export default defineConfig({
    testDir: 'e2e',
    testMatch: '**/*.spec.ts',
    testIgnore: 'interop/**',
    timeout: 120_000,
    expect: {timeout: 30_000},
    forbidOnly: Boolean(process.env.CI),
    retries: process.env.CI ? 1 : 0,

    // Tests spend part of their time waiting, so a third worker keeps two cores busy.
    workers: 3,
    reporter: 'list',
    use: {
        actionTimeout: 30_000,
        launchOptions: {executablePath, args: [...args, ...LOW_CPU_ARGUMENTS, '--use-fake-device-for-media-stream']},
        locale: 'en-GB',
        screenshot: 'only-on-failure',

        // Each context would store the whole client. The tests of the service worker allow it themselves.
        serviceWorkers: 'block',
    },
});
