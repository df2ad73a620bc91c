import type {LocalFile, StoragePath, StoredFile} from './file_storage';

export type RecordOptions = {
    maxDurationMs: number;

    /** Aborts to stop the recording. */
    signal: AbortSignal;

    /** `decibels` is the current level, where 0 is full scale. Android makes no calls while the app is in the background. */
    onProgress: (durationMs: number, decibels: number) => void;
};

export type PlayableFile = LocalFile & {mimeType: string};

export type Recorder = {

    /** The file name extension of a stored recording. */
    extension: string;

    /**
     * Writes to `path` while it records. Resolves once everything is stored, after `signal` has aborted, `maxDurationMs` has been
     * reached or the system has ended the capture. If it rejects, what has been stored remains playable.
     */
    recordAudio: (path: StoragePath, options: RecordOptions) => Promise<void>;

    /** This and `createPlayableFile` accept a recording that was cut off at any byte. */
    measureDuration: (file: StoredFile) => Promise<number>;

    /** Returns a temporary file with the same audio in a container that every platform plays. */
    createPlayableFile: (file: StoredFile) => Promise<PlayableFile>;
};

type PlayerStatus = {
    isPlaying: boolean;
    positionMs: number;

    /** 0 until it is known. */
    durationMs: number;
};

export type PlayerOptions = {
    positionMs: number;
    rate: number;
    onStatus: (status: PlayerStatus) => void;
    onEnd: () => void;
    onError: (error: unknown) => void;
};

export type Player = {
    resume: () => void;
    pause: () => void;
    seekTo: (positionMs: number) => void;
    setRate: (rate: number) => void;

    /** No callback is called afterwards. */
    release: () => void;
};

/** Resolves with the first channel of the Ogg file at `uri`. Rejects before decoding if it is longer than `maxDurationMs`. */
export type DecodeOgg = (uri: string, options: {sampleRate: number; maxDurationMs: number}) => Promise<Float32Array>;

export type VoicePlatform = {
    recorder: Recorder;
    startPlayer: (uri: string, options: PlayerOptions) => Player;

    /** Set where the player cannot read Ogg. */
    decodeOgg?: DecodeOgg;
};
