import type {IceConfigurationCache} from './connection/ice_configuration';
import type {RoomChannel} from './signalling/room_channel';
import type {CallAudio} from '@typings/platform/call_audio';
import type {CaptureRefusal, MediaTrack, TrackStream, WebRtc} from '@typings/platform/webrtc';
import type {SessionContext} from '@typings/session';
import type {Person} from '@typings/timeline';
import type {ErrorCode} from '@utils/errors';

export type CallTimeouts = {

    /** How long an outgoing call rings. */
    ringMs: number;

    /** How long an answered ring waits for its invite to arrive and be decrypted. */
    inviteMs: number;

    /** How long a peer may take to connect or to reconnect. */
    connectMs: number;

    /** How long a disconnected peer may recover by itself before ICE restarts. */
    iceRestartMs: number;

    /** How long a group call membership lasts unless it is renewed. */
    membershipMs: number;
};

export type CallDependencies = {
    webRtc: WebRtc;
    audio: CallAudio;
    timeouts: CallTimeouts;
};

/** What the calls of one session share. */
export type CallContext = CallDependencies & {
    session: SessionContext;
    roomChannel: RoomChannel;
    iceConfiguration: IceConfigurationCache;
};

export type CallAddress = {
    roomId: string;
    callId: string;
};

export type IncomingRing = CallAddress & {
    eventId: string;
    callerId: string;
    callerName: string;
    callerAvatarUrl?: string;

    /** In the server's clock. */
    expiresTs: number;

    /** False until the invite is decrypted. */
    isVideo: boolean;
    isRoomMuted: boolean;
};

export type VideoFeed = {
    stream: TrackStream;
    source: 'camera' | 'screen';
    isMirrored: boolean;
};

export type LocalMediaState = {
    isMuted: boolean;
    video?: VideoFeed;
    canSwitchCamera: boolean;

    /** Set if the last attempt to start the camera failed. */
    cameraRefusal?: CaptureRefusal;
};

export type RemoteMediaState = {
    isMuted: boolean;
    video?: VideoFeed;
    audioTracks: MediaTrack[];
};

/** After the connect timeout, `connecting` becomes `unreachable` and `reconnecting` becomes `lost`. Both can still connect. */
export type PeerStatus = 'connecting' | 'connected' | 'reconnecting' | 'unreachable' | 'lost';

export type Participant = Person & RemoteMediaState & {
    status: PeerStatus | 'untrusted';
};

export type CallEndReason = 'left' | 'not_in_room' | 'remote_hangup' | 'declined' | 'busy' | 'no_answer' | 'missed' | 'other_device';

export type CallFailure =
    | {reason: 'microphone'; refusal: CaptureRefusal}
    | {reason: 'error'; errorCode: ErrorCode}
    | {reason: 'unreachable' | 'lost' | 'full' | 'not_permitted' | 'unverified' | 'unauthenticated_invite'};

export type CallOutcome = {state: 'ended'; reason: CallEndReason} | ({state: 'failed'} & CallFailure);

export type LocalCall = CallAddress & {

    /** Identifies this device's part in the call. Unlike `callId`, it never changes. */
    partyId: string;
    isGroup: boolean;

    /** Whether the call was started or answered as a video call. */
    isVideo: boolean;
    state: 'ringing' | 'connecting' | 'active' | 'ended' | 'failed';
    outcome?: CallOutcome;

    /** The device's time at which the call became active. */
    startedTs?: number;
    localMedia: LocalMediaState;

    /** Everyone except this device's user. */
    participants: Participant[];
    speakerId?: string;
};

export type CallStoreState = {

    /** Oldest first. A ring is removed once it expires or is answered, declined or cancelled, on any device. */
    rings: IncomingRing[];

    /** The device's toggle for incoming calls. */
    isRingingEnabled: boolean;

    /** The call in progress, or its outcome until that is dismissed. */
    call?: LocalCall;
    isSpeakerphoneOn: boolean;
};
