import {createIntl} from 'react-intl';
import {expect, test} from 'vitest';

import {EventType, type ClientEvent, type JsonObject} from '@chancery/protocol/events';
import {formatStateChange} from '@i18n/state_text';
import {buildRedaction} from '@test/app/relation_fixtures';
import {startScriptedApp} from '@test/app/scripted_app';
import {buildMember, buildRoomUpdate, buildState, OTHER_USER_ID, OWN_USER_ID, ROOM_ID} from '@test/app/sync_fixtures';

const {HistoryVisibility, JoinRules, PowerLevels} = EventType;
const intl = createIntl({locale: 'en'});

function buildChange(type: string, previousContent: JsonObject | undefined, content: JsonObject): ClientEvent {
    return {...buildState(type, content), sender: OTHER_USER_ID, unsigned: {prev_content: previousContent}};
}

async function readLines(events: ClientEvent[]): Promise<string[]> {
    const {app, deliverUpdate} = await startScriptedApp();
    const members = [buildMember(OWN_USER_ID, 'Ada'), buildMember(OTHER_USER_ID, 'Ben')];
    await deliverUpdate(buildRoomUpdate([...members, ...events]));
    return (await app.readTimeline(ROOM_ID)).items.slice(members.length).map((item) => formatStateChange(intl, item));
}

test.each([
    ['Ben made Ada a moderator', buildChange(PowerLevels, {}, {users: {[OWN_USER_ID]: 50}})],
    ['Ben made Ada a member', buildChange(PowerLevels, {users: {[OWN_USER_ID]: 100}}, {})],
    ['Ben changed the roles of 2 people', buildChange(PowerLevels, {}, {users: {[OWN_USER_ID]: 50, [OTHER_USER_ID]: 100}})],
    ['Ben changed who can join to “Public”', buildChange(JoinRules, {join_rule: 'invite'}, {join_rule: 'public'})],
    [
        'Ben made new messages visible to members from when they join',
        buildChange(HistoryVisibility, {history_visibility: 'shared'}, {history_visibility: 'joined'}),
    ],
])('shows "%s", which a redaction does not change', async (expected, event) => {
    expect(await readLines([event])).toEqual([expected]);
    expect(await readLines([event, buildRedaction(event)])).toEqual([expected]);
});

test.each([
    ['the initial roles', buildChange(PowerLevels, undefined, {users: {[OWN_USER_ID]: 100}})],
    ['the initial join rule', buildChange(JoinRules, undefined, {join_rule: 'public'})],
    ['a repeated join rule', buildChange(JoinRules, {join_rule: 'public'}, {join_rule: 'public'})],
    ['levels that change no role', buildChange(PowerLevels, {}, {ban: 100, users: {[OWN_USER_ID]: 10}})],
    ['malformed levels', buildChange(PowerLevels, {users: 7}, {users: {'\ud800': 100}})],
])('shows no line for %s', async (_description, event) => {
    expect(await readLines([event])).toEqual([]);
});
