import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {signJson} from '#rooms/protocol/json_signing';
import {DENIED_SERVER_FIELD} from '@chancery/protocol/errors';
import {setAllowList, startTestNetwork, type TestNetwork} from '@test/federation/network';
import {startSharedRoom, startUnsharedRoom} from '@test/federation/peer_keys';
import {generatePeerUser, joinAsPeer} from '@test/federation/peer_rooms';
import {V1, type TestPeer} from '@test/federation/test_peer';
import {changeMembership, getSyncToken, requestSync} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';
import {
    claimKey,
    generateDeviceKeys,
    generateIdentity,
    generatePreKeys,
    OLM_KEY_ALGORITHM,
    publishDeviceKeys,
    publishIdentity,
    queryKeys,
} from '@test/server/test_keys';

import {DEVICE_LIST_UPDATE_EDU, SIGNING_KEY_UPDATE_EDU} from './device_announcer.ts';
import {listDueServers} from './device_list_store.ts';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

type RemoteUser = {userId: string};

const QUERY_PATH = `${V1}/user/keys/query`;
const CLAIM_PATH = `${V1}/user/keys/claim`;

let network: TestNetwork;
let server: TestServer;

beforeAll(async () => {
    network = await startTestNetwork();
    server = await network.startServer();
});
afterAll(() => network.stop());

function buildQueryResponse({userId}: RemoteUser, deviceId: string) {
    return {body: {device_keys: {[userId]: {[deviceId]: generateDeviceKeys({userId, deviceId}).deviceKeys}}}};
}

function serveDevice(peer: TestPeer, owner: RemoteUser, deviceId: string): void {
    const response = buildQueryResponse(owner, deviceId);
    peer.setHandler(QUERY_PATH, () => response);
}

function announceChange(peer: TestPeer, {userId}: RemoteUser, eduType = DEVICE_LIST_UPDATE_EDU) {
    return peer.sendTransaction(server, {edus: [{edu_type: eduType, content: {user_id: userId, device_id: 'NEW', stream_id: 1}}]});
}

async function queryDeviceIds(requester: TestUser, owner: RemoteUser): Promise<string[]> {
    return Object.keys((await queryKeys(requester, owner)).device_keys[owner.userId]);
}

async function listChangedUsers(user: TestUser, since: string): Promise<string[]> {
    return (await requestSync(user, {since})).device_lists?.changed ?? [];
}

/** The cache holds the device OLD of the remote user, and the peer has since replaced it by NEW. */
async function startOutdatedCache() {
    const fixture = await startSharedRoom(network, server);
    serveDevice(fixture.peer, fixture.remoteUser, 'OLD');
    await queryKeys(fixture.localUser, fixture.remoteUser);
    serveDevice(fixture.peer, fixture.remoteUser, 'NEW');
    return {...fixture, since: await getSyncToken(fixture.localUser)};
}

