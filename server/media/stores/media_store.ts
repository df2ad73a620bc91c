import type {ByteStream} from '#utils/byte_stream';

/** Both offsets are inclusive, as in HTTP. */
export type ByteRange = {start: number; end: number};

/** Immutable byte sequences by ID. A blob ID is a UUID that this server generated, never a name that another party chose. */
export type MediaStore = {

    /** Resolves once the blob is durable. If `content` throws, it rejects with that error and may leave a partial blob. */
    writeBlob(blobId: string, content: ByteStream): Promise<void>;

    /** `range` is not empty and lies within the blob. The stream throws if the blob does not exist. */
    readBlob(blobId: string, range: ByteRange): AsyncIterable<Buffer>;

    /** Also deletes a partial blob, and succeeds if there is none. */
    deleteBlob(blobId: string): Promise<void>;
};
