import * as fc from 'fast-check';
import {expect, test} from 'vitest';

import {EventType} from '@chancery/protocol/events';
import {buildEdit, buildEditContent, buildReaction, buildRedaction, buildReply} from '@test/app/relation_fixtures';
import {readQuery} from '@test/app/results';
import {startScriptedApp} from '@test/app/scripted_app';
import {buildEvent, buildRoomUpdate, buildState, buildText, OTHER_USER_ID, OWN_USER_ID, ROOM_ID} from '@test/app/sync_fixtures';

import {getEffectiveContent} from './effective_content';
import {observePins} from './pins';

import type {ClientEvent} from '@chancery/protocol/events';

async function startAppWithEvents(events: ClientEvent[]) {
    const {app, deliverUpdate} = await startScriptedApp();
    await deliverUpdate(buildRoomUpdate(events));
    return app;
}

async function readMessagesOf(events: ClientEvent[]) {
    return (await startAppWithEvents(events)).readMessages(ROOM_ID);
}

const ORIGINAL = buildText('original');

test('the latest edit replaces the text in the timeline and the preview', async () => {
    const app = await startAppWithEvents([ORIGINAL, buildEdit(ORIGINAL, 'first'), buildEdit(ORIGINAL, 'second')]);

    expect(await app.readMessages(ROOM_ID)).toMatchObject([{content: {body: 'second'}, isEdited: true}]);
    expect(await app.readRoomList()).toMatchObject([{preview: {content: {body: 'second'}}}]);
});

test('an edit by someone else is ignored in the timeline and the preview', async () => {
    const app = await startAppWithEvents([ORIGINAL, buildEdit(ORIGINAL, 'forged', {sender: OWN_USER_ID})]);

    expect(await app.readMessages(ROOM_ID)).toMatchObject([{content: {body: 'original'}, isEdited: false}]);
    expect(await app.readRoomList()).toMatchObject([{preview: {content: {body: 'original'}}}]);
});

test.each([[true, 'edited'], [false, 'original']])('an edit with isEncrypted %s makes an encrypted message "%s"', (isEncrypted, body) => {
    const row = {sender: OTHER_USER_ID, type: EventType.Message, content: JSON.stringify(ORIGINAL.content), is_encrypted: 1};
    const edit = {type: row.type, content: buildEditContent('$id', 'edited'), relationType: 'm.replace', sender: {userId: row.sender}};

    expect(getEffectiveContent(row, [{...edit, isEncrypted}]).content).toMatchObject({body});
});

test('a quote shows the edited text', async () => {
    const [, reply] = await readMessagesOf([ORIGINAL, buildReply(ORIGINAL, 'reply'), buildEdit(ORIGINAL, 'edited')]);

    expect(reply.quote.message.content).toMatchObject({body: 'edited'});
});

test("a redacted message is gone from a reply's quote and from its fallback text", async () => {
    const replyEvent = buildReply(ORIGINAL, `> <${OTHER_USER_ID}> original\n\nreply`);

    const [, reply] = await readMessagesOf([ORIGINAL, replyEvent, buildRedaction(ORIGINAL)]);

    expect(reply).toMatchObject({content: {body: 'reply'}, quote: {message: {content: {kind: 'redacted'}}}});
});

test('a thread message is shown as a reply', async () => {
    const relation = {rel_type: 'm.thread', event_id: ORIGINAL.event_id};

    const [, reply] = await readMessagesOf([ORIGINAL, buildEvent(EventType.Message, {...ORIGINAL.content, 'm.relates_to': relation})]);

    expect(reply.quote.messageId).toBe(ORIGINAL.event_id);
});

test('a person counts once for an emoji, with or without its variation selector', async () => {
    const reactions = ['👍', '👍\ufe0f'].map((key) => buildReaction(ORIGINAL, key));

    const [message] = await readMessagesOf([ORIGINAL, ...reactions, buildReaction(ORIGINAL, '👍', {sender: OWN_USER_ID})]);

    expect(message.reactions).toMatchObject([{emoji: '👍', isOwn: true, senders: [{userId: OTHER_USER_ID}, {userId: OWN_USER_ID}]}]);
});

