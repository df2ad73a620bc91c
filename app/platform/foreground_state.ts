import {AppState, Platform} from 'react-native';

import type {ForegroundState} from '@typings/platform/device';

export const foregroundState: ForegroundState = {
    suspendsTimers: Platform.OS === 'android',
    subscribe(listener) {
        // iOS reports `inactive` while the app is still visible, for example behind a permission prompt.
        const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
        listener(AppState.currentState !== 'background');
        return () => subscription.remove();
    },
};
