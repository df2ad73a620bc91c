// One WebRTC connection to one other device, in direct and group calls alike.
//
// Negotiation is the W3C's "perfect negotiation": the impolite side makes the first offer, either side makes later ones,
// and when two offers cross, the polite side's is rolled back. A lock orders all operations on the connection, so
// `signalingState` alone reveals a collision.

import {Mutex} from 'async-mutex';

import {Timer} from '@calls/timer';
import {CallEventType} from '@chancery/protocol/calls';
import {logBackgroundFailure} from '@managers/session_task';

import {buildStreamMetadata, describeRemoteMedia} from './stream_metadata';

import type {LocalMedia} from './local_media';
import type {PeerMessage, StreamMetadata} from '@calls/signalling/call_messages';
import type {CallContext, PeerStatus, RemoteMediaState} from '@calls/types';
import type {
    Capture,
    IceCandidate,
    IceConfiguration,
    MediaTrack,
    PeerConnection,
    SessionDescription,
    TrackSender,
    TrackStream,
} from '@typings/platform/webrtc';

/** What the peers of one call share. */
export type PeerSetup = {
    context: CallContext;
    media: LocalMedia;
    microphone: Capture;
    onChange: () => void;
};

type PeerOptions = PeerSetup & {
    configuration: IceConfiguration;
    isPolite: boolean;
    sendMessage: (message: PeerMessage) => void;
    onError: (error: unknown) => void;
};

const CANDIDATE_BATCH_MS = 50;

export class Peer {
    status: PeerStatus = 'connecting';

    private readonly options: PeerOptions;
    private readonly connection: PeerConnection;
    private readonly mutex = new Mutex();
    private readonly controller = new AbortController();
    private readonly candidateTimer = new Timer(this.controller.signal);
    private readonly connectTimer = new Timer(this.controller.signal);
    private readonly restartTimer = new Timer(this.controller.signal);
    private readonly unsentCandidates: IceCandidate[] = [];
    private readonly remoteStreams = new Set<TrackStream>();
    private remoteMetadata?: Map<string, StreamMetadata>;
    private videoSender?: TrackSender;
    private videoTrack?: MediaTrack;

    /** Undefined until the first description has been sent. */
    private sentMetadataJson?: string;

    constructor(options: PeerOptions) {
        this.options = options;
        this.connection = options.context.webRtc.createPeerConnection(options.configuration);
        this.connection.addEventListener('negotiationneeded', () => this.handleNegotiationNeeded());
        this.connection.addEventListener('connectionstatechange', () => this.handleConnectionState());
        this.connection.addEventListener('icecandidate', ({candidate}) => this.queueCandidate(candidate));
        this.connection.addEventListener('track', ({streams}) => streams.forEach((stream) => this.remoteStreams.add(stream)));
        this.connection.addTrack(options.microphone.track, options.microphone.stream);
        this.applyLocalMedia();
    }

    getRemoteMedia(): RemoteMediaState {
        return describeRemoteMedia([...this.remoteStreams], this.remoteMetadata);
    }

    /** Resolves with the level of the incoming sound, from 0 to 1. */
    async getAudioLevel(): Promise<number> {
        let level = 0;
        (await this.connection.getStats()).forEach(({type, audioLevel = 0}) => {
            level = type === 'inbound-rtp' ? Math.max(level, audioLevel) : level;
        });
        return level;
    }

    /** Call after each change of the local media. */
    applyLocalMedia(): void {
        this.runExclusive(async () => {
            await this.applyVideoTrack(this.options.media.video?.track);
            if (this.sentMetadataJson !== undefined && this.sentMetadataJson !== JSON.stringify(this.buildMetadata())) {
                this.options.sendMessage({type: CallEventType.Metadata, content: this.takeMetadata()});
            }
        });
    }

    receiveMessage(message: PeerMessage): void {
        this.runExclusive(async () => {
            if (message.type === CallEventType.Candidates) {
                await this.addCandidates(message.content.candidates);
                return;
            }

            const {sdp_stream_metadata: metadata} = message.content;
            this.remoteMetadata = metadata ? new Map(Object.entries(metadata)) : this.remoteMetadata;
            if (message.type === CallEventType.Negotiate) {
                await this.applyRemoteDescription(message.content.description);
            }
            this.options.onChange();
        });
    }

    startConnectTimeout(): void {
        const timeoutStatus = this.status === 'connecting' ? 'unreachable' : 'lost';
        this.connectTimer.start(this.options.context.timeouts.connectMs, () => this.setStatus(timeoutStatus));
    }

