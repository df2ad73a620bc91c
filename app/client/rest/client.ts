import {CLIENT_API_PATH, requestJson} from '@client/http';

import type {JsonObject} from '@chancery/protocol/events';
import type {HttpMethod} from '@client/http';
import type {Fetch} from '@typings/runtime';

export type RestClient = {

    /** Sends one authenticated request. `path` is URL-encoded and starts with a slash. */
    request: (method: HttpMethod, path: string, body?: JsonObject, timeoutMs?: number) => Promise<JsonObject>;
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
    return {
        request: async (method, path, body, timeoutMs) => {
            try {
                return await requestJson(fetch, {method, url: baseUrl + path, body, accessToken, signal, timeoutMs});
            } catch (error) {
                onRequestError(error);
                throw error;
            }
        },
    };
}

/** Takes no `RestClient`, because the request outlives the session. */
export async function revokeAccessToken(fetch: Fetch, baseUrl: string, accessToken: string): Promise<void> {
    const url = `${baseUrl}${CLIENT_API_PATH}/logout`;
    await requestJson(fetch, {method: 'POST', url, body: {}, accessToken, timeoutMs: LOGOUT_TIMEOUT_MS});
}
