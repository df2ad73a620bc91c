import Dialog from '@components/dialog';

import EmojiBrowser from './emoji_browser';

type Props = {
    title: string;
    onSelect: (emoji: string) => void;
    onClose: () => void;
};

/** A dialog that closes once an emoji is chosen. It is open while it is mounted. */
export default function EmojiPicker({title, onSelect, onClose}: Props) {
    const selectEmoji = (emoji: string) => {
        onClose();
        onSelect(emoji);
    };

    return (
        <Dialog
            title={title}
            onClose={onClose}
        >
            <EmojiBrowser onSelect={selectEmoji} />
        </Dialog>
    );
}
