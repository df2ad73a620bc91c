import {afterAll, beforeAll, beforeEach, describe, expect, test, vi} from 'vitest';
import {z} from 'zod';

import {DENIED_SERVER_FIELD, MatrixError} from '@chancery/protocol/errors';
import {buildKeyDocument} from '@chancery/server/federation/keys/key_documents';
import {buildAuthorizationHeader} from '@chancery/server/federation/transport/request_signing';
import {signJson, verifyJsonSignature} from '@chancery/server/rooms/protocol/json_signing';

import {setAllowList, startTestNetwork, type TestNetwork} from './network.ts';
import {generateSigningKey, V1, type TestPeer} from './test_peer.ts';

import type {TestServer} from '../server/test_server.ts';
import type {SigningKey} from '@chancery/server/rooms/protocol/json_signing';

const KEY_PATH = '/_matrix/key/v2/server';
const KEY_QUERY_PATH = '/_matrix/key/v2/query';

let network: TestNetwork;
let server: TestServer;
let peer: TestPeer;

function sendToPeer() {
    const {client} = server.services.federation;
    return client.sendRequest({destination: peer.serverName, method: 'GET', path: '/test', responseSchema: z.object({})});
}

beforeAll(async () => {
    network = await startTestNetwork();
    server = await network.startServer();
});
beforeEach(async () => {
    peer = await network.startPeer();
    peer.setHandler('/test', () => ({}));
    await setAllowList(server, [peer]);
});
afterAll(() => network.stop());

test('the well-known document names the TLS listener', async () => {
    expect(await server.get('/.well-known/matrix/server')).toEqual({'m.server': `127.0.0.1:${server.services.settings.federationPort}`});
});

test('the TLS listener does not serve the admin API', async () => {
    expect(await peer.sendRequest(server, 'GET', '/admin/policy')).toMatchObject({status: 404, body: {errcode: 'M_UNRECOGNIZED'}});
});

describe('the allow-list', () => {
    test('a new server allows nobody', async () => {
        const admin = await (await network.startServer()).createUser({admin: true});
        expect(await admin.get('/admin/policy')).toEqual({federationAllow: [], guestAccess: false});
    });

    test('only an administrator changes it', async () => {
        const body = {federationAllow: [' Partner.example ', 'partner.example'], guestAccess: false};
        const [admin, member] = await Promise.all([server.createUser({admin: true}), server.createUser()]);
        expect(await member.request('PUT', '/admin/policy', {body})).toMatchObject({status: 403});
        expect(await admin.put('/admin/policy', body)).toEqual({federationAllow: ['partner.example'], guestAccess: false});
    });

    test('an entry that is not a server name is refused', async () => {
        const admin = await server.createUser({admin: true});
        const response = await admin.request('PUT', '/admin/policy', {body: {federationAllow: ['partner example']}});
        expect(response).toMatchObject({status: 400, body: {error: expect.stringContaining('Expected a server name')}});
    });

    test('a change applies to the next inbound request', async () => {
        expect(await peer.sendTransaction(server, {})).toMatchObject({status: 200});
        await setAllowList(server, []);
        expect(await peer.sendTransaction(server, {})).toMatchObject({status: 403, body: {errcode: 'M_FORBIDDEN'}});
    });

    test('a change applies at once in another process', async () => {
        const {url} = await server.startProcess({CHANCERY_FEDERATION_PORT: '', CHANCERY_TLS_CERT: '', CHANCERY_TLS_KEY: ''});
        const admin = (await server.createUser({admin: true})).connectTo({url});
        expect(await peer.sendTransaction(server, {})).toMatchObject({status: 200});
        await admin.put('/admin/policy', {federationAllow: []});
        expect(await peer.sendTransaction(server, {})).toMatchObject({status: 403});
    });

    test('an unlisted server is never contacted, not even for its keys', async () => {
        await setAllowList(server, []);
        await peer.sendTransaction(server, {});
        await expect(sendToPeer()).rejects.toMatchObject({status: 403, fields: {[DENIED_SERVER_FIELD]: peer.serverName}});
        expect(peer.requests).toEqual([]);
    });

    test('* allows every server', async () => {
        await setAllowList(server, [{serverName: '*'}]);
        expect(await sendToPeer()).toEqual({});
    });
});

