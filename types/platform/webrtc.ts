// The subset of the W3C interfaces that both browsers and react-native-webrtc implement.

import type {PermissionStatus} from './permissions';

export type MediaTrack = {
    enabled: boolean;
    addEventListener(type: 'ended', listener: () => void): void;
};

export type TrackStream = {
    readonly id: string;
    getAudioTracks(): MediaTrack[];
    getVideoTracks(): MediaTrack[];
};

export type SessionDescription = {
    type: 'offer' | 'answer';
    sdp: string;
};

/** An empty `candidate` marks the end of the candidates. */
export type IceCandidate = {
    candidate: string;
    sdpMid?: string | null;
    sdpMLineIndex?: number | null;
};

export type IceConfiguration = {
    iceServers: Array<{urls: string[]; username: string; credential: string}>;
    iceTransportPolicy: 'all' | 'relay';
};

export type TrackSender = {
    replaceTrack(track: MediaTrack | null): Promise<void>;
};

type StatsReport = {
    forEach(callback: (stats: {type: string; audioLevel?: number}) => void): void;
};

export type PeerConnection = {
    readonly connectionState: 'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';
    readonly signalingState: string;
    readonly localDescription: {sdp: string} | null;
    addEventListener(type: 'connectionstatechange' | 'negotiationneeded', listener: () => void): void;
    addEventListener(type: 'icecandidate', listener: (event: {candidate: IceCandidate | null}) => void): void;
    addEventListener(type: 'track', listener: (event: {streams: readonly TrackStream[]}) => void): void;
    addTrack(track: MediaTrack, stream: TrackStream): TrackSender;
    addIceCandidate(candidate: IceCandidate): Promise<void>;
    setLocalDescription(): Promise<void>;

    /** An offer rolls back a pending local offer. */
    setRemoteDescription(description: SessionDescription): Promise<void>;
    setConfiguration(configuration: IceConfiguration): void;
    restartIce(): void;
    getStats(): Promise<StatsReport>;
    close(): void;
};

export type Capture = {
    stream: TrackStream;
    track: MediaTrack;
    camera?: {id: string; isFrontFacing: boolean};
    release: () => void;
};

export type CaptureRefusal = Exclude<PermissionStatus, 'granted'>;

export type VideoSize = {
    width: number;
    height: number;
};

export type WebRtc = {
    createPeerConnection: (configuration: IceConfiguration) => PeerConnection;

    /** Asks for the permission as needed, as does `captureCamera`. */
    captureMicrophone: () => Promise<Capture | CaptureRefusal>;

    /** Without `cameraId`, prefers the front camera. */
    captureCamera: (size: VideoSize, cameraId?: string) => Promise<Capture | CaptureRefusal>;
    listCameraIds: () => Promise<string[]>;

    /** Absent on phones. */
    captureScreen?: () => Promise<Capture | CaptureRefusal>;
};

export type StreamViewProps = {
    stream: TrackStream;
    fit: 'contain' | 'cover';
    isMirrored: boolean;

    /** True if the view lies on top of another video, which Android cannot infer from the layout. */
    isOverlay: boolean;
};
