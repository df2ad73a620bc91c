import {expect, test} from 'vitest';

import {EventType} from '@chancery/protocol/events';
import {storeAllRelations} from '@database/writers/timeline';
import {observeIgnoredPeople} from '@queries/ignored_users';
import {observeSearchResults} from '@search/queries/results';

import {buildReaction} from './relation_fixtures';
import {readQuery} from './results';
import {startScriptedApp} from './scripted_app';
import {buildEvent, buildMember, buildRoomUpdate, buildText, OTHER_USER_ID, OWN_USER_ID, ROOM_ID} from './sync_fixtures';

const COLLEAGUE = {sender: '@cy:example.test'};

function buildIgnoreList(...userIds: string[]) {
    const content = {ignored_users: Object.fromEntries(userIds.map((userId) => [userId, {}]))};
    return {account_data: {events: [{type: EventType.IgnoredUserList, content}]}};
}

/** The ignored user writes once before being ignored and once after. */
async function startIgnoring() {
    const fixture = await startScriptedApp();
    const colleagueEvent = buildText('note from Cy', COLLEAGUE);
    await fixture.deliverUpdate(buildRoomUpdate([colleagueEvent, buildText('note before')]));
    await fixture.deliverUpdate(buildIgnoreList(OTHER_USER_ID));
    await fixture.deliverUpdate(buildRoomUpdate([buildText('note after')]));
    const readHits = async () => (await readQuery(observeSearchResults(fixture.app.session, {query: 'note', limit: 50}))).hits;
    return {...fixture, colleagueEvent, readHits};
}

test("the timeline omits an ignored user's earlier and later messages", async () => {
    const {app} = await startIgnoring();

    expect(await app.readTexts(ROOM_ID)).toEqual(['note from Cy']);
});

test("the room list neither previews nor counts an ignored user's messages", async () => {
    const {app} = await startIgnoring();

    expect(await app.readRoomList()).toMatchObject([{unreadCount: 1, preview: {content: {body: 'note from Cy'}}}]);
});

test("search omits an ignored user's messages", async () => {
    const {readHits} = await startIgnoring();

    expect(await readHits()).toHaveLength(1);
});

test("an ignored user's reaction is not shown", async () => {
    const {app, deliverUpdate, colleagueEvent} = await startIgnoring();
    const content = {'m.relates_to': {rel_type: 'm.annotation', event_id: colleagueEvent.event_id, key: '👍'}};

    await deliverUpdate(buildRoomUpdate([buildEvent('m.reaction', content), buildEvent('m.reaction', content, COLLEAGUE)]));

    expect(await app.readMessages(ROOM_ID)).toMatchObject([{reactions: [{senders: [{userId: COLLEAGUE.sender}]}]}]);
});

test("an ignored user's reaction is not erased when the server omits it from the relations", async () => {
    const {app, deliverUpdate, colleagueEvent} = await startIgnoring();
    await deliverUpdate(buildRoomUpdate([buildReaction(colleagueEvent, '👍')]));

    await app.session.database.write((transaction) => (
        storeAllRelations(transaction, ROOM_ID, colleagueEvent.event_id, {events: [], members: []}, Number.MAX_SAFE_INTEGER)
    ));
    await deliverUpdate(buildIgnoreList());

    expect((await app.readMessages(ROOM_ID))[0].reactions).toMatchObject([{senders: [{userId: OTHER_USER_ID}]}]);
});

test("an ignored user's invite is not listed", async () => {
    const {app, deliverUpdate} = await startIgnoring();
    const invite = buildEvent(EventType.Member, {membership: 'invite'}, {state_key: OWN_USER_ID});

    await deliverUpdate({rooms: {invite: {
        '!ignored': {invite_state: {events: [invite]}},
        '!listed': {invite_state: {events: [{...invite, ...COLLEAGUE}]}},
    }}});

    expect(await app.readRoomList()).toMatchObject([{roomId: '!listed'}, {roomId: ROOM_ID}]);
});

test('ignored people have their display name from a room, or else their user ID', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    await deliverUpdate(buildRoomUpdate([buildMember(OTHER_USER_ID, 'Ben Baker')]));

    await deliverUpdate(buildIgnoreList(OTHER_USER_ID, COLLEAGUE.sender));

    expect(await readQuery(observeIgnoredPeople(app.session))).toMatchObject([{displayName: 'Ben Baker'}, {displayName: COLLEAGUE.sender}]);
});

test('the messages return once the user is no longer ignored', async () => {
    const {app, deliverUpdate, readHits} = await startIgnoring();

    await deliverUpdate(buildIgnoreList());

    expect(await app.readTexts(ROOM_ID)).toEqual(['note from Cy', 'note before', 'note after']);
    expect(await readHits()).toHaveLength(3);
});
