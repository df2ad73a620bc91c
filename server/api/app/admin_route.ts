import {z} from 'zod';

import {countParameterSchema} from '#api/query_schemas';
import {defineRoute} from '#api/route';
import {toConsoleActor} from '#organisation/audit_log';
import {MAX_ADMIN_SEARCH_LENGTH} from '@chancery/protocol/admin_api';
import {MatrixError} from '@chancery/protocol/errors';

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
        async handler(context) {
            try {
                return await route.handler({...context, actor: toConsoleActor(context.session)}) ?? {};
            } catch (error) {
                // A 403 hides the console, so a refusal by a room's rules takes another status.
                throw error instanceof MatrixError && error.status === 403 ? new MatrixError(409, error.errcode, error.message) : error;
            }
        },
    });
}
