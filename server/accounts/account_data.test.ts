import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {matchError, V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

const TYPE = 'org.example.settings';

describe('account data', () => {
    let user: TestUser;
    let userPath: string;

    beforeEach(async () => {
        user = await server.createUser();
        userPath = `${V3}/user/${user.userId}`;
    });

    it('returns the latest content', async () => {
        await user.put(`${userPath}/account_data/${TYPE}`, {first: 1});
        await user.put(`${userPath}/account_data/${TYPE}`, {second: 2});

        expect(await user.get(`${userPath}/account_data/${TYPE}`)).toEqual({second: 2});
    });

    it('preserves NUL, fractions and a __proto__ key', async () => {
        const json = '{"__proto__":{"a":1},"text":"a\\u0000b","order":0.5}';
        await user.requestOk('PUT', `${userPath}/account_data/${TYPE}`, {rawBody: json});

        expect(JSON.stringify(await user.get(`${userPath}/account_data/${TYPE}`))).toBe(json);
    });

    it('keeps the data of a room apart from global data', async () => {
        await user.put(`${userPath}/rooms/!room/account_data/${TYPE}`, {scope: 'room'});

        expect(await user.get(`${userPath}/rooms/!room/account_data/${TYPE}`)).toEqual({scope: 'room'});
        expect(await user.request('GET', `${userPath}/account_data/${TYPE}`)).toMatchObject(matchError(404, 'M_NOT_FOUND'));
    });

    it.each([['GET', undefined], ['PUT', {}]])('refuses %s by another user', async (method, body) => {
        await user.put(`${userPath}/account_data/${TYPE}`, {});
        const otherUser = await server.createUser();

        expect(await otherUser.request(method, `${userPath}/account_data/${TYPE}`, {body})).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });

    it.each(['m.push_rules', 'm.fully_read'])('refuses to overwrite %s', async (type) => {
        expect(await user.request('PUT', `${userPath}/account_data/${type}`, {body: {}})).toMatchObject(matchError(405, 'M_BAD_JSON'));
    });

    it('refuses an invalid room ID', async () => {
        expect(await user.request('GET', `${userPath}/rooms/room/account_data/${TYPE}`)).toMatchObject(matchError(400, 'M_INVALID_PARAM'));
    });

    it('adds and removes room tags one by one', async () => {
        const path = `${userPath}/rooms/!tagged/tags`;
        await Promise.all([user.put(`${path}/m.favourite`, {order: 0.5}), user.put(`${path}/u.work`), user.put(`${path}/u.old`)]);
        await user.requestOk('DELETE', `${path}/u.old`);

        expect(await user.get(path)).toEqual({tags: {'m.favourite': {order: 0.5}, 'u.work': {}}});
    });

    it('includes the push rules in an initial sync', async () => {
        expect((await user.get(`${V3}/sync`)).account_data.events).
            toEqual([{type: 'm.push_rules', content: await user.get(`${V3}/pushrules/`)}]);
    });

    it('includes only changed entries in an incremental sync', async () => {
        await user.put(`${userPath}/account_data/org.example.earlier`, {});
        const {next_batch: since} = await user.get(`${V3}/sync`);
        await user.put(`${userPath}/account_data/${TYPE}`, {theme: 'dark'});

        expect((await user.get(`${V3}/sync`, {since})).account_data.events).toEqual([{type: TYPE, content: {theme: 'dark'}}]);
    });
});
