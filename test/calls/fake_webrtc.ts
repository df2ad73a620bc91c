// A WebRTC without media. Its SDP names the connection that wrote it, and two connections connect once each holds the
// other's current description and one holds a candidate of it. So a call connects only if its signalling was complete.

import type {CallAudio, CallTone} from '@typings/platform/call_audio';
import type {Capture, CaptureRefusal, IceCandidate, IceConfiguration, SessionDescription, WebRtc} from '@typings/platform/webrtc';

type Kind = 'audio' | 'video';
type Device = 'microphone' | 'camera' | 'screen';
type SdpBody = {connectionId: string; iceGeneration: number; tracks: Array<{kind: Kind; streamId: string}>};

const connectionsById = new Map<string, FakePeerConnection>();

class Emitter {
    readonly #listeners: Array<{type: string; listener: (event: unknown) => void}> = [];

    addEventListener(type: string, listener: (event: unknown) => void): void {
        this.#listeners.push({type, listener});
    }

    emit(type: string, event?: unknown): void {
        this.#listeners.filter((entry) => entry.type === type).forEach(({listener}) => listener(event));
    }
}

class FakeTrack extends Emitter {
    readonly kind: Kind;
    enabled = true;

    constructor(kind: Kind) {
        super();
        this.kind = kind;
    }
}

function createStream(id: string, tracks: FakeTrack[] = []) {
    const listTracks = (kind: Kind) => tracks.filter((track) => track.kind === kind);
    return {id, tracks, getAudioTracks: () => listTracks('audio'), getVideoTracks: () => listTracks('video')};
}

class FakePeerConnection extends Emitter {
    readonly id = crypto.randomUUID();
    readonly senders: Array<{kind: Kind; streamId: string; track: FakeTrack | null}> = [];
    configuration: IceConfiguration;
    connectionState = 'new';
    signalingState = 'stable';
    localDescription: {sdp: string} | null = null;
    iceGeneration = 0;

    readonly #device: FakeWebRtc;
    readonly #remoteStreams = new Map<string, ReturnType<typeof createStream>>();
    readonly #remoteCandidates = new Set<string>();
    #remote?: SdpBody;
    #gatheredGeneration = -1;
    #brokenGeneration = -1;
    #negotiatedSenderCount = 0;
    #offeredSenderCount = 0;
    #isRestartRequested = false;

    constructor(device: FakeWebRtc, configuration: IceConfiguration) {
        super();
        this.#device = device;
        this.configuration = configuration;
        connectionsById.set(this.id, this);
    }

    addTrack(track: FakeTrack, stream: {id: string}) {
        const sender = {kind: track.kind, streamId: stream.id, track};
        this.senders.push(sender);
        this.#checkNegotiation();
        return {replaceTrack: async (nextTrack: FakeTrack | null) => void (sender.track = nextTrack)};
    }

