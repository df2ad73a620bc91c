import {rm} from 'node:fs/promises';
import path from 'node:path';

import {dropDatabase, listDatabases} from '../../dev/server/databases.ts';
import {SERVER_DIRECTORY, writeServerBundle} from '../../scripts/server_bundle.ts';

import {generateName} from './names.ts';

import type {TestProject} from 'vitest/node';

/** Enables `database_pool.ts`, and builds the server for the processes that tests spawn. Resolves to the teardown. */
export default async function setUpRun(project: TestProject): Promise<() => Promise<void>> {
    const databasePrefix = generateName('chancery_idle');
    process.env.IDLE_DATABASE_PREFIX = databasePrefix;

    // Not server/dist, which a concurrent build may replace.
    const outputDirectory = path.join(SERVER_DIRECTORY, '.cache', generateName('build'));
    process.env.SERVER_ENTRY_PATH = path.join(outputDirectory, 'main.js');
    await writeServerBundle(outputDirectory);
    project.onTestsRerun(() => writeServerBundle(outputDirectory));

    return async () => {
        await rm(outputDirectory, {recursive: true});
        for (const name of await listDatabases(databasePrefix)) {
            await dropDatabase(name);
        }
    };
}
