import {Portal} from '@gorhom/portal';
import {use, useEffect} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import Animated, {FadeOut} from 'react-native-reanimated';

import {useHardwareBack} from '@hooks/hardware_back';

import {AlertContext} from './alert_context';
import {OverlayCountContext} from './overlay_host';

import type {OverlayProps} from './types';

const EXIT_ANIMATION = FadeOut.duration(150);

/**
 * Uses a portal, because iOS cannot present a picker or a second `Modal` while a `Modal` is being dismissed.
 * New `children` arrive one commit late, and a text input reverts each keystroke until its `value` follows. So a component
 * inside the layer must hold that value, or subscribe to it.
 */
export default function ModalLayer({label, onClose, children}: OverlayProps) {
    const renderAlert = use(AlertContext);
    const setOverlayCount = use(OverlayCountContext);

    useEffect(() => {
        Keyboard.dismiss();
        setOverlayCount?.((count) => count + 1);
        return () => setOverlayCount?.((count) => count - 1);
    }, [setOverlayCount]);

    useHardwareBack(onClose);

    return (
        <Portal>
            <Animated.View
                role='dialog'
                aria-label={label}
                aria-modal={true}
                onAccessibilityEscape={onClose}
                exiting={EXIT_ANIMATION}
                style={StyleSheet.absoluteFill}
            >
                {children}
                {renderAlert(onClose)}
            </Animated.View>
        </Portal>
    );
}
