import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Dialog from '@components/dialog';
import Text from '@components/text';
import {useHasLargeText} from '@context/font_scale';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import {ACTION_MESSAGES} from './messages';

import type {Reaction} from '@typings/timeline';

type Props = {
    reactions: Reaction[];
    onClose: () => void;
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 16},
    stackedRow: {gap: 4},
    emoji: {maxWidth: '30%', fontSize: 24, lineHeight: 32},
    names: {flex: 1, paddingTop: 4},
});

export default function ReactionsDialog({reactions, onClose}: Props) {
    const intl = useIntl();
    const hasLargeText = useHasLargeText();
    return (
        <Dialog
            title={intl.formatMessage(ACTION_MESSAGES.reactions)}
            closeLabel={intl.formatMessage(COMMON_MESSAGES.close)}
            onClose={onClose}
        >
            {reactions.map(({emoji, senders}) => (
                <View
                    key={emoji}
                    accessible={true}
                    style={hasLargeText ? styles.stackedRow : styles.row}
                >
                    <Text
                        numberOfLines={1}
                        style={styles.emoji}
                    >
                        {emoji}
                    </Text>
                    <Text style={!hasLargeText && styles.names}>{senders.map((sender) => sender.displayName).join(', ')}</Text>
                </View>
            ))}
        </Dialog>
    );
}
