import {create as formatDisposition, parse as parseDisposition} from 'content-disposition';
import {z} from 'zod';

import {fileNameSchema} from '@chancery/protocol/media_api';

import type {Media} from '#database/entities/media';
import type {ByteStream} from '#utils/byte_stream';

export type FileMetadata = Pick<Media, 'contentType' | 'fileName'>;
export type MediaFile = FileMetadata & {content: ByteStream};

/** The types that cannot run a script (Matrix: "Serving inline content"). */
const INLINE_CONTENT_TYPES = new Set([
    'application/json',
    'application/ld+json',
    'audio/aac',
    'audio/flac',
    'audio/mp4',
    'audio/mpeg',
    'audio/ogg',
    'audio/wav',
    'audio/wave',
    'audio/webm',
    'audio/x-flac',
    'audio/x-pn-wav',
    'audio/x-wav',
    'image/apng',
    'image/avif',
    'image/gif',
    'image/jpeg',
    'image/png',
    'image/webp',
    'text/css',
    'text/csv',
    'text/plain',
    'video/mp4',
    'video/ogg',
    'video/quicktime',
    'video/webm',
]);

const contentTypeSchema = z.string().max(255).regex(/^[\w.+-]+\/[\w.+-]+( *;[ -~]*)?$/).catch('application/octet-stream');

/** A missing or malformed type becomes `application/octet-stream`. */
export function parseContentType(header: unknown): string {
    return contentTypeSchema.parse(header);
}

/** Reads the headers of another server, whose names are in lower case. An invalid file name is dropped. */
export function parseContentHeaders(headers: Record<string, unknown>): FileMetadata {
    const disposition = headers['content-disposition'];
    const fileName = typeof disposition === 'string' ? parseDisposition(disposition).parameters.filename : undefined;
    return {contentType: parseContentType(headers['content-type']), fileName: fileNameSchema.safeParse(fileName).data || null};
}

function isSafeInline(contentType: string): boolean {
    // Browsers split the header at commas and use the last type, as in `image/png;,text/html`.
    return !contentType.includes(',') && INLINE_CONTENT_TYPES.has(contentType.replace(/ *;.*/, '').toLowerCase());
}

export function formatContentHeaders({contentType, fileName}: FileMetadata): Record<string, string> {
    return {
        'Content-Type': contentType,
        'Content-Disposition': formatDisposition(fileName ?? undefined, {type: isSafeInline(contentType) ? 'inline' : 'attachment'}),
    };
}
