// Notifies of messages and invites. Sync records each new one as a candidate, in the transaction that stores it. A decision
// is stored before its notification appears, so neither a restart nor a repeated sync response can show it twice.

import {Timer} from '@calls/timer';
import {createSessionTask} from '@managers/session_task';
import {buildNotificationId} from '@notifications/content';
import {deleteCandidates, markCandidateShown} from '@notifications/database/candidates';
import {readDecisions} from '@notifications/queries/decisions';

import type {TableName} from '@database/change_set';
import type {Decision} from '@notifications/queries/decisions';
import type {NotifierContext} from '@notifications/types';

const SOURCE_TABLES: TableName[] = ['events', 'notification_candidates', 'rooms', 'unread_counts'];

async function applyDecisions({session, presenter}: NotifierContext, decisions: Decision[]): Promise<void> {
    const discardedRows = decisions.filter((decision) => decision.action === 'discard').map((decision) => decision.candidate);
    const showDecisions = decisions.filter((decision) => decision.action === 'show');
    for (const row of discardedRows) {
        if (row.shown_kind) {
            await presenter.dismiss(buildNotificationId(row.shown_kind, row.room_id));
        }
    }

    await session.database.write(async (transaction) => {
        await deleteCandidates(transaction, discardedRows);
        for (const {candidate, notification} of showDecisions) {
            await markCandidateShown(transaction, candidate, notification.kind);
        }
    });
    session.signal.throwIfAborted();
    await Promise.all(showDecisions.map(({notification}) => presenter.show(notification)));
}

export function startRoomNotifier(context: NotifierContext): void {
    const {database, signal} = context.session;
    const timer = new Timer(signal);
    const task = createSessionTask('Updating notifications', signal, async () => {
        const decisions = await database.read((reader) => readDecisions(reader, context));
        const waitDecisions = decisions.filter((decision) => decision.action === 'wait');
        const delayMs = Math.min(...waitDecisions.map(({untilTs = Infinity}) => untilTs)) - Date.now();
        timer.start(delayMs, () => task.requestRun());
        if (delayMs !== Infinity) {
            context.foregroundState.keepTimersRunning?.();
        }
        if (decisions.length > waitDecisions.length) {
            await applyDecisions(context, decisions);
        }
    });

    database.subscribe((changes) => {
        if (SOURCE_TABLES.some((table) => changes.hasTable(table))) {
            task.requestRun();
        }
    });
    task.requestRun();
}
