import type {SendQueueRow} from '@database/rows';
import type {SendStatus, WaitReason} from '@typings/timeline';

export function toSendStatus(row: SendQueueRow, waitReason: WaitReason): SendStatus {
    switch (row.state) {
        case 'queued':
            return {state: 'queued', waitReason};
        case 'failed':
            return {state: 'failed', errorCode: row.error_code ?? 'unknown'};
        default:
            return {state: row.state};
    }
}

function getUnblockedReason(row: SendQueueRow, waitingSequence: number, isOffline: boolean): WaitReason {
    if (isOffline) {
        return 'offline';
    }
    if (row.sequence < waitingSequence) {
        return 'turn';
    }
    return row.sequence === waitingSequence ? 'remote_server' : 'earlier_remote_server';
}

/** `rows` are the whole queue of one room, in order. */
export function addSendStatuses<Row extends SendQueueRow>(rows: Row[], isOffline: boolean): Array<{row: Row; sendStatus: SendStatus}> {
    const blockingSequence = rows.find((row) => row.state === 'failed' && !row.is_refused && !row.needs_upload)?.sequence ?? Infinity;
    const failedTxnIds = new Set<string | null>(rows.filter((row) => row.state === 'failed').map((row) => row.txn_id));
    const waitingRow = rows.find((row) => row.state === 'queued' && row.error_code === 'remote_unreachable');
    const waitingSequence = waitingRow?.sequence ?? Infinity;
    return rows.map((row) => {
        const isBlocked = row.sequence > blockingSequence || failedTxnIds.has(row.related_event_id);
        const waitReason = isBlocked ? 'earlier_failure' : getUnblockedReason(row, waitingSequence, isOffline);
        return {row, sendStatus: toSendStatus(row, waitReason)};
    });
}
