import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Text from '@components/text';

import SendNotice from '../message/send_notice';

import type {UnsentChangeItem} from '@typings/timeline';

type Props = {
    roomId: string;
    item: UnsentChangeItem;
};

const CHANGE_MESSAGES = defineMessages<UnsentChangeItem['change']>({
    edit: {id: 'timeline.unsent.edit', defaultMessage: 'Your edit'},
    reaction: {id: 'timeline.unsent.reaction', defaultMessage: 'Your reaction'},
    redaction: {id: 'timeline.unsent.redaction', defaultMessage: 'Your removal of a message or reaction'},
    pin: {id: 'timeline.unsent.pin', defaultMessage: 'Your change to the pinned messages'},
    response: {id: 'timeline.unsent.response', defaultMessage: 'Your response'},
});

const styles = StyleSheet.create({
    notice: {alignItems: 'flex-end', paddingHorizontal: 16, paddingTop: 12},
});

export default function UnsentChange({roomId, item}: Props) {
    const intl = useIntl();
    return (
        <View style={styles.notice}>
            <Text variant='captionStrong'>{intl.formatMessage(CHANGE_MESSAGES[item.change])}</Text>
            <SendNotice
                roomId={roomId}
                txnId={item.key}
                status={item.sendStatus}
            />
        </View>
    );
}
