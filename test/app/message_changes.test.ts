import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {changePin, redactMessage, toggleReaction} from '@actions/local/message_changes';
import {sendEvent} from '@actions/local/send_event';
import {openRoom} from '@actions/local/timeline';
import {loadAdjacentEvents, loadEventsAround} from '@actions/remote/event_context';
import {completeMessage} from '@actions/remote/relations';
import {EventType} from '@chancery/protocol/events';
import {observePinnedIds, observePins} from '@queries/pins';
import {observeUnsentCount} from '@queries/send_queue';
import {buildRoomPath, setState} from '@test/rooms/room_requests';
import {startTestServer} from '@test/server/test_server';

import {startAppConversation, startSignedInApp} from './app_fixture';
import {buildEditContent, buildReactionContent, buildReplyContent} from './relation_fixtures';
import {readQuery, unwrapResult} from './results';

import type {HeadlessApp} from './headless_app';
import type {PagingDirection} from '@client/rest/events';
import type {TestServer} from '@test/server/test_server';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

async function sendContent(app: HeadlessApp, roomId: string, content: Record<string, unknown>): Promise<void> {
    unwrapResult(await sendEvent(app.session, roomId, {type: EventType.Message, content}));
}

function readUnsentCount(app: HeadlessApp): Promise<number> {
    return readQuery(observeUnsentCount(app.session));
}

describe('changes to a message that is still queued', () => {
    async function queueMessageWithChanges() {
        const {ada, ben, roomId} = await startAppConversation(server);
        await ada.goOffline();
        const messageId = await ada.sendText(roomId, 'draft');
        await sendContent(ada, roomId, buildEditContent(messageId, 'final'));
        await toggleReaction(ada.session, roomId, messageId, '👍');
        await changePin(ada.session, roomId, {messageId, isPinned: true});
        await sendContent(ada, roomId, buildReplyContent(messageId, 'reply'));
        return {ada, ben, roomId, messageId};
    }

    test('show at once, and reach the others after a restart', async () => {
        const {ada, ben, roomId} = await queueMessageWithChanges();
        const message = {content: {body: 'final'}};
        const expectedMessages = [{...message, reactions: [{emoji: '👍'}]}, {content: {body: 'reply'}, quote: {message}}];
        expect(await ada.readMessages(roomId)).toMatchObject(expectedMessages);
        expect(await readQuery(observePins(ada.session, roomId))).toMatchObject([{message}]);

        await ada.restart();
        await ada.goOnline();

        await expect.poll(() => ben.readMessages(roomId)).toMatchObject(expectedMessages);
        expect(await readQuery(observePins(ben.session, roomId))).toMatchObject([{message}]);
        expect(await ada.readMessages(roomId)).toMatchObject(expectedMessages);
    });

    test('are deleted with the message, and a reply is sent without its quote', async () => {
        const {ada, ben, roomId, messageId} = await queueMessageWithChanges();

        await redactMessage(ada.session, roomId, messageId);
        expect(await readUnsentCount(ada)).toBe(1);
        await ada.goOnline();

        await expect.poll(() => ben.readMessages(roomId)).toMatchObject([{content: {body: 'reply'}, quote: undefined}]);
    });
});

