import {existsSync} from 'node:fs';
import path from 'node:path';

import type {LaunchOptions} from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium reads only the last --disable-features argument, so this list replaces Playwright's.
const DISABLED_FEATURES = [

    // These contact other hosts or change the requested URL.
    'AimEnabled',
    'AutofillServerCommunication',
    'HttpsFirstBalancedModeAutoEnable',
    'HttpsUpgrades',
    'LensOverlay',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PreconnectToSearch',
    'Translate',

    // These interfere with automation.
    'AvoidCorsURLLoaderRestartOnRedirect',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'PaintHolding',

    // These start a renderer that the page does not need, which costs a second of CPU for each context.
    'InitialWebUI',
    'PreloadTopChromeWebUI',
    'SpareRendererForSitePerProcess',
    'WebUIOmniboxAimPopup',
    'WebUIOmniboxFullPopup',
    'WebUIOmniboxPopup',
    'WebUIReloadButton',
];

function findExecutablePath(): string {
    const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
    if (!executablePath) {
        throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to its executable.');
    }
    return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
    return {
        executablePath: findExecutablePath(),
        args: [
            '--disable-background-networking',
            '--disable-component-update',
            '--disable-domain-reliability',
            `--disable-features=${DISABLED_FEATURES.join(',')}`,
            '--disable-gpu',
            '--no-pings',
        ],
    };
}

/** Gives Chromium a microphone that beeps and two cameras, and lets peers connect over loopback. */
export function getMediaLaunchOptions(framesPerSecond: number, extraArgs: string[] = []): LaunchOptions {
    const {executablePath, args = []} = getLaunchOptions();
    const mediaArgs = [
        `--use-fake-device-for-media-stream=fps=${framesPerSecond},device-count=2`,
        '--allow-loopback-in-peer-connection',
    ];
    return {executablePath, args: [...args, ...mediaArgs, ...extraArgs]};
}
