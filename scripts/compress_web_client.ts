/** Writes a Brotli and a gzip variant beside each compressible file of the web export. The server sends them as they are. */
import {glob, readFile, writeFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';

// The maximum of 11 takes many times longer on the wasm modules.
const BROTLI_OPTIONS = {params: {[constants.BROTLI_PARAM_QUALITY]: 9}};

async function compressFile(filePath: string): Promise<void> {
    const content = await readFile(filePath);
    await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
    await writeFile(`${filePath}.gz`, await promisify(gzip)(content));
}

const filePaths = await Array.fromAsync(glob('dist/web/**/*.{css,html,js,ttf,wasm}'));
await Promise.all(filePaths.map(compressFile));
