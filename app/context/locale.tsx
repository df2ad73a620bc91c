import {useEffect, useMemo, type PropsWithChildren} from 'react';
import {IntlProvider, type CustomFormats} from 'react-intl';
import {Platform} from 'react-native';
import {useStore} from 'zustand';

import {useRegionalSettings} from '@i18n/regional_settings';
import {languageStore} from '@store/language_store';

/** Text follows the language in use. Dates and numbers also follow the device's region, time zone and clock format. */
export function LocaleProvider({children}: PropsWithChildren) {
    const {regionCode, timeZone, uses24HourClock} = useRegionalSettings();
    const language = useStore(languageStore, (state) => state.language);
    const messages = useStore(languageStore, (state) => state.messages);
    const locale = regionCode ? `${language}-${regionCode}` : language;
    const formats = useMemo((): CustomFormats => ({
        time: {clock: {hour: 'numeric', minute: '2-digit', hourCycle: uses24HourClock ? 'h23' : 'h12'}},
    }), [uses24HourClock]);

    useEffect(() => {
        if (Platform.OS === 'web') {
            document.documentElement.lang = language;
        }
    }, [language]);

    return (
        <IntlProvider
            locale={locale}
            defaultLocale={locale}
            messages={messages}
            timeZone={timeZone}
            formats={formats}
        >
            {children}
        </IntlProvider>
    );
}
