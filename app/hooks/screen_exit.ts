import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/**
 * Calls `onExit` once `isDone` is true. It does so from an effect, so that a `DiscardGuard` has been released by then. It waits
 * while another screen such as a call is on top, because the stack would remove that screen instead.
 */
export function useScreenExit(isDone: boolean, onExit: () => void): void {
    const isFocused = useIsFocused();
    const exitScreen = useEffectEvent(onExit);

    useEffect(() => {
        if (isDone && isFocused) {
            exitScreen();
        }
    }, [isDone, isFocused]);
}
