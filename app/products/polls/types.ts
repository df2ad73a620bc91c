type PollKind = 'disclosed' | 'undisclosed';

type PollAnswer = {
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

export type PollContent = {kind: 'poll'; poll: Poll};

export type PollTotals = {

    /** In the order of the answers. */
    voteCounts: number[];
    voterCount: number;
};

export type PollTally = {
    isEnded: boolean;
    canEnd: boolean;
    ownAnswerIds: string[];
    hasQueuedVote: boolean;

    /** The number of events that may be votes, and that the device has not decrypted. */
    encryptedCount: number;

    /** Unset while an undisclosed poll is open, and while votes remain to be fetched. */
    totals?: PollTotals;
};
