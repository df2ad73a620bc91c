import {useMemo} from 'react';
import {useStore} from 'zustand';

import {setComposerTarget} from '@actions/local/composer_target';
import {sendTextMessage} from '@actions/local/text_messages';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {useLiveQuery} from '@hooks/live_query';
import {observeComposerTarget} from '@queries/messages';
import {toComposedText} from '@utils/markup/message_events';
import {isTextContent} from '@utils/message_content';

import {concatenateTexts, EMPTY_TEXT, useDraft} from './draft';

import type {ComposedText} from '@utils/markup/types';

/** Unset from the moment the target is cleared, and while its message is missing or deleted. */
function useComposerTarget(roomId: string) {
    const session = useSession();
    const request = useStore(session.store, (state) => state.composerTargets?.get(roomId));
    const {data} = useLiveQuery(useMemo(() => observeComposerTarget(session, roomId), [session, roomId]));
    return request && data && {...data, request};
}

/** The text being written, which is a new message, a reply or an edit, and the operations on it. */
export function useComposition(roomId: string) {
    const session = useSession();
    const target = useComposerTarget(roomId);
    const {draft, setDraft, updateDraft, flushDraft} = useDraft(roomId, target?.request);
    const {run, errorCode, clearError} = useAction(sendTextMessage);
    const quotedMessage = target?.mode === 'reply' ? target.message : undefined;
    const editedMessage = target?.mode === 'edit' && isTextContent(target.message.content) ?
            {...target.message, content: target.message.content} :
        undefined;
    const changedEdit = draft.edit?.messageId === editedMessage?.key ? draft.edit : undefined;
    const composed = editedMessage ? changedEdit ?? toComposedText(editedMessage.content) : draft.message;

    const setComposed = (value: ComposedText) => {
        setDraft(editedMessage ? {...draft, edit: {...value, messageId: editedMessage.key}} : {message: value});
        clearError();
    };

    const clearTarget = () => {
        setComposerTarget(session, roomId, undefined);
        setDraft(({message}) => ({message}));
        clearError();
    };

    // The input clears before the event is stored, so that typing can continue. Refused text is restored.
    const sendComposed = async () => {
        clearTarget();
        if (composed.text.trim() === editedMessage?.content.body) {
            return;
        }

        setDraft({message: editedMessage ? draft.message : EMPTY_TEXT});
        const {error} = await run(session, roomId, composed.text, {mentions: composed.mentions, quotedMessage, editedMessage});
        if (error) {
            setComposerTarget(session, roomId, target?.request);
            updateDraft(({message}) => ({
                message: editedMessage ? message : concatenateTexts(composed, message),
                target: target?.request,
                edit: changedEdit,
            }));
        } else {
            flushDraft();
        }
    };

    return {composed, target, isEditing: editedMessage !== undefined, errorCode, setComposed, clearTarget, sendComposed};
}
