import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import CenteredHeading from '@components/centered_heading';
import FormScrollView from '@components/form_scroll_view';
import Icon, {type IconName} from '@components/icon';
import {RADIUS} from '@constants/layout';
import {useTheme} from '@context/theme';
import {useAnnouncement} from '@hooks/announcement';

import type {ReactNode} from 'react';

const TONES = {
    info: {background: 'accentTint', foreground: 'link'},
    success: {background: 'successTint', foreground: 'successText'},
    error: {background: 'errorTint', foreground: 'errorText'},
} as const;

type Props = {
    title: string;
    description: string;
    icon?: IconName;
    tone?: keyof typeof TONES;
    children?: ReactNode;
};

const PADDING = 24;

const styles = StyleSheet.create({
    column: {justifyContent: 'center', maxWidth: 448, gap: 20, padding: PADDING},
    illustration: {alignSelf: 'center', padding: 20, borderRadius: RADIUS.card},
});

/** One step of a guided flow: an instruction or a result, above full-width controls. */
export default function StepView({title, description, icon, tone = 'info', children}: Props) {
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    const {background, foreground} = TONES[tone];
    useAnnouncement(title);

    return (
        <FormScrollView contentStyle={[styles.column, {paddingBottom: PADDING + insets.bottom}]}>
            {icon && (
                <View style={[styles.illustration, {backgroundColor: theme[background]}]}>
                    <Icon
                        name={icon}
                        size={40}
                        color={foreground}
                    />
                </View>
            )}
            <CenteredHeading
                role={tone === 'error' ? 'alert' : 'status'}
                title={title}
                description={description}
            />
            {children}
        </FormScrollView>
    );
}
