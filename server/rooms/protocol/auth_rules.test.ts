import {describe, expect, test} from 'vitest';

import {createRoomBranch, draftMember, draftMessage, draftState} from '@test/federation/room_graph';
import {generateSigningKey} from '@test/federation/test_peer';

import {checkAuthEvents} from './auth_rules.ts';
import {signJson} from './json_signing.ts';

const CREATOR = '@creator:a.test';
const MODERATOR = '@moderator:a.test';
const OTHER_MODERATOR = '@other:a.test';
const MEMBER = '@member:b.test';
const BANNED = '@banned:b.test';
const OUTSIDER = '@outsider:c.test';
const LEVELS = {invite: 50, redact: 75, users: {[MODERATOR]: 50, [OTHER_MODERATOR]: 50}};

function createRoom(versionId = '12', joinRule = 'invite') {
    const room = createRoomBranch(CREATOR, {versionId});
    [MODERATOR, OTHER_MODERATOR, MEMBER].forEach((userId) => room.append(draftMember(userId, 'join')));
    room.append(draftMember(CREATOR, 'ban', BANNED));
    room.append(draftState(CREATOR, 'm.room.join_rules', {join_rule: joinRule}));
    room.append(draftState(CREATOR, 'm.room.power_levels', LEVELS));
    return room;
}

function draftLevels(sender: string, changes: object, userChanges: object = {}) {
    const content = {...LEVELS, ...changes, users: {...LEVELS.users, ...userChanges}};
    return draftState(sender, 'm.room.power_levels', JSON.parse(JSON.stringify(content)));
}

test.each([
    ['a message from a member', true, draftMessage(MEMBER, 'Hello')],
    ['a message from an outsider', false, draftMessage(OUTSIDER, 'Hello')],
    ['state from a moderator', true, draftState(MODERATOR, 'm.room.name', {})],
    ['state from a member', false, draftState(MEMBER, 'm.room.name', {})],
    ["state under the sender's user ID", true, draftState(MODERATOR, 'test', {}, MODERATOR)],
    ['state under another user ID', false, draftState(CREATOR, 'test', {}, MODERATOR)],
    ['a second create event', false, draftState(CREATOR, 'm.room.create', {room_version: '12'})],
    ['an uninvited join', false, draftMember(OUTSIDER, 'join')],
    ['a repeated join', true, draftMember(MEMBER, 'join')],
    ['a join for another user', false, draftMember(CREATOR, 'join', MEMBER)],
    ['an invite from a moderator', true, draftMember(MODERATOR, 'invite', OUTSIDER)],
    ['an invite below the invite level', false, draftMember(MEMBER, 'invite', OUTSIDER)],
    ['an invite for a member', false, draftMember(MODERATOR, 'invite', MEMBER)],
    ['an invite for a banned user', false, draftMember(MODERATOR, 'invite', BANNED)],
    ['leaving', true, draftMember(MEMBER, 'leave')],
    ['leaving a ban', false, draftMember(BANNED, 'leave')],
    ['a kick of a lower level', true, draftMember(MODERATOR, 'leave', MEMBER)],
    ['a kick of an equal level', false, draftMember(MODERATOR, 'leave', OTHER_MODERATOR)],
    ['a ban of a lower level', true, draftMember(MODERATOR, 'ban', OUTSIDER)],
    ['a ban of the creator', false, draftMember(MODERATOR, 'ban', CREATOR)],
    ['an unban from a moderator', true, draftMember(MODERATOR, 'leave', BANNED)],
    ['an unban from a member', false, draftMember(MEMBER, 'leave', BANNED)],
    ['an unknown membership', false, draftMember(MEMBER, 'away')],
    ["a promotion to the sender's level", true, draftLevels(MODERATOR, {}, {[MEMBER]: 50})],
    ["a promotion above the sender's level", false, draftLevels(MODERATOR, {}, {[MEMBER]: 51})],
    ['a demotion of the sender', true, draftLevels(MODERATOR, {}, {[MODERATOR]: 0})],
    ['a removal of an equal level', false, draftLevels(MODERATOR, {}, {[OTHER_MODERATOR]: undefined})],
    ["lowering a requirement at the sender's level", true, draftLevels(MODERATOR, {invite: 0})],
    ["lowering a requirement above the sender's level", false, draftLevels(MODERATOR, {redact: 0})],
    ["a notification level above the sender's level", false, draftLevels(MODERATOR, {notifications: {room: 51}})],
    ['listing the creator in the power levels', false, draftLevels(CREATOR, {}, {[CREATOR]: 100})],
    ['a level for a malformed user ID', false, draftLevels(CREATOR, {}, {bob: 1})],
])('%s: allowed is %s', (_description, expected, draft) => {
    expect(createRoom().isAllowed(draft)).toBe(expected);
});

