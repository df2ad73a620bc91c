import {StyleSheet, View} from 'react-native';

import Text from '@components/text';
import {useTheme} from '@context/theme';

type Props = {
    label: string;
    isEmphasised?: boolean;
};

const styles = StyleSheet.create({
    divider: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingTop: 20, paddingBottom: 4},
    line: {flex: 1, height: StyleSheet.hairlineWidth},
});

export default function Divider({label, isEmphasised = false}: Props) {
    const lineStyle = [styles.line, {backgroundColor: useTheme()[isEmphasised ? 'link' : 'divider']}];
    return (
        <View style={styles.divider}>
            <View style={lineStyle} />
            <Text
                role='heading'
                aria-level={2}
                variant='captionStrong'
                color={isEmphasised ? 'link' : 'secondaryText'}
            >
                {label}
            </Text>
            <View style={lineStyle} />
        </View>
    );
}
