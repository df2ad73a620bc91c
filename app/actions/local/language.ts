import {Mutex} from 'async-mutex';

import {runAction} from '@actions/run_action';
import {parseLanguage, selectLanguage, type Language} from '@chancery/protocol/languages';
import {loadCatalogue} from '@i18n/catalogues';
import {languageStore, type LanguageChoice} from '@store/language_store';

import type {KeyValueStore} from '@typings/platform/key_value_store';
import type {ActionResult} from '@utils/errors';

const LANGUAGE_KEY = 'language';

/** Without it, a catalogue that loads slowly would replace one that was chosen later. */
const mutex = new Mutex();

async function loadLanguage(choice: LanguageChoice, deviceLanguage: Language) {
    const current = languageStore.getState();
    const language = choice === 'device' ? deviceLanguage : choice;
    return {choice, language, messages: language === current.language ? current.messages : await loadCatalogue(language)};
}

/** Applies the stored choice. If that fails, the language in use stays. */
export function restoreLanguage(settings: KeyValueStore, deviceLanguageTags: readonly string[]): Promise<ActionResult> {
    const deviceLanguage = selectLanguage(deviceLanguageTags);
    return runAction(() => mutex.runExclusive(async () => {
        try {
            const choice = parseLanguage(await settings.getItem(LANGUAGE_KEY)) ?? 'device';
            languageStore.setState(await loadLanguage(choice, deviceLanguage));
        } finally {
            languageStore.setState({deviceLanguage, isRestored: true});
        }
    }));
}

export function chooseLanguage(settings: KeyValueStore, choice: LanguageChoice): Promise<ActionResult> {
    return runAction(() => mutex.runExclusive(async () => {
        const loadedState = await loadLanguage(choice, languageStore.getState().deviceLanguage);
        await settings.setItem(LANGUAGE_KEY, choice);
        languageStore.setState(loadedState);
    }));
}
