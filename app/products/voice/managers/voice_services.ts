import {PlaybackManager} from './playback_manager';
import {RecordingManager} from './recording_manager';

import type {CallManager} from '@calls/call_manager';
import type {CallStoreState} from '@calls/types';
import type {FileSession} from '@files/types';
import type {VoicePlatform} from '@typings/platform/voice';
import type {VoiceServices} from '@voice/types';

export function hasOngoingCall({call}: CallStoreState): boolean {
    return call !== undefined && !call.outcome;
}

export function createVoiceServices(session: FileSession, calls: CallManager, platform: VoicePlatform): VoiceServices {
    const recording = new RecordingManager(session, platform.recorder);
    const playback = new PlaybackManager(platform.startPlayer);
    const stopAudio = () => {
        playback.stopPlayback();
        return recording.stopRecording();
    };

    calls.store.subscribe((state, previousState) => {
        if (hasOngoingCall(state) && !hasOngoingCall(previousState)) {
            void stopAudio();
        }
    });
    return {recording, playback, decodeOgg: platform.decodeOgg, stopAudio};
}
