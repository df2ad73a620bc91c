import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Text from '@components/text';
import {createStylesHook} from '@context/theme';
import {formatDay} from '@utils/dates';

type Props = {
    timestamp: number;
    currentDayTs: number;
};

const useStyles = createStylesHook((theme) => ({
    divider: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingTop: 20, paddingBottom: 4},
    line: {flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: theme.divider},
}));

export default function DayDivider({timestamp, currentDayTs}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    return (
        <View style={styles.divider}>
            <View style={styles.line} />
            <Text
                role='heading'
                aria-level={2}
                variant='captionStrong'
                color='secondaryText'
            >
                {formatDay(intl, timestamp, currentDayTs)}
            </Text>
            <View style={styles.line} />
        </View>
    );
}
