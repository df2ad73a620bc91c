// A voice message is an `m.audio` message with the marker of MSC3245 and the waveform of MSC3246, as Element sends it.

import {z} from 'zod';

import {parseAttachment} from '@files/utils/attachment_content';

import {clampLevel, resampleWaveform, WAVEFORM_LENGTH} from './waveform';

import type {JsonObject} from '@chancery/protocol/events';
import type {OutgoingAttachment} from '@files/types';
import type {VoiceContent, VoiceDraft} from '@voice/types';

const VOICE_FIELD = 'org.matrix.msc3245.voice';
const AUDIO_FIELD = 'org.matrix.msc1767.audio';
const MAX_STATED_DURATION_MS = 24 * 60 * 60 * 1_000;

const audioSchema = z.object({
    duration: z.number().nonnegative().optional().catch(undefined),
    waveform: z.array(z.number().transform(clampLevel)).catch([]),
}).catch({waveform: []});

export function buildVoiceContent({durationMs, waveform}: VoiceDraft): OutgoingAttachment['content'] {
    return {msgtype: 'm.audio', info: {duration: durationMs}, [AUDIO_FIELD]: {duration: durationMs, waveform}, [VOICE_FIELD]: {}};
}

/** Returns undefined for audio without the voice marker, which is shown as a file. */
export function parseVoiceMessage(content: JsonObject): VoiceContent | undefined {
    const attachment = VOICE_FIELD in content ? parseAttachment(content) : undefined;
    if (attachment?.kind !== 'audio') {
        return undefined;
    }

    const {duration = attachment.durationMs ?? 0, waveform} = audioSchema.parse(content[AUDIO_FIELD]);
    return {
        kind: 'voice',
        source: attachment.source,
        durationMs: duration <= MAX_STATED_DURATION_MS ? duration : 0,
        waveform: resampleWaveform(waveform, WAVEFORM_LENGTH),
    };
}
