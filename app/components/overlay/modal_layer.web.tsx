import {use} from 'react';
import {Modal} from 'react-native';

import {AlertContext} from './alert_context';

import type {OverlayProps} from './types';

/** React Native Web's `Modal` traps focus, restores it on close, and calls `onRequestClose` on Escape. */
export default function ModalLayer({label, onClose, children}: OverlayProps) {
    const renderAlert = use(AlertContext);
    return (
        <Modal
            transparent={true}
            aria-label={label}
            onRequestClose={onClose}
        >
            {children}
            {renderAlert(onClose)}
        </Modal>
    );
}
