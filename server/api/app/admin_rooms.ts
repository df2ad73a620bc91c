import {roomParamsSchema} from '#api/query_schemas';
import {getRoomDetails, listRoomMembers, listRooms} from '#organisation/room_queries';
import {powerLevelBodySchema} from '@chancery/protocol/admin_api';
import {userIdSchema} from '@chancery/protocol/room_api';

import {defineAdminRoute, pageQuerySchema} from './admin_route.ts';

const memberParamsSchema = roomParamsSchema.extend({userId: userIdSchema});

export const ADMIN_ROOM_ROUTES = [
    defineAdminRoute({
        method: 'GET',
        path: '/admin/rooms',
        query: pageQuerySchema,
        handler: ({services, query}) => listRooms(services, query),
    }),
    defineAdminRoute({
        method: 'GET',
        path: '/admin/rooms/:roomId',
        params: roomParamsSchema,
        handler: ({services, params}) => getRoomDetails(services, params.roomId),
    }),
    defineAdminRoute({
        method: 'GET',
        path: '/admin/rooms/:roomId/members',
        params: roomParamsSchema,
        query: pageQuerySchema,
        handler: ({services, params, query}) => listRoomMembers(services, params.roomId, query),
    }),
    defineAdminRoute({
        method: 'PUT',
        path: '/admin/rooms/:roomId/members/:userId/power-level',
        params: memberParamsSchema,
        body: powerLevelBodySchema,
        handler: ({services, actor, params, body}) => services.roomAdministration.setPowerLevel(actor, params, body.powerLevel),
    }),
    defineAdminRoute({
        method: 'DELETE',
        path: '/admin/rooms/:roomId/members/:userId',
        params: memberParamsSchema,
        handler: ({services, actor, params}) => services.roomAdministration.removeMember(actor, params),
    }),
    defineAdminRoute({
        method: 'POST',
        path: '/admin/rooms/:roomId/shutdown',
        params: roomParamsSchema,
        handler: ({services, actor, params}) => services.roomAdministration.shutDownRoom(actor, params.roomId),
    }),
];
