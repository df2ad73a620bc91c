import {defineConfig} from '@playwright/test';

import {getMediaLaunchOptions} from './e2e/support/chromium';

const CAMERA_FRAMES_PER_SECOND = 5;

// Each device is a browser of its own, and a test ends before extra processes or optimised code have repaid their cost.
const V8_FLAGS = '--liftoff-only --wasm-lazy-validation --no-maglev --no-turbofan --min-semi-space-size=32 --single-threaded-gc';
const LOW_CPU_ARGUMENTS = ['--enable-features=NetworkServiceInProcess2', '--in-process-gpu', '--kiosk', `--js-flags=${V8_FLAGS}`];

export default defineConfig({
    testDir: 'e2e',
    testMatch: '**/*.spec.ts',
    testIgnore: 'interop/**',
    timeout: 120_000,
    expect: {timeout: 30_000},
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    retries: process.env.CI ? 1 : 0,

    // Tests spend part of their time waiting, so a third worker keeps two cores busy.
    workers: 3,
    reporter: 'list',
    use: {
        actionTimeout: 30_000,
        launchOptions: getMediaLaunchOptions(CAMERA_FRAMES_PER_SECOND, LOW_CPU_ARGUMENTS),
        locale: 'en-GB',
        screenshot: 'only-on-failure',

        // Each context would store the whole client. The tests of the service worker allow it themselves.
        serviceWorkers: 'block',
    },
});
