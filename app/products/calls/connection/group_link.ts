import {openDeviceChannel, sendGroupSignal} from '@calls/signalling/device_channel';
import {Outbox} from '@calls/signalling/outbox';
import {createSessionTask, logBackgroundFailure} from '@managers/session_task';

import {Peer} from './peer';
import {NO_REMOTE_MEDIA} from './stream_metadata';

import type {PeerSetup} from './peer';
import type {PeerMessage} from '@calls/signalling/call_messages';
import type {ReceivedSignal} from '@calls/signalling/device_channel';
import type {CallMember} from '@calls/signalling/group_members';
import type {Participant} from '@calls/types';
import type {DeviceAddress} from '@chancery/crypto-engine/device_messages';
import type {BackgroundTask} from '@utils/background_task';

/** One edge of a group call's mesh: a peer, and the Olm channel that signals it. No peer exists until the device is trusted. */
export class GroupLink {
    readonly member: CallMember;
    peer?: Peer;

    private readonly setup: PeerSetup;
    private readonly ownPartyId: string;
    private readonly address: DeviceAddress;
    private readonly controller = new AbortController();
    private readonly outbox: Outbox;
    private readonly opening: BackgroundTask;

    /** Null if the device is not trusted. */
    private deviceKey?: string | null;

    constructor(setup: PeerSetup, ownPartyId: string, member: CallMember) {
        const {signal} = this.controller;
        this.setup = setup;
        this.ownPartyId = ownPartyId;
        this.member = member;
        this.address = {userId: member.person.userId, deviceId: member.deviceId};
        this.outbox = new Outbox(signal, setup.context.timeouts.membershipMs);
        this.opening = createSessionTask('Connecting to a call participant', signal, () => this.openPeer());
        this.opening.requestRun();
    }

    getParticipant(): Participant {
        const status = this.peer?.status ?? (this.deviceKey === null ? 'untrusted' : 'connecting');
        return {...this.member.person, ...this.peer?.getRemoteMedia() ?? NO_REMOTE_MEDIA, status};
    }

    /** Checks an untrusted device again: its owner may have signed it, or the person may have accepted a changed identity. */
    retryIfUntrusted(): void {
        if (this.deviceKey === null) {
            this.opening.requestRun();
        }
    }

    /** Returns false if `signal` is not from this link's device, or cannot be authenticated yet. */
    receiveSignal(signal: ReceivedSignal): boolean {
        if (!this.peer || signal.senderKey !== this.deviceKey || signal.sender_party_id !== this.member.partyId) {
            return false;
        }
        this.peer.receiveMessage(signal.message);
        return true;
    }

    close(): void {
        this.controller.abort();
        this.peer?.close();
    }

    private async openPeer(): Promise<void> {
        const {session, iceConfiguration} = this.setup.context;
        const configuration = await iceConfiguration.getConfiguration();
        const deviceKey = await openDeviceChannel(session, this.member.roomId, this.address);
        if (this.controller.signal.aborted || this.peer) {
            return;
        }

        this.deviceKey = deviceKey;
        if (deviceKey !== null) {
            this.peer = new Peer({
                ...this.setup,
                configuration,
                isPolite: this.ownPartyId > this.member.partyId,
                sendMessage: (message) => this.sendMessage(message),
                onError: (error) => logBackgroundFailure('Negotiating with a call participant', error),
            });
            this.peer.startConnectTimeout();
        }
        this.setup.onChange();
    }

    private sendMessage(message: PeerMessage): void {
        const {session} = this.setup.context;
        const txnId = session.device.createUuid();
        const signal = {sender_party_id: this.ownPartyId, recipient_party_id: this.member.partyId, message};
        this.outbox.
            enqueueRequest(() => sendGroupSignal(session, this.address, txnId, signal)).
            catch((error: unknown) => logBackgroundFailure('Signalling a call participant', error));
    }
}
