import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Icon from '@components/icon';
import IconButton from '@components/icon_button';
import Text from '@components/text';
import {MIN_TARGET_SIZE} from '@constants/layout';
import {useAnnouncement} from '@hooks/announcement';
import {formatMessageContent} from '@i18n/message_text';

import type {ComposerTargetMessage} from '@queries/messages';

type Props = {
    target: ComposerTargetMessage;
    onCancel: () => void;
};

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 8, paddingTop: 8},
    icon: {alignItems: 'center', width: MIN_TARGET_SIZE},
    texts: {flex: 1},
});

/** Shows the message that is being replied to or edited. */
export default function TargetBar({target: {mode, message}, onCancel}: Props) {
    const intl = useIntl();
    const isEdit = mode === 'edit';
    const title = isEdit ?
            intl.formatMessage({id: 'composer.editing', defaultMessage: 'Editing message'}) :
            intl.formatMessage({id: 'composer.replying', defaultMessage: 'Replying to {name}'}, {name: message.sender.displayName});
    const cancelLabel = isEdit ?
            intl.formatMessage({id: 'composer.cancel_edit', defaultMessage: 'Cancel editing'}) :
            intl.formatMessage({id: 'composer.cancel_reply', defaultMessage: 'Cancel reply'});
    useAnnouncement(title);

    return (
        <View
            style={styles.bar}
            testID='room.composer.target'
        >
            <View style={styles.icon}>
                <Icon
                    name={isEdit ? 'pencil-outline' : 'reply-outline'}
                    color='link'
                />
            </View>
            <View
                role='status'
                style={styles.texts}
            >
                <Text
                    variant='captionStrong'
                    color='link'
                    numberOfLines={1}
                >
                    {title}
                </Text>
                <Text
                    variant='secondary'
                    numberOfLines={1}
                >
                    {formatMessageContent(intl, message.content, message.sender)}
                </Text>
            </View>
            <IconButton
                icon='close'
                variant='muted'
                label={cancelLabel}
                onPress={onCancel}
            />
        </View>
    );
}
