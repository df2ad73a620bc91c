import type {Person} from '@typings/timeline';

export type ExcerptPart = {
    text: string;
    isMatch: boolean;
};

export type SearchHit = {
    roomId: string;
    roomName: string;
    eventId: string;
    sender: Person;
    timestamp: number;
    excerpt: ExcerptPart[];
};

export type SearchResults = {

    /** Newest first. */
    hits: SearchHit[];
    hasMore: boolean;
};

/** How much of the history a search can see. */
export type SearchCoverage = {

    /** Every message since this time is on the device. Unset if the whole history is. */
    completeSinceTs?: number;
    decryptingCount: number;
    undecryptableCount: number;
};
