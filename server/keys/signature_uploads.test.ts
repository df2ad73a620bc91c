import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {signJson} from '#rooms/protocol/json_signing';
import {V3} from '@test/server/http_client';
import {generateDeviceKeys, generateSigningKey, publishDeviceKeys, publishIdentity, queryKeys} from '@test/server/test_keys';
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
let device: Awaited<ReturnType<typeof publishDeviceKeys>>;
let identity: Awaited<ReturnType<typeof publishIdentity>>;

beforeEach(async () => {
    [owner, colleague] = await Promise.all([server.createUser(), server.createUser()]);
    [device, identity] = await Promise.all([publishDeviceKeys(owner), publishIdentity(owner)]);
});

/** Resolves to the errcode of the failure, if any. */
async function uploadSignature(signer: TestUser, keyName: string, signedCopy: object): Promise<string | undefined> {
    const {failures} = await signer.post(`${V3}/keys/signatures/upload`, {[owner.userId]: {[keyName]: signedCopy}});
    return failures[owner.userId]?.[keyName].errcode;
}

async function queryDeviceSignatures() {
    return (await queryKeys(colleague, owner)).device_keys[owner.userId][owner.deviceId].signatures;
}

async function queryMasterKey(requester: TestUser) {
    return (await queryKeys(requester, owner)).master_keys[owner.userId];
}

describe('a signature on a device', () => {
    it('is published beside the signature of the device itself', async () => {
        await uploadSignature(owner, owner.deviceId, signJson({...device.deviceKeys, signatures: {}}, identity.selfSigningKey));

        expect(await queryDeviceSignatures()).toEqual(signJson(device.deviceKeys, identity.selfSigningKey).signatures);
    });

    it('survives a repeated upload of the device keys', async () => {
        const signedCopy = signJson(device.deviceKeys, identity.selfSigningKey);
        await uploadSignature(owner, owner.deviceId, signedCopy);
        await owner.post(`${V3}/keys/upload`, {device_keys: device.deviceKeys});

        expect(await queryDeviceSignatures()).toEqual(signedCopy.signatures);
    });

    it('is refused if another key made it', async () => {
        const wrongKey = generateSigningKey(owner.userId, identity.selfSigningKey.publicKey);

        expect(await uploadSignature(owner, owner.deviceId, signJson(device.deviceKeys, wrongKey))).toBe('M_INVALID_SIGNATURE');
        expect(await queryDeviceSignatures()).toEqual(device.deviceKeys.signatures);
    });

    it('is refused if it covers other keys than the published ones', async () => {
        const signedCopy = signJson(generateDeviceKeys(owner).deviceKeys, identity.selfSigningKey);

        expect(await uploadSignature(owner, owner.deviceId, signedCopy)).toBe('M_INVALID_PARAM');
    });

    it('is refused from another user', async () => {
        const {selfSigningKey} = await publishIdentity(colleague);

        expect(await uploadSignature(colleague, owner.deviceId, signJson(device.deviceKeys, selfSigningKey))).toBe('M_NOT_FOUND');
    });

    it('is stored although another signature in the request fails', async () => {
        const signedCopy = signJson(device.deviceKeys, identity.selfSigningKey);
        const {failures} = await owner.post(`${V3}/keys/signatures/upload`, {[owner.userId]: {UNKNOWN: {}, [owner.deviceId]: signedCopy}});

        expect(Object.keys(failures[owner.userId])).toEqual(['UNKNOWN']);
        expect(await queryDeviceSignatures()).toEqual(signedCopy.signatures);
    });
});

describe('a signature on a master key', () => {
    async function signAsColleague() {
        const signedCopy = signJson(identity.body.master_key, (await publishIdentity(colleague)).userSigningKey);
        await uploadSignature(colleague, identity.masterKey.publicKey, signedCopy);
        return signedCopy;
    }

    it('is public if a device of the owner made it', async () => {
        const signedCopy = signJson(identity.body.master_key, device.signingKey);
        await uploadSignature(owner, identity.masterKey.publicKey, signedCopy);

        expect(await queryMasterKey(colleague)).toEqual(signedCopy);
    });

    it('is visible only to the signer if another user made it', async () => {
        const signedCopy = await signAsColleague();

        expect(await queryMasterKey(colleague)).toEqual(signedCopy);
        expect(await queryMasterKey(owner)).toEqual(identity.body.master_key);
    });

    it('does not carry over to a new master key', async () => {
        await signAsColleague();
        const newIdentity = await publishIdentity(owner);

        expect(await queryMasterKey(colleague)).toEqual(newIdentity.body.master_key);
    });

    it('is refused if another user made it with their self-signing key', async () => {
        const signedCopy = signJson(identity.body.master_key, (await publishIdentity(colleague)).selfSigningKey);

        expect(await uploadSignature(colleague, identity.masterKey.publicKey, signedCopy)).toBe('M_INVALID_SIGNATURE');
    });
});
