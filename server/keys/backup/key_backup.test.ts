import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {matchError, V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';

import {EXPORT_PAGE_SIZE} from './key_export.ts';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

const VERSION_PATH = `${V3}/room_keys/version`;
const KEYS_PATH = `${V3}/room_keys/keys`;
const DEFINITION = {algorithm: 'm.megolm_backup.v1.curve25519-aes-sha2', auth_data: {public_key: 'key'}};
const NOT_FOUND = matchError(404, 'M_NOT_FOUND');

let server: TestServer;
let user: TestUser;
let version: string;

beforeAll(async () => {
    server = await startTestServer();
    user = await server.createUser();
});

beforeEach(async () => {
    ({version} = await user.post(VERSION_PATH, DEFINITION));
});

afterAll(() => server.stop());

function buildKey(fields: object = {}) {
    return {first_message_index: 5, forwarded_count: 5, is_verified: false, session_data: {ciphertext: 'stored'}, ...fields};
}

function buildRoom(keyCount: number) {
    return {sessions: Object.fromEntries(Array.from({length: keyCount}, (_, index) => [`s${index}`, buildKey({session_data: {index}})]))};
}

function requestKeys(method: string, path = '', body?: object) {
    return user.requestOk(method, KEYS_PATH + path, {query: {version}, body});
}

describe('backup versions', () => {
    it('has none for a new account', async () => {
        expect(await (await server.createUser()).request('GET', VERSION_PATH)).toMatchObject(NOT_FOUND);
    });

    it('describes the newest as the current one', async () => {
        expect(await user.get(VERSION_PATH)).toEqual({...DEFINITION, version, count: 0, etag: expect.any(String)});
    });

    it('updates auth_data', async () => {
        await user.put(`${VERSION_PATH}/${version}`, {...DEFINITION, version, auth_data: {public_key: 'signed'}});

        expect((await user.get(`${VERSION_PATH}/${version}`)).auth_data).toEqual({public_key: 'signed'});
    });

    it.each([{algorithm: 'other'}, {version: 'other'}])('refuses an update with %j', async (fields) => {
        const response = await user.request('PUT', `${VERSION_PATH}/${version}`, {body: {...DEFINITION, ...fields}});

        expect(response).toMatchObject(matchError(400, 'M_INVALID_PARAM'));
    });

    it('deletes a version with its keys', async () => {
        await requestKeys('PUT', '/!deleted', buildRoom(2));
        await user.requestOk('DELETE', `${VERSION_PATH}/${version}`);

        expect(await user.request('GET', `${VERSION_PATH}/${version}`)).toMatchObject(NOT_FOUND);
        expect(await server.services.database.query("SELECT FROM backup_keys WHERE room_id = '!deleted'")).toEqual([]);
    });

    it('distinguishes deleting a deleted version from deleting an unknown one', async () => {
        await user.requestOk('DELETE', `${VERSION_PATH}/${version}`);

        expect(await user.request('DELETE', `${VERSION_PATH}/${version}`)).toMatchObject({status: 200});
        expect(await user.request('DELETE', `${VERSION_PATH}/unknown`)).toMatchObject(NOT_FOUND);
    });

    it.each(['GET', 'PUT', 'DELETE'])('refuses %s by another user', async (method) => {
        const stranger = await server.createUser();
        const body = method === 'PUT' ? {...DEFINITION, rooms: {}} : undefined;

        for (const path of [`${KEYS_PATH}?version=${version}`, `${VERSION_PATH}/${version}`]) {
            expect(await stranger.request(method, path, {body})).toMatchObject(NOT_FOUND);
            expect(await user.request(method, path, {body})).toMatchObject({status: 200});
        }
    });
});

describe('storing keys', () => {
    it.each(['a/b+c', '__proto__', '"\\{,}'])('returns the key of session %j unchanged', async (sessionId) => {
        const key = buildKey({session_data: {ciphertext: 'a\0"\\😀'}});
        await requestKeys('PUT', `/!a/${encodeURIComponent(sessionId)}`, key);

        expect(await requestKeys('GET', `/!a/${encodeURIComponent(sessionId)}`)).toEqual(key);
        expect(Object.entries((await requestKeys('GET', '/!a')).sessions)).toEqual([[sessionId, key]]);
    });

    it.each([
        {is_verified: true, first_message_index: 9, forwarded_count: 9},
        {first_message_index: 4, forwarded_count: 9},
        {forwarded_count: 4},
    ])('replaces a key with the better key %j', async (fields) => {
        const {etag} = await requestKeys('PUT', '/!a/s', buildKey());
        const state = await requestKeys('PUT', '/!a/s', buildKey(fields));

        expect(await requestKeys('GET', '/!a/s')).toEqual(buildKey(fields));
        expect(state.count).toBe(1);
        expect(state.etag).not.toBe(etag);
    });

    it.each([
        {is_verified: false, first_message_index: 0, forwarded_count: 0},
        {first_message_index: 6, forwarded_count: 0},
        {forwarded_count: 6},
        {session_data: {ciphertext: 'equally good'}},
    ])('keeps a verified key and the etag when offered %j', async (fields) => {
        const storedKey = buildKey({is_verified: true});
        const state = await requestKeys('PUT', '/!a/s', storedKey);

        expect(await requestKeys('PUT', '/!a/s', {...storedKey, ...fields})).toEqual(state);
        expect(await requestKeys('GET', '/!a/s')).toEqual(storedKey);
    });

    it('refuses keys for a replaced version and names the current one', async () => {
        const current = await user.post(VERSION_PATH, DEFINITION);

        expect(await user.request('PUT', `${KEYS_PATH}/!a/s`, {query: {version}, body: buildKey()})).
            toMatchObject({status: 403, body: {errcode: 'M_WRONG_ROOM_KEYS_VERSION', current_version: current.version}});
    });

    it('stores nothing of a request with an invalid key', async () => {
        const body = {sessions: {valid: buildKey(), invalid: buildKey({is_verified: 'yes'})}};

        expect(await user.request('PUT', `${KEYS_PATH}/!a`, {query: {version}, body})).toMatchObject(matchError(400, 'M_BAD_JSON'));
        expect(await requestKeys('GET')).toEqual({rooms: {}});
    });

    it('counts each key once when devices upload overlapping keys concurrently', async () => {
        await Promise.all([10, 40, 20, 30].map((keyCount) => requestKeys('PUT', '/!a', buildRoom(keyCount))));

        expect((await user.get(VERSION_PATH)).count).toBe(40);
    });
});

describe('reading keys', () => {
    it('answers an unknown room with no sessions', async () => {
        expect(await requestKeys('GET', '/!a')).toEqual({sessions: {}});
    });

    it('answers an unknown session with 404', async () => {
        expect(await user.request('GET', `${KEYS_PATH}/!a/s`, {query: {version}})).toMatchObject(NOT_FOUND);
    });

    it('keeps the keys of a replaced version separate and readable', async () => {
        await requestKeys('PUT', '/!a', buildRoom(1));
        const current = await user.post(VERSION_PATH, DEFINITION);

        expect(await requestKeys('GET')).toEqual({rooms: {'!a': buildRoom(1)}});
        expect(await user.get(KEYS_PATH, current)).toEqual({rooms: {}});
    });

    it('returns rooms that end at and span page boundaries', async () => {
        const rooms = {'!a': buildRoom(EXPORT_PAGE_SIZE), '!b': buildRoom(1), '!c': buildRoom(EXPORT_PAGE_SIZE + 1)};
        await requestKeys('PUT', '', {rooms});

        expect(await requestKeys('GET')).toEqual({rooms});
        expect(await requestKeys('GET', '/!a')).toEqual(rooms['!a']);
        expect(await requestKeys('GET', '/!c')).toEqual(rooms['!c']);
    });
});

describe('deleting keys', () => {
    it.each([
        {path: '/!a/s1', count: 3, rooms: {'!a': buildRoom(1), '!b': buildRoom(2)}},
        {path: '/!a', count: 2, rooms: {'!b': buildRoom(2)}},
        {path: '', count: 0, rooms: {}},
    ])('leaves $count of 4 keys after DELETE $path', async ({path, count, rooms}) => {
        const {etag} = await requestKeys('PUT', '', {rooms: {'!a': buildRoom(2), '!b': buildRoom(2)}});
        const state = await requestKeys('DELETE', path);

        expect(await requestKeys('GET')).toEqual({rooms});
        expect(state.count).toBe(count);
        expect(state.etag).not.toBe(etag);
    });
});
