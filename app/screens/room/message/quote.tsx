import {useIntl} from 'react-intl';

import {jumpToMessage} from '@actions/local/timeline';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';
import {useMessageCompletion} from '@hooks/message_completion';
import {formatExcerpt} from '@i18n/message_text';

import type {TouchableProps} from '@components/touchable';
import type {ThemeColor} from '@constants/theme';
import type {Quote} from '@typings/timeline';

type Props = Pick<TouchableProps, 'onLongPress'> & {
    roomId: string;
    quote: Quote;
    textColor: ThemeColor;
};

const useStyles = createStylesHook((theme) => ({
    quote: {
        justifyContent: 'center',
        marginHorizontal: -4,
        marginBottom: 6,
        paddingHorizontal: 8,
        paddingVertical: 4,
        borderRadius: RADIUS.control,
        backgroundColor: theme.bubbleInset,
    },
    activeQuote: {backgroundColor: theme.bubbleInset},
}));

export default function MessageQuote({roomId, quote: {messageId, message}, textColor, onLongPress}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const session = useSession();
    const isLoading = useMessageCompletion(roomId, messageId, message);
    const excerpt = formatExcerpt(intl, message, isLoading);
    const author = message?.isUnencrypted ?
            intl.formatMessage({id: 'message.quote.unencrypted', defaultMessage: '{name} (not encrypted)'}, {name: message.sender.displayName}) :
        message?.sender.displayName;

    return (
        <Touchable
            role='button'
            aria-label={intl.formatMessage({id: 'message.quote.label', defaultMessage: 'In reply to {quote}'}, {quote: author ? `${author}: ${excerpt}` : excerpt})}
            onPress={() => jumpToMessage(session, roomId, messageId)}
            onLongPress={onLongPress}
            style={styles.quote}
            activeStyle={styles.activeQuote}
            testID='room.message.quote'
        >
            {author !== undefined && (
                <Text
                    variant='captionStrong'
                    color={textColor}
                    numberOfLines={1}
                >
                    {author}
                </Text>
            )}
            <Text
                variant='secondary'
                color={textColor}
                numberOfLines={1}
            >
                {excerpt}
            </Text>
        </Touchable>
    );
}
