import {useIntl} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';

import SendStateIcon from '@components/send_state_icon';
import Text from '@components/text';
import {RADIUS} from '@constants/layout';
import {useTheme} from '@context/theme';

import {useMessageMenuTrigger} from '../message_actions/context';

import MessageBody from './body';
import MessageQuote from './quote';

import type {ThemeColor} from '@constants/theme';
import type {MessageItem} from '@typings/timeline';

type Props = {
    roomId: string;
    message: MessageItem;
    hasTail: boolean;
};

const styles = StyleSheet.create({
    bubble: {
        cursor: 'auto',
        maxWidth: '100%',
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: RADIUS.bubble,
    },
    tail: {position: 'absolute', top: 11, width: 10, height: 10, borderRadius: 1, transform: [{rotate: '45deg'}]},
    ownTail: {end: -4},
    otherTail: {start: -4},
    content: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: 8},
    stackedContent: {flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch'},
    body: {maxWidth: '100%'},
    metadata: {flexDirection: 'row', alignItems: 'center', gap: 4, marginStart: 'auto', paddingBottom: 1},
});

function getBubbleColor({isOwn, sendStatus, hasQueuedChange}: MessageItem): ThemeColor {
    if (!isOwn) {
        return 'otherBubble';
    }
    return sendStatus.state === 'sent' && !hasQueuedChange ? 'ownBubble' : 'unsentBubble';
}

export default function Bubble({roomId, message, hasTail}: Props) {
    const intl = useIntl();
    const backgroundColor = useTheme()[getBubbleColor(message)];
    const {content, isOwn, quote} = message;
    const {accessibilityActions, onAccessibilityAction, ...pointerProps} = useMessageMenuTrigger(message.key);
    const time = intl.formatTime(message.timestamp, {format: 'clock'});
    const textColor = isOwn ? 'ownBubbleText' : 'headerText';
    const mutedColor = isOwn ? 'ownBubbleText' : 'secondaryText';

    // An accessible bubble would hide its links and buttons from a phone's screen reader, so the timestamp offers the menu.
    return (
        <Pressable
            {...pointerProps}
            accessible={false}
            tabIndex={-1}
            style={[styles.bubble, {backgroundColor}]}
            testID='room.message.bubble'
        >
            {hasTail && <View style={[styles.tail, isOwn ? styles.ownTail : styles.otherTail, {backgroundColor}]} />}
            {quote && (
                <MessageQuote
                    roomId={roomId}
                    quote={quote}
                    textColor={textColor}
                    onLongPress={pointerProps.onLongPress}
                />
            )}
            <View style={[styles.content, (content.kind === 'poll' || content.kind === 'attachment') && styles.stackedContent]}>
                <View style={styles.body}>
                    <MessageBody
                        kind={content.kind}
                        roomId={roomId}
                        message={message}
                        content={content}
                        textColor={textColor}
                        mutedColor={mutedColor}
                    />
                </View>
                <View style={styles.metadata}>
                    <Text
                        variant='caption'
                        color={mutedColor}
                        selectable={false}
                        accessibilityActions={accessibilityActions}
                        onAccessibilityAction={onAccessibilityAction}
                        testID='room.message.time'
                    >
                        {message.isEdited ? intl.formatMessage({id: 'message.edited', defaultMessage: 'Edited · {time}'}, {time}) : time}
                    </Text>
                    {isOwn && (
                        <SendStateIcon
                            state={message.hasQueuedChange && message.sendStatus.state === 'sent' ? 'queued' : message.sendStatus.state}
                            color={mutedColor}
                        />
                    )}
                </View>
            </View>
        </Pressable>
    );
}
