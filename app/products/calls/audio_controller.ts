import {selectAlertingRings} from './alerting_rings';

import type {CallStoreState} from './types';
import type {CallAudio, CallTone} from '@typings/platform/call_audio';
import type {StoreApi} from 'zustand/vanilla';

function selectOngoingCall({call}: CallStoreState) {
    return call?.outcome ? undefined : call;
}

function selectTone(state: CallStoreState): CallTone | undefined {
    const call = selectOngoingCall(state);
    if (call) {
        return call.state === 'ringing' ? 'ringback' : undefined;
    }
    return selectAlertingRings(state).length > 0 ? 'ringtone' : undefined;
}

/** Makes the device's tones, call mode and playback follow `store`. */
export function startAudioController(store: StoreApi<CallStoreState>, audio: CallAudio): void {
    let stopTone: (() => void) | undefined;
    let stopSession: (() => void) | undefined;

    // Stopping a ringtone restores the phone's previous audio mode, so it must precede the start of the call mode.
    store.subscribe((state, previousState) => {
        const call = selectOngoingCall(state);
        const tone = selectTone(state);
        const hasToneChanged = tone !== selectTone(previousState);
        if (hasToneChanged) {
            stopTone?.();
        }
        if (call?.partyId !== selectOngoingCall(previousState)?.partyId) {
            stopSession?.();
            stopSession = call && audio.startSession?.(call.isVideo);
        }
        if (hasToneChanged) {
            stopTone = tone && audio.startTone(tone);
        }
        audio.playTracks?.(call?.participants.flatMap((participant) => participant.audioTracks) ?? []);
    });
}
