import {DatabaseQuery, reuseIfEqual} from '@queries/live_query';

import type {GapRow} from '@database/rows';
import type {Reader} from '@database/transaction';
import type {SearchCoverage} from '@search/types';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';

type DatedGap = GapRow & {following_ts: number};

/** Selects the joined room whose ID is the first parameter, or every joined room if that is null. */
export const SCOPE_SQL = "(SELECT room_id FROM rooms WHERE membership = 'join' AND (?1 IS NULL OR room_id = ?1))";

const NEWEST_GAP_SQL = `
    SELECT *, coalesce((
        SELECT origin_ts FROM events WHERE room_id = gaps.room_id AND category != 'hidden' AND position > gaps.position
        ORDER BY position LIMIT 1
    ), ?2) AS following_ts
    FROM gaps WHERE room_id IN ${SCOPE_SQL} ORDER BY following_ts DESC, position DESC LIMIT 1
`;

const COUNTS_SQL = `
    SELECT
        (SELECT count(*) FROM events INDEXED BY events_to_decrypt_by_room WHERE needs_decryption = 1 AND room_id IN ${SCOPE_SQL})
            AS decryptingCount,
        (
            SELECT count(*) FROM events INDEXED BY events_undecryptable
            WHERE decryption_failure IS NOT NULL AND category = 'message' AND room_id IN ${SCOPE_SQL}
        ) AS undecryptableCount
`;

/** Returns the most recent gap in the history of one room, or of all, with the time of the event that follows it. */
export function readNewestGap(reader: Reader, roomId: string | undefined): Promise<DatedGap | undefined> {
    return reader.queryFirst(NEWEST_GAP_SQL, roomId ?? null, Date.now());
}

async function readCoverage(reader: Reader, roomId: string | undefined): Promise<SearchCoverage> {
    const [counts] = await reader.query(COUNTS_SQL, roomId ?? null) as [SearchCoverage];
    return {...counts, completeSinceTs: (await readNewestGap(reader, roomId))?.following_ts};
}

export function observeCoverage(session: SessionContext, roomId: string | undefined): LiveQuery<SearchCoverage> {
    return new DatabaseQuery<SearchCoverage>(session, {
        tables: ['events', 'gaps'],
        roomId,
        load: async (reader, previous) => reuseIfEqual(previous, await readCoverage(reader, roomId)),
    });
}
