import {EventType} from '@chancery/protocol/events';
import {MAX_SHOWN_PINS} from '@constants/timeline';
import {readStateContent} from '@database/room_state';
import {hasMessageId} from '@utils/message_id';
import {applyPinChange, parsePinnedIds, PIN_CHANGE_TYPE} from '@utils/pins';

import {DatabaseQuery, reuseEqualItems, reuseIfEqual} from './live_query';
import {MESSAGE_TABLES, readMessages} from './messages';

import type {Reader} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';
import type {MessageItem} from '@typings/timeline';
import type {PinChange} from '@utils/pins';

export type Pin = {

    /** The message ID. */
    key: string;

    /** Unset while the device does not have the message. */
    message?: MessageItem;
};

async function readPinnedIds(reader: Reader, roomId: string): Promise<string[]> {
    const syncedIds = parsePinnedIds(await readStateContent(reader, roomId, EventType.PinnedEvents));
    const sql = "SELECT content FROM send_queue WHERE room_id = ? AND type = ? AND state != 'failed' ORDER BY sequence";
    const rows = await reader.query<{content: string}>(sql, roomId, PIN_CHANGE_TYPE);
    return rows.map((row) => JSON.parse(row.content) as PinChange).reduce(applyPinChange, syncedIds);
}

/** All pinned message IDs, with the queued changes applied. */
export function observePinnedIds(session: SessionContext, roomId: string): LiveQuery<string[]> {
    return new DatabaseQuery<string[]>(session, {
        tables: ['room_state', 'send_queue'],
        roomId,
        load: async (reader, previous) => reuseIfEqual(previous, await readPinnedIds(reader, roomId)),
    });
}

/** The latest pins first, without those whose message has been deleted. */
export function observePins(session: SessionContext, roomId: string): LiveQuery<Pin[]> {
    return new DatabaseQuery<Pin[]>(session, {
        tables: ['room_state', ...MESSAGE_TABLES],
        roomId,
        load: async (reader, previous) => {
            const messageIds = (await readPinnedIds(reader, roomId)).slice(-MAX_SHOWN_PINS).reverse();
            const messages = await readMessages(reader, session.account.userId, roomId, messageIds);
            const pins = messageIds.map((key) => ({key, message: messages.find((message) => hasMessageId(message, key))}));
            return reuseEqualItems<Pin>(previous, pins.filter(({message}) => message?.content.kind !== 'redacted'));
        },
    });
}
