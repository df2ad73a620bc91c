import {z} from 'zod';

import {jsonObjectSchema} from '@chancery/protocol/room_api';

/** Parses a JSON object whose keys the sender chooses into a `Map`, where a key such as `__proto__` is not special. */
export function createMapSchema<Value>(keySchema: z.ZodType<string>, valueSchema: z.ZodType<Value>): z.ZodType<Map<string, Value>> {
    return jsonObjectSchema.transform((value) => new Map<unknown, unknown>(Object.entries(value))).pipe(z.map(keySchema, valueSchema));
}
