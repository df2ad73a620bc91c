import {DatabaseQuery} from './live_query';

import type {UnreachableServerRow} from '@database/rows';
import type {Reader} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';

export function readUnreachableServers(reader: Reader, roomId: string): Promise<UnreachableServerRow[]> {
    return reader.query('SELECT * FROM unreachable_servers WHERE room_id = ? ORDER BY server_name', roomId);
}

/** The names of the servers for which the room's send queue waits. */
export function observeAwaitedServers(session: SessionContext, roomId: string): LiveQuery<string[]> {
    return new DatabaseQuery<string[]>(session, {
        tables: ['unreachable_servers'],
        roomId,
        load: async (reader) => {
            const rows = await readUnreachableServers(reader, roomId);
            return rows.filter((row) => !row.is_skipped).map((row) => row.server_name);
        },
    });
}
