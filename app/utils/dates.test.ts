import {createIntl} from 'react-intl';
import {describe, expect, it} from 'vitest';

import {countCalendarDays, formatActivityTime, formatDay} from './dates';

const NOW_TS = Date.parse('2026-06-10T10:00:00Z');
const intl = createIntl({
    locale: 'en-GB',
    defaultLocale: 'en-GB',
    timeZone: 'Europe/Berlin',
    formats: {time: {clock: {hour: 'numeric', minute: '2-digit'}}},
});

describe('countCalendarDays', () => {
    it.each([['Europe/Berlin', 1], ['America/New_York', 0]])('uses midnight in %s', (timeZone, expected) => {
        expect(countCalendarDays(Date.parse('2026-06-09T21:59:00Z'), Date.parse('2026-06-09T22:01:00Z'), timeZone)).toBe(expected);
    });
});

describe('formatDay', () => {
    it.each([
        ['2026-06-09T22:30:00Z', /^Today$/],
        ['2026-06-09T21:30:00Z', /^Yesterday$/],
        ['2026-06-01T12:00:00Z', /^Monday,? 1 June$/],
        ['2025-12-31T12:00:00Z', /^Wednesday,? 31 December 2025$/],
    ])('formats %s as %s', (time, expected) => {
        expect(formatDay(intl, Date.parse(time), NOW_TS)).toMatch(expected);
    });
});

describe('formatActivityTime', () => {
    it.each([
        ['2026-06-10T09:05:00Z', '11:05'],
        ['2026-06-09T09:05:00Z', 'Yesterday'],
        ['2026-06-05T09:05:00Z', 'Fri'],
        ['2026-06-03T09:05:00Z', '3 Jun'],
        ['2025-06-03T09:05:00Z', '3 Jun 2025'],
    ])('formats %s as %s', (time, expected) => {
        expect(formatActivityTime(intl, Date.parse(time), NOW_TS)).toBe(expected);
    });
});
