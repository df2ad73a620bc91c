import {useCallback, useEffect, useRef, useState} from 'react';

import {restoreDraft, saveDraft, updateStoredDraft, type DraftUpdate} from '@actions/local/drafts';
import {useSession} from '@context/session';
import {useIsForeground} from '@hooks/foreground';

import type {Draft} from '@typings/drafts';
import type {ComposerTarget} from '@typings/timeline';
import type {ComposedText} from '@utils/markup/types';

/** Every commit waits for the disk, so keystrokes are saved together. */
const SAVE_DELAY_MS = 250;

export const EMPTY_TEXT: ComposedText = {text: '', mentions: []};

export function concatenateTexts(first: ComposedText, second: ComposedText): ComposedText {
    return {text: first.text + second.text, mentions: [...first.mentions, ...second.mentions]};
}

/** Returns a function that updates the draft even after the composer has unmounted. */
function useDraftUpdater(roomId: string, setDraft: (update: DraftUpdate) => void) {
    const session = useSession();
    const isMountedRef = useRef(false);

    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
        };
    }, []);

    return (update: DraftUpdate) => {
        if (isMountedRef.current) {
            setDraft(update);
        } else {
            void updateStoredDraft(session, roomId, update);
        }
    };
}

/** Holds the room's draft. It is saved shortly after each change, and at once when the room or the app is left. */
export function useDraft(roomId: string, target: ComposerTarget | undefined) {
    const session = useSession();
    const isForeground = useIsForeground();
    const [draft, setDraft] = useState<Draft>({message: EMPTY_TEXT});
    const updateDraft = useDraftUpdater(roomId, setDraft);
    const [isRestored, setIsRestored] = useState(false);
    const unsavedDraftRef = useRef<Draft>(undefined);

    const flushDraft = useCallback(() => {
        if (unsavedDraftRef.current) {
            void saveDraft(session, roomId, unsavedDraftRef.current);
            unsavedDraftRef.current = undefined;
        }
    }, [session, roomId]);

    useEffect(() => {
        let isCurrent = !isRestored;
        if (isCurrent) {
            void restoreDraft(session, roomId).then(({data: stored}) => {
                if (isCurrent) {
                    setDraft((typed) => (stored ? {edit: stored.edit, message: concatenateTexts(stored.message, typed.message)} : typed));
                    setIsRestored(true);
                }
            });
        }
        return () => {
            isCurrent = false;
        };
    }, [session, roomId, isRestored]);

    useEffect(() => {
        if (!isRestored) {
            return;
        }
        if (!unsavedDraftRef.current) {
            setTimeout(flushDraft, SAVE_DELAY_MS);
        }
        unsavedDraftRef.current = {message: draft.message, target, edit: target?.mode === 'edit' ? draft.edit : undefined};
    }, [draft, target, isRestored, flushDraft]);

    useEffect(() => flushDraft, [flushDraft, isForeground]);

    return {draft, setDraft, updateDraft, flushDraft};
}
