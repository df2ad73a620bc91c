import {useIntl} from 'react-intl';
import {View} from 'react-native';

import Text from '@components/text';
import Touchable from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';
import {useContextMenuTrigger} from '@hooks/context_menu_trigger';

import {useMessageActions} from '../message_actions/context';

import type {MessageItem} from '@typings/timeline';

type Props = {
    message: MessageItem;
};

/** "Who reacted" lists the rest. */
const MAX_CHIP_COUNT = 30;

// A chip is 32 high, inside a touch target of 44.
const useStyles = createStylesHook((theme) => ({
    row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -6, maxWidth: '100%'},
    ownRow: {justifyContent: 'flex-end'},
    target: {paddingVertical: 6},
    activeTarget: {backgroundColor: 'transparent', opacity: 0.7},
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        minHeight: 32,
        paddingHorizontal: 8,
        borderWidth: 1,
        borderColor: theme.border,
        borderRadius: RADIUS.control,
        backgroundColor: theme.raisedSurface,
    },
    ownChip: {borderColor: theme.link, backgroundColor: theme.accentTint},
    emoji: {maxWidth: 120},
}));

export default function Reactions({message: {key, isOwn, reactions}}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const {openOverlay, toggleReaction} = useMessageActions();
    const dialogTrigger = useContextMenuTrigger(() => openOverlay(key, {kind: 'reactions'}));

    return (
        <View style={[styles.row, isOwn && styles.ownRow]}>
            {reactions.slice(0, MAX_CHIP_COUNT).map((reaction) => (
                <Touchable
                    key={reaction.emoji}
                    {...dialogTrigger}
                    role='checkbox'
                    aria-checked={reaction.isOwn}
                    aria-label={intl.formatMessage(
                        {id: 'message.reaction', defaultMessage: '{emoji} {count, plural, one {# reaction} other {# reactions}}'},
                        {emoji: reaction.emoji, count: reaction.senders.length},
                    )}
                    onPress={() => toggleReaction(key, reaction.emoji)}
                    style={styles.target}
                    activeStyle={styles.activeTarget}
                    testID='room.message.reaction'
                >
                    <View style={[styles.chip, reaction.isOwn && styles.ownChip]}>
                        <Text
                            numberOfLines={1}
                            selectable={false}
                            style={styles.emoji}
                        >
                            {reaction.emoji}
                        </Text>
                        <Text
                            variant='secondaryStrong'
                            color={reaction.isOwn ? 'link' : 'secondaryText'}
                            selectable={false}
                        >
                            {intl.formatNumber(reaction.senders.length)}
                        </Text>
                    </View>
                </Touchable>
            ))}
        </View>
    );
}
