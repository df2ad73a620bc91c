import {openMedia} from '@files/actions/download';
import {toSafeMimeType} from '@files/utils/media_types';
import {MAX_RECORDING_MS} from '@voice/constants';
import {buildWavHeader, BYTES_PER_SAMPLE, encodePcm, SAMPLE_RATE, WAV_MIME_TYPE} from '@voice/utils/wav';

import {assertAudioIsFree} from './audio_access';

import type {MediaSource} from '@files/types';
import type {FileStorage, LocalFile, StoragePath} from '@typings/platform/file_storage';
import type {DecodeOgg} from '@typings/platform/voice';
import type {Session} from '@typings/session';
import type {Track, VoiceContent, VoiceDraft} from '@voice/types';

/** Decoding holds all samples in memory: about 4 MB a minute. */
const DECODE_OPTIONS = {sampleRate: SAMPLE_RATE, maxDurationMs: MAX_RECORDING_MS + 60_000};
const SAMPLES_PER_WRITE = 10 * SAMPLE_RATE;

async function openOriginal(session: Session, source: MediaSource, signal: AbortSignal): Promise<LocalFile> {
    const {data: file, error} = await openMedia(session, source, signal);
    if (error) {
        throw error;
    }
    return file;
}

async function writeWav(storage: FileStorage, path: StoragePath, samples: Float32Array): Promise<void> {
    await storage.appendBytes(path, buildWavHeader(samples.length * BYTES_PER_SAMPLE));
    for (let offset = 0; offset < samples.length; offset += SAMPLES_PER_WRITE) {
        await storage.appendBytes(path, encodePcm(samples.subarray(offset, offset + SAMPLES_PER_WRITE)));
    }
}

/** The decoded copy has its own entry in the file cache. */
async function openDecoded(session: Session, source: MediaSource, signal: AbortSignal, decodeOgg: DecodeOgg): Promise<LocalFile> {
    const {cache, storage} = session.files;
    const decodedSource = {...source, url: `${source.url}#decoded`, mimeType: WAV_MIME_TYPE};
    return await cache.openFile(decodedSource) ?? cache.addFile(decodedSource, async (path) => {
        const file = await openOriginal(session, source, signal);
        await writeWav(storage, path, await decodeOgg(file.uri, DECODE_OPTIONS).finally(file.release));
    });
}

export function createMessageTrack(session: Session, messageKey: string, {source, durationMs}: VoiceContent): Track {
    const {decodeOgg} = session.voice;
    const openFile = (signal: AbortSignal) => {
        assertAudioIsFree(session);
        const isOgg = toSafeMimeType(source.mimeType) === 'audio/ogg';
        return isOgg && decodeOgg ? openDecoded(session, source, signal, decodeOgg) : openOriginal(session, source, signal);
    };
    return {key: messageKey, durationMs, openFile};
}

export function createDraftTrack(session: Session, draft: VoiceDraft): Track {
    const openFile = () => {
        assertAudioIsFree(session);
        return session.voice.recording.openDraft(draft);
    };
    return {key: draft.fileName, durationMs: draft.durationMs, openFile};
}
