import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isSameYear} from 'date-fns/isSameYear';
import {toZonedTime} from 'date-fns-tz/toZonedTime';

import type {IntlShape} from 'react-intl';

const DAYS_PER_WEEK = 7;

/** Returns the same key for all timestamps of one calendar day in `timeZone`. */
export function getDayKey(timestamp: number, timeZone = 'UTC'): string {
    return toZonedTime(timestamp, timeZone).toDateString();
}

export function countCalendarDays(fromTs: number, toTs: number, timeZone = 'UTC'): number {
    return differenceInCalendarDays(toZonedTime(toTs, timeZone), toZonedTime(fromTs, timeZone));
}

function getYearFormat(timestamp: number, nowTs: number, timeZone = 'UTC'): 'numeric' | undefined {
    return isSameYear(toZonedTime(timestamp, timeZone), toZonedTime(nowTs, timeZone)) ? undefined : 'numeric';
}

/** Formats the label of a day divider. */
export function formatDay(intl: IntlShape, timestamp: number, nowTs: number): string {
    const dayCount = countCalendarDays(timestamp, nowTs, intl.timeZone);
    if (dayCount === 0) {
        return intl.formatMessage({id: 'date.today', defaultMessage: 'Today'});
    }
    if (dayCount === 1) {
        return intl.formatMessage({id: 'date.yesterday', defaultMessage: 'Yesterday'});
    }
    const year = getYearFormat(timestamp, nowTs, intl.timeZone);
    return intl.formatDate(timestamp, {weekday: 'long', day: 'numeric', month: 'long', year});
}

/** Formats a timestamp for a list row: the time today, the weekday within a week, otherwise the date. */
export function formatActivityTime(intl: IntlShape, timestamp: number, nowTs: number): string {
    const dayCount = countCalendarDays(timestamp, nowTs, intl.timeZone);
    if (dayCount === 0) {
        return intl.formatTime(timestamp, {format: 'clock'});
    }
    if (dayCount === 1) {
        return formatDay(intl, timestamp, nowTs);
    }
    if (dayCount > 1 && dayCount < DAYS_PER_WEEK) {
        return intl.formatDate(timestamp, {weekday: 'short'});
    }
    return intl.formatDate(timestamp, {day: 'numeric', month: 'short', year: getYearFormat(timestamp, nowTs, intl.timeZone)});
}
