import {useIntl} from 'react-intl';
import {Pressable, ScrollView, StyleSheet, View, type ViewProps} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {createStylesHook} from '@context/theme';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import ModalLayer from './modal_layer';

import type {OverlayProps} from './types';

type Props = OverlayProps & Pick<ViewProps, 'onLayout' | 'style'> & {
    hasScrim: boolean;
};

const useStyles = createStylesHook((theme) => ({
    container: {flex: 1, alignItems: 'center', justifyContent: 'center'},
    panel: {
        zIndex: 1,
        maxHeight: '90%',
        borderWidth: 1,
        borderColor: theme.border,
        backgroundColor: theme.raisedSurface,
        overflow: 'hidden',
    },
    backdrop: {cursor: 'auto'},
    scrim: {backgroundColor: theme.scrim},
}));

/** A modal panel for wide layouts, centred unless `style` positions it. It precedes its backdrop in order to receive the initial focus. */
export default function FloatingPanel({label, onClose, hasScrim, onLayout, style, children}: Props) {
    const intl = useIntl();
    const styles = useStyles();

    return (
        <ModalLayer
            label={label}
            onClose={onClose}
        >
            <KeyboardAvoidingView
                behavior='padding'
                style={styles.container}
            >
                <View
                    onLayout={onLayout}
                    style={[styles.panel, style]}
                >
                    <ScrollView
                        alwaysBounceVertical={false}
                        keyboardShouldPersistTaps='handled'
                    >
                        {children}
                    </ScrollView>
                </View>
                <Pressable
                    role='button'
                    aria-label={intl.formatMessage(COMMON_MESSAGES.close)}
                    tabIndex={-1}
                    onPress={onClose}
                    style={[StyleSheet.absoluteFill, styles.backdrop, hasScrim && styles.scrim]}
                />
            </KeyboardAvoidingView>
        </ModalLayer>
    );
}
