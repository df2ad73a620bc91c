/**
 * Writes the server as JavaScript to `server/dist`. It then starts in half the time, and without the 30 MB that Node's
 * TypeScript loader occupies. Packages are not bundled, and a module behind `import()` stays a file of its own.
 */
import {copyFile, glob, rm} from 'node:fs/promises';
import path from 'node:path';

import {build} from 'esbuild';

import manifest from '../server/package.json' with {type: 'json'};

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../server');
const OUTPUT_DIRECTORY = path.join(SERVER_DIRECTORY, 'dist');

await rm(OUTPUT_DIRECTORY, {force: true, recursive: true});
await build({
    entryPoints: [path.join(SERVER_DIRECTORY, 'main.ts')],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@chancery/')),
    format: 'esm',
    platform: 'node',
    splitting: true,
});

// A module reads its templates from its own directory.
for await (const templatePath of glob('**/*.hbs', {cwd: SERVER_DIRECTORY, exclude: ['dist', 'node_modules']})) {
    await copyFile(path.join(SERVER_DIRECTORY, templatePath), path.join(OUTPUT_DIRECTORY, path.basename(templatePath)));
}
