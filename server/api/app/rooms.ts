import {z} from 'zod';

import {countParameterSchema, roomParamsSchema, tokenParameterSchema} from '#api/query_schemas';
import {defineRoute} from '#api/route';
import {MAX_ROOM_OPTIONS_BYTES} from '#rooms/creation/initial_state';
import {formatFailedInvites} from '#rooms/creation/room_creator';
import {DIRECT_ROOM_FIELD} from '#rooms/room_list';
import {EventType, MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {createRoomBodySchema, identifierSchema, sendEventBodySchema} from '@chancery/protocol/room_api';

import type {RoomOptions} from '#rooms/creation/initial_state';
import type {CreateRoomResponse, RoomHistoryResponse, RoomListResponse, SendEventResponse} from '@chancery/protocol/room_api';

const DEFAULT_HISTORY_PAGE_SIZE = 50;

function toRoomOptions(body: z.output<typeof createRoomBodySchema>): RoomOptions {
    const {name, topic, visibility, encrypted, federate, isDirect, invitees} = body;
    const isPublic = visibility === 'public';
    return {
        name,
        topic,
        visibility,
        preset: isDirect && !isPublic ? 'trusted_private_chat' : undefined,
        invite: invitees,
        is_direct: isDirect,
        creation_content: {'m.federate': federate ?? !isPublic, ...isDirect && {[DIRECT_ROOM_FIELD]: true}},
        initial_state: encrypted ? [{type: EventType.Encryption, state_key: '', content: {algorithm: MEGOLM_ALGORITHM}}] : [],
    };
}

export const APP_ROOM_ROUTES = [
    defineRoute({
        method: 'GET',
        path: '/rooms',
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        handler: async ({services, session}): Promise<RoomListResponse> => ({rooms: await services.rooms.list.listRooms(session.userId)}),
    }),
    defineRoute({
        method: 'POST',
        path: '/rooms',
        auth: 'user',
        rateLimit: 'createRoom',
        maxBodyBytes: MAX_ROOM_OPTIONS_BYTES,
        body: createRoomBodySchema,
        async handler({services, session, body}): Promise<CreateRoomResponse> {
            const {roomId, failedInvites} = await services.rooms.creator.createRoom(session.userId, toRoomOptions(body));
            return {roomId, failedInvites: formatFailedInvites(failedInvites)};
        },
    }),
    defineRoute({
        method: 'GET',
        path: '/rooms/:roomId/history',
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'read',
        params: roomParamsSchema,
        query: z.object({from: tokenParameterSchema, limit: countParameterSchema.default(DEFAULT_HISTORY_PAGE_SIZE)}),
        async handler({services, session, params, query}): Promise<RoomHistoryResponse> {
            const filter = {lazy_load_members: true};
            const {events, members, end} = await services.rooms.history.getPage(session, params.roomId, {...query, direction: 'b', filter});
            return {events, members, nextToken: end};
        },
    }),
    defineRoute({
        method: 'PUT',
        path: '/rooms/:roomId/events/:txnId',
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'send',
        isHotPath: true,
        params: roomParamsSchema.extend({txnId: identifierSchema}),
        body: sendEventBodySchema,
        async handler({services, session, params, body}): Promise<SendEventResponse> {
            return {eventId: await services.rooms.sender.sendEvent(session, {...params, ...body})};
        },
    }),
];
