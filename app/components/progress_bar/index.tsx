import {StyleSheet, View} from 'react-native';

import {useTheme} from '@context/theme';

import type {ThemeColor} from '@constants/theme';

type Props = {
    fraction: number;
    label: string;
    color: ThemeColor;
};

const styles = StyleSheet.create({
    bar: {alignSelf: 'stretch', flexDirection: 'row', height: 4, borderRadius: 2, overflow: 'hidden'},
    track: {opacity: 0.25},
});

export default function ProgressBar({fraction, label, color}: Props) {
    const backgroundColor = useTheme()[color];
    const percent = Math.round(fraction * 100);
    return (
        <View
            accessible={true}
            role='progressbar'
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.bar}
        >
            <View style={[StyleSheet.absoluteFill, styles.track, {backgroundColor}]} />
            <View style={{width: `${percent}%`, backgroundColor}} />
        </View>
    );
}
