import {describe, expect, it} from 'vitest';

import {parsePowerLevels} from '@chancery/protocol/power_levels';

import {getMemberPermissions, getRole, getRoomPermissions, isIrreversibleRoleChange} from './room_permissions';

const ALL_ROLES = ['admin', 'moderator', 'member'];

function buildLevels(content = {}, version = '12') {
    return parsePowerLevels({sender: 'creator', content: {room_version: version}}, {
        users: {admin: 100, otherAdmin: 100, senior: 75, moderator: 50, otherModerator: 50, muted: -1},
        events: {'m.room.power_levels': 100},
        ...content,
    });
}

function getPermissions(ownUserId: string, userId: string, levels = buildLevels()) {
    return getMemberPermissions(levels, ownUserId, {userId, membership: 'join'});
}

it.each([['@ada:example.org', true], ['@guest+gil:example.org', false]])('offers inviting to the moderator %s: %s', (userId, expected) => {
    const levels = buildLevels({users: {[userId]: 50}});

    expect(getRoomPermissions(levels, userId).canInvite).toBe(expected);
    expect(getPermissions(userId, 'member', levels).allowedActions.invite).toBe(expected);
});

it.for([
    ['creator', 'admin'],
    ['senior', 'moderator'],
    ['muted', 'member'],
])('shows %s with the role %s', ([userId, expectedRole]) => {
    expect(getRole(buildLevels(), userId)).toBe(expectedRole);
});

it('applies the level that the room requires for one event type', () => {
    const levels = buildLevels({events: {'m.room.topic': 0, 'm.room.encryption': 100}});
    expect(getRoomPermissions(levels, 'member')).toMatchObject({canChangeName: false, canChangeTopic: true});
    expect(getRoomPermissions(levels, 'moderator')).toMatchObject({canChangeJoinRule: true, canEnableEncryption: false});
});

describe('removing and banning', () => {
    it.for([
        ['moderator', 'member', true],
        ['creator', 'admin', true],
        ['member', 'muted', false],
        ['moderator', 'otherModerator', false],
        ['moderator', 'moderator', false],
        ['admin', 'creator', false],
    ])('by %s of %s is allowed: %s', ([ownUserId, userId, isAllowed]) => {
        expect(getPermissions(ownUserId, userId).allowedActions).toMatchObject({kick: isAllowed, ban: isAllowed, unban: isAllowed});
    });

    it('requires the kick level as well to lift a ban', () => {
        expect(getPermissions('moderator', 'member', buildLevels({kick: 100})).allowedActions).toMatchObject({ban: true, unban: false});
    });
});

describe('a role change', () => {
    it.for([
        ['admin', 'moderator', ALL_ROLES],
        ['admin', 'admin', ALL_ROLES],
        ['creator', 'admin', ALL_ROLES],
        ['moderator', 'member', []],
        ['admin', 'otherAdmin', []],
        ['admin', 'creator', []],
        ['creator', 'creator', []],
    ])('by %s of %s offers %j', ([ownUserId, userId, expectedRoles]) => {
        expect(getPermissions(ownUserId, userId).assignableRoles).toEqual(expectedRoles);
    });

    it("offers no role above the account's own", () => {
        expect(getPermissions('moderator', 'member', buildLevels({events: {}})).assignableRoles).toEqual(['moderator', 'member']);
    });

    it('is possible for the creator of a version 11 room', () => {
        expect(getPermissions('creator', 'creator', buildLevels({users: {creator: 100}}, '11')).assignableRoles).toEqual(ALL_ROLES);
    });

    it.for([
        ['admin', 'member', 'admin', true],
        ['admin', 'admin', 'moderator', true],
        ['admin', 'member', 'moderator', false],
        ['creator', 'member', 'admin', false],
    ])('by %s of %s to %s is irreversible: %s', ([ownUserId, userId, role, isIrreversible]) => {
        expect(isIrreversibleRoleChange(buildLevels(), ownUserId, userId, role)).toBe(isIrreversible);
    });
});
