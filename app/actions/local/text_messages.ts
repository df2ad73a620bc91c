import {runAction} from '@actions/run_action';
import {AppError} from '@utils/errors';
import {buildEditEvent, buildTextEvent, type TextMessage} from '@utils/markup/message_events';

import {MAX_CONTENT_BYTES, queueEvent} from './send_event';

import type {SessionContext} from '@typings/session';
import type {MessageItem} from '@typings/timeline';
import type {ActionResult} from '@utils/errors';
import type {Mention} from '@utils/markup/types';

type TextOptions = {
    mentions?: Mention[];
    quotedMessage?: MessageItem;
    editedMessage?: TextMessage;
};

/** Sends Markdown as a message, a reply or an edit. Resolves once the event is stored in the send queue. */
export function sendTextMessage(
    session: SessionContext,
    roomId: string,
    text: string,
    {mentions = [], quotedMessage, editedMessage}: TextOptions = {},
): Promise<ActionResult<{txnId: string}>> {
    const {userId} = session.account;
    return runAction(() => {
        // Spares parsing a text that cannot fit.
        if (text.length > MAX_CONTENT_BYTES) {
            throw new AppError('too_large', `text has ${text.length} code units, more than ${MAX_CONTENT_BYTES}`);
        }

        const composed = {text, mentions};
        const event = editedMessage ? buildEditEvent(composed, userId, editedMessage) : buildTextEvent(composed, userId, quotedMessage);
        return queueEvent(session, roomId, event);
    });
}
