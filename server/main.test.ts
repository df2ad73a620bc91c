import {once} from 'node:events';
import http from 'node:http';

import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {V3} from '@test/server/http_client';
import {findFreePort} from '@test/server/ports';
import {runEntryPoint} from '@test/server/server_process';
import {startTestServer} from '@test/server/test_server';

import {buildDatabaseUrl} from '../dev/server/databases.ts';

import type {TestServer} from '@test/server/test_server';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

describe('the server entry point', () => {
    it.each([
        ['a missing setting', async () => ({CHANCERY_SERVER_NAME: ''}), 'CHANCERY_SERVER_NAME is not set'],
        ['a changed server name', async () => ({CHANCERY_SERVER_NAME: 'other.test'}), 'the database belongs to "chancery.test"'],
        ['a port in use', async () => ({}), 'set PORT to another port'],
        ['a missing database', async () => ({DATABASE_URL: buildDatabaseUrl('chancery_missing')}), 'createdb chancery_missing'],
        [
            'an unreachable database',
            async () => ({DATABASE_URL: `postgresql://127.0.0.1:${await findFreePort()}/chancery`}),
            'Cannot reach PostgreSQL',
        ],
    ])('reports %s in one line', async (_description, getEnvironment, expectedText) => {
        const {exitCode, stderr} = await runEntryPoint(['main.ts'], {...server.environment, ...await getEnvironment()});

        expect({exitCode, lines: stderr.trimEnd().split('\n')}).toEqual({exitCode: 1, lines: [expect.stringContaining(expectedText)]});
    });

    it.each(['SIGINT', 'SIGTERM'])('answers a waiting sync and exits with 0 on %s', async (signal) => {
        const serverProcess = await server.startProcess();
        const user = (await server.createUser()).connectTo(serverProcess);
        const {next_batch: since} = await user.get(`${V3}/sync`);

        // The interim 100 response shows that the server has received the request.
        const request = http.get(`${serverProcess.url}${V3}/sync?since=${since}&timeout=600000`, {
            headers: {authorization: `Bearer ${user.accessToken}`, expect: '100-continue'},
        });
        await once(request, 'continue');
        const [[response], exitCode] = await Promise.all([once(request, 'response'), serverProcess.stop(signal)]);

        expect({status: response.resume().statusCode, exitCode}).toEqual({status: 200, exitCode: 0});
    });
});
