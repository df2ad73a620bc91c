import {View} from 'react-native';

import Text from '@components/text';
import {RADIUS} from '@constants/layout';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {createStylesHook} from '@context/theme';

type Props = {
    label: string;
};

const useStyles = createStylesHook((theme) => ({
    tag: {paddingHorizontal: 4, paddingVertical: 2, borderRadius: RADIUS.control, backgroundColor: theme.fill},
}));

/** A short label beside a name. It does not shrink, so the name must. */
export default function Tag({label}: Props) {
    const styles = useStyles();
    return (
        <View style={styles.tag}>
            <Text
                variant='captionStrong'
                numberOfLines={1}
                selectable={false}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
                {label}
            </Text>
        </View>
    );
}
