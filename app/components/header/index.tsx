import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import IconButton from '@components/icon_button';
import Text from '@components/text';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {createStylesHook} from '@context/theme';

import type {ReactNode} from 'react';

type Props = {
    title: string;
    subtitle?: string;
    onBack?: () => void;
    leading?: ReactNode;
    titleAccessory?: ReactNode;
    actions?: ReactNode;
};

const useStyles = createStylesHook((theme) => ({
    container: {backgroundColor: theme.header, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: theme.divider},
    bar: {flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4},
    content: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12},
    contentAfterBack: {paddingStart: 0},
    titles: {flex: 1},
    titleRow: {flexDirection: 'row', alignItems: 'center', gap: 4},
    title: {flexShrink: 1},
}));

export default function Header({title, subtitle, onBack, leading, titleAccessory, actions}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.container, {paddingTop: insets.top}]}>
            <View style={styles.bar}>
                {onBack && (
                    <IconButton
                        icon='arrow-left'
                        label={intl.formatMessage({id: 'header.back', defaultMessage: 'Back'})}
                        onPress={onBack}
                    />
                )}
                <View style={[styles.content, onBack && styles.contentAfterBack]}>
                    {leading}
                    <View style={styles.titles}>
                        <View style={styles.titleRow}>
                            <Text
                                role='heading'
                                variant='header'
                                color='headerText'
                                numberOfLines={1}
                                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                                style={styles.title}
                            >
                                {title}
                            </Text>
                            {titleAccessory}
                        </View>
                        {Boolean(subtitle) && (
                            <Text
                                variant='caption'
                                color='secondaryText'
                                numberOfLines={1}
                                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                            >
                                {subtitle}
                            </Text>
                        )}
                    </View>
                </View>
                {actions}
            </View>
        </View>
    );
}
