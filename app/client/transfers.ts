// Streams files to and from the server. A transfer may take any time, and times out only when it stalls.

import {buildHeaders, parseJsonResponse, runRequest, toResponseError} from '@client/http';

import type {JsonObject} from '@chancery/protocol/events';
import type {HttpRequest} from '@client/http';
import type {FileUploadOptions, PostFile} from '@typings/platform/files';
import type {Fetch} from '@typings/runtime';

export type Upload = Partial<Pick<FileUploadOptions, 'onProgress' | 'signal'>> & {uri: string; mimeType: string};

export type Download = {
    signal?: AbortSignal;
    writeBytes: (bytes: Uint8Array) => Promise<void>;

    /** Receives the completed fraction, if the response declares its length. */
    onProgress?: (fraction: number) => void;
};

export async function requestUpload(postFile: PostFile, request: HttpRequest, {uri, mimeType, onProgress}: Upload): Promise<JsonObject> {
    const {status, body} = await runRequest(request, (signal, restartTimeout) => postFile(request.url, {
        uri,
        signal,
        headers: buildHeaders(request, mimeType),
        onProgress: (sentByteCount) => {
            restartTimeout();
            onProgress?.(sentByteCount);
        },
    }));
    if (status !== 200) {
        throw toResponseError(request, status, body);
    }
    return parseJsonResponse(request, body);
}

/** Resolves with the error of `writeBytes`, if any, so that it is not mistaken for a network failure. */
async function pipeBody(response: Response, {writeBytes, onProgress}: Download, restartTimeout: () => void): Promise<{error?: unknown}> {
    const totalByteCount = Number(response.headers.get('Content-Length'));
    const reader = response.body?.getReader();
    let byteCount = 0;
    for (let result = await reader?.read(); result?.value; result = await reader?.read()) {
        restartTimeout();
        try {
            await writeBytes(result.value);
        } catch (error) {
            await reader?.cancel();
            return {error};
        }
        byteCount += result.value.length;
        if (totalByteCount > 0) {
            onProgress?.(byteCount / totalByteCount);
        }
    }
    return {};
}

export async function requestDownload(fetch: Fetch, request: HttpRequest, download: Download): Promise<void> {
    const outcome = await runRequest(request, async (signal, restartTimeout) => {
        const response = await fetch(request.url, {method: request.method, headers: buildHeaders(request), signal});
        if (!response.ok) {
            return {error: toResponseError(request, response.status, await response.text())};
        }
        return pipeBody(response, download, restartTimeout);
    });
    if ('error' in outcome) {
        throw outcome.error;
    }
}
