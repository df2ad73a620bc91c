import {readFileSync, rmSync, writeFileSync} from 'node:fs';

import {recordPcm, type CaptureMicrophone} from '@voice/utils/pcm_recording';
import {buildWavHeader, getPcmDurationMs, SAMPLE_RATE, WAV_MIME_TYPE} from '@voice/utils/wav';

import type {FileStorage} from '@typings/platform/file_storage';
import type {DecodeOgg, Player, PlayerOptions, Recorder, VoicePlatform} from '@typings/platform/voice';

/** One second at 440 Hz. */
const TONE = Float32Array.from({length: SAMPLE_RATE}, (_value, index) => Math.sin((index * 2 * Math.PI * 440) / SAMPLE_RATE) / 2);

class FakePlayer implements Player {
    readonly uri: string;
    readonly options: PlayerOptions;
    status: 'playing' | 'paused' | 'released' = 'playing';
    positionMs: number;
    rate: number;

    constructor(uri: string, options: PlayerOptions) {
        this.uri = uri;
        this.options = options;
        this.positionMs = options.positionMs;
        this.rate = options.rate;
    }

    resume(): void {
        this.status = 'playing';
    }

    pause(): void {
        this.status = 'paused';
    }

    seekTo(positionMs: number): void {
        this.positionMs = positionMs;
    }

    setRate(rate: number): void {
        this.rate = rate;
    }

    release(): void {
        this.status = 'released';
    }
}

/** A microphone and a loudspeaker that a test drives. Recordings go through the browsers' code into real files. */
export class FakeVoicePlatform {
    readonly players: FakePlayer[] = [];
    capture?: {deliverSamples: (samples: Float32Array) => void; disconnect: () => void; fail: (error: Error) => void};

    /** Takes effect at the app's next start. */
    decodeOgg?: DecodeOgg;

    /** Delivers a tone without waiting, until `seconds` are over or the capture has ended. */
    deliverTone(seconds: number): void {
        for (let remainingSeconds = seconds; remainingSeconds > 0; remainingSeconds -= 1) {
            this.capture?.deliverSamples(TONE.subarray(0, remainingSeconds * SAMPLE_RATE));
        }
    }

    createPlatform(storage: FileStorage): VoicePlatform {
        const startPlayer = (uri: string, options: PlayerOptions) => {
            this.players.push(new FakePlayer(uri, options));
            return this.players.at(-1);
        };
        return {recorder: this.#createRecorder(storage), startPlayer, decodeOgg: this.decodeOgg};
    }

    readonly #captureMicrophone: CaptureMicrophone = (deliverSamples, signal) => new Promise((resolve, reject) => {
        const disconnect = () => {
            this.capture = undefined;
            resolve();
        };
        this.capture = {deliverSamples, disconnect, fail: reject};
        signal.addEventListener('abort', disconnect);
        if (signal.aborted) {
            disconnect();
        }
    });

    #createRecorder(storage: FileStorage): Recorder {
        return {
            extension: '.pcm',
            recordAudio: (path, options) => recordPcm(this.#captureMicrophone, (bytes) => storage.appendBytes(path, bytes), options),
            measureDuration: (file) => Promise.resolve(getPcmDurationMs(file.size)),
            createPlayableFile: (file) => {
                const uri = `${file.uri}.${crypto.randomUUID()}`;
                const bytes = Buffer.concat([buildWavHeader(file.size), readFileSync(file.uri)]);
                writeFileSync(uri, bytes);
                return Promise.resolve({uri, size: bytes.length, mimeType: WAV_MIME_TYPE, release: () => rmSync(uri, {force: true})});
            },
        };
    }
}
