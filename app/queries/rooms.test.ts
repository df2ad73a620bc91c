import {expect, onTestFinished, test, vi} from 'vitest';

import {EventType} from '@chancery/protocol/events';
import {startScriptedApp} from '@test/app/scripted_app';
import {
    buildEvent,
    buildMember,
    buildRoomUpdate,
    buildState,
    buildText,
    OTHER_USER_ID,
    OWN_USER_ID,
    ROOM_ID,
} from '@test/app/sync_fixtures';

import {observeRoomList} from './rooms';

function buildUnnamedRoom(names: unknown[]) {
    const members = names.map((name, index) => buildMember(`@user${index}:example.test`, name));
    const summary = {'m.heroes': members.map((member) => member.state_key), 'm.joined_member_count': names.length + 1};
    return buildRoomUpdate(members, {summary});
}

test.each([
    [[], '', 0],
    [['Ben'], 'Ben', 0],
    [[null], '@user0:example.test', 0],
    [['Ben', 'Cy', 'Di', 'Ed', 'Flo'], 'Ben, Cy, Di', 2],
    [['Ben', 'ben\u200b'], 'Ben (@user0:example.test), ben\u200b (@user1:example.test)', 0],
    [['@minister:example.test'], '@minister:example.test (@user0:example.test)', 0],
])('names a room with the other members %j as %j', async (names, name, unnamedMemberCount) => {
    const {app, deliverUpdate} = await startScriptedApp();

    await deliverUpdate(buildUnnamedRoom(names));

    expect(await app.readRoom(ROOM_ID)).toMatchObject({name, unnamedMemberCount});
});

test('a member whose leave event has no profile keeps the stored name', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    await deliverUpdate(buildUnnamedRoom(['Ben']));

    await deliverUpdate(buildRoomUpdate([buildMember('@user0:example.test', undefined, 'leave')]));

    expect(await app.readRoom(ROOM_ID)).toMatchObject({name: 'Ben'});
});

test('a member who left before the first sync is named from the previous content of their leave event', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    const unsigned = {prev_content: {membership: 'join', displayname: 'Ben'}};

    await deliverUpdate(buildRoomUpdate([buildText('Goodbye'), {...buildMember(OTHER_USER_ID, undefined, 'leave'), unsigned}]));

    expect(await app.readMessages(ROOM_ID)).toMatchObject([{sender: {displayName: 'Ben'}}]);
});

test('a redacted name gives way to the names of the members', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    const nameEvent = buildState(EventType.Name, {name: 'Budget'});
    await deliverUpdate(buildUnnamedRoom(['Ben']));
    await deliverUpdate(buildRoomUpdate([nameEvent]));
    expect(await app.readRoom(ROOM_ID)).toMatchObject({name: 'Budget'});

    await deliverUpdate(buildRoomUpdate([buildEvent(EventType.Redaction, {redacts: nameEvent.event_id})]));

    expect(await app.readRoom(ROOM_ID)).toMatchObject({name: 'Ben'});
});

test('a name that state resolution removed is forgotten', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    await deliverUpdate(buildRoomUpdate([buildState(EventType.Name, {name: 'Budget'})]));

    await deliverUpdate(buildRoomUpdate([], {'app.chancery.removed_state': [{type: EventType.Name, state_key: ''}]}));

    expect(await app.readRoom(ROOM_ID)).toMatchObject({name: ''});
});

test('lists invites first and then the latest message first', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    const invite = {...buildMember(OWN_USER_ID, 'Ada', 'invite'), sender: OTHER_USER_ID};
    await deliverUpdate({rooms: {invite: {'!invite': {invite_state: {events: [buildMember(OTHER_USER_ID, 'Ben'), invite]}}}}});
    await deliverUpdate(buildRoomUpdate([buildText('older')], {}, '!older'));
    await deliverUpdate(buildRoomUpdate([buildText('newer')], {}, '!newer'));

    expect(await app.readRoomList()).toMatchObject([
        {roomId: '!invite', name: 'Ben', inviter: {userId: OTHER_USER_ID, displayName: 'Ben'}},
        {roomId: '!newer', preview: {content: {body: 'newer'}}},
        {roomId: '!older', preview: {content: {body: 'older'}}},
    ]);
});

test('state changes and reactions change neither the preview nor lastEventTs', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    const message = buildText('hello');
    const reaction = buildEvent(EventType.Encrypted, {'m.relates_to': {rel_type: 'm.annotation', event_id: message.event_id}});

    await deliverUpdate(buildRoomUpdate([message, buildMember(OTHER_USER_ID, 'Benjamin'), reaction]));

    expect(await app.readRoomList()).toMatchObject([{lastEventTs: message.origin_server_ts, preview: {content: {body: 'hello'}}}]);
});

test('a queued message is the preview of its room', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    await deliverUpdate(buildRoomUpdate([buildText('question')]));
    await app.goOffline();

    await app.sendText(ROOM_ID, 'answer');

    expect(await app.readRoomList()).toMatchObject([{preview: {isOwn: true, sendState: 'queued', content: {body: 'answer'}}}]);
});

async function observeTwoRooms() {
    const {app, deliverUpdate} = await startScriptedApp();
    await deliverUpdate(buildRoomUpdate([buildText('quiet')], {}, '!quiet'));
    await deliverUpdate(buildRoomUpdate([buildText('first')]));
    const query = observeRoomList(app.session);
    onTestFinished(query.subscribe(vi.fn()));
    const getRows = () => query.getSnapshot().data;
    await expect.poll(getRows).toHaveLength(2);
    return {getRows, deliverUpdate};
}

test('a message in one room keeps the row objects of the others', async () => {
    const {getRows, deliverUpdate} = await observeTwoRooms();
    const [, quietRow] = getRows();

    await deliverUpdate(buildRoomUpdate([buildText('second')]));

    await expect.poll(() => getRows()[0].preview.content).toMatchObject({body: 'second'});
    expect(getRows()[1]).toBe(quietRow);
});

test('a room that was left disappears from an observed list', async () => {
    const {getRows, deliverUpdate} = await observeTwoRooms();

    await deliverUpdate({rooms: {leave: {[ROOM_ID]: {}}}});

    await expect.poll(getRows).toMatchObject([{roomId: '!quiet'}]);
});
