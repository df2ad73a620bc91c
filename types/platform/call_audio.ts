import type {MediaTrack} from './webrtc';

export type CallTone = 'ringtone' | 'ringback';

export type AudioOutput = {
    id: string;
    label: string;
    isSelected: boolean;
};

/** A phone switches between its loudspeaker and its earpiece or headset. */
type SpeakerphoneRouting = {
    kind: 'speakerphone';
    setEnabled: (isEnabled: boolean) => void;
};

/** A browser selects one of the computer's outputs. */
export type OutputRouting = {
    kind: 'outputs';
    listOutputs: () => Promise<AudioOutput[]>;
    selectOutput: (id: string) => Promise<void>;
};

export type CallAudio = {
    routing: SpeakerphoneRouting | OutputRouting;

    /** Repeats `tone` until the returned function is called. */
    startTone: (tone: CallTone) => () => void;

    /** Puts a phone into its call mode until the returned function is called. Absent in browsers. */
    startSession?: (isVideo: boolean) => () => void;

    /** Plays exactly these remote tracks. Absent on phones, where WebRTC plays them itself. */
    playTracks?: (tracks: MediaTrack[]) => void;
};
