import {execFileSync} from 'node:child_process';
import {createRequire} from 'node:module';

export type Catalogue = Record<string, string>;

/** Returns the app's inline default messages by ID. Throws for a malformed message, and for an ID with two texts. */
export function extractMessages(): Catalogue {
    const commandPath = createRequire(import.meta.url).resolve('@formatjs/cli/bin/formatjs');
    const commandArguments = ['extract', 'app/**/*.{ts,tsx}', '--ignore', '**/*.test.*', '--format', 'simple', '--throws'];
    return JSON.parse(execFileSync(process.execPath, [commandPath, ...commandArguments], {encoding: 'utf8'})) as Catalogue;
}
