import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {deleteExpiredRows} from '#database/expired_rows';
import {matchError, V3} from '@test/server/http_client';
import {claimKey, generateDeviceKeys, generatePreKeys, OLM_KEY_ALGORITHM, publishDeviceKeys, queryKeys} from '@test/server/test_keys';
import {startTestServer} from '@test/server/test_server';

import {MAX_UNCLAIMED_KEYS} from './key_uploads.ts';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

let owner: TestUser;
let colleague: TestUser;

beforeEach(async () => {
    [owner, colleague] = await Promise.all([server.createUser(), server.createUser()]);
});

function requestUpload(body: object) {
    return owner.request('POST', `${V3}/keys/upload`, {body});
}

/** Resolves to the number of unclaimed one-time keys. */
async function uploadKeys(body: object): Promise<number> {
    return (await owner.post(`${V3}/keys/upload`, body)).one_time_key_counts[OLM_KEY_ALGORITHM];
}

describe('device keys', () => {
    it('are returned as uploaded, including unknown fields', async () => {
        const deviceKeys = {...generateDeviceKeys(owner).deviceKeys, dehydrated: false};
        await uploadKeys({device_keys: deviceKeys});

        expect((await queryKeys(colleague, owner)).device_keys).
            toEqual({[owner.userId]: {[owner.deviceId]: {...deviceKeys, unsigned: {}}}});
    });

    it('can be queried by device ID', async () => {
        const laptop = await server.logIn(owner);
        await Promise.all([owner, laptop].map(publishDeviceKeys));

        expect(Object.keys((await queryKeys(colleague, owner, [laptop.deviceId])).device_keys[owner.userId])).toEqual([laptop.deviceId]);
    });

    it('can belong to a device named __proto__', async () => {
        await publishDeviceKeys(await server.logIn(owner, {device_id: '__proto__'}));

        expect(Object.keys((await queryKeys(colleague, owner)).device_keys[owner.userId])).toEqual(['__proto__']);
    });

    it.each([
        ['another user', {user_id: '@other:chancery.test'}, 400],
        ['another device', {device_id: 'OTHER'}, 400],
        ['malformed keys', {keys: {'ed25519:A': 1}}, 400],
        ['no canonical form', {extra: 0.5}, 400],
        ['an excessive size', {extra: 'a'.repeat(40_000)}, 413],
    ])('are refused with %s', async (_description, fields, status) => {
        expect((await requestUpload({device_keys: {...generateDeviceKeys(owner).deviceKeys, ...fields}})).status).toBe(status);
    });

    it('void the earlier pre-keys when they are replaced', async () => {
        await publishDeviceKeys(owner);
        await uploadKeys({one_time_keys: generatePreKeys([1]), fallback_keys: generatePreKeys([2])});
        await publishDeviceKeys(owner);

        expect(await claimKey(colleague, owner)).toBeUndefined();
    });

    it('are returned although another server in the query is not allowed', async () => {
        await publishDeviceKeys(owner);
        const response = await colleague.post(`${V3}/keys/query`, {device_keys: {[owner.userId]: [], '@remote:other.test': []}});

        expect(Object.keys(response.failures)).toEqual(['other.test']);
        expect(Object.keys(response.device_keys[owner.userId])).toEqual([owner.deviceId]);
    });
});

