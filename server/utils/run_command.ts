import {MatrixError} from '@chancery/protocol/errors';

import {StartupError} from './startup_error.ts';

/** Runs the body of an entry point. A `StartupError` or a `MatrixError` becomes one line on standard error and exit status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
    try {
        await command();
    } catch (error) {
        if (!(error instanceof StartupError || error instanceof MatrixError)) {
            throw error;
        }
        process.stderr.write(`${error.message}\n`);
        process.exitCode = 1;
    }
}
