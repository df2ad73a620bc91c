import {useMemo, useState, type ReactNode} from 'react';

import {setComposerTarget} from '@actions/local/composer_target';
import {changePin, toggleReaction} from '@actions/local/message_changes';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';

import ErrorBanner from '../timeline/error_banner';

import ActiveOverlay from './active_overlay';
import {MessageActionsContext, type MessageActions, type MessageOverlay} from './context';

import type {TimelineItem} from '@typings/timeline';

type Props = {
    roomId: string;
    items: TimelineItem[];
    hasComposer: boolean;
    children: ReactNode;
};

/** Owns the menu and the dialogs of all messages, because the list recycles its rows. */
export default function MessageActionsProvider({roomId, items, hasComposer, children}: Props) {
    const session = useSession();
    const [overlay, setOverlay] = useState<MessageOverlay & {messageId: string}>();
    const {run: runReactionChange, ...reactionChange} = useAction(toggleReaction);
    const {run: runPinChange, ...pinChange} = useAction(changePin);
    const message = overlay && items.find((item) => item.key === overlay.messageId);
    const failedChange = reactionChange.errorMessage === undefined ? pinChange : reactionChange;

    const actions = useMemo<MessageActions>(() => ({
        hasComposer,
        openOverlay: (messageId, nextOverlay) => setOverlay({...nextOverlay, messageId}),
        startReply: (messageId) => setComposerTarget(session, roomId, {mode: 'reply', messageId}),
        startEdit: (messageId) => setComposerTarget(session, roomId, {mode: 'edit', messageId}),
        toggleReaction: (messageId, emoji) => void runReactionChange(session, roomId, messageId, emoji),
        setPinned: (messageId, isPinned) => void runPinChange(session, roomId, {messageId, isPinned}),
    }), [session, roomId, hasComposer, runReactionChange, runPinChange]);

    return (
        <MessageActionsContext value={actions}>
            {children}
            <ErrorBanner
                message={failedChange.errorMessage}
                onClose={failedChange.clearError}
            />
            {overlay && message?.kind === 'message' && message.content.kind !== 'redacted' && (
                <ActiveOverlay
                    roomId={roomId}
                    message={message}
                    overlay={overlay}
                    actions={actions}
                    onClose={() => setOverlay((current) => (current === overlay ? undefined : current))}
                />
            )}
        </MessageActionsContext>
    );
}
