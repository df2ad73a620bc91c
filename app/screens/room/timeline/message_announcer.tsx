import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import Text from '@components/text';
import {useAnnouncement} from '@hooks/announcement';
import {formatExcerpt} from '@i18n/message_text';

import type {Timeline} from '@typings/timeline';

type Props = {
    timeline: Timeline;
};

const styles = StyleSheet.create({
    invisible: {position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0},
});

/** Has screen readers speak each message from someone else that arrives while the room is on screen. */
export default function MessageAnnouncer({timeline}: Props) {
    const intl = useIntl();
    const isFocused = useIsFocused();
    const message = timeline.hasNewer ? undefined : timeline.items.findLast((item) => item.kind === 'message');
    const [initialKey] = useState(message?.key);
    const isNew = message && isFocused && message.key !== initialKey && !message.isOwn;
    const announcement = isNew && message.content.kind !== 'decrypting' && message.content.kind !== 'redacted' ?
            intl.formatMessage({id: 'timeline.announcement', defaultMessage: '{name} says {text}'}, {name: message.sender.displayName, text: formatExcerpt(intl, message)}) :
        undefined;
    useAnnouncement(announcement);

    return (
        <Text
            role='log'
            importantForAccessibility='no'
            selectable={false}
            style={styles.invisible}
        >
            {announcement}
        </Text>
    );
}
