import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import Header from '@components/header';
import {useEscapeKey} from '@hooks/escape_key';

import type {MainNavigation} from '@typings/navigation';

export type ScreenFrameProps = {
    title: string;
    subtitle?: string;

    /** A bottom bar covers the safe area inset itself. */
    hasBottomBar?: boolean;
    testID: string;
    children: ReactNode;
};

const styles = StyleSheet.create({
    screen: {flex: 1},
});

/** A stack screen under a header with a back button, which Escape also presses. `title` also names the browser tab. */
export default function ScreenFrame({title, subtitle, hasBottomBar = false, testID, children}: ScreenFrameProps) {
    const navigation = useNavigation<MainNavigation>();
    useEffect(() => navigation.setOptions({title}), [navigation, title]);
    useEscapeKey(useIsFocused(), () => navigation.goBack());

    return (
        <SafeAreaView
            edges={hasBottomBar ? [] : ['bottom']}
            style={styles.screen}
            testID={testID}
        >
            <Header
                title={title}
                subtitle={subtitle}
                onBack={() => navigation.goBack()}
            />
            {children}
        </SafeAreaView>
    );
}
