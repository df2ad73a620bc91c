import {z} from 'zod';

import {publicRoomsBodySchema} from '#api/matrix/room_directory';
import {countParameterSchema, roomParamsSchema, tokenParameterSchema} from '#api/query_schemas';
import {readHierarchy} from '#federation/rooms/hierarchy_reader';
import {FEDERATION_V1} from '#federation/transport/client';
import {roomAliasSchema, userIdSchema} from '@chancery/protocol/room_api';

import {defineFederationRoute} from './route.ts';

export const QUERY_ROUTES = [
    defineFederationRoute({
        method: 'GET',
        path: `${FEDERATION_V1}/query/directory`,
        query: z.object({room_alias: roomAliasSchema}),
        async handler({services, query}) {
            const {roomId, servers} = await services.rooms.aliases.resolveLocalAlias(query.room_alias);
            return {room_id: roomId, servers};
        },
    }),
    defineFederationRoute({
        method: 'GET',
        path: `${FEDERATION_V1}/query/profile`,
        query: z.object({user_id: userIdSchema, field: z.string().optional()}),
        async handler({services, query}) {
            const profile = await services.profiles.getLocalProfile(query.user_id);
            return Object.fromEntries(Object.entries(profile).filter(([field]) => query.field === undefined || field === query.field));
        },
    }),
    defineFederationRoute({
        method: 'GET',
        path: `${FEDERATION_V1}/publicRooms`,
        query: z.object({limit: countParameterSchema.optional(), since: tokenParameterSchema}),
        handler: ({services, query}) => services.rooms.directory.listLocalRooms(query, {isFederatedOnly: true}),
    }),
    defineFederationRoute({
        method: 'POST',
        path: `${FEDERATION_V1}/publicRooms`,
        body: publicRoomsBodySchema,
        handler: ({services, body}) => services.rooms.directory.listLocalRooms(body, {isFederatedOnly: true}),
    }),
    defineFederationRoute({
        method: 'GET',
        path: `${FEDERATION_V1}/hierarchy/:roomId`,
        params: roomParamsSchema,
        query: z.object({suggested_only: z.stringbool().default(false)}),
        handler: ({services, origin, params, query}) => (
            readHierarchy(services.graph, params.roomId, {origin, isSuggestedOnly: query.suggested_only})
        ),
    }),
];
