import {z} from 'zod';

import {roomParamsSchema} from '#api/query_schemas';
import {identifierSchema} from '@chancery/protocol/room_api';

import {defineAdminRoute} from './admin_route.ts';

const ROOM_GROUPS_PATH = '/admin/rooms/:roomId/groups';

const linkParamsSchema = roomParamsSchema.extend({groupId: identifierSchema});

export const ADMIN_GROUP_ROUTES = [
    defineAdminRoute({
        method: 'GET',
        path: '/admin/groups',
        query: z.object({search: z.string().trim().default('')}),
        handler: async ({services, query}) => ({groups: await services.roomGroups.searchGroups(query.search)}),
    }),
    defineAdminRoute({
        method: 'GET',
        path: ROOM_GROUPS_PATH,
        params: roomParamsSchema,
        handler: ({services, params}) => services.roomGroups.listLinkedGroups(params.roomId),
    }),
    defineAdminRoute({
        method: 'PUT',
        path: `${ROOM_GROUPS_PATH}/:groupId`,
        params: linkParamsSchema,
        handler: ({services, actor, params}) => services.roomGroups.linkGroup(actor, params),
    }),
    defineAdminRoute({
        method: 'DELETE',
        path: `${ROOM_GROUPS_PATH}/:groupId`,
        params: linkParamsSchema,
        handler: ({services, actor, params}) => services.roomGroups.unlinkGroup(actor, params),
    }),
];
