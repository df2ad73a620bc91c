import {countCalendarDays} from '@utils/dates';

import type {MembershipChange, MessageItem, Timeline, TimelineItem} from '@typings/timeline';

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
    let previousTs: number | undefined;

    return items.filter((item, index) => !isCreatorJoin(item, items[index - 1])).map((item, index, shownItems) => {
        if (!('timestamp' in item)) {
            return {item, startsDay: false, startsGroup: true};
        }

        const startsDay = previousTs === undefined ? !hasOlder : countCalendarDays(previousTs, item.timestamp, timeZone) !== 0;
        const isGrouped = item.kind === 'message' && continuesGroup(item, shownItems[index - 1]);
        previousTs = item.timestamp;
        return {item, startsDay, startsGroup: startsDay || !isGrouped || pageStartKeys.has(item.key)};
    });
}
