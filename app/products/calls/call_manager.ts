// Owns the device's one call and decides what becomes of each incoming invite. It publishes both in `store`.

import {createStore} from 'zustand/vanilla';

import {CallEventType} from '@chancery/protocol/calls';
import {createOnlineTask, logBackgroundFailure} from '@managers/session_task';
import {readEncryptedRoomRow} from '@queries/encryption';
import {reuseIfEqual} from '@queries/live_query';
import {readRoomRow} from '@queries/rooms';
import {getServerTs} from '@store/session_store';

import {startAudioController} from './audio_controller';
import {DirectCall} from './connection/direct_call';
import {GroupCall} from './connection/group_call';
import {IceConfigurationCache} from './connection/ice_configuration';
import {isSameCall, watchPendingInvites} from './pending_invites';
import {readCallMembers, readOwnCallMemberships} from './queries';
import {WireReason} from './signalling/call_messages';
import {parseGroupSignal} from './signalling/device_channel';
import {listActiveMembers} from './signalling/group_members';
import {RoomChannel} from './signalling/room_channel';

import type {Call, CallOptions} from './connection/call';
import type {PendingInvite} from './pending_invites';
import type {RoomChannelOptions} from './signalling/room_channel';
import type {CallAddress, CallContext, CallDependencies, CallStoreState} from './types';
import type {DecryptedDeviceEvent} from '@chancery/crypto-engine/device_messages';

const MAX_SETTLED_INVITES = 100;

export class CallManager {
    readonly store = createStore<CallStoreState>(() => ({rings: [], isRingingEnabled: true, isSpeakerphoneOn: false}));

    private readonly context: CallContext;
    private call?: Call;

    /** The invites that this device has answered or declined. They must not ring while that response is on its way. */
    private settledInvites: CallAddress[] = [];

    constructor(options: RoomChannelOptions, dependencies: CallDependencies) {
        const {session} = options;
        const roomChannel = new RoomChannel(options, dependencies.timeouts.connectMs);
        this.context = {...dependencies, session, roomChannel, iceConfiguration: new IceConfigurationCache(session.client)};
    }

    get ongoingCall(): Call | undefined {
        return this.call?.outcome ? undefined : this.call;
    }

    start(): void {
        const {session, audio} = this.context;
        startAudioController(this.store, audio);
        watchPendingInvites(session, (invites) => this.handleInvites(invites));
        createOnlineTask('Leaving abandoned calls', session, () => this.leaveAbandonedCalls());
        session.encryption.services.subscribe(({callEvents}) => callEvents.forEach((event) => this.routeSignal(event)));
        session.signal.addEventListener('abort', () => {
            this.store.setState({rings: []});
            this.call?.end('left');
        });
    }

    /** Answers the room's ring or joins its group call, if it has one. Does nothing during another call. */
    async startCall(roomId: string, isVideo: boolean): Promise<void> {
        const {device} = this.context.session;
        const isDirect = await this.readIsDirectCall(roomId);
        if (this.ongoingCall) {
            return;
        }
        const ring = this.store.getState().rings.find((candidate) => candidate.roomId === roomId);
        if (ring) {
            this.answerCall(ring, isVideo);
        } else {
            const options = this.buildOptions({roomId, callId: device.createUuid()}, isVideo);
            this.beginCall(isDirect ? new DirectCall(options, 'caller') : new GroupCall(options));
        }
    }

    /** By default the camera starts only if the ring was shown as a video call, which needs the invite decrypted. */
    answerCall(address: CallAddress, isVideo?: boolean): void {
        if (this.isSettled(address) || this.context.session.store.getState().trust?.isVerified === false) {
            return;
        }

        const ring = this.store.getState().rings.find((candidate) => isSameCall(candidate, address));
        const caller = ring && {userId: ring.callerId, displayName: ring.callerName};
        this.settleInvite(address);
        this.call?.end('left');
        this.beginCall(new DirectCall(this.buildOptions(address, isVideo ?? ring?.isVideo ?? false), 'callee', caller));
    }

