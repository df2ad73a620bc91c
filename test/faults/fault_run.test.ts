import {describe, expect, it} from 'vitest';

import {findViolations} from './delivery_checker.ts';
import {runWithFaults} from './fault_run.ts';
import {FAULT_INJECTORS} from './faults.ts';

it('delivers every acknowledged message once and in order, despite one fault of each kind', {retry: 0}, async ({signal}) => {
    const size = {memberCount: 6, roomCount: 3, minMessageCount: 500, roundCount: 1};
    const {violations} = await runWithFaults({...size, seed: 1, injectors: FAULT_INJECTORS, signal});

    expect(violations).toEqual([]);
});

describe('the delivery checker', () => {
    const first = {eventId: '$first', sender: 'alice', index: 0};
    const second = {eventId: '$second', sender: 'alice', index: 1};
    const reply = {eventId: '$reply', sender: 'bob', index: 0};
    const acknowledged = [first, second, reply];

    it('accepts a complete timeline', () => {
        expect(findViolations({acknowledged, history: acknowledged, timelines: [acknowledged]})).toEqual([]);
    });

    it.each([
        ['a missing message', [first, reply], 'lost'],
        ['an event that arrives twice', [first, second, second, reply], 'duplicated'],
        ['a message with two event IDs', [first, second, {...second, eventId: '$retry'}, reply], 'duplicated'],
        ['a message that nobody sent', [...acknowledged, {eventId: '$other', sender: 'bob', index: 1}], 'unacknowledged'],
        ["a change of the sender's order", [second, first, reply], 'reordered'],
        ['an order that differs from the history', [first, reply, second], 'diverged'],
    ])('reports %s', (_description, timeline, kind) => {
        expect(findViolations({acknowledged, history: acknowledged, timelines: [timeline]})).toMatchObject([{kind, source: 'timeline 0'}]);
    });

    it('reports an acknowledged message that the history lacks', () => {
        expect(findViolations({acknowledged, history: [first, second], timelines: []})).toMatchObject([{kind: 'lost', source: 'history'}]);
    });
});
