import {Platform} from 'react-native';
import InCallManager from 'react-native-incall-manager';

import type {CallAudio} from '@typings/platform/call_audio';

const VIBRATION_PATTERN_MS = [0, 800, 1_200];
const UNLIMITED_SECONDS = -1;

export const callAudio: CallAudio = {
    routing: {
        kind: 'speakerphone',

        // On Android, forcing the speakerphone off would select the earpiece even with a headset connected.
        setEnabled: (isEnabled) => {
            if (Platform.OS === 'ios') {
                InCallManager.setForceSpeakerphoneOn(isEnabled);
            } else {
                InCallManager.setSpeakerphoneOn(isEnabled);
            }
        },
    },
    startTone: (tone) => {
        if (tone === 'ringback') {
            InCallManager.startRingback('_DTMF_');
            return () => InCallManager.stopRingback();
        }
        InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', UNLIMITED_SECONDS);
        return () => InCallManager.stopRingtone();
    },
    startSession: (isVideo) => {
        InCallManager.start({media: isVideo ? 'video' : 'audio'});
        return () => InCallManager.stop();
    },
};
