import {z} from 'zod';

import {countParameterSchema, jsonParameterSchema, tokenParameterSchema} from '#api/query_schemas';
import {CLIENT_V3, defineRoute} from '#api/route';
import {parseInput} from '#api/validation';
import {syncFilterSchema} from '#sync/filters';
import {identifierSchema, userIdSchema} from '@chancery/protocol/room_api';

import {assertOwnUser} from './own_user.ts';

const inlineFilterSchema = jsonParameterSchema.pipe(syncFilterSchema);

export const SYNC_ROUTES = [
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/sync`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'sync',
        isHotPath: true,
        query: z.object({
            since: tokenParameterSchema,
            timeout: countParameterSchema.default(0),
            filter: z.string().min(1).default('{}'),
            full_state: z.stringbool().default(false),
            use_state_after: z.stringbool().default(false),
        }),
        async handler({services, session, query, createAbortSignal}) {
            const {since, timeout: timeoutMs, full_state: fullState, use_state_after: useStateAfter} = query;
            const filter = query.filter.startsWith('{') ?
                    parseInput(inlineFilterSchema, query.filter, 'M_INVALID_PARAM') :
                    (await services.syncFilters.getFilter(session.userId, query.filter)).filter;
            const request = {requester: session, since, timeoutMs, filter, fullState, useStateAfter};
            return (await services.sync.waitForUpdates(request, createAbortSignal())).response;
        },
    }),
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/keys/changes`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        query: z.object({from: z.string(), to: z.string()}),
        handler: ({services, session, query}) => services.sync.listDeviceListChanges(session.userId, query.from, query.to),
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/user/:userId/filter`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        params: z.object({userId: userIdSchema}),
        body: syncFilterSchema,
        async handler({services, session, params, rawBody}) {
            assertOwnUser(session, params.userId);
            return {filter_id: await services.syncFilters.saveFilter(session.userId, rawBody)};
        },
    }),
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/user/:userId/filter/:filterId`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        params: z.object({userId: userIdSchema, filterId: identifierSchema}),
        async handler({services, session, params}) {
            assertOwnUser(session, params.userId);
            return (await services.syncFilters.getFilter(session.userId, params.filterId)).json;
        },
    }),
];
