/**
 * Usage: npm run i18n. Writes the app's inline default messages to `assets/i18n/en.json`. In the other catalogues it removes
 * unused entries, and leaves an empty entry for each message that is new or whose English has changed.
 */
import {readFileSync, writeFileSync} from 'node:fs';

import {DEFAULT_LANGUAGE, LANGUAGES, type Language} from '@chancery/protocol/languages';

import {extractMessages, type Catalogue} from './extract_messages.ts';

function readCatalogue(language: Language): Catalogue {
    return JSON.parse(readFileSync(`assets/i18n/${language}.json`, 'utf8')) as Catalogue;
}

function writeCatalogue(language: Language, catalogue: Catalogue): void {
    // Soft hyphens are escaped because editors do not show them.
    writeFileSync(`assets/i18n/${language}.json`, `${JSON.stringify(catalogue, null, 2).replaceAll('\u00ad', '\\u00ad')}\n`);
}

const previousMessages = readCatalogue(DEFAULT_LANGUAGE);
const messages = extractMessages();
const ids = Object.keys(messages);

for (const language of LANGUAGES.filter((code) => code !== DEFAULT_LANGUAGE)) {
    const translations = readCatalogue(language);
    const getTranslation = (id: string) => (messages[id] === previousMessages[id] ? translations[id] ?? '' : '');
    writeCatalogue(language, Object.fromEntries(ids.map((id) => [id, getTranslation(id)])));
    ids.filter((id) => getTranslation(id) === '').forEach((id) => process.stdout.write(`${language}.json needs ${id}: ${messages[id]}\n`));
}
writeCatalogue(DEFAULT_LANGUAGE, messages);
