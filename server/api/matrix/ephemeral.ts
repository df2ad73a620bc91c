import {z} from 'zod';

import {roomParamsSchema} from '#api/query_schemas';
import {CLIENT_V3, defineRoute} from '#api/route';
import {EventType} from '@chancery/protocol/events';
import {ReceiptType} from '@chancery/protocol/read_state';
import {identifierSchema, userIdSchema} from '@chancery/protocol/room_api';

import {assertOwnUser} from './own_user.ts';

const ROOM_PATH = `${CLIENT_V3}/rooms/:roomId`;

const readMarkersSchema = z.object({
    [EventType.FullyRead]: identifierSchema.optional(),
    [ReceiptType.Public]: identifierSchema.optional(),
    [ReceiptType.Private]: identifierSchema.optional(),
});

export const EPHEMERAL_ROUTES = [
    defineRoute({
        method: 'POST',
        path: `${ROOM_PATH}/receipt/:type/:eventId`,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'write',
        params: roomParamsSchema.extend({type: readMarkersSchema.keyof(), eventId: identifierSchema}),
        body: z.object({thread_id: identifierSchema.optional()}).prefault({}),
        async handler({services, session, params, body}) {
            await services.receipts.setReadMarkers(session.userId, params.roomId, {[params.type]: params.eventId}, body.thread_id);
            return {};
        },
    }),
    defineRoute({
        method: 'POST',
        path: `${ROOM_PATH}/read_markers`,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'write',
        params: roomParamsSchema,
        body: readMarkersSchema,
        async handler({services, session, params, body}) {
            await services.receipts.setReadMarkers(session.userId, params.roomId, body);
            return {};
        },
    }),
    defineRoute({
        method: 'PUT',
        path: `${ROOM_PATH}/typing/:userId`,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'write',
        params: roomParamsSchema.extend({userId: userIdSchema}),
        body: z.object({typing: z.boolean(), timeout: z.int().min(0).optional()}),
        async handler({services, session, params, body}) {
            assertOwnUser(session, params.userId);
            await services.typing.setTyping({...params, isTyping: body.typing, timeoutMs: body.timeout});
            return {};
        },
    }),
];
