import {readIgnoredUserIds} from '@database/ignored_users';
import {GLOBAL_ROOM_ID} from '@database/rows';

import {DatabaseQuery, reuseIfEqual} from './live_query';

import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';
import type {Person} from '@typings/timeline';

export function observeIgnoredUserIds(session: SessionContext): LiveQuery<string[]> {
    return new DatabaseQuery<string[]>(session, {
        tables: ['account_data'],
        roomId: GLOBAL_ROOM_ID,
        load: async (reader, previous) => reuseIfEqual(previous, await readIgnoredUserIds(reader)),
    });
}

/** Each ignored person as any one room names them. `displayName` is the user ID if no stored room has a name. */
export function observeIgnoredPeople(session: SessionContext): LiveQuery<Person[]> {
    const sql = `
        SELECT display_name, avatar_url FROM members
        WHERE room_id IN (SELECT room_id FROM rooms) AND user_id = ? AND display_name IS NOT NULL
        ORDER BY membership = 'join' DESC LIMIT 1
    `;
    return new DatabaseQuery<Person[]>(session, {
        tables: ['account_data', 'members'],
        load: async (reader, previous) => {
            const people: Person[] = [];
            for (const userId of await readIgnoredUserIds(reader)) {
                const row = await reader.queryFirst<{display_name: string; avatar_url: string | null}>(sql, userId);
                people.push({userId, displayName: row?.display_name ?? userId, avatarUrl: row?.avatar_url ?? undefined});
            }
            return reuseIfEqual(previous, people);
        },
    });
}
