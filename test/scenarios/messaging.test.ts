import {beforeAll, expect, it} from 'vitest';

import {downloadFile, uploadFile} from '../media/media_requests.ts';
import {
    buildRoomPath,
    changeMembership,
    createRoom,
    getSyncToken,
    listLabels,
    readHistory,
    requestMembership,
    requestSync,
    sendMessage,
    sendMessages,
} from '../rooms/room_requests.ts';
import {V3} from '../server/http_client.ts';
import {claimKey, generatePreKeys, publishDeviceKeys, queryKeys} from '../server/test_keys.ts';

import {setUpHomeserver} from './homeserver.ts';

import type {TestUser} from '../server/test_user.ts';

const homeserver = setUpHomeserver();

let alice: TestUser;
let bob: TestUser;
let roomId: string;

beforeAll(async () => {
    [alice, bob] = await Promise.all([homeserver.createUser(), homeserver.createUser()]);
    roomId = await createRoom(alice, [bob]);
});

it('describes the room in an invite', async () => {
    const invitedRoomId = await createRoom(alice, [], {name: 'Budget', invite: [bob.userId]});

    expect((await requestSync(bob)).rooms.invite[invitedRoomId].invite_state.events).
        toContainEqual(expect.objectContaining({type: 'm.room.name', content: {name: 'Budget'}}));
});

it('delivers a message to a long poll', async () => {
    const poll = requestSync(alice, {since: await getSyncToken(alice), timeout: 30_000});
    await sendMessage(bob, roomId, 'hello');

    expect(listLabels((await poll).rooms.join[roomId].timeline.events)).toEqual(['hello']);
});

it('answers a repeated transaction with the same event', async () => {
    expect(await sendMessage(alice, roomId, 'once', 'txn')).toBe(await sendMessage(alice, roomId, 'once', 'txn'));
});

it('pages through the whole history', async () => {
    const pagedRoomId = await createRoom(alice);
    const labels = await sendMessages(alice, pagedRoomId, 5);

    expect(listLabels(await readHistory(alice, pagedRoomId, {limit: 3}))).toEqual(labels);
});

it('removes the content of a redacted event', async () => {
    const eventId = await sendMessage(alice, roomId, 'mistake');
    await alice.put(buildRoomPath(roomId, 'redact', eventId, 'redaction'));

    expect((await bob.get(buildRoomPath(roomId, 'event', eventId))).content).toEqual({});
});

it('refuses the join of a banned user', async () => {
    const publicRoomId = await createRoom(alice, [], {preset: 'public_chat'});
    await changeMembership(alice, publicRoomId, 'ban', bob);

    expect((await requestMembership(bob, publicRoomId, 'join')).status).toBe(403);
});

it('accepts reports of an event, a room and a user', async () => {
    const eventId = await sendMessage(bob, roomId, 'offer');
    const paths = [buildRoomPath(roomId, 'report', eventId), buildRoomPath(roomId, 'report'), `${V3}/users/${bob.userId}/report`];

    expect(await Promise.all(paths.map((path) => alice.post(path, {reason: 'Spam'})))).toEqual([{}, {}, {}]);
});

it('serves device keys to another user', async () => {
    const {deviceKeys} = await publishDeviceKeys(alice);

    expect((await queryKeys(bob, alice)).device_keys[alice.userId][alice.deviceId]).toMatchObject(deviceKeys);
});

it('serves a one-time key once', async () => {
    const keys = generatePreKeys(['only']);
    await bob.post(`${V3}/keys/upload`, {one_time_keys: keys});

    expect([await claimKey(alice, bob), await claimKey(alice, bob)]).toEqual([keys, undefined]);
});

it('delivers a to-device message', async () => {
    const since = await getSyncToken(bob);
    await alice.put(`${V3}/sendToDevice/org.example.ping/ping`, {messages: {[bob.userId]: {'*': {count: 1}}}});

    expect((await requestSync(bob, {since})).to_device.events).toMatchObject([{sender: alice.userId, content: {count: 1}}]);
});

it('serves an uploaded file to another user', async () => {
    expect((await downloadFile(bob, await uploadFile(alice, 'minutes'))).bytes.toString()).toBe('minutes');
});
