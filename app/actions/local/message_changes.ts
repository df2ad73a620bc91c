import {runAction} from '@actions/run_action';
import {EventType} from '@chancery/protocol/events';
import {RelationType} from '@chancery/protocol/relations';
import {deleteUnsentEvent} from '@database/writers/send_queue';
import {readMessages} from '@queries/messages';
import {readRelatedEvents} from '@queries/related_events';
import {AppError} from '@utils/errors';
import {PIN_CHANGE_TYPE} from '@utils/pins';
import {normalizeEmoji, parseReactionKey} from '@utils/reactions';

import {queueEventInTransaction, sendEvent} from './send_event';

import type {Reader, Transaction} from '@database/transaction';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';
import type {PinChange} from '@utils/pins';

async function readTarget(reader: Reader, userId: string, roomId: string, messageId: string) {
    const [message] = await readMessages(reader, userId, roomId, [messageId]);
    if (!message) {
        throw new AppError('not_found', `No message has the ID ${messageId}`);
    }

    const id = message.eventId ?? message.key;
    const relatedEvents = (await readRelatedEvents(reader, userId, [[roomId, id]])).get(id) ?? [];
    return {id, senderId: message.sender.userId, relatedEvents};
}

/** An event that is still in the send queue is deleted there, and never reaches the server. */
async function redactEvent(session: SessionContext, transaction: Transaction, roomId: string, id: string): Promise<void> {
    if (!await deleteUnsentEvent(transaction, roomId, id)) {
        await queueEventInTransaction(session, transaction, roomId, {type: EventType.Redaction, content: {redacts: id}});
    }
}

/** Adds the account's reaction with `emoji`, or removes it if it exists. */
export function toggleReaction(session: SessionContext, roomId: string, messageId: string, emoji: string): Promise<ActionResult> {
    const {userId} = session.account;
    return runAction(() => session.database.write(async (transaction) => {
        const target = await readTarget(transaction, userId, roomId, messageId);
        const ownReactions = target.relatedEvents.filter((event) => (
            event.sender.userId === userId && normalizeEmoji(parseReactionKey(event) ?? '') === normalizeEmoji(emoji)
        ));
        for (const reaction of ownReactions) {
            await redactEvent(session, transaction, roomId, reaction.id);
        }
        if (ownReactions.length === 0) {
            const content = {'m.relates_to': {rel_type: RelationType.Annotation, event_id: target.id, key: emoji}};
            await queueEventInTransaction(session, transaction, roomId, {type: EventType.Reaction, content});
        }
    }));
}

/** Also redacts each edit, because other homeservers keep the edits of a redacted message. */
export function redactMessage(session: SessionContext, roomId: string, messageId: string): Promise<ActionResult> {
    return runAction(() => session.database.write(async (transaction) => {
        const {id, senderId, relatedEvents} = await readTarget(transaction, session.account.userId, roomId, messageId);
        const edits = relatedEvents.filter((event) => event.relationType === RelationType.Replace && event.sender.userId === senderId);

        // A sent edit is redacted after its original, whose text would otherwise reappear in between.
        for (const event of [...edits.filter((edit) => edit.isQueued), {id}, ...edits.filter((edit) => !edit.isQueued)]) {
            await redactEvent(session, transaction, roomId, event.id);
        }
    }));
}

export function changePin(session: SessionContext, roomId: string, change: PinChange): Promise<ActionResult<{txnId: string}>> {
    return sendEvent(session, roomId, {type: PIN_CHANGE_TYPE, content: change});
}
