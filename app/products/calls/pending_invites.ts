import {CallEventType} from '@chancery/protocol/calls';
import {EventType} from '@chancery/protocol/events';
import {parseRingHint, RING_LIFETIME_MS} from '@chancery/protocol/ring_hint';
import {parseContent} from '@database/rows';
import {createSessionTask} from '@managers/session_task';
import {getServerTs} from '@store/session_store';

import {readRecentCallRows, toCallEvent} from './queries';
import {getRingAction, hasVideoSection} from './signalling/call_messages';
import {Timer} from './timer';

import type {RingEventRow} from './queries';
import type {CallAddress, IncomingRing} from './types';
import type {RingHint} from '@chancery/protocol/ring_hint';
import type {SessionContext} from '@typings/session';

export type PendingInvite = {
    ring: IncomingRing;
    isEncrypted: boolean;
};

export function isSameCall(first: CallAddress, second: CallAddress): boolean {
    return first.roomId === second.roomId && first.callId === second.callId;
}

/** Until an event is decrypted its hint stands for it. Other Matrix apps send no hint, so their calls ring after decryption. */
function getRingHint(row: RingEventRow): RingHint | undefined {
    if (row.type === EventType.Encrypted) {
        return parseRingHint(parseContent(row.encrypted_content));
    }
    const event = toCallEvent(row);
    return event && {call_id: event.callId, action: getRingAction(event.type)};
}

function toPendingInvite(row: RingEventRow, callId: string, ownUserId: string): PendingInvite | undefined {
    const event = toCallEvent(row);
    const content = event?.type === CallEventType.Invite ? event.content : undefined;
    if (row.sender === ownUserId || (content?.invitee ?? ownUserId) !== ownUserId) {
        return undefined;
    }

    const ring = {
        roomId: row.room_id,
        callId,
        eventId: row.event_id,
        callerId: row.sender,
        callerName: row.user_name,
        callerAvatarUrl: row.user_avatar_url ?? undefined,
        expiresTs: row.origin_ts + Math.min(content?.lifetime ?? Infinity, RING_LIFETIME_MS),
        isVideo: content !== undefined && hasVideoSection(content.offer.sdp),
        isRoomMuted: Boolean(row.is_muted),
    };
    return {ring, isEncrypted: Boolean(row.is_encrypted)};
}

/** `rows` are oldest first. A room's newest invite replaces its earlier ones. */
function listPendingInvites(rows: RingEventRow[], ownUserId: string, serverTs: number): PendingInvite[] {
    const invitesByRoomId = new Map<string, PendingInvite>();
    const stoppedCalls: CallAddress[] = [];
    for (const row of rows.filter(({origin_ts: originTs}) => originTs < serverTs + RING_LIFETIME_MS)) {
        const hint = getRingHint(row);
        const invite = hint?.action === 'start' && toPendingInvite(row, hint.call_id, ownUserId);
        if (invite) {
            invitesByRoomId.set(row.room_id, invite);
        } else if (hint?.action === 'stop') {
            stoppedCalls.push({roomId: row.room_id, callId: hint.call_id});
        }
    }
    return [...invitesByRoomId.values()].filter(({ring}) => {
        return ring.expiresTs > serverTs && !stoppedCalls.some((address) => isSameCall(address, ring));
    });
}

/** Reports the unanswered invites to the account whenever they may have changed, once the first sync of this run has caught up. */
export function watchPendingInvites(session: SessionContext, listener: (invites: PendingInvite[]) => void): void {
    const {account, database, signal, store} = session;
    const expiryTimer = new Timer(signal);
    const task = createSessionTask('Reading call invites', signal, async () => {
        const rows = await database.read((reader) => readRecentCallRows(reader, getServerTs(store) - RING_LIFETIME_MS));
        const serverTs = getServerTs(store);
        const invites = listPendingInvites(rows, account.userId, serverTs);
        expiryTimer.start(Math.min(...invites.map(({ring}) => ring.expiresTs - serverTs)), () => task.requestRun());
        listener(invites);
    });

    const unsubscribe = store.subscribe(({connectionState}) => {
        if (connectionState === 'online') {
            unsubscribe();
            database.subscribe((changes) => {
                if (changes.hasTable('events') || changes.hasTable('preferences')) {
                    task.requestRun();
                }
            });
            task.requestRun();
        }
    });
}
