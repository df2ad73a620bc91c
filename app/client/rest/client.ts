import {MatrixError} from '@chancery/protocol/errors';
import {CLIENT_API_PATH, requestBytes, requestJson} from '@client/http';

import type {JsonObject} from '@chancery/protocol/events';
import type {HttpBody, HttpMethod} from '@client/http';
import type {Fetch} from '@typings/runtime';

export type RestClient = {

    /** Sends one authenticated request. `path` is URL-encoded and starts with a slash. */
    request: (method: HttpMethod, path: string, body?: HttpBody, timeoutMs?: number) => Promise<JsonObject>;
    getBytes: (path: string) => Promise<Uint8Array>;
};

type RestClientOptions = {
    fetch: Fetch;
    baseUrl: string;
    accessToken: string;
    signal: AbortSignal;
    onRequestError: (error: unknown) => void;
};

const LOGOUT_TIMEOUT_MS = 10_000;

export function createRestClient({fetch, baseUrl, accessToken, signal, onRequestError}: RestClientOptions): RestClient {
    const reportError = (error: unknown): never => {
        onRequestError(error);
        throw error;
    };
    return {
        request: (method, path, body, timeoutMs) => {
            return requestJson(fetch, {method, url: baseUrl + path, body, accessToken, signal, timeoutMs}).catch(reportError);
        },
        getBytes: (path) => requestBytes(fetch, {method: 'GET', url: baseUrl + path, accessToken, signal}).catch(reportError),
    };
}

export async function getOptionalResource(client: RestClient, path: string, timeoutMs?: number): Promise<JsonObject | undefined> {
    try {
        return await client.request('GET', path, undefined, timeoutMs);
    } catch (error) {
        if (error instanceof MatrixError && error.errcode === 'M_NOT_FOUND') {
            return undefined;
        }
        throw error;
    }
}

/** Takes no `RestClient`, because the request outlives the session. */
export async function revokeAccessToken(fetch: Fetch, baseUrl: string, accessToken: string): Promise<void> {
    const url = `${baseUrl}${CLIENT_API_PATH}/logout`;
    await requestJson(fetch, {method: 'POST', url, body: {}, accessToken, timeoutMs: LOGOUT_TIMEOUT_MS});
}
