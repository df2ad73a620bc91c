import {CallEventType} from '@chancery/protocol/calls';
import {RING_LIFETIME_MS} from '@chancery/protocol/ring_hint';
import {DatabaseQuery, reuseIfEqual} from '@queries/live_query';

import {readCallRows, toCallEvent} from './queries';
import {WireReason} from './signalling/call_messages';
import {getCallProgress} from './signalling/call_progress';

import type {CallEventRow} from './queries';
import type {CallProgress} from './signalling/call_progress';
import type {CallAddress} from './types';
import type {Reader} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';

/** What the timeline says about a call. `answered` has no end yet, or both devices vanished before they could send one. */
export type CallSummary =
    | {status: 'ringing'; expiresTs: number}
    | {status: 'completed'; durationMs: number}
    | {status: 'answered' | 'missed' | 'declined' | 'busy' | 'unencrypted' | 'crossed' | 'failed'};

const STATUSES_BY_REASON = new Map<string | undefined, 'busy' | 'unencrypted' | 'crossed' | 'failed'>([
    [WireReason.Busy, 'busy'],
    [WireReason.EncryptionRequired, 'unencrypted'],
    [WireReason.Replaced, 'crossed'],
    [WireReason.IceFailed, 'failed'],
]);

function summarizeDirectCall({invite, response, hangup}: CallProgress): CallSummary {
    const ending = response?.type === CallEventType.Reject ? response : hangup;
    if (!ending) {
        const expiresTs = invite.originTs + Math.min(invite.content.lifetime, RING_LIFETIME_MS);
        return response ? {status: 'answered'} : {status: 'ringing', expiresTs};
    }

    const status = STATUSES_BY_REASON.get(ending.content.reason);
    if (status) {
        return {status};
    }
    if (response?.type === CallEventType.Answer) {
        return {status: 'completed', durationMs: ending.originTs - response.originTs};
    }
    return {status: ending.sender.userId === invite.sender.userId ? 'missed' : 'declined'};
}

/** A group call lasts from its first event to its last membership change. */
function summarizeCall(rows: CallEventRow[]): CallSummary {
    const progress = getCallProgress(rows.flatMap((row) => toCallEvent(row) ?? []));
    if (progress) {
        return summarizeDirectCall(progress);
    }
    return {status: 'completed', durationMs: (rows.at(-1)?.origin_ts ?? 0) - (rows[0]?.origin_ts ?? 0)};
}

export async function readCallSummary(reader: Reader, address: CallAddress): Promise<CallSummary> {
    return summarizeCall(await readCallRows(reader, address));
}

export function observeCallSummary(session: SessionContext, address: CallAddress): LiveQuery<CallSummary> {
    return new DatabaseQuery<CallSummary>(session, {
        tables: ['events'],
        roomId: address.roomId,
        load: async (reader, previous) => reuseIfEqual(previous, await readCallSummary(reader, address)),
    });
}
