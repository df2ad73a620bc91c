import {z} from 'zod';

import {countParameterSchema, roomParamsSchema, tokenParameterSchema} from '#api/query_schemas';
import {defineRoute} from '#api/route';

import {roomAddressParamsSchema, serverListSchema} from './room_membership.ts';

/** Clients that predate Matrix 1.15 use the unstable paths. */
const SUMMARY_PATHS = [
    '/_matrix/client/v1/room_summary/:roomIdOrAlias',
    '/_matrix/client/unstable/im.nheko.summary/summary/:roomIdOrAlias',
    '/_matrix/client/unstable/im.nheko.summary/rooms/:roomIdOrAlias/summary',
];

export const ROOM_PREVIEW_ROUTES = [
    ...SUMMARY_PATHS.map((path) => defineRoute({
        method: 'GET',
        path,
        auth: 'user',
        rateLimit: 'search',
        params: roomAddressParamsSchema,
        query: z.object({via: serverListSchema}),
        async handler({services: {rooms}, session, params, query}) {
            const {roomId, servers} = await rooms.aliases.resolveAddress(params.roomIdOrAlias, query.via);
            return rooms.hierarchy.getSummary(session.userId, roomId, servers);
        },
    })),
    defineRoute({
        method: 'GET',
        path: '/_matrix/client/v1/rooms/:roomId/hierarchy',
        auth: 'user',
        rateLimit: 'search',
        params: roomParamsSchema,
        query: z.object({
            suggested_only: z.stringbool().default(false),
            max_depth: countParameterSchema.optional(),
            limit: countParameterSchema.pipe(z.number().min(1)).optional(),
            from: tokenParameterSchema,
        }),
        async handler({services, session, params, query: {suggested_only: isSuggestedOnly, max_depth: maxDepth, limit, from}}) {
            const page = await services.rooms.hierarchy.getPage(session.userId, params.roomId, {isSuggestedOnly, maxDepth, limit, from});
            return {rooms: page.rooms, next_batch: page.nextToken};
        },
    }),
];
