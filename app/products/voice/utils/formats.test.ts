import {describe, expect, test} from 'vitest';

import {buildAdtsStream, buildVoiceMessage} from '@test/voice/audio_files';
import {parseMessageContent} from '@utils/message_content';

import {measureAdtsDuration} from './adts';
import {buildWavHeader, encodePcm} from './wav';

describe('ADTS', () => {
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
});

describe('WAV', () => {
    test('describes 16 kHz mono PCM of the given size', () => {
        const fields = ['52494646', '247d0000', '57415645', '666d7420', '10000000', '0100', '0100', '803e0000', '007d0000', '0200', '1000'];

        expect(Buffer.from(buildWavHeader(32_000)).toString('hex')).toBe([...fields, '64617461', '007d0000'].join(''));
    });

    test('clips samples beyond full scale', () => {
        expect([...new Int16Array(encodePcm(Float32Array.of(-2, 0, 0.5, 2)).buffer)]).toEqual([-32_767, 0, 16_384, 32_767]);
    });
});

describe('event content', () => {
    const content = buildVoiceMessage('mxc://example.org/voice', 'audio/ogg', 4_200);
    const parseWithChanges = (changes: object) => {
        return parseMessageContent('m.room.message', JSON.parse(JSON.stringify({...content, ...changes})));
    };

    test("reads Element's voice message", () => {
        expect(parseWithChanges({})).toEqual({
            kind: 'voice',
            source: {url: 'mxc://example.org/voice', mimeType: 'audio/ogg'},
            durationMs: 4_200,
            waveform: [0, 512, 1_024, 256].flatMap((level) => Array(25).fill(level)),
        });
    });

    test.each([undefined, null, 'text', {waveform: ['loud'], duration: -1}])('shows silence for the audio details %j', (details) => {
        expect(parseWithChanges({'org.matrix.msc1767.audio': details})).toMatchObject({durationMs: 4_200, waveform: Array(100).fill(0)});
    });

    test('clamps levels to the range from 0 to 1024', () => {
        const {waveform} = parseWithChanges({'org.matrix.msc1767.audio': {waveform: [-5, 1e9]}});

        expect(new Set(waveform)).toEqual(new Set([0, 1_024]));
    });

    test.each([
        ['without the voice marker', {'org.matrix.msc3245.voice': undefined}],
        ['of a type that is not audio', {info: {mimetype: 'text/html'}}],
    ])('treats a message %s as an attachment', (_description, changes) => {
        expect(parseWithChanges(changes).kind).toBe('attachment');
    });
});
