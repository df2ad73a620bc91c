import {runAction} from '@actions/run_action';
import {deleteUnsentEvent, requeueFailedEvent} from '@database/writers/send_queue';
import {markServersSkipped} from '@database/writers/unreachable_servers';
import {pinIdentities} from '@encryption/identities/actions';
import {readQueueEntry} from '@queries/send_queue';
import {AppError} from '@utils/errors';

import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

export function retryMessage({database}: SessionContext, roomId: string, txnId: string): Promise<ActionResult> {
    return runAction(() => database.write((transaction) => requeueFailedEvent(transaction, roomId, txnId)));
}

/** Accepts the changed identities that made a message fail with `identity_changed`, and sends it. */
export function acceptIdentityChange(session: SessionContext, roomId: string, txnId: string): Promise<ActionResult> {
    return runAction(async () => {
        const entry = await session.database.read((reader) => readQueueEntry(reader, roomId, txnId));
        await pinIdentities(session, JSON.parse(entry?.changed_user_ids ?? '[]') as string[]);
    });
}

/** Stops the messages of `roomId` from waiting for `serverNames`, until those have been reachable again. */
export function skipUnreachableServers({database}: SessionContext, roomId: string, serverNames: string[]): Promise<ActionResult> {
    return runAction(() => database.write((transaction) => markServersSkipped(transaction, roomId, serverNames)));
}

export function deleteUnsentMessage({database}: SessionContext, roomId: string, txnId: string): Promise<ActionResult> {
    return runAction(async () => {
        if (!await database.write((transaction) => deleteUnsentEvent(transaction, roomId, txnId))) {
            throw new AppError('not_found', `No queued or failed event has txnId ${txnId}`);
        }
    });
}
