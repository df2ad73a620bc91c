import {z} from 'zod';

import {roomParamsSchema} from '#api/query_schemas';
import {defineRoute} from '#api/route';
import {toConsoleActor} from '#organisation/audit_log';
import {identifierSchema} from '@chancery/protocol/room_api';

const ROOM_GROUPS_PATH = '/admin/rooms/:roomId/groups';

const linkParamsSchema = roomParamsSchema.extend({groupId: identifierSchema});

export const ADMIN_GROUP_ROUTES = [
    defineRoute({
        method: 'GET',
        path: '/admin/groups',
        auth: 'admin',
        rateLimit: 'admin',
        query: z.object({search: z.string().trim().default('')}),
        handler: async ({services, query}) => ({groups: await services.roomGroups.searchGroups(query.search)}),
    }),
    defineRoute({
        method: 'GET',
        path: ROOM_GROUPS_PATH,
        auth: 'admin',
        rateLimit: 'admin',
        params: roomParamsSchema,
        handler: ({services, params}) => services.roomGroups.listLinkedGroups(params.roomId),
    }),
    defineRoute({
        method: 'PUT',
        path: `${ROOM_GROUPS_PATH}/:groupId`,
        auth: 'admin',
        rateLimit: 'admin',
        params: linkParamsSchema,
        async handler({services, session, params}) {
            await services.roomGroups.linkGroup(toConsoleActor(session), params);
            return {};
        },
    }),
    defineRoute({
        method: 'DELETE',
        path: `${ROOM_GROUPS_PATH}/:groupId`,
        auth: 'admin',
        rateLimit: 'admin',
        params: linkParamsSchema,
        async handler({services, session, params}) {
            await services.roomGroups.unlinkGroup(toConsoleActor(session), params);
            return {};
        },
    }),
];
