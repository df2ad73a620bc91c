import {once} from 'node:events';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';

import {AuthChallengeError} from '#accounts/interactive_auth';
import {MatrixError} from '@chancery/protocol/errors';

import {getRoutePattern} from './request_observer.ts';

import type {RawResponse, RouteResult} from '#api/route';
import type {ErrorRequestHandler, Response} from 'express';
import type {Logger} from 'pino';

/** The errors of Express and its middleware. */
type HttpError = Error & {status: number; limit?: number};

/** What `pipeline` reports when the client disconnects before or during the response. */
const DISCONNECT_ERROR_CODES = new Set<unknown>(['ERR_STREAM_UNABLE_TO_PIPE', 'ERR_STREAM_PREMATURE_CLOSE']);

/** A response that makes no progress for this long is dropped, which frees the user's memory budget. */
const STALLED_RESPONSE_TIMEOUT_MS = 30_000;

export class BodyTooLargeError extends MatrixError {
    constructor(maxBytes: number | undefined) {
        super(413, 'M_TOO_LARGE', `The request body exceeds ${maxBytes} bytes`);
    }
}

export function sendJson(response: Response, status: number, result: RouteResult): void {
    const json = typeof result === 'string' || Buffer.isBuffer(result) ? result : JSON.stringify(result);
    const body = typeof json === 'string' ? Buffer.from(json) : json;
    response.writeHead(status, {
        'Cache-Control': 'no-store',
        'Content-Length': body.length,
        'Content-Type': 'application/json',
    });
    response.end(body);
    if (response.writableLength > 0) {
        response.setTimeout(STALLED_RESPONSE_TIMEOUT_MS);
    }
}

export async function sendRawResponse(response: Response, {status, headers, body}: RawResponse): Promise<void> {
    const source = Readable.from(response.req.method === 'HEAD' ? [] : body, {objectMode: false});
    try {
        // The headers wait for the first chunk, so that a source that cannot be opened still gets an error response.
        await once(source, 'readable');
        await pipeline(source, response.writeHead(status, {'Cache-Control': 'no-store', ...headers}));
    } catch (error) {
        if (!DISCONNECT_ERROR_CODES.has((error as NodeJS.ErrnoException).code)) {
            throw error;
        }
    } finally {
        source.destroy();
    }
}

function isClientHttpError(error: unknown): error is HttpError {
    return error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status >= 400 && error.status < 500;
}

export function convertExpectedError(error: unknown): MatrixError | undefined {
    if (error instanceof MatrixError) {
        return error;
    }
    if (!isClientHttpError(error)) {
        return undefined;
    }
    if (error.status === 413) {
        return new BodyTooLargeError(error.limit);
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
            logger.error({err: error, method: request.method, route: getRoutePattern(request)}, 'Request failed');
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