    /** Stops the ring at once. The reject is encrypted, so it leaves as soon as the crypto engine runs. */
    declineCall(address: CallAddress, reason?: string): void {
        const {session, roomChannel} = this.context;
        if (!this.isSettled(address)) {
            this.settleInvite(address);
            roomChannel.
                sendMessage(address, session.device.createUuid(), {type: CallEventType.Reject, content: {reason}}).
                catch((error: unknown) => logBackgroundFailure('Declining a call', error));
        }
    }

    dismissOutcome(): void {
        if (!this.ongoingCall) {
            this.call = undefined;
            this.publishCall();
        }
    }

    setRingingEnabled(isRingingEnabled: boolean): void {
        this.store.setState({isRingingEnabled});
    }

    setSpeakerphoneEnabled(isEnabled: boolean): void {
        const {routing} = this.context.audio;
        if (routing.kind === 'speakerphone') {
            routing.setEnabled(isEnabled);
            this.store.setState({isSpeakerphoneOn: isEnabled});
        }
    }

    /** `m.call.*` events are as private as their room, and any member could answer them. */
    private readIsDirectCall(roomId: string): Promise<boolean> {
        const {database, store} = this.context.session;
        return database.read(async (reader) => {
            const hasGroupCall = listActiveMembers(await readCallMembers(reader, roomId), getServerTs(store)).length > 0;
            const isEncrypted = await readEncryptedRoomRow(reader, roomId) !== undefined;
            return isEncrypted && !hasGroupCall && (await readRoomRow(reader, roomId))?.joined_member_count === 2;
        });
    }

    private buildOptions({roomId, callId}: CallAddress, isVideo: boolean): CallOptions {
        return {context: this.context, roomId, callId, isVideo, onChange: () => this.publishCall()};
    }

    private beginCall(call: Call): void {
        const snapshot = call.getSnapshot();
        this.call = call;
        this.store.setState({call: snapshot, isSpeakerphoneOn: snapshot.isVideo});
        call.start();
    }

    private publishCall(): void {
        this.store.setState({call: this.call?.getSnapshot()});
    }

    private isSettled(address: CallAddress): boolean {
        return this.settledInvites.some((invite) => isSameCall(invite, address));
    }

    private settleInvite(address: CallAddress): void {
        this.settledInvites = [...this.settledInvites, address].slice(-MAX_SETTLED_INVITES);
        this.store.setState(({rings}) => ({rings: rings.filter((ring) => !isSameCall(ring, address))}));
    }

    private handleInvites(invites: PendingInvite[]): void {
        invites.filter(({ring}) => !this.isSettled(ring)).forEach((invite) => this.screenInvite(invite));
        const rings = invites.map(({ring}) => ring).filter((ring) => !this.isSettled(ring) && !this.context.session.signal.aborted);
        const previousRings = this.store.getState().rings;
        if (reuseIfEqual(previousRings, rings) !== previousRings) {
            this.store.setState({rings});
        }
    }

    /** Settles an invite that must not ring. One from the room of the ongoing call does ring: that person's app has restarted. */
    private screenInvite({ring, isEncrypted}: PendingInvite): void {
        const call = this.ongoingCall;
        if (!isEncrypted) {
            this.declineCall(ring, WireReason.EncryptionRequired);
        } else if (call instanceof DirectCall && call.resolveGlare(ring)) {
            this.settleInvite(ring);
        } else if (call && call.roomId !== ring.roomId) {
            this.declineCall(ring, WireReason.Busy);
        }
    }

    private routeSignal(event: DecryptedDeviceEvent): void {
        const signal = parseGroupSignal(event);
        if (signal && this.ongoingCall instanceof GroupCall) {
            this.ongoingCall.receiveSignal(signal);
        }
    }

    /** Removes the memberships that this device left behind when it was closed or went offline. */
    private async leaveAbandonedCalls(): Promise<void> {
        const {session: {account, database, store}, roomChannel} = this.context;
        const memberships = await database.read((reader) => readOwnCallMemberships(reader, account.userId));
        for (const {roomId, callId, deviceId, expiresTs} of memberships) {
            if (deviceId === account.deviceId && expiresTs > getServerTs(store) && roomId !== this.ongoingCall?.roomId) {
                await roomChannel.sendMembership(roomId, {call_id: callId});
            }
        }
    }
}
