import {defineRoute, type Route, type RouteResult} from '#api/route';
import {parseInput} from '#api/validation';

import type {Services} from '#services';

type FederationContext<Params, Query, Body> = {
    services: Services;

    /** The requesting server, authenticated and on the allow-list. */
    origin: string;
    params: Params;
    query: Query;
    body: Body;
    createAbortSignal: () => AbortSignal;
};

type SharedRouteFields = 'method' | 'path' | 'maxBodyBytes' | 'params' | 'query' | 'body';

type FederationRoute<Params, Query, Body> = Pick<Route<'none', Params, Query, Body>, SharedRouteFields> & {
    handler: (context: FederationContext<Params, Query, Body>) => RouteResult | Promise<RouteResult>;
};

/** Defines a route that requires an `X-Matrix` signature. The body is validated after the signature over it. */
export function defineFederationRoute<Params = undefined, Query = undefined, Body = undefined>(
    {body: bodySchema, handler, ...route}: FederationRoute<Params, Query, Body>,
): Route {
    return defineRoute({
        ...route,
        auth: 'none',
        rateLimit: 'federation',
        signedBody: bodySchema,
        async handler({services, params, query, request, createAbortSignal}) {
            const {origin, content} = await services.federation.authenticator.authenticateRequest({
                method: request.method,
                uri: request.originalUrl,
                authorization: request.headers.authorization,
                body: (request.body as Buffer | undefined)?.toString() || undefined,
            });
            const body = bodySchema && parseInput(bodySchema, content, 'M_BAD_JSON');
            return handler({services, origin, params, query, body: body as Body, createAbortSignal});
        },
    });
}
