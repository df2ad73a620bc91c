import {useIntl} from 'react-intl';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import Text from '@components/text';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {createStylesHook} from '@context/theme';

type Props = {

    /** 0 shows a dot. */
    count: number;
    isLowerBound?: boolean;
    isMuted?: boolean;
    style?: StyleProp<ViewStyle>;
};

const MAX_SHOWN_COUNT = 99;

const useStyles = createStylesHook((theme) => ({
    dot: {minWidth: 16, minHeight: 16, borderWidth: 2, borderRadius: 16, borderColor: theme.surface, backgroundColor: theme.accent},
    counter: {minWidth: 22, minHeight: 22, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 4},
    muted: {backgroundColor: theme.secondaryText},
}));

/** It is hidden from screen readers, so the control that it decorates must state the count. */
export default function Badge({count, isLowerBound = false, isMuted = false, style}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const suffix = isLowerBound || count > MAX_SHOWN_COUNT ? '+' : '';

    return (
        <View
            aria-hidden={true}
            style={[styles.dot, count > 0 && styles.counter, isMuted && styles.muted, style]}
        >
            {count > 0 && (
                <Text
                    variant='captionStrong'
                    color={isMuted ? 'surface' : 'onAccent'}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    selectable={false}
                >
                    {intl.formatNumber(Math.min(count, MAX_SHOWN_COUNT)) + suffix}
                </Text>
            )}
        </View>
    );
}
