import {StyleSheet, View} from 'react-native';

import EmojiButton from '@components/emoji_picker/emoji_button';
import {createStylesHook} from '@context/theme';
import {normalizeEmoji} from '@utils/reactions';

import type {Reaction} from '@typings/timeline';

type Props = {
    reactions: Reaction[];
    onSelect: (emoji: string) => void;
};

const QUICK_EMOJIS = ['👍', '❤️', '😄', '🎉', '👀', '✅'];

const useStyles = createStylesHook((theme) => ({
    row: {
        flexDirection: 'row',
        paddingHorizontal: 6,
        paddingBottom: 4,
        marginBottom: 4,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomColor: theme.border,
    },
}));

export default function QuickReactions({reactions, onSelect}: Props) {
    const styles = useStyles();
    return (
        <View style={styles.row}>
            {QUICK_EMOJIS.map((emoji) => (
                <EmojiButton
                    key={emoji}
                    emoji={emoji}
                    isSelected={reactions.some((reaction) => reaction.isOwn && normalizeEmoji(reaction.emoji) === normalizeEmoji(emoji))}
                    onSelect={onSelect}
                />
            ))}
        </View>
    );
}
