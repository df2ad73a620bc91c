import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {FORM_MAX_WIDTH} from '@constants/layout';

import type {ReactNode} from 'react';

type Props = {
    children: ReactNode;
    contentStyle?: StyleProp<ViewStyle>;
};

// Keeps what follows the focused field (its error, a button or search results) above the keyboard.
const KEYBOARD_CLEARANCE = 140;

const styles = StyleSheet.create({
    content: {flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: FORM_MAX_WIDTH, gap: 24, padding: 16},
});

export default function FormScrollView({children, contentStyle}: Props) {
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={[styles.content, contentStyle]}
        >
            {children}
        </KeyboardAwareScrollView>
    );
}
