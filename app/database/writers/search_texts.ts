import type {EventRow} from '@database/rows';
import type {Transaction} from '@database/transaction';

type SearchTextKey = Pick<EventRow, 'origin_ts' | 'room_id' | 'event_id'>;

const DELETE_SQL = `
    DELETE FROM search_texts
    WHERE (origin_ts, room_id, event_id) IN (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))
`;

export async function deleteSearchTexts(transaction: Transaction, keys: SearchTextKey[]): Promise<void> {
    if (keys.length > 0) {
        await transaction.mutate('search_texts', DELETE_SQL, keys.map((key) => [key.origin_ts, key.room_id, key.event_id]));
    }
}
