import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import ProgressBar from '@components/progress_bar';
import Text from '@components/text';
import {useTransferProgress} from '@files/hooks/media_uri';

import type {MediaSource} from '@files/types';

type Props = {
    source: MediaSource;
};

const styles = StyleSheet.create({
    progress: {alignSelf: 'center', alignItems: 'center', gap: 8, width: 240},
});

/** Shows nothing while a file opens from the cache. */
export default function DownloadProgress({source}: Props) {
    const intl = useIntl();
    const fraction = useTransferProgress(source);
    if (fraction === undefined) {
        return null;
    }

    const label = intl.formatMessage({id: 'file_preview.downloading', defaultMessage: 'Downloading {fraction, number, percent}'}, {fraction});
    return (
        <View style={styles.progress}>
            <ProgressBar
                fraction={fraction}
                label={label}
                color='link'
            />
            <Text
                aria-hidden={true}
                variant='secondary'
                color='secondaryText'
            >
                {label}
            </Text>
        </View>
    );
}
