import {createStore} from 'zustand/vanilla';

import {DEFAULT_LANGUAGE, type Language} from '@chancery/protocol/languages';

export type LanguageChoice = Language | 'device';

type LanguageState = {
    choice: LanguageChoice;
    deviceLanguage: Language;

    /** The language in use. It changes once the catalogue of the chosen language has loaded. */
    language: Language;
    messages: Record<string, string>;

    /** False until the stored choice has been applied at launch. */
    isRestored: boolean;
};

/** The language belongs to the device: it applies before the runtime starts, without mounted views, and after a sign-out. */
export const languageStore = createStore<LanguageState>(() => ({
    choice: 'device',
    deviceLanguage: DEFAULT_LANGUAGE,
    language: DEFAULT_LANGUAGE,
    messages: {},
    isRestored: false,
}));
