import {createIntl, createIntlCache, type IntlShape} from 'react-intl';

import {languageStore} from '@store/language_store';

const cache = createIntlCache();

/** For text that appears while no view is mounted. Views call `useIntl`, which also follows the device's region. */
export function getCurrentIntl(): IntlShape {
    const {language, messages} = languageStore.getState();
    return createIntl({locale: language, defaultLocale: language, messages}, cache);
}
