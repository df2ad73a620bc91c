import {readStateRow} from '@database/room_state';

import {DatabaseQuery} from './live_query';

import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';

export function observeStateEventId(session: SessionContext, roomId: string, type: string): LiveQuery<string | undefined> {
    return new DatabaseQuery(session, {
        tables: ['room_state'],
        roomId,
        load: async (reader) => (await readStateRow(reader, roomId, type))?.event_id ?? undefined,
    });
}
