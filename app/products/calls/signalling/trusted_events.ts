import {readCallEvents} from '@calls/queries';

import type {CallEvent} from './call_progress';
import type {CallAddress} from '@calls/types';
import type {IdentityState} from '@chancery/crypto-engine/verification_messages';
import type {SessionContext} from '@typings/session';

function isTrusted({senderTrust}: CallEvent, identityState: IdentityState | undefined): boolean {
    return identityState === 'missing' ? senderTrust === 'unsigned_device' : identityState !== 'changed' && senderTrust === 'cross_signed';
}

/**
 * Returns the call's events from those devices of the account and of `remoteUserId` to which room keys would be sent. The
 * ring hint reveals the call ID, so a DTLS fingerprint from any other user or device could be the homeserver's own.
 */
export async function loadTrustedEvents(session: SessionContext, address: CallAddress, remoteUserId?: string): Promise<CallEvent[]> {
    const {account, database, encryption} = session;
    const storedEvents = await database.read((reader) => readCallEvents(reader, address));
    const events = storedEvents.filter(({sender}) => sender.userId === account.userId || sender.userId === remoteUserId);
    const senderIds = [...new Set(events.filter((event) => event.senderTrust).map((event) => event.sender.userId))];
    const identityStates = await encryption.services.engine.call('getIdentityStates', senderIds);
    return events.filter((event) => isTrusted(event, identityStates[senderIds.indexOf(event.sender.userId)]));
}
