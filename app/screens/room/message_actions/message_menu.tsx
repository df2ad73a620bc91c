import {setStringAsync} from 'expo-clipboard';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import Menu from '@components/menu';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {formatMessageContent} from '@i18n/message_text';
import {observePinnedIds} from '@queries/pins';
import {observeRoomSettings} from '@queries/room_settings';
import {hasMessageId} from '@utils/message_id';
import {getMessagePermissions} from '@utils/message_permissions';

import {ACTION_MESSAGES} from './messages';
import QuickReactions from './quick_reactions';

import type {MessageActions} from './context';
import type {IconName} from '@components/icon';
import type {MenuItem} from '@components/menu/menu_items';
import type {MenuPosition} from '@hooks/menu_anchor';
import type {MessageItem} from '@typings/timeline';

type Props = {
    roomId: string;
    message: MessageItem;
    actions: MessageActions;
    position: MenuPosition;
    onClose: () => void;
};

export default function MessageMenu({roomId, message, actions, position, onClose}: Props) {
    const {key, content, sender, reactions} = message;
    const intl = useIntl();
    const session = useSession();
    const {data: settings} = useLiveQuery(useMemo(() => observeRoomSettings(session, roomId), [session, roomId]));
    const {data: pinnedIds} = useLiveQuery(useMemo(() => observePinnedIds(session, roomId), [session, roomId]));
    if (!settings || !pinnedIds) {
        return null;
    }

    const permissions = getMessagePermissions(settings.powerLevels, session.account.userId, message);
    const isPinned = pinnedIds.some((pinnedId) => hasMessageId(message, pinnedId));
    const buildItem = (name: keyof typeof ACTION_MESSAGES, icon: IconName, onPress: () => void): MenuItem => (
        {label: intl.formatMessage(ACTION_MESSAGES[name]), icon, onPress, isDestructive: name === 'redact'}
    );
    const items = [
        permissions.canReact && buildItem('react', 'emoticon-plus-outline', () => actions.openOverlay(key, {kind: 'emoji_picker'})),
        actions.hasComposer && permissions.canReply && buildItem('reply', 'reply-outline', () => actions.startReply(key)),
        actions.hasComposer && permissions.canEdit && buildItem('edit', 'pencil-outline', () => actions.startEdit(key)),
        permissions.canCopy && buildItem('copy', 'content-copy', () => void setStringAsync(formatMessageContent(intl, content, sender))),
        permissions.canPin && !isPinned && buildItem('pin', 'pin-outline', () => actions.setPinned(key, true)),
        permissions.canPin && isPinned && buildItem('unpin', 'pin-off-outline', () => actions.setPinned(key, false)),
        reactions.length > 0 && buildItem('reactions', 'account-multiple-outline', () => actions.openOverlay(key, {kind: 'reactions'})),
        permissions.canRedact && buildItem('redact', 'trash-can-outline', () => actions.openOverlay(key, {kind: 'redaction'})),
    ];

    const selectEmoji = (emoji: string) => {
        onClose();
        actions.toggleReaction(key, emoji);
    };

    return (
        <Menu
            label={intl.formatMessage(ACTION_MESSAGES.menu)}
            header={permissions.canReact && (
                <QuickReactions
                    reactions={reactions}
                    onSelect={selectEmoji}
                />
            )}
            items={items.filter((item) => item !== false)}
            position={position}
            onClose={onClose}
        />
    );
}
