import {hash} from 'node:crypto';
import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import {json} from 'node:stream/consumers';

import {buildDownloadPath, buildThumbnailPath, parseMxcUri} from '@chancery/protocol/media_api';

import type {HttpClient} from '../server/http_client.ts';
import type {ThumbnailSize} from '@chancery/protocol/media_api';

export const UPLOAD_PATH = '/_matrix/media/v3/upload';
export const CREATE_PATH = '/_matrix/media/v1/create';

type UploadOptions = {contentType?: string; filename?: string};

/** `suffix` is appended to the URL. */
type DownloadOptions = {suffix?: string; method?: string; headers?: Record<string, string>};

/** Assertions compare digests, because comparing large buffers element by element is slow. */
export function computeDigest(bytes: Uint8Array | string): string {
    return hash('sha256', bytes);
}

export async function uploadFile(client: HttpClient, rawBody: Uint8Array | string, options: UploadOptions = {}): Promise<string> {
    const {contentType = 'application/octet-stream', filename} = options;
    return (await client.requestOk('POST', UPLOAD_PATH, {rawBody, query: {filename}, headers: {'content-type': contentType}})).content_uri;
}

export function buildReservedUploadPath(mxcUri: string): string {
    return mxcUri.replace('mxc:/', UPLOAD_PATH);
}

/** Starts an upload whose body the caller writes. `result` resolves to the response, or to the error of a closed connection. */
export function startUpload(client: HttpClient, headers: Record<string, number> = {}) {
    const authorization = `Bearer ${client.accessToken}`;
    const request = createRequest(`${client.baseUrl}/media`, {method: 'POST', headers: {...headers, authorization}});
    request.flushHeaders();
    const result = once(request, 'response').then(
        async ([response]) => ({status: response.statusCode, body: await json(response)}),
        (error) => error,
    );
    return {request, result};
}

function fetchPath(client: HttpClient, path: string, {suffix = '', method, headers}: DownloadOptions = {}): Promise<Response> {
    return fetch(client.baseUrl + path + suffix, {method, headers: {authorization: `Bearer ${client.accessToken}`, ...headers}});
}

async function readDownload(response: Response) {
    const bytes = Buffer.from(await response.arrayBuffer());
    const body = response.ok ? undefined : JSON.parse(bytes.toString());
    return {status: response.status, headers: Object.fromEntries(response.headers), bytes, digest: computeDigest(bytes), body};
}

export function openDownload(client: HttpClient, mxcUri: string, options?: DownloadOptions): Promise<Response> {
    return fetchPath(client, buildDownloadPath(parseMxcUri(mxcUri)), options);
}

export async function downloadFile(client: HttpClient, mxcUri: string, options?: DownloadOptions) {
    return readDownload(await openDownload(client, mxcUri, options));
}

export async function downloadThumbnail(client: HttpClient, mxcUri: string, size: Partial<ThumbnailSize> = {}, options?: DownloadOptions) {
    const path = buildThumbnailPath(parseMxcUri(mxcUri), {width: 32, height: 32, method: 'scale', ...size});
    return readDownload(await fetchPath(client, path, options));
}
