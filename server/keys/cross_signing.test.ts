import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {matchError, V3} from '@test/server/http_client';
import {generateIdentity, publishIdentity, queryKeys} from '@test/server/test_keys';
import {startTestServer} from '@test/server/test_server';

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
    return owner.request('POST', `${V3}/keys/device_signing/upload`, {body});
}

async function queryIdentity(requester: TestUser) {
    const response = await queryKeys(requester, owner);
    return {
        master_key: response.master_keys[owner.userId],
        self_signing_key: response.self_signing_keys[owner.userId],
        user_signing_key: response.user_signing_keys[owner.userId],
    };
}

describe('a first identity', () => {
    it('needs no authentication', async () => {
        const {body} = generateIdentity(owner);
        await requestUpload(body);

        expect(await queryIdentity(owner)).toEqual(body);
    });

    it('hides its user-signing key from other users', async () => {
        const {body} = await publishIdentity(owner);

        expect(await queryIdentity(colleague)).toEqual({...body, user_signing_key: undefined});
    });

    it('can be uploaded again without authentication', async () => {
        const {body} = await publishIdentity(owner);

        expect((await requestUpload(body)).status).toBe(200);
    });

    it('comes from exactly one of several concurrent uploads', async () => {
        const bodies = Array.from({length: 3}, () => generateIdentity(owner).body);
        const statuses = (await Promise.all(bodies.map(requestUpload))).map(({status}) => status);

        expect(statuses.toSorted()).toEqual([200, 401, 401]);
        expect(await queryIdentity(owner)).toEqual(bodies[statuses.indexOf(200)]);
    });

    it('needs a master key', async () => {
        expect(await requestUpload({...generateIdentity(owner).body, master_key: undefined})).
            toMatchObject(matchError(400, 'M_MISSING_PARAM'));
    });

    it('needs the signature of its master key on the other keys', async () => {
        const body = {...generateIdentity(owner).body, master_key: generateIdentity(owner).body.master_key};

        expect(await requestUpload(body)).toMatchObject(matchError(400, 'M_INVALID_SIGNATURE'));
    });

    it('must belong to the uploader', async () => {
        expect(await requestUpload(generateIdentity(colleague).body)).toMatchObject(matchError(400, 'M_INVALID_PARAM'));
    });

    it('must not collide with a device ID', async () => {
        const {body, masterKey} = generateIdentity(owner);
        await server.logIn(owner, {device_id: masterKey.publicKey});

        expect(await requestUpload(body)).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });
});

describe('an existing identity', () => {
    it('is not replaced without authentication', async () => {
        const {body} = await publishIdentity(owner);

        expect(await requestUpload(generateIdentity(owner).body)).toMatchObject({status: 401, body: {flows: expect.any(Array)}});
        expect(await queryIdentity(owner)).toEqual(body);
    });

    it('is replaced after authentication', async () => {
        await publishIdentity(owner);
        const {body} = generateIdentity(owner);
        const challenge = await requestUpload({...body, auth: null});
        await requestUpload({...body, auth: owner.buildPasswordAuth(challenge.body.session)});

        expect(await queryIdentity(owner)).toEqual(body);
    });

    it('loses its other keys when only the master key is replaced', async () => {
        await publishIdentity(owner);
        const {master_key: masterKey} = generateIdentity(owner).body;
        await requestUpload({master_key: masterKey, auth: owner.buildPasswordAuth()});

        expect(await queryIdentity(owner)).toEqual({master_key: masterKey});
    });
});