    async setLocalDescription(): Promise<void> {
        const isAnswer = this.signalingState === 'have-remote-offer';
        const tracks = this.senders.filter(({kind}) => !isAnswer || this.#hasMediaSection(kind));
        this.#offeredSenderCount = tracks.length;
        if (this.#isRestartRequested && !isAnswer) {
            this.#isRestartRequested = false;
            this.iceGeneration += 1;
        }

        const body = JSON.stringify({connectionId: this.id, iceGeneration: this.iceGeneration, tracks});
        this.localDescription = {sdp: ['v=0', ...tracks.map(({kind}) => `m=${kind} 9`), `a=fingerprint:${body}`].join('\r\n')};
        this.#setSignalingState(isAnswer ? 'stable' : 'have-local-offer');
        this.#gatherCandidates();
    }

    async setRemoteDescription({type, sdp}: SessionDescription): Promise<void> {
        if (type === 'answer' && this.signalingState !== 'have-local-offer') {
            throw new Error(`An answer is invalid in state ${this.signalingState}`);
        }
        this.#remote = JSON.parse(sdp.split('a=fingerprint:')[1]);
        this.iceGeneration = Math.max(this.iceGeneration, this.#remote.iceGeneration);
        this.#remote.tracks.forEach(({kind, streamId}) => this.#addRemoteTrack(kind, streamId));
        this.#setSignalingState(type === 'offer' ? 'have-remote-offer' : 'stable');
    }

    async addIceCandidate({candidate}: IceCandidate): Promise<void> {
        if (!this.#remote) {
            throw new Error('The remote description is not set');
        }
        this.#remoteCandidates.add(candidate);
        this.#tryConnecting();
    }

    setConfiguration(configuration: IceConfiguration): void {
        this.configuration = configuration;
    }

    restartIce(): void {
        this.#isRestartRequested = true;
        this.#checkNegotiation();
    }

    async getStats() {
        return this.#counterpart ? [{type: 'inbound-rtp', audioLevel: this.#counterpart.#device.voiceLevel}] : [];
    }

    close(): void {
        this.connectionState = 'closed';
        connectionsById.delete(this.id);
    }

    /** Disconnects both ends until ICE restarts. */
    breakPath(): void {
        for (const connection of [this, this.#counterpart].filter(Boolean)) {
            connection.#brokenGeneration = connection.iceGeneration;
            connection.#setConnectionState('disconnected');
        }
    }

    get #counterpart(): FakePeerConnection | undefined {
        const connection = connectionsById.get(this.#remote?.connectionId);
        return connection && connection.#remote?.connectionId === this.id ? connection : undefined;
    }

    get #candidate(): string {
        return `candidate:${this.id} ${this.iceGeneration}`;
    }

    #hasMediaSection(kind: Kind): boolean {
        return [...this.#remote.tracks, ...this.senders.slice(0, this.#negotiatedSenderCount)].some((track) => track.kind === kind);
    }

    #addRemoteTrack(kind: Kind, streamId: string): void {
        const stream = this.#remoteStreams.get(streamId) ?? createStream(streamId);
        this.#remoteStreams.set(streamId, stream);
        if (!stream.tracks.some((track) => track.kind === kind)) {
            stream.tracks.push(new FakeTrack(kind));
            this.emit('track', {streams: [stream]});
        }
    }

    #gatherCandidates(): void {
        if (this.#gatheredGeneration < this.iceGeneration) {
            this.#gatheredGeneration = this.iceGeneration;
            setTimeout(() => {
                this.emit('icecandidate', {candidate: {candidate: this.#candidate, sdpMid: '0', sdpMLineIndex: 0}});
                this.emit('icecandidate', {candidate: null});
            });
        }
    }

    #setSignalingState(state: string): void {
        this.signalingState = state;
        if (state === 'stable') {
            this.#negotiatedSenderCount = this.#offeredSenderCount;
            this.#checkNegotiation();
            this.#tryConnecting();
        }
    }

    #checkNegotiation(): void {
        setTimeout(() => {
            if (this.signalingState === 'stable' && (this.#isRestartRequested || this.#negotiatedSenderCount < this.senders.length)) {
                this.emit('negotiationneeded');
            }
        });
    }

    #tryConnecting(): void {
        const counterpart = this.#counterpart;
        const canConnect = (connection: FakePeerConnection) => {
            const isPathIntact = connection.iceGeneration > connection.#brokenGeneration && !connection.#device.isFirewalled;
            return isPathIntact && connection.signalingState === 'stable';
        };
        if (!counterpart || !canConnect(this) || !canConnect(counterpart)) {
            return;
        }
        if (this.#remoteCandidates.has(counterpart.#candidate) || counterpart.#remoteCandidates.has(this.#candidate)) {
            this.#setConnectionState('connected');
            counterpart.#setConnectionState('connected');
        }
    }

    #setConnectionState(state: string): void {
        if (this.connectionState !== state && this.connectionState !== 'closed') {
            this.connectionState = state;
            this.emit('connectionstatechange');
        }
    }
}

export class FakeWebRtc implements WebRtc {
    readonly refusals = new Map<Device, CaptureRefusal>();
    readonly openCaptures = new Map<Device, Capture & {track: FakeTrack}>();
    readonly #connections: FakePeerConnection[] = [];

    /** The audio level at which the other side hears this device. */
    voiceLevel = 0;
    isFirewalled = false;

    get openConnections(): FakePeerConnection[] {
        return this.#connections.filter((connection) => connection.connectionState !== 'closed');
    }

    createPeerConnection = (configuration: IceConfiguration) => {
        const connection = new FakePeerConnection(this, configuration);
        this.#connections.push(connection);
        return connection;
    };

    captureMicrophone = () => this.#startCapture('microphone');
    captureCamera = (_size: unknown, id = 'front') => this.#startCapture('camera', {id, isFrontFacing: id === 'front'});
    captureScreen = () => this.#startCapture('screen');
    listCameraIds = async () => ['front', 'back'];

    /** Breaks the path of every connection, as a move to another network does. */
    changeNetwork(): void {
        this.openConnections.forEach((connection) => connection.breakPath());
    }

    async #startCapture(device: Device, camera?: Capture['camera']) {
        if (this.refusals.has(device) || this.openCaptures.has(device)) {
            return this.refusals.get(device) ?? 'unavailable';
        }
        const track = new FakeTrack(device === 'microphone' ? 'audio' : 'video');
        const stream = createStream(crypto.randomUUID(), [track]);
        const capture = {stream, track, camera, release: () => this.openCaptures.delete(device)};
        this.openCaptures.set(device, capture);
        return capture;
    }
}

export class FakeCallAudio implements CallAudio {
    tone?: CallTone;
    isInCallMode = false;
    isSpeakerphoneOn = false;

    readonly routing = {
        kind: 'speakerphone' as const,
        setEnabled: (isEnabled: boolean) => void (this.isSpeakerphoneOn = isEnabled),
    };

    startTone(tone: CallTone) {
        this.tone = tone;
        return () => void (this.tone = undefined);
    }

    startSession() {
        this.isInCallMode = true;
        return () => void (this.isInCallMode = false);
    }
}
