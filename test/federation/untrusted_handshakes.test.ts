/** A peer supplies wrong fields in a join, leave, knock or invite. Each table starts with the row that succeeds. */
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';

import {buildEvent} from '@chancery/server/rooms/protocol/event_signing';
import {getRoomVersion} from '@chancery/server/rooms/protocol/room_versions';

import {changeMembership, sendMessage, setState} from '../rooms/room_requests.ts';
import {V3} from '../server/http_client.ts';

import {setAllowList, startTestNetwork, type TestNetwork} from './network.ts';
import {generatePeerUser, hostRoom, joinAsPeer, prepareJoin} from './peer_rooms.ts';
import {createSharedRoom, readStateIds, readSyncedRoom, requestEntry, waitForSyncSection} from './room_assertions.ts';
import {draftMember, draftState} from './room_graph.ts';
import {generateSigningKey, V1, V2, type TestPeer} from './test_peer.ts';

import type {TestServer} from '../server/test_server.ts';
import type {TestUser} from '../server/test_user.ts';
import type {RoomEvent} from '@chancery/server/rooms/protocol/pdu';

const UNKNOWN_EVENT_ID = `$${'a'.repeat(43)}`;

let network: TestNetwork;
let server: TestServer;
let peer: TestPeer;
let alice: TestUser;
let remote: {userId: string};

beforeAll(async () => {
    network = await startTestNetwork();
    server = await network.startServer();
});
beforeEach(async () => {
    [peer, alice] = await Promise.all([network.startPeer(), server.createUser()]);
    await setAllowList(server, [peer]);
    remote = generatePeerUser(peer);
});
afterAll(() => network.stop());

describe('a join template from a peer', () => {
    async function joinWithTemplate(overrides: object, versionId = '12') {
        const room = hostRoom(peer, remote.userId);
        const event = {...room.buildTemplate(draftMember(alice.userId, 'join')), ...overrides};
        peer.setHandler(`${V1}/make_join/`, () => ({body: {room_version: versionId, event}}));
        const response = await requestEntry(alice, room.roomId, remote);
        return {...response, signedPdu: peer.listRequests(`${V2}/send_join/`)[0]?.body};
    }

    test('is signed without the fields that it adds', async () => {
        const {status, signedPdu} = await joinWithTemplate({redacts: 'injected', content: {membership: 'join', displayname: 'injected'}});
        expect(status).toBe(200);
        expect(JSON.stringify(signedPdu)).not.toContain('injected');
    });

    test.each([
        ['another type', () => ({type: 'm.room.power_levels'})],
        ['another room', () => ({room_id: '!other'})],
        ['another sender', () => ({sender: `@admin:${server.serverName}`})],
        ['another target', () => ({state_key: `@admin:${server.serverName}`})],
        ['another membership', () => ({content: {membership: 'leave'}})],
        ['a local authoriser', () => ({content: {membership: 'join', join_authorised_via_users_server: `@admin:${server.serverName}`}})],
        ['a depth beyond canonical JSON', () => ({depth: 2 ** 53})],
    ])('with %s is not signed', async (_description, getOverrides) => {
        expect(await joinWithTemplate(getOverrides())).toMatchObject({status: 502, signedPdu: undefined});
    });

    test('of room version 5 is refused with the supported versions', async () => {
        const error = 'The room has version 5, and this server supports only versions 6, 7, 8, 9, 10, 11, 12';
        expect(await joinWithTemplate({}, '5')).toMatchObject({status: 400, body: {errcode: 'M_INCOMPATIBLE_ROOM_VERSION', error}});
    });
});

describe.each([['join', V2], ['knock', V1], ['leave', V2]])('send_%s', (membership, prefix) => {
    test.each([
        ['the template as it is', 200, () => ({})],
        ['another membership', 400, () => ({content: {membership: 'ban'}})],
        ['another type', 400, () => ({type: 'm.room.message'})],
        ['another room', 400, () => ({room_id: '!other'})],
        ['another target', 400, () => ({state_key: alice.userId})],
        ['a local sender', 400, () => ({sender: alice.userId, state_key: alice.userId})],
        ['unknown prev_events', 400, () => ({prev_events: [UNKNOWN_EVENT_ID]})],
        ['unknown auth_events', 403, () => ({auth_events: [UNKNOWN_EVENT_ID]})],
        ['another event ID in the path', 400, () => ({pathEventId: UNKNOWN_EVENT_ID})],
        ['a wrong signature', 400, () => ({signingKey: generateSigningKey(peer.serverName)})],
    ])('%s gives %i', async (_description, status, getOverrides) => {
        const roomId = await createSharedRoom(alice);
        await setState(alice, roomId, 'm.room.join_rules', {join_rule: membership === 'knock' ? 'knock' : 'public'});
        if (membership === 'leave') {
            await joinAsPeer(peer, server, roomId, remote.userId);
        }

        const {pathEventId, signingKey = peer.signingKey, ...overrides} = getOverrides();
        const {body} = await peer.sendRequest(server, 'GET', `${V1}/make_${membership}/${roomId}/${remote.userId}?ver=12`);
        const {eventId, pdu} = buildEvent({...body.event, ...overrides}, getRoomVersion('12'), signingKey);
        const response = await peer.sendRequest(server, 'PUT', `${prefix}/send_${membership}/${roomId}/${pathEventId ?? eventId}`, pdu);
        expect(response.status).toBe(status);
        expect(Object.values(await readStateIds(alice, roomId)).includes(eventId)).toBe(status === 200);
    });
});

test("a template is made only for the requesting server's users", async () => {
    const roomId = await createSharedRoom(alice);
    expect(await peer.sendRequest(server, 'GET', `${V1}/make_join/${roomId}/@bob:other.test?ver=12`)).toMatchObject({status: 403});
});

