import {z} from 'zod';

import {createMapSchema} from '#utils/map_schema';
import {MAX_IDENTIFIER_BYTES} from '@chancery/protocol/limits';

const MAX_LISTS = 20;
const MAX_RANGES = 10;
const MAX_SUBSCRIPTIONS = 1_000;
const MAX_STATE_PATTERNS = 100;
const MAX_FILTER_VALUES = 100;

const nameSchema = z.string().max(MAX_IDENTIFIER_BYTES);
const indexSchema = z.int().min(0);
const tagListSchema = z.array(nameSchema).max(MAX_FILTER_VALUES).nullish();
const roomTypeListSchema = z.array(nameSchema.nullable()).max(MAX_FILTER_VALUES).nullish();
const rangeSchema = z.tuple([indexSchema, indexSchema]).refine(([start, end]) => start <= end, 'Expected a start that is at most the end');

const roomConfigSchema = z.object({
    timeline_limit: indexSchema,
    required_state: z.array(z.tuple([nameSchema, nameSchema])).max(MAX_STATE_PATTERNS).default([]),
});

const listFilterSchema = z.object({
    is_dm: z.boolean().nullish(),
    is_encrypted: z.boolean().nullish(),
    is_invite: z.boolean().nullish(),
    room_types: roomTypeListSchema,
    not_room_types: roomTypeListSchema,
    tags: tagListSchema,
    not_tags: tagListSchema,
    spaces: z.array(nameSchema).max(0, 'The spaces filter is not supported').nullish(),
});

const listSchema = roomConfigSchema.extend({ranges: z.array(rangeSchema).max(MAX_RANGES).nullish(), filters: listFilterSchema.nullish()});

const extensionSchema = z.object({enabled: z.boolean().nullish()});
const roomExtensionSchema = extensionSchema.extend({
    lists: z.array(nameSchema).max(MAX_LISTS).nullish(),
    rooms: z.array(nameSchema).max(MAX_SUBSCRIPTIONS).nullish(),
});

function createBoundedMapSchema<Value>(valueSchema: z.ZodType<Value>, maxSize: number) {
    return createMapSchema(nameSchema, valueSchema).refine(({size}) => size <= maxSize, `Expected at most ${maxSize} entries`).nullish();
}

export const slidingSyncBodySchema = z.object({
    conn_id: nameSchema.nullish(),
    lists: createBoundedMapSchema(listSchema, MAX_LISTS),
    room_subscriptions: createBoundedMapSchema(roomConfigSchema, MAX_SUBSCRIPTIONS),
    extensions: z.object({
        to_device: extensionSchema.extend({since: nameSchema.nullish(), limit: z.int().min(1).optional()}).nullish(),
        e2ee: extensionSchema.nullish(),
        account_data: roomExtensionSchema.nullish(),
        receipts: roomExtensionSchema.nullish(),
        typing: roomExtensionSchema.nullish(),
    }).nullish(),
});

export type SlidingSyncBody = z.infer<typeof slidingSyncBodySchema>;
export type RoomConfig = z.infer<typeof roomConfigSchema>;
export type ListFilter = z.infer<typeof listFilterSchema>;
