import {EventType} from '@chancery/protocol/events';
import {CLIENT_API_PATH} from '@client/http';

import type {RestClient} from './client';
import type {ReceiptTypeName} from '@chancery/protocol/read_state';

/** Moves the fully read marker too, at which other Matrix apps open the room. */
export async function postReceipt(client: RestClient, roomId: string, type: ReceiptTypeName, eventId: string): Promise<void> {
    const path = `${CLIENT_API_PATH}/rooms/${encodeURIComponent(roomId)}/read_markers`;
    await client.request('POST', path, {[type]: eventId, [EventType.FullyRead]: eventId});
}

export async function putTyping(client: RestClient, roomId: string, userId: string, body: {typing: boolean; timeout: number}) {
    await client.request('PUT', `${CLIENT_API_PATH}/rooms/${encodeURIComponent(roomId)}/typing/${encodeURIComponent(userId)}`, body);
}
