import {EventType, isJsonObject} from '@chancery/protocol/events';
import {CLIENT_API_PATH} from '@client/http';
import {DEFAULT_PREFERENCES, ROOM_SORT_ORDERS} from '@constants/preferences';

import {parseNotificationLevels, putNotificationLevel} from './notification_levels';
import {putAccountData} from './users';

import type {RestClient} from './client';
import type {BasicEvent} from '@chancery/protocol/events';
import type {PreferenceEntry} from '@typings/preferences';

const FAVOURITE_TAG = 'm.favourite';
const RECEIPT_SETTINGS_TYPE = 'app.chancery.receipts';
const ROOM_LIST_SETTINGS_TYPE = 'app.chancery.room_list';

export function parseGlobalPreferences({type, content}: BasicEvent): PreferenceEntry[] {
    switch (type) {
        case EventType.PushRules:
            return [...parseNotificationLevels(content)].map(([roomId, value]) => ({name: 'notificationLevel', roomId, value}));
        case RECEIPT_SETTINGS_TYPE:
            return [{name: 'hasPrivateReceipts', value: content.private === true}];
        case ROOM_LIST_SETTINGS_TYPE:
            return [{name: 'sortOrder', value: ROOM_SORT_ORDERS.find((order) => order === content.sort) ?? DEFAULT_PREFERENCES.sortOrder}];
        default:
            return [];
    }
}

export function parseRoomPreferences(roomId: string, {type, content}: BasicEvent): PreferenceEntry[] {
    switch (type) {
        case EventType.Tag:
            return [{name: 'isFavourite', roomId, value: isJsonObject(content.tags) && FAVOURITE_TAG in content.tags}];
        case EventType.MarkedUnread:
            return [{name: 'isMarkedUnread', roomId, value: content.unread === true}];
        default:
            return [];
    }
}

async function putFavourite(client: RestClient, userId: string, roomId: string, isFavourite: boolean): Promise<void> {
    const path = `${CLIENT_API_PATH}/user/${encodeURIComponent(userId)}/rooms/${encodeURIComponent(roomId)}/tags/${FAVOURITE_TAG}`;
    await (isFavourite ? client.request('PUT', path, {}) : client.request('DELETE', path));
}

export function putPreference(client: RestClient, userId: string, {name, value, roomId}: PreferenceEntry): Promise<void> {
    switch (name) {
        case 'isFavourite':
            return putFavourite(client, userId, roomId, value);
        case 'isMarkedUnread':
            return putAccountData(client, userId, EventType.MarkedUnread, {unread: value}, roomId);
        case 'notificationLevel':
            return putNotificationLevel(client, roomId, value);
        case 'hasPrivateReceipts':
            return putAccountData(client, userId, RECEIPT_SETTINGS_TYPE, {private: value});
        case 'sortOrder':
            return putAccountData(client, userId, ROOM_LIST_SETTINGS_TYPE, {sort: value});
    }
}
