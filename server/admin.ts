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

const USAGE = 'Usage: npm run admin -- create-user NAME [--admin] (the password is read from standard input)';

function parseArguments(): {username: string; admin: boolean} {
    const {positionals: [command, username, ...extraArguments], values: {admin = false, ...extraOptions}} = parseArgs({strict: false});
    const hasExtras = extraArguments.length > 0 || Object.keys(extraOptions).length > 0;
    if (command !== 'create-user' || username === undefined || typeof admin !== 'boolean' || hasExtras) {
        throw new StartupError(USAGE);
    }
    return {username, admin};
}

await runCommand(async () => {
    const commandArguments = parseArguments();
    const settings = parseSettings(process.env);
    const database = await openDatabase(settings, createLogger('warn', process.stderr));
    try {
        await pinServerName(database, settings.serverName);
        const account = parseInput(createUserBodySchema, {...commandArguments, password: await readPassword()}, 'M_INVALID_PARAM');
        const userId = await createAccount(new Users({database, settings}), COMMAND_LINE_ACTOR, account);
        process.stdout.write(`Created the ${account.admin ? 'administrator' : 'user'} ${userId}\n`);
    } finally {
        await database.close();
    }
});
