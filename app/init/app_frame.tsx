import {StatusBar} from 'expo-status-bar';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';

import ErrorBoundary from '@components/error_boundary';
import {FontScaleProvider} from '@context/font_scale';
import {LocaleProvider} from '@context/locale';
import {createStylesHook, ThemeProvider} from '@context/theme';

import type {PropsWithChildren} from 'react';

const useStyles = createStylesHook((theme) => ({
    surface: {flex: 1, backgroundColor: theme.surface},
}));

function Surface({children}: PropsWithChildren) {
    return (
        <SafeAreaView
            role='main'
            edges={['left', 'right']}
            style={useStyles().surface}
        >
            <StatusBar style='auto' />
            <ErrorBoundary>{children}</ErrorBoundary>
        </SafeAreaView>
    );
}

/** Provides the contexts that every component needs, whether or not the runtime has started. */
export default function AppFrame({children}: PropsWithChildren) {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                    <ThemeProvider>
                        <LocaleProvider>
                            <FontScaleProvider>
                                <Surface>{children}</Surface>
                            </FontScaleProvider>
                        </LocaleProvider>
                    </ThemeProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
