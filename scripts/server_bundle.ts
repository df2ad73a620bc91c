import {copyFile, glob, rm} from 'node:fs/promises';
import path from 'node:path';

import {build} from 'esbuild';

import manifest from '../server/package.json' with {type: 'json'};

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../server');

/**
 * Replaces `outputDirectory`, which must be inside `SERVER_DIRECTORY` for the imports to resolve. Packages are not bundled, and a module
 * behind `import()` stays a file of its own.
 */
export async function writeServerBundle(outputDirectory: string): Promise<void> {
    await rm(outputDirectory, {force: true, recursive: true});
    await build({
        entryPoints: [path.join(SERVER_DIRECTORY, 'main.ts')],
        outdir: outputDirectory,
        bundle: true,
        external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@chancery/')),
        format: 'esm',
        platform: 'node',
        splitting: true,
    });

    // A module reads its templates from its own directory.
    for await (const templatePath of glob('**/*.hbs', {cwd: SERVER_DIRECTORY, exclude: ['dist', 'node_modules']})) {
        await copyFile(path.join(SERVER_DIRECTORY, templatePath), path.join(outputDirectory, path.basename(templatePath)));
    }
}
