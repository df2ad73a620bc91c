/** Writes `generated/`: `worker.js` and `engine.wasm` for browsers, and the self-contained `page.html` for the WebView on phones. */
import {createHash} from 'node:crypto';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {build} from 'esbuild';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'generated');

/** The file that `initAsync` loads by default. Its `url` parameter exists so that applications can serve it from elsewhere. */
const WASM_URL = new URL('pkg/matrix_sdk_crypto_wasm_bg.wasm', import.meta.resolve('@matrix-org/matrix-sdk-crypto-wasm'));

/** The polyfill that esbuild requires for `using` in engines without `Symbol.dispose`. It must precede the wasm bindings. */
const DISPOSE_POLYFILL = 'Symbol.dispose ??= Symbol.for("Symbol.dispose");';

async function bundleScript(entryName: string, define: Record<string, string> = {}): Promise<string> {
    const {outputFiles} = await build({
        entryPoints: [path.join(import.meta.dirname, 'context', entryName)],
        banner: {js: DISPOSE_POLYFILL},
        bundle: true,
        define: {...define, 'import.meta.url': 'location.href'},
        format: 'iife',
        minify: true,
        target: 'es2022',
        write: false,
    });
    return outputFiles.map(({text}) => text).join('');
}

/** The policy admits only `script` and the embedded wasm module, so the page cannot reach the network. */
function renderPage(script: string): string {
    const scriptHash = createHash('sha256').update(script).digest('base64');
    const scriptSources = `'sha256-${scriptHash}' 'wasm-unsafe-eval'`;
    const policy = `default-src 'none'; script-src ${scriptSources}; connect-src data:; base-uri 'none'; form-action 'none'`;
    return [
        '<!doctype html>',
        '<meta charset="utf-8">',
        `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
        '<title>Chancery crypto engine</title>',
        `<script>${script}</script>`,
    ].join('\n');
}

const wasm = await readFile(WASM_URL);
const wasmDataUrl = `data:application/wasm;base64,${wasm.toString('base64')}`;
const pageScript = await bundleScript('page.ts', {WASM_DATA_URL: JSON.stringify(wasmDataUrl)});

await mkdir(OUTPUT_DIRECTORY, {recursive: true});
await writeFile(path.join(OUTPUT_DIRECTORY, 'engine.wasm'), wasm);
await writeFile(path.join(OUTPUT_DIRECTORY, 'worker.js'), await bundleScript('worker.ts'));
await writeFile(path.join(OUTPUT_DIRECTORY, 'page.html'), renderPage(pageScript));
