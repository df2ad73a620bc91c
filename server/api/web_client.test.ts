import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {brotliCompressSync, gzipSync} from 'node:zlib';

import {afterAll, beforeAll, describe, expect, it, onTestFinished} from 'vitest';

import {startTestServer} from '@test/server/test_server';

import type {TestServer} from '@test/server/test_server';

const HASH = '0123456789abcdef0123456789abcdef';
const BUNDLE_PATH = `_expo/static/js/web/index-${HASH}.js`;
const WASM_PATH = `assets/engine.${HASH}.wasm`;
const INDEX_HTML = '<!doctype html><title>Chancery</title>';
const BUNDLE = 'globalThis.isLoaded = true;';

const FILES = {
    'private.txt': 'private',
    'web/index.html': INDEX_HTML,
    'web/index.html.gz': gzipSync(INDEX_HTML),
    [`web/${BUNDLE_PATH}`]: BUNDLE,
    [`web/${BUNDLE_PATH}.br`]: brotliCompressSync(BUNDLE),
    [`web/${BUNDLE_PATH}.gz`]: gzipSync(BUNDLE),
    [`web/${WASM_PATH}`]: '\0asm',
    [`web/${WASM_PATH}.br`]: brotliCompressSync('\0asm'),
};

let server: TestServer;
let directory: string;

beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'chancery-web-'));
    for (const [name, content] of Object.entries(FILES)) {
        await mkdir(path.dirname(path.join(directory, name)), {recursive: true});
        await writeFile(path.join(directory, name), content);
    }
    server = await startTestServer({webClientDirectory: path.join(directory, 'web')});
});

afterAll(async () => {
    await server.stop();
    await rm(directory, {recursive: true});
});

async function fetchFile(urlPath: string, acceptedEncodings = 'gzip, br') {
    const response = await fetch(`${server.url}${urlPath}`, {redirect: 'manual', headers: {'accept-encoding': acceptedEncodings}});
    return {status: response.status, headers: Object.fromEntries(response.headers), text: await response.text()};
}

describe('the web client', () => {
    it.each([['/', '/app/'], ['/app', '/app/'], ['/?a=1', '/app/?a=1']])('redirects %s to %s', async (urlPath, location) => {
        expect(await fetchFile(urlPath)).toMatchObject({status: 302, headers: {location}});
    });

    it.each(['/app/', '/app/settings', '/app/rooms/!room:example.org'])('serves the page at %s for revalidation', async (urlPath) => {
        expect(await fetchFile(urlPath)).toMatchObject({
            status: 200,
            text: INDEX_HTML,
            headers: {'cache-control': 'no-cache', 'content-type': expect.stringContaining('text/html')},
        });
    });

    it.each([BUNDLE_PATH, WASM_PATH])('marks %s as immutable', async (filePath) => {
        expect((await fetchFile(`/app/${filePath}`)).headers['cache-control']).toContain('immutable');
    });

    it.each([
        ['gzip, br', 'br'],
        ['gzip', 'gzip'],
        ['identity', undefined],
    ])('answers Accept-Encoding %s with %s', async (accepted, expected) => {
        const {text, headers} = await fetchFile(`/app/${BUNDLE_PATH}`, accepted);

        expect([text, headers['content-encoding'], headers.vary]).toEqual([BUNDLE, expected, 'Accept-Encoding']);
    });

    it.each(['br', 'identity'])('serves WebAssembly with its media type in the %s encoding', async (encoding) => {
        expect((await fetchFile(`/app/${WASM_PATH}`, encoding)).headers['content-type']).toBe('application/wasm');
    });

    it('answers a missing bundle with 404', async () => {
        expect((await fetchFile('/app/_expo/static/js/web/missing.js')).status).toBe(404);
    });

    it.each(['/app/..%2fprivate.txt', '/app/%2e%2e%2fprivate.txt', '/app/%00'])('serves no other file for %s', async (urlPath) => {
        expect((await fetchFile(urlPath)).text).toBe(INDEX_HTML);
    });

    it('allows only its own scripts and WebAssembly', async () => {
        const directives = (await fetchFile('/app/')).headers['content-security-policy'].split(';');

        expect(directives).toEqual(expect.arrayContaining(["default-src 'none'", "script-src 'self' 'wasm-unsafe-eval'"]));
    });

    it('says what to run when it is not built', async () => {
        const serverWithoutBuild = await startTestServer({webClientDirectory: path.join(directory, 'missing')});
        onTestFinished(() => serverWithoutBuild.stop());

        expect((await serverWithoutBuild.request('GET', '/app/')).body.error).toContain('npm run build');
    });
});
