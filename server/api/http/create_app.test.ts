import {gzipSync} from 'node:zlib';

import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {MAX_JSON_DEPTH} from '@chancery/protocol/limits';
import {matchError, V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

let user: TestUser;
let accountDataPath: string;

beforeAll(async () => {
    user = await server.createUser();
    accountDataPath = `${V3}/user/${user.userId}/account_data/org.example.test`;
});

function buildNestedJson(depth: number): string {
    return `${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`;
}

describe('request bodies', () => {
    it.each(['text/plain', 'application/x-www-form-urlencoded', 'a/b; charset=x', ';;'])('are JSON despite %s', async (type) => {
        await user.requestOk('PUT', accountDataPath, {body: {type}, headers: {'content-type': type}});

        expect(await user.get(accountDataPath)).toEqual({type});
    });

    it('may be nested up to the limit', async () => {
        expect((await user.request('PUT', accountDataPath, {rawBody: buildNestedJson(MAX_JSON_DEPTH)})).status).toBe(200);
    });

    it.each([
        ['no content', '', 'M_NOT_JSON'],
        ['truncated JSON', '{"a":', 'M_NOT_JSON'],
        ['invalid UTF-8', Buffer.from('{"a":"\xff"}', 'latin1'), 'M_NOT_JSON'],
        ['an array', '[]', 'M_BAD_JSON'],
        ['null', 'null', 'M_BAD_JSON'],
        ['a lone surrogate in a value', '{"a":"\\ud800"}', 'M_BAD_JSON'],
        ['a lone surrogate in a key', '{"\\udc00":1}', 'M_BAD_JSON'],
        ['an overflowing number', '{"a":1e999}', 'M_BAD_JSON'],
        ['one level too many', buildNestedJson(MAX_JSON_DEPTH + 1), 'M_BAD_JSON'],
        ['100,000 levels', buildNestedJson(100_000), 'M_BAD_JSON'],
    ])('are refused with %s', async (_description, rawBody, errcode) => {
        expect(await user.request('PUT', accountDataPath, {rawBody})).toMatchObject(matchError(400, errcode));
    });

    it('are capped when they are sent without a Content-Length', async () => {
        const body = ReadableStream.from(Array(100).fill(Buffer.alloc(1_000, ' ')));
        const response = await fetch(`${server.url}${V3}/login`, {method: 'POST', body, duplex: 'half'});

        expect({status: response.status, body: await response.json()}).toMatchObject(matchError(413, 'M_TOO_LARGE'));
    });

    it('are not decompressed', async () => {
        expect((await user.request('PUT', accountDataPath, {rawBody: gzipSync('{}'), headers: {'content-encoding': 'gzip'}})).status).
            toBe(415);
    });
});

describe('routing', () => {
    it.each(['%', '%ff', '%ed%a0%80', 'a%00b'])('refuses the path parameter %s', async (parameter) => {
        expect(await user.request('GET', `${V3}/devices/${parameter}`)).toMatchObject(matchError(400, 'M_INVALID_PARAM'));
    });

    it('answers an unknown path with 404', async () => {
        expect(await server.request('GET', `${V3}/unknown`)).toMatchObject(matchError(404, 'M_UNRECOGNIZED'));
    });

    it('answers an unsupported method with 405 and the allowed methods', async () => {
        const response = await server.request('DELETE', `${V3}/login`);

        expect(response).toMatchObject(matchError(405, 'M_UNRECOGNIZED'));
        expect(response.headers.get('allow')).toBe('GET, POST');
    });
});

describe('response headers', () => {
    it('answer a preflight request without a token', async () => {
        const response = await fetch(`${server.url}${accountDataPath}`, {method: 'OPTIONS'});

        expect(response.status).toBe(204);
        expect(response.headers.get('access-control-allow-headers')).toContain('Authorization');
    });

    it.each(['/health', '/unknown', `${V3}/devices`])('allow any origin and forbid sniffing and caching on %s', async (path) => {
        expect(Object.fromEntries((await server.request('GET', path)).headers)).toMatchObject({
            'access-control-allow-origin': '*',
            'cache-control': 'no-store',
            'content-type': 'application/json',
            'x-content-type-options': 'nosniff',
        });
    });
});
