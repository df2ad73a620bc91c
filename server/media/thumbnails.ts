import {Semaphore} from 'async-mutex';

import {MatrixError} from '@chancery/protocol/errors';

import {ImageTooLargeError} from './image_too_large_error.ts';

import type {Media} from '#database/entities/media';
import type {Settings} from '#settings/schema';
import type {Blobs} from './blobs.ts';
import type {MediaCache} from './media_cache.ts';
import type {MediaFile} from './media_file.ts';
import type {ThumbnailRequest} from './thumbnail_renderer.ts';

/** A decoder needs the whole file in memory. */
const MAX_SOURCE_BYTES = 25 * 1024 * 1024;

/** Each render occupies one of the four libuv threads, which password hashing and DNS lookups also need. */
const MAX_CONCURRENT_RENDERS = 2;
const MAX_PENDING_RENDERS = 200;
const RETRY_DELAY_MS = 1_000;

export class Thumbnails {
    readonly #blobs: Blobs;
    readonly #cache: MediaCache;
    readonly #serverName: string;
    readonly #renderSlots = new Semaphore(MAX_CONCURRENT_RENDERS);
    #pendingRenderCount = 0;

    constructor({blobs, cache, settings}: {blobs: Blobs; cache: MediaCache; settings: Settings}) {
        this.#blobs = blobs;
        this.#cache = cache;
        this.#serverName = settings.serverName;
    }

    async getThumbnail(original: Media, request: ThumbnailRequest): Promise<Media> {
        const {serverName, mediaId} = original;
        const variant = `${request.method}-${request.width}x${request.height}${request.animated ? '-animated' : ''}`;
        try {
            return await this.#cache.getOrLoad({serverName, mediaId, variant}, () => this.#enqueueRender(original, request));
        } catch (error) {
            // Matrix reports oversized remote content as a gateway error.
            const isRemoteTooLarge = error instanceof ImageTooLargeError && serverName !== this.#serverName;
            throw isRemoteTooLarge ? new MatrixError(502, error.errcode, error.message) : error;
        }
    }

    async #enqueueRender(original: Media, request: ThumbnailRequest): Promise<MediaFile> {
        if (original.byteCount > MAX_SOURCE_BYTES) {
            throw new ImageTooLargeError(`${MAX_SOURCE_BYTES} bytes`);
        }
        if (this.#pendingRenderCount >= MAX_PENDING_RENDERS) {
            throw new MatrixError(429, 'M_LIMIT_EXCEEDED', 'Too many thumbnails are pending', {retry_after_ms: RETRY_DELAY_MS});
        }

        this.#pendingRenderCount++;
        try {
            return await this.#renderSlots.runExclusive(async () => {
                const {renderThumbnail} = await import('./thumbnail_renderer.ts');
                return renderThumbnail(Buffer.concat(await Array.fromAsync(this.#blobs.readBlob(original))), request);
            });
        } finally {
            this.#pendingRenderCount--;
        }
    }
}