describe('changes to a sent message', () => {
    async function startConversationWithMessage() {
        const conversation = await startAppConversation(server);
        const {ada, ben, roomId} = conversation;
        await ada.sendText(roomId, 'confidential');
        await expect.poll(() => ben.readTexts(roomId)).toEqual(['confidential']);
        await expect.poll(() => readUnsentCount(ada)).toBe(0);
        return {...conversation, messageId: (await ben.readMessages(roomId))[0].key};
    }

    test('two simultaneous toggles of a reaction cancel out', async () => {
        const {ben, roomId, messageId} = await startConversationWithMessage();
        await ben.goOffline();

        await Promise.all([1, 2].map(() => toggleReaction(ben.session, roomId, messageId, '👍').then(unwrapResult)));

        expect(await readUnsentCount(ben)).toBe(0);
    });

    test('a reaction that another device of the account has sent leaves the queue', async () => {
        const {ben, benUser, roomId, messageId} = await startConversationWithMessage();
        await ben.goOffline();
        await toggleReaction(ben.session, roomId, messageId, '👍');
        await benUser.put(buildRoomPath(roomId, 'send', EventType.Reaction, 'txn'), buildReactionContent(messageId, '👍'));

        await ben.goOnline();

        await expect.poll(() => readUnsentCount(ben)).toBe(0);
        expect(await ben.readMessages(roomId)).toMatchObject([{reactions: [{senders: {length: 1}}]}]);
    });

    test('a redaction erases the text and its edits from both caches', async () => {
        const {ada, ben, roomId, messageId} = await startConversationWithMessage();
        await sendContent(ada, roomId, buildEditContent(messageId, 'still confidential'));
        await expect.poll(() => ben.readTexts(roomId)).toEqual(['still confidential']);

        await redactMessage(ada.session, roomId, messageId);

        const sql = "SELECT event_id FROM events WHERE content LIKE '%confidential%' OR encrypted_content IS NOT NULL";
        for (const app of [ada, ben]) {
            await expect.poll(() => app.session.database.read((reader) => reader.query(sql))).toEqual([]);
            expect(await app.readTexts(roomId)).toEqual(['[redacted]']);
        }
    });

    test('a refused change reverts and is listed as unsent', async () => {
        const {ben, roomId, messageId} = await startConversationWithMessage();

        await redactMessage(ben.session, roomId, messageId);

        const expectedItem = {kind: 'unsent_change', change: 'redaction', sendStatus: {state: 'failed', errorCode: 'forbidden'}};
        await expect.poll(async () => (await ben.readTimeline(roomId)).items.at(-1)).toMatchObject(expectedItem);
        expect(await ben.readTexts(roomId)).toEqual(['confidential']);
    });

    test('a pin made offline keeps the pins made in the meantime', async () => {
        const {ada, adaUser, ben, roomId, messageId} = await startConversationWithMessage();
        await ada.goOffline();
        await changePin(ada.session, roomId, {messageId, isPinned: true});
        await setState(adaUser, roomId, EventType.PinnedEvents, {pinned: ['$other']});

        await ada.goOnline();

        await expect.poll(() => readQuery(observePinnedIds(ben.session, roomId))).toEqual(['$other', messageId]);
    });
});

describe('a message outside the cached history', () => {
    const TEXTS = Array.from({length: 150}, (_value, index) => `Entry ${index}`);
    const TARGET_INDEX = 30;

    async function openLongRoom(buildLaterEvents: (eventId: string) => Array<[string, object]> = () => []) {
        const user = await server.createUser();
        const {roomId} = await user.post('/rooms', {name: 'Archive', visibility: 'public', encrypted: false});
        const putEvent = (type: string, content: object) => user.put(buildRoomPath(roomId, 'send', type, crypto.randomUUID()), content);
        const eventIds = [];
        for (const body of TEXTS) {
            eventIds.push((await putEvent(EventType.Message, {msgtype: 'm.text', body})).event_id);
            if (eventIds.length === TARGET_INDEX * 2) {
                await Promise.all(buildLaterEvents(eventIds[TARGET_INDEX]).map(([type, content]) => putEvent(type, content)));
            }
        }
        const app = await startSignedInApp(server, user);
        await openRoom(app.session, roomId);
        return {app, roomId, eventId: eventIds[TARGET_INDEX]};
    }

    async function loadAllPages(app: HeadlessApp, roomId: string, direction: PagingDirection): Promise<string[]> {
        let texts = [];
        while ((await app.readTimeline(roomId))[direction === 'older' ? 'hasOlder' : 'hasNewer']) {
            texts = await app.readTexts(roomId);
            unwrapResult(await loadAdjacentEvents(app.session, roomId, direction));
        }
        return texts;
    }

    test('is shown in its context, from which paging reaches both ends', async () => {
        const {app, roomId, eventId} = await openLongRoom();

        unwrapResult(await loadEventsAround(app.session, roomId, eventId));
        expect(await app.readTexts(roomId)).toEqual(TEXTS.slice(TARGET_INDEX - 25, TARGET_INDEX + 26));

        await loadAllPages(app, roomId, 'older');
        expect(await loadAllPages(app, roomId, 'newer')).toEqual(TEXTS);
    });

    test('gets the edits and reactions that lie outside its context', async () => {
        const {app, roomId, eventId} = await openLongRoom((targetId) => [
            [EventType.Message, buildEditContent(targetId, 'Edited')],
            [EventType.Reaction, buildReactionContent(targetId, '👍')],
        ]);
        const readTarget = async () => (await app.readMessages(roomId)).find((message) => message.eventId === eventId);
        await loadEventsAround(app.session, roomId, eventId);
        expect(await readTarget()).toMatchObject({hasAllRelations: false});

        unwrapResult(await completeMessage(app.session, roomId, eventId));

        expect(await readTarget()).toMatchObject({hasAllRelations: true, content: {body: 'Edited'}, reactions: [{emoji: '👍'}]});
    });

    test('takes its position once paging reaches it', async () => {
        const {app, roomId, eventId} = await openLongRoom();
        unwrapResult(await completeMessage(app.session, roomId, eventId));

        await loadAllPages(app, roomId, 'older');

        expect(await app.readTexts(roomId)).toEqual(TEXTS);
    });
});
