import {registerRootComponent} from 'expo';
import {useStore} from 'zustand';

import {restoreLanguage} from '@actions/local/language';
import {getDeviceLanguageTags} from '@i18n/regional_settings';
import {languageStore} from '@store/language_store';

import App from './app';
import {launchRuntime} from './launch';

import type {AppDependencies} from '@typings/app_dependencies';

/** The device's language changes only while the app is in the background. */
function followLanguage({settings, foregroundState}: AppDependencies): void {
    const applyLanguage = () => void restoreLanguage(settings, getDeviceLanguageTags());
    applyLanguage();
    foregroundState.subscribe((isForeground) => isForeground && applyLanguage());
}

export function startApp(dependencies: AppDependencies): void {
    followLanguage(dependencies);

    // The runtime starts outside React, because Android remounts the root component when it recreates the activity.
    const launchStore = launchRuntime(dependencies);

    function Root() {
        const isLanguageRestored = useStore(languageStore, (state) => state.isRestored);
        return isLanguageRestored && (
            <App
                dependencies={dependencies}
                launchStore={launchStore}
            />
        );
    }
    registerRootComponent(Root);
}
