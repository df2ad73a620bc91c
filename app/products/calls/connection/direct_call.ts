// A call between two people, signalled with Matrix's `m.call.*` room events. The peer's first description travels as
// the invite or the answer, and everything after it passes through unchanged.

import {prepareEncryption} from '@actions/remote/encryption';
import {loadAllMembers} from '@actions/remote/members';
import {readOtherMember} from '@calls/queries';
import {WireReason} from '@calls/signalling/call_messages';
import {getCallProgress, isSameParty} from '@calls/signalling/call_progress';
import {loadTrustedEvents} from '@calls/signalling/trusted_events';
import {Timer} from '@calls/timer';
import {CallEventType} from '@chancery/protocol/calls';
import {logBackgroundFailure} from '@managers/session_task';
import {readEncryptedRoomRow, readMembership} from '@queries/encryption';
import {getServerTs} from '@store/session_store';

import {Call} from './call';
import {Peer} from './peer';
import {NO_REMOTE_MEDIA} from './stream_metadata';

import type {CallOptions} from './call';
import type {CallMessage, PeerMessage} from '@calls/signalling/call_messages';
import type {CallEvent, CallEventOf, CallProgress} from '@calls/signalling/call_progress';
import type {CallOutcome, IncomingRing} from '@calls/types';
import type {IceConfiguration} from '@typings/platform/webrtc';
import type {Person} from '@typings/timeline';

const VIDEO_SIZE = {width: 1280, height: 720};

/** The outcomes that the other side does not already know. */
const HANGUP_REASONS: Partial<Record<CallOutcome['reason'], string>> = {
    left: WireReason.Hangup,
    no_answer: WireReason.NoAnswer,
    unreachable: WireReason.IceFailed,
    lost: WireReason.IceTimeout,
    error: WireReason.Error,
};

function toPeerMessage(event: CallEvent): PeerMessage | undefined {
    switch (event.type) {
        case CallEventType.Invite:
            return {type: CallEventType.Negotiate, content: {...event.content, description: event.content.offer}};
        case CallEventType.Answer:
            return {type: CallEventType.Negotiate, content: {...event.content, description: event.content.answer}};
        case CallEventType.Negotiate:
        case CallEventType.Candidates:
        case CallEventType.Metadata:
            return event;
        default:
            return undefined;
    }
}

export class DirectCall extends Call {
    private readonly setupTimer = new Timer(this.signal);
    private readonly deliveredEventIds = new Set<string>();
    private isCaller: boolean;
    private remotePerson?: Person;
    private configuration?: IceConfiguration;
    private peer?: Peer;
    private hasSentDescription = false;

    /** The other device's invite, or its answer once this device has selected one. */
    private remoteParty?: CallEvent;

    constructor(options: CallOptions, role: 'caller' | 'callee', remotePerson?: Person) {
        super(options, VIDEO_SIZE);
        this.isCaller = role === 'caller';
        this.remotePerson = remotePerson;
    }

    /**
     * Returns false unless `ring` crossed this call's own invite. Both sides then keep the call with the lesser ID, so
     * this one either carries on or becomes the answer to `ring`, with the media that it has.
     */
    resolveGlare(ring: IncomingRing): boolean {
        if (!this.isCaller || this.remoteParty || ring.roomId !== this.roomId) {
            return false;
        }
        if (ring.callId < this.callId) {
            if (this.hasSentDescription) {
                this.failOnError(this.sendMessage({type: CallEventType.Hangup, content: {reason: WireReason.Replaced}}));
            }
            this.peer?.close();
            this.peer = undefined;
            this.hasSentDescription = false;
            this.isCaller = false;
            this.callId = ring.callId;
            this.startSignalling();
            this.publishState();
        }
        return true;
    }

    protected async prepare(): Promise<void> {
        const {session} = this.context;
        if (!await session.database.read((reader) => readEncryptedRoomRow(reader, this.roomId))) {
            this.fail({reason: 'unauthenticated_invite'});
        } else if (this.isCaller) {
            this.assertNotOffline();
            await loadAllMembers(session, this.roomId);
            void prepareEncryption(session, this.roomId);
            this.remotePerson = await session.database.read((reader) => readOtherMember(reader, this.roomId, session.account.userId));
            this.publishState();
        }
    }

    protected async connect(): Promise<void> {
        this.configuration = await this.context.iceConfiguration.getConfiguration();
        this.startSignalling();
    }

    protected async synchronize(): Promise<void> {
        const {roomId, callId} = this;
        const {session} = this.context;

        // A push does not name the caller, so its ring stands for the room's other member.
        this.remotePerson ??= await session.database.read((reader) => readOtherMember(reader, roomId, session.account.userId));
        const [hasRemotePersonLeft, events] = await Promise.all([
            this.readHasRemotePersonLeft(),
            loadTrustedEvents(session, {roomId, callId}, this.remotePerson?.userId),
        ]);
        const progress = callId === this.callId ? getCallProgress(events, this.getCalleePartyId()) : undefined;
        if (progress?.hangup) {
            this.handleRefusal(progress.hangup);
        } else if (hasRemotePersonLeft) {
            this.end('remote_hangup');
        } else if (progress && !this.outcome) {
            if (this.isCaller) {
                this.advanceAsCaller(progress);
            } else {
                this.advanceAsCallee(progress);
            }
            this.deliverPeerMessages(events);
        }
    }

    protected handlePeerChange(): void {
        const status = this.peer?.status;
        if (status === 'unreachable' || status === 'lost') {
            this.fail({reason: status});
        } else if (status === 'connected') {
            this.startedTs ??= Date.now();
        }
        this.publishState();
    }

