import {createIntl, createIntlCache} from '@formatjs/intl';

import english from './en.json' with {type: 'json'};

export type MessageId = keyof typeof english;

export type Translator = {
    locale: string;
    formatMessage: (id: MessageId, values?: Record<string, string | number>) => string;
};

const DEFAULT_LOCALE = 'en';

/** The ICU messages of server-rendered pages and mail, by language. */
const CATALOGUES = new Map<string, Record<MessageId, string>>([[DEFAULT_LOCALE, english]]);

const cache = createIntlCache();

/** Uses the first of the BCP 47 `languageTags` whose language has a catalogue. */
export function createTranslator(languageTags: string[]): Translator {
    const languages = languageTags.map((tag) => tag.toLowerCase().replace(/-.*/, ''));
    const locale = languages.find((language) => CATALOGUES.has(language)) ?? DEFAULT_LOCALE;
    const intl = createIntl({locale, messages: CATALOGUES.get(locale)}, cache);
    return {locale, formatMessage: (id, values) => intl.formatMessage({id}, values)};
}
