import Fuse from 'fuse.js';

/** With these options, a score is the number of edits divided by the length of the word. */
const FUSE_OPTIONS = {ignoreDiacritics: true, ignoreFieldNorm: true, ignoreLocation: true, includeScore: true, threshold: 0.4};
const MAX_WORDS = 6;

/** Fuse splits a longer pattern and averages the scores of its parts. */
const MAX_WORD_LENGTH = 32;

function filterByWord<Item>(items: Item[], word: string, getText: (item: Item) => string): Item[] {
    const results = new Fuse(items.map(getText), {...FUSE_OPTIONS, shouldSort: false}).search(word);
    const editCounts = new Map(results.map(({refIndex, score = 0}) => [refIndex, Math.round(score * word.length)]));
    const leastEditCount = Math.min(...editCounts.values());
    return items.filter((_item, index) => editCounts.get(index) === leastEditCount);
}

/**
 * Returns the items that match every word of `query`, in their own order. Case and accents are ignored. Each word keeps only
 * its closest matches, so a typo is forgiven without adding near misses to an exact result.
 */
export function searchItems<Item>(items: Item[], query: string, getText: (item: Item) => string): Item[] {
    const words = query.split(/\s+/).filter(Boolean).slice(0, MAX_WORDS);
    return words.reduce((matches, word) => filterByWord(matches, word.slice(0, MAX_WORD_LENGTH), getText), items);
}
