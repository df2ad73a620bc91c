import type {Services} from '#services';
import type {IRoute, RequestHandler} from 'express';

/** nginx's status for a request whose client disconnected before the response. */
const CLIENT_CLOSED_STATUS = 499;

/** Records each request in the metrics and in the debug log. */
export function createRequestObserver({logger, metrics}: Services): RequestHandler {
    return (request, response, next) => {
        const {method, path} = request;
        const startTime = performance.now();
        response.once('close', () => {
            const durationMs = performance.now() - startTime;
            const status = response.headersSent ? response.statusCode : CLIENT_CLOSED_STATUS;
            const route = (request.route as IRoute | undefined)?.path ?? 'other';
            metrics?.httpRequestDuration.observe({method, route, status}, durationMs / 1_000);
            logger.debug({method, path, status, durationMs}, 'Request finished');
        });
        next();
    };
}
