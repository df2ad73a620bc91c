import type {BasicEvent} from '@chancery/protocol/events';

export type PollKind = 'disclosed' | 'undisclosed';

export type PollAnswer = {
    id: string;
    text: string;
};

export type Poll = {
    question: string;
    answers: PollAnswer[];
    kind: PollKind;

    /** Above 1 only in polls from other Matrix apps. */
    maxSelections: number;
};

/** An event that references a poll: a vote, an end, or anything else. */
export type PollReference = BasicEvent & {
    sender: string;
};

export type SentPollReference = PollReference & {
    eventId: string;
    timestamp: number;
};

export type PollTally = {
    isEnded: boolean;
    ownAnswerIds: string[];

    /** Unset while an undisclosed poll is open. `voteCounts` follows the order of the answers. */
    totals?: {voteCounts: number[]; voterCount: number};
};

export type PollState = PollTally & {
    canEnd: boolean;

    /** False while votes remain to be fetched or decrypted. */
    isComplete: boolean;
    undecryptableCount: number;
};
