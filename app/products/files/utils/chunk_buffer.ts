import type {Bytes} from '@typings/platform/file_storage';

export function concatenateBytes(pieces: Uint8Array[]): Bytes {
    const bytes = new Uint8Array(pieces.reduce((byteCount, piece) => byteCount + piece.length, 0));
    let offset = 0;
    for (const piece of pieces) {
        bytes.set(piece, offset);
        offset += piece.length;
    }
    return bytes;
}

/** Regroups bytes into chunks of `chunkSize`. `flushBytes` passes on the shorter last one. */
export function createChunkBuffer(chunkSize: number, writeChunk: (chunk: Bytes) => Promise<void>) {
    let pieces: Uint8Array[] = [];
    let bufferedByteCount = 0;

    const flushBytes = async (): Promise<void> => {
        const chunk = concatenateBytes(pieces);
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
