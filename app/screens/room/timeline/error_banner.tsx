import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import Banner from '@components/banner';
import {COMMON_MESSAGES} from '@i18n/common_messages';

type Props = {
    message: string | undefined;
    onClose: () => void;
};

const styles = StyleSheet.create({
    banner: {marginHorizontal: 12, marginBottom: 8},
});

export default function ErrorBanner({message, onClose}: Props) {
    const intl = useIntl();
    return message !== undefined && (
        <Banner
            tone='error'
            message={message}
            action={{label: intl.formatMessage(COMMON_MESSAGES.close), onPress: onClose}}
            style={styles.banner}
        />
    );
}
