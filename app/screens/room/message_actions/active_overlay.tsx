import {useIntl} from 'react-intl';

import {redactMessage} from '@actions/local/message_changes';
import ConfirmationDialog from '@components/confirmation_dialog';
import EmojiPicker from '@components/emoji_picker';
import {useSession} from '@context/session';

import MessageMenu from './message_menu';
import {ACTION_MESSAGES} from './messages';
import ReactionsDialog from './reactions_dialog';

import type {MessageActions, MessageOverlay} from './context';
import type {MessageItem} from '@typings/timeline';

type Props = {
    roomId: string;
    message: MessageItem;
    overlay: MessageOverlay;
    actions: MessageActions;
    onClose: () => void;
};

export default function ActiveOverlay({overlay, ...props}: Props) {
    const {roomId, message, actions, onClose} = props;
    const intl = useIntl();
    const session = useSession();

    switch (overlay.kind) {
        case 'menu':
            return (
                <MessageMenu
                    {...props}
                    position={overlay.position}
                />
            );
        case 'emoji_picker':
            return (
                <EmojiPicker
                    title={intl.formatMessage({id: 'message_actions.picker_title', defaultMessage: 'Choose a reaction'})}
                    onSelect={(emoji) => actions.toggleReaction(message.key, emoji)}
                    onClose={onClose}
                />
            );
        case 'reactions':
            return (
                <ReactionsDialog
                    reactions={message.reactions}
                    onClose={onClose}
                />
            );
        case 'redaction':
            return (
                <ConfirmationDialog
                    title={intl.formatMessage({id: 'message_actions.redact_title', defaultMessage: 'Redact this message?'})}
                    message={intl.formatMessage({id: 'message_actions.redact_message', defaultMessage: "It will be deleted for everyone, together with its edits. This can't be undone."})}
                    confirmLabel={intl.formatMessage(ACTION_MESSAGES.redact)}
                    isDestructive={true}
                    onConfirm={() => redactMessage(session, roomId, message.key)}
                    onClose={onClose}
                />
            );
    }
}
