import {useIntl} from 'react-intl';

import Text from '@components/text';
import {formatMessageContent} from '@i18n/message_text';

import type {BodyProps} from './types';

export default function PlainBody({message, content, textColor, mutedColor}: BodyProps) {
    const intl = useIntl();
    return (
        <Text
            color={content.kind === 'notice' ? mutedColor : textColor}
            testID='room.message.body'
        >
            {formatMessageContent(intl, content, message.sender)}
        </Text>
    );
}
