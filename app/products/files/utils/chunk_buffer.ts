import type {Bytes} from '@typings/platform/file_storage';

/** Regroups bytes into chunks of `chunkSize`. `flushBytes` passes on the shorter last one. */
export function createChunkBuffer(chunkSize: number, writeChunk: (chunk: Bytes) => Promise<void>) {
    let pieces: Uint8Array[] = [];
    let bufferedByteCount = 0;

    const flushBytes = async (): Promise<void> => {
        const chunk = new Uint8Array(bufferedByteCount);
        let offset = 0;
        for (const piece of pieces) {
            chunk.set(piece, offset);
            offset += piece.length;
        }
        pieces = [];
        bufferedByteCount = 0;
        if (chunk.length > 0) {
            await writeChunk(chunk);
        }
    };

    const writeBytes = async (bytes: Uint8Array): Promise<void> => {
        for (let offset = 0; offset < bytes.length;) {
            const piece = bytes.subarray(offset, offset + (chunkSize - bufferedByteCount));
            pieces.push(piece);
            offset += piece.length;
            bufferedByteCount += piece.length;
            if (bufferedByteCount === chunkSize) {
                await flushBytes();
            }
        }
    };

    return {writeBytes, flushBytes};
}
