import {StyleSheet, View} from 'react-native';

import Icon, {type IconName} from '@components/icon';
import Text from '@components/text';
import Touchable, {type TouchableProps} from '@components/touchable';
import {MIN_TARGET_SIZE, RADIUS} from '@constants/layout';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {useHasLargeText} from '@context/font_scale';
import {useTheme} from '@context/theme';

const TONES = {
    neutral: {background: 'border', foreground: 'text'},
    selected: {background: 'text', foreground: 'surface'},
    accept: {background: 'success', foreground: 'onAccent'},
    danger: {background: 'danger', foreground: 'onAccent'},
} as const;

type Props = Pick<TouchableProps, 'aria-expanded' | 'disabled' | 'onPress' | 'ref'> & {
    icon: IconName;
    label: string;

    /** Shown below a larger button. It must be part of `label`, so that voice control finds the button. */
    caption?: string;
    tone?: keyof typeof TONES;
};

const LARGE_DIAMETER = 52;

const styles = StyleSheet.create({
    small: {borderRadius: MIN_TARGET_SIZE / 2, outlineOffset: 2},
    large: {flex: 1, maxWidth: 84, alignItems: 'center', gap: 4, paddingVertical: 8, borderRadius: RADIUS.card},
    withLargeText: {minWidth: 104},
    circle: {alignItems: 'center', justifyContent: 'center', borderRadius: LARGE_DIAMETER / 2},
    caption: {textAlign: 'center'},
    disabled: {opacity: 0.4},
});

export default function RoundButton({icon, label, caption, tone = 'neutral', ...props}: Props) {
    const theme = useTheme();
    const hasLargeCaption = useHasLargeText() && caption !== undefined;
    const {background, foreground} = TONES[tone];
    const diameter = caption ? LARGE_DIAMETER : MIN_TARGET_SIZE;

    return (
        <Touchable
            {...props}
            role='button'
            aria-label={label}
            style={[caption ? styles.large : styles.small, hasLargeCaption && styles.withLargeText, props.disabled && styles.disabled]}
        >
            <View style={[styles.circle, {width: diameter, height: diameter, backgroundColor: theme[background]}]}>
                <Icon
                    name={icon}
                    color={foreground}
                />
            </View>
            {caption !== undefined && (
                <Text
                    variant='caption'
                    numberOfLines={2}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={styles.caption}
                >
                    {caption}
                </Text>
            )}
        </Touchable>
    );
}
