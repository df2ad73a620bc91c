// 16 kHz mono WAV with 16-bit samples.

import type {Bytes} from '@typings/platform/file_storage';

export const WAV_MIME_TYPE = 'audio/wav';
export const SAMPLE_RATE = 16_000;
export const BYTES_PER_SAMPLE = 2;
export const BYTES_PER_SECOND = SAMPLE_RATE * BYTES_PER_SAMPLE;

const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;
const MAX_SAMPLE = 0x7fff;

export function getPcmDurationMs(byteCount: number): number {
    return Math.floor((byteCount * 1_000) / BYTES_PER_SECOND);
}

/** Clips `samples` to the range from -1 to 1. */
export function encodePcm(samples: Float32Array): Bytes {
    const view = new DataView(new ArrayBuffer(samples.length * BYTES_PER_SAMPLE));
    for (let index = 0; index < samples.length; index += 1) {
        view.setInt16(index * BYTES_PER_SAMPLE, Math.round(Math.max(-1, Math.min(samples[index] ?? 0, 1)) * MAX_SAMPLE), true);
    }
    return new Uint8Array(view.buffer);
}

export function buildWavHeader(pcmByteCount: number): Bytes {
    const header = new Uint8Array(HEADER_BYTES);
    const view = new DataView(header.buffer);
    const writeTag = (offset: number, tag: string) => header.set(new TextEncoder().encode(tag), offset);

    writeTag(0, 'RIFF');
    view.setUint32(4, (HEADER_BYTES - 8) + pcmByteCount, true);
    writeTag(8, 'WAVEfmt ');
    view.setUint32(16, FORMAT_CHUNK_BYTES, true);
    view.setUint16(20, PCM_FORMAT_TAG, true);
    view.setUint16(22, CHANNEL_COUNT, true);
    view.setUint32(24, SAMPLE_RATE, true);
    view.setUint32(28, BYTES_PER_SECOND, true);
    view.setUint16(32, BYTES_PER_SAMPLE, true);
    view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
    writeTag(36, 'data');
    view.setUint32(40, pcmByteCount, true);
    return header;
}
