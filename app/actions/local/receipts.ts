import {runAction} from '@actions/run_action';
import {ReceiptType} from '@chancery/protocol/read_state';
import {storeLocalReceipt} from '@database/writers/receipts';
import {readPreference} from '@queries/preferences';
import {findReceiptTarget} from '@queries/receipts';

import {setPreference} from './preferences';

import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

/** Without `seenEventId`, the receipt covers the whole room and is private, because the person has not seen the messages. */
function queueReceipt({account: {userId}, database}: SessionContext, roomId: string, seenEventId?: string): Promise<ActionResult> {
    return runAction(() => database.write(async (transaction) => {
        const isPrivate = seenEventId === undefined || await readPreference(transaction, 'hasPrivateReceipts');
        const type = isPrivate ? ReceiptType.Private : ReceiptType.Public;
        const eventId = await findReceiptTarget(transaction, {roomId, userId, type, eventId: seenEventId});
        if (eventId !== undefined) {
            await storeLocalReceipt(transaction, {room_id: roomId, user_id: userId, type, event_id: eventId});
        }
    }));
}

/** Records that the person has seen the room up to `eventId`. Receipts never move backwards. */
export function markEventSeen(session: SessionContext, roomId: string, eventId: string): Promise<ActionResult> {
    return queueReceipt(session, roomId, eventId);
}

export async function markRoomRead(session: SessionContext, roomId: string): Promise<ActionResult> {
    const result = await queueReceipt(session, roomId);
    return result.error ? result : setPreference(session, 'isMarkedUnread', false, roomId);
}
