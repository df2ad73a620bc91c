import {parseArgs} from 'node:util';

import {pinServerName} from '#accounts/server_identity';
import {Users} from '#accounts/users';
import {parseInput} from '#api/validation';
import {openDatabase} from '#database/database';
import {createAccount} from '#organisation/account_creation';
import {COMMAND_LINE_ACTOR} from '#organisation/audit_log';
import {parseSettings} from '#settings/parse_settings';
import {createLogger} from '#utils/logger';
import {readPassword} from '#utils/read_password';
import {runCommand} from '#utils/run_command';
import {StartupError} from '#utils/startup_error';
import {createUserBodySchema} from '@chancery/protocol/account_api';

const USAGE = 'Usage: npm run admin -- create-user NAME [--admin] (the password is read from standard input) | finish-restore';

const logger = createLogger('warn', process.stderr);

async function runCreateUser(username: string, admin: boolean): Promise<string> {
    const settings = parseSettings(process.env);
    const database = await openDatabase(settings, logger);
    try {
        await pinServerName(database, settings.serverName);
        const account = parseInput(createUserBodySchema, {username, admin, password: await readPassword()}, 'M_INVALID_PARAM');
        const userId = await createAccount(new Users({database, settings}), COMMAND_LINE_ACTOR, account);
        return `Created the ${admin ? 'administrator' : 'user'} ${userId}`;
    } finally {
        await database.close();
    }
}

async function runFinishRestore(): Promise<string> {
    const settings = parseSettings(process.env);

    // This module loads every service, which the other command does not need.
    const {finishRestore} = await import('#restore/finish_restore');
    await finishRestore({settings, logger});
    return `The database of ${settings.serverName} is ready. Repeat every deactivation and sign-out that was made after the backup.`;
}

/** Resolves to the line that reports the result. */
function dispatchCommand(): Promise<string> {
    const {positionals: [command, username, ...extraArguments], values: {admin = false, ...extraOptions}} = parseArgs({strict: false});
    const hasExtras = extraArguments.length > 0 || Object.keys(extraOptions).length > 0;
    if (command === 'create-user' && username !== undefined && typeof admin === 'boolean' && !hasExtras) {
        return runCreateUser(username, admin);
    }
    if (command === 'finish-restore' && username === undefined && admin === false && !hasExtras) {
        return runFinishRestore();
    }
    throw new StartupError(USAGE);
}

await runCommand(async () => {
    process.stdout.write(`${await dispatchCommand()}\n`);
});
