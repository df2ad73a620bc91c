import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {createLogger} from '#utils/logger';
import {V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

const logLines: string[] = [];
let server: TestServer;
let user: TestUser;

beforeAll(async () => {
    server = await startTestServer({logger: createLogger('debug', {write: (line) => logLines.push(line)})});
    user = await server.logIn(await server.createUser({admin: true}));
});

afterAll(() => server.stop());

describe('the database', () => {
    it('holds no password and no access token', async () => {
        const [{dump}] = await server.services.database.query("SELECT schema_to_xml(current_schema(), false, false, '') AS dump");

        expect(dump).toContain(user.deviceId);
        expect(dump).not.toContain(user.password);
        expect(dump).not.toContain(user.accessToken);
    });

    it('holds passwords as Argon2id hashes', async () => {
        const [row] = await server.services.database.query('SELECT password_hash FROM users WHERE user_id = $1', [user.userId]);

        expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    });
});

describe('the debug log', () => {
    it('holds no password and no access token', async () => {
        await server.request('POST', `${V3}/login`, {rawBody: `{"password": ${user.password}`});
        await user.get(`${V3}/devices`);
        await server.get(`${V3}/account/whoami`, {access_token: user.accessToken});

        await expect.poll(() => logLines.join()).toContain('/account/whoami');
        expect(logLines.join()).not.toContain(user.password);
        expect(logLines.join()).not.toContain(user.accessToken);
    });

    it('reports a database error without the values of the row', async () => {
        await server.services.database.query("ALTER TABLE users ADD CONSTRAINT test_failure CHECK (display_name <> 'failure')");
        const {status, body} = await user.request('POST', '/admin/users', {body: {username: 'failure', password: user.password}});

        expect({status, body}).toEqual({status: 500, body: {errcode: 'M_UNKNOWN', error: 'Internal server error'}});
        expect(logLines.join()).toContain('test_failure');
        expect(logLines.join()).not.toContain('$argon2id$');
    });
});
