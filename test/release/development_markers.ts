/**
 * Finds development and test code in an exported bundle. Minification and Hermes compilation keep string literals and the names of
 * exports, so the bundle is searched for those of the fakes, and for the sample accounts.
 */
import {glob, readFile} from 'node:fs/promises';
import path from 'node:path';

import {SAMPLE_ORGANISATIONS} from '../../dev/server/sample_organisations.ts';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** The fakes that the development entry points and the tests use in place of real implementations. */
const FAKE_MODULE_GLOBS = [
    'dev/*.ts',
    'dev/server/{directory_media_store,identity_provider,mail_sink,sample_*,seed}.ts',
    'test/**/{fake,scripted}_*.{ts,tsx}',
    'test/{app/key_value_store,app/sqlite_driver,crypto/in_process_host,files/node_file_platform}.ts',
];
const EXPORT_NAME_PATTERN = /^export (?:async function|function|class) (\w+)/gm;

async function readFiles(directory: string, patterns: string[]): Promise<Buffer[]> {
    const filePaths = await Array.fromAsync(glob(patterns, {cwd: directory}));
    return Promise.all(filePaths.map((filePath) => readFile(path.join(directory, filePath))));
}

async function listMarkers(): Promise<string[]> {
    const sources = (await readFiles(ROOT_DIRECTORY, FAKE_MODULE_GLOBS)).join('\n');
    const exportNames = [...sources.matchAll(EXPORT_NAME_PATTERN)].map(([, name]) => name);
    const sampleNames = SAMPLE_ORGANISATIONS.flatMap(({title, mailDomain, users, ssoUsers, codeUsers}) => {
        return [title, mailDomain, ...[...users, ...ssoUsers, ...codeUsers].map(({displayName}) => displayName)];
    });
    return [...exportNames, ...sampleNames];
}

/** Concatenates the scripts, pages and bytecode of an export. `directory` is relative to the repository. */
export async function readBundles(directory: string): Promise<Buffer> {
    return Buffer.concat(await readFiles(path.resolve(ROOT_DIRECTORY, directory), ['**/*.{hbc,html,js}']));
}

export async function findDevelopmentMarkers(bundle: Buffer): Promise<string[]> {
    return (await listMarkers()).filter((marker) => bundle.includes(marker));
}
