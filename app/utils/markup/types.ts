export const HTML_FORMAT = 'org.matrix.custom.html';

export type SpanStyle = 'bold' | 'code' | 'italic' | 'spoiler' | 'strikethrough' | 'underline';

/** A run of text with one appearance. */
export type Span = {
    text: string;
    styles: SpanStyle[];

    /** Has an allowed scheme. */
    url?: string;
};

export type Block =
    | {kind: 'paragraph' | 'heading'; spans: Span[]}
    | {kind: 'code'; text: string}
    | {kind: 'quote'; blocks: Block[]}
    | {kind: 'list'; firstNumber?: number; items: Block[][]}
    | {kind: 'table'; rows: Span[][][]}
    | {kind: 'rule'};

/** A person whom a draft mentions wherever its text contains `label`. */
export type Mention = {
    userId: string;
    label: string;
};

/** Markdown as typed, with the people who were picked from the suggestions. */
export type ComposedText = {
    text: string;
    mentions: Mention[];
};
