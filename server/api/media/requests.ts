import {z} from 'zod';

import {countParameterSchema} from '#api/query_schemas';
import {parseContentType} from '#media/media_file';

import type {UploadWait} from '#media/local_media';
import type {MediaFile} from '#media/media_file';
import type {ByteStream} from '#utils/byte_stream';
import type {Request} from 'express';

type DownloadContext = {query: {timeout_ms: number}; createAbortSignal: () => AbortSignal};
type UploadContext = {request: Request; query: {filename?: string}; body: ByteStream};

const DEFAULT_UPLOAD_WAIT_MS = 20_000;
const MAX_UPLOAD_WAIT_MS = 60_000;

/** The largest side that every output format supports. */
const MAX_THUMBNAIL_SIDE = 16_383;

const sideSchema = countParameterSchema.pipe(z.number().min(1).max(MAX_THUMBNAIL_SIDE));

export const downloadQuerySchema = z.object({timeout_ms: countParameterSchema.default(DEFAULT_UPLOAD_WAIT_MS)});

export const thumbnailQuerySchema = downloadQuerySchema.extend({
    width: sideSchema,
    height: sideSchema,
    method: z.enum(['crop', 'scale']).default('scale'),
    animated: z.stringbool().default(false),
});

export function readUploadWait({query, createAbortSignal}: DownloadContext): UploadWait {
    return {timeoutMs: Math.min(query.timeout_ms, MAX_UPLOAD_WAIT_MS), signal: createAbortSignal()};
}

export function readUploadedFile({request, query, body}: UploadContext): MediaFile {
    return {contentType: parseContentType(request.headers['content-type']), fileName: query.filename || null, content: body};
}
