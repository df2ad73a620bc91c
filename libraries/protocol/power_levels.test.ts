import {expect, test} from 'vitest';

import {getRequiredLevel, getUserLevel, parseLevel, parsePowerLevels} from './power_levels.ts';

const ALICE = '@alice:example.org';
const BOB = '@bob:example.org';
const VERSION_11_CREATE = {sender: ALICE, content: {room_version: '11'}};

test('every creator of a version 12 room outranks all levels', () => {
    const levels = parsePowerLevels({sender: ALICE, content: {room_version: '12', additional_creators: [BOB]}}, {});
    expect([getUserLevel(levels, ALICE), getUserLevel(levels, BOB)]).toEqual([Infinity, Infinity]);
});

test('the creator of an older room has level 100 only until power levels are set', () => {
    expect(getUserLevel(parsePowerLevels(VERSION_11_CREATE, undefined), ALICE)).toBe(100);
    expect(getUserLevel(parsePowerLevels(VERSION_11_CREATE, {users_default: 5}), ALICE)).toBe(5);
});

test('a level for an event type overrides the defaults', () => {
    const levels = parsePowerLevels(VERSION_11_CREATE, {events: {'m.room.name': 10}});
    expect(getRequiredLevel(levels, 'm.room.name', true)).toBe(10);
    expect(getRequiredLevel(levels, 'm.room.topic', true)).toBe(50);
    expect(getRequiredLevel(levels, 'constructor', false)).toBe(0);
});

test.each([[' +0100 ', 100], ['-5', -5], ['1.5', undefined], ['', undefined], [1.5, undefined], [null, undefined]])(
    'parseLevel(%j) is %s',
    (value, expected) => {
        expect(parseLevel(value)).toBe(expected);
    },
);
