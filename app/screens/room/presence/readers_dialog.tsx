import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Avatar from '@components/avatar';
import Dialog from '@components/dialog';
import Text from '@components/text';
import {useCurrentDayTs} from '@hooks/current_day';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {formatActivityTime} from '@utils/dates';

import type {MessageReader} from '@queries/receipts';

type Props = {
    readers: MessageReader[];
    onClose: () => void;
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12},
    texts: {flex: 1},
});

export default function ReadersDialog({readers, onClose}: Props) {
    const intl = useIntl();
    const currentDayTs = useCurrentDayTs();

    return (
        <Dialog
            title={intl.formatMessage({id: 'receipts.title', defaultMessage: 'Read up to here'})}
            closeLabel={intl.formatMessage(COMMON_MESSAGES.close)}
            onClose={onClose}
        >
            {readers.map(({userId, displayName, avatarUrl, timestamp}) => (
                <View
                    key={userId}
                    style={styles.row}
                >
                    <Avatar
                        name={displayName}
                        avatarUrl={avatarUrl}
                        size={32}
                    />
                    <View style={styles.texts}>
                        <Text>{displayName}</Text>
                        <Text
                            variant='secondary'
                            color='secondaryText'
                        >
                            {formatActivityTime(intl, timestamp, currentDayTs)}
                        </Text>
                    </View>
                </View>
            ))}
        </Dialog>
    );
}
