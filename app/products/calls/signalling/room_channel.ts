import {encryptForRoom} from '@actions/remote/encryption';
import {CallEventType} from '@chancery/protocol/calls';
import {EventType} from '@chancery/protocol/events';
import {RING_HINT_KEY} from '@chancery/protocol/ring_hint';
import {putStateEvent} from '@client/rest/room_state';
import {AppError} from '@utils/errors';

import {getRingAction} from './call_messages';
import {Outbox} from './outbox';

import type {CallMessage} from './call_messages';
import type {MemberContent} from './group_members';
import type {CallAddress} from '@calls/types';
import type {BasicEvent} from '@chancery/protocol/events';
import type {RingHint} from '@chancery/protocol/ring_hint';
import type {KeyInbox} from '@managers/key_inbox';
import type {SyncManager} from '@managers/sync_manager';
import type {SessionContext} from '@typings/session';

export type RoomChannelOptions = {
    session: SessionContext;
    syncManager: SyncManager;
    keyInbox: KeyInbox;
};

const PROTOCOL_VERSION = '1';

/** Sends the room events of calls, in order within each room. */
export class RoomChannel {
    private readonly options: RoomChannelOptions;
    private readonly timeoutMs: number;
    private readonly outboxesByRoomId = new Map<string, Outbox>();

    constructor(options: RoomChannelOptions, timeoutMs: number) {
        this.options = options;
        this.timeoutMs = timeoutMs;
    }

    /** With `callSignal`, the message does not time out before the call ends. */
    sendMessage({roomId, callId}: CallAddress, partyId: string, {type, content}: CallMessage, callSignal?: AbortSignal): Promise<void> {
        const event = {type, content: {...content, call_id: callId, party_id: partyId, version: PROTOCOL_VERSION}};
        return this.sendEvent(roomId, event, {call_id: callId, action: getRingAction(type)}, callSignal);
    }

    sendGroupStart({roomId, callId}: CallAddress): Promise<void> {
        return this.sendEvent(roomId, {type: CallEventType.GroupStart, content: {call_id: callId}});
    }

    sendMembership(roomId: string, content: MemberContent): Promise<void> {
        const {client, account} = this.options.session;
        const sendRequest = () => putStateEvent(client, roomId, CallEventType.GroupMember, content, account.userId);
        return this.getOutbox(roomId).enqueueRequest(sendRequest);
    }

    private sendEvent(roomId: string, event: BasicEvent, hint?: RingHint, callSignal?: AbortSignal): Promise<void> {
        const {session, syncManager, keyInbox} = this.options;
        const txnId = session.device.createUuid();
        return this.getOutbox(roomId).enqueueRequest(async () => {
            const connection = syncManager.getConnection();
            if (!connection) {
                throw new AppError('unreachable', 'The socket is not connected');
            }

            const {type, content} = await encryptForRoom(session, keyInbox, roomId, event);
            const clearFields = type === EventType.Encrypted && hint ? {[RING_HINT_KEY]: hint} : {};
            await connection.sendEvent({roomId, txnId, type, content: {...content, ...clearFields}});
        }, callSignal);
    }

    private getOutbox(roomId: string): Outbox {
        const outbox = this.outboxesByRoomId.get(roomId) ?? new Outbox(this.options.session.signal, this.timeoutMs);
        this.outboxesByRoomId.set(roomId, outbox);
        return outbox;
    }
}
