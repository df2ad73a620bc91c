import {afterAll, beforeAll, expect, test} from 'vitest';

import {MAX_CONTENT_BYTES} from '@actions/local/send_event';
import {openRoom} from '@actions/local/timeline';
import {createRoom, leaveRoom, startDirectChat} from '@actions/remote/rooms';
import {loadOlderEvents} from '@actions/remote/timeline';
import {searchUsers} from '@actions/remote/users';
import {TIMELINE_PAGE_SIZE} from '@constants/timeline';
import {V3} from '@test/server/http_client';
import {generateName} from '@test/server/names';
import {startTestServer} from '@test/server/test_server';

import {sendEventsBeyondSyncLimit, startAppConversation, startSignedInApp} from './app_fixture';
import {unwrapResult} from './results';

import type {TestServer} from '@test/server/test_server';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

async function startDirectInvite() {
    const [adaUser, benUser] = await Promise.all([server.createUser({displayName: 'Ada'}), server.createUser({displayName: 'Ben'})]);
    const [ada, ben] = await Promise.all([startSignedInApp(server, adaUser), startSignedInApp(server, benUser)]);
    const {roomId} = unwrapResult(await startDirectChat(ada.session, ben.userId));
    await expect.poll(() => ben.readRoomList()).toHaveLength(1);
    return {ada, ben, adaUser, benUser, roomId};
}

test("two people read each other's messages", async () => {
    const {ada, ben, roomId} = await startAppConversation(server);

    await ada.sendText(roomId, 'Is the draft ready?');
    await expect.poll(() => ben.readTexts(roomId)).toEqual(['Is the draft ready?']);
    await ben.sendText(roomId, 'はい 👍');

    await expect.poll(() => ada.readMessages(roomId)).toMatchObject([
        {content: {body: 'Is the draft ready?'}, isOwn: true, sendStatus: {state: 'sent'}},
        {content: {body: 'はい 👍'}, sender: {displayName: 'Ben'}, isUnencrypted: false, senderTrust: 'cross_signed'},
    ]);
});

test('the longest text that the app accepts fits in one encrypted event', async () => {
    const {ada, ben, roomId} = await startAppConversation(server);
    const text = 'x'.repeat(MAX_CONTENT_BYTES - JSON.stringify({msgtype: 'm.text', body: '', 'm.mentions': {}}).length);

    await ada.sendText(roomId, text);

    await expect.poll(() => ben.readTexts(roomId)).toEqual([text]);
});

test('a direct chat is named after the other person on both sides', async () => {
    const {ada, ben} = await startDirectInvite();

    expect(await ada.readRoomList()).toMatchObject([{name: 'Ben', membership: 'join', isDirect: true, isEncrypted: true}]);
    expect(await ben.readRoomList()).toMatchObject([{name: 'Ada', membership: 'invite', isDirect: true, isEncrypted: true}]);
});

test('an invitee reads what was sent before they accepted', async () => {
    const {ada, ben, roomId} = await startDirectInvite();
    await ada.sendText(roomId, 'Hello');
    await expect.poll(() => ada.readMessages(roomId)).toMatchObject([{sendStatus: {state: 'sent'}}]);

    await ben.joinRoom(roomId);

    await expect.poll(() => ben.readTexts(roomId)).toEqual(['Hello']);
});

test('both sides list a direct chat in m.direct', async () => {
    const {ben, adaUser, benUser, roomId} = await startDirectInvite();

    await ben.joinRoom(roomId);

    await expect.poll(() => adaUser.get(`${V3}/user/${adaUser.userId}/account_data/m.direct`)).toEqual({[benUser.userId]: [roomId]});
    await expect.poll(() => benUser.get(`${V3}/user/${benUser.userId}/account_data/m.direct`)).toEqual({[adaUser.userId]: [roomId]});
});

test.each(['ada', 'ben'])('starting the direct chat again as %s reuses its room', async (starterName) => {
    const {ada, ben, roomId} = await startDirectInvite();
    const [starter, other] = starterName === 'ada' ? [ada, ben] : [ben, ada];

    expect(await startDirectChat(starter.session, other.userId)).toEqual({data: {roomId}});
    expect(await starter.readRoom(roomId)).toMatchObject({membership: 'join'});
});

test('a declined direct chat is not reused', async () => {
    const {ada, ben, roomId} = await startDirectInvite();
    unwrapResult(await leaveRoom(ben.session, roomId));
    expect(await ben.readRoomList()).toEqual([]);
    await expect.poll(() => ada.readRoom(roomId)).toMatchObject({invitedMemberCount: 0});

    expect(unwrapResult(await startDirectChat(ada.session, ben.userId)).roomId).not.toBe(roomId);
});

test('a private room without encryption is refused', async () => {
    const app = await startSignedInApp(server, await server.createUser());

    expect(await createRoom(app.session, {visibility: 'private', encrypted: false})).toMatchObject({error: {code: 'invalid_input'}});
});

test('directory search finds others and not oneself', async () => {
    const displayName = generateName('Okafor');
    const colleague = await server.createUser({displayName});
    const app = await startSignedInApp(server, await server.createUser({displayName}));

    expect(await searchUsers(app.session, ` ${displayName.toUpperCase()} `)).toEqual({data: [{userId: colleague.userId, displayName}]});
});

test('messages missed while offline are paged in and decrypted in order', async () => {
    const {ada, ben, adaUser, roomId} = await startAppConversation(server);
    const texts = Array.from({length: TIMELINE_PAGE_SIZE + 5}, (_value, index) => `message ${index}`);
    await ben.goOffline();
    for (const text of texts) {
        await ada.sendText(roomId, text);
    }
    await expect.poll(async () => (await ada.readMessages(roomId)).at(-1).sendStatus).toEqual({state: 'sent'});
    await sendEventsBeyondSyncLimit(adaUser, roomId);

    await ben.goOnline();
    await openRoom(ben.session, roomId);
    await expect.poll(() => ben.readTexts(roomId)).toHaveLength(TIMELINE_PAGE_SIZE);
    unwrapResult(await loadOlderEvents(ben.session, roomId));

    await expect.poll(() => ben.readTexts(roomId)).toEqual(texts);
});

test('a new sign-in receives all rooms of a large account', async () => {
    const user = await server.createUser();
    await Promise.all(Array.from({length: 60}, (_value, index) => user.post('/rooms', {name: `Room ${index}`})));

    const app = await startSignedInApp(server, user);

    await expect.poll(async () => new Set((await app.readRoomList()).map((room) => room.name)).size).toBe(60);
});
