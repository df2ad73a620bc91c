import type {Language} from '@chancery/protocol/languages';

/** Each catalogue is a separate download. English needs none, because its messages are the inline defaults. */
export async function loadCatalogue(language: Language): Promise<Record<string, string>> {
    switch (language) {
        case 'en':
            return {};
        case 'de':
            return (await import('@assets/i18n/de.json')).default;
        case 'fr':
            return (await import('@assets/i18n/fr.json')).default;
    }
}
