import {runAction} from '@actions/run_action';
import {getEventContext, getRelationsPage} from '@client/rest/events';
import {storeAllRelations, storeDetachedEvents} from '@database/writers/timeline';
import {readStoredRows} from '@queries/messages';
import {readRoomRow} from '@queries/rooms';

import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

async function fetchAllRelations({client, database}: SessionContext, roomId: string, eventId: string): Promise<void> {
    const room = await database.read((reader) => readRoomRow(reader, roomId));
    let page = await getRelationsPage(client, roomId, eventId);
    const {events} = page;
    while (page.nextToken !== undefined) {
        page = await getRelationsPage(client, roomId, eventId, page.nextToken);
        events.push(...page.events);
    }
    await database.write((transaction) => storeAllRelations(transaction, roomId, eventId, {events, members: []}, room?.next_position ?? 0));
}

/** Fetches a message and its related events, unless the device has them all. A stored message may have been redacted in a gap. */
export function completeMessage(session: SessionContext, roomId: string, eventId: string): Promise<ActionResult<{eventId: string}>> {
    const {account, client, database} = session;
    return runAction(async () => {
        const [row] = await database.read((reader) => readStoredRows(reader, account.userId, roomId, [eventId]));
        if (!row?.has_all_relations) {
            const context = await getEventContext(client, roomId, eventId, 0);
            await database.write((transaction) => storeDetachedEvents(transaction, roomId, context));
            await fetchAllRelations(session, roomId, eventId);
        }
        return {eventId};
    });
}
