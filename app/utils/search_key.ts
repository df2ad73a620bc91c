/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. The marks of other scripts, such as kana, distinguish words. */
const OPTIONAL_MARK = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]|\p{Default_Ignorable_Code_Point}/gu;
const CONTROL_CHARACTER = /\p{Cc}/gu;

/** Characters that Unicode does not decompose. */
const REPLACEMENTS = new Map(Object.entries({ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ', '’': "'"}));
const REPLACED_CHARACTER = new RegExp(`[${[...REPLACEMENTS.keys()].join('')}]`, 'g');

/** Returns the same key for texts that differ only in case, accents or character width. */
export function toSearchKey(text: string): string {
    return text.normalize('NFKD').toLowerCase().replace(OPTIONAL_MARK, '').replace(CONTROL_CHARACTER, ' ').
        replace(REPLACED_CHARACTER, (character) => REPLACEMENTS.get(character) ?? character).
        normalize('NFC');
}
