// ADTS (ISO/IEC 14496-3) is a sequence of AAC frames. Each has a header with its sample rate and length.

const HEADER_BYTES = 7;
const SYNC_WORD = 0xfff;
const SAMPLES_PER_BLOCK = 1_024;
const SAMPLE_RATES = [96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8_000, 7_350];

/** Returns undefined unless a complete frame starts at `offset`. */
function parseFrame(view: DataView, offset: number): {byteCount: number; durationMs: number} | undefined {
    if (offset + HEADER_BYTES > view.byteLength || view.getUint16(offset) >> 4 !== SYNC_WORD) {
        return undefined;
    }

    const sampleRate = SAMPLE_RATES[(view.getUint8(offset + 2) >> 2) & 0xf];
    const byteCount = (view.getUint32(offset + 3) >> 13) & 0x1fff;
    const blockCount = (view.getUint8(offset + 6) & 0x3) + 1;
    if (sampleRate === undefined || byteCount < HEADER_BYTES || offset + byteCount > view.byteLength) {
        return undefined;
    }
    return {byteCount, durationMs: (blockCount * SAMPLES_PER_BLOCK * 1_000) / sampleRate};
}

/** Returns the duration in milliseconds of the complete frames at the start of `bytes`. */
export function measureAdtsDuration(bytes: Uint8Array): number {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    let offset = 0;
    let durationMs = 0;
    for (let frame = parseFrame(view, offset); frame; frame = parseFrame(view, offset)) {
        offset += frame.byteCount;
        durationMs += frame.durationMs;
    }
    return Math.round(durationMs);
}
