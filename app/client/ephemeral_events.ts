import {z} from 'zod';

import {EventType, isJsonObject} from '@chancery/protocol/events';
import {NO_THREAD_ID, ReceiptType} from '@chancery/protocol/read_state';
import {userIdSchema} from '@chancery/protocol/room_api';

import {createLenientArraySchema, timelineEventSchema} from './schemas';

import type {BasicEvent} from '@chancery/protocol/events';

const userIdsSchema = createLenientArraySchema(userIdSchema);
const receiptsSchema = createLenientArraySchema(z.object({
    eventId: z.string(),
    type: z.enum(ReceiptType),
    userId: userIdSchema,
    data: z.object({ts: timelineEventSchema.shape.origin_server_ts, thread_id: z.string().default(NO_THREAD_ID)}),
}));

export type Receipt = z.infer<typeof receiptsSchema>[number];

function listEntries(value: unknown): Array<[string, unknown]> {
    return isJsonObject(value) ? Object.entries(value) : [];
}

export function parseReceipts(events: BasicEvent[]): Receipt[] {
    const entries = events.filter(({type}) => type === EventType.Receipt).flatMap(({content}) => Object.entries(content));
    return receiptsSchema.parse(entries.flatMap(([eventId, receiptsByType]) => (
        listEntries(receiptsByType).flatMap(([type, users]) => listEntries(users).map(([userId, data]) => ({eventId, type, userId, data})))
    )));
}

/** Returns undefined if `events` do not change who is typing. */
export function parseTypingUserIds(events: BasicEvent[]): string[] | undefined {
    const event = events.findLast(({type}) => type === EventType.Typing);
    return event && userIdsSchema.parse(event.content.user_ids);
}
