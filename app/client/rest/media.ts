import {z} from 'zod';

import {
    buildDownloadPath,
    buildThumbnailPath,
    CLIENT_MEDIA_PATH,
    DEFAULT_MAX_UPLOAD_BYTES,
    parseMxcUri,
} from '@chancery/protocol/media_api';
import {parseResponse} from '@client/http';

import type {RestClient} from './client';
import type {MediaAddress, ThumbnailSize} from '@chancery/protocol/media_api';
import type {Download, Upload} from '@client/transfers';

const UPLOAD_PATH = '/media';

const configSchema = z.object({'m.upload.size': z.number().nonnegative().nullish()});
const uploadSchema = z.object({mxcUri: z.string().refine(parseMxcUri)});

/** For data that fits in memory. Resolves with its `mxc://` URI. */
export async function uploadBytes(client: RestClient, bytes: Uint8Array): Promise<string> {
    return parseResponse(uploadSchema, await client.request('POST', UPLOAD_PATH, new Uint8Array(bytes))).mxcUri;
}

export function downloadBytes(client: RestClient, address: MediaAddress): Promise<Uint8Array> {
    return client.getBytes(buildDownloadPath(address));
}

/** Resolves with the `mxc://` URI of the file. */
export async function uploadFile(client: RestClient, upload: Upload): Promise<string> {
    return parseResponse(uploadSchema, await client.postFile(UPLOAD_PATH, upload)).mxcUri;
}

export function downloadFile(client: RestClient, address: MediaAddress, thumbnailSize: ThumbnailSize | undefined, download: Download) {
    return client.getFile(thumbnailSize ? buildThumbnailPath(address, thumbnailSize) : buildDownloadPath(address), download);
}

export async function getUploadLimit(client: RestClient): Promise<number> {
    const config = parseResponse(configSchema, await client.request('GET', `${CLIENT_MEDIA_PATH}/config`));
    return config['m.upload.size'] ?? DEFAULT_MAX_UPLOAD_BYTES;
}
