import Text from '@components/text';
import Touchable from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';

type Props = {
    emoji: string;

    /** Without a label, screen readers use their own name for the emoji. */
    label?: string;
    isSelected?: boolean;
    onSelect: (emoji: string) => void;
};

const useStyles = createStylesHook((theme) => ({
    button: {flexGrow: 1, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control},
    selectedButton: {borderWidth: 1, borderColor: theme.link, backgroundColor: theme.accentTint},
    emoji: {fontSize: 26, lineHeight: 34},
}));

export default function EmojiButton({emoji, label, isSelected = false, onSelect}: Props) {
    const styles = useStyles();
    return (
        <Touchable
            role='button'
            aria-label={label}
            onPress={() => onSelect(emoji)}
            style={[styles.button, isSelected && styles.selectedButton]}
        >
            <Text
                allowFontScaling={false}
                selectable={false}
                style={styles.emoji}
            >
                {emoji}
            </Text>
        </Touchable>
    );
}
