// Browsers only.

import {SAMPLE_RATE} from '@voice/utils/wav';

import type {CaptureMicrophone} from '@voice/utils/pcm_recording';

const WORKLET_URL = `${process.env.EXPO_BASE_URL ?? ''}/microphone_worklet.js`;
const BLOCK_LENGTH = SAMPLE_RATE / 20;

/** Frequencies above half of `SAMPLE_RATE` would alias in the worklet. */
const LOW_PASS_OPTIONS: BiquadFilterOptions = {type: 'lowpass', frequency: 6_500, Q: -1};

function waitForCaptureEnd(stream: MediaStream, signal: AbortSignal): Promise<unknown> {
    return signal.aborted || !stream.active ? Promise.resolve() : new Promise((resolve) => {
        signal.addEventListener('abort', resolve);
        stream.getTracks().forEach((track) => track.addEventListener('ended', resolve));
    });
}

export const captureMicrophone: CaptureMicrophone = async (onSamples, signal) => {
    const stream = await navigator.mediaDevices.getUserMedia({audio: {echoCancellation: false, autoGainControl: true}});
    const context = new AudioContext();
    try {
        await context.audioWorklet.addModule(WORKLET_URL);
        const worklet = new AudioWorkletNode(context, 'microphone', {
            channelCount: 1,
            channelCountMode: 'explicit',
            processorOptions: {outputSampleRate: SAMPLE_RATE, blockLength: BLOCK_LENGTH},
        });
        worklet.port.onmessage = ({data}: MessageEvent<Float32Array>) => onSamples(data);
        context.createMediaStreamSource(stream).
            connect(new BiquadFilterNode(context, LOW_PASS_OPTIONS)).
            connect(new BiquadFilterNode(context, LOW_PASS_OPTIONS)).
            connect(worklet).
            connect(context.destination);

        await waitForCaptureEnd(stream, signal);
        worklet.port.onmessage = null;
    } finally {
        stream.getTracks().forEach((track) => track.stop());
        await context.close();
    }
};
