import {z} from 'zod';

import {jsonObjectSchema} from '@chancery/protocol/room_api';

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

/** Omits the items that do not match, so that one malformed item never fails a response. A missing array is empty. */
export function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>) {
    return z.array(z.unknown()).default([]).catch([]).transform((items) => items.flatMap((item) => {
        const result = itemSchema.safeParse(item);
        return result.success ? [result.data] : [];
    }));
}

const optionalStringSchema = z.string().optional().catch(undefined);
const optionalObjectSchema = jsonObjectSchema.optional().catch(undefined);

export const basicEventSchema = z.object({type: z.string(), content: jsonObjectSchema.catch({})});
export const toDeviceEventSchema = basicEventSchema.extend({sender: z.string()});

/** Also matches the stripped state of an invite, which has no event IDs. */
export const stateEventSchema = toDeviceEventSchema.extend({
    state_key: z.string(),
    event_id: optionalStringSchema,
    origin_server_ts: z.int().min(0).max(MAX_TIMESTAMP).optional().catch(undefined),
});

export const timelineEventSchema = toDeviceEventSchema.extend({
    event_id: z.string(),

    // The sending server chooses this value, and formatting a date outside the range of `Date` throws.
    origin_server_ts: z.int().min(0).max(MAX_TIMESTAMP).catch(() => Date.now()),
    state_key: optionalStringSchema,
    redacts: optionalStringSchema,
    unsigned: z.object({
        'app.chancery.redacted_rel_type': optionalStringSchema,
        age: z.int().optional().catch(undefined),
        prev_content: optionalObjectSchema,
        redacted_because: optionalObjectSchema,
        transaction_id: optionalStringSchema,
    }).optional().catch(undefined),
});

export type StateEvent = z.infer<typeof stateEventSchema>;
export type TimelineEvent = z.infer<typeof timelineEventSchema>;
