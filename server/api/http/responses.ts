import {AuthChallengeError} from '#accounts/interactive_auth';
import {MatrixError} from '@chancery/protocol/errors';

import type {RouteResult} from '#api/route';
import type {ErrorRequestHandler, Response} from 'express';
import type {Logger} from 'pino';

/** The errors of Express and its middleware. */
type HttpError = Error & {status: number; limit?: number};

export function sendJson(response: Response, status: number, result: RouteResult): void {
    const json = typeof result === 'string' || Buffer.isBuffer(result) ? result : JSON.stringify(result);
    response.writeHead(status, {
        'Cache-Control': 'no-store',
        'Content-Length': Buffer.byteLength(json),
        'Content-Type': 'application/json',
    });
    response.end(json);
}

function isClientHttpError(error: unknown): error is HttpError {
    return error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status >= 400 && error.status < 500;
}

function convertExpectedError(error: unknown): MatrixError | undefined {
    if (error instanceof MatrixError) {
        return error;
    }
    if (!isClientHttpError(error)) {
        return undefined;
    }
    if (error.status === 413) {
        return new MatrixError(413, 'M_TOO_LARGE', `The request body exceeds ${error.limit} bytes`);
    }
    if (error.name === 'URIError') {
        return new MatrixError(400, 'M_INVALID_PARAM', 'The URL contains invalid percent-encoding');
    }
    return new MatrixError(error.status, 'M_UNKNOWN', error.message);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
    return (error: unknown, request, response, _next) => {
        if (error instanceof AuthChallengeError) {
            sendJson(response, 401, error.body);
            return;
        }

        let matrixError = convertExpectedError(error);
        if (!matrixError) {
            // The query string is omitted because it may hold an access token.
            logger.error({err: error, method: request.method, path: request.path}, 'Request failed');
            matrixError = new MatrixError(500, 'M_UNKNOWN', 'Internal server error');
        }
        if (response.headersSent) {
            response.destroy();
            return;
        }

        const retryAfterMs = matrixError.fields.retry_after_ms;
        if (typeof retryAfterMs === 'number') {
            response.setHeader('Retry-After', Math.ceil(retryAfterMs / 1_000));
        }
        sendJson(response, matrixError.status, matrixError.toBody());
    };
}
