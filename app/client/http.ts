import {MatrixError} from '@chancery/protocol/errors';
import {isJsonObject} from '@chancery/protocol/events';
import {AppError} from '@utils/errors';

import type {JsonObject} from '@chancery/protocol/events';
import type {Fetch} from '@typings/runtime';
import type {z} from 'zod';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'DELETE';

export type HttpBody = JsonObject | Uint8Array<ArrayBuffer>;

export type HttpRequest = {
    method: HttpMethod;
    url: string;
    body?: HttpBody;
    accessToken?: string;
    signal?: AbortSignal;
    timeoutMs?: number;
};

export const CLIENT_API_PATH = '/_matrix/client/v3';

const DEFAULT_TIMEOUT_MS = 60_000;

// A reverse proxy answers with these while the homeserver is down.
const GATEWAY_STATUSES = new Set([502, 503, 504]);

export function toMatrixError(status: number, {errcode, error, ...fields}: JsonObject): MatrixError {
    const message = typeof error === 'string' ? error : `Request failed with status ${status}`;
    return new MatrixError(status, typeof errcode === 'string' ? errcode : 'M_UNKNOWN', message, fields);
}

function parseJsonObject(text: string): JsonObject | undefined {
    try {
        const value: unknown = JSON.parse(text);
        return isJsonObject(value) ? value : undefined;
    } catch {
        return undefined;
    }
}

export function toResponseError({method, url}: HttpRequest, status: number, text: string): Error {
    const body = parseJsonObject(text);
    if (GATEWAY_STATUSES.has(status) && !body?.errcode) {
        return new AppError('unreachable', `Gateway status ${status} for ${method} ${url}`);
    }
    return toMatrixError(status, body ?? {});
}

export function buildHeaders({accessToken}: HttpRequest, contentType?: string): Record<string, string> {
    return {
        ...(contentType ? {'Content-Type': contentType} : {}),
        ...(accessToken ? {Authorization: `Bearer ${accessToken}`} : {}),
    };
}

/** Runs `exchange` under the signal and the timeout of the request. Any failure of it means that there was no response. */
export async function runRequest<Result>(
    {method, url, signal, timeoutMs = DEFAULT_TIMEOUT_MS}: HttpRequest,
    exchange: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
): Promise<Result> {
    signal?.throwIfAborted();
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let timer = setTimeout(abortRequest, timeoutMs);
    const restartTimeout = () => {
        clearTimeout(timer);
        timer = setTimeout(abortRequest, timeoutMs);
    };
    signal?.addEventListener('abort', abortRequest);
    try {
        return await exchange(controller.signal, restartTimeout);
    } catch (error) {
        throw new AppError('unreachable', `No response to ${method} ${url}`, error);
    } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortRequest);
    }
}

/** Resolves with what `readBody` makes of a successful response, or with the error that the response stands for. */
function fetchBody<Body>(fetch: Fetch, request: HttpRequest, readBody: (response: Response) => Promise<Body>) {
    const {method, url, body} = request;
    const isBinary = body instanceof Uint8Array;
    const headers = buildHeaders(request, body && (isBinary ? 'application/octet-stream' : 'application/json'));
    return runRequest(request, async (signal) => {
        const response = await fetch(url, {method, body: isBinary ? body : body && JSON.stringify(body), headers, signal});
        return response.ok ? {data: await readBody(response)} : {error: toResponseError(request, response.status, await response.text())};
    });
}

export function parseJsonResponse({method, url}: HttpRequest, text: string): JsonObject {
    const body = parseJsonObject(text);
    if (!body) {
        throw new AppError('server_error', `Expected a JSON object from ${method} ${url}`);
    }
    return body;
}

/** Rejects with `MatrixError` for an error response, and with `AppError` when there is no usable response. */
export async function requestJson(fetch: Fetch, request: HttpRequest): Promise<JsonObject> {
    const {data, error} = await fetchBody(fetch, request, (response) => response.text());
    if (error) {
        throw error;
    }
    return parseJsonResponse(request, data);
}

export async function requestBytes(fetch: Fetch, request: HttpRequest): Promise<Uint8Array> {
    const {data, error} = await fetchBody(fetch, request, (response) => response.arrayBuffer());
    if (error) {
        throw error;
    }
    return new Uint8Array(data);
}

export function parseResponse<Response>(schema: z.ZodType<Response>, body: unknown): Response {
    const result = schema.safeParse(body);
    if (!result.success) {
        throw new AppError('server_error', `Malformed response: ${result.error.message}`, result.error);
    }
    return result.data;
}
