import {getDayKey} from '@utils/dates';

import type {MembershipChange, MessageItem, StateItem, Timeline, TimelineItem} from '@typings/timeline';

export type MembershipFold = {
    changes: MembershipChange[];
    isExpanded: boolean;
};

export type TimelineRow = {
    item: TimelineItem;
    startsDay: boolean;
    startsGroup: boolean;

    /** Set on the first row of a long run of membership changes. */
    fold?: MembershipFold;
};

const MAX_GROUP_INTERVAL_MS = 5 * 60_000;

/** Every change to a timeline rebuilds all of its rows, and a time zone conversion is a slow call into `Intl`. */
const daysByItem = new WeakMap<TimelineItem, {timeZone?: string; dayKey: string}>();

function getItemDayKey(item: MessageItem | StateItem, timeZone: string | undefined): string {
    const cached = daysByItem.get(item);
    if (cached && cached.timeZone === timeZone) {
        return cached.dayKey;
    }

    const dayKey = getDayKey(item.timestamp, timeZone);
    daysByItem.set(item, {timeZone, dayKey});
    return dayKey;
}

function continuesGroup(message: MessageItem, previousItem: TimelineItem | undefined): boolean {
    return previousItem?.kind === 'message' &&
        previousItem.sender.userId === message.sender.userId &&
        Math.abs(message.timestamp - previousItem.timestamp) <= MAX_GROUP_INTERVAL_MS;
}

function isCreatorJoin(item: TimelineItem, previousItem: TimelineItem | undefined): boolean {
    return previousItem?.kind === 'state' && previousItem.change.kind === 'room_created' &&
        item.kind === 'state' && item.change.kind === 'membership' && item.change.target.userId === previousItem.sender.userId;
}

/**
 * Loading an older page must not change the height of an existing row, or the content below it would move. So the first
 * row has no day divider while older events exist, and the rows in `pageStartKeys`, each once the first, keep starting a group.
 */
export function buildTimelineRows({items, hasOlder}: Timeline, pageStartKeys: ReadonlySet<string>, timeZone?: string): TimelineRow[] {
    let previousDayKey: string | undefined;

    return items.filter((item, index) => !isCreatorJoin(item, items[index - 1])).map((item, index, shownItems) => {
        if (!('timestamp' in item)) {
            return {item, startsDay: false, startsGroup: true};
        }

        const dayKey = getItemDayKey(item, timeZone);
        const startsDay = previousDayKey === undefined ? !hasOlder : dayKey !== previousDayKey;
        const isGrouped = item.kind === 'message' && continuesGroup(item, shownItems[index - 1]);
        previousDayKey = dayKey;
        return {item, startsDay, startsGroup: startsDay || !isGrouped || pageStartKeys.has(item.key)};
    });
}