describe('one-time keys', () => {
    it('are counted until they are claimed', async () => {
        expect(await uploadKeys({one_time_keys: generatePreKeys([1, 2])})).toBe(2);
        await claimKey(colleague, owner);

        expect(await uploadKeys({})).toBe(1);
    });

    it('are claimed in upload order', async () => {
        const uploads = ['z', 'a', 'm'].map((name) => generatePreKeys([name]));
        for (const keys of uploads) {
            await uploadKeys({one_time_keys: keys});
        }

        expect([await claimKey(colleague, owner), await claimKey(colleague, owner), await claimKey(colleague, owner)]).toEqual(uploads);
    });

    it('are each handed out once under concurrent claims on two processes', async () => {
        const keys = generatePreKeys([...Array(50).keys()]);
        await uploadKeys({one_time_keys: keys});
        const claimants = [colleague, colleague.connectTo(await server.startProcess())];
        const claimedKeys = await Promise.all(Array.from({length: 80}, (_value, index) => claimKey(claimants[index % 2], owner)));

        expect(claimedKeys.flatMap((key) => Object.keys(key ?? {})).sort()).toEqual(Object.keys(keys).sort());
    });

    it('are not duplicated by a repeated upload', async () => {
        const body = {one_time_keys: generatePreKeys([1, 2])};
        await uploadKeys(body);

        expect(await uploadKeys(body)).toBe(2);
    });

    it('stay claimed when their upload is repeated', async () => {
        const body = {one_time_keys: generatePreKeys([1])};
        await uploadKeys(body);
        await claimKey(colleague, owner);
        await uploadKeys(body);

        expect(await claimKey(colleague, owner)).toBeUndefined();
    });

    it('may reuse the ID of a claimed key', async () => {
        await uploadKeys({one_time_keys: generatePreKeys([1])});
        await claimKey(colleague, owner);
        const keys = generatePreKeys([1]);
        await uploadKeys({one_time_keys: keys});

        expect(await claimKey(colleague, owner)).toEqual(keys);
    });

    it('are all refused if one conflicts with an unclaimed key', async () => {
        const keys = generatePreKeys([1]);
        await uploadKeys({one_time_keys: keys});

        expect(await requestUpload({one_time_keys: generatePreKeys([1, 2])})).toMatchObject(matchError(400, 'M_INVALID_PARAM'));
        expect([await claimKey(colleague, owner), await claimKey(colleague, owner)]).toEqual([keys, undefined]);
    });

    it('are limited per device', async () => {
        await uploadKeys({one_time_keys: generatePreKeys([...Array(MAX_UNCLAIMED_KEYS).keys()])});

        expect(await requestUpload({one_time_keys: generatePreKeys(['extra'])})).toMatchObject(matchError(413, 'M_TOO_LARGE'));
    });

    it('outlast the deletion of expired rows unless they are claimed', async () => {
        const {database} = server.services;
        await uploadKeys({one_time_keys: generatePreKeys([1, 2])});
        await claimKey(colleague, owner);
        await deleteExpiredRows(database, Number.MAX_SAFE_INTEGER);

        expect(await database.query('SELECT claimed_ts FROM one_time_keys WHERE user_id = $1', [owner.userId])).
            toEqual([{claimed_ts: null}]);
    });

    it('have their new count reported by sync after a claim', async () => {
        await uploadKeys({one_time_keys: generatePreKeys([1])});
        const {next_batch: since} = await owner.get(`${V3}/sync`);
        await claimKey(colleague, owner);

        expect((await owner.get(`${V3}/sync`, {since})).device_one_time_keys_count).toEqual({[OLM_KEY_ALGORITHM]: 0});
    });
});

describe('a fallback key', () => {
    const fallbackKey = generatePreKeys(['fallback']);

    async function listUnusedTypes() {
        return (await owner.get(`${V3}/sync`)).device_unused_fallback_key_types;
    }

    beforeEach(() => uploadKeys({fallback_keys: fallbackKey}));

    it('is handed out repeatedly once the one-time keys are exhausted', async () => {
        const oneTimeKey = generatePreKeys([1]);
        await uploadKeys({one_time_keys: oneTimeKey});

        expect([await claimKey(colleague, owner), await claimKey(colleague, owner), await claimKey(colleague, owner)]).
            toEqual([oneTimeKey, fallbackKey, fallbackKey]);
    });

    it('stays used when its upload is repeated', async () => {
        await claimKey(colleague, owner);
        await uploadKeys({fallback_keys: fallbackKey});

        expect(await listUnusedTypes()).toEqual([]);
    });

    it('is replaced by a new, unused one', async () => {
        const newKey = generatePreKeys(['new']);
        await claimKey(colleague, owner);
        await uploadKeys({fallback_keys: newKey});

        expect(await listUnusedTypes()).toEqual([OLM_KEY_ALGORITHM]);
        expect(await claimKey(colleague, owner)).toEqual(newKey);
    });

    it('must be the only one of its algorithm', async () => {
        expect(await requestUpload({fallback_keys: generatePreKeys([1, 2])})).toMatchObject(matchError(400, 'M_INVALID_PARAM'));
    });
});