describe('request authentication', () => {
    const uri = `${V1}/send/1`;

    test.each([
        ['the request as signed', 200, {}],
        ['another body', 401, {body: '{}'}],
        ['another path', 401, {uri: `${V1}/send/2`}],
        ['another destination', 401, {destination: 'other.test'}],
    ])('a signature over %s gives %i', async (_description, status, overrides) => {
        const signedRequest = {method: 'PUT', uri, destination: server.serverName, body: '{"edus":[],"pdus":[]}', ...overrides};
        const headers = {authorization: buildAuthorizationHeader(signedRequest, peer.signingKey)};
        expect(await server.request('PUT', uri, {headers, rawBody: '{"pdus": [], "edus": []}'})).toMatchObject({status});
    });

    test('a body of millions of values is not parsed unless it is signed as sent', async () => {
        const headers = {authorization: buildAuthorizationHeader({method: 'PUT', uri, destination: server.serverName}, peer.signingKey)};
        expect(await server.request('PUT', uri, {headers, rawBody: '['.repeat(2_000_000)})).toMatchObject({status: 413});
    });

    test('an unsigned request is refused', async () => {
        expect(await server.request('PUT', uri, {body: {}})).toMatchObject({status: 401, body: {errcode: 'M_UNAUTHORIZED'}});
    });

    test('a key that the origin does not publish is refused', async () => {
        expect(await peer.sendRequest(server, 'PUT', uri, {}, generateSigningKey(peer.serverName))).toMatchObject({status: 401});
    });

    test.each([
        ['has expired', () => signJson({...buildKeyDocument(peer.signingKey), valid_until_ts: 1}, peer.signingKey)],
        ['is not signed', () => ({...buildKeyDocument(peer.signingKey), signatures: {}})],
        ['names another server', () => buildKeyDocument({...peer.signingKey, serverName: 'other.test'})],
    ])('a key document that %s is refused', async (_description, createDocument) => {
        peer.setHandler(KEY_PATH, () => ({body: createDocument()}));
        expect(await peer.sendTransaction(server, {})).toMatchObject({status: 401});
    });

    test('unknown key IDs cause one key fetch', async () => {
        for (const keyId of ['ed25519:a', 'ed25519:b', 'ed25519:c']) {
            await peer.sendRequest(server, 'PUT', uri, {}, generateSigningKey(peer.serverName, keyId));
        }
        expect(peer.listRequests(KEY_PATH)).toHaveLength(1);
    });
});

