import {createIntl, createIntlCache} from '@formatjs/intl';

import {LANGUAGE_EVENT_TYPE, parseLanguage, selectLanguage} from '@chancery/protocol/languages';

import german from './de.json' with {type: 'json'};
import english from './en.json' with {type: 'json'};
import french from './fr.json' with {type: 'json'};

import type {AccountData} from '#accounts/account_data';
import type {Language} from '@chancery/protocol/languages';

export type MessageId = keyof typeof english;

export type Translator = {
    locale: string;
    formatMessage: (id: MessageId, values?: Record<string, string | number>) => string;
};

/** The ICU messages of server-rendered pages and mail. */
const CATALOGUES: Record<Language, Record<MessageId, string>> = {en: english, de: german, fr: french};

const cache = createIntlCache();

/** Uses the first of the BCP 47 `languageTags` whose language has a catalogue. */
export function createTranslator(languageTags: string[]): Translator {
    const locale = selectLanguage(languageTags);
    const intl = createIntl({locale, messages: CATALOGUES[locale]}, cache);
    return {locale, formatMessage: (id, values) => intl.formatMessage({id}, values)};
}

/** Resolves to undefined until an app has stored a language in the account's data. */
export async function loadAccountTranslator(accountData: AccountData, userId: string): Promise<Translator | undefined> {
    const content = await accountData.getContent({userId, type: LANGUAGE_EVENT_TYPE});
    const language = parseLanguage(content?.language);
    return language && createTranslator([language]);
}
