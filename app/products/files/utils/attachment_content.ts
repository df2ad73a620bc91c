// Converts between attachments and the content of Matrix's `m.file`, `m.image`, `m.video` and `m.audio` messages.

import {z} from 'zod';

import {parseMxcUri} from '@chancery/protocol/media_api';
import {replaceLoneSurrogates} from '@utils/untrusted_text';

import {sanitizeFileName} from './file_name';
import {BINARY_MIME_TYPE, isMediaType} from './media_types';
import {parseUploadUri} from './upload_uri';

import type {JsonObject} from '@chancery/protocol/events';
import type {Attachment, AttachmentKind, MediaSource} from '@files/types';

const KINDS_BY_MSGTYPE = new Map<unknown, AttachmentKind>([
    ['m.audio', 'audio'],
    ['m.file', 'file'],
    ['m.image', 'image'],
    ['m.video', 'video'],
]);

function createBase64Schema(byteCount: number) {
    return z.string().regex(new RegExp(`^[\\w+/-]{${Math.ceil((byteCount * 4) / 3)}}={0,2}$`));
}

const encryptedFileSchema = z.object({
    v: z.literal('v2'),
    url: z.string().refine(parseMxcUri),
    key: z.object({alg: z.literal('A256CTR'), k: createBase64Schema(32)}),
    iv: createBase64Schema(16),
    hashes: z.object({sha256: createBase64Schema(32)}),
});

const urlSchema = z.string().refine((url) => parseMxcUri(url) ?? parseUploadUri(url)).optional().catch(undefined);
const textSchema = z.string().optional().catch(undefined);
const quantitySchema = z.number().nonnegative().optional().catch(undefined);

// A malformed `file` fails the whole parse, so that a plain `url` beside it is never used without the hash check.
const contentSchema = z.object({
    body: z.string(),
    filename: textSchema,
    url: urlSchema,
    file: encryptedFileSchema.nullish(),
    info: z.object({
        mimetype: textSchema,
        size: quantitySchema,
        w: quantitySchema,
        h: quantitySchema,
        duration: quantitySchema,
        thumbnail_url: urlSchema,
        thumbnail_file: encryptedFileSchema.optional().catch(undefined),
        thumbnail_info: z.object({mimetype: textSchema}).optional().catch(undefined),
    }).optional().catch(undefined),
});

type EncryptedFile = z.output<typeof encryptedFileSchema>;

function toSource(file: EncryptedFile | undefined, url: string | undefined, mimeType = BINARY_MIME_TYPE): MediaSource | undefined {
    if (file) {
        return {url: file.url, mimeType, fileKey: {key: file.key.k, iv: file.iv, sha256: file.hashes.sha256}};
    }
    return url === undefined ? undefined : {url, mimeType};
}

/** Returns undefined unless `content` is a well-formed attachment. Media of a type that is not allow-listed counts as a file. */
export function parseAttachment(content: JsonObject): Attachment | undefined {
    const kind = KINDS_BY_MSGTYPE.get(content.msgtype);
    const fields = kind && contentSchema.safeParse(content).data;
    const source = fields && toSource(fields.file ?? undefined, fields.url, fields.info?.mimetype);
    if (!source) {
        return undefined;
    }

    const {body, filename, info = {}} = fields;
    return {
        kind: kind === 'file' || (info.mimetype && !isMediaType(info.mimetype, kind)) ? 'file' : kind,
        name: sanitizeFileName(filename || body),
        caption: filename && body.trim() && filename !== body ? replaceLoneSurrogates(body) : undefined,
        size: info.size,
        dimensions: info.w && info.h ? {width: info.w, height: info.h} : undefined,
        durationMs: info.duration,
        source,
        thumbnail: toSource(info.thumbnail_file, info.thumbnail_url, info.thumbnail_info?.mimetype),
    };
}

function formatSource({url, fileKey}: MediaSource, fieldPrefix: '' | 'thumbnail_'): JsonObject {
    if (!fileKey) {
        return {[`${fieldPrefix}url`]: url};
    }

    const key = {kty: 'oct', alg: 'A256CTR', key_ops: ['encrypt', 'decrypt'], ext: true, k: fileKey.key};
    return {[`${fieldPrefix}url`]: null, [`${fieldPrefix}file`]: {v: 'v2', url, key, iv: fileKey.iv, hashes: {sha256: fileKey.sha256}}};
}

/** Returns the JSON merge patch that replaces the `upload://` URIs of queued content with the uploaded sources. */
export function buildUploadPatch(source: MediaSource, thumbnail: MediaSource | undefined): JsonObject {
    return {...formatSource(source, ''), ...thumbnail && {info: formatSource(thumbnail, 'thumbnail_')}};
}