describe('keys through a peer', () => {
    function findRelayedKey(key: SigningKey, relay = peer) {
        peer.setHandler(KEY_QUERY_PATH, () => ({body: {server_keys: [signJson(buildKeyDocument(key), peer.signingKey)]}}));
        return server.services.federation.keyRing.findEventKey({...key, timestamp: Date.now()}, relay.serverName);
    }

    test('the key of an unlisted server is valid only for events from the peer that supplied it', async () => {
        const unlisted = await network.startPeer();
        expect(await findRelayedKey(unlisted.signingKey)).toBe(unlisted.signingKey.publicKey);
        expect(await findRelayedKey(unlisted.signingKey, await network.startPeer())).toBeUndefined();
        expect(unlisted.requests).toEqual([]);
    });

    test('a relayed key does not authenticate a request', async () => {
        const third = await network.startPeer();
        const forgedKey = generateSigningKey(third.serverName, 'ed25519:forged');
        expect(await findRelayedKey(forgedKey)).toBe(forgedKey.publicKey);
        await setAllowList(server, [peer, third]);
        expect(await peer.sendRequest(server, 'PUT', `${V1}/send/1`, {}, forgedKey)).toMatchObject({status: 401});
    });

    test('a peer cannot add to the keys that a server publishes', async () => {
        const third = await network.startPeer();
        await setAllowList(server, [peer, third]);
        expect(await findRelayedKey(generateSigningKey(third.serverName, 'ed25519:forged'))).toBeUndefined();
    });

    test('a peer cannot supply a key for this server', async () => {
        expect(await findRelayedKey(generateSigningKey(server.serverName))).toBeUndefined();
    });

    test("a peer cannot supply a key for this server's name in another letter case", async () => {
        expect(await findRelayedKey(generateSigningKey(server.serverName.toUpperCase()))).toBeUndefined();
    });

    test('a relayed key gives way to the key that its server publishes later', async () => {
        const third = await network.startPeer();
        const forgedKey = generateSigningKey(third.serverName, third.signingKey.keyId);
        expect(await findRelayedKey(forgedKey)).toBe(forgedKey.publicKey);
        await setAllowList(server, [peer, third]);
        await expect.poll(() => third.sendTransaction(server, {})).toMatchObject({status: 200});
        expect(await findRelayedKey(forgedKey)).toBe(third.signingKey.publicKey);
    });

    test('a key query omits a relayed document', async () => {
        const {serverName, signingKey} = await network.startPeer();
        expect(await findRelayedKey(signingKey)).toBe(signingKey.publicKey);
        const {body} = await peer.sendRequest(server, 'POST', KEY_QUERY_PATH, {server_keys: {[serverName]: {}}});
        expect(body.server_keys).toEqual([]);
    });

    test('a key query returns stored documents, countersigned', async () => {
        const {body} = await peer.sendRequest(server, 'POST', KEY_QUERY_PATH, {server_keys: {[peer.serverName]: {}}});
        for (const {serverName, keyId, publicKey} of [peer.signingKey, server.services.signingKey]) {
            expect(verifyJsonSignature(body.server_keys[0], serverName, keyId, publicKey)).toBe(true);
        }
    });
});

test("a peer's 401 is not passed on as the client's own", async () => {
    peer.setHandler('/test', () => ({status: 401, body: {errcode: 'M_UNKNOWN_TOKEN'}}));
    await expect(sendToPeer()).rejects.toMatchObject({status: 502, errcode: 'M_UNKNOWN'});
});

test("an error page of a peer's reverse proxy is reported as a failed connection", async () => {
    peer.setHandler('/test', () => ({status: 504, body: 'Gateway Timeout'}));
    await expect(sendToPeer()).rejects.toMatchObject({status: 502, errcode: 'M_CONNECTION_FAILED'});
});

describe('inbound EDUs', () => {
    const edus = [{edu_type: 'test', content: {value: 1}}];

    function registerHandler() {
        const handler = vi.fn(async () => undefined);
        server.services.federation.edus.registerHandler('test', z.object({value: z.number()}), handler);
        return handler;
    }

    test('invalid EDUs do not fail their transaction', async () => {
        const handler = registerHandler();
        const body = JSON.stringify({edus: [null, {edu_type: 'test', content: {value: 1.5}}, {edu_type: 'test', content: {}}, ...edus]});
        expect(await peer.sendRequest(server, 'PUT', `${V1}/send/1`, body)).toMatchObject({status: 200});
        expect(handler.mock.calls).toEqual([[peer.serverName, {value: 1}]]);
    });

    test('a repeated transaction is processed once', async () => {
        const handler = registerHandler();
        await peer.sendTransaction(server, {edus}, 'repeated');
        await peer.sendTransaction(server, {edus}, 'repeated');
        expect(handler).toHaveBeenCalledOnce();
    });

    test('a transaction that failed is processed again', async () => {
        const handler = registerHandler().mockRejectedValueOnce(new MatrixError(429, 'M_LIMIT_EXCEEDED', 'The write queue is full'));
        expect(await peer.sendTransaction(server, {edus}, 'retried')).toMatchObject({status: 429});
        expect(await peer.sendTransaction(server, {edus}, 'retried')).toMatchObject({status: 200});
        expect(handler).toHaveBeenCalledTimes(2);
    });
});
