import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import Text from '@components/text';
import {formatMessageContent} from '@i18n/message_text';

import type {BodyProps} from './types';

const styles = StyleSheet.create({
    text: {fontStyle: 'italic'},
});

export default function PlaceholderBody({message, content, mutedColor}: BodyProps) {
    const intl = useIntl();
    return (
        <Text
            color={mutedColor}
            style={styles.text}
            testID='room.message.body'
        >
            {formatMessageContent(intl, content, message.sender)}
        </Text>
    );
}
