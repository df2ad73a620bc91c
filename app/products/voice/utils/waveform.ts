import type {Waveform} from '@voice/types';

export const MAX_LEVEL = 1_024;

/** The number of levels in an event. */
export const WAVEFORM_LENGTH = 100;

const SILENCE_DECIBELS = -55;

/** Returns the root mean square of `samples` in decibels, where 0 is full scale. */
export function measureDecibels(samples: Float32Array): number {
    return 10 * Math.log10(samples.reduce((sum, sample) => sum + (sample * sample), 0) / samples.length);
}

export function clampLevel(level: number): number {
    return Math.round(Math.max(0, Math.min(level, MAX_LEVEL)));
}

export function toLevel(decibels: number): number {
    return clampLevel((1 - (decibels / SILENCE_DECIBELS)) * MAX_LEVEL);
}

/** Averages or repeats levels. An empty waveform gives silence. */
export function resampleWaveform(waveform: Waveform, length: number): Waveform {
    return Array.from({length}, (_value, index) => {
        const start = Math.floor((index * waveform.length) / length);
        const end = Math.max(Math.floor(((index + 1) * waveform.length) / length), start + 1);
        return Math.round(waveform.slice(start, end).reduce((sum, level) => sum + level, 0) / (end - start));
    });
}

/** Scales the highest level to `MAX_LEVEL`. */
export function normalizeWaveform(waveform: Waveform): Waveform {
    const peak = Math.max(...waveform, 1);
    return waveform.map((level) => Math.round((level / peak) * MAX_LEVEL));
}