test('a server that lacks the room version is told which one it needs', async () => {
    const roomId = await createSharedRoom(alice);
    const response = await peer.sendRequest(server, 'GET', `${V1}/make_join/${roomId}/${remote.userId}?ver=10&ver=11`);
    expect(response).toMatchObject({status: 400, body: {errcode: 'M_INCOMPATIBLE_ROOM_VERSION', room_version: '12'}});
});

test.each([
    [false, 200],
    [true, 403],
])('a restricted join is checked again before it is signed (kicked meanwhile: %s)', async (isKicked, status) => {
    const [allowedRoomId, roomId] = [await createSharedRoom(alice), await createSharedRoom(alice)];
    const allow = [{type: 'm.room_membership', room_id: allowedRoomId}];
    await setState(alice, roomId, 'm.room.join_rules', {join_rule: 'restricted', allow});
    await joinAsPeer(peer, server, allowedRoomId, remote.userId);
    const {eventId, pdu} = await prepareJoin(peer, server, roomId, remote.userId);
    if (isKicked) {
        await changeMembership(alice, allowedRoomId, 'kick', remote);
    }
    expect(await peer.sendRequest(server, 'PUT', `${V2}/send_join/${roomId}/${eventId}`, pdu)).toMatchObject({status});
});

test('a message sent during the join handshake is delivered to the joining server', async () => {
    const roomId = await createSharedRoom(alice);
    const {eventId, pdu} = await prepareJoin(peer, server, roomId, remote.userId);
    await sendMessage(alice, roomId, 'concurrent');
    await peer.sendRequest(server, 'PUT', `${V2}/send_join/${roomId}/${eventId}`, pdu);
    await expect.poll(() => peer.listRequests(`${V1}/send/`)[0]?.body.pdus).toMatchObject([{content: {ciphertext: 'concurrent'}}]);
});

test('/createRoom returns the room together with the invite that a peer refused', async () => {
    peer.setHandler(`${V2}/invite/`, () => ({status: 403, body: {errcode: 'M_FORBIDDEN'}}));
    const response = await alice.post(`${V3}/createRoom`, {invite: [remote.userId]});
    expect(response['app.chancery.failed_invites']).toMatchObject([{userId: remote.userId, errcode: 'M_FORBIDDEN'}]);
    expect(await alice.get(`${V3}/joined_rooms`)).toEqual({joined_rooms: [response.room_id]});
});

describe('an invite from a peer', () => {
    function sendInvite(roomId: string, {eventId, pdu}: RoomEvent, fields: object = {}) {
        const body = JSON.stringify({room_version: '12', event: pdu, ...fields});
        return peer.sendRequest(server, 'PUT', `${V2}/invite/${roomId}/${eventId}`, body);
    }

    test.each([
        ['the expected fields', 200, () => ({})],
        ['another membership', 400, () => ({content: {membership: 'join'}})],
        ['another type', 400, () => ({type: 'm.room.power_levels'})],
        ['another room', 400, () => ({room_id: '!other'})],
        ['a local sender', 400, () => ({sender: alice.userId})],
        ['a remote invitee', 403, () => ({state_key: remote.userId})],
        ['an unknown invitee', 403, () => ({state_key: `@nobody:${server.serverName}`})],
    ])('with %s gives %i', async (_description, status, getOverrides) => {
        const room = hostRoom(peer, remote.userId);
        const {roomId} = room;
        const invite = room.append({...draftMember(remote.userId, 'invite', alice.userId), ...getOverrides()});
        expect(await sendInvite(roomId, invite)).toMatchObject({status});
        expect((await readSyncedRoom(alice, roomId)).section).toBe(status === 200 ? 'invite' : undefined);
    });

    test('to a room of version 5 is refused', async () => {
        const room = hostRoom(peer, remote.userId);
        const invite = room.append(draftMember(remote.userId, 'invite', alice.userId));
        const response = await sendInvite(room.roomId, invite, {room_version: '5'});
        expect(response).toMatchObject({status: 400, body: {errcode: 'M_INCOMPATIBLE_ROOM_VERSION'}});
    });

    test('with a malformed preview breaks neither sync nor the room list', async () => {
        const room = hostRoom(peer, remote.userId);
        const oddName = draftState(remote.userId, 'm.room.name', {name: {not: 'text\0'}});
        const preview = [null, 'text', {type: 1}, {...oddName, content: null}, {...oddName, content: {value: 1.5}}, oddName];
        await sendInvite(room.roomId, room.append(draftMember(remote.userId, 'invite', alice.userId)), {invite_room_state: preview});
        expect((await readSyncedRoom(alice, room.roomId)).invite_state.events).toMatchObject([oddName, {state_key: alice.userId}]);
        expect(JSON.stringify(await alice.get('/rooms'))).toContain(room.roomId);
    });

    test('can be withdrawn only by the server that sent it', async () => {
        const room = hostRoom(peer, remote.userId);
        await sendInvite(room.roomId, room.append(draftMember(remote.userId, 'invite', alice.userId)));
        const otherPeer = await network.startPeer();
        await setAllowList(server, [peer, otherPeer]);
        const sendWithdrawal = (sender: TestPeer) => {
            const {pdu} = room.fork().append(draftMember(generatePeerUser(sender).userId, 'leave', alice.userId), sender.signingKey);
            return sender.sendTransaction(server, {pdus: [pdu]});
        };

        await sendWithdrawal(otherPeer);
        await expect.poll(() => server.services.database.query('SELECT FROM federation_inbox WHERE attempt_count > 1')).toHaveLength(1);
        expect((await readSyncedRoom(alice, room.roomId)).section).toBe('invite');
        await sendWithdrawal(peer);
        await waitForSyncSection(alice, room.roomId, 'leave');
    });
});
