import {logWarning} from '@utils/log';

import type {CallTone} from '@typings/platform/call_audio';

type Note = {frequencyHz: number; startSeconds: number; durationSeconds: number};
type Pattern = {periodSeconds: number; gain: number; decayPerSecond: number; notes: Note[]};

const FADE_SECONDS = 0.01;
const CHIME_FREQUENCIES_HZ = [659.3, 880, 1108.7, 880, 1318.5];

const PATTERNS: Record<CallTone, Pattern> = {
    ringtone: {
        periodSeconds: 2.6,
        gain: 0.25,
        decayPerSecond: 5,
        notes: CHIME_FREQUENCIES_HZ.map((frequencyHz, index) => ({frequencyHz, startSeconds: index * 0.16, durationSeconds: 0.9})),
    },
    ringback: {periodSeconds: 4, gain: 0.08, decayPerSecond: 0, notes: [{frequencyHz: 425, startSeconds: 0, durationSeconds: 1}]},
};

function renderPattern(context: AudioContext, {periodSeconds, gain, decayPerSecond, notes}: Pattern): AudioBuffer {
    const {sampleRate} = context;
    const buffer = context.createBuffer(1, Math.round(periodSeconds * sampleRate), sampleRate);
    const samples = buffer.getChannelData(0);
    for (const {frequencyHz, startSeconds, durationSeconds} of notes) {
        const noteSamples = samples.subarray(startSeconds * sampleRate, (startSeconds + durationSeconds) * sampleRate);
        noteSamples.forEach((sample, index) => {
            const seconds = index / sampleRate;
            const fade = Math.min(1, seconds / FADE_SECONDS, (durationSeconds - seconds) / FADE_SECONDS);
            const amplitude = gain * fade * Math.exp(-decayPerSecond * seconds);
            noteSamples[index] = sample + (amplitude * Math.sin(2 * Math.PI * frequencyHz * seconds));
        });
    }
    return buffer;
}

/** Loops `tone` through Web Audio until the returned function is called. Browsers keep it silent before the first user gesture. */
export function startSynthesizedTone(tone: CallTone): () => void {
    const context = new AudioContext();
    const source = new AudioBufferSourceNode(context, {buffer: renderPattern(context, PATTERNS[tone]), loop: true});
    source.connect(context.destination);
    source.start();
    return () => {
        context.close().catch((error: unknown) => logWarning('Closing the audio context failed', error));
    };
}
