import {toSearchKey} from '@utils/search_key';

const MAX_TERM_COUNT = 12;

const PHRASE_OR_WORD = /["“„]([^"“”]+)["“”]|[^\s"“”„]+/g;

/** The text that terms are matched against. */
export function toIndexedText(text: string): string {
    return toSearchKey(text).replace(/\s+/g, ' ').trim();
}

/** Returns the words and quoted phrases of `query`, longest first, since a longer term rejects more messages. */
export function parseTerms(query: string): string[] {
    const terms = [...query.matchAll(PHRASE_OR_WORD)].map(([word, phrase]) => toIndexedText(phrase ?? word)).filter(Boolean);
    return [...new Set(terms)].sort((first, second) => second.length - first.length).slice(0, MAX_TERM_COUNT);
}
