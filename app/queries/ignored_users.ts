import {readIgnoredUserIds} from '@database/ignored_users';
import {GLOBAL_ROOM_ID} from '@database/rows';

import {DatabaseQuery, reuseIfEqual} from './live_query';

import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';

export function observeIgnoredUserIds(session: SessionContext): LiveQuery<string[]> {
    return new DatabaseQuery<string[]>(session, {
        tables: ['account_data'],
        roomId: GLOBAL_ROOM_ID,
        load: async (reader, previous) => reuseIfEqual(previous, await readIgnoredUserIds(reader)),
    });
}
