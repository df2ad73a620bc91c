import {getUserLevel, type PowerLevels} from '@chancery/protocol/power_levels';

import {parsePollResponse, PollEventType} from './events';

import type {Poll, PollReference, PollTally, SentPollReference} from './types';

export type PollContext = {
    poll: Poll;
    creatorId: string;
    ownUserId: string;
    powerLevels: PowerLevels;
};

export function canEndPoll({creatorId, powerLevels}: PollContext, userId: string): boolean {
    return userId === creatorId || getUserLevel(powerLevels, userId) >= powerLevels.redact;
}

/** A vote with the same timestamp as the end precedes it, and so counts. */
function compareReferences(first: SentPollReference, second: SentPollReference): number {
    const endOrder = Number(first.type === PollEventType.End) - Number(second.type === PollEventType.End);
    return first.timestamp - second.timestamp || endOrder || (first.eventId < second.eventId ? -1 : 1);
}

function countVotes(poll: Poll, selections: string[][]): PollTally['totals'] {
    return {
        voteCounts: poll.answers.map(({id}) => selections.filter((answerIds) => answerIds.includes(id)).length),
        voterCount: selections.filter((answerIds) => answerIds.length > 0).length,
    };
}

/** `sentReferences` may be in any order. `queuedReferences` are in queue order and come last, whatever the device's clock says. */
export function tallyPoll(context: PollContext, sentReferences: SentPollReference[], queuedReferences: PollReference[]): PollTally {
    const {poll, ownUserId} = context;
    const references = [...[...sentReferences].sort(compareReferences), ...queuedReferences];
    const endIndex = references.findIndex(({type, sender}) => type === PollEventType.End && canEndPoll(context, sender));
    const isEnded = endIndex !== -1;
    const votes = (isEnded ? references.slice(0, endIndex) : references).filter(({type}) => type === PollEventType.Response);
    const selectionsByVoter = new Map(votes.map(({sender, content}) => [sender, parsePollResponse(poll, content)]));

    return {
        isEnded,
        ownAnswerIds: selectionsByVoter.get(ownUserId) ?? [],
        totals: isEnded || poll.kind === 'disclosed' ? countVotes(poll, [...selectionsByVoter.values()]) : undefined,
    };
}

/** Returns the selection after `answerId` is pressed. At the poll's limit, the earliest choice is replaced. */
export function toggleAnswer({maxSelections}: Poll, answerIds: string[], answerId: string): string[] {
    return answerIds.includes(answerId) ? answerIds.filter((id) => id !== answerId) : [...answerIds, answerId].slice(-maxSelections);
}
