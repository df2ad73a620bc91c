// A room's group call, as a mesh. Each participant publishes an expiring membership in the room's state and renews it,
// and keeps one link to every other membership. A new join has a new party ID, so it never meets stale signalling.

import {loadAllMembers} from '@actions/remote/members';
import {readCallMembers} from '@calls/queries';
import {listActiveMembers} from '@calls/signalling/group_members';
import {prepareGroupPermission} from '@calls/signalling/group_permission';
import {Timer} from '@calls/timer';
import {MAX_CALL_PARTICIPANTS} from '@chancery/protocol/calls';
import {logBackgroundFailure} from '@managers/session_task';
import {getServerTs} from '@store/session_store';

import {Call} from './call';
import {GroupLink} from './group_link';

import type {CallOptions} from './call';
import type {Peer} from './peer';
import type {ReceivedSignal} from '@calls/signalling/device_channel';
import type {CallMember} from '@calls/signalling/group_members';
import type {CallOutcome} from '@calls/types';

/** A mesh encodes and uploads the video once for each other participant. */
const VIDEO_SIZE = {width: 640, height: 360};
const RENEWALS_PER_LIFETIME = 3;
const MAX_EARLY_SIGNALS = 200;

export class GroupCall extends Call {
    private readonly linksByUserId = new Map<string, GroupLink>();
    private readonly renewalTimer = new Timer(this.signal);
    private readonly expiryTimer = new Timer(this.signal);

    /** Signals that arrived before their sender's membership or device keys. */
    private earlySignals: ReceivedSignal[] = [];
    private isInitiator = false;
    private joinedTs?: number;

    constructor(options: CallOptions) {
        super(options, VIDEO_SIZE);
    }

    receiveSignal(signal: ReceivedSignal): void {
        if (signal.recipient_party_id === this.partyId) {
            this.earlySignals = [...this.earlySignals, signal].slice(-MAX_EARLY_SIGNALS);
            this.deliverSignals();
        }
    }

    protected async prepare(): Promise<void> {
        const {session} = this.context;
        this.assertNotOffline();
        await loadAllMembers(session, this.roomId);
        const members = await this.loadActiveMembers();
        this.isInitiator = members.length === 0;
        this.callId = members[0]?.callId ?? this.callId;

        if (members.filter((member) => !this.isOwnUser(member)).length >= MAX_CALL_PARTICIPANTS) {
            this.fail({reason: 'full'});
        } else if (!await prepareGroupPermission(session, this.roomId)) {
            this.fail({reason: 'not_permitted'});
        }
    }

    protected async connect(): Promise<void> {
        const {session, roomChannel} = this.context;

        // The echo of the membership may be the first event to reveal that the device's clock is wrong.
        this.signal.addEventListener('abort', session.store.subscribe((state, previousState) => {
            if (state.serverClockOffsetMs !== previousState.serverClockOffsetMs) {
                this.renewMembership();
            }
        }));
        await this.publishMembership();
        if (this.isInitiator) {
            roomChannel.sendGroupStart(this).catch((error: unknown) => logBackgroundFailure('Announcing a group call', error));
        }
    }

    protected async synchronize(): Promise<void> {
        const members = await this.loadActiveMembers();
        const ownIndex = members.findIndex((member) => this.isOwnUser(member));
        if (members[ownIndex]?.partyId !== this.partyId) {
            this.handleMissingMembership(ownIndex >= 0);
        } else if (ownIndex >= MAX_CALL_PARTICIPANTS) {
            this.fail({reason: 'full'});
        } else if (!this.outcome) {
            this.startedTs ??= Date.now();
            this.updateLinks(members.slice(0, MAX_CALL_PARTICIPANTS).filter((member) => !this.isOwnUser(member)));
            const nextExpiryTs = Math.min(...members.map((member) => member.expiresTs));
            this.expiryTimer.start(nextExpiryTs - getServerTs(this.context.session.store), () => this.synchronization.requestRun());
            this.publishState();
        }
    }

    protected handlePeerChange(): void {
        this.deliverSignals();
        this.publishState();
    }

    /** A device that has taken over owns the user's membership. */
    protected async disconnect({reason}: CallOutcome): Promise<void> {
        this.updateLinks([]);
        if (this.joinedTs !== undefined && reason !== 'other_device' && reason !== 'not_in_room') {
            await this.context.roomChannel.sendMembership(this.roomId, {call_id: this.callId});
        }
    }

    protected getPeersByUserId(): Map<string, Peer> {
        return new Map([...this.linksByUserId].flatMap(([userId, {peer}]) => (peer ? [[userId, peer]] : [])));
    }

    protected describeSignalling() {
        const participants = [...this.linksByUserId.values()].map((link) => link.getParticipant());
        return {isGroup: true, isRinging: false, participants: participants.filter(({status}) => status !== 'lost')};
    }

    private isOwnUser(member: CallMember): boolean {
        return member.person.userId === this.context.session.account.userId;
    }

    private async loadActiveMembers(): Promise<CallMember[]> {
        const {database, store} = this.context.session;
        return listActiveMembers(await database.read((reader) => readCallMembers(reader, this.roomId)), getServerTs(store));
    }

    private publishMembership(): Promise<void> {
        const {session, roomChannel, timeouts} = this.context;
        const serverTs = getServerTs(session.store);
        this.joinedTs = this.startedTs === undefined ? serverTs : this.joinedTs ?? serverTs;
        this.renewalTimer.start(timeouts.membershipMs / RENEWALS_PER_LIFETIME, () => this.renewMembership());

        const times = {joined_ts: this.joinedTs, expires_ts: serverTs + timeouts.membershipMs};
        const device = {device_id: session.account.deviceId, party_id: this.partyId, ...times};
        return roomChannel.sendMembership(this.roomId, {call_id: this.callId, device});
    }

    private renewMembership(): void {
        this.publishMembership().catch((error: unknown) => logBackgroundFailure('Renewing a call membership', error));
        this.linksByUserId.forEach((link) => link.retryIfUntrusted());
    }

    /** Before the call is active, the membership has merely not been echoed yet. */
    private handleMissingMembership(hasOtherDeviceJoined: boolean): void {
        if (this.startedTs === undefined) {
            return;
        }
        if (hasOtherDeviceJoined) {
            this.end('other_device');
        } else {
            this.fail({reason: 'lost'});
        }
    }

    private deliverSignals(): void {
        this.earlySignals = this.earlySignals.filter((signal) => !this.linksByUserId.get(signal.sender)?.receiveSignal(signal));
    }

    private updateLinks(members: CallMember[]): void {
        for (const [userId, link] of this.linksByUserId) {
            if (!members.some((member) => member.person.userId === userId && member.partyId === link.member.partyId)) {
                link.close();
                this.linksByUserId.delete(userId);
            }
        }
        for (const member of members) {
            if (this.peerSetup && !this.linksByUserId.has(member.person.userId)) {
                this.linksByUserId.set(member.person.userId, new GroupLink(this.peerSetup, this.partyId, member));
            }
        }
    }
}
