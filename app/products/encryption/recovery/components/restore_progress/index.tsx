import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import ProgressBar from '@components/progress_bar';
import Text from '@components/text';
import {useSession} from '@context/session';

/** Fewer keys are restored before the bar could be read. */
const MIN_KEY_COUNT = 5;

const styles = StyleSheet.create({
    container: {gap: 4, paddingHorizontal: 16, paddingVertical: 8},
});

export default function RestoreProgress() {
    const intl = useIntl();
    const progress = useStore(useSession().store, (state) => state.restoreProgress);
    if (!progress || progress.totalCount < MIN_KEY_COUNT) {
        return null;
    }

    const fraction = progress.completedCount / progress.totalCount;
    const label = intl.formatMessage({id: 'restore_progress.label', defaultMessage: 'Restoring messages… {fraction, number, percent}'}, {fraction});
    return (
        <View style={styles.container}>
            <Text
                aria-hidden={true}
                variant='caption'
                color='secondaryText'
            >
                {label}
            </Text>
            <ProgressBar
                fraction={fraction}
                label={label}
                color='link'
            />
        </View>
    );
}
