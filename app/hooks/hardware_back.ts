import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Replaces the action of Android's Back button while `onBack` is defined. The component that mounted last has priority. */
export function useHardwareBack(onBack: (() => unknown) | undefined): void {
    const handleBackPress = useEffectEvent(() => {
        onBack?.();
        return onBack !== undefined;
    });

    useEffect(() => {
        // react-native-web logs an error for each listener.
        const subscription = Platform.OS === 'web' ? undefined : BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
        return () => subscription?.remove();
    }, []);
}
