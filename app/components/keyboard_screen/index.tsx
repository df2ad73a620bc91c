import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {ReactNode} from 'react';

type Props = {
    children: ReactNode;
};

const styles = StyleSheet.create({
    screen: {flex: 1},
});

/** A full-height screen that ends in a `BottomBar`, which stays above the keyboard. The keyboard covers the bar's safe area inset. */
export default function KeyboardScreen({children}: Props) {
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior='padding'
            keyboardVerticalOffset={-insets.bottom}
            style={styles.screen}
        >
            {children}
        </KeyboardAvoidingView>
    );
}
