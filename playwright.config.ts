import {defineConfig} from '@playwright/test';

import {getLaunchOptions} from './e2e/support/chromium';

const {executablePath, args = []} = getLaunchOptions();

export default defineConfig({
    testDir: 'e2e',
    testMatch: '**/*.spec.ts',
    testIgnore: 'interop/**',
    timeout: 120_000,
    expect: {timeout: 30_000},
    forbidOnly: Boolean(process.env.CI),

    // Tests spend part of their time waiting, so a third worker keeps two cores busy.
    workers: 3,
    reporter: 'list',
    use: {
        actionTimeout: 30_000,

        // A test ends before optimised WebAssembly code has repaid its compilation.
        launchOptions: {executablePath, args: [...args, '--js-flags=--liftoff-only', '--use-fake-device-for-media-stream']},
        locale: 'en-GB',
        screenshot: 'only-on-failure',

        // Each context would store the whole client. The tests of the service worker allow it themselves.
        serviceWorkers: 'block',
    },
});
