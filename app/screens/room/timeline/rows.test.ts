import {expect, it, vi} from 'vitest';

import {buildTimelineRows} from './rows';

const START_TS = Date.parse('2026-06-10T23:50:00Z');
const GAP = {kind: 'gap', key: 'gap'};

function buildMessage(userId: string, minute: number) {
    return {kind: 'message', key: `${userId}${minute}`, sender: {userId}, timestamp: START_TS + (minute * 60_000)};
}

function buildRows(items: object[], {hasOlder = false, pageStartKeys = []} = {}) {
    return buildTimelineRows({items, hasOlder, hasNewer: false}, new Set(pageStartKeys), 'UTC');
}

it("groups one sender's consecutive messages", () => {
    expect(buildRows([buildMessage('ada', 0), buildMessage('ada', 5)]).map((row) => row.startsGroup)).toEqual([true, false]);
});

it.each([
    ['another sender', [buildMessage('ada', 0), buildMessage('ben', 1)]],
    ['more than five minutes', [buildMessage('ada', 0), buildMessage('ada', 6)]],
    ['midnight', [buildMessage('ada', 9), buildMessage('ada', 11)]],
    ['a gap', [buildMessage('ada', 0), GAP, buildMessage('ada', 1)]],
])('starts a group after %s', (_name, items) => {
    expect(buildRows(items).at(-1).startsGroup).toBe(true);
});

it('marks the first row of each day, also across a gap', () => {
    const rows = buildRows([buildMessage('ada', 0), GAP, buildMessage('ada', 9), buildMessage('ada', 11)]);

    expect(rows.map((row) => row.startsDay)).toEqual([true, false, false, true]);
});

it('leaves the first row unchanged when an older page of the same day loads', () => {
    const options = {hasOlder: true, pageStartKeys: ['ada1']};
    const [expectedRow] = buildRows([buildMessage('ada', 1)], options);

    expect(buildRows([buildMessage('ada', 0), buildMessage('ada', 1)], options)[1]).toEqual(expectedRow);
});

it("omits the creator's own join", () => {
    const sender = {userId: 'ada'};
    const creation = {kind: 'state', sender, timestamp: START_TS, change: {kind: 'room_created'}};
    const join = {...creation, change: {kind: 'membership', change: 'joined', target: sender}};

    expect(buildRows([creation, join]).map((row) => row.item)).toEqual([creation]);
});

it('converts only the timestamp of a new item to the time zone', () => {
    const items = Array.from({length: 400}, (_value, minute) => buildMessage('ada', minute));
    buildTimelineRows({items}, new Set(), 'Europe/Berlin');
    const formatToParts = vi.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');

    buildTimelineRows({items: [...items, buildMessage('ada', items.length)]}, new Set(), 'Europe/Berlin');

    expect(formatToParts).toHaveBeenCalledTimes(1);
});
