import {z} from 'zod';

import {countParameterSchema} from '#api/query_schemas';
import {defineRoute} from '#api/route';
import {toConsoleActor} from '#organisation/audit_log';
import {MAX_ADMIN_SEARCH_LENGTH} from '@chancery/protocol/admin_api';

import type {Route, RouteContext, RouteResult} from '#api/route';
import type {Actor} from '#organisation/audit_log';

type AdminRoute<Params, Query, Body> = Pick<Route<'admin', Params, Query, Body>, 'body' | 'method' | 'params' | 'path' | 'query'> & {
    handler: (context: RouteContext<'admin', Params, Query, Body> & {actor: Actor}) => RouteResult | Promise<RouteResult> | Promise<void>;
};

export const pageQuerySchema = z.object({
    search: z.string().trim().max(MAX_ADMIN_SEARCH_LENGTH).default(''),
    from: countParameterSchema.default(0),
});

/** Requires the admin flag and passes the caller as `actor`. A handler without a result answers with an empty object. */
export function defineAdminRoute<Params = undefined, Query = undefined, Body = undefined>(route: AdminRoute<Params, Query, Body>): Route {
    return defineRoute<'admin', Params, Query, Body>({
        ...route,
        auth: 'admin',
        rateLimit: 'admin',
        handler: async (context) => await route.handler({...context, actor: toConsoleActor(context.session)}) ?? {},
    });
}
