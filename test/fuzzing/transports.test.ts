import * as fc from 'fast-check';
import {afterAll, beforeAll, expect, it} from 'vitest';

import {socketSendRequestSchema, socketSyncRequestSchema} from '@chancery/protocol/socket_api';
import {FEDERATION_ROUTES} from '@chancery/server/api/federation/routes';

import {setAllowList, startTestNetwork, type TestNetwork} from '../federation/network.ts';
import {generatePeerUser, joinAsPeer} from '../federation/peer_rooms.ts';
import {createSharedRoom} from '../federation/room_assertions.ts';
import {downloadFile, UPLOAD_PATH, uploadFile} from '../media/media_requests.ts';
import {getSyncToken, sendMessage} from '../rooms/room_requests.ts';
import {connectSocket} from '../rooms/socket_client.ts';
import {createBodyArbitrary, createRequestArbitrary} from '../server/request_arbitrary.ts';

import type {TestPeer} from '../federation/test_peer.ts';
import type {TestServer} from '../server/test_server.ts';
import type {TestUser} from '../server/test_user.ts';

const PARAMETERS = {seed: 1, numRuns: 25, endOnFailure: true};
const SIGNED_ROUTES = FEDERATION_ROUTES.filter(({rateLimit}) => rateLimit === 'federation');
const HEADER_FRAGMENTS = [...'-,;="/\\*% 05é', '99999999999999999999', 'text/html', 'a'.repeat(300)];

const headerArbitrary = fc.string({unit: fc.constantFrom(...HEADER_FRAGMENTS), maxLength: 5});

let network: TestNetwork;
let server: TestServer;
let peer: TestPeer;
let alice: TestUser;
let knownStrings: string[];

beforeAll(async () => {
    network = await startTestNetwork();
    [server, peer] = await Promise.all([network.startServer(), network.startPeer()]);

    // Only the peer is allowed, so a generated server name is never contacted.
    await setAllowList(server, [peer]);
    alice = await server.createUser();
    const roomId = await createSharedRoom(alice);
    const {userId: peerUserId} = generatePeerUser(peer);
    await joinAsPeer(peer, server, roomId, peerUserId);
    knownStrings = [alice.userId, peerUserId, roomId, await sendMessage(alice, roomId, 'known'), await getSyncToken(alice), '12'];
});

afterAll(() => network.stop());

it.each(SIGNED_ROUTES)('answers signed, generated input to $method $path without a server error', async (route) => {
    await fc.assert(fc.asyncProperty(createRequestArbitrary(route, knownStrings), async ({path, query, body}) => {
        const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
        const {status} = await peer.sendRequest(server, route.method, search.size > 0 ? `${path}?${search}` : path, JSON.stringify(body));

        expect(status).not.toBe(401);
        expect(status).toBeLessThan(500);
    }), PARAMETERS);
});

it.each([
    ['send', socketSendRequestSchema],
    ['sync', socketSyncRequestSchema],
])('answers generated input to the socket event %s without a server error', async (name, schema) => {
    const shapedArbitrary = createBodyArbitrary(schema, knownStrings).map((request) => ({...request, timeoutMs: 0}));

    await fc.assert(fc.asyncProperty(fc.oneof(shapedArbitrary, fc.jsonValue()), async (request) => {
        // The server closes a connection after many refusals.
        const socket = await connectSocket(alice);
        const {status = 200} = await socket.emitWithAck(name, request);
        socket.close();

        expect(status).toBeLessThan(500);
    }), {...PARAMETERS, numRuns: 200});
});

it.each([
    ['range', 'bytes='],
    ['authorization', 'Bearer '],
])('answers a generated %s header without a server error', async (name, prefix) => {
    const mxcUri = await uploadFile(alice, 'minutes');

    await fc.assert(fc.asyncProperty(headerArbitrary, async (value) => {
        expect((await downloadFile(alice, mxcUri, {headers: {[name]: prefix + value}})).status).toBeLessThan(500);
    }), PARAMETERS);
});

it('answers a generated content-type header without a server error', async () => {
    await fc.assert(fc.asyncProperty(headerArbitrary, async (value) => {
        const upload = await alice.request('POST', UPLOAD_PATH, {rawBody: 'minutes', headers: {'content-type': value}});
        const {status} = upload.status === 200 ? await downloadFile(alice, upload.body.content_uri) : upload;

        expect(status).toBeLessThan(500);
    }), PARAMETERS);
});
