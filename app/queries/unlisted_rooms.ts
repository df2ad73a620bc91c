import {EventType} from '@chancery/protocol/events';
import {IGNORED_USER_IDS_SQL} from '@database/ignored_users';
import {buildCreationFieldSql, buildPredecessorIdSql} from '@database/room_creation';

// Each room must name the other, so that the successor always leads back to the room that it hides.
const HAS_JOINED_SUCCESSOR_SQL = `EXISTS (
    SELECT 1 FROM room_state tombstone CROSS JOIN rooms successor
        ON successor.room_id = iif(json_valid(tombstone.content), tombstone.content ->> 'replacement_room', NULL)
    WHERE tombstone.room_id = rooms.room_id AND tombstone.type = '${EventType.Tombstone}' AND tombstone.state_key = ''
        AND successor.room_id != rooms.room_id AND successor.membership = 'join'
        AND ${buildPredecessorIdSql('successor.room_id')} = rooms.room_id
)`;

/** An SQL expression over `rooms`. The room list omits joined spaces, upgraded rooms and the invites of ignored users. */
export const IS_UNLISTED_SQL = `(CASE rooms.membership
    WHEN 'join' THEN ${buildCreationFieldSql('rooms.room_id', '$.type')} IS 'm.space' OR ${HAS_JOINED_SUCCESSOR_SQL}
    WHEN 'invite' THEN coalesce(rooms.inviter_id, '') IN ${IGNORED_USER_IDS_SQL}
    ELSE 0
END)`;
