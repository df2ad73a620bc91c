// Plays one track at a time. It belongs to the session, so that playback continues when the timeline recycles the track's row.

import {createStore} from 'zustand/vanilla';

import {toAppError} from '@utils/errors';
import {logWarning} from '@utils/log';

import type {Player, VoicePlatform} from '@typings/platform/voice';
import type {Playback, Track} from '@voice/types';

type PlaybackState = {current?: Playback; rate: number};

const NEXT_RATES = new Map([[1, 1.5], [1.5, 2]]);

export class PlaybackManager {
    readonly store = createStore<PlaybackState>(() => ({rate: 1}));
    private readonly startPlayer: VoicePlatform['startPlayer'];
    private controller?: AbortController;
    private player?: Player;

    constructor(startPlayer: VoicePlatform['startPlayer']) {
        this.startPlayer = startPlayer;
    }

    /** Never rejects: a failure becomes the `errorCode` of the playback. */
    async playTrack(track: Track): Promise<void> {
        this.selectTrack(track);
        if (this.player) {
            this.player.resume();
            this.updatePlayback({status: 'playing'});
        } else if (!this.controller) {
            await this.loadTrack(track);
        }
    }

    /** Cancels the download of a track that is loading. */
    pausePlayback(): void {
        if (this.player) {
            this.player.pause();
        } else {
            this.unloadTrack();
        }
        this.updatePlayback({status: 'paused'});
    }

    seekTrack(track: Track, targetMs: number): void {
        const positionMs = Math.max(0, Math.min(targetMs, this.selectTrack(track).durationMs));
        this.updatePlayback({positionMs});
        this.player?.seekTo(positionMs);
    }

    selectNextRate(): void {
        const rate = NEXT_RATES.get(this.store.getState().rate) ?? 1;
        this.store.setState({rate});
        this.player?.setRate(rate);
    }

    stopPlayback(): void {
        this.unloadTrack();
        this.store.setState({current: undefined});
    }

    private selectTrack({key, durationMs}: Track): Playback {
        const {current} = this.store.getState();
        if (current?.trackKey === key) {
            return current;
        }

        const playback: Playback = {trackKey: key, status: 'paused', positionMs: 0, durationMs};
        this.unloadTrack();
        this.store.setState({current: playback});
        return playback;
    }

    private async loadTrack(track: Track): Promise<void> {
        this.controller = new AbortController();
        const {signal} = this.controller;
        this.updatePlayback({status: 'loading', errorCode: undefined});
        try {
            const file = await track.openFile(signal);
            if (signal.aborted) {
                file.release();
                return;
            }
            signal.addEventListener('abort', file.release);
            this.player = this.createPlayer(file.uri);
            this.updatePlayback({status: 'playing'});
        } catch (error) {
            if (!signal.aborted) {
                this.failPlayback(error);
            }
        }
    }

    private createPlayer(uri: string): Player {
        const {current, rate} = this.store.getState();
        return this.startPlayer(uri, {
            positionMs: current?.positionMs ?? 0,
            rate,
            onStatus: ({isPlaying, positionMs, durationMs}) => {
                this.updatePlayback({status: isPlaying ? 'playing' : 'paused', positionMs, ...durationMs > 0 && {durationMs}});
            },
            onEnd: () => this.stopPlayback(),
            onError: (error) => this.failPlayback(error),
        });
    }

    private failPlayback(error: unknown): void {
        logWarning('Playing a voice message failed', error);
        const {code} = toAppError(error);
        this.unloadTrack();
        this.updatePlayback({status: 'paused', errorCode: code === 'unknown' ? 'audio_unplayable' : code});
    }

    private unloadTrack(): void {
        this.player?.release();
        this.player = undefined;
        this.controller?.abort();
        this.controller = undefined;
    }

    private updatePlayback(changes: Partial<Playback>): void {
        this.store.setState(({current}) => ({current: current && {...current, ...changes}}));
    }
}
