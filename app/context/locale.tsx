import {useMemo, type PropsWithChildren} from 'react';
import {IntlProvider, type CustomFormats} from 'react-intl';

import {useRegionalSettings} from '@i18n/regional_settings';

/** Messages are the inline English defaults. Dates and times follow the device's region, time zone and clock format. */
export function LocaleProvider({children}: PropsWithChildren) {
    const {regionCode, timeZone, uses24HourClock} = useRegionalSettings();
    const locale = regionCode ? `en-${regionCode}` : 'en';
    const formats = useMemo((): CustomFormats => ({
        time: {clock: {hour: 'numeric', minute: '2-digit', hourCycle: uses24HourClock ? 'h23' : 'h12'}},
    }), [uses24HourClock]);

    return (
        <IntlProvider
            locale={locale}
            defaultLocale={locale}
            timeZone={timeZone}
            formats={formats}
        >
            {children}
        </IntlProvider>
    );
}
