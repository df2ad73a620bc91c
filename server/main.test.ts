import {once} from 'node:events';
import http from 'node:http';
import {setTimeout} from 'node:timers/promises';

import pg from 'pg';
import {afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished} from 'vitest';

import {createRoom, ENCRYPTED, sendMessage} from '@test/rooms/room_requests';
import {connectSocket} from '@test/rooms/socket_client';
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

    it('exits without waiting for a polling client that has gone', async () => {
        const serverProcess = await server.startProcess();
        const handshakeUrl = `${serverProcess.url}/socket.io/?EIO=4&transport=polling`;
        const {sid} = JSON.parse((await (await fetch(handshakeUrl)).text()).slice(1));
        const connectPacket = `40${JSON.stringify({token: (await server.createUser()).accessToken})}`;
        await fetch(`${handshakeUrl}&sid=${sid}`, {method: 'POST', body: connectPacket});
        await fetch(`${handshakeUrl}&sid=${sid}`);

        // Engine.IO would wait for 30 s.
        expect(await Promise.race([serverProcess.stop(), setTimeout(25_000, 'running', {ref: false})])).toBe(0);
    });
});

describe('a shutdown', () => {
    afterEach(() => server.restart());

    /** Starts the shutdown while the write of `sendRequest` waits for a lock, and then lets it proceed. */
    async function shutDownDuringWrite(sendRequest: () => Promise<unknown>): Promise<unknown> {
        const client = new pg.Client({connectionString: server.databaseUrl});
        await client.connect();
        onTestFinished(() => client.end());
        await client.query('BEGIN; SELECT FROM stream_counter FOR UPDATE');

        const response = sendRequest();
        const selectBlockedLocks = 'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
        await expect.poll(() => client.query(selectBlockedLocks)).toMatchObject({rowCount: 1});
        await Promise.all([response, server.shutDown(), client.query('ROLLBACK')]);
        return response;
    }

    it('acknowledges an HTTP send in progress', async () => {
        const user = await server.createUser();
        const roomId = await createRoom(user);

        expect(await shutDownDuringWrite(() => sendMessage(user, roomId, 'hello'))).toMatch(/^\$/);
    });

    it.each(['websocket', 'polling'])('acknowledges a %s send in progress', async (transport) => {
        const user = await server.createUser();
        const request = {roomId: await createRoom(user), txnId: 'txn', type: ENCRYPTED, content: {}};
        const socket = await connectSocket(user, transport);

        expect(await shutDownDuringWrite(() => socket.emitWithAck('send', request))).toHaveProperty('eventId');
    });

    it('keeps the database open for a handler whose client has disconnected', async () => {
        const {database, shutdown} = server.services;
        const rows = shutdown.runHandler(async () => {
            await expect.poll(() => fetch(server.url).catch(() => 'refused')).toBe('refused');
            return database.query('SELECT');
        });
        await server.shutDown();

        expect(await rows).toHaveLength(1);
    });

    it('fails the health check', async () => {
        server.services.shutdown.start();

        expect(await server.request('GET', '/health')).toMatchObject({status: 503});
    });
});
