import {dropDatabase, listDatabases} from '../../dev/server/databases.ts';

import {generateName} from './names.ts';

/** Enables `database_pool.ts` for the run, and returns the teardown. */
export default function setUpDatabasePool(): () => Promise<void> {
    const prefix = generateName('chancery_idle');
    process.env.IDLE_DATABASE_PREFIX = prefix;

    return async () => {
        for (const name of await listDatabases(prefix)) {
            await dropDatabase(name);
        }
    };
}
