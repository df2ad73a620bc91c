import {createSessionTask, logBackgroundFailure} from '@managers/session_task';
import {readRoomRow} from '@queries/rooms';
import {AppError, toAppError} from '@utils/errors';

import {watchActiveSpeaker} from './active_speaker';
import {LocalMedia} from './local_media';

import type {Peer, PeerSetup} from './peer';
import type {CallAddress, CallContext, CallEndReason, CallFailure, CallOutcome, LocalCall, Participant} from '@calls/types';
import type {VideoSize} from '@typings/platform/webrtc';
import type {BackgroundTask} from '@utils/background_task';

export type CallOptions = CallAddress & {
    context: CallContext;
    isVideo: boolean;
    onChange: () => void;
};

/**
 * This device's part in one call: its media, its lifetime and its outcome. A subclass adds the signalling. It keeps no
 * copy of the room's events: `synchronize` runs after each change of the room and compares the database with its peers.
 */
export abstract class Call {
    readonly roomId: string;
    readonly partyId: string;
    readonly media: LocalMedia;
    callId: string;
    outcome?: CallOutcome;

    protected readonly context: CallContext;
    protected readonly signal: AbortSignal;
    protected readonly synchronization: BackgroundTask;

    /** Undefined until the person has allowed the microphone and the capture has started. */
    protected peerSetup?: PeerSetup;
    protected startedTs?: number;

    private readonly options: CallOptions;
    private readonly controller = new AbortController();
    private speakerId?: string;

    constructor(options: CallOptions, videoSize: VideoSize) {
        const {context} = options;
        this.options = options;
        this.context = context;
        this.roomId = options.roomId;
        this.callId = options.callId;
        this.partyId = context.session.device.createUuid();
        this.signal = this.controller.signal;
        this.media = new LocalMedia({webRtc: context.webRtc, videoSize, signal: this.signal, onChange: () => this.handleMediaChange()});
        this.synchronization = createSessionTask('Updating a call', this.signal, () => this.synchronizeWhileJoined());
    }

    start(): void {
        this.signal.addEventListener('abort', this.context.session.database.subscribe((changes) => {
            if (changes.getRoomIds(['events', 'members', 'room_state', 'rooms']).has(this.roomId)) {
                this.synchronization.requestRun();
            }
        }));
        this.failOnError(this.setUp());
    }

    getSnapshot(): LocalCall {
        const {roomId, callId, partyId, outcome, startedTs, speakerId} = this;
        const {isGroup, isRinging, participants} = this.describeSignalling();
        const pendingState = isRinging ? 'ringing' : 'connecting';
        return {
            roomId,
            callId,
            partyId,
            isGroup,
            isVideo: this.options.isVideo,
            state: outcome?.state ?? (startedTs === undefined ? pendingState : 'active'),
            outcome,
            startedTs,
            localMedia: this.media.getState(),
            participants: outcome ? [] : participants,
            speakerId,
        };
    }

    end(reason: CallEndReason): void {
        this.finish({state: 'ended', reason});
    }

    protected fail(failure: CallFailure): void {
        this.finish({state: 'failed', ...failure});
    }

    protected failWithError(error: unknown): void {
        if (!this.outcome) {
            logBackgroundFailure('A call', error);
            this.fail({reason: 'error', errorCode: toAppError(error).code});
        }
    }

    protected failOnError(operation: Promise<void>): void {
        operation.catch((error: unknown) => this.failWithError(error));
    }

    protected assertNotOffline(): void {
        if (this.context.session.store.getState().connectionState === 'offline') {
            throw new AppError('unreachable', 'A call cannot start while offline');
        }
    }

    protected publishState(): void {
        this.options.onChange();
    }

    /** Runs before any permission prompt, and may finish the call. */
    protected abstract prepare(): Promise<void>;

    /** Runs once `peerSetup` is set. */
    protected abstract connect(): Promise<void>;
    protected abstract synchronize(): Promise<void>;
    protected abstract handlePeerChange(): void;

    /** Closes the peers and tells the other side. */
    protected abstract disconnect(outcome: CallOutcome): Promise<void>;
    protected abstract getPeersByUserId(): Map<string, Peer>;
    protected abstract describeSignalling(): {isGroup: boolean; isRinging: boolean; participants: Participant[]};

    private async setUp(): Promise<void> {
        if (this.context.session.store.getState().trust?.isVerified === false) {
            this.fail({reason: 'unverified'});
        }

        const steps = [() => this.prepare(), () => this.startMedia(), () => this.connect(), () => this.trackSpeaker()];
        for (const runStep of steps) {
            if (!this.outcome) {
                await runStep();
                this.synchronization.requestRun();
            }
        }
    }

    private async startMedia(): Promise<void> {
        const {context, media} = this;
        const refusal = await media.startMicrophone();
        if (refusal) {
            this.fail({reason: 'microphone', refusal});
        } else if (media.microphone) {
            if (this.options.isVideo) {
                await media.setCameraEnabled(true);
            }
            this.peerSetup = {context, media, microphone: media.microphone, onChange: () => this.handlePeerChange()};
        }
    }

    private trackSpeaker(): Promise<void> {
        return watchActiveSpeaker(() => this.getPeersByUserId(), this.signal, (speakerId) => {
            this.speakerId = speakerId;
            this.publishState();
        });
    }

    private async synchronizeWhileJoined(): Promise<void> {
        const room = await this.context.session.database.read((reader) => readRoomRow(reader, this.roomId));
        if (room?.membership === 'join') {
            await this.synchronize();
        } else {
            this.end('not_in_room');
        }
    }

    private handleMediaChange(): void {
        this.getPeersByUserId().forEach((peer) => peer.applyLocalMedia());
        this.publishState();
    }

    private finish(outcome: CallOutcome): void {
        if (!this.outcome) {
            this.outcome = outcome;
            this.disconnect(outcome).catch((error: unknown) => logBackgroundFailure('Announcing the end of a call', error));
            this.controller.abort();
            this.publishState();
        }
    }
}
