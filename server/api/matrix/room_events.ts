import {z} from 'zod';

import {countParameterSchema, jsonParameterSchema, roomParamsSchema, tokenParameterSchema} from '#api/query_schemas';
import {CLIENT_V3, defineRoute} from '#api/route';
import {eventFilterSchema} from '#rooms/history/event_filter';
import {EventType} from '@chancery/protocol/events';
import {identifierSchema, jsonObjectSchema} from '@chancery/protocol/room_api';

const DEFAULT_PAGE_SIZE = 10;
const ROOM_PATH = `${CLIENT_V3}/rooms/:roomId`;
const STATE_EVENT_PATH = `${ROOM_PATH}/state/:type{/:stateKey}`;

const stateParamsSchema = roomParamsSchema.extend({type: identifierSchema, stateKey: z.string().default('')});

export const ROOM_EVENT_ROUTES = [
    defineRoute({
        method: 'PUT',
        path: `${ROOM_PATH}/send/:type/:txnId`,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'send',
        isHotPath: true,
        params: roomParamsSchema.extend({type: identifierSchema, txnId: identifierSchema}),
        body: jsonObjectSchema,
        async handler({services, session, params, body}) {
            return {event_id: await services.rooms.sender.sendEvent(session, {...params, content: body})};
        },
    }),
    defineRoute({
        method: 'PUT',
        path: `${ROOM_PATH}/redact/:eventId/:txnId`,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'send',
        params: roomParamsSchema.extend({eventId: identifierSchema, txnId: identifierSchema}),
        body: z.object({reason: z.string().optional()}).prefault({}),
        async handler({services, session, params: {roomId, eventId, txnId}, body}) {
            const request = {roomId, txnId, type: EventType.Redaction, content: {...body, redacts: eventId}};
            return {event_id: await services.rooms.sender.sendEvent(session, request)};
        },
    }),
    defineRoute({
        method: 'PUT',
        path: STATE_EVENT_PATH,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'send',
        params: stateParamsSchema,
        body: jsonObjectSchema,
        async handler({services, session, params, body}) {
            return {event_id: await services.rooms.sender.sendStateEvent(session.userId, {...params, content: body})};
        },
    }),
    defineRoute({
        method: 'GET',
        path: STATE_EVENT_PATH,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'read',
        params: stateParamsSchema,
        query: z.object({format: z.enum(['content', 'event']).default('content')}),
        async handler({services, session, params: {roomId, type, stateKey}, query}) {
            const event = await services.rooms.reader.getStateEvent(session, roomId, type, stateKey);
            return query.format === 'event' ? event : event.content;
        },
    }),
    defineRoute({
        method: 'GET',
        path: `${ROOM_PATH}/state`,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'read',
        params: roomParamsSchema,
        handler: ({services, session, params}) => services.rooms.reader.listState(session, params.roomId),
    }),
    defineRoute({
        method: 'GET',
        path: `${ROOM_PATH}/event/:eventId`,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'read',
        params: roomParamsSchema.extend({eventId: identifierSchema}),
        handler: ({services, session, params}) => services.rooms.reader.getEvent(session, params.roomId, params.eventId),
    }),
    defineRoute({
        method: 'GET',
        path: `${ROOM_PATH}/messages`,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'read',
        params: roomParamsSchema,
        query: z.object({
            dir: z.enum(['b', 'f']),
            from: tokenParameterSchema,
            to: tokenParameterSchema,
            limit: countParameterSchema.optional(),
            filter: jsonParameterSchema.pipe(eventFilterSchema).default({}),
        }),
        async handler({services, session, params, query: {dir, from, to, filter, limit = filter.limit ?? DEFAULT_PAGE_SIZE}}) {
            const page = await services.rooms.history.getPage(session, params.roomId, {direction: dir, from, to, limit, filter});
            const chunk = await services.rooms.reader.prepareEvents(session, params.roomId, page.events);
            return {start: page.start, end: page.end, chunk, state: filter.lazy_load_members ? page.members : undefined};
        },
    }),
    defineRoute({
        method: 'GET',
        path: '/_matrix/client/v1/rooms/:roomId/timestamp_to_event',
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'historyScan',
        params: roomParamsSchema,
        query: z.object({ts: countParameterSchema, dir: z.enum(['b', 'f'])}),
        async handler({services, session, params, query}) {
            const event = await services.rooms.timestamps.getClosestEvent(session, params.roomId, query.ts, query.dir);
            return {event_id: event.event_id, origin_server_ts: event.origin_server_ts};
        },
    }),
];
