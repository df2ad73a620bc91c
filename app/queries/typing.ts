import {IGNORED_USER_IDS_SQL} from '@database/ignored_users';
import {buildMemberNameSql} from '@database/member_names';

import {DatabaseQuery, reuseIfEqual} from './live_query';

import type {LiveQuery} from '@typings/live_query';
import type {SessionContext, SessionState} from '@typings/session';

const NAMES_SQL = `
    SELECT ${buildMemberNameSql('?1', 'typist.value')} AS name FROM json_each(?2) typist
    WHERE typist.value != ?3 AND typist.value NOT IN ${IGNORED_USER_IDS_SQL}
`;

/** Lists the names of the other people who are typing. While sync is interrupted, nobody is known to be. */
export function observeTypingNames(session: SessionContext, roomId: string): LiveQuery<string[]> {
    const selectUserIds = (state: SessionState) => (state.connectionState === 'online' ? state.typingUserIds?.get(roomId) : undefined);
    return new DatabaseQuery<string[]>(session, {
        tables: ['members'],
        roomId,
        selectState: (state) => [selectUserIds(state)],
        load: async (reader, previous) => {
            const userIds = selectUserIds(session.store.getState()) ?? [];
            const rows = await reader.query<{name: string}>(NAMES_SQL, roomId, userIds, session.account.userId);
            return reuseIfEqual(previous, rows.map((row) => row.name));
        },
    });
}
