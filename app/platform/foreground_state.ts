import {AppState} from 'react-native';

import {extendBackgroundWork} from './background_work';

import type {ForegroundState} from '@typings/platform/device';

export const foregroundState: ForegroundState = {
    keepTimersRunning: extendBackgroundWork,
    subscribe(listener) {
        // iOS reports `inactive` while the app is still visible, for example behind a permission prompt.
        const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
        listener(AppState.currentState !== 'background');
        return () => subscription.remove();
    },
};
