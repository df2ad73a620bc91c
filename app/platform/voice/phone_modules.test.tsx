import {Platform} from 'react-native';

import {fileStorage} from '@platform/files/storage';
import {buildAdtsStream} from '@test/voice/audio_files';

// expo-audio runs unchanged on a stub of its native module, which it reads when it is imported.
const nativeObjects: NativeObject[] = [];

class NativeObject {
    readonly listeners = new Map<string, (event: object) => void>();
    readonly release = jest.fn();

    constructor() {
        nativeObjects.push(this);
    }

    addListener(eventName: string, listener: (event: object) => void) {
        this.listeners.set(eventName, listener);
        return {remove: () => this.listeners.delete(eventName)};
    }
}

const recorderMethods = {prepareToRecordAsync: jest.fn(), record: jest.fn(), stop: jest.fn(), getStatus: () => ({isRecording: false})};
const playerMethods = {setPlaybackRate: jest.fn(), setActiveForLockScreen: jest.fn(), play: jest.fn(), seekTo: jest.fn()};
const nativeModule = {AudioRecorder: NativeObject, AudioPlayer: NativeObject, AudioPlaylist: NativeObject, setAudioModeAsync: jest.fn()};
Object.assign(NativeObject.prototype, recorderMethods, playerMethods);
globalThis.expo.modules.ExpoAudio = nativeModule;
const {startPlayer} = require('./player');
const {recorder} = require('./recorder');

beforeEach(() => {
    jest.clearAllMocks();
    recorderMethods.stop.mockResolvedValue(undefined);
    playerMethods.seekTo.mockResolvedValue(undefined);
});

async function startRecording() {
    const controller = new AbortController();
    const start = new Promise((resolve) => recorderMethods.record.mockImplementationOnce(resolve));
    const options = {maxDurationMs: 1_800_000, signal: controller.signal, onProgress: jest.fn()};
    const completion = recorder.recordAudio({directory: 'recordings', name: 'draft.aac'}, options);
    await start;
    return {controller, completion, nativeRecorder: nativeObjects.at(-1)};
}

it('records ADTS in the background, into the named file and up to the limit', async () => {
    const {controller, completion} = await startRecording();

    controller.abort();
    await completion;

    const outputFormat = Platform.OS === 'ios' ? 'aac ' : 'aac_adts';
    const [options] = recorderMethods.prepareToRecordAsync.mock.lastCall;
    expect(options).toMatchObject({directory: 'document', fileName: 'draft', extension: '.aac', outputFormat});
    expect(nativeModule.setAudioModeAsync.mock.lastCall[0]).toMatchObject({allowsBackgroundRecording: true});
    expect(recorderMethods.record).toHaveBeenCalledWith({forDuration: 1_800});
});

it('releases the recorder once it has reached the limit', async () => {
    const {completion, nativeRecorder} = await startRecording();

    nativeRecorder.listeners.get('recordingStatusUpdate')({isFinished: true, error: null});
    await completion;

    expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
});

it("rejects with the recorder's error", async () => {
    const {completion, nativeRecorder} = await startRecording();

    nativeRecorder.listeners.get('recordingStatusUpdate')({isFinished: true, error: 'The media server has crashed'});

    await expect(completion).rejects.toThrow('The media server has crashed');
});

it('keeps the recording when its M4A copy is released', async () => {
    const path = {directory: 'recordings', name: 'draft.aac'} as const;
    await fileStorage.appendBytes(path, Uint8Array.from(buildAdtsStream(1)));

    const file = await recorder.createPlayableFile(await fileStorage.openFile(path, ''));
    file.release();

    expect(file).toMatchObject({uri: expect.stringMatching(/\.m4a$/), mimeType: 'audio/mp4'});
    expect([await fileStorage.listFileNames('cache'), await fileStorage.listFileNames('recordings')]).toEqual([[], ['draft.aac']]);
});

it('seeks to the initial position once, after the file has loaded', () => {
    startPlayer('file:///voice.aac', {positionMs: 3_000, rate: 1, onStatus: jest.fn(), onEnd: jest.fn(), onError: jest.fn()});
    const emitStatus = nativeObjects.at(-1).listeners.get('playbackStatusUpdate');

    const seekCounts = [false, true, true].map((isLoaded) => {
        emitStatus({isLoaded, currentTime: 0, duration: 10});
        return playerMethods.seekTo.mock.calls.length;
    });

    expect(seekCounts).toEqual([0, 1, 1]);
    expect(playerMethods.seekTo).toHaveBeenCalledWith(3, 0, 0);
});
