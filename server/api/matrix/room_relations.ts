import {z} from 'zod';

import {countParameterSchema, jsonParameterSchema, roomParamsSchema, tokenParameterSchema} from '#api/query_schemas';
import {CLIENT_V3, defineRoute} from '#api/route';
import {eventFilterSchema} from '#rooms/history/event_filter';
import {parseOpaqueId} from '@chancery/protocol/identifiers';
import {MAX_HISTORY_PAGE_SIZE} from '@chancery/protocol/limits';

const DEFAULT_CONTEXT_SIZE = 10;
const DEFAULT_RELATIONS_PAGE_SIZE = 50;
const RECURSION_DEPTH = 3;

const opaqueIdSchema = z.string().refine((value) => parseOpaqueId(value) !== undefined, 'Expected 1 to 255 printable ASCII characters');
const eventParamsSchema = roomParamsSchema.extend({eventId: opaqueIdSchema});
const pageSizeSchema = countParameterSchema.pipe(z.number().min(1)).default(DEFAULT_RELATIONS_PAGE_SIZE);

export const ROOM_RELATION_ROUTES = [
    defineRoute({
        method: 'GET',
        path: '/_matrix/client/v1/rooms/:roomId/relations/:eventId{/:relType{/:eventType}}',
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'read',
        params: eventParamsSchema.extend({relType: opaqueIdSchema.optional(), eventType: opaqueIdSchema.optional()}),
        query: z.object({
            dir: z.enum(['b', 'f']).default('b'),
            from: tokenParameterSchema,
            to: tokenParameterSchema,
            limit: pageSizeSchema,
            recurse: z.stringbool().optional(),
        }),
        async handler({services, session, params, query: {dir, from, to, limit, recurse}}) {
            const maxDepth = recurse ? RECURSION_DEPTH : 1;
            const page = await services.rooms.relations.getPage(session, params, {direction: dir, from, to, limit, maxDepth});
            const recursionDepth = recurse === undefined ? undefined : maxDepth;
            const chunk = await services.rooms.reader.prepareEvents(session, params.roomId, page.events);
            return {chunk, next_batch: page.nextToken, prev_batch: from, recursion_depth: recursionDepth};
        },
    }),
    defineRoute({
        method: 'GET',
        path: '/_matrix/client/v1/rooms/:roomId/threads',
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'read',
        params: roomParamsSchema,
        query: z.object({
            include: z.enum(['all', 'participated']).default('all'),
            from: tokenParameterSchema,
            limit: pageSizeSchema,
        }),
        async handler({services, session, params, query}) {
            const page = await services.rooms.threads.getPage(session, params.roomId, query);
            return {chunk: page.events, next_batch: page.nextToken};
        },
    }),
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/rooms/:roomId/context/:eventId`,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'read',
        params: eventParamsSchema,
        query: z.object({
            limit: countParameterSchema.default(DEFAULT_CONTEXT_SIZE),
            filter: jsonParameterSchema.pipe(eventFilterSchema).default({}),
        }),
        handler({services, session, params, query: {limit, filter}}) {
            const halfLimit = Math.min(limit, MAX_HISTORY_PAGE_SIZE) / 2;
            const limits = {beforeLimit: Math.floor(halfLimit), afterLimit: Math.ceil(halfLimit)};
            return services.rooms.context.getContext(session, {...params, ...limits, filter});
        },
    }),
];
