import type {Preferences} from '@typings/preferences';

export const ROOM_SORT_ORDERS = ['activity', 'unread', 'name'] as const;

export const DEFAULT_PREFERENCES: Preferences = {
    hasPrivateReceipts: false,
    isFavourite: false,
    isMarkedUnread: false,
    notificationLevel: 'all',
    sortOrder: 'activity',
};
