import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Banner from '@components/banner';
import Spinner from '@components/spinner';
import {COMMON_MESSAGES} from '@i18n/common_messages';

type Props = {
    hasFailed: boolean;
    onRetry: () => void;
};

const styles = StyleSheet.create({

    // The bottom padding keeps Retry clear of the "Jump to latest" button.
    footer: {alignSelf: 'center', width: '94%', maxWidth: 400, paddingTop: 16, paddingBottom: 56},
});

/** The area below the newest loaded event, while later ones exist. */
export default function HistoryFooter({hasFailed, onRetry}: Props) {
    const intl = useIntl();
    return (
        <View style={styles.footer}>
            {hasFailed ? (
                <Banner
                    message={intl.formatMessage({id: 'timeline.newer_failed', defaultMessage: "Can't load later messages"})}
                    action={{label: intl.formatMessage(COMMON_MESSAGES.retry), onPress: onRetry}}
                />
            ) : <Spinner />}
        </View>
    );
}