    close(): void {
        this.controller.abort();
        this.connection.close();
    }

    private runExclusive(operation: () => Promise<void> | void): void {
        const {signal} = this.controller;
        this.mutex.runExclusive(() => (signal.aborted ? undefined : operation())).catch((error: unknown) => {
            if (!signal.aborted) {
                this.options.onError(error);
            }
        });
    }

    /** Video joins the microphone's stream, so that the receiver synchronises the two. Only the first track needs negotiation. */
    private async applyVideoTrack(track: MediaTrack | undefined): Promise<void> {
        if (track === this.videoTrack) {
            return;
        }
        this.videoTrack = track;
        if (this.videoSender) {
            await this.videoSender.replaceTrack(track ?? null);
        } else if (track) {
            this.videoSender = this.connection.addTrack(track, this.options.microphone.stream);
        }
    }

    private buildMetadata() {
        const {microphone, media} = this.options;
        return {sdp_stream_metadata: {[microphone.stream.id]: buildStreamMetadata(media.getState())}};
    }

    private takeMetadata() {
        const metadata = this.buildMetadata();
        this.sentMetadataJson = JSON.stringify(metadata);
        return metadata;
    }

    /** The connection repeats an ignored event when it next becomes stable. */
    private handleNegotiationNeeded(): void {
        if (!this.options.isPolite || this.sentMetadataJson !== undefined) {
            this.runExclusive(() => (this.connection.signalingState === 'stable' ? this.sendDescription('offer') : undefined));
        }
    }

    private async sendDescription(type: SessionDescription['type']): Promise<void> {
        await this.connection.setLocalDescription();
        const {localDescription} = this.connection;
        if (localDescription && !this.controller.signal.aborted) {
            const content = {description: {type, sdp: localDescription.sdp}, lifetime: this.options.context.timeouts.connectMs};
            this.options.sendMessage({type: CallEventType.Negotiate, content: {...content, ...this.takeMetadata()}});
        }
    }

    private async applyRemoteDescription(description: SessionDescription): Promise<void> {
        const hasLocalOffer = this.connection.signalingState === 'have-local-offer';
        if (description.type === 'answer' && hasLocalOffer) {
            await this.connection.setRemoteDescription(description);
        } else if (description.type === 'offer' && (!hasLocalOffer || this.options.isPolite)) {
            await this.connection.setRemoteDescription(description);
            await this.sendDescription('answer');
        }
    }

    /** Rejected candidates, such as those of an ignored offer, do no harm. If none is usable, the connect timeout reports it. */
    private async addCandidates(candidates: IceCandidate[]): Promise<void> {
        await Promise.allSettled(candidates.map((candidate) => this.connection.addIceCandidate(candidate)));
    }

    private queueCandidate(iceCandidate: IceCandidate | null): void {
        if (this.unsentCandidates.length === 0) {
            this.candidateTimer.start(CANDIDATE_BATCH_MS, () => this.runExclusive(() => {
                this.options.sendMessage({type: CallEventType.Candidates, content: {candidates: this.unsentCandidates.splice(0)}});
            }));
        }
        const {candidate = '', sdpMid, sdpMLineIndex} = iceCandidate ?? {};
        this.unsentCandidates.push({candidate, sdpMid, sdpMLineIndex});
    }

    private handleConnectionState(): void {
        const {connectionState} = this.connection;
        if (connectionState === 'connected') {
            this.connectTimer.cancel();
            this.restartTimer.cancel();
            this.setStatus('connected');
        } else if (connectionState === 'disconnected' || connectionState === 'failed') {
            this.scheduleIceRestart(connectionState === 'failed');
            if (this.status === 'connected') {
                this.setStatus('reconnecting');
                this.startConnectTimeout();
            }
        }
    }

    /** Both sides notice a network change. The polite one waits for ICE to fail, so that their offers seldom cross. */
    private scheduleIceRestart(hasFailed: boolean): void {
        const {isPolite, context} = this.options;
        if (hasFailed || !isPolite) {
            this.restartTimer.start(context.timeouts.iceRestartMs, () => this.runExclusive(() => this.restartIce()));
        }
    }

    /** A long call outlives its TURN credentials. */
    private async restartIce(): Promise<void> {
        try {
            this.connection.setConfiguration(await this.options.context.iceConfiguration.getConfiguration());
        } catch (error) {
            logBackgroundFailure('Renewing the TURN credentials', error);
        }
        this.connection.restartIce();
    }

    private setStatus(status: PeerStatus): void {
        this.status = status;
        this.options.onChange();
    }
}
