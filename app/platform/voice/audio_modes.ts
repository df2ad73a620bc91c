import type {AudioMode} from 'expo-audio';

/** `setAudioModeAsync` resets every omitted field. Lock screen controls require `doNotMix`. */
export const PLAYBACK_MODE: Partial<AudioMode> = {playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix'};

export const RECORDING_MODE: Partial<AudioMode> = {...PLAYBACK_MODE, allowsRecording: true, allowsBackgroundRecording: true};
