import {prepareStatement} from '#database/sql';
import {isJsonObject} from '@chancery/protocol/events';

import type {SqlExecutor} from '#database/sql';
import type {JsonObject} from '@chancery/protocol/events';

const SELECT_IGNORE_LIST = prepareStatement(
    "SELECT content_json FROM account_data WHERE user_id = $1 AND room_id = '' AND type = 'm.ignored_user_list'",
);

export async function loadIgnoredUsers(database: SqlExecutor, userId: string): Promise<ReadonlySet<string>> {
    const [row] = await database.query<{content_json: string}>(SELECT_IGNORE_LIST, [userId]);
    const users = row && (JSON.parse(row.content_json) as JsonObject).ignored_users;
    return new Set(isJsonObject(users) ? Object.keys(users).filter((ignoredId) => ignoredId !== userId) : []);
}

/** State events are delivered whoever sent them, so that the client's copy of the room state stays complete. */
export function isIgnoredEvent(ignoredUsers: ReadonlySet<string>, event: {sender: string; state_key?: string}): boolean {
    return event.state_key === undefined && ignoredUsers.has(event.sender);
}
