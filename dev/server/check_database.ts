/** Runs before the tests, so that an unusable PostgreSQL gives one line instead of a failure in every test file. */
import {runCommand} from '@chancery/server/utils/run_command';

import {createDatabase, dropDatabase} from './databases.ts';

await runCommand(async () => {
    const databaseName = `chancery_check_${process.pid}`;
    await createDatabase(databaseName);
    await dropDatabase(databaseName);
});
