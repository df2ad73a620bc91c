/**
 * Keeps the media store free of blobs that nothing references.
 *
 * The store takes no part in database transactions. A blob is therefore recorded with an expiry time before its first byte is
 * written, the writing process renews that lease, and the transaction that references the blob clears it. A failed write deletes
 * its blob at once. The lease of a killed process runs out, and then any process deletes the blob. Deletion first claims the
 * lease, which makes a late commit fail instead of referencing deleted bytes.
 */
import {randomUUID} from 'node:crypto';

import {In, MoreThan} from 'typeorm';

import {MediaBlobEntity} from '#database/entities/media';

import type {Database} from '#database/database';
import type {SqlExecutor} from '#database/sql';
import type {ByteStream} from '#utils/byte_stream';
import type {ByteRange, MediaStore} from './stores/media_store.ts';
import type {Logger} from 'pino';

export type StoredBlob = {blobId: string; byteCount: number};
type ReferenceWriter<Result> = (transaction: SqlExecutor, blob: StoredBlob) => Promise<Result>;

export const LEASE_DURATION_MS = 300_000;
const CLAIMED_TS = 0;
const MAX_DELETIONS_PER_RUN = 1_000;

const CLAIM_EXPIRED_BLOBS = `
    UPDATE media_blobs SET expires_ts = ${CLAIMED_TS}
    WHERE blob_id IN (SELECT blob_id FROM media_blobs WHERE expires_ts < $1 LIMIT ${MAX_DELETIONS_PER_RUN} FOR UPDATE SKIP LOCKED)
    RETURNING blob_id AS "blobId"`;

/** Returns no row if the blob is referenced, as after a commit whose acknowledgement was lost. */
const CLAIM_UNREFERENCED_BLOB = `
    INSERT INTO media_blobs (blob_id, expires_ts) VALUES ($1, ${CLAIMED_TS})
    ON CONFLICT (blob_id) DO UPDATE SET expires_ts = ${CLAIMED_TS} WHERE media_blobs.expires_ts IS NOT NULL
    RETURNING blob_id AS "blobId"`;

export class Blobs {
    readonly #database: Database;
    readonly #logger: Logger;
    readonly #store: MediaStore;
    readonly #activeWrites = new Map<string, Promise<unknown>>();

    constructor({database, logger, mediaStore}: {database: Database; logger: Logger; mediaStore: MediaStore}) {
        this.#database = database;
        this.#logger = logger;
        this.#store = mediaStore;
    }

    /** Stores `content`, then runs `writeReference` in a transaction. The blob is kept only if that commits. */
    writeBlob<Result>(content: ByteStream, writeReference: ReferenceWriter<Result>): Promise<Result> {
        const blobId = randomUUID();
        const write = this.#writeAndCommit(blobId, content, writeReference).finally(() => this.#activeWrites.delete(blobId));
        this.#activeWrites.set(blobId, write);
        return write;
    }

    async* readBlob({blobId, byteCount}: StoredBlob, range?: ByteRange): AsyncGenerator<Buffer> {
        if (byteCount > 0) {
            yield* this.#store.readBlob(blobId, range ?? {start: 0, end: byteCount - 1});
        }
    }

    /** For blobs whose references `transaction` deletes. They stay for one lease, so that downloads in progress can finish. */
    async releaseBlobs(transaction: SqlExecutor, blobIds: string[]): Promise<void> {
        const expiresTs = Date.now() + LEASE_DURATION_MS;
        await transaction.query('UPDATE media_blobs SET expires_ts = $2 WHERE blob_id = ANY($1)', [blobIds, expiresTs]);
    }

    async renewLeases(now: number): Promise<void> {
        const ownLeases = {blobId: In([...this.#activeWrites.keys()]), expiresTs: MoreThan(CLAIMED_TS)};
        await this.#database.manager.update(MediaBlobEntity, ownLeases, {expiresTs: now + LEASE_DURATION_MS});
    }

    deleteExpiredBlobs(now: number): Promise<void> {
        return this.#claimAndDelete(CLAIM_EXPIRED_BLOBS, [now]);
    }

    /** Waits until interrupted writes have deleted their blobs. */
    async stop(): Promise<void> {
        await Promise.allSettled(this.#activeWrites.values());
    }

    async #writeAndCommit<Result>(blobId: string, content: ByteStream, writeReference: ReferenceWriter<Result>): Promise<Result> {
        let byteCount = 0;
        async function* countBytes(): AsyncGenerator<Buffer> {
            for await (const bytes of content) {
                byteCount += bytes.length;
                yield bytes;
            }
        }

        await this.#database.manager.insert(MediaBlobEntity, {blobId, expiresTs: Date.now() + LEASE_DURATION_MS});
        try {
            await this.#store.writeBlob(blobId, countBytes());
            return await this.#commitBlob({blobId, byteCount}, writeReference);
        } catch (error) {
            await this.#claimAndDelete(CLAIM_UNREFERENCED_BLOB, [blobId]).catch((deletionError: unknown) => {
                this.#logger.warn({err: deletionError, blobId}, 'Cannot delete a partial blob until its lease expires');
            });
            throw error;
        }
    }

    #commitBlob<Result>(blob: StoredBlob, writeReference: ReferenceWriter<Result>): Promise<Result> {
        return this.#database.runTransaction(async (transaction) => {
            const lease = {blobId: blob.blobId, expiresTs: MoreThan(CLAIMED_TS)};
            const {affected} = await transaction.manager.update(MediaBlobEntity, lease, {expiresTs: null});
            if (!affected) {
                throw new Error(`The lease of blob ${blob.blobId} expired before its write finished`);
            }
            return writeReference(transaction, blob);
        });
    }

    async #claimAndDelete(claimStatement: string, parameters: unknown[]): Promise<void> {
        for (const {blobId} of await this.#database.query<{blobId: string}>(claimStatement, parameters)) {
            await this.#store.deleteBlob(blobId);
            await this.#database.manager.delete(MediaBlobEntity, {blobId});
        }
    }
}
