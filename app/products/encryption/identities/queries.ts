import {buildMemberNameSql} from '@database/member_names';
import {DatabaseQuery, reuseIfEqual} from '@queries/live_query';

import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';
import type {Person} from '@typings/timeline';

/** The members and invitees of an encrypted room whose change of identity is not acknowledged. */
export function observeChangedIdentities(session: SessionContext, roomId: string): LiveQuery<Person[]> {
    return new DatabaseQuery<Person[]>(session, {
        tables: ['changed_identities', 'members'],
        roomId,
        load: async (reader, previous) => reuseIfEqual(previous, await reader.query<Person>(`
            SELECT members.user_id AS userId, ${buildMemberNameSql('members.room_id', 'members.user_id')} AS displayName
            FROM changed_identities CROSS JOIN members USING (user_id) JOIN encrypted_rooms USING (room_id)
            WHERE members.room_id = ? AND members.membership IN ('join', 'invite')
            ORDER BY displayName
        `, roomId)),
    });
}
