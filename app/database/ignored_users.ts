import {EventType} from '@chancery/protocol/events';

import {GLOBAL_ROOM_ID} from './rows';

import type {Reader} from './transaction';

/** A subquery for `sender IN ${IGNORED_USER_IDS_SQL}`. */
export const IGNORED_USER_IDS_SQL = `(
    SELECT ignored.key AS user_id
    FROM account_data list, json_each(iif(json_valid(list.content), list.content, '{}'), '$.ignored_users') ignored
    WHERE list.room_id = '${GLOBAL_ROOM_ID}' AND list.type = '${EventType.IgnoredUserList}' AND ignored.key GLOB '@*:*'
)`;

export async function readIgnoredUserIds(reader: Reader): Promise<string[]> {
    const rows = await reader.query<{user_id: string}>(`SELECT user_id FROM ${IGNORED_USER_IDS_SQL} ORDER BY user_id`);
    return rows.map((row) => row.user_id);
}
