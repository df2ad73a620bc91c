export type NotificationLevel = 'all' | 'mentions' | 'muted';
export type RoomSortOrder = 'activity' | 'unread' | 'name';

export type RoomPreferences = {
    isFavourite: boolean;
    isMarkedUnread: boolean;
    notificationLevel: NotificationLevel;
};

/** The choices that the account's data carries to all of its devices. */
export type Preferences = RoomPreferences & {
    hasPrivateReceipts: boolean;
    sortOrder: RoomSortOrder;
};

export type PreferenceName = keyof Preferences;

/** `roomId` is absent for a preference of the whole account. */
export type PreferenceEntry = {
    [Name in PreferenceName]: {name: Name; value: Preferences[Name]} &
        (Name extends keyof RoomPreferences ? {roomId: string} : {roomId?: undefined});
}[PreferenceName];
