import {View} from 'react-native';

import {createStylesHook} from '@context/theme';
import {useIsWideLayout} from '@hooks/wide_layout';

import Message from '../message';
import SwipeToReply from '../message_actions/swipe_to_reply';
import ReadReceipts from '../presence/read_receipts';

import type {ComponentProps} from 'react';

type Props = ComponentProps<typeof Message> & {
    isHighlighted: boolean;
};

const useStyles = createStylesHook((theme) => ({
    highlight: {position: 'absolute', top: 0, bottom: -4, start: 0, end: 0, opacity: 0.16, backgroundColor: theme.link},
    groupHighlight: {top: 12},
}));

export default function MessageRow({isHighlighted, ...props}: Props) {
    const {roomId, message, startsGroup} = props;
    const styles = useStyles();
    const isWide = useIsWideLayout();
    const content = <Message {...props} />;

    return (
        <View>
            {isHighlighted && (
                <View
                    style={[styles.highlight, startsGroup && styles.groupHighlight]}
                    testID='room.message.highlight'
                />
            )}
            {isWide ? content : <SwipeToReply message={message}>{content}</SwipeToReply>}
            <ReadReceipts
                roomId={roomId}
                eventId={message.eventId}
            />
        </View>
    );
}
