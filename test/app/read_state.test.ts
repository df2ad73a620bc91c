import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {setPreference} from '@actions/local/preferences';
import {markEventSeen, markRoomRead} from '@actions/local/receipts';
import {createTypingReporter} from '@actions/remote/typing';
import {MAX_COUNTED_EVENTS} from '@constants/read_state';
import {enqueueEvent} from '@database/writers/send_queue';
import {observeMessageReaders} from '@queries/receipts';
import {observeTypingNames} from '@queries/typing';
import {listReceipts, sendReceipt} from '@test/rooms/ephemeral_requests';
import {createPlaintextRoom, sendEvent, sendMention, sendText, sendTexts} from '@test/rooms/plaintext_requests';
import {createUser} from '@test/rooms/room_fixture';
import {buildRoomPath, changeMembership, requestSync, setState} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';
import {startTestServer, type TestServer} from '@test/server/test_server';

import {startAppConversation, startSignedInApp} from './app_fixture';
import {readQuery} from './results';

import type {HeadlessApp} from './headless_app';
import type {TestUser} from '@test/server/test_user';

let server: TestServer;
let roomId: string;

async function readRow(device: HeadlessApp) {
    return (await device.readRoomList()).find((room) => room.roomId === roomId);
}

async function expectRow(device: HeadlessApp, expected: object): Promise<void> {
    await expect.poll(() => readRow(device)).toMatchObject(expected);
}

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

describe('in an encrypted room', () => {
    let ada: HeadlessApp;
    let ben: HeadlessApp;

    beforeEach(async () => {
        ({ada, ben, roomId} = await startAppConversation(server));
    });

    it('finds a mention in the decrypted content', async () => {
        const event = {type: 'm.room.message', content: {msgtype: 'm.text', body: 'Ada?', 'm.mentions': {user_ids: [ada.userId]}}};
        await ben.session.database.write((transaction) => enqueueEvent(transaction, roomId, 'mention', event));
        await expectRow(ada, {unreadCount: 1, mentionCount: 1});
    });

    it('names who else is typing until their text is empty', async () => {
        const reportTyping = createTypingReporter(ben.session, roomId);
        const readNames = () => readQuery(observeTypingNames(ada.session, roomId));
        createTypingReporter(ada.session, roomId)('Own');
        reportTyping('H');
        await expect.poll(readNames).toEqual(['Ben']);
        reportTyping('');
        await expect.poll(readNames).toEqual([]);
    });
});

