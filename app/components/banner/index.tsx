import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import Icon, {type IconName} from '@components/icon';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {useContainerScale, useHasLargeText} from '@context/font_scale';
import {useTheme} from '@context/theme';
import {useAnnouncement} from '@hooks/announcement';

const TONES = {
    info: {background: 'accentTint', foreground: 'text', defaultIcon: 'information-outline'},
    error: {background: 'errorTint', foreground: 'errorText', defaultIcon: 'alert-circle-outline'},
    inverse: {background: 'text', foreground: 'surface', defaultIcon: 'information-outline'},
} as const;

type Props = {
    message: string;
    tone?: keyof typeof TONES;
    icon?: IconName;
    action?: {label: string; onPress: () => void};
    style?: StyleProp<ViewStyle>;
    testID?: string;
};

/** The action moves below a message that would be narrower than this. */
const MIN_MESSAGE_WIDTH = 112;

/** Applies with large text to a message of more than `SHORT_MESSAGE_LENGTH` characters. */
const MIN_LONG_MESSAGE_WIDTH = 168;
const SHORT_MESSAGE_LENGTH = 40;

const styles = StyleSheet.create({
    banner: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', minHeight: 40, paddingStart: 12, borderRadius: RADIUS.menu},
    message: {flexGrow: 1, flexShrink: 1, paddingStart: 8, paddingEnd: 12, paddingVertical: 10},
    action: {justifyContent: 'center', marginStart: 'auto', paddingHorizontal: 12, borderRadius: RADIUS.menu},
    actionLabel: {textDecorationLine: 'underline'},
});

export default function Banner({message, tone = 'info', icon, action, style, testID}: Props) {
    const theme = useTheme();
    const {background, foreground, defaultIcon} = TONES[tone];
    const isLong = useHasLargeText() && message.length > SHORT_MESSAGE_LENGTH;
    const flexBasis = (isLong ? MIN_LONG_MESSAGE_WIDTH : MIN_MESSAGE_WIDTH) * useContainerScale();
    useAnnouncement(message);

    // A banner with an action stays in view above a list, for which it must leave room.
    const maxFontScale = action && MAX_BAR_FONT_SCALE;

    return (
        <View
            role={tone === 'error' ? 'alert' : 'status'}
            style={[styles.banner, {backgroundColor: theme[background]}, style]}
            testID={testID}
        >
            <Icon
                name={icon ?? defaultIcon}
                size={20}
                color={foreground}
            />
            <Text
                variant='secondary'
                color={foreground}
                maxFontSizeMultiplier={maxFontScale}
                style={[styles.message, {flexBasis}]}
            >
                {message}
            </Text>
            {action && (
                <Touchable
                    role='button'
                    onPress={action.onPress}
                    style={styles.action}
                >
                    <Text
                        variant='secondaryStrong'
                        color={foreground}
                        maxFontSizeMultiplier={maxFontScale}
                        style={styles.actionLabel}
                    >
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}
