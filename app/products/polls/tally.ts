// Counts a poll on the device. Each person's latest vote counts, and one for an unknown answer, or for none, withdraws the earlier one.
// The first end from the creator, or from someone who now has the room's `redact` level, closes the poll.

import {EventType} from '@chancery/protocol/events';
import {getUserLevel, type PowerLevels} from '@chancery/protocol/power_levels';

import {parsePollResponse, PollEventType} from './events';

import type {Poll, PollTally, PollTotals} from './types';
import type {MessageItem, RelatedEvent} from '@typings/timeline';

export type PollRoom = {
    ownUserId: string;
    powerLevels: PowerLevels;
    isEncrypted: boolean;
};

type PollMessage = Pick<MessageItem, 'hasAllRelations' | 'isUnencrypted' | 'references' | 'sender'>;

/** A vote with the same timestamp as the end counts. Queued events go by their order, since their timestamps are the device's. */
function selectEventsBefore(references: RelatedEvent[], end: RelatedEvent): RelatedEvent[] {
    const endIndex = references.indexOf(end);
    return references.filter(({isQueued, timestamp}, index) => index < endIndex || (!isQueued && timestamp === end.timestamp));
}

function countVotes(poll: Poll, selections: string[][]): PollTotals {
    return {
        voteCounts: poll.answers.map(({id}) => selections.filter((answerIds) => answerIds.includes(id)).length),
        voterCount: selections.filter((answerIds) => answerIds.length > 0).length,
    };
}

export function tallyPoll(poll: Poll, message: PollMessage, {ownUserId, powerLevels, isEncrypted}: PollRoom): PollTally {
    const canEndPoll = (userId: string) => userId === message.sender.userId || getUserLevel(powerLevels, userId) >= powerLevels.redact;

    // A server can forge a plaintext event.
    const references = message.references.filter((event) => event.isEncrypted || message.isUnencrypted || !isEncrypted);
    const end = references.find(({type, sender}) => type === PollEventType.End && canEndPoll(sender.userId));
    const validEvents = end ? selectEventsBefore(references, end) : references;
    const votes = validEvents.filter(({type}) => type === PollEventType.Response);
    const selectionsByVoter = new Map(votes.map(({sender, content}) => [sender.userId, parsePollResponse(poll, content)]));
    const showsTotals = message.hasAllRelations && (end !== undefined || poll.kind === 'disclosed');

    return {
        isEnded: end !== undefined,
        canEnd: !end && canEndPoll(ownUserId),
        ownAnswerIds: selectionsByVoter.get(ownUserId) ?? [],
        hasQueuedVote: votes.some(({isQueued}) => isQueued),
        encryptedCount: validEvents.filter(({type}) => type === EventType.Encrypted).length,
        totals: showsTotals ? countVotes(poll, [...selectionsByVoter.values()]) : undefined,
    };
}

/** Returns the selection after `answerId` is pressed. At the poll's limit, the earliest choice is replaced. */
export function toggleAnswer({maxSelections}: Poll, answerIds: string[], answerId: string): string[] {
    return answerIds.includes(answerId) ? answerIds.filter((id) => id !== answerId) : [...answerIds, answerId].slice(-maxSelections);
}
