import {expect, test} from 'vitest';

import {buildAdtsStream} from '@test/voice/audio_files';

import {measureAdtsDuration} from './adts';
import {buildWavHeader} from './wav';

test('adds up the frames of a long stream', () => {
    expect(measureAdtsDuration(buildAdtsStream(640))).toBe(640_000);
});

test.each([1, 4, 10])('omits a last frame that lacks %i bytes', (missingByteCount) => {
    expect(measureAdtsDuration(buildAdtsStream(16).subarray(0, -missingByteCount))).toBe(15_957);
});

test.each([
    ['an empty file', []],
    ['another format', [...buildWavHeader(0)]],
    ['a frame of length 0', [0xff, 0xf1, 0x58, 0x40, 0x00, 0x1f, 0xfc]],
])('measures 0 for %s', (_description, bytes) => {
    expect(measureAdtsDuration(Uint8Array.from(bytes))).toBe(0);
});
