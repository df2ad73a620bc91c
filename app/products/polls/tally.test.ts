import {expect, test} from 'vitest';

import {parsePowerLevels} from '@chancery/protocol/power_levels';

import {buildPollEnd, buildPollResponse, buildPollStart, parsePollStart, PollEventType} from './events';
import {newPollSchema} from './schema';
import {tallyPoll} from './tally';

const START = buildPollStart({question: 'Lunch?', answers: ['Soup', 'Salad', 'Stew'], kind: 'disclosed'}).content;
const POWER_LEVELS = parsePowerLevels({sender: '@founder', content: {}}, {users: {'@moderator': 50}});

function buildVote(userId: string, answerIds: unknown, fields = {}) {
    return {...buildPollResponse('$poll', answerIds), sender: {userId}, ...fields};
}

function buildEnd(userId: string, fields = {}) {
    return {...buildPollEnd('$poll', 'Ended'), sender: {userId}, ...fields};
}

function parseChangedStart(changes: object) {
    return parsePollStart({[PollEventType.Start]: {...START[PollEventType.Start], ...changes}})?.poll;
}

function computeTally(events: object[], startChanges = {}) {
    const references = events.map((event, index) => ({timestamp: index, isEncrypted: true, isQueued: false, ...event}));
    const message = {sender: {userId: '@creator'}, references, hasAllRelations: true, isUnencrypted: false};
    return tallyPoll(parseChangedStart(startChanges), message, {ownUserId: '@ada', powerLevels: POWER_LEVELS, isEncrypted: true});
}

test.each([
    ['the latest vote replaces earlier ones', [buildVote('@ada', ['2'])], [0, 1, 0]],
    ['an empty vote withdraws the earlier one', [buildVote('@ada', [])], [0, 0, 0]],
    ['a vote for an unknown answer is spoiled', [buildVote('@ada', ['9'])], [0, 0, 0]],
    ['a malformed vote is spoiled', [buildVote('@ada', '2')], [0, 0, 0]],
    ['only the first of several answers counts', [buildVote('@ada', ['3', '2'])], [0, 0, 1]],
    ['a plaintext vote in an encrypted poll is ignored', [buildVote('@ada', ['2'], {isEncrypted: false})], [1, 0, 0]],
    ['a vote after the first end is ignored', [buildEnd('@creator'), buildVote('@ada', ['2']), buildEnd('@creator')], [1, 0, 0]],
    ['a vote at the time of the end counts', [buildEnd('@creator'), buildVote('@ben', ['2'], {timestamp: 1})], [1, 1, 0]],
])('%s', (_title, laterEvents, expectedCounts) => {
    expect(computeTally([buildVote('@ada', ['1']), ...laterEvents]).totals.voteCounts).toEqual(expectedCounts);
});

test.each([['@creator', true], ['@moderator', true], ['@ben', false]])('an end from %s ends the poll: %s', (userId, isEnded) => {
    expect(computeTally([buildEnd(userId)]).isEnded).toBe(isEnded);
});

test.each(['org.matrix.msc3381.poll.undisclosed', 'org.example.unknown'])('a poll of kind %s has totals only once it ends', (kind) => {
    const vote = buildVote('@ada', ['1']);

    expect(computeTally([vote], {kind}).totals).toBeUndefined();
    expect(computeTally([vote, buildEnd('@creator')], {kind}).totals).toEqual({voteCounts: [1, 0, 0], voterCount: 1});
});

test('a multiple-choice poll counts each selected answer', () => {
    expect(computeTally([buildVote('@ada', ['1', '3'])], {max_selections: 2}).totals).toEqual({voteCounts: [1, 0, 1], voterCount: 1});
});

test('references that are still encrypted are reported', () => {
    expect(computeTally([buildVote('@ben', [], {type: 'm.room.encrypted'})]).encryptedCount).toBe(1);
});

test.each([{question: 'Lunch?'}, {answers: []}, {answers: [null]}, {answers: [{id: '1'}]}])('a poll with %j is malformed', (changes) => {
    expect(parseChangedStart(changes)).toBeUndefined();
});

test.each([
    ['one answer and a blank one', ['Soup', ' '], false],
    ['two answers and a blank one', ['Soup', '', 'Salad'], true],
    ['20 answers', Array(20).fill('Soup'), true],
    ['21 answers', Array(21).fill('Soup'), false],
    ['an answer of 200 emoji', ['Soup', '🥗'.repeat(200)], true],
    ['an answer of 201 characters', ['Soup', 'a'.repeat(201)], false],
])('the validity of a new poll with %s', (_title, texts, isValid) => {
    expect(newPollSchema.safeParse({question: 'Lunch?', answers: texts.map((text) => ({text})), kind: 'disclosed'}).success).toBe(isValid);
});
