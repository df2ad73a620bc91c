import {DomUtils, parseDocument} from 'htmlparser2';

import {getLinkedUserId} from './links';

import type {ComposedText, Mention} from './types';

/** The part of the text, from an `@` to the cursor, that a suggestion replaces. */
type MentionQuery = {
    start: number;
    end: number;
    term: string;
};

/** Matches up to two words. An `@` after a Latin letter or a digit belongs to an e-mail address. */
const QUERY_PATTERN = /(?<![A-Za-z\d])@([^\s@]{1,64} [^\s@]{1,64}|[^\s@]{0,64})$/;

export function getMentionLabel(displayName: string): string {
    return displayName.replace(/^@?/, '@');
}

export function findMentionQuery(text: string, cursor: number): MentionQuery | undefined {
    const match = QUERY_PATTERN.exec(text.slice(0, cursor));
    return match ? {start: match.index, end: match.index + match[0].length, term: match[0].slice(1)} : undefined;
}

/** Replaces `query` with `label` and a space. `userId` is unset for a mention of the room. */
export function insertMention({text, mentions}: ComposedText, query: MentionQuery, label: string, userId?: string): ComposedText {
    const otherMentions = mentions.filter((mention) => mention.label !== label && text.includes(mention.label));
    return {
        text: `${text.slice(0, query.start)}${label} ${text.slice(query.end).replace(/^ /, '')}`,
        mentions: userId === undefined ? otherMentions : [...otherMentions, {userId, label}],
    };
}

/** Recovers the mentions of a sent message for editing. Other apps put a name in `body` without the `@`. */
export function extractMentions(body: string, html = ''): Mention[] {
    return DomUtils.getElementsByTagName('a', parseDocument(html)).flatMap((anchor) => {
        const userId = getLinkedUserId(anchor.attribs.href);
        const name = DomUtils.textContent(anchor);
        const label = name && [getMentionLabel(name), name].find((candidate) => body.includes(candidate));
        return userId && label ? {userId, label} : [];
    });
}
