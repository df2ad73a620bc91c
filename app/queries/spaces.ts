import {EventType} from '@chancery/protocol/events';

/** An SQL expression over `rooms`. A space has no conversation, but an invite to one can still be answered. */
export const IS_JOINED_SPACE_SQL = `(rooms.membership = 'join' AND EXISTS (
    SELECT 1 FROM room_state
    WHERE room_id = rooms.room_id AND type = '${EventType.Create}' AND state_key = ''
        AND iif(json_valid(content), content ->> 'type', NULL) = 'm.space'
))`;
