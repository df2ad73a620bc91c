import {readFileSync} from 'node:fs';

import {isPluralElement, isPoundElement, isSelectElement, isTagElement, isLiteralElement, parse} from '@formatjs/icu-messageformat-parser';
import {describe, expect, it} from 'vitest';

import {DEFAULT_LANGUAGE, LANGUAGES} from '@chancery/protocol/languages';

import {extractMessages, type Catalogue} from '../scripts/extract_messages.ts';

import type {MessageFormatElement} from '@formatjs/icu-messageformat-parser';

function readJson(filePath: string) {
    return JSON.parse(readFileSync(filePath, 'utf8'));
}

const CATALOGUE_READERS: Record<string, (language: string) => Catalogue> = {
    app: (language) => readJson(`assets/i18n/${language}.json`),
    server: (language) => readJson(`server/i18n/${language}.json`),
    ios: (language) => readJson(readJson('app.json').expo.locales[language]).ios,
};

/** Lists arguments, tags and the options of selects. Plural categories are left out, because they differ between languages. */
function listPlaceholders(element: MessageFormatElement): string[] {
    if (isLiteralElement(element) || isPoundElement(element)) {
        return [];
    }
    if (isTagElement(element)) {
        return [`<${element.value}>`, ...element.children.flatMap(listPlaceholders)];
    }
    if (isSelectElement(element) || isPluralElement(element)) {
        return Object.entries(element.options).flatMap(([name, option]) => [
            isSelectElement(element) ? `${element.value}=${name}` : element.value,
            ...option.value.flatMap(listPlaceholders),
        ]);
    }
    return [element.value];
}

function mapPlaceholders(catalogue: Catalogue): Record<string, Set<string>> {
    return Object.fromEntries(Object.entries(catalogue).map(([id, message]) => [id, new Set(parse(message).flatMap(listPlaceholders))]));
}

it("the English app catalogue equals the code's default messages (npm run i18n updates it)", () => {
    expect(CATALOGUE_READERS.app(DEFAULT_LANGUAGE)).toEqual(extractMessages());
});

it('the English iOS catalogue equals the usage descriptions in app.json', () => {
    const descriptions = Object.entries(readJson('app.json').expo.ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(CATALOGUE_READERS.ios(DEFAULT_LANGUAGE)).toEqual(Object.fromEntries(descriptions));
});

it('the German app catalogue has a soft hyphen in each word of 15 letters or more, so that it wraps with large text', () => {
    expect(Object.values(CATALOGUE_READERS.app('de')).join(' ').match(/\p{L}\p{Ll}{14,}/gu)).toBeNull();
});

describe.each(Object.entries(CATALOGUE_READERS))('the %s catalogue', (_name, readCatalogue) => {
    const english = readCatalogue(DEFAULT_LANGUAGE);

    describe.each(LANGUAGES.filter((language) => language !== DEFAULT_LANGUAGE))('in %s', (language) => {
        const translations = readCatalogue(language);

        it('has no missing entry', () => {
            expect(Object.keys(english).filter((id) => !translations[id])).toEqual([]);
        });

        it('has no unused entry', () => {
            expect(Object.keys(translations).filter((id) => !english[id])).toEqual([]);
        });

        it('has valid ICU messages with the arguments and tags of the English ones', () => {
            expect(mapPlaceholders(translations)).toEqual(mapPlaceholders(english));
        });
    });
});
