import {toSearchKey} from '@utils/search_key';

import type {ExcerptPart} from './types';

const LEADING_CHARACTER_COUNT = 24;
const EXCERPT_CHARACTER_COUNT = 160;

/** A character with its combining marks, half-width voicing marks and trailing Hangul jamo. */
const CHARACTER = /.(?:\p{M}|[\uff9e\uff9f\u1160-\u11ff])*/gu;

/** Returns the indexes of the `characters` that are part of a term. A character's key can be shorter or longer than itself. */
function findMatchedIndexes(characters: string[], terms: string[]): Set<number> {
    // Normalisation is a native call on Hermes, so it runs once for each distinct character.
    const keysByCharacter = new Map([...new Set(characters)].map((character) => [character, toSearchKey(character)]));
    const keys = characters.map((character) => keysByCharacter.get(character) ?? '');
    const characterIndexesByOffset = keys.flatMap((key, index) => Array<number>(key.length).fill(index));
    const textKey = keys.join('');
    const indexes = new Set<number>();
    for (const term of terms) {
        for (let offset = textKey.indexOf(term); offset !== -1; offset = textKey.indexOf(term, offset + term.length)) {
            characterIndexesByOffset.slice(offset, offset + term.length).forEach((index) => indexes.add(index));
        }
    }
    return indexes;
}

function mergeParts(parts: ExcerptPart[]): ExcerptPart[] {
    const merged: ExcerptPart[] = [];
    for (const part of parts) {
        const previous = merged.at(-1);
        if (previous?.isMatch === part.isMatch) {
            previous.text += part.text;
        } else {
            merged.push({...part});
        }
    }
    return merged;
}

/** Returns one line of `text` that starts shortly before the first of `terms`, at a word boundary if there is one. */
export function buildExcerpt(text: string, terms: string[]): ExcerptPart[] {
    const characters: string[] = text.replace(/\s+/g, ' ').match(CHARACTER) ?? [];
    const matchedIndexes = findMatchedIndexes(characters, terms);
    const parts = characters.map((character, index) => ({text: character, isMatch: matchedIndexes.has(index)}));

    const matchIndex = parts.findIndex(({isMatch}) => isMatch);
    const earliestStart = matchIndex - LEADING_CHARACTER_COUNT;
    const start = earliestStart > 0 ? earliestStart + characters.slice(earliestStart, matchIndex).indexOf(' ') + 1 : 0;
    const end = start + EXCERPT_CHARACTER_COUNT;
    const ellipsis = {text: '…', isMatch: false};
    return mergeParts([...start > 0 ? [ellipsis] : [], ...parts.slice(start, end), ...end < parts.length ? [ellipsis] : []]);
}
