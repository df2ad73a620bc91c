import {useIsFocused} from '@react-navigation/native';
import {Platform, StyleSheet, type ViewStyle} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import ErrorBoundary from '@components/error_boundary';
import {useIsWideLayout} from '@hooks/wide_layout';

import FocusScope from './focus_scope';

import type {StackNavigationOptions} from '@react-navigation/stack';
import type {PropsWithChildren} from 'react';

const STACK_SCREEN_OPTIONS: StackNavigationOptions = {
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

/** Screens slide in, except beside the sidebar and for people who have asked for reduced motion. */
export function useStackScreenOptions(): StackNavigationOptions {
    const isWide = useIsWideLayout();
    const prefersReducedMotion = useReducedMotion();
    return isWide || prefersReducedMotion ? {...STACK_SCREEN_OPTIONS, animation: 'none'} : STACK_SCREEN_OPTIONS;
}

function ScreenLayout({children}: PropsWithChildren) {
    // On the web a covered screen or tab stays in the document, where its controls would still take keyboard focus.
    const isCovered = !useIsFocused() && Platform.OS === 'web';
    return (
        <FocusScope style={[styles.screen, isCovered && styles.covered]}>
            <ErrorBoundary>{children}</ErrorBoundary>
        </FocusScope>
    );
}

export function renderScreenLayout({children}: PropsWithChildren) {
    return <ScreenLayout>{children}</ScreenLayout>;
}
