import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import SendStateIcon from '@components/send_state_icon';
import Text from '@components/text';
import {RADIUS} from '@constants/layout';
import {useTheme} from '@context/theme';

import MessageBody from './body';

import type {ThemeColor} from '@constants/theme';
import type {MessageItem} from '@typings/timeline';

type Props = {
    roomId: string;
    message: MessageItem;
    hasTail: boolean;
};

const styles = StyleSheet.create({
    bubble: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-end',
        columnGap: 8,
        maxWidth: '100%',
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: RADIUS.bubble,
    },
    tail: {position: 'absolute', top: 11, width: 10, height: 10, borderRadius: 1, transform: [{rotate: '45deg'}]},
    ownTail: {end: -4},
    otherTail: {start: -4},
    body: {maxWidth: '100%'},
    metadata: {flexDirection: 'row', alignItems: 'center', gap: 4, marginStart: 'auto', paddingBottom: 1},
});

function getBubbleColor({isOwn, sendStatus}: MessageItem): ThemeColor {
    if (!isOwn) {
        return 'otherBubble';
    }
    return sendStatus.state === 'sent' ? 'ownBubble' : 'unsentBubble';
}

export default function Bubble({roomId, message, hasTail}: Props) {
    const intl = useIntl();
    const backgroundColor = useTheme()[getBubbleColor(message)];
    const {content, isOwn} = message;
    const textColor = isOwn ? 'ownBubbleText' : 'headerText';
    const mutedColor = isOwn ? 'ownBubbleText' : 'secondaryText';

    return (
        <View style={[styles.bubble, {backgroundColor}]}>
            {hasTail && <View style={[styles.tail, isOwn ? styles.ownTail : styles.otherTail, {backgroundColor}]} />}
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
                >
                    {intl.formatTime(message.timestamp, {format: 'clock'})}
                </Text>
                {isOwn && (
                    <SendStateIcon
                        state={message.sendStatus.state}
                        color={mutedColor}
                    />
                )}
            </View>
        </View>
    );
}
