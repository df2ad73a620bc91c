import {createRequiredContext} from '@context/required_context';
import {useContextMenuTrigger} from '@hooks/context_menu_trigger';

import type {MenuPosition} from '@hooks/menu_anchor';

export type MessageOverlay = {kind: 'menu'; position: MenuPosition} | {kind: 'emoji_picker' | 'reactions' | 'redaction'};

export type MessageActions = {

    /** `startReply` and `startEdit` have no effect without a composer. */
    hasComposer: boolean;
    openOverlay: (messageId: string, overlay: MessageOverlay) => void;
    startReply: (messageId: string) => void;
    startEdit: (messageId: string) => void;
    toggleReaction: (messageId: string, emoji: string) => void;
    setPinned: (messageId: string, isPinned: boolean) => void;
};

export const [MessageActionsContext, useMessageActions] = createRequiredContext<MessageActions>('MessageActionsContext');

/** Returns the props that open a message's menu. A control inside the bubble needs `onLongPress` too, because it takes the touch. */
export function useMessageMenuTrigger(messageId: string) {
    const {openOverlay} = useMessageActions();
    return useContextMenuTrigger((position) => openOverlay(messageId, {kind: 'menu', position}));
}