describe('a cached device list', () => {
    it('is served after a restart while the peer is down, beside a failure for an uncached user', async () => {
        const {peer, localUser, remoteUser} = await startOutdatedCache();
        peer.stop();
        await server.restart();

        const response = await localUser.post(`${V3}/keys/query`, {
            device_keys: {[remoteUser.userId]: [], [generatePeerUser(peer).userId]: []},
        });

        expect(response.device_keys).toEqual({[remoteUser.userId]: {OLD: expect.anything()}});
        expect(response.failures).toMatchObject({[peer.serverName]: {errcode: 'M_CONNECTION_FAILED'}});
    });

    it.each([DEVICE_LIST_UPDATE_EDU, SIGNING_KEY_UPDATE_EDU])('is invalidated by %s, which clients learn from sync', async (eduType) => {
        const {peer, localUser, remoteUser, since} = await startOutdatedCache();

        await announceChange(peer, remoteUser, eduType);

        expect(await listChangedUsers(localUser, since)).toEqual([remoteUser.userId]);
        expect(await queryDeviceIds(localUser, remoteUser)).toEqual(['NEW']);
    });

    it('is not invalidated by another peer', async () => {
        const {localUser, remoteUser} = await startOutdatedCache();
        const {peer: otherPeer} = await startUnsharedRoom(network, server);

        await announceChange(otherPeer, remoteUser);

        expect(await queryDeviceIds(localUser, remoteUser)).toEqual(['OLD']);
    });

    it('is not due for a refresh during its first request', async () => {
        const {peer, localUser, remoteUser} = await startSharedRoom(network, server);
        const dueServers = Promise.withResolvers<string[]>();
        peer.setHandler(QUERY_PATH, async () => {
            dueServers.resolve(await listDueServers(server.services.database));
            return buildQueryResponse(remoteUser, 'OLD');
        });

        await queryKeys(localUser, remoteUser);

        expect(await dueServers.promise).not.toContain(peer.serverName);
    });

    it('is not filled by a response that an announcement has overtaken', async () => {
        const {peer, localUser, remoteUser} = await startSharedRoom(network, server);
        peer.setHandler(QUERY_PATH, async () => {
            serveDevice(peer, remoteUser, 'NEW');
            await announceChange(peer, remoteUser);
            return buildQueryResponse(remoteUser, 'OLD');
        });

        await queryKeys(localUser, remoteUser);

        expect(await queryDeviceIds(localUser, remoteUser)).toEqual(['NEW']);
    });

    it('is not used once no room is shared', async () => {
        const {localUser, remoteUser, roomId} = await startOutdatedCache();

        await changeMembership(localUser, roomId, 'kick', remoteUser);

        expect(await queryDeviceIds(localUser, remoteUser)).toEqual(['NEW']);
    });

    it('is discarded when a room is shared again', async () => {
        const {peer, localUser, remoteUser, roomId} = await startOutdatedCache();
        await changeMembership(localUser, roomId, 'kick', remoteUser);

        await joinAsPeer(peer, server, roomId, remoteUser.userId);

        expect(await queryDeviceIds(localUser, remoteUser)).toEqual(['NEW']);
    });

    it('is refreshed when it is due, and clients learn of a change that was never announced', async () => {
        const {localUser, remoteUser, since} = await startOutdatedCache();

        await server.services.database.query('UPDATE remote_device_lists SET refresh_ts = 0 WHERE user_id = $1', [remoteUser.userId]);

        await expect.poll(() => listChangedUsers(localUser, since)).toEqual([remoteUser.userId]);
    });

    it('is invalidated when its server is listed again, which clients learn from sync', async () => {
        const {peer, localUser, remoteUser, since} = await startOutdatedCache();
        const admin = await server.createUser({admin: true});

        await admin.put('/admin/policy', {federationAllow: []});
        await admin.put('/admin/policy', {federationAllow: [peer.serverName]});

        expect(await listChangedUsers(localUser, since)).toEqual([remoteUser.userId]);
        expect(await queryDeviceIds(localUser, remoteUser)).toEqual(['NEW']);
    });

    it('is withheld while its server is outside the allow-list', async () => {
        const {peer, localUser, remoteUser, since} = await startOutdatedCache();
        await setAllowList(server, []);

        const response = await queryKeys(localUser, remoteUser);
        await setAllowList(server, [peer]);

        expect(response.device_keys).toEqual({[remoteUser.userId]: {}});
        expect(response.failures).toMatchObject({[peer.serverName]: {[DENIED_SERVER_FIELD]: peer.serverName}});
        await expect.poll(() => listChangedUsers(localUser, since)).toEqual([remoteUser.userId]);
    });
});

describe('a failing peer', () => {
    it('is a failures entry after the timeout, beside the keys of other servers', async () => {
        const {peer, localUser, remoteUser} = await startUnsharedRoom(network, server);
        peer.setHandler(QUERY_PATH, () => Promise.withResolvers().promise);
        await publishDeviceKeys(localUser);

        const response = await localUser.post(`${V3}/keys/query`, {
            device_keys: {[remoteUser.userId]: [], [localUser.userId]: []},
            timeout: 50,
        });

        expect(Object.keys(response.device_keys)).toEqual([localUser.userId]);
        expect(Object.keys(response.failures)).toEqual([peer.serverName]);
    });

    it('is queried again in the background, and clients learn of its recovery', async () => {
        const {peer, localUser, remoteUser} = await startSharedRoom(network, server);
        const since = await getSyncToken(localUser);
        peer.setHandler(QUERY_PATH, () => ({status: 503}));
        await queryKeys(localUser, remoteUser);

        serveDevice(peer, remoteUser, 'NEW');

        await expect.poll(() => listChangedUsers(localUser, since)).toEqual([remoteUser.userId]);
    });
});

