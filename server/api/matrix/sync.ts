import {z} from 'zod';

import {countParameterSchema, jsonParameterSchema, tokenParameterSchema} from '#api/query_schemas';
import {CLIENT_V3, defineRoute} from '#api/route';
import {parseInput} from '#api/validation';
import {listNotifications} from '#push/notification_list';
import {syncFilterSchema} from '#sync/filters';
import {slidingSyncBodySchema} from '#sync/sliding/request';
import {identifierSchema, userIdSchema} from '@chancery/protocol/room_api';

import {assertOwnUser} from './own_user.ts';

const DEFAULT_NOTIFICATION_LIMIT = 50;

/** Clients repeat `required_state` in every room subscription. */
const MAX_SLIDING_SYNC_BYTES = 1_048_576;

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
            const request = {requester: session, since, timeoutMs, filter, fullState, useStateAfter, usesPreferences: true};
            return (await services.sync.waitForUpdates(request, createAbortSignal())).response;
        },
    }),
    defineRoute({
        method: 'POST',
        path: '/_matrix/client/unstable/org.matrix.simplified_msc3575/sync',
        auth: 'user',
        guests: 'open',
        rateLimit: 'sync',
        maxBodyBytes: MAX_SLIDING_SYNC_BYTES,
        query: z.object({pos: tokenParameterSchema, timeout: countParameterSchema.default(0)}),
        body: slidingSyncBodySchema,
        handler({services, session, query: {pos, timeout: timeoutMs}, body, createAbortSignal}) {
            return services.sync.waitForSlidingUpdates({requester: session, pos, timeoutMs, body}, createAbortSignal());
        },
    }),
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/notifications`,
        auth: 'user',
        rateLimit: 'read',
        query: z.object({
            from: countParameterSchema.optional(),
            limit: countParameterSchema.pipe(z.number().min(1)).default(DEFAULT_NOTIFICATION_LIMIT),
            only: z.string().optional(),
        }),
        handler({services, session, query: {from, limit, only}}) {
            return listNotifications(services, session, {before: from, limit, onlyHighlights: only === 'highlight'});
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
