import type {Services} from '#services';
import type {IRoute, Request, RequestHandler} from 'express';

/** nginx's status for a request whose client disconnected before the response. */
const CLIENT_CLOSED_STATUS = 499;

/** Logs and metrics name a request by its pattern, because a URL may hold an access token or the ID of a QR sign-in. */
export function getRoutePattern(request: Request): string {
    return (request.route as IRoute | undefined)?.path ?? 'other';
}

/** Records each request in the metrics and in the debug log. */
export function createRequestObserver({logger, metrics}: Services): RequestHandler {
    return (request, response, next) => {
        const startTime = performance.now();
        response.once('close', () => {
            const durationMs = performance.now() - startTime;
            const status = response.headersSent ? response.statusCode : CLIENT_CLOSED_STATUS;
            const labels = {method: request.method, route: getRoutePattern(request), status};
            metrics?.httpRequestDuration.observe(labels, durationMs / 1_000);
            logger.debug({...labels, durationMs}, 'Request finished');
        });
        next();
    };
}
