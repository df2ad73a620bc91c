import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';

/** In browsers, calls `onEscape` for an Escape key that no open dialog or input method takes. */
export function useEscapeKey(isEnabled: boolean, onEscape: () => void): void {
    const handleEscape = useEffectEvent(onEscape);

    useEffect(() => {
        if (Platform.OS !== 'web' || !isEnabled) {
            return undefined;
        }

        // Dialogs close when the key is released, so acting any earlier would close a dialog that `onEscape` opens.
        let isPressed = false;
        const controller = new AbortController();
        const options = {capture: true, signal: controller.signal};
        document.addEventListener('keydown', (event) => {
            isPressed = event.key === 'Escape' && !event.isComposing && !document.querySelector('[aria-modal=true]');
        }, options);
        document.addEventListener('keyup', (event) => {
            if (isPressed) {
                isPressed = false;
                event.stopPropagation();
                handleEscape();
            }
        }, options);
        return () => controller.abort();
    }, [isEnabled]);
}
