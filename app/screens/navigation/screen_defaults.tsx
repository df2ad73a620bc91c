import {useIsFocused} from '@react-navigation/native';
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native';

import ErrorBoundary from '@components/error_boundary';

import type {StackNavigationOptions} from '@react-navigation/stack';
import type {PropsWithChildren} from 'react';

export const STACK_SCREEN_OPTIONS: StackNavigationOptions = {
    headerShown: false,

    // Without `flex`, a card on the web grows to the height of its content, and lists mount every row.
    cardStyle: {flex: 1},

    // On the web, the lists of a detached screen lose their scroll position.
    ...Platform.select({web: {detachPreviousScreen: false}}),
};

const styles = StyleSheet.create({
    screen: {flex: 1},
    covered: {visibility: 'hidden'} as ViewStyle,
});

function ScreenLayout({children}: PropsWithChildren) {
    // On the web a covered screen or tab stays in the document, where its controls would still take keyboard focus.
    const isCovered = !useIsFocused() && Platform.OS === 'web';
    return (
        <View style={[styles.screen, isCovered && styles.covered]}>
            <ErrorBoundary>{children}</ErrorBoundary>
        </View>
    );
}

export function renderScreenLayout({children}: PropsWithChildren) {
    return <ScreenLayout>{children}</ScreenLayout>;
}
