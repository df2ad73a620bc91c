import {assertWithinGuestScope} from '#organisation/guests/guest_scope';
import {MatrixError} from '@chancery/protocol/errors';
import {isGuestUser} from '@chancery/protocol/guest_api';

import type {Session} from '#accounts/session';
import type {Route} from '#api/route';
import type {Services} from '#services';
import type {Request} from 'express';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** `request.ip` is undefined once the client has disconnected. */
export function getClientAddress(request: Request): string {
    return request.ip ?? '';
}

export function getBearerToken(request: Request): string | undefined {
    return BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
}

function getAccessToken(request: Request): string {
    // Matrix deprecates the query parameter, but servers must still accept it.
    const accessToken = request.headers.authorization === undefined ? request.query.access_token : getBearerToken(request);
    if (typeof accessToken !== 'string') {
        throw new MatrixError(401, 'M_MISSING_TOKEN', 'Expected an "Authorization: Bearer" header');
    }
    return accessToken;
}

async function authenticateRequest(services: Services, route: Route, request: Request): Promise<Session> {
    try {
        const accessToken = getAccessToken(request);
        return await (route.isLogout ? services.sessions.authenticateLogout(accessToken) : services.sessions.authenticate(accessToken));
    } catch (error) {
        await services.rateLimiter.consume('anonymous', getClientAddress(request));
        throw error;
    }
}

async function assertRouteAccess(services: Services, route: Route, request: Request, session: Session): Promise<void> {
    if (route.auth === 'admin' && !session.isAdmin) {
        throw new MatrixError(403, 'M_FORBIDDEN', 'This request requires an administrator');
    }
    if (isGuestUser(session.userId)) {
        await assertWithinGuestScope(services.database, session.userId, route.guests, request.params);
    }
}

/** Applies the auth level, the guest scope and the rate limit of `route`. It runs before the body is read. */
export async function authorizeRequest(services: Services, route: Route, request: Request): Promise<Session | undefined> {
    if (route.auth === 'none') {
        await services.rateLimiter.consume(route.rateLimit, getClientAddress(request));
        return undefined;
    }

    const session = await authenticateRequest(services, route, request);
    await services.rateLimiter.consume(route.rateLimit, session.userId);
    await assertRouteAccess(services, route, request, session);
    services.lastSeen.recordActivity(session, () => getClientAddress(request));
    return session;
}

/** The client decides how long a body takes to arrive, and may have lost its access since `authorizeRequest`. */
export async function reauthorizeRequest(services: Services, route: Route, request: Request): Promise<Session> {
    const session = await authenticateRequest(services, route, request);
    await assertRouteAccess(services, route, request, session);
    return session;
}
