import {z} from 'zod';

import {eventIdSchema} from '#rooms/protocol/event_format';
import {roomIdSchema} from '@chancery/protocol/room_api';

export const eventParamsSchema = z.object({roomId: roomIdSchema, eventId: eventIdSchema});

/** For a query parameter that may be absent, given once or repeated. */
export function createListParameterSchema(itemSchema: z.ZodType<string>) {
    return z.preprocess((value) => [value ?? []].flat(), z.array(itemSchema)).default([]);
}
