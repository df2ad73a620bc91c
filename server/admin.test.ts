import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {IS_ADMIN_FIELD} from '@chancery/protocol/account_api';
import {V3} from '@test/server/http_client';
import {generateName} from '@test/server/names';
import {runEntryPoint} from '@test/server/server_process';
import {startTestServer} from '@test/server/test_server';

import type {TestServer} from '@test/server/test_server';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

const password = ` ${generateName('password')} `;

function runAdmin(commandLine: string, input: string) {
    return runEntryPoint(['admin.ts', ...commandLine.split(' ')], server.environment, input);
}

describe('admin create-user', () => {
    it.each([
        ['ada', 'create-user Ada --admin', `${password}\n`, true],
        ['alan', 'create-user alan', password, false],
    ])('creates %s, who can then sign in', async (username, commandLine, input, isAdmin) => {
        expect(await runAdmin(commandLine, input)).toEqual({exitCode: 0, stderr: '', stdout: expect.stringContaining(`@${username}:`)});

        const user = await server.logIn({username, password});
        expect(await user.get(`${V3}/account/whoami`)).toMatchObject({[IS_ADMIN_FIELD]: isAdmin});
    });

    it('is recorded in the audit log', async () => {
        await runAdmin('create-user audited', password);

        const entries = await server.services.database.query("SELECT source, action FROM audit_entries WHERE user_id LIKE '@audited:%'");
        expect(entries).toEqual([{source: 'command_line', action: 'user_created'}]);
    });

    it('leaves an existing account unchanged', async () => {
        const user = await server.createUser();

        expect(await runAdmin(`create-user ${user.username}`, password)).
            toMatchObject({exitCode: 1, stderr: expect.stringContaining('taken')});
        expect((await server.logIn(user)).userId).toBe(user.userId);
    });

    it.each([
        ['an unknown option', 'create-user grace --admn', password, /^Usage: .*\n$/],
        ['an empty input', 'create-user grace', '', /^Expected a password on standard input\.\n$/],
        ['a short password', 'create-user grace', 'short\n', /^password: .*8.*\n$/],
    ])('reports %s in one line', async (_description, commandLine, input, expectedPattern) => {
        expect(await runAdmin(commandLine, input)).toMatchObject({exitCode: 1, stderr: expect.stringMatching(expectedPattern)});
    });
});
