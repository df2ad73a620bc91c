import {runAction} from '@actions/run_action';
import {getUtf8ByteLength} from '@chancery/protocol/identifiers';
import {MAX_EVENT_BYTES} from '@chancery/protocol/limits';
import {parseRelation} from '@chancery/protocol/relations';
import {enqueueEvent} from '@database/writers/send_queue';
import {readRoomRow} from '@queries/rooms';
import {AppError} from '@utils/errors';
import {isMessageEvent, isTextContent, parseMessageContent} from '@utils/message_content';

import {jumpToLatest} from './timeline';

import type {BasicEvent} from '@chancery/protocol/events';
import type {Transaction} from '@database/transaction';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

/** Covers what Megolm and the server add: IDs, keys, references to earlier events, hashes and signatures. */
const ENVELOPE_BYTES = 5_536;

/** The ciphertext is Base64, which takes 4 bytes for every 3. */
export const MAX_CONTENT_BYTES = ((MAX_EVENT_BYTES - ENVELOPE_BYTES) * 3) / 4;

function assertContentSize({content}: BasicEvent): void {
    const byteCount = getUtf8ByteLength(JSON.stringify(content));
    if (byteCount > MAX_CONTENT_BYTES) {
        throw new AppError('too_large', `Event content has ${byteCount} bytes, more than ${MAX_CONTENT_BYTES}`);
    }
}

async function enqueueInJoinedRoom(transaction: Transaction, roomId: string, txnId: string, event: BasicEvent): Promise<void> {
    if ((await readRoomRow(transaction, roomId))?.membership !== 'join') {
        throw new AppError('forbidden', `The account is not joined to ${roomId}`);
    }
    await enqueueEvent(transaction, roomId, txnId, event);
}

/** Adds `event` to the send queue as part of `transaction`, and resolves to its transaction ID. */
export async function queueEventInTransaction({device}: SessionContext, transaction: Transaction, roomId: string, event: BasicEvent) {
    assertContentSize(event);
    const txnId = device.createUuid();
    await enqueueInJoinedRoom(transaction, roomId, txnId, event);
    return txnId;
}

/** A commit waits for the disk, so a text message without a quote is shown from memory until the timeline has read it back. */
function showUnsavedMessage({store}: SessionContext, roomId: string, txnId: string, event: BasicEvent): void {
    const content = parseMessageContent(event.type, event.content);
    if (isTextContent(content) && !('m.relates_to' in event.content) && store.getState().timelineWindows.has(roomId)) {
        const message = {roomId, key: txnId, timestamp: Date.now(), content};
        store.setState(({unsavedMessages = []}) => ({unsavedMessages: [...unsavedMessages, message]}));
    }
}

function hideUnsavedMessage({store}: SessionContext, txnId: string): void {
    store.setState(({unsavedMessages}) => ({unsavedMessages: unsavedMessages?.filter(({key}) => key !== txnId)}));
}

/**
 * Stores an event of any type in the send queue, and scrolls to it if it is a message. Where `m.relates_to` holds an
 * event ID, it may hold the `key` of a message instead, including one that is still queued.
 */
export async function queueEvent(session: SessionContext, roomId: string, event: BasicEvent): Promise<{txnId: string}> {
    const {database, device} = session;
    assertContentSize(event);
    const txnId = device.createUuid();
    if (isMessageEvent(event.type, parseRelation(event.content))) {
        showUnsavedMessage(session, roomId, txnId, event);
        jumpToLatest(session, roomId);
    }

    try {
        await database.write((transaction) => enqueueInJoinedRoom(transaction, roomId, txnId, event));
    } finally {
        void database.waitForQueuedOperations().then(() => hideUnsavedMessage(session, txnId));
    }
    return {txnId};
}

/** `queueEvent` for views. */
export function sendEvent(session: SessionContext, roomId: string, event: BasicEvent): Promise<ActionResult<{txnId: string}>> {
    return runAction(() => queueEvent(session, roomId, event));
}
