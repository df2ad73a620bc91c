import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStylesHook} from '@context/theme';

import type {PropsWithChildren} from 'react';

const useStyles = createStylesHook((theme) => ({
    bar: {borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.divider, backgroundColor: theme.tabBar},
}));

export default function BottomBar({children}: PropsWithChildren) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return <View style={[styles.bar, {paddingBottom: insets.bottom}]}>{children}</View>;
}
