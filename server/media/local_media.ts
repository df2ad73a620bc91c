import {randomBytes} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';

import {MoreThan} from 'typeorm';

import {createDeactivatedError} from '#accounts/sessions';
import {MediaReservationEntity} from '#database/entities/media';
import {MatrixError} from '@chancery/protocol/errors';
import {formatMxcUri} from '@chancery/protocol/media_api';

import {findMedia, insertMedia, MediaExistsError, ORIGINAL_VARIANT} from './media_records.ts';

import type {Database} from '#database/database';
import type {Media} from '#database/entities/media';
import type {Settings} from '#settings/schema';
import type {Blobs} from './blobs.ts';
import type {MediaFile} from './media_file.ts';
import type {MediaKey} from './media_records.ts';
import type {MediaAddress} from '@chancery/protocol/media_api';

/** How long to wait for the content of a reserved media ID. */
export type UploadWait = {timeoutMs: number; signal: AbortSignal};

export const MAX_RESERVATIONS_PER_USER = 50;
const RESERVATION_DURATION_MS = 86_400_000;
const MEDIA_ID_BYTES = 18;

/** The upload may arrive at another process. */
const UPLOAD_POLL_INTERVAL_MS = 250;

/** An upload can outlast its account. The row lock orders its commit with that of a deactivation. */
const LOCK_ACTIVE_USER = 'SELECT FROM users WHERE user_id = $1 AND deactivated_ts IS NULL FOR SHARE';

class UnknownMediaError extends MatrixError {
    constructor(mediaId: string) {
        super(404, 'M_NOT_FOUND', `There is no media ${mediaId}`);
    }
}

function generateMediaId(): string {
    return randomBytes(MEDIA_ID_BYTES).toString('base64url');
}

/** The media that this server's users upload. */
export class LocalMedia {
    readonly #blobs: Blobs;
    readonly #database: Database;
    readonly #serverName: string;

    constructor({blobs, database, settings}: {blobs: Blobs; database: Database; settings: Settings}) {
        this.#blobs = blobs;
        this.#database = database;
        this.#serverName = settings.serverName;
    }

    /** Resolves to the `mxc://` URI once the file is durable. */
    async uploadFile(userId: string, file: MediaFile): Promise<string> {
        const key = this.#buildKey(generateMediaId());
        await this.#storeFile(userId, key, file);
        return formatMxcUri(key);
    }

    async reserveMediaId(userId: string): Promise<{mxcUri: string; expiresTs: number}> {
        const {manager} = this.#database;
        if (await manager.countBy(MediaReservationEntity, {userId, expiresTs: MoreThan(Date.now())}) >= MAX_RESERVATIONS_PER_USER) {
            throw new MatrixError(429, 'M_LIMIT_EXCEEDED', `At most ${MAX_RESERVATIONS_PER_USER} media IDs may await their content`);
        }

        const reservation = {mediaId: generateMediaId(), userId, expiresTs: Date.now() + RESERVATION_DURATION_MS};
        await manager.insert(MediaReservationEntity, reservation);
        return {mxcUri: formatMxcUri(this.#buildKey(reservation.mediaId)), expiresTs: reservation.expiresTs};
    }

    /** A failed upload keeps the reservation, so that the client can retry. */
    async uploadReservedFile(userId: string, {serverName, mediaId}: MediaAddress, file: MediaFile): Promise<void> {
        if (serverName !== this.#serverName) {
            throw new UnknownMediaError(mediaId);
        }

        const key = this.#buildKey(mediaId);
        const ownerId = await this.#findReservationOwner(mediaId);
        if (!ownerId) {
            throw await findMedia(this.#database, key) ? new MediaExistsError(mediaId) : new UnknownMediaError(mediaId);
        }
        if (ownerId !== userId) {
            throw new MatrixError(403, 'M_FORBIDDEN', `Media ${mediaId} was created by another user`);
        }
        await this.#storeFile(userId, key, file);
    }

    async getMedia(mediaId: string, wait: UploadWait): Promise<Media> {
        const key = this.#buildKey(mediaId);
        let media = await findMedia(this.#database, key);
        if (!media) {
            await this.#waitWhileReserved(mediaId, wait);
            media = await findMedia(this.#database, key);
        }
        if (!media) {
            throw new UnknownMediaError(mediaId);
        }
        return media;
    }

    #buildKey(mediaId: string): MediaKey {
        return {serverName: this.#serverName, mediaId, variant: ORIGINAL_VARIANT};
    }

    #storeFile(uploaderId: string, key: MediaKey, {content, ...metadata}: MediaFile): Promise<void> {
        return this.#blobs.writeBlob(content, async (transaction, blob) => {
            if ((await transaction.query(LOCK_ACTIVE_USER, [uploaderId])).length === 0) {
                throw createDeactivatedError();
            }
            await insertMedia(transaction, {...key, ...metadata, ...blob, uploaderId, createdTs: Date.now(), cacheAccessTs: null});
            await transaction.manager.delete(MediaReservationEntity, {mediaId: key.mediaId});
        });
    }

    async #findReservationOwner(mediaId: string): Promise<string | undefined> {
        return (await this.#database.manager.findOneBy(MediaReservationEntity, {mediaId, expiresTs: MoreThan(Date.now())}))?.userId;
    }

    async #waitWhileReserved(mediaId: string, {timeoutMs, signal}: UploadWait): Promise<void> {
        const deadline = performance.now() + timeoutMs;
        while (await this.#findReservationOwner(mediaId)) {
            if (signal.aborted || performance.now() >= deadline) {
                throw new MatrixError(504, 'M_NOT_YET_UPLOADED', `The content of media ${mediaId} has not been uploaded yet`);
            }
            await sleep(UPLOAD_POLL_INTERVAL_MS);
        }
    }
}
