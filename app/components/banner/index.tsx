import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import Icon, {type IconName} from '@components/icon';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {RADIUS} from '@constants/layout';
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

const styles = StyleSheet.create({
    banner: {flexDirection: 'row', alignItems: 'center', minHeight: 40, paddingStart: 12, borderRadius: RADIUS.menu},
    message: {flex: 1, paddingStart: 8, paddingEnd: 12, paddingVertical: 10},
    action: {justifyContent: 'center', paddingHorizontal: 12, borderRadius: RADIUS.menu},
    actionLabel: {textDecorationLine: 'underline'},
});

export default function Banner({message, tone = 'info', icon, action, style, testID}: Props) {
    const theme = useTheme();
    const {background, foreground, defaultIcon} = TONES[tone];
    useAnnouncement(message);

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
                style={styles.message}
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
                        style={styles.actionLabel}
                    >
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}
