import {EventType, isJsonObject} from '@chancery/protocol/events';

import type {AccountData} from './account_data.ts';
import type {JsonObject} from '@chancery/protocol/events';

type RoomKey = {userId: string; roomId: string};

function parseTags(content: JsonObject | undefined): JsonObject {
    return isJsonObject(content?.tags) ? content.tags : {};
}

export async function listRoomTags(accountData: AccountData, {userId, roomId}: RoomKey): Promise<JsonObject> {
    return parseTags(await accountData.getContent({userId, roomId, type: EventType.Tag}));
}

/** A `value` of undefined removes the tag. */
export function setRoomTag(accountData: AccountData, {userId, roomId, tag}: RoomKey & {tag: string}, value: JsonObject | undefined) {
    return accountData.updateContent({userId, roomId, type: EventType.Tag}, (content) => ({tags: {...parseTags(content), [tag]: value}}));
}
