import {MediaEntity} from '#database/entities/media';

import {findMedia, insertMedia, MediaExistsError} from './media_records.ts';

import type {Database} from '#database/database';
import type {Media} from '#database/entities/media';
import type {Settings} from '#settings/schema';
import type {Blobs} from './blobs.ts';
import type {MediaFile} from './media_file.ts';
import type {MediaKey} from './media_records.ts';

/** `resources` is disposed of once the file has been stored, or has failed to be. */
type FileLoader = (resources: DisposableStack) => Promise<MediaFile>;

/** An entry that was accessed more recently than this is read without a write. */
const ACCESS_TIME_RESOLUTION_MS = 60_000;

/** Counting a minimum size per entry also bounds the number of entries. */
const MIN_ENTRY_BYTES = 4_096;

const EVICT_ENTRIES = `
    DELETE FROM media USING (
        SELECT blob_id, sum(greatest(byte_count, ${MIN_ENTRY_BYTES})) OVER (ORDER BY cache_access_ts DESC, blob_id) AS cumulative_bytes
        FROM media WHERE cache_access_ts IS NOT NULL
    ) AS entries
    WHERE media.blob_id = entries.blob_id AND entries.cumulative_bytes > $1
    RETURNING media.blob_id AS "blobId"`;

/** Remote media and thumbnails, which can be produced again. They are kept in the media store and shared by all processes. */
export class MediaCache {
    readonly #blobs: Blobs;
    readonly #database: Database;
    readonly #maxBytes: number;
    readonly #activeLoads = new Map<string, Promise<Media>>();

    constructor({blobs, database, settings}: {blobs: Blobs; database: Database; settings: Settings}) {
        this.#blobs = blobs;
        this.#database = database;
        this.#maxBytes = settings.mediaCacheBytes;
    }

    /** Calls `loadFile` on a miss. Concurrent calls with one key share the first call's result. */
    getOrLoad(key: MediaKey, loadFile: FileLoader): Promise<Media> {
        const loadKey = `${key.serverName}/${key.mediaId}/${key.variant}`;
        let load = this.#activeLoads.get(loadKey);
        if (!load) {
            load = this.#findOrLoad(key, loadFile).finally(() => this.#activeLoads.delete(loadKey));
            this.#activeLoads.set(loadKey, load);
        }
        return load;
    }

    /** Evicts the least recently used entries until the rest fit in `CHANCERY_MEDIA_CACHE_BYTES`. */
    evictEntries(): Promise<void> {
        return this.#database.runTransaction(async (transaction) => {
            const entries = await transaction.query<{blobId: string}>(EVICT_ENTRIES, [this.#maxBytes]);
            await this.#blobs.releaseBlobs(transaction, entries.map(({blobId}) => blobId));
        });
    }

    async #findOrLoad(key: MediaKey, loadFile: FileLoader): Promise<Media> {
        const media = await findMedia(this.#database, key);
        if (!media) {
            return this.#loadEntry(key, loadFile);
        }
        if (Number(media.cacheAccessTs) < Date.now() - ACCESS_TIME_RESOLUTION_MS) {
            await this.#database.manager.update(MediaEntity, {blobId: media.blobId}, {cacheAccessTs: Date.now()});
        }
        return media;
    }

    async #loadEntry(key: MediaKey, loadFile: FileLoader): Promise<Media> {
        try {
            using resources = new DisposableStack();
            const {content, ...metadata} = await loadFile(resources);
            return await this.#blobs.writeBlob(content, async (transaction, blob) => {
                const media = {...key, ...metadata, ...blob, uploaderId: null, createdTs: Date.now(), cacheAccessTs: Date.now()};
                await insertMedia(transaction, media);
                return media;
            });
        } catch (error) {
            // Another process has loaded the same entry.
            if (error instanceof MediaExistsError) {
                return this.#findOrLoad(key, loadFile);
            }
            throw error;
        }
    }
}
