import {EventType} from '@chancery/protocol/events';
import {getStateContent} from '@client/rest/room_state';
import {deleteQueueEntry} from '@database/writers/send_queue';
import {applyPinChange, parsePinnedIds} from '@utils/pins';

import {setRoomState} from './room_state';

import type {SendQueueRow} from '@database/rows';
import type {SessionContext} from '@typings/session';
import type {PinChange} from '@utils/pins';

/** Applies a queued change to the server's current list, so that pins which others made in the meantime stay. Idempotent. */
export async function transmitPinChange(session: SessionContext, {room_id: roomId, txn_id: txnId, content}: SendQueueRow): Promise<void> {
    const pinnedIds = parsePinnedIds(await getStateContent(session.client, roomId, EventType.PinnedEvents));
    const pinned = applyPinChange(pinnedIds, JSON.parse(content) as PinChange);
    if (pinned !== pinnedIds) {
        await setRoomState(session, roomId, EventType.PinnedEvents, {pinned});
    }
    await session.database.write((transaction) => deleteQueueEntry(transaction, txnId));
}
