import {readCallSummary} from '@calls/call_summary';
import {EventType} from '@chancery/protocol/events';
import {parseRingHint, RING_LIFETIME_MS} from '@chancery/protocol/ring_hint';
import {parseContent} from '@database/rows';
import {buildInviteNotification, buildMessageNotification} from '@notifications/content';
import {getEffectiveContent} from '@queries/effective_content';
import {readRoom} from '@queries/rooms';
import {getServerTs} from '@store/session_store';

import {readCandidateEvents, readOpenCandidates} from './candidates';
import {readRuleEvaluator} from './push_rules';

import type {CandidateEventRow} from './candidates';
import type {RuleEvaluator} from './push_rules';
import type {Reader} from '@database/transaction';
import type {CandidateRow} from '@notifications/database/candidates';
import type {NotificationSettings} from '@notifications/settings';
import type {NotifierContext} from '@notifications/types';
import type {SystemNotification} from '@typings/platform/notifications';
import type {Room} from '@typings/rooms';

/** A candidate that waits is decided again after the next change of the stored events, or at `untilTs`. */
type Outcome = {action: 'discard'} | {action: 'wait'; untilTs?: number} | {action: 'show'; notification: SystemNotification};

export type Decision = Outcome & {candidate: CandidateRow};

type RoomContext = {
    reader: Reader;
    room: Room;
    settings: NotificationSettings;
    evaluateRules: RuleEvaluator;
    events: Map<string, CandidateEventRow>;
    serverTs: number;
};

/** After this time a message notifies without its text, because the crypto engine may be suspended. */
const DECRYPTION_TIMEOUT_MS = 2_000;
const MAX_CANDIDATE_AGE_MS = 600_000;

const DISCARD: Outcome = {action: 'discard'};
const WAIT: Outcome = {action: 'wait'};

function applyToggles(settings: NotificationSettings, notification: SystemNotification): Outcome {
    return settings[notification.kind] ? {action: 'show', notification} : DISCARD;
}

/** Matrix has no default rules for polls, stickers or group calls, so each decrypted message is evaluated as `m.room.message`. */
function applyRules({room, settings, evaluateRules}: RoomContext, event: CandidateEventRow): Outcome {
    const type = event.type === EventType.Encrypted ? event.type : EventType.Message;
    const decision = evaluateRules({type, room_id: event.room_id, sender: event.sender, content: parseContent(event.content)});
    if (!decision.shouldNotify) {
        return DISCARD;
    }

    const sender = {userId: event.sender, displayName: event.sender_name};
    const message = {eventId: event.event_id, sender, content: getEffectiveContent(event).content, isMention: decision.isHighlight};
    return applyToggles(settings, buildMessageNotification(room, message, settings.showsMessageText));
}

/** An event that does not notify as ciphertext waits, because it may prove to be a mention or a missed call. */
function decideCiphertext(context: RoomContext, event: CandidateEventRow, receivedTs: number): Outcome {
    const untilTs = receivedTs + DECRYPTION_TIMEOUT_MS;
    if (untilTs > Date.now()) {
        return {action: 'wait', untilTs};
    }
    const outcome = parseRingHint(parseContent(event.encrypted_content)) ? WAIT : applyRules(context, event);
    return outcome.action === 'show' ? outcome : WAIT;
}

/** The invite of a direct call notifies only once the call is missed. Until then, the ring notifier handles it. */
async function decidePlaintext(context: RoomContext, event: CandidateEventRow): Promise<Outcome> {
    const {content} = getEffectiveContent(event);
    if (content.kind === 'call' && content.callKind !== 'group') {
        const summary = await readCallSummary(context.reader, {roomId: event.room_id, callId: content.callId});
        if (summary.status === 'ringing' && summary.expiresTs > context.serverTs) {
            return {action: 'wait', untilTs: Date.now() + Math.min(summary.expiresTs - context.serverTs, RING_LIFETIME_MS)};
        }
        if (summary.status !== 'ringing' && summary.status !== 'missed' && summary.status !== 'busy') {
            return DISCARD;
        }
    }
    return applyRules(context, event);
}

async function decideCandidate(context: RoomContext, candidate: CandidateRow): Promise<Outcome> {
    const event = context.events.get(candidate.event_id);
    if (!event) {
        return applyToggles(context.settings, buildInviteNotification(context.room));
    }
    return event.type === EventType.Encrypted ? decideCiphertext(context, event, candidate.received_ts) : decidePlaintext(context, event);
}

async function readRoomContext(reader: Reader, context: NotifierContext, roomId: string): Promise<RoomContext | undefined> {
    const {session, store} = context;
    const room = await readRoom(reader, session.account.userId, roomId);
    const evaluateRules = await readRuleEvaluator(reader, session.account.userId, roomId);
    const events = await readCandidateEvents(reader, roomId);
    const {settings} = store.getState();
    return room && {reader, room, evaluateRules, events, settings, serverTs: getServerTs(session.store)};
}

/** Decides every open candidate. Of several that would have the same notification ID, only the newest is shown. */
export async function readDecisions(reader: Reader, context: NotifierContext): Promise<Decision[]> {
    const roomContexts = new Map<string, RoomContext | undefined>();
    const shownIds = new Set<string>();
    const decisions: Decision[] = [];
    for (const candidate of await readOpenCandidates(reader)) {
        let outcome = DISCARD;
        if (candidate.is_unread && Date.now() - candidate.received_ts < MAX_CANDIDATE_AGE_MS) {
            const roomContext = roomContexts.get(candidate.room_id) ?? await readRoomContext(reader, context, candidate.room_id);
            roomContexts.set(candidate.room_id, roomContext);
            outcome = roomContext ? await decideCandidate(roomContext, candidate) : DISCARD;
        }
        if (outcome.action === 'show') {
            const {id} = outcome.notification;
            outcome = shownIds.has(id) ? DISCARD : outcome;
            shownIds.add(id);
        }
        decisions.push({...outcome, candidate});
    }
    return decisions;
}
