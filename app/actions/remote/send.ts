import {MatrixError} from '@chancery/protocol/errors';
import {toSqlBoolean} from '@database/rows';
import {deleteQueueEntry, markSending, markSent, storeSendFailure} from '@database/writers/send_queue';
import {IdentityChangedError} from '@encryption/errors';
import {toAppError} from '@utils/errors';

import type {BasicEvent} from '@chancery/protocol/events';
import type {SendQueueRow} from '@database/rows';
import type {SendFailure} from '@database/writers/send_queue';
import type {SessionContext} from '@typings/session';
import type {SocketConnection} from '@typings/socket';
import type {ErrorCode} from '@utils/errors';

const MAX_ERROR_COUNT = 3;
const RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** An event that waits for another server is retried after this fraction of its age. */
const REMOTE_RETRY_AGE_RATIO = 0.25;

/** These say nothing about the event, so they use none of its attempts. */
const UNCOUNTED_CODES = new Set<ErrorCode>(['unreachable', 'remote_unreachable', 'rate_limited', 'signed_out', 'account_locked']);

/** Repeating the request would get the same response. */
const REFUSAL_CODES = new Set<ErrorCode>(['forbidden', 'federation_denied', 'invalid_input', 'not_found', 'too_large']);

/** Sends `event` for `entry`, unless the entry was deleted or echoed while it was being encrypted. */
export async function transmitEvent({database}: SessionContext, connection: SocketConnection, entry: SendQueueRow, event: BasicEvent) {
    const {room_id: roomId, txn_id: txnId} = entry;
    if (await database.write((transaction) => markSending(transaction, txnId))) {
        const {eventId} = await connection.sendEvent({roomId, txnId, ...event});
        await database.write((transaction) => markSent(transaction, txnId, eventId));
    }
}

function toSendFailure(entry: SendQueueRow, error: unknown): SendFailure {
    const {code} = toAppError(error);
    const errorCount = entry.error_count + (UNCOUNTED_CODES.has(code) ? 0 : 1);
    const isRefused = REFUSAL_CODES.has(code);
    const isIdentityChange = error instanceof IdentityChangedError;
    return {
        state: isRefused || isIdentityChange || errorCount >= MAX_ERROR_COUNT ? 'failed' : 'queued',
        error_count: errorCount,
        error_code: code,
        is_refused: toSqlBoolean(isRefused),
        changed_user_ids: JSON.stringify(isIdentityChange ? error.userIds : []),
    };
}

function getRetryDelayMs(entry: SendQueueRow, failure: SendFailure, error: unknown): number {
    if (failure.error_code === 'remote_unreachable') {
        return Math.max((Date.now() - entry.created_ts) * REMOTE_RETRY_AGE_RATIO, RETRY_DELAY_MS);
    }

    const retryAfterMs = error instanceof MatrixError ? error.fields.retry_after_ms : undefined;
    return typeof retryAfterMs === 'number' ? retryAfterMs : RETRY_DELAY_MS * Math.max(failure.error_count, 1);
}

/** Stores the outcome of a failed attempt, and returns the delay in milliseconds before the room's next attempt. */
export async function recordSendError({database}: SessionContext, entry: SendQueueRow, error: unknown): Promise<number> {
    // Another device of the account has sent the same reaction.
    if (error instanceof MatrixError && error.errcode === 'M_DUPLICATE_ANNOTATION') {
        await database.write((transaction) => deleteQueueEntry(transaction, entry.txn_id));
        return 0;
    }

    const failure = toSendFailure(entry, error);
    await database.write((transaction) => storeSendFailure(transaction, entry.txn_id, failure));
    if (failure.state === 'failed') {
        return 0;
    }

    return Math.min(getRetryDelayMs(entry, failure, error), MAX_RETRY_DELAY_MS);
}
