import {createInterface} from 'node:readline';

import {StartupError} from './startup_error.ts';

/** Reads the first line of standard input. On a terminal it asks twice and does not echo. */
export async function readPassword(): Promise<string> {
    // In terminal mode readline turns the terminal's echo off, and without an `output` it writes no echo of its own.
    const isTerminal = process.stdin.isTTY;
    using reader = createInterface({input: process.stdin, terminal: isTerminal, historySize: 0});
    const lines = reader[Symbol.asyncIterator]();

    async function readLine(): Promise<string> {
        const line = await lines.next();
        if (line.done) {
            throw new StartupError('Expected a password on standard input.');
        }
        return line.value;
    }

    function promptForLine(prompt: string): Promise<string> {
        process.stderr.write(prompt);
        return readLine().finally(() => process.stderr.write('\n'));
    }

    if (!isTerminal) {
        return await readLine();
    }

    const password = await promptForLine('Password: ');
    if (await promptForLine('Repeat the password: ') !== password) {
        throw new StartupError('The passwords differ. No account was created.');
    }
    return password;
}
