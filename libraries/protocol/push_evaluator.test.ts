import * as fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {buildDefaultRuleset} from '@chancery/server/push/default_rules';

import {matchesGlob} from './glob.ts';
import {parsePowerLevels} from './power_levels.ts';
import {evaluatePushRules} from './push_evaluator.ts';

const [USER_ID, SENDER_ID, MODERATOR_ID] = ['@ada:example.test', '@ben:example.test', '@mod:example.test'];
const DEFAULT_RULESET = buildDefaultRuleset(USER_ID);
const CONTEXT = {
    userId: USER_ID,
    displayName: 'Ada?',
    joinedMemberCount: 3,
    powerLevels: parsePowerLevels({sender: USER_ID, content: {}}, {users: {[MODERATOR_ID]: 50}}),
};
const MENTION = {content: {'m.mentions': {user_ids: [USER_ID]}}};
const ROOM_MENTION = {content: {'m.mentions': {room: true}}};
const SILENT = {shouldNotify: false, isHighlight: false};
const PLAIN = {shouldNotify: true, isHighlight: false};
const HIGHLIGHTED = {shouldNotify: true, isHighlight: true};

function evaluateEvent(fields: object, rules: object = {}) {
    const event = {type: 'm.room.message', room_id: '!room', sender: SENDER_ID, content: {body: 'An example event.'}, ...fields};
    return evaluatePushRules({...DEFAULT_RULESET, ...rules}, event, CONTEXT);
}

function buildSilentRule(fields: object) {
    return {rule_id: 'rule', default: false, enabled: true, actions: [], ...fields};
}

function matchesCondition(condition: object, fields: object = {}): boolean {
    return !evaluateEvent(fields, {override: [buildSilentRule({conditions: [condition]})]}).shouldNotify;
}

it.each([
    ['a message', {}, PLAIN],
    ['an own message', {sender: USER_ID}, SILENT],
    ['a mention', MENTION, {...HIGHLIGHTED, sound: 'default'}],
    ['a room mention by a member', ROOM_MENTION, PLAIN],
    ['a room mention by a moderator', {...ROOM_MENTION, sender: MODERATOR_ID}, HIGHLIGHTED],
    ['an edit', {content: {'m.relates_to': {rel_type: 'm.replace'}}}, SILENT],
    ['a reaction', {type: 'm.reaction'}, SILENT],
    ['a call', {type: 'm.call.invite'}, {...PLAIN, sound: 'ring'}],
])('applies the default rules to %s', (_description, fields, expected) => {
    expect(evaluateEvent(fields)).toEqual(expected);
});

it('lets a mention through a silent room rule', () => {
    const rules = {room: [buildSilentRule({rule_id: '!room'})]};
    expect([evaluateEvent({}, rules), evaluateEvent(MENTION, rules)]).toMatchObject([SILENT, HIGHLIGHTED]);
});

it.each([[true, SILENT], [false, PLAIN]])('applies a sender rule according to enabled: %s', (enabled, expected) => {
    expect(evaluateEvent({}, {sender: [buildSilentRule({rule_id: SENDER_ID, enabled})]})).toEqual(expected);
});

it('skips a search beyond its budget and still applies later rules', () => {
    const rules = {content: [buildSilentRule({pattern: `*${'a'.repeat(200)}*`})]};
    const evaluateLength = (length: number) => evaluateEvent({content: {body: 'a'.repeat(length)}}, rules);
    expect([evaluateLength(300), evaluateLength(60_000)]).toEqual([SILENT, PLAIN]);
});

describe('conditions', () => {
    it.each([
        ['An example event.', true],
        ['EXPLE', true],
        ['An exciting triple-whammy', true],
        ['counterexample', false],
        ['examples', false],
        [null, false],
    ])('matches ex*ple in the body %j: %s', (body, expected) => {
        expect(matchesCondition({kind: 'event_match', key: 'content.body', pattern: 'ex*ple'}, {content: {body}})).toBe(expected);
    });

    it.each([['3', true], ['==3', true], ['<3', false], ['<=3', true], ['>2', true], ['>=4', false], ['many', false]])(
        'compares 3 members with %s: %s',
        (is, expected) => expect(matchesCondition({kind: 'room_member_count', is})).toBe(expected),
    );

    it.each([[true, true], ['true', false], [1, false]])('compares the escaped property %j with true: %s', (value, expected) => {
        const condition = {kind: 'event_property_is', key: String.raw`content.a\.b\\c`, value: true};
        expect(matchesCondition(condition, {content: {'a.b\\c': value}})).toBe(expected);
    });

    it.each([['Hello ada?', true], ['Hello Adam', false]])('finds the display name in %j: %s', (body, expected) => {
        expect(matchesCondition({kind: 'contains_display_name'}, {content: {body}})).toBe(expected);
    });

    it('never matches an unknown kind', () => {
        expect(matchesCondition({kind: 'org.example.unknown'})).toBe(false);
    });
});

it('matches a glob like the equivalent regular expression', async () => {
    const generateText = (alphabet: string) => fc.string({unit: fc.constantFrom(...alphabet), maxLength: 6});
    await fc.assert(fc.property(generateText('ab'), generateText('ab*?'), (text, pattern) => {
        expect(matchesGlob(text, pattern)).toBe(new RegExp(`^${pattern.replaceAll('?', '.').replaceAll('*', '.*')}$`).test(text));
    }), {seed: 1, numRuns: 2_000});
});
