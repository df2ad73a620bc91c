import {ContentHelpers} from 'matrix-js-sdk';
import {afterAll, beforeAll, expect, test} from 'vitest';

import {changePin, redactMessage, toggleReaction} from '@actions/local/message_changes';
import {sendTextMessage} from '@actions/local/text_messages';
import {EventType} from '@chancery/protocol/events';
import {observePinnedIds} from '@queries/pins';
import {buildEditContent, buildReactionContent} from '@test/app/relation_fixtures';
import {readQuery} from '@test/app/results';
import {startTestServer} from '@test/server/test_server';

import {readSdkTexts, startSdkConversation} from './sdk_client';

import type {TestServer} from '@test/server/test_server';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

test("matrix-js-sdk applies the app's reply, edit, reaction, pin and redactions", async () => {
    const {app, sdk, roomId} = await startSdkConversation(server);
    const room = sdk.getRoom(roomId);
    await app.sendText(roomId, 'draft');
    await expect.poll(() => readSdkTexts(sdk, roomId)).toEqual(['draft']);
    const event = room.getLastLiveEvent();
    const [message] = await app.readMessages(roomId);
    const readReactionKeys = () => {
        const reactions = room.relations.getChildEventsForEvent(event.getId(), 'm.annotation', EventType.Reaction);
        return reactions?.getRelations().map((reaction) => reaction.getRelation().key);
    };

    await sendTextMessage(app.session, roomId, 'reply', {quotedMessage: message});
    await expect.poll(() => room.getLastLiveEvent().replyEventId).toBe(event.getId());

    await sendTextMessage(app.session, roomId, 'final', {editedMessage: message});
    await expect.poll(() => readSdkTexts(sdk, roomId)).toContain('final');
    expect(event.replacingEvent().isEncrypted()).toBe(true);

    await toggleReaction(app.session, roomId, message.key, '👍');
    await expect.poll(readReactionKeys).toEqual(['👍']);
    await toggleReaction(app.session, roomId, message.key, '👍');
    await expect.poll(readReactionKeys).toEqual([]);

    await changePin(app.session, roomId, {messageId: message.key, isPinned: true});
    await expect.poll(() => room.currentState.getStateEvents(EventType.PinnedEvents, '')?.getContent().pinned).toEqual([event.getId()]);

    await redactMessage(app.session, roomId, message.key);
    await expect.poll(() => event.isRedacted()).toBe(true);
});

test("the app applies matrix-js-sdk's thread reply, edit, reaction, pin and redaction", async () => {
    const {app, sdk, roomId} = await startSdkConversation(server, 'sdk');
    const {event_id: eventId} = await sdk.sendTextMessage(roomId, 'draft');

    await sdk.sendMessage(roomId, buildEditContent(eventId, 'final'));
    await sdk.sendEvent(roomId, EventType.Reaction, buildReactionContent(eventId, '🎉'));
    await sdk.sendStateEvent(roomId, EventType.PinnedEvents, {pinned: [eventId]});
    await sdk.sendMessage(roomId, {msgtype: 'm.text', body: 'in a thread', 'm.relates_to': {rel_type: 'm.thread', event_id: eventId}});

    await expect.poll(() => app.readMessages(roomId)).toMatchObject([
        {content: {body: 'final'}, isUnencrypted: false, reactions: [{emoji: '🎉'}]},
        {content: {body: 'in a thread'}, quote: {message: {content: {body: 'final'}}}},
    ]);
    expect(await readQuery(observePinnedIds(app.session, roomId))).toEqual([eventId]);

    await sdk.redactEvent(roomId, eventId);
    await expect.poll(() => app.readTexts(roomId)).toEqual(['[redacted]', 'in a thread']);
});

test("the app shows matrix-js-sdk's emote, notice, sticker and location", async () => {
    const {app, sdk, roomId} = await startSdkConversation(server, 'sdk');

    await sdk.sendEmoteMessage(roomId, 'waves');
    await sdk.sendNotice(roomId, 'Build passed');
    await sdk.sendStickerMessage(roomId, 'mxc://example.test/sticker', {w: 64, h: 64, mimetype: 'image/png'}, 'Thanks');
    await sdk.sendMessage(roomId, ContentHelpers.makeLocationContent('Office', 'geo:51.5,-0.12', Date.now()));

    const expectedKinds = ['emote', 'notice', 'sticker', 'location'];
    await expect.poll(() => app.readMessages(roomId)).toMatchObject(expectedKinds.map((kind) => ({content: {kind}, isUnencrypted: false})));
});
