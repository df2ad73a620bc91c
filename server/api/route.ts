import type {Session} from '#accounts/session';
import type {GuestScope} from '#organisation/guests/guest_scope';
import type {RateLimitClass} from '#rate_limits/rate_limiter';
import type {Services} from '#services';
import type {ByteStream} from '#utils/byte_stream';
import type {Request} from 'express';
import type {OutgoingHttpHeaders} from 'node:http';
import type {z} from 'zod';

export const CLIENT_V3 = '/_matrix/client/v3';
export const DEFAULT_MAX_BODY_BYTES = 65_536;

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'DELETE';
export type AuthLevel = 'none' | 'user' | 'admin';

/** A response with its own status and headers. An iterable body is read only as fast as the client accepts it. */
export class RawResponse {
    readonly status: number;
    readonly headers: OutgoingHttpHeaders;
    readonly body: string | ByteStream | AsyncIterable<string>;

    constructor(status: number, headers: OutgoingHttpHeaders, body: RawResponse['body']) {
        this.status = status;
        this.headers = headers;
        this.body = body;
    }
}

/** Other than a `RawResponse`, it is JSON with status 200: an object to serialise, or a string or Buffer that is serialised already. */
export type RouteResult = RawResponse | object | string;

export type RouteContext<Auth extends AuthLevel = AuthLevel, Params = unknown, Query = unknown, Body = unknown> = {
    services: Services;
    session: Auth extends 'none' ? undefined : Session;
    params: Params;
    query: Query;
    body: Body;

    /** The parsed JSON body before schema validation, which is what a request signature covers. */
    rawBody: unknown;
    request: Request;

    /**
     * For long polls. The signal aborts when the client disconnects, the server stops or the access token is revoked.
     * The handler should then return what it has. After a revocation the client receives a 401 instead.
     */
    createAbortSignal: () => AbortSignal;
};

export type Route<Auth extends AuthLevel = AuthLevel, Params = unknown, Query = unknown, Body = unknown> = {
    method: HttpMethod;

    /** An Express path. A trailing slash is always accepted. */
    path: string;
    auth: Auth;

    /** Opens a route with `auth: 'user'` to guests. Without it they are refused. */
    guests?: GuestScope;

    /** A logout is possible with an expired token and for a locked account too. */
    isLogout?: boolean;

    /** Counted per user, or per client address when `auth` is `none`. */
    rateLimit: RateLimitClass;

    /** Express tries routes in order, so the few that carry most of the traffic are registered first. */
    isHotPath?: boolean;

    /** Set by `defineUploadRoute`. */
    isUpload?: boolean;
    maxBodyBytes?: number;
    params?: z.ZodType<Params>;
    query?: z.ZodType<Query>;

    /** Without a schema the body is ignored. An empty body is valid if the schema accepts `undefined`, as with `.prefault({})`. */
    body?: z.ZodType<Body>;

    /** Set by `defineFederationRoute`, which applies it after verifying the signature. */
    signedBody?: z.ZodType;
    handler: (context: RouteContext<Auth, Params, Query, Body>) => RouteResult | Promise<RouteResult>;
};

/** Infers the handler's context from the schemas, then erases those types so that routes fit in one table. */
export function defineRoute<Auth extends AuthLevel, Params = undefined, Query = undefined, Body = undefined>(
    route: Route<Auth, Params, Query, Body>,
): Route {
    return route as unknown as Route;
}

/** The handler's `body` is a stream that fails if the request is cut short or exceeds `CHANCERY_MAX_UPLOAD_BYTES`. */
export function defineUploadRoute<Params = undefined, Query = undefined>(
    route: Omit<Route<'user', Params, Query, ByteStream>, 'body' | 'maxBodyBytes'>,
): Route {
    return defineRoute({...route, isUpload: true});
}
