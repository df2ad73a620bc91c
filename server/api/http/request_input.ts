import {promisify} from 'node:util';

import express from 'express';

import {DEFAULT_MAX_BODY_BYTES} from '#api/route';
import {assertWellFormedJson, parseInput} from '#api/validation';
import {limitByteCount} from '#utils/byte_stream';
import {assertBodyValueCount} from '#utils/json_size';
import {MatrixError} from '@chancery/protocol/errors';

import {BodyTooLargeError} from './responses.ts';

import type {Route} from '#api/route';
import type {Settings} from '#settings/schema';
import type {ByteStream} from '#utils/byte_stream';
import type {Request, Response} from 'express';
import type {z} from 'zod';

type ParsedBody = {
    body?: unknown;
    rawBody?: unknown;
};

type BodyReader = (request: Request, response: Response) => ParsedBody | Promise<ParsedBody>;

const utf8Decoder = new TextDecoder('utf-8', {fatal: true});

function parseJson(bytes: Buffer): unknown {
    try {
        const json = utf8Decoder.decode(bytes);
        assertBodyValueCount(json);
        return JSON.parse(json);
    } catch (error) {
        throw error instanceof MatrixError ? error : new MatrixError(400, 'M_NOT_JSON', 'The request body is not valid UTF-8 JSON');
    }
}

function parseBody(schema: z.ZodType, bytes: Buffer | undefined): ParsedBody {
    if (!bytes?.length) {
        return {body: parseInput(schema, undefined, 'M_NOT_JSON')};
    }

    const rawBody = parseJson(bytes);
    assertWellFormedJson(rawBody);
    return {body: parseInput(schema, rawBody, 'M_BAD_JSON'), rawBody};
}

async function* streamRequestBody(request: Request): AsyncGenerator<Buffer> {
    try {
        yield* request.iterator({destroyOnReturn: false}) as AsyncIterable<Buffer>;
    } catch {
        throw new MatrixError(400, 'M_UNKNOWN', 'The connection closed before the end of the request body');
    } finally {
        // Destroying the request would close the connection before the error response, so unread bytes are discarded instead.
        request.resume();
    }
}

/** Returns an upper bound of the body's length. A declared length above `maxBytes` is refused before any of the body is read. */
function getBodyLengthBound({headers}: Request, maxBytes: number): number {
    const length = Number(headers['content-length'] ?? (headers['transfer-encoding'] === undefined ? 0 : maxBytes));
    if (length > maxBytes) {
        throw new BodyTooLargeError(maxBytes);
    }
    return length;
}

/** Returns how much of the body will be held in memory. An upload is streamed. */
export function getBufferedBodyBytes(route: Route, request: Request): number {
    return route.isUpload ? 0 : getBodyLengthBound(request, route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES);
}

function openUploadBody(request: Request, maxBytes: number): ByteStream {
    return limitByteCount(streamRequestBody(request), getBodyLengthBound(request, maxBytes), () => new BodyTooLargeError(maxBytes));
}

/** Matrix clients need not send a `Content-Type`, so every body except an upload is read as JSON. */
export function createBodyReader(route: Route, settings: Settings): BodyReader {
    if (route.isUpload) {
        return (request) => ({body: openUploadBody(request, settings.maxUploadBytes)});
    }

    const readBytes = promisify(express.raw({type: () => true, inflate: false, limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES}));

    return async (request, response) => {
        await readBytes(request, response);
        return route.body ? parseBody(route.body, request.body as Buffer | undefined) : {};
    };
}

/** PostgreSQL cannot store NUL in text, and `%00` is the only way to write one in a URL. */
export function assertUrlHasNoNul(request: Request): void {
    if (request.url.includes('%00')) {
        throw new MatrixError(400, 'M_INVALID_PARAM', 'The URL contains a NUL character');
    }
}

export function parseUrlParameters(route: Route, request: Request): {params: unknown; query: unknown} {
    assertUrlHasNoNul(request);
    return {
        params: route.params && parseInput(route.params, request.params, 'M_INVALID_PARAM'),
        query: route.query && parseInput(route.query, request.query, 'M_INVALID_PARAM'),
    };
}
