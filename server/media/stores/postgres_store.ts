import {Semaphore} from 'async-mutex';

import {MediaChunkEntity} from '#database/entities/media';
import {prepareStatement} from '#database/sql';
import {splitIntoChunks} from '#utils/byte_stream';

import type {Database} from '#database/database';
import type {Settings} from '#settings/schema';
import type {ByteStream} from '#utils/byte_stream';
import type {ByteRange, MediaStore} from './media_store.ts';

/** Offsets map to chunk indexes through this size, so changing it needs a migration. */
const CHUNK_BYTES = 262_144;
const MAX_POOL_SHARE = 0.4;

const INSERT_CHUNK = prepareStatement('INSERT INTO media_chunks (blob_id, chunk_index, bytes) VALUES ($1, $2, $3)');
const SELECT_CHUNK = prepareStatement('SELECT bytes FROM media_chunks WHERE blob_id = $1 AND chunk_index = $2');

/** Each chunk is one statement, so no connection waits for a client. Transfers share a part of the pool and leave the rest to messages. */
export class PostgresMediaStore implements MediaStore {
    readonly #database: Database;
    readonly #connections: Semaphore;

    constructor({database, settings}: {database: Database; settings: Settings}) {
        this.#database = database;
        this.#connections = new Semaphore(Math.floor(settings.databasePoolSize * MAX_POOL_SHARE));
    }

    async writeBlob(blobId: string, content: ByteStream): Promise<void> {
        let chunkIndex = 0;
        for await (const bytes of splitIntoChunks(content, CHUNK_BYTES)) {
            const parameters = [blobId, chunkIndex++, bytes];
            await this.#connections.runExclusive(() => this.#database.query(INSERT_CHUNK, parameters));
        }
    }

    async* readBlob(blobId: string, {start, end}: ByteRange): AsyncGenerator<Buffer> {
        for (let chunkIndex = Math.floor(start / CHUNK_BYTES); chunkIndex * CHUNK_BYTES <= end; chunkIndex++) {
            const parameters = [blobId, chunkIndex];
            const [chunk] = await this.#connections.runExclusive(() => this.#database.query<{bytes: Buffer}>(SELECT_CHUNK, parameters));
            if (!chunk) {
                throw new Error(`Blob ${blobId} has no chunk ${chunkIndex}`);
            }

            const chunkOffset = chunkIndex * CHUNK_BYTES;
            yield chunk.bytes.subarray(Math.max(start - chunkOffset, 0), (end - chunkOffset) + 1);
        }
    }

    async deleteBlob(blobId: string): Promise<void> {
        await this.#connections.runExclusive(() => this.#database.manager.delete(MediaChunkEntity, {blobId}));
    }
}
