import german from '@assets/i18n/de.json';
import french from '@assets/i18n/fr.json';

import type {Language} from '@chancery/protocol/languages';

/** English needs no entries, because its messages are the inline defaults. */
const CATALOGUES: Record<Language, Record<string, string>> = {en: {}, de: german, fr: french};

export function loadCatalogue(language: Language): Promise<Record<string, string>> {
    return Promise.resolve(CATALOGUES[language]);
}
