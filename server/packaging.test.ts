import {existsSync} from 'node:fs';
import {cp, mkdir, mkdtempDisposable, symlink} from 'node:fs/promises';
import {isBuiltin} from 'node:module';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {build} from 'esbuild';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {HttpClient, V3} from '@test/server/http_client';
import {generateName} from '@test/server/names';
import {startServerProcess} from '@test/server/server_process';

import {createDatabase, dropDatabase} from '../dev/server/databases.ts';

import manifest from './package.json' with {type: 'json'};

const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const SHIPPED_DIRECTORIES = ['server/', 'libraries/protocol/'];
const UNSHIPPED_NAMES = ['.cache', 'dist', 'node_modules'];
const REGISTRY_PACKAGES = Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@chancery/'));

function isShipped(importPath: string): boolean {
    const isPackage = REGISTRY_PACKAGES.some((name) => `${importPath}/`.startsWith(`${name}/`));
    const isSourceFile = SHIPPED_DIRECTORIES.some((directory) => importPath.startsWith(directory)) && !importPath.includes('.test.');
    return isBuiltin(importPath) || isPackage || isSourceFile;
}

/** Follows static and dynamic imports, and returns the files and packages that a production installation lacks. */
async function listUnshippedImports(entryPoint: string): Promise<string[]> {
    const {metafile} = await build({
        absWorkingDir: ROOT_DIRECTORY,
        entryPoints: [entryPoint],
        bundle: true,
        format: 'esm',
        metafile: true,
        write: false,
        plugins: [{name: 'registry-packages', setup: ({onResolve}) => onResolve({filter: /^[^.#]/}, ({kind, path: importPath}) => {
            return kind === 'entry-point' || importPath.startsWith('@chancery/') ? undefined : {external: true};
        })}],
    });
    return Object.values(metafile.inputs).flatMap(({imports}) => imports.map((entry) => entry.path)).filter((entry) => !isShipped(entry));
}

async function linkPackage(installDirectory: string, name: string, target: string): Promise<void> {
    const linkPath = path.join(installDirectory, 'node_modules', name);
    await mkdir(path.dirname(linkPath), {recursive: true});
    await symlink(target, linkPath);
}

/** Copies the shipped source files, and links only the declared production dependencies. */
async function installServer(installDirectory: string): Promise<void> {
    for (const directory of SHIPPED_DIRECTORIES) {
        const filter = (source: string) => !source.endsWith('.test.ts') && !UNSHIPPED_NAMES.includes(path.basename(source));
        await cp(path.join(ROOT_DIRECTORY, directory), path.join(installDirectory, directory), {recursive: true, filter});
    }
    await linkPackage(installDirectory, '@chancery/protocol', path.join(installDirectory, 'libraries/protocol'));
    for (const name of REGISTRY_PACKAGES) {
        const candidates = [import.meta.dirname, ROOT_DIRECTORY].map((directory) => path.join(directory, 'node_modules', name));
        await linkPackage(installDirectory, name, candidates.find(existsSync));
    }
}

describe('the import graph', () => {
    it.each(['server/main.ts', 'server/admin.ts'])('of %s holds only shipped code', async (entryPoint) => {
        expect(await listUnshippedImports(entryPoint)).toEqual([]);
    });

    it('of the development entry point fails that check', async () => {
        const expectedImports = ['dev/server/sample_organisations.ts', 'oidc-provider'];

        expect(await listUnshippedImports('dev/server/main.ts')).toEqual(expect.arrayContaining(expectedImports));
    });
});

describe('a server without dev/, test/ and development dependencies', () => {
    const resources = new AsyncDisposableStack();
    let client: HttpClient;

    afterAll(() => resources.disposeAsync());

    beforeAll(async () => {
        const directory = resources.use(await mkdtempDisposable(path.join(tmpdir(), 'chancery-install-')));
        await installServer(directory.path);

        const databaseName = resources.adopt(generateName('chancery_test'), dropDatabase);
        const serverProcess = await startServerProcess({
            DATABASE_URL: await createDatabase(databaseName),
            PORT: '0',
            CHANCERY_SERVER_NAME: 'chancery.test',
            CHANCERY_PUBLIC_URL: 'https://chancery.test',
        }, path.join(directory.path, 'server/main.ts'));
        resources.defer(() => serverProcess.stop());
        client = new HttpClient(serverProcess.url);
    });

    it('becomes ready on an empty database', async () => {
        expect(await client.get('/health')).toEqual({status: 'ok'});
    });

    it('offers no sample identity provider', async () => {
        expect((await client.get(`${V3}/login`)).flows).not.toContainEqual(expect.objectContaining({type: 'm.login.sso'}));
    });
});