test('an encrypted edit that arrives redacted is not shown as a deleted message', async () => {
    const unsigned = {redacted_because: buildRedaction(ORIGINAL), 'app.chancery.redacted_rel_type': 'm.replace'};

    expect(await readMessagesOf([buildEvent(EventType.Encrypted, {}, {unsigned})])).toEqual([]);
});

test.each([
    ['geo:51.5008,-0.1247;u=35', {kind: 'location', latitude: 51.5008, longitude: -0.1247}],
    ['geo:91,0', {kind: 'unsupported'}],
])('parses the location %s', async (uri, expectedContent) => {
    const [message] = await readMessagesOf([buildEvent(EventType.Message, {msgtype: 'm.location', body: 'Big Ben', geo_uri: uri})]);

    expect(message.content).toMatchObject(expectedContent);
});

test('only the 50 latest pins are shown', async () => {
    const eventIds = Array.from({length: 60}, (_value, index) => `$pin${index}`);
    const app = await startAppWithEvents([buildState(EventType.PinnedEvents, {pinned: [...eventIds, 7, null, 'no sigil']})]);

    const pins = await readQuery(observePins(app.session, ROOM_ID));

    expect(pins.map((pin) => pin.key)).toEqual(eventIds.slice(10).reverse());
});

const EVENT_BUILDERS = [(_target, text, fields) => buildText(text, fields), buildReply, buildEdit, buildReaction, buildRedaction];

/** Each event targets an earlier one of any kind. Timestamps collide often. */
const conversationArbitrary = fc.array(fc.record({
    buildStep: fc.constantFrom(...EVENT_BUILDERS),
    targetIndex: fc.nat(4),
    text: fc.constantFrom('👍', '🎉', 'draft'),
    fields: fc.record({sender: fc.constantFrom(OWN_USER_ID, OTHER_USER_ID), origin_server_ts: fc.nat(3)}),
}), {minLength: 6, maxLength: 14}).map((steps) => steps.reduce(
    (events, {buildStep, targetIndex, text, fields}) => [...events, buildStep(events[targetIndex % events.length], text, fields)],
    [buildText('first')],
));

test('any order of delivery, with repeats, gives the same messages and the same stored content', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    const deliverBatches = async (batches: ClientEvent[][]) => {
        const roomId = `!${crypto.randomUUID()}`;
        for (const events of batches) {
            await deliverUpdate(buildRoomUpdate(events, {}, roomId));
        }
        const sql = 'SELECT event_id, content FROM events WHERE room_id = ? ORDER BY event_id';
        return {
            messages: new Map((await app.readMessages(roomId)).map((message) => [message.key, message])),
            rows: await app.session.database.read((reader) => reader.query(sql, roomId)),
        };
    };
    const deliveryArbitrary = conversationArbitrary.chain((events) => (
        fc.tuple(fc.constant(events), fc.shuffledSubarray([...events, ...events], {minLength: events.length * 2}))
    ));

    await fc.assert(fc.asyncProperty(deliveryArbitrary, async ([events, shuffledEvents]) => {
        expect(await deliverBatches(shuffledEvents.map((event) => [event]))).toEqual(await deliverBatches([events]));
    }), {seed: 7, numRuns: 25});
});

const nonStringArbitrary = fc.jsonValue({maxDepth: 2}).filter((value) => typeof value !== 'string');

test('malformed content shows as one unsupported message, and malformed relations change nothing', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    const typeArbitrary = fc.constantFrom(EventType.Message, EventType.Sticker);
    const msgtypeArbitrary = fc.oneof(fc.constantFrom('m.text', 'm.emote', 'm.notice', 'm.location'), nonStringArbitrary);

    await fc.assert(fc.asyncProperty(typeArbitrary, msgtypeArbitrary, nonStringArbitrary, async (type, msgtype, value) => {
        const roomId = `!${crypto.randomUUID()}`;
        const malformed = buildEvent(type, {msgtype, body: value, geo_uri: value, 'm.relates_to': value});
        await deliverUpdate(buildRoomUpdate([ORIGINAL, malformed, buildEdit(ORIGINAL, value), buildReaction(ORIGINAL, value)], {}, roomId));

        expect(await app.readMessages(roomId)).toMatchObject([
            {content: {body: 'original'}, isEdited: false, reactions: []},
            {content: {kind: 'unsupported'}},
        ]);
    }), {seed: 7, numRuns: 50});
});
