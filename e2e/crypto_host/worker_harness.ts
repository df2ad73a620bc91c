import {once} from 'node:events';

import {build} from 'esbuild';
import express from 'express';

import {CryptoHostError, type CryptoPort} from '@chancery/crypto-engine/port';

import {GENERATED_DIRECTORY, type HostHarness} from './harness';

import type {BrowserContext, Page} from '@playwright/test';

const CONTENT_SECURITY_POLICY = "default-src 'none'; script-src 'self' 'wasm-unsafe-eval'; worker-src 'self'; connect-src 'self'";

const HOST_SCRIPT = `
    import {createWorkerHost} from '@platform/crypto_host/worker_host';
    window.host = createWorkerHost(() => new Worker('worker.js'), new URL('engine.wasm', location.href).href);`;

async function startStaticServer() {
    const {outputFiles} = await build({stdin: {contents: HOST_SCRIPT, resolveDir: import.meta.dirname}, bundle: true, write: false});
    const app = express();
    app.use((_request, response, next) => {
        response.set('Content-Security-Policy', CONTENT_SECURITY_POLICY);
        next();
    });
    app.get('/', (_request, response) => response.send('<!doctype html><script src="host.js"></script>'));
    app.get('/host.js', (_request, response) => response.type('js').send(outputFiles[0].text));
    app.use(express.static(GENERATED_DIRECTORY));
    const server = app.listen(0, '127.0.0.1');
    await once(server, 'listening');
    return server;
}

async function openRemotePort(page: Page, storeName: string): Promise<CryptoPort> {
    const handle = await page.evaluateHandle((name) => window.host.openPort(name), storeName);
    return {
        call: (request) => handle.evaluate((port, message) => port.call(message), request).catch((error) => {
            throw new CryptoHostError('terminated', error.message);
        }),
        close: () => page.close(),
    };
}

/** The web host, with one tab per port. */
export async function createWorkerHarness(context: BrowserContext): Promise<HostHarness> {
    const server = await startStaticServer();
    let enginePage: Page;

    async function openSameOriginPage(): Promise<Page> {
        const page = await context.newPage();
        await page.goto(`http://127.0.0.1:${server.address().port}/`);
        return page;
    }

    return {
        host: {
            openPort: async (storeName) => {
                enginePage = await openSameOriginPage();
                return openRemotePort(enginePage, storeName);
            },
            deleteStore: async (storeName) => (await openSameOriginPage()).evaluate((name) => window.host.deleteStore(name), storeName),
        },
        getEngineContext: () => enginePage.workers()[0],
        killEngine: () => enginePage.close(),
        openSameOriginPage,
        close: async () => {
            server.close();
            server.closeAllConnections();
        },
    };
}
