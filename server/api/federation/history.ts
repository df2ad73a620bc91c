import {z} from 'zod';

import {countParameterSchema, roomParamsSchema} from '#api/query_schemas';
import {FEDERATION_V1} from '#federation/transport/client';
import {eventIdSchema} from '#rooms/protocol/event_format';

import {defineFederationRoute} from './route.ts';
import {createListParameterSchema, eventParamsSchema} from './schemas.ts';

import type {Pdu} from '#rooms/protocol/pdu';
import type {Services} from '#services';

const DEFAULT_MISSING_EVENT_LIMIT = 10;

const stateQuerySchema = z.object({event_id: eventIdSchema});

function formatTransaction({settings}: Services, pdus: Pdu[]) {
    return {origin: settings.serverName, origin_server_ts: Date.now(), pdus};
}

export const HISTORY_ROUTES = [
    defineFederationRoute({
        method: 'GET',
        path: `${FEDERATION_V1}/event/:eventId`,
        params: z.object({eventId: eventIdSchema}),
        async handler({services, origin, params}) {
            return formatTransaction(services, [await services.federatedRooms.history.getEvent(origin, params.eventId)]);
        },
    }),
    defineFederationRoute({
        method: 'GET',
        path: `${FEDERATION_V1}/event_auth/:roomId/:eventId`,
        params: eventParamsSchema,
        async handler({services, origin, params}) {
            return {auth_chain: await services.federatedRooms.history.getAuthChain({...params, origin})};
        },
    }),
    defineFederationRoute({
        method: 'GET',
        path: `${FEDERATION_V1}/state/:roomId`,
        params: roomParamsSchema,
        query: stateQuerySchema,
        handler({services, origin, params, query}) {
            return services.federatedRooms.history.getState({...params, origin, eventId: query.event_id});
        },
    }),
    defineFederationRoute({
        method: 'GET',
        path: `${FEDERATION_V1}/state_ids/:roomId`,
        params: roomParamsSchema,
        query: stateQuerySchema,
        async handler({services, origin, params, query}) {
            const eventIds = await services.federatedRooms.history.getStateIds({...params, origin, eventId: query.event_id});
            return {pdu_ids: eventIds.stateIds, auth_chain_ids: eventIds.authChainIds};
        },
    }),
    defineFederationRoute({
        method: 'GET',
        path: `${FEDERATION_V1}/backfill/:roomId`,
        params: roomParamsSchema,
        query: z.object({v: createListParameterSchema(eventIdSchema), limit: countParameterSchema}),
        async handler({services, origin, params, query: {v: startIds, limit}}) {
            return formatTransaction(services, await services.federatedRooms.history.listHistory({...params, origin, startIds, limit}));
        },
    }),
    defineFederationRoute({
        method: 'POST',
        path: `${FEDERATION_V1}/get_missing_events/:roomId`,
        params: roomParamsSchema,
        body: z.object({
            earliest_events: z.array(eventIdSchema),
            latest_events: z.array(eventIdSchema),
            limit: z.int().default(DEFAULT_MISSING_EVENT_LIMIT),
            min_depth: z.int().default(0),
        }),
        async handler({services, origin, params, body}) {
            const range = {startIds: body.latest_events, knownIds: body.earliest_events, limit: body.limit, minDepth: body.min_depth};
            return {events: await services.federatedRooms.history.listMissingEvents({...params, ...range, origin})};
        },
    }),
];
