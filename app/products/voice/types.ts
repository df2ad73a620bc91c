import type {PlaybackManager} from './managers/playback_manager';
import type {RecordingManager} from './managers/recording_manager';
import type {MediaSource} from '@files/types';
import type {LocalFile} from '@typings/platform/file_storage';
import type {DecodeOgg} from '@typings/platform/voice';
import type {ErrorCode} from '@utils/errors';

/** Levels from 0 to 1024, evenly spaced in time. */
export type Waveform = number[];

/** `durationMs` is 0 if the sender did not state it. */
export type VoiceContent = {kind: 'voice'; source: MediaSource; durationMs: number; waveform: Waveform};

export type ActiveRecording = {roomId: string; durationMs: number; recentLevels: Waveform};

export type StopReason = 'requested' | 'limit_reached' | 'storage_full' | 'interrupted';

/** A recording that has been neither sent nor deleted. A room has at most one. */
export type VoiceDraft = {
    roomId: string;

    /** In the storage directory `recordings`. */
    fileName: string;
    durationMs: number;
    waveform: Waveform;
    stopReason: StopReason;
};

export type Track = {
    key: string;
    durationMs: number;
    openFile: (signal: AbortSignal) => Promise<LocalFile>;
};

export type Playback = {
    trackKey: string;
    status: 'loading' | 'playing' | 'paused';
    positionMs: number;
    durationMs: number;
    errorCode?: ErrorCode;
};

export type VoiceServices = {
    recording: RecordingManager;
    playback: PlaybackManager;
    decodeOgg?: DecodeOgg;

    /** Ends playback, and resolves once a recording in progress has become a draft. */
    stopAudio: () => Promise<void>;
};
