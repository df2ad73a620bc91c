import {useIntl} from 'react-intl';

import FormattedText from '@components/formatted_text';
import {formatMessageContent} from '@i18n/message_text';

import {useMessageMenuTrigger} from '../../message_actions/context';

import type {BodyProps} from './types';
import type {TextContent} from '@typings/timeline';

export default function TextBody({roomId, message, content, textColor, mutedColor}: BodyProps<TextContent>) {
    const intl = useIntl();
    const {onLongPress} = useMessageMenuTrigger(message.key);
    const isEmote = content.kind === 'emote';
    return (
        <FormattedText
            body={isEmote ? formatMessageContent(intl, content, message.sender) : content.body}
            html={isEmote ? undefined : content.html}
            roomId={roomId}
            isOwn={message.isOwn}
            color={content.kind === 'notice' ? mutedColor : textColor}
            onLongPress={onLongPress}
            testID='room.message.body'
        />
    );
}
