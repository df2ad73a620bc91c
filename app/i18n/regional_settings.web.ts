import {useState} from 'react';

import type {RegionalSettings} from '@typings/regional_settings';

function readRegionalSettings(): RegionalSettings {
    const {locale, timeZone, hour12} = new Intl.DateTimeFormat(undefined, {hour: 'numeric'}).resolvedOptions();
    return {regionCode: new Intl.Locale(locale).maximize().region, timeZone, uses24HourClock: !hour12};
}

export function getDeviceLanguageTags(): readonly string[] {
    return navigator.languages;
}

export function useRegionalSettings(): RegionalSettings {
    return useState(readRegionalSettings)[0];
}