describe("a peer's response", () => {
    it('loses its malformed keys and the keys of other users', async () => {
        const {peer, localUser, remoteUser} = await startSharedRoom(network, server);
        const {userId} = remoteUser;
        const {deviceKeys} = generateDeviceKeys(remoteUser);
        const devices = {
            REMOTE: {...deviceKeys, signatures: {...deviceKeys.signatures, [localUser.userId]: {'ed25519:forged': 'signature'}}},
            MISNAMED: deviceKeys,
            FOREIGN: {...deviceKeys, device_id: 'FOREIGN', user_id: localUser.userId},
            FLOAT: {...deviceKeys, device_id: 'FLOAT', extra: 0.5},
            LARGE: {...deviceKeys, device_id: 'LARGE', extra: 'x'.repeat(40_000)},
            NULL: null,
        };
        peer.setHandler(QUERY_PATH, () => ({body: {
            device_keys: {[userId]: devices, ...buildQueryResponse(localUser, 'FORGED').body.device_keys, malformed: 1},
            master_keys: {[userId]: generateIdentity(localUser).body.master_key},
            self_signing_keys: 'malformed',
        }}));

        const response = await localUser.post(`${V3}/keys/query`, {device_keys: {[userId]: [], [localUser.userId]: []}});

        expect(response.device_keys).toEqual({[userId]: {REMOTE: deviceKeys}, [localUser.userId]: {}});
        expect([response.master_keys, response.failures]).toEqual([{}, {}]);
    });

    it('supplies only the well-formed one-time keys that were claimed', async () => {
        const {peer, localUser, remoteUser: {userId}} = await startUnsharedRoom(network, server);
        const preKeys = generatePreKeys(['first']);
        const keysByDevice = {VALID: preKeys, MALFORMED: {no_algorithm: 'key'}, UNCLAIMED: preKeys};
        peer.setHandler(CLAIM_PATH, () => ({body: {one_time_keys: {[userId]: keysByDevice, [localUser.userId]: keysByDevice}}}));

        const response = await localUser.post(`${V3}/keys/claim`, {
            one_time_keys: {[userId]: {VALID: OLM_KEY_ALGORITHM, MALFORMED: OLM_KEY_ALGORITHM}},
        });

        expect(response).toEqual({one_time_keys: {[userId]: {VALID: preKeys}}, failures: {}});
    });

    it('is not requested from outside the allow-list', async () => {
        const {peer, localUser, remoteUser} = await startUnsharedRoom(network, server);
        await setAllowList(server, []);

        await Promise.all([claimKey(localUser, remoteUser), queryKeys(localUser, remoteUser)]);

        expect(peer.requests).toEqual([]);
    });
});

it('shows a signature on a remote master key only to its signer', async () => {
    const {peer, localUser, remoteUser} = await startSharedRoom(network, server);
    const {userId} = remoteUser;
    const {masterKey, body: identity} = generateIdentity(remoteUser);
    peer.setHandler(QUERY_PATH, () => ({body: {device_keys: {}, master_keys: {[userId]: identity.master_key}}}));
    const signedCopy = signJson(identity.master_key, (await publishIdentity(localUser)).userSigningKey);
    const querySignatures = async (requester: TestUser) => (await queryKeys(requester, remoteUser)).master_keys[userId].signatures;

    await localUser.post(`${V3}/keys/signatures/upload`, {[userId]: {[masterKey.publicKey]: signedCopy}});

    expect(await querySignatures(localUser)).toMatchObject(signedCopy.signatures);
    expect(await querySignatures(await server.createUser())).not.toHaveProperty([localUser.userId]);
});
