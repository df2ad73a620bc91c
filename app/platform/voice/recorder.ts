// Phones record AAC in ADTS, in which every frame has its own header, so a file needs no finishing to be playable.
// The native recorder writes the file and enforces the limit, because Android suspends JavaScript timers in the background.

import {AudioModule, AudioQuality, IOSOutputFormat, setAudioModeAsync} from 'expo-audio';

import {measureAdtsDuration} from '@voice/utils/adts';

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
    mimeType: 'audio/aac',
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
    toPlayableFile: (file) => file,
};
