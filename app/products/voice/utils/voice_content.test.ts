import {expect, test} from 'vitest';

import {buildVoiceMessage} from '@test/voice/audio_files';
import {parseMessageContent} from '@utils/message_content';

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
