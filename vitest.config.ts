import {availableParallelism} from 'node:os';
import path from 'node:path';

import {defineConfig} from 'vitest/config';

import {SlowFirstSequencer} from './test/slow_first_sequencer.ts';
import tsconfig from './tsconfig.json' with {type: 'json'};

const aliases = Object.entries(tsconfig.compilerOptions.paths).map(([alias, [target = '']]) => ({
    find: path.posix.dirname(alias),
    replacement: path.resolve(import.meta.dirname, path.dirname(target)),
}));

export default defineConfig({
    resolve: {alias: aliases},
    test: {
        hookTimeout: 120_000,
        retry: process.env.CI ? 1 : 0,
        testTimeout: 120_000,
        expect: {poll: {interval: 20, timeout: 30_000}},

        // Shortens the start of the server processes that tests spawn.
        env: {NODE_COMPILE_CACHE: path.resolve(import.meta.dirname, '.cache/node')},

        // Each test file starts its own servers, and a stock PostgreSQL allows 100 connections.
        maxWorkers: Math.min(availableParallelism(), 3),
        sequence: {sequencer: SlowFirstSequencer},
        projects: [
            {
                extends: true,
                test: {
                    name: 'node',
                    include: ['**/*.test.ts'],
                    exclude: ['**/node_modules', 'test/{interop,release}'],

                    // A worker loads the server and the app once for all its files, so a test must restore any global that it changes.
                    isolate: false,
                    globalSetup: 'test/server/global_setup.ts',
                },
            },
            {extends: true, test: {name: 'release', include: ['test/release/*.test.ts']}},
            {extends: true, test: {name: 'interop', include: ['test/{interop,scenarios}/**/*.test.ts'], provide: {homeserver: 'synapse'}}},
            {
                extends: true,
                test: {
                    name: 'schemas',
                    include: ['server/**/*.test.ts', 'test/{administration,federation,scenarios}/*.test.ts'],
                    exclude: ['**/node_modules', 'server/{database,mail,network,rooms/protocol,settings}'],
                    setupFiles: ['test/interop/schemas/setup.ts'],
                },
            },
        ],
    },
});
