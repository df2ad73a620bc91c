/** Bytes that are produced only as fast as they are consumed. */
export type ByteStream = AsyncIterable<Buffer> | Iterable<Buffer>;

/** Throws the result of `createError` as soon as `source` exceeds `maxBytes`. */
export async function* limitByteCount(source: ByteStream, maxBytes: number, createError: () => Error): AsyncGenerator<Buffer> {
    let byteCount = 0;
    for await (const bytes of source) {
        byteCount += bytes.length;
        if (byteCount > maxBytes) {
            throw createError();
        }
        yield bytes;
    }
}

/** Yields chunks of `chunkBytes`, then any remainder. They share one buffer, so each is valid only until the next is requested. */
export async function* splitIntoChunks(source: ByteStream, chunkBytes: number): AsyncGenerator<Buffer<ArrayBuffer>> {
    const chunk = Buffer.allocUnsafe(chunkBytes);
    let filledBytes = 0;
    for await (const bytes of source) {
        let offset = 0;
        while (offset < bytes.length) {
            const copiedBytes = bytes.copy(chunk, filledBytes, offset);
            offset += copiedBytes;
            filledBytes += copiedBytes;
            if (filledBytes === chunkBytes) {
                yield chunk;
                filledBytes = 0;
            }
        }
    }
    if (filledBytes > 0) {
        yield chunk.subarray(0, filledBytes);
    }
}
