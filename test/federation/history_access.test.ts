import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';

import {changeMembership, sendMessage, setState} from '../rooms/room_requests.ts';

import {setAllowList, startTestNetwork, type TestNetwork} from './network.ts';
import {generatePeerUser, joinAsPeer} from './peer_rooms.ts';
import {createSharedRoom, readLabels} from './room_assertions.ts';
import {V1, type TestPeer} from './test_peer.ts';

import type {TestServer} from '../server/test_server.ts';
import type {TestUser} from '../server/test_user.ts';

const SECRET = 'confidential';

let network: TestNetwork;
let server: TestServer;
let peer: TestPeer;
let alice: TestUser;
let remote: {userId: string};
let roomId: string;

type SecretIds = {secretId: string; nextId: string};

/** Puts `SECRET` in a member event, which is history, state and auth event at once, and then replaces that event. */
async function sendSecret(): Promise<SecretIds> {
    const secretId = await setState(alice, roomId, 'm.room.member', {membership: 'join', displayname: SECRET}, alice.userId);
    return {secretId, nextId: await setState(alice, roomId, 'm.room.member', {membership: 'join'}, alice.userId)};
}

function setVisibility(visibility: string) {
    return setState(alice, roomId, 'm.room.history_visibility', {history_visibility: visibility});
}

beforeAll(async () => {
    network = await startTestNetwork();
    [server, peer] = await Promise.all([network.startServer(), network.startPeer()]);
    await setAllowList(server, [peer]);
    alice = await server.createUser();
    remote = generatePeerUser(peer);
});
beforeEach(async () => {
    roomId = await createSharedRoom(alice);
});
afterAll(() => network.stop());

describe.each([
    ['event', ({secretId}: SecretIds) => peer.sendRequest(server, 'GET', `${V1}/event/${secretId}`)],
    ['event_auth', ({nextId}: SecretIds) => peer.sendRequest(server, 'GET', `${V1}/event_auth/${roomId}/${nextId}`)],
    ['state', ({nextId}: SecretIds) => peer.sendRequest(server, 'GET', `${V1}/state/${roomId}?event_id=${nextId}`)],
    ['backfill', ({nextId}: SecretIds) => peer.sendRequest(server, 'GET', `${V1}/backfill/${roomId}?v=${nextId}&limit=10`)],
    ['get_missing_events', ({nextId}: SecretIds) => {
        return peer.sendRequest(server, 'POST', `${V1}/get_missing_events/${roomId}`, {earliest_events: [], latest_events: [nextId]});
    }],
])('%s', (_endpoint, sendRequest) => {
    async function requestSecret(secretIds: SecretIds) {
        const {status, body} = await sendRequest(secretIds);
        return {status, isRevealed: JSON.stringify(body).includes(SECRET)};
    }

    test.each([
        ['shared', true],
        ['joined', false],
    ])('with history visibility %s, reveals events from before the join: %s', async (visibility, isRevealed) => {
        await setVisibility(visibility);
        const secretIds = await sendSecret();
        await sendMessage(alice, roomId, 'later');
        await joinAsPeer(peer, server, roomId, remote.userId);
        expect(await requestSecret(secretIds)).toEqual({status: 200, isRevealed});
    });

    test('refuses a server that was never in the room', async () => {
        expect(await requestSecret(await sendSecret())).toEqual({status: 403, isRevealed: false});
    });

    test('refuses events from after the server left', async () => {
        await joinAsPeer(peer, server, roomId, remote.userId);
        await changeMembership(alice, roomId, 'kick', remote);
        expect(await requestSecret(await sendSecret())).toEqual({status: 403, isRevealed: false});
    });

    test('does not reveal the events of another room', async () => {
        const secretIds = await sendSecret();
        roomId = await createSharedRoom(alice);
        await joinAsPeer(peer, server, roomId, remote.userId);
        expect(await requestSecret(secretIds)).toEqual({status: expect.toBeOneOf([403, 404]), isRevealed: false});
    });

    test.each([true, false])('serves world-readable history only if m.federate allows it (%s)', async (isFederated) => {
        roomId = await createSharedRoom(alice, [], {creation_content: {'m.federate': isFederated}});
        await setVisibility('world_readable');
        expect(await requestSecret(await sendSecret())).toEqual({status: isFederated ? 200 : 403, isRevealed: isFederated});
    });

    test('refuses a server that the ACL denies', async () => {
        await joinAsPeer(peer, server, roomId, remote.userId);
        await setState(alice, roomId, 'm.room.server_acl', {allow: ['*'], deny: ['local*']});
        expect(await requestSecret(await sendSecret())).toEqual({status: 403, isRevealed: false});
    });
});

describe.each([[[], true], [['local*'], false]])('a server ACL that denies %j', (deny, isAllowed) => {
    test(`admits joins: ${isAllowed}`, async () => {
        await setState(alice, roomId, 'm.room.server_acl', {allow: ['*'], deny});
        const {status} = await peer.sendRequest(server, 'GET', `${V1}/make_join/${roomId}/${remote.userId}?ver=12`);
        expect(status).toBe(isAllowed ? 200 : 403);
    });

    test(`admits PDUs: ${isAllowed}`, async () => {
        const room = await joinAsPeer(peer, server, roomId, remote.userId);
        await setState(alice, roomId, 'm.room.server_acl', {allow: ['*'], deny});
        const {pdu} = room.append({sender: remote.userId, type: 'm.room.encrypted', content: {ciphertext: 'remote'}});
        await peer.sendTransaction(server, {pdus: [pdu]});
        expect(await readLabels(alice, roomId)).toEqual(isAllowed ? ['remote'] : []);
    });
});
