// Hermes implements none of Intl.Locale, Intl.PluralRules and Intl.ListFormat. Each polyfill precedes its locale data.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-listformat/polyfill-force.js';
import '@formatjs/intl-listformat/locale-data/en.js';
import '@formatjs/intl-listformat/locale-data/de.js';
import '@formatjs/intl-listformat/locale-data/fr.js';
import {getLocales, useCalendars, useLocales} from 'expo-localization';

import type {RegionalSettings} from '@typings/regional_settings';

export function getDeviceLanguageTags(): readonly string[] {
    return getLocales().map((locale) => locale.languageTag);
}

export function useRegionalSettings(): RegionalSettings {
    const [{regionCode}] = useLocales();
    const [{timeZone, uses24hourClock}] = useCalendars();
    return {regionCode: regionCode ?? undefined, timeZone: timeZone ?? 'UTC', uses24HourClock: uses24hourClock ?? true};
}
