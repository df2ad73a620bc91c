import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Icon from '@components/icon';
import IconButton from '@components/icon_button';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {useHasLargeText} from '@context/font_scale';
import {createStylesHook} from '@context/theme';

import type {ReactNode} from 'react';

type Props = {
    title: string;
    subtitle?: string;
    onBack?: () => void;
    leading?: ReactNode;
    titleAccessory?: ReactNode;

    /** Makes the area of the title a button. */
    titleAction?: {label: string; onPress: () => void};
    actions?: ReactNode;
};

const useStyles = createStylesHook((theme) => ({
    container: {backgroundColor: theme.header, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: theme.divider},
    bar: {flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4},
    content: {flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12},
    contentAfterBack: {paddingStart: 0},
    titles: {flex: 1, paddingVertical: 4},
    titleRow: {flexDirection: 'row', alignItems: 'center', gap: 4},
    title: {flexShrink: 1},

    // The button overlays the title, because screen readers do not announce a heading inside a button.
    titleButton: {position: 'absolute', top: 4, bottom: 4, left: 0, right: 0, borderRadius: RADIUS.control},
}));

export default function Header({title, subtitle, onBack, leading, titleAccessory, titleAction, actions}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    // A title beside a picture is a name, which can be of any length.
    const titleLineCount = useHasLargeText() && !leading ? 2 : 1;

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
                                numberOfLines={titleLineCount}
                                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                                style={styles.title}
                            >
                                {title}
                            </Text>
                            {titleAccessory}
                            {titleAction && (
                                <Icon
                                    name='chevron-right'
                                    size={18}
                                />
                            )}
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
                    {titleAction && (
                        <Touchable
                            role='button'
                            aria-label={titleAction.label}
                            onPress={titleAction.onPress}
                            style={styles.titleButton}
                        />
                    )}
                </View>
                {actions}
            </View>
        </View>
    );
}
