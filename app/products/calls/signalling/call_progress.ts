import {CallEventType} from '@chancery/protocol/calls';

import type {AddressedMessage} from './call_messages';
import type {SenderTrust} from '@chancery/crypto-engine/types';
import type {Person} from '@typings/timeline';

/** A stored event of a direct call. */
export type CallEvent = AddressedMessage & {
    eventId: string;
    sender: Person;
    originTs: number;

    /** Null for an event that was not encrypted. */
    senderTrust: SenderTrust | null;
};

export type CallEventOf<Name extends keyof typeof CallEventType> = Extract<CallEvent, {type: (typeof CallEventType)[Name]}>;

export type CallProgress = {
    invite: CallEventOf<'Invite'>;

    /** The callee's device that the call belongs to. Its `response` may not be decrypted yet. */
    calleePartyId?: string;
    response?: CallEventOf<'Answer' | 'Reject'>;
    hangup?: CallEventOf<'Hangup'>;
};

export function isSameParty(first: CallEvent, second: CallEvent): boolean {
    return first.sender.userId === second.sender.userId && first.partyId === second.partyId;
}

/**
 * Reduces the events of one direct call, in room order. The call belongs to the device that the caller selected, or else
 * to `assumedPartyId`, or else to the first that responded. The events of the callee's other devices then have no effect.
 */
export function getCallProgress(events: CallEvent[], assumedPartyId?: string): CallProgress | undefined {
    const invite = events.find((event) => event.type === CallEventType.Invite);
    if (!invite) {
        return undefined;
    }

    const callerEvents = events.filter((event) => isSameParty(event, invite));
    const calleeEvents = events.filter(({sender: {userId}}) => {
        return userId !== invite.sender.userId && userId === (invite.content.invitee ?? userId);
    });
    const responses = calleeEvents.filter((event) => event.type === CallEventType.Answer || event.type === CallEventType.Reject);
    const selection = callerEvents.find((event) => event.type === CallEventType.SelectAnswer);
    const calleePartyId = selection?.content.selected_party_id ?? assumedPartyId ?? responses[0]?.partyId;

    const partyEvents = new Set([...callerEvents, ...calleeEvents.filter(({partyId}) => partyId === (calleePartyId ?? partyId))]);
    return {
        invite,
        calleePartyId,
        response: responses.find(({partyId}) => partyId === calleePartyId),
        hangup: events.filter((event) => event.type === CallEventType.Hangup).find((event) => partyEvents.has(event)),
    };
}