describe('join rules', () => {
    const draftAuthorisedJoin = (authoriser: string) => {
        return draftMember(OUTSIDER, 'join', OUTSIDER, {join_authorised_via_users_server: authoriser});
    };

    test.each([
        [7, 'knock', draftMember(OUTSIDER, 'knock')],
        [8, 'restricted', draftAuthorisedJoin(MODERATOR)],
        [10, 'knock_restricted', draftMember(OUTSIDER, 'knock')],
        [10, 'knock_restricted', draftAuthorisedJoin(MODERATOR)],
    ])('version %i is the first with %s', (version, joinRule, draft) => {
        expect(createRoom(String(version - 1), joinRule).isAllowed(draft)).toBe(false);
        expect(createRoom(String(version), joinRule).isAllowed(draft)).toBe(true);
    });

    test('a restricted join needs an authoriser who may invite', () => {
        expect(createRoom('12', 'restricted').isAllowed(draftAuthorisedJoin(MEMBER))).toBe(false);
    });

    test('a public room admits everybody who is not banned', () => {
        const room = createRoom('12', 'public');
        expect([OUTSIDER, BANNED].map((userId) => room.isAllowed(draftMember(userId, 'join')))).toEqual([true, false]);
    });

    test("m.federate: false admits only users of the creator's server", () => {
        const room = createRoomBranch(CREATOR, {createContent: {'m.federate': false}});
        expect([MODERATOR, OUTSIDER].map((userId) => room.isAllowed(draftMember(userId, 'join')))).toEqual([true, false]);
    });
});

test('power levels may be strings only before version 10', () => {
    const draft = draftLevels(MODERATOR, {kick: '25'});
    expect(['9', '10'].map((versionId) => createRoom(versionId).isAllowed(draft))).toEqual([true, false]);
});

test('a third-party invite needs a signature by a key that the room lists', () => {
    const room = createRoom();
    const identityKey = generateSigningKey('identity.test');
    room.append(draftState(MODERATOR, 'm.room.third_party_invite', {public_keys: [{public_key: identityKey.publicKey}]}, 'token'));

    const results = [identityKey, generateSigningKey('identity.test')].map((key) => {
        const signed = signJson({mxid: OUTSIDER, token: 'token'}, key);
        return room.isAllowed(draftMember(MODERATOR, 'invite', OUTSIDER, {third_party_invite: {signed}}));
    });
    expect(results).toEqual([true, false]);
});

describe.each(['11', '12'])('auth_events in version %s', (versionId) => {
    const room = createRoom(versionId);
    const otherRoom = createRoomBranch(MEMBER, {versionId});
    const createEvent = room.getStateEvent('m.room.create');
    const selectedIds = room.buildTemplate(draftMessage(MEMBER, 'Hello')).auth_events;

    function checkCiting(authEventIds: string[]) {
        const event = room.fork().append({...draftMessage(MEMBER, 'Hello'), auth_events: authEventIds});
        return checkAuthEvents(event, [...room.events.values(), ...otherRoom.events.values()], createEvent, room.version);
    }

    test('the selected events pass', () => {
        expect(checkCiting(selectedIds)).toBeUndefined();
    });

    test('a duplicate is rejected', () => {
        expect(checkCiting([...selectedIds, selectedIds[0]])).toMatch('duplicate');
    });

    test('an event that the selection does not name is rejected', () => {
        expect(checkCiting([...selectedIds, room.getStateEvent('m.room.join_rules').eventId])).toMatch('does not apply');
    });

    test('an event of another room is rejected', () => {
        expect(checkCiting(selectedIds.with(-1, otherRoom.getStateEvent('m.room.member', MEMBER).eventId))).toMatch('another room');
    });

    test('the create event must be cited before version 12, and must not be from then on', () => {
        expect(checkCiting([...new Set(selectedIds).symmetricDifference(new Set([createEvent.eventId]))])).toBeDefined();
    });
});
