import {EventType} from '@chancery/protocol/events';
import {parseContent} from '@database/rows';
import {getMembershipChange} from '@utils/event_content';

import {DatabaseQuery} from './live_query';

import type {Membership} from '@chancery/protocol/events';
import type {EventRow, RoomRow} from '@database/rows';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';
import type {MembershipChange} from '@typings/timeline';

/** The account's membership in each room that the device knows, keyed by room ID. */
export function observeOwnMemberships(session: SessionContext): LiveQuery<Map<string, Membership>> {
    return new DatabaseQuery(session, {
        tables: ['rooms'],
        load: async (reader) => {
            const rows = await reader.query<Pick<RoomRow, 'room_id' | 'membership'>>('SELECT room_id, membership FROM rooms');
            return new Map(rows.map((row) => [row.room_id, row.membership]));
        },
    });
}

/** The latest change to the account's membership in a room, if the device has its event. */
export function observeOwnMembershipChange(session: SessionContext, roomId: string): LiveQuery<MembershipChange | undefined> {
    const {userId} = session.account;
    return new DatabaseQuery(session, {
        tables: ['events'],
        roomId,
        load: async (reader) => {
            const sql = 'SELECT * FROM events WHERE room_id = ? AND state_key = ? AND type = ? ORDER BY position DESC LIMIT 1';
            const row = await reader.queryFirst<EventRow>(sql, roomId, userId, EventType.Member);
            const {membership} = parseContent(row?.content);

            // A leave from a room that this server is not in has no previous membership, so its cause is unknown.
            const isKnown = row && (row.previous_membership !== null || membership !== 'leave');
            return isKnown ? getMembershipChange(row.previous_membership, membership, row.sender === userId) : undefined;
        },
    });
}
