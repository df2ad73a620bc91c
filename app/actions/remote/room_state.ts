import {putStateEvent} from '@client/rest/room_state';
import {observeStateEventId} from '@queries/room_state';

import {waitForSync} from './wait_for_sync';

import type {JsonObject} from '@chancery/protocol/events';
import type {SessionContext} from '@typings/session';

/** Sends a state event whose state key is empty, and resolves once sync has delivered it. */
export async function setRoomState(session: SessionContext, roomId: string, type: string, content: JsonObject): Promise<void> {
    const eventId = await putStateEvent(session.client, roomId, type, content);
    await waitForSync(session, observeStateEventId(session, roomId, type), (storedEventId) => storedEventId === eventId);
}
