import {randomBytes, randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';

import {beforeAll, describe, expect, it} from 'vitest';

import {computeDigest} from './media_requests.ts';

import type {ByteRange, MediaStore} from '@chancery/server/media/stores/media_store';

export type StoreFixture = {
    store: MediaStore;

    /** Inspects the underlying storage for anything that belongs to the blob, complete or not. */
    hasStoredData: (blobId: string) => Promise<boolean>;
};

const MIB = 1024 * 1024;
const SOURCE_CHUNK_BYTES = 70_001;

/** Spans three S3 parts. */
const CONTENT = randomBytes((10 * MIB) + 3);

function* streamBytes(bytes: Buffer): Generator<Buffer> {
    for (let offset = 0; offset < bytes.length; offset += SOURCE_CHUNK_BYTES) {
        yield bytes.subarray(offset, offset + SOURCE_CHUNK_BYTES);
    }
}

export function defineStoreContract(getFixture: () => StoreFixture): void {
    async function writeBytes(bytes: Buffer): Promise<string> {
        const blobId = randomUUID();
        await getFixture().store.writeBlob(blobId, streamBytes(bytes));
        return blobId;
    }

    async function readDigest(blobId: string, range: ByteRange): Promise<string> {
        return computeDigest(Buffer.concat(await Array.fromAsync(getFixture().store.readBlob(blobId, range))));
    }

    it.each([1, MIB, (5 * MIB) - 1, 5 * MIB, CONTENT.length])('returns a blob of %i bytes unchanged', async (byteCount) => {
        const bytes = CONTENT.subarray(0, byteCount);

        expect(await readDigest(await writeBytes(bytes), {start: 0, end: byteCount - 1})).toBe(computeDigest(bytes));
    });

    it('keeps concurrent writes apart', async () => {
        const contents = [randomBytes(MIB), randomBytes(MIB), randomBytes(MIB)];
        const blobIds = await Promise.all(contents.map(writeBytes));

        expect(await Promise.all(blobIds.map((id) => readDigest(id, {start: 0, end: MIB - 1})))).toEqual(contents.map(computeDigest));
    });

    describe('ranges', () => {
        let blobId: string;

        beforeAll(async () => {
            blobId = await writeBytes(CONTENT);
        });

        it.each([
            [0, 0],
            [7, MIB + 7],
            [MIB, (2 * MIB) - 1],
            [(5 * MIB) - 1, 5 * MIB],
            [CONTENT.length - 1, CONTENT.length - 1],
        ])('reads bytes %i to %i', async (start, end) => {
            expect(await readDigest(blobId, {start, end})).toBe(computeDigest(CONTENT.subarray(start, end + 1)));
        });
    });

    it('stays readable after a consumer abandons a read', async () => {
        const blobId = await writeBytes(CONTENT);
        const range = {start: 0, end: CONTENT.length - 1};
        await Readable.from(getFixture().store.readBlob(blobId, range)).take(1).toArray();

        expect(await readDigest(blobId, range)).toBe(computeDigest(CONTENT));
    });

    it('fails to read an unknown blob', async () => {
        await expect(readDigest(randomUUID(), {start: 0, end: 0})).rejects.toThrow();
    });

    it.each([0, 1, 6 * MIB])('deletes a blob of %i bytes and no other', async (byteCount) => {
        const {store, hasStoredData} = getFixture();
        const [deletedId, keptId] = await Promise.all([writeBytes(CONTENT.subarray(0, byteCount)), writeBytes(Buffer.from('kept'))]);
        await store.deleteBlob(deletedId);

        expect([await hasStoredData(deletedId), await hasStoredData(keptId)]).toEqual([false, true]);
    });

    it('accepts the deletion of an unknown blob', async () => {
        await expect(getFixture().store.deleteBlob(randomUUID())).resolves.toBeUndefined();
    });

    it('rejects with the error of a failed source, and deletes the partial blob on request', async () => {
        const {store, hasStoredData} = getFixture();
        const blobId = randomUUID();
        const sourceError = new Error('The source failed');
        function* streamThenFail(): Generator<Buffer> {
            yield* streamBytes(CONTENT.subarray(0, 6 * MIB));
            throw sourceError;
        }

        await expect(store.writeBlob(blobId, streamThenFail())).rejects.toBe(sourceError);
        expect(await hasStoredData(blobId)).toBe(true);

        await store.deleteBlob(blobId);
        expect(await hasStoredData(blobId)).toBe(false);
    });
}
