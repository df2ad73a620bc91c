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

/** The account's display name in any one of its joined rooms. Unlike the profile, it is available offline. */
export function observeOwnMemberName(session: SessionContext): LiveQuery<string | undefined> {
    return new DatabaseQuery(session, {
        tables: ['members'],
        load: async (reader) => {
            const row = await reader.queryFirst<{display_name: string}>(`
                SELECT display_name FROM members
                WHERE room_id IN (SELECT room_id FROM rooms WHERE membership = 'join') AND user_id = ? AND display_name IS NOT NULL
                LIMIT 1
            `, session.account.userId);
            return row?.display_name;
        },
    });
}
