import {RawResponse} from '#api/route';
import {formatContentHeaders} from '#media/media_file';
import {encodeMultipart} from '#media/multipart';

import type {Blobs, StoredBlob} from '#media/blobs';
import type {FileMetadata} from '#media/media_file';
import type {ByteRange} from '#media/stores/media_store';
import type {ErrorBody} from '@chancery/protocol/errors';
import type {Request} from 'express';

/** The web client shares this origin, so a file that is opened as a document must get no script and no access to the origin. */
const DOWNLOAD_HEADERS = {
    'Accept-Ranges': 'bytes',
    'Access-Control-Expose-Headers': 'Accept-Ranges, Content-Disposition, Content-Range, ETag',
    'Content-Security-Policy': "sandbox; default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    'Cross-Origin-Resource-Policy': 'cross-origin',
    'Referrer-Policy': 'no-referrer',
};

/** HTTP allows a server to ignore `Range`, which this does for a malformed header and for several ranges. */
function selectRange(request: Request, byteCount: number, etag: string): ByteRange | 'unsatisfiable' | undefined {
    const header = request.get('Range');
    if (!header?.startsWith('bytes=') || (request.get('If-Range') ?? etag) !== etag || byteCount === 0) {
        return undefined;
    }

    const ranges = request.range(byteCount, {combine: true});
    if (ranges === -1) {
        // Express also reports a suffix that is longer than the file as unsatisfiable, but it selects the whole file.
        return header.startsWith('bytes=-') ? undefined : 'unsatisfiable';
    }
    return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

function buildUnsatisfiableRangeResponse(byteCount: number): RawResponse {
    const body: ErrorBody = {errcode: 'M_INVALID_PARAM', error: `The range lies outside the ${byteCount} bytes of the file`};
    return new RawResponse(416, {'Content-Type': 'application/json', 'Content-Range': `bytes */${byteCount}`}, JSON.stringify(body));
}

export function buildDownloadResponse(request: Request, blobs: Blobs, media: StoredBlob & FileMetadata): RawResponse {
    const headers = {...DOWNLOAD_HEADERS, ...formatContentHeaders(media), ETag: `"${media.blobId}"`};
    const range = selectRange(request, media.byteCount, headers.ETag);
    if (range === 'unsatisfiable') {
        return buildUnsatisfiableRangeResponse(media.byteCount);
    }
    if (!range) {
        return new RawResponse(200, {...headers, 'Content-Length': media.byteCount}, blobs.readBlob(media));
    }

    const {start, end} = range;
    const rangeHeaders = {'Content-Length': (end - start) + 1, 'Content-Range': `bytes ${start}-${end}/${media.byteCount}`};
    return new RawResponse(206, {...headers, ...rangeHeaders}, blobs.readBlob(media, range));
}

export function buildMultipartResponse(blobs: Blobs, media: StoredBlob & FileMetadata): RawResponse {
    const body = encodeMultipart({headers: formatContentHeaders(media), content: blobs.readBlob(media)}, media.byteCount);
    return new RawResponse(200, {'Content-Type': body.contentType, 'Content-Length': body.byteCount}, body.content);
}
