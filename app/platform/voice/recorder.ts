// Phones record AAC in ADTS, in which every frame has its own header, so a kill leaves a usable file. They send it as M4A.
// The native recorder writes the file and enforces the limit, because Android suspends JavaScript timers in the background.
//
// This relies on the source of expo-audio 58:
// - Only `AudioRecorder` starts Android's microphone foreground service. `AudioStream` does not, so phones do not record WAV.
// - The recorder writes only into `Audio` (Android) or `ExpoAudio` (iOS), which is therefore the storage directory `recordings`.
// - Levels are polled. Android suspends the polling in the background, which leaves that part of the waveform flat.
// - On iOS, an interruption such as a telephone call pauses the recorder, and the system may resume it afterwards.

import {AudioModule, AudioQuality, IOSOutputFormat, setAudioModeAsync} from 'expo-audio';
import {randomUUID} from 'expo-crypto';

import {createTemporaryFile} from '@platform/files/storage';
import {AppError} from '@utils/errors';
import {measureAdtsDuration, parseAdts} from '@voice/utils/adts';
import {buildM4a} from '@voice/utils/m4a';

import {RECORDING_MODE} from './audio_modes';

import type {Recorder, RecordOptions} from '@typings/platform/voice';
import type {AudioRecorder, RecordingOptions} from 'expo-audio';

const EXTENSION = '.aac';
const METERING_INTERVAL_MS = 100;

const OPTIONS: RecordingOptions = {
    directory: 'document',
    extension: EXTENSION,
    sampleRate: 24_000,
    numberOfChannels: 1,
    bitRate: 48_000,
    isMeteringEnabled: true,
    android: {outputFormat: 'aac_adts', audioEncoder: 'aac'},
    ios: {outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH},
    web: {},
};

function recordUntilEnd(audioRecorder: AudioRecorder, {maxDurationMs, signal, onProgress}: RecordOptions): Promise<void> {
    let hasEnded = false;
    const timer = setInterval(() => {
        const {isRecording, durationMillis, metering = -Infinity} = audioRecorder.getStatus();
        if (isRecording) {
            onProgress(durationMillis, metering);
        }
    }, METERING_INTERVAL_MS);

    return new Promise<void>((resolve, reject) => {
        signal.addEventListener('abort', () => {
            if (!hasEnded) {
                audioRecorder.stop().then(() => resolve(), reject);
            }
        });
        audioRecorder.addListener('recordingStatusUpdate', ({isFinished, error}) => {
            if (error) {
                reject(new Error(error));
            } else if (isFinished) {
                resolve();
            }
        });
        audioRecorder.record({forDuration: maxDurationMs / 1_000});
    }).finally(() => {
        hasEnded = true;
        clearInterval(timer);
    });
}

export const recorder: Recorder = {
    extension: EXTENSION,
    recordAudio: async ({name}, options) => {
        await setAudioModeAsync(RECORDING_MODE);

        // Only `prepareToRecordAsync` flattens the options of the platform, but the iOS constructor requires `audioQuality`.
        const audioRecorder = new AudioModule.AudioRecorder({...OPTIONS, ...{audioQuality: OPTIONS.ios.audioQuality}});
        try {
            await audioRecorder.prepareToRecordAsync({...OPTIONS, fileName: name.replace(EXTENSION, '')});
            if (!options.signal.aborted) {
                await recordUntilEnd(audioRecorder, options);
            }
        } finally {
            audioRecorder.release();
        }
    },
    measureDuration: async (file) => measureAdtsDuration(await file.readBytes(0, file.size)),
    createPlayableFile: async (file) => {
        const stream = parseAdts(await file.readBytes(0, file.size));
        if (!stream) {
            throw new AppError('file_unreadable', `${file.uri} has no ADTS frame`);
        }
        return {...await createTemporaryFile(`${randomUUID()}.m4a`, buildM4a(stream)), mimeType: 'audio/mp4'};
    },
};
