import * as z from 'zod';

import {parseServerName} from './identifiers.ts';

export const DEFAULT_MAX_UPLOAD_BYTES = 100 * 1024 * 1024;
export const MAX_FILE_NAME_LENGTH = 255;
export const CLIENT_MEDIA_PATH = '/_matrix/client/v1/media';

const MXC_URI_PATTERN = /^mxc:\/\/([^/]+)\/([^/]+)$/;

/** The server name grammar admits `.` and `..`, which a URL parser would resolve as path segments. */
const mediaServerNameSchema = z.string().refine((name) => parseServerName(name) && !name.startsWith('.'), 'Expected a server name');

/** The two halves of an `mxc://` URI. */
export const mediaAddressSchema = z.object({
    serverName: mediaServerNameSchema,
    mediaId: z.string().regex(/^[\w-]{1,255}$/, 'Expected 1 to 255 ASCII letters, digits, "_" or "-"'),
});

export const fileNameSchema = z.string().max(MAX_FILE_NAME_LENGTH).refine((name) => !name.includes('\0'), 'Expected no NUL character');

/** Query of `POST /media`. The request body is the file, and `Content-Type` is its type. */
export const uploadQuerySchema = z.object({filename: fileNameSchema.optional()});

export type MediaAddress = z.output<typeof mediaAddressSchema>;

/** Response of `POST /media`. */
export type UploadResponse = {mxcUri: string};

/** Response of `GET /_matrix/client/v1/media/config`. The size is in bytes. */
export type MediaConfigResponse = {'m.upload.size': number};

export type ThumbnailSize = {
    width: number;
    height: number;

    /** `crop` fills the size, and `scale` fits within it. */
    method: 'crop' | 'scale';
};

export function parseMxcUri(mxcUri: string): MediaAddress | undefined {
    const [, serverName, mediaId] = MXC_URI_PATTERN.exec(mxcUri) ?? [];
    return mediaAddressSchema.safeParse({serverName, mediaId}).data;
}

/** Returns `value` if it is a valid `mxc://` URI. */
export function toMxcUri(value: unknown): string | undefined {
    return typeof value === 'string' && parseMxcUri(value) ? value : undefined;
}

export function formatMxcUri({serverName, mediaId}: MediaAddress): string {
    return `mxc://${serverName}/${mediaId}`;
}

function encodeAddress({serverName, mediaId}: MediaAddress): string {
    return `${encodeURIComponent(serverName)}/${encodeURIComponent(mediaId)}`;
}

export function buildDownloadPath(address: MediaAddress): string {
    return `${CLIENT_MEDIA_PATH}/download/${encodeAddress(address)}`;
}

export function buildThumbnailPath(address: MediaAddress, {width, height, method}: ThumbnailSize): string {
    return `${CLIENT_MEDIA_PATH}/thumbnail/${encodeAddress(address)}?width=${width}&height=${height}&method=${method}`;
}
