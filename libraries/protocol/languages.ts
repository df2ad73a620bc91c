import {z} from 'zod';

/** The languages that have catalogues, in the app and on the server. */
export const LANGUAGES = ['en', 'de', 'fr'] as const;

export type Language = typeof LANGUAGES[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Account data with the content `{language}`. The server writes the account's mail in that language. */
export const LANGUAGE_EVENT_TYPE = 'app.chancery.language';

const languageSchema = z.enum(LANGUAGES);

export function parseLanguage(value: unknown): Language | undefined {
    return languageSchema.safeParse(value).data;
}

/** Returns the language of the first of the BCP 47 `languageTags` that has a catalogue, or else the default. */
export function selectLanguage(languageTags: readonly string[]): Language {
    return languageTags.map((tag) => parseLanguage(tag.toLowerCase().split('-')[0])).find(Boolean) ?? DEFAULT_LANGUAGE;
}
