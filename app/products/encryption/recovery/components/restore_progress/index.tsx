import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useStore} from 'zustand';

import Text from '@components/text';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';

/** Fewer keys are restored before the bar could be read. */
const MIN_KEY_COUNT = 5;

const useStyles = createStylesHook((theme) => ({
    container: {gap: 4, paddingHorizontal: 16, paddingVertical: 8},
    track: {flexDirection: 'row', height: 4, borderRadius: 2, backgroundColor: theme.fill, overflow: 'hidden'},
    fill: {backgroundColor: theme.link},
}));

export default function RestoreProgress() {
    const intl = useIntl();
    const styles = useStyles();
    const progress = useStore(useSession().store, (state) => state.restoreProgress);
    if (!progress || progress.totalCount < MIN_KEY_COUNT) {
        return null;
    }

    const fraction = progress.completedCount / progress.totalCount;
    const label = intl.formatMessage({id: 'restore_progress.label', defaultMessage: 'Restoring messages… {fraction, number, percent}'}, {fraction});
    return (
        <View
            accessible={true}
            role='progressbar'
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={progress.totalCount}
            aria-valuenow={progress.completedCount}
            style={styles.container}
        >
            <Text
                variant='caption'
                color='secondaryText'
            >
                {label}
            </Text>
            <View style={styles.track}><View style={[styles.fill, {width: `${fraction * 100}%`}]} /></View>
        </View>
    );
}
