import {createRequire} from 'node:module';
import path from 'node:path';

import {build} from 'esbuild';

import {limitCaptureLoad, MEDIA_PERMISSIONS, recordPeerConnections} from './media';

import type {Account} from '../../support/homeserver';
import type {Page} from '@playwright/test';

const PAGE_PATH = '/sdk';
const WASM_PATH = 'pkg/matrix_sdk_crypto_wasm_bg.wasm';

async function serveSdk(page: Page): Promise<void> {
    const entryPoints = [path.join(import.meta.dirname, 'sdk_entry.ts')];
    const {outputFiles: [bundle]} = await build({entryPoints, bundle: true, format: 'esm', write: false, define: {global: 'globalThis'}});
    const cryptoEntryPath = createRequire(import.meta.resolve('matrix-js-sdk')).resolve('@matrix-org/matrix-sdk-crypto-wasm');

    await page.route(`**${PAGE_PATH}/entry.js`, (route) => route.fulfill({contentType: 'text/javascript', body: bundle.text}));
    await page.route(`**${PAGE_PATH}/${WASM_PATH}`, (route) => route.fulfill({path: path.join(path.dirname(cryptoEntryPath), WASM_PATH)}));
}

/** Runs matrix-js-sdk in `page` as the first device of `account`. The exports of `sdk_entry.ts` become `window.sdk`. */
export async function startSdkInPage(page: Page, baseUrl: string, {userId, deviceId, accessToken}: Account): Promise<void> {
    await serveSdk(page);
    await page.context().grantPermissions(MEDIA_PERMISSIONS);

    // Any document of the homeserver's origin will do.
    await page.goto(`${baseUrl}/health`);
    await recordPeerConnections(page);
    await limitCaptureLoad(page);
    await page.evaluate(`import('${PAGE_PATH}/entry.js').then((sdk) => void (window.sdk = sdk))`);
    await page.evaluate((options) => window.sdk.startClient(options), {baseUrl, userId, deviceId, accessToken});
}
