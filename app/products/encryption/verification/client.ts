import {z} from 'zod';

import {parseResponse} from '@client/http';

import type {BasicEvent} from '@chancery/protocol/events';
import type {RestClient} from '@client/rest/client';

const sendResponseSchema = z.object({eventId: z.string()});

/** Bypasses the send queue and room encryption. Resolves with the event ID. */
export async function sendUnencryptedEvent(client: RestClient, roomId: string, txnId: string, event: BasicEvent): Promise<string> {
    const response = await client.request('PUT', `/rooms/${encodeURIComponent(roomId)}/events/${txnId}`, event);
    return parseResponse(sendResponseSchema, response).eventId;
}
