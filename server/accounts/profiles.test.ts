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

const AVATAR_URL = 'mxc://chancery.test/avatar';

describe('profiles', () => {
    let user: TestUser;
    let colleague: TestUser;
    let profilePath: string;

    beforeEach(async () => {
        [user, colleague] = await Promise.all([server.createUser({displayName: 'Ada'}), server.createUser()]);
        profilePath = `${V3}/profile/${user.userId}`;
    });

    it('shows changed fields to a colleague', async () => {
        await user.put(`${profilePath}/displayname`, {displayname: 'Ada Lovelace'});
        await user.put(`${profilePath}/avatar_url`, {avatar_url: AVATAR_URL});

        expect(await colleague.get(profilePath)).toEqual({displayname: 'Ada Lovelace', avatar_url: AVATAR_URL});
    });

    it('returns one field', async () => {
        expect(await colleague.get(`${profilePath}/displayname`)).toEqual({displayname: 'Ada'});
    });

    it.each([
        ['DELETE', undefined],
        ['PUT', {displayname: ''}],
        ['PUT', {displayname: null}],
    ])('removes a field with %s %j', async (method, body) => {
        await user.requestOk(method, `${profilePath}/displayname`, {body});

        expect(await colleague.request('GET', `${profilePath}/displayname`)).toMatchObject(matchError(404, 'M_NOT_FOUND'));
    });

    it.each([['displayname', 'Ada Lovelace'], ['avatar_url', AVATAR_URL]])('copies a new %s into joined rooms', async (field, value) => {
        const {room_id: roomId} = await user.post(`${V3}/createRoom`);
        await user.put(`${profilePath}/${field}`, {[field]: value});

        expect(await user.get(`${V3}/rooms/${roomId}/state/m.room.member/${user.userId}`)).
            toMatchObject({membership: 'join', [field]: value});
    });

    it('refuses a change by another user', async () => {
        expect(await colleague.request('PUT', `${profilePath}/displayname`, {body: {displayname: 'Changed'}})).
            toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });

    it.each([
        ['an avatar that is not an mxc URI', 'avatar_url', 'https://example.org/avatar.png', matchError(400, 'M_BAD_JSON')],
        ['a name of 257 characters', 'displayname', 'a'.repeat(257), matchError(400, 'M_BAD_JSON')],
        ['a missing value', 'displayname', undefined, matchError(400, 'M_MISSING_PARAM')],
        ['an unsupported field', 'm.tz', 'Europe/London', matchError(403, 'M_FORBIDDEN')],
    ])('refuses %s', async (_description, field, value, expected) => {
        expect(await user.request('PUT', `${profilePath}/${field}`, {body: {[field]: value}})).toMatchObject(expected);
    });

    it('answers 404 for an unknown user', async () => {
        expect(await user.request('GET', `${V3}/profile/@unknown:chancery.test`)).toMatchObject(matchError(404, 'M_NOT_FOUND'));
    });
});
