import {MatrixError} from '@chancery/protocol/errors';
import {CLIENT_API_PATH, requestBytes, requestJson} from '@client/http';
import {requestDownload, requestUpload} from '@client/transfers';

import type {JsonObject} from '@chancery/protocol/events';
import type {HttpBody, HttpMethod} from '@client/http';
import type {Download, Upload} from '@client/transfers';
import type {PostFile} from '@typings/platform/files';
import type {Fetch} from '@typings/runtime';

export type RestClient = {

    /** Sends one authenticated request. `path` is URL-encoded and starts with a slash. */
    request: (method: HttpMethod, path: string, body?: HttpBody, timeoutMs?: number) => Promise<JsonObject>;
    getBytes: (path: string) => Promise<Uint8Array>;
    getFile: (path: string, download: Download) => Promise<void>;
    postFile: (path: string, upload: Upload) => Promise<JsonObject>;
};

type RestClientOptions = {
    fetch: Fetch;
    postFile: PostFile;
    baseUrl: string;
    accessToken: string;
    signal: AbortSignal;
    onRequestError: (error: unknown) => void;
};

const LOGOUT_TIMEOUT_MS = 10_000;

export function createRestClient({fetch, postFile, baseUrl, accessToken, signal, onRequestError}: RestClientOptions): RestClient {
    const reportError = (error: unknown): never => {
        onRequestError(error);
        throw error;
    };
    const buildTransferRequest = (method: HttpMethod, path: string, transferSignal = signal) => {
        return {method, url: baseUrl + path, accessToken, signal: AbortSignal.any([signal, transferSignal])};
    };
    return {
        request: (method, path, body, timeoutMs) => {
            return requestJson(fetch, {method, url: baseUrl + path, body, accessToken, signal, timeoutMs}).catch(reportError);
        },
        getBytes: (path) => requestBytes(fetch, {method: 'GET', url: baseUrl + path, accessToken, signal}).catch(reportError),
        getFile: (path, download) => {
            return requestDownload(fetch, buildTransferRequest('GET', path, download.signal), download).catch(reportError);
        },
        postFile: (path, upload) => requestUpload(postFile, buildTransferRequest('POST', path, upload.signal), upload).catch(reportError),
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
