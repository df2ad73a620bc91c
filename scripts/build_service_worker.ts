/** Usage: node scripts/build_service_worker.ts [DIRECTORY]. Adds the service worker, with a list of all files, to a web export. */
import {createHash} from 'node:crypto';
import {glob, readFile} from 'node:fs/promises';
import path from 'node:path';

import {build} from 'esbuild';

import type {PrecacheEntry} from 'workbox-precaching';

const EXPORT_DIRECTORY = process.argv[2] ?? 'dist/web';
const EXCLUDED_FILES = ['**/*.{br,gz,map}', 'metadata.json', 'service_worker.js'];

/** Metro puts a content hash in the name of each file in these directories. */
const BUNDLED_FILE_PATTERN = /^(_expo|assets)\//;

/** Without a revision, Workbox takes the file from the HTTP cache if the page has already loaded it. */
async function createPrecacheEntry(filePath: string): Promise<PrecacheEntry> {
    const url = filePath.replaceAll(path.sep, '/');
    const hash = createHash('sha256').update(await readFile(path.join(EXPORT_DIRECTORY, filePath))).digest('base64');
    return {url, integrity: `sha256-${hash}`, revision: BUNDLED_FILE_PATTERN.test(url) ? null : hash};
}

const filePaths = await Array.fromAsync(glob('**/*.*', {cwd: EXPORT_DIRECTORY, exclude: EXCLUDED_FILES}));
const manifest = await Promise.all(filePaths.sort().map(createPrecacheEntry));
await build({
    entryPoints: [path.join(import.meta.dirname, '../app/init/service_worker.ts')],
    outdir: EXPORT_DIRECTORY,
    bundle: true,
    define: {PRECACHE_MANIFEST: JSON.stringify(manifest), 'process.env.NODE_ENV': '"production"'},
    minify: true,
    target: 'es2022',
});
