import {createChunkBuffer} from '@files/utils/chunk_buffer';

import {BYTES_PER_SECOND, encodePcm, getPcmDurationMs} from './wav';
import {measureDecibels} from './waveform';

import type {Bytes} from '@typings/platform/file_storage';
import type {RecordOptions} from '@typings/platform/voice';

/** Delivers mono samples at `SAMPLE_RATE`. Resolves once `signal` has aborted or the microphone has been disconnected. */
export type CaptureMicrophone = (onSamples: (samples: Float32Array) => void, signal: AbortSignal) => Promise<void>;

/** Appends headerless PCM once a second. A failed append ends the recording, so what is stored has no gaps. */
export async function recordPcm(
    captureMicrophone: CaptureMicrophone,
    appendBytes: (bytes: Bytes) => Promise<void>,
    {maxDurationMs, signal, onProgress}: RecordOptions,
): Promise<void> {
    const maxByteCount = (maxDurationMs / 1_000) * BYTES_PER_SECOND;
    const {writeBytes, flushBytes} = createChunkBuffer(BYTES_PER_SECOND, appendBytes);
    const controller = new AbortController();
    let byteCount = 0;
    let lastWrite = Promise.resolve();

    const storeSamples = (samples: Float32Array) => {
        const bytes = encodePcm(samples).subarray(0, maxByteCount - byteCount);
        byteCount += bytes.length;
        lastWrite = lastWrite.then(() => writeBytes(bytes));
        lastWrite.catch(() => controller.abort());
        onProgress(getPcmDurationMs(byteCount), measureDecibels(samples));
        if (byteCount === maxByteCount) {
            controller.abort();
        }
    };

    await captureMicrophone(storeSamples, AbortSignal.any([signal, controller.signal]));
    await lastWrite;
    await flushBytes();
}