    /** A callee that fails before answering sends nothing, so that the account's other devices keep ringing. */
    protected async disconnect({reason}: CallOutcome): Promise<void> {
        this.peer?.close();
        if (this.hasSentDescription && HANGUP_REASONS[reason]) {
            await this.sendMessage({type: CallEventType.Hangup, content: {reason: HANGUP_REASONS[reason]}});
        } else if (!this.isCaller && reason === 'left') {
            await this.sendMessage({type: CallEventType.Reject, content: {}});
        }
    }

    protected getPeersByUserId(): Map<string, Peer> {
        return new Map(this.peer && this.remotePerson ? [[this.remotePerson.userId, this.peer]] : []);
    }

    protected describeSignalling() {
        const {peer, remotePerson} = this;
        const remoteState = {...peer?.getRemoteMedia() ?? NO_REMOTE_MEDIA, status: peer?.status ?? 'connecting'} as const;
        return {
            isGroup: false,
            isRinging: this.isCaller && this.hasSentDescription && !this.remoteParty,
            participants: remotePerson ? [{...remotePerson, ...remoteState}] : [],
        };
    }

    private startSignalling(): void {
        const {timeouts} = this.context;
        if (!this.configuration) {
            return;
        }
        if (this.isCaller) {
            this.openPeer();
            this.setupTimer.start(timeouts.ringMs, () => this.end('no_answer'));
        } else {
            this.setupTimer.start(timeouts.inviteMs, () => this.fail({reason: 'unauthenticated_invite'}));
            this.synchronization.requestRun();
        }
    }

    private openPeer(): void {
        const {peerSetup, configuration} = this;
        if (peerSetup && configuration && !this.outcome) {
            this.peer = new Peer({
                ...peerSetup,
                configuration,
                isPolite: !this.isCaller,
                sendMessage: (message) => this.sendPeerMessage(message),
                onError: (error) => this.failWithError(error),
            });
        }
    }

    private getCalleePartyId(): string | undefined {
        if (this.isCaller) {
            return this.remoteParty?.partyId;
        }
        return this.peer && this.partyId;
    }

    private async readHasRemotePersonLeft(): Promise<boolean> {
        const userId = this.remotePerson?.userId;
        const membership = userId && await this.context.session.database.read((reader) => readMembership(reader, this.roomId, userId));
        return membership === 'leave' || membership === 'ban';
    }

    private advanceAsCaller({response}: CallProgress): void {
        if (this.remoteParty || !response) {
            return;
        }
        this.failOnError(this.sendMessage({type: CallEventType.SelectAnswer, content: {selected_party_id: response.partyId}}));
        if (response.type === CallEventType.Reject) {
            this.handleRefusal(response);
        } else {
            this.acceptRemoteParty(response);
        }
    }

    private advanceAsCallee({invite, calleePartyId}: CallProgress): void {
        if (calleePartyId !== undefined && calleePartyId !== this.partyId) {
            this.end('other_device');
        } else if (!this.peer && invite.originTs + invite.content.lifetime < getServerTs(this.context.session.store)) {
            this.end('missed');
        } else if (!this.peer && this.configuration) {
            this.openPeer();
            this.acceptRemoteParty(invite);
        }
    }

    private acceptRemoteParty(event: CallEvent): void {
        this.remoteParty = event;
        this.remotePerson = event.sender;
        this.setupTimer.cancel();
        this.peer?.startConnectTimeout();
        this.publishState();
    }

    private handleRefusal({type, content: {reason}}: CallEventOf<'Hangup' | 'Reject'>): void {
        if (reason === WireReason.Busy) {
            this.end('busy');
        } else if (reason === WireReason.IceFailed || reason === WireReason.IceTimeout) {
            this.fail({reason: this.startedTs === undefined ? 'unreachable' : 'lost'});
        } else if (type === CallEventType.Hangup && this.remoteParty) {
            this.end('remote_hangup');
        } else {
            this.end(this.isCaller ? 'declined' : 'missed');
        }
    }

    private deliverPeerMessages(events: CallEvent[]): void {
        const {peer, remoteParty} = this;
        for (const event of events) {
            const message = toPeerMessage(event);
            if (message && remoteParty && isSameParty(event, remoteParty) && !this.deliveredEventIds.has(event.eventId)) {
                this.deliveredEventIds.add(event.eventId);
                peer?.receiveMessage(message);
            }
        }
    }

    /** Media does not need the homeserver, so an active call survives an outage. A dropped offer would block all later ones. */
    private sendPeerMessage(message: PeerMessage): void {
        const callSignal = this.startedTs === undefined ? undefined : this.signal;
        this.sendMessage(this.toCallMessage(message), callSignal).catch((error: unknown) => {
            if (this.startedTs === undefined) {
                this.failWithError(error);
            } else {
                logBackgroundFailure('Signalling a call', error);
            }
        });
        this.publishState();
    }

    private toCallMessage(message: PeerMessage): CallMessage {
        if (message.type !== CallEventType.Negotiate || this.hasSentDescription) {
            return message;
        }

        this.hasSentDescription = true;
        const {description, sdp_stream_metadata: metadata} = message.content;
        if (this.isCaller) {
            const addressing = {invitee: this.remotePerson?.userId, lifetime: this.context.timeouts.ringMs};
            return {type: CallEventType.Invite, content: {...addressing, offer: description, sdp_stream_metadata: metadata}};
        }
        return {type: CallEventType.Answer, content: {answer: description, sdp_stream_metadata: metadata}};
    }

    private sendMessage(message: CallMessage, callSignal?: AbortSignal): Promise<void> {
        return this.context.roomChannel.sendMessage(this, this.partyId, message, callSignal);
    }
}
