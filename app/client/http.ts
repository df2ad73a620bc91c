import {MatrixError} from '@chancery/protocol/errors';
import {isJsonObject} from '@chancery/protocol/events';
import {AppError} from '@utils/errors';

import type {JsonObject} from '@chancery/protocol/events';
import type {Fetch} from '@typings/runtime';
import type {z} from 'zod';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'DELETE';

export type HttpRequest = {
    method: HttpMethod;
    url: string;
    body?: JsonObject;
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

async function fetchText(fetch: Fetch, {method, url, body, accessToken, signal, timeoutMs = DEFAULT_TIMEOUT_MS}: HttpRequest) {
    signal?.throwIfAborted();
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    try {
        const response = await fetch(url, {
            method,
            body: body && JSON.stringify(body),
            headers: {
                ...(body ? {'Content-Type': 'application/json'} : {}),
                ...(accessToken ? {Authorization: `Bearer ${accessToken}`} : {}),
            },
            signal: controller.signal,
        });
        return {isOk: response.ok, status: response.status, text: await response.text()};
    } catch (error) {
        throw new AppError('unreachable', `No response to ${method} ${url}`, error);
    } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortRequest);
    }
}

/** Rejects with `MatrixError` for an error response, and with `AppError` when there is no usable response. */
export async function requestJson(fetch: Fetch, request: HttpRequest): Promise<JsonObject> {
    const {isOk, status, text} = await fetchText(fetch, request);
    const body = parseJsonObject(text);
    if (GATEWAY_STATUSES.has(status) && !body?.errcode) {
        throw new AppError('unreachable', `Gateway status ${status} for ${request.method} ${request.url}`);
    }
    if (!isOk) {
        throw toMatrixError(status, body ?? {});
    }
    if (!body) {
        throw new AppError('server_error', `Expected a JSON object from ${request.method} ${request.url}`);
    }
    return body;
}

export function parseResponse<Response>(schema: z.ZodType<Response>, body: unknown): Response {
    const result = schema.safeParse(body);
    if (!result.success) {
        throw new AppError('server_error', `Malformed response: ${result.error.message}`, result.error);
    }
    return result.data;
}
