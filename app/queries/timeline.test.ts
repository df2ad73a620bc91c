import * as fc from 'fast-check';
import {expect, test} from 'vitest';

import {EventType, MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {storeAllRelations} from '@database/writers/timeline';
import {buildRedaction} from '@test/app/relation_fixtures';
import {startScriptedApp} from '@test/app/scripted_app';
import {buildEvent, buildMember, buildRoomUpdate, buildState, buildText, OTHER_USER_ID, ROOM_ID} from '@test/app/sync_fixtures';

test('tells senders with the same display name apart by ID', async () => {
    const {app, deliverUpdate} = await startScriptedApp();

    await deliverUpdate(buildRoomUpdate([buildMember(OTHER_USER_ID, 'Ben'), buildText('hello'), buildMember('@eve:example.test', 'Ben')]));

    expect(await app.readMessages(ROOM_ID)).toMatchObject([{sender: {displayName: `Ben (${OTHER_USER_ID})`}}]);
});

test.each([
    [true, [buildState(EventType.Encryption, {algorithm: MEGOLM_ALGORITHM})]],
    [false, []],
])('a plaintext message has isUnencrypted %s exactly when the room is encrypted', async (isUnencrypted, stateEvents) => {
    const {app, deliverUpdate} = await startScriptedApp();

    await deliverUpdate(buildRoomUpdate([...stateEvents, buildText('hello')]));

    expect(await app.readMessages(ROOM_ID)).toMatchObject([{isUnencrypted}]);
});

test('shows a join and hides a change of display name', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    const renaming = {...buildMember(OTHER_USER_ID, 'Benjamin'), unsigned: {prev_content: {membership: 'join'}}};

    await deliverUpdate(buildRoomUpdate([buildMember(OTHER_USER_ID, 'Ben'), renaming]));

    expect((await app.readTimeline(ROOM_ID)).items).toMatchObject([{change: {change: 'joined', target: {displayName: 'Benjamin'}}}]);
});

test('a redaction erases the text from the database', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    const message = buildText('confidential');
    await deliverUpdate(buildRoomUpdate([message]));

    await deliverUpdate(buildRoomUpdate([buildEvent(EventType.Redaction, {redacts: message.event_id})]));

    expect(await app.readTexts(ROOM_ID)).toEqual(['[redacted]']);
    expect(JSON.stringify(await app.session.database.read((reader) => reader.query('SELECT * FROM events')))).not.toContain('confidential');
});

test('a redaction of a member event erases the avatar', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    const member = {...buildMember(OTHER_USER_ID, 'Ben'), content: {membership: 'join', avatar_url: 'mxc://example.test/a'}};
    await deliverUpdate(buildRoomUpdate([member, buildText('hello')]));
    expect(await app.readMessages(ROOM_ID)).toMatchObject([{sender: {avatarUrl: member.content.avatar_url}}]);

    await deliverUpdate(buildRoomUpdate([buildRedaction(member)]));

    expect(await app.readMessages(ROOM_ID)).toMatchObject([{sender: {avatarUrl: undefined}}]);
});

test('a reaction that the fetched relations omit is removed, unless it arrived during the fetch', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    const message = buildText('hello');
    const [earlierReaction, laterReaction] = ['👍', '🎉'].map((key) => (
        buildEvent(EventType.Reaction, {'m.relates_to': {rel_type: 'm.annotation', event_id: message.event_id, key}})
    ));
    const eventsBeforeFetch = [message, earlierReaction];
    await deliverUpdate(buildRoomUpdate([...eventsBeforeFetch, laterReaction]));

    await app.session.database.write((transaction) => (
        storeAllRelations(transaction, ROOM_ID, message.event_id, {events: [], members: []}, eventsBeforeFetch.length)
    ));

    expect(await app.readMessages(ROOM_ID)).toMatchObject([{reactions: [{emoji: '🎉'}]}]);
});

test('malformed events hide nothing around them', async () => {
    const {app, deliverUpdate} = await startScriptedApp();

    await deliverUpdate(buildRoomUpdate([
        buildText('before'),
        null,
        {type: 7},
        buildEvent(EventType.Message, {msgtype: 'm.text', body: {toString: 1}}),
        buildEvent(EventType.Message, null),
        buildEvent(EventType.Encrypted, {algorithm: MEGOLM_ALGORITHM, session_id: '\ud800', ciphertext: 5}),
        buildText('NUL \0 and \ud800'),
        buildText('after'),
    ]));

    await expect.poll(() => app.readTexts(ROOM_ID)).toEqual([
        'before',
        '[unsupported]',
        '[unsupported]',
        '[undecryptable]',
        'NUL \0 and \ufffd',
        'after',
    ]);
});

test('a timestamp outside the range of Date is replaced', async () => {
    const {app, deliverUpdate} = await startScriptedApp();

    await deliverUpdate(buildRoomUpdate([buildText('hello', {origin_server_ts: Number.MAX_SAFE_INTEGER})]));

    const [message] = await app.readMessages(ROOM_ID);
    expect(message.timestamp).toBeLessThanOrEqual(Date.now());
});

test('no content of any shape stops sync, decryption or a query', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    const fieldNames = ['body', 'msgtype', 'membership', 'displayname', 'name', 'topic', 'alias', 'algorithm', 'session_id', 'redacts'];
    const eventArbitrary = fc.record({
        type: fc.constantFrom(...Object.values(EventType), 'm.room_key', 'm.room_key.withheld', '__proto__'),
        content: fc.dictionary(
            fc.constantFrom(...fieldNames, 'm.relates_to', 'ciphertext', '__proto__'),
            fc.oneof(fc.jsonValue(), fc.constantFrom('\0', '\udc00', 'm.text', 'join', MEGOLM_ALGORITHM, 'm.olm.v1.curve25519-aes-sha2')),
        ),
        stateKey: fc.constantFrom(undefined, '', OTHER_USER_ID, '__proto__', '\0'),
    });

    await fc.assert(fc.asyncProperty(fc.array(eventArbitrary, {maxLength: 12}), async (drafts) => {
        const events = drafts.map(({type, content, stateKey}) => buildEvent(type, content, {state_key: stateKey}));
        const lastEvent = buildEvent(EventType.Encrypted, {algorithm: MEGOLM_ALGORITHM});

        await deliverUpdate({...buildRoomUpdate([...events, lastEvent]), account_data: {events}, to_device: {events}});

        await expect.poll(async () => (await app.readTexts(ROOM_ID)).at(-1), {interval: 2}).toBe('[undecryptable]');
        expect(await app.readRoomList()).toMatchObject([{lastEventTs: lastEvent.origin_server_ts}]);
    }), {seed: 1, numRuns: 100, endOnFailure: true});
});
