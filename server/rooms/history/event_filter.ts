import {z} from 'zod';

import {MAX_IDENTIFIER_BYTES} from '@chancery/protocol/limits';

import type {JsonObject} from '@chancery/protocol/events';

const MAX_TYPE_PATTERNS = 100;
const MAX_FILTER_IDS = 1_000;

const filterValueSchema = z.string().max(MAX_IDENTIFIER_BYTES);
const typeListSchema = z.array(filterValueSchema).max(MAX_TYPE_PATTERNS).nullish();
const idListSchema = z.array(filterValueSchema).max(MAX_FILTER_IDS).nullish();

export const roomSelectionSchema = z.object({rooms: idListSchema, not_rooms: idListSchema});

export const eventFilterSchema = roomSelectionSchema.extend({
    limit: z.int().min(0).optional(),
    types: typeListSchema,
    not_types: typeListSchema,
    senders: idListSchema,
    not_senders: idListSchema,
    contains_url: z.boolean().nullish(),
    lazy_load_members: z.boolean().optional(),
});

export type EventFilter = z.infer<typeof eventFilterSchema>;

/** `*` matches any sequence of characters. The match is greedy from the left, so it never backtracks. */
function matchesTypePattern(pattern: string, type: string): boolean {
    if (!pattern.includes('*')) {
        return pattern === type;
    }

    const [prefix = '', ...parts] = pattern.split('*');
    const suffix = parts.pop() ?? '';
    let index = prefix.length;
    for (const part of parts) {
        const partIndex = type.indexOf(part, index);
        if (partIndex === -1) {
            return false;
        }
        index = partIndex + part.length;
    }
    return type.startsWith(prefix) && type.slice(index).endsWith(suffix);
}

export function matchesRoom(filter: z.infer<typeof roomSelectionSchema>, roomId: string): boolean {
    return !filter.not_rooms?.includes(roomId) && (filter.rooms?.includes(roomId) ?? true);
}

export function matchesEvent(filter: EventFilter, event: {type: string; content: JsonObject; sender?: string}, roomId?: string): boolean {
    const {type, content, sender = ''} = event;
    const matchesType = (pattern: string) => matchesTypePattern(pattern, type);
    return (roomId === undefined || matchesRoom(filter, roomId)) &&
        !filter.not_types?.some(matchesType) && (filter.types?.some(matchesType) ?? true) &&
        !filter.not_senders?.includes(sender) && (filter.senders?.includes(sender) ?? true) &&
        (typeof filter.contains_url !== 'boolean' || filter.contains_url === (typeof content.url === 'string'));
}
