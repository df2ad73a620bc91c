// ADTS (ISO/IEC 14496-3) is a sequence of AAC frames. Each has a header with its length and the parameters of the stream.

export type AacStream = {
    sampleRate: number;

    /** The 16-bit AudioSpecificConfig: object type, sample rate index and channel configuration. */
    decoderConfig: number;

    /** Without their headers. */
    frames: Uint8Array[];
};

export const SAMPLES_PER_FRAME = 1_024;

const HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;
const SYNC_WORD = 0xfff;
const SAMPLE_RATES = [96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8_000, 7_350];

function splitFrames(bytes: Uint8Array, view: DataView): Uint8Array[] {
    const frames: Uint8Array[] = [];
    let offset = 0;
    while (offset + HEADER_BYTES <= bytes.length && view.getUint16(offset) >> 4 === SYNC_WORD) {
        const hasChecksum = (view.getUint8(offset + 1) & 0x1) === 0;
        const start = offset + HEADER_BYTES + (hasChecksum ? CHECKSUM_BYTES : 0);
        const end = offset + ((view.getUint32(offset + 3) >> 13) & 0x1fff);
        if (end < start || end > bytes.length) {
            break;
        }
        frames.push(bytes.subarray(start, end));
        offset = end;
    }
    return frames;
}

/** Reads the complete frames at the start of `bytes`. Returns undefined if there are none. */
export function parseAdts(bytes: Uint8Array): AacStream | undefined {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const frames = splitFrames(bytes, view);
    if (frames.length === 0) {
        return undefined;
    }

    const parameters = view.getUint16(2);
    const objectType = (parameters >> 14) + 1;
    const sampleRateIndex = (parameters >> 10) & 0xf;
    const channelConfiguration = (parameters >> 6) & 0x7;
    const sampleRate = SAMPLE_RATES[sampleRateIndex];
    const decoderConfig = (objectType << 11) | (sampleRateIndex << 7) | (channelConfiguration << 3);
    return sampleRate === undefined ? undefined : {sampleRate, decoderConfig, frames};
}

/** In milliseconds. */
export function measureAdtsDuration(bytes: Uint8Array): number {
    const stream = parseAdts(bytes);
    return stream ? Math.round((stream.frames.length * SAMPLES_PER_FRAME * 1_000) / stream.sampleRate) : 0;
}
