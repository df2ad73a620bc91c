import {z} from 'zod';

import {countParameterSchema, roomParamsSchema, tokenParameterSchema} from '#api/query_schemas';
import {CLIENT_V3, defineRoute} from '#api/route';
import {parseServerName} from '@chancery/protocol/identifiers';
import {MAX_ROOM_NAME_LENGTH} from '@chancery/protocol/limits';
import {roomAliasSchema, roomIdSchema} from '@chancery/protocol/room_api';

import type {PublicRoomsQuery} from '#rooms/room_federation';

const MAX_ROOM_TYPES = 20;
const ALIAS_PATH = `${CLIENT_V3}/directory/room/:alias`;
const VISIBILITY_PATH = `${CLIENT_V3}/directory/list/room/:roomId`;

const aliasParamsSchema = z.object({alias: roomAliasSchema});
const serverQuerySchema = z.object({server: z.string().refine((name) => parseServerName(name), 'Expected a server name').optional()});

export const publicRoomsBodySchema = z.object({
    limit: z.int().min(0).optional(),
    since: tokenParameterSchema,
    filter: z.object({
        generic_search_term: z.string().max(MAX_ROOM_NAME_LENGTH).nullish(),
        room_types: z.array(z.string().nullable()).max(MAX_ROOM_TYPES).optional(),
    }).nullish(),
}).prefault({}).transform(({limit, since, filter}): PublicRoomsQuery => (
    {limit, since, searchTerm: filter?.generic_search_term ?? undefined, roomTypes: filter?.room_types}
));

export const ROOM_DIRECTORY_ROUTES = [
    defineRoute({
        method: 'PUT',
        path: ALIAS_PATH,
        auth: 'user',
        rateLimit: 'write',
        params: aliasParamsSchema,
        body: z.object({room_id: roomIdSchema}),
        async handler({services, session, params, body}) {
            await services.rooms.aliases.createAlias(session.userId, params.alias, body.room_id);
            return {};
        },
    }),
    defineRoute({
        method: 'GET',
        path: ALIAS_PATH,
        auth: 'none',
        rateLimit: 'anonymous',
        params: aliasParamsSchema,
        async handler({services, params}) {
            const {roomId, servers} = await services.rooms.aliases.resolveAlias(params.alias);
            return {room_id: roomId, servers};
        },
    }),
    defineRoute({
        method: 'DELETE',
        path: ALIAS_PATH,
        auth: 'user',
        rateLimit: 'write',
        params: aliasParamsSchema,
        async handler({services, session, params}) {
            await services.rooms.aliases.deleteAlias(session, params.alias);
            return {};
        },
    }),
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/rooms/:roomId/aliases`,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'read',
        params: roomParamsSchema,
        async handler({services, session, params}) {
            return {aliases: await services.rooms.aliases.listAliases(session.userId, params.roomId)};
        },
    }),
    defineRoute({
        method: 'GET',
        path: VISIBILITY_PATH,
        auth: 'none',
        rateLimit: 'anonymous',
        params: roomParamsSchema,
        async handler({services, params}) {
            return {visibility: await services.rooms.directory.isPublished(params.roomId) ? 'public' : 'private'};
        },
    }),
    defineRoute({
        method: 'PUT',
        path: VISIBILITY_PATH,
        auth: 'user',
        rateLimit: 'write',
        params: roomParamsSchema,
        body: z.object({visibility: z.enum(['public', 'private']).default('public')}),
        async handler({services, session, params, body}) {
            await services.rooms.directory.setPublished(session, params.roomId, body.visibility === 'public');
            return {};
        },
    }),

    // Matrix lets this list be read without a token, but here it is internal to the organisation.
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/publicRooms`,
        auth: 'user',
        rateLimit: 'search',
        query: serverQuerySchema.extend({limit: countParameterSchema.optional(), since: tokenParameterSchema}),
        handler: ({services, query: {server, ...query}}) => services.rooms.directory.listRooms(query, server),
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/publicRooms`,
        auth: 'user',
        rateLimit: 'search',
        query: serverQuerySchema,
        body: publicRoomsBodySchema,
        handler: ({services, query, body}) => services.rooms.directory.listRooms(body, query.server),
    }),
];