describe('in any room', () => {
    let app: HeadlessApp;
    let ada: TestUser;
    let ben: TestUser;

    const readSyncedReceipts = async (user: TestUser) => listReceipts((await requestSync(user)).rooms.join[roomId]);

    /** Sends one more unread message, and resolves to the row once the app has stored everything up to it. */
    async function sendMarkerAndReadRow() {
        await sendText(ben, roomId, 'marker');
        await expectRow(app, {preview: {content: {body: 'marker'}}});
        return readRow(app);
    }

    beforeEach(async () => {
        [ada, ben] = await Promise.all([server.createUser(), createUser(server, 'Ben')]);
        roomId = await createPlaintextRoom(ben, []);
        await sendMention(ben, roomId, ada, 'before the join');
        await changeMembership(ada, roomId, 'join');
        app = await startSignedInApp(server, ada);
    });

    it('counts no edit, reaction, vote, state change or deleted message', async () => {
        const eventId = await sendMention(ben, roomId, ada);
        const relate = (type: string) => ({'m.relates_to': {rel_type: type, event_id: eventId, key: '👍'}});
        await sendText(ben, roomId, '* edited', {...relate('m.replace'), 'm.mentions': {user_ids: [ada.userId]}});
        await sendEvent(ben, roomId, 'm.reaction', relate('m.annotation'));
        await sendEvent(ben, roomId, 'org.matrix.msc3381.poll.response', relate('m.reference'));
        await setState(ben, roomId, 'm.room.topic', {topic: 'Budget'});
        await ben.put(buildRoomPath(roomId, 'redact', eventId, 'redaction'));
        expect(await sendMarkerAndReadRow()).toMatchObject({unreadCount: 1, mentionCount: 0});
    });

    it('counts a room mention only from a sender with the power', async () => {
        const member = await createUser(server);
        await changeMembership(member, roomId, 'join');
        await Promise.all([ben, member].map((sender) => sendText(sender, roomId, '@room', {'m.mentions': {room: true}})));
        expect(await sendMarkerAndReadRow()).toMatchObject({unreadCount: 3, mentionCount: 1});
    });

    it('ignores malformed mentions', async () => {
        const values = [null, 'text', [ada.userId], {room: 'true'}, {user_ids: [[ada.userId]]}, {user_ids: 5}];
        await Promise.all(values.map((value) => sendText(ben, roomId, ada.userId, {'m.mentions': value})));
        expect(await sendMarkerAndReadRow()).toMatchObject({mentionCount: 0});
    });

    it('treats everything before an own message as read', async () => {
        await sendMention(ben, roomId, ada);
        await sendText(ada, roomId, 'reply');
        expect(await sendMarkerAndReadRow()).toMatchObject({unreadCount: 1, mentionCount: 0});
    });

    it('applies a threaded receipt to its thread alone', async () => {
        const rootId = await sendText(ben, roomId, 'root');
        const replyId = await sendText(ben, roomId, 'reply', {'m.relates_to': {rel_type: 'm.thread', event_id: rootId}});
        await sendReceipt(ada, roomId, replyId, {threadId: rootId});
        expect(await sendMarkerAndReadRow()).toMatchObject({unreadCount: 2});
    });

    it('counts across a gap, after time offline and on a new device', async () => {
        await app.goOffline();
        await sendReceipt(ada, roomId, await sendMention(ben, roomId, ada));
        await sendMention(ben, roomId, ada);
        await sendTexts(ben, roomId, 130);
        await app.goOnline();
        for (const device of [app, await startSignedInApp(server, ada)]) {
            await expectRow(device, {unreadCount: 131, mentionCount: 1, isCountPartial: false});
        }
    });

    it('reports a partial count beyond the limit', async () => {
        await app.goOffline();
        await sendTexts(ben, roomId, MAX_COUNTED_EVENTS + 10);
        await app.goOnline();
        await expectRow(app, {unreadCount: MAX_COUNTED_EVENTS, isCountPartial: true});
    });

    it('finds the preview behind many profile changes on a new device', async () => {
        const {preview, lastEventTs} = await readRow(app);
        for (let index = 0; index < 25; index++) {
            await setState(ada, roomId, 'm.room.member', {membership: 'join', displayname: `Ada ${index}`}, ada.userId);
        }
        await expectRow(await startSignedInApp(server, ada), {preview, lastEventTs, unreadCount: 0});
    });

    it('keeps what was read offline across a restart, and then clears other devices', async () => {
        const otherDevice = await startSignedInApp(server, ada);
        const eventId = await sendText(ben, roomId, 'hello');
        await Promise.all([app, otherDevice].map((device) => expectRow(device, {unreadCount: 1})));
        await app.goOffline();
        await markEventSeen(app.session, roomId, eventId);
        await app.restart();
        expect(await readRow(app)).toMatchObject({unreadCount: 0});
        await app.goOnline();
        await expectRow(otherDevice, {unreadCount: 0});
    });

    it('does not move a receipt back to an older message', async () => {
        const eventIds = [await sendText(ben, roomId, 'older'), await sendText(ben, roomId, 'newer')];
        await expectRow(app, {unreadCount: 2});
        await app.goOffline();
        await markEventSeen(app.session, roomId, eventIds[1]);
        await markEventSeen(app.session, roomId, eventIds[0]);
        expect(await readRow(app)).toMatchObject({unreadCount: 0});
    });

    it('marks a room read privately, and publicly once the message is seen', async () => {
        const eventId = await sendText(ben, roomId, 'hello');
        await expectRow(app, {unreadCount: 1});
        await markRoomRead(app.session, roomId);
        await expect.poll(() => readSyncedReceipts(ada)).toMatchObject([{type: 'm.read.private', eventId}]);
        await markEventSeen(app.session, roomId, eventId);
        await expect.poll(() => readSyncedReceipts(ben)).toMatchObject([{type: 'm.read', eventId}]);
    });

    it('shows a receipt for a hidden event on the message before it', async () => {
        const eventId = await sendText(ada, roomId, 'hello');
        await sendReceipt(ben, roomId, await sendEvent(ada, roomId, 'org.example.hidden', {}));
        await expect.poll(async () => [...await readQuery(observeMessageReaders(app.session, roomId))]).
            toMatchObject([[eventId, [{displayName: 'Ben'}]]]);
    });

    it.each([
        ['mentions', [false, true]],
        ['muted', [false, false]],
    ])('at the level %s, needs attention after a message and a mention: %j', async (level, expected) => {
        await setPreference(app.session, 'notificationLevel', level, roomId);
        const afterMessage = await sendMarkerAndReadRow();
        await sendMention(ben, roomId, ada);
        expect([afterMessage, await sendMarkerAndReadRow()].map((row) => row.needsAttention)).toEqual(expected);
    });

    it('enables a mute rule that another app has disabled', async () => {
        const path = `${V3}/pushrules/global/override/${encodeURIComponent(roomId)}`;
        await ada.put(path, {actions: []});
        await ada.put(`${path}/enabled`, {enabled: false});
        await setPreference(app.session, 'notificationLevel', 'muted', roomId);
        await expect.poll(() => ada.get(path)).toMatchObject({enabled: true, conditions: [{key: 'room_id', pattern: roomId}]});
    });

    it('reverts and reports a preference that the server refuses', async () => {
        const refusal = Response.json({errcode: 'M_TOO_LARGE'}, {status: 413});
        const refusedDevice = await startSignedInApp(server, ada, {
            fetch: async (url, options) => (url.includes('/tags/') ? refusal : fetch(url, options)),
        });
        await setPreference(refusedDevice.session, 'isFavourite', true, roomId);
        await expect.poll(() => refusedDevice.session.store.getState().hasPreferenceError).toBe(true);
        expect(await readRow(refusedDevice)).toMatchObject({isFavourite: false});
    });
});
