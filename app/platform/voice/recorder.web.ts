// MediaRecorder has no format that every browser writes and iOS plays, so browsers store raw samples and send them as WAV.

import {createLocalFile, getBlob} from '@platform/files/blob_uris';
import {fileStorage} from '@platform/files/storage';
import {recordPcm} from '@voice/utils/pcm_recording';
import {buildWavHeader, getPcmDurationMs, WAV_MIME_TYPE} from '@voice/utils/wav';

import {captureMicrophone} from './microphone';

import type {Recorder} from '@typings/platform/voice';

export const recorder: Recorder = {
    extension: '.pcm',
    recordAudio: (path, options) => recordPcm(captureMicrophone, (bytes) => fileStorage.appendBytes(path, bytes), options),
    measureDuration: (file) => Promise.resolve(getPcmDurationMs(file.size)),
    createPlayableFile: (file) => {
        const wav = new Blob([buildWavHeader(file.size), getBlob(file.uri)], {type: WAV_MIME_TYPE});
        return Promise.resolve({...createLocalFile(wav), mimeType: WAV_MIME_TYPE});
    },
};
