const MAX_TERM_LENGTH = 64;
const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
const APOSTROPHE_PATTERN = /['’]/g;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS = new Map(Object.entries({
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ł: 'l',
    ħ: 'h',
    ı: 'i',
    ς: 'σ',
}));

function foldText(text: string): string {
    return text.normalize('NFKD').
        toLowerCase().
        replace(/\p{Mn}/gu, '').
        replace(/\P{ASCII}/gu, (letter) => LETTER_REPLACEMENTS.get(letter) ?? letter).
        normalize('NFC');
}

/** Splits `text` into words without case or accents. A word holds no punctuation, and therefore no `LIKE` wildcard. */
export function splitSearchWords(text: string): string[] {
    return (foldText(text).match(WORD_PATTERN) ?? []).map((word) => [...word].slice(0, MAX_TERM_LENGTH).join(''));
}

function listSuffixes(word: string): string[] {
    return [...word].map((_character, index, characters) => characters.slice(index).join(''));
}

/** Lists the terms by whose prefixes a user is found. In scripts that do not separate words, a match may start anywhere. */
export function buildSearchTerms(localpart: string, displayName: string): string[] {
    const words = splitSearchWords(`${localpart} ${displayName} ${displayName.replace(APOSTROPHE_PATTERN, '')}`);
    return [...new Set(words.flatMap((word) => (UNSPACED_SCRIPT_PATTERN.test(word) ? listSuffixes(word) : [word])))];
}
