import {useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View, type ViewInstance} from 'react-native';

import IconButton from '@components/icon_button';
import {getPositionBelow} from '@hooks/menu_anchor';
import {canTargetMessage} from '@utils/message_permissions';

import {useMessageActions} from './context';
import {ACTION_MESSAGES} from './messages';

import type {MessageItem} from '@typings/timeline';

type Props = {
    message: MessageItem;
    isHovered: boolean;
};

/** In a narrower window, only one button fits beside the widest bubble. */
const MIN_WIDTH_FOR_SHORTCUTS = 1_200;

const styles = StyleSheet.create({
    toolbar: {position: 'absolute', top: -2},
    ownToolbar: {end: '100%', flexDirection: 'row-reverse'},
    otherToolbar: {start: '100%', flexDirection: 'row'},
    hidden: {opacity: 0, pointerEvents: 'none'},
});

/** Appears beside a bubble under the pointer and on keyboard focus. */
export default function MessageToolbar({message, isHovered}: Props) {
    const intl = useIntl();
    const {hasComposer, openOverlay, startReply} = useMessageActions();
    const {width} = useWindowDimensions();
    const menuButtonRef = useRef<ViewInstance>(null);
    const [isFocused, setIsFocused] = useState(false);

    return (
        <View style={[styles.toolbar, message.isOwn ? styles.ownToolbar : styles.otherToolbar, !isHovered && !isFocused && styles.hidden]}>
            {isHovered && width >= MIN_WIDTH_FOR_SHORTCUTS && hasComposer && canTargetMessage(message) && (
                <>
                    <IconButton
                        icon='emoticon-plus-outline'
                        variant='muted'
                        label={intl.formatMessage(ACTION_MESSAGES.react)}
                        onPress={() => openOverlay(message.key, {kind: 'emoji_picker'})}
                    />
                    <IconButton
                        icon='reply-outline'
                        variant='muted'
                        label={intl.formatMessage(ACTION_MESSAGES.reply)}
                        onPress={() => startReply(message.key)}
                    />
                </>
            )}
            <View
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
            >
                <IconButton
                    ref={menuButtonRef}
                    icon='dots-horizontal'
                    variant='muted'
                    label={intl.formatMessage(ACTION_MESSAGES.menu)}
                    onPress={() => openOverlay(message.key, {kind: 'menu', position: getPositionBelow(menuButtonRef.current)})}
                />
            </View>
        </View>
    );
}
