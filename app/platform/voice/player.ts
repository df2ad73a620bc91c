import {createAudioPlayer, setAudioModeAsync} from 'expo-audio';

import {PLAYBACK_MODE} from './audio_modes';

import type {Player, PlayerOptions} from '@typings/platform/voice';

const STATUS_INTERVAL_MS = 100;

export function startPlayer(uri: string, {positionMs, rate, onStatus, onEnd, onError}: PlayerOptions): Player {
    const player = createAudioPlayer({uri}, {updateInterval: STATUS_INTERVAL_MS});
    let isReleased = false;
    let needsInitialSeek = positionMs > 0;

    const reportError = (error: unknown) => {
        if (!isReleased) {
            onError(error);
        }
    };
    const seekTo = (targetMs: number) => void player.seekTo(targetMs / 1_000, 0, 0).catch(reportError);

    // Browsers preserve the pitch only with the quality `high`.
    const setRate = (nextRate: number) => player.setPlaybackRate(nextRate, 'high');

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) {
            onError(new Error(status.error));
        } else if (status.didJustFinish) {
            onEnd();
        } else if (status.isLoaded && needsInitialSeek) {
            needsInitialSeek = false;
            seekTo(positionMs);
        } else if (status.isLoaded) {
            // In browsers, `status.playing` is false at position 0 and during a seek.
            onStatus({isPlaying: player.playing, positionMs: status.currentTime * 1_000, durationMs: status.duration * 1_000});
        }
    });

    setRate(rate);
    setAudioModeAsync(PLAYBACK_MODE).then(() => {
        if (!isReleased) {
            // Without lock screen controls, Android ends background playback after about three minutes.
            player.setActiveForLockScreen(true, {title: 'Chancery'});
            player.play();
        }
    }).catch(reportError);

    const release = () => {
        isReleased = true;
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
    };
    return {resume: () => player.play(), pause: () => player.pause(), seekTo, setRate, release};
}
