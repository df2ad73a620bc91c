// A jump to a row that the list has is a scroll. Any other jump moves the window first, and then mounts a new list at the
// target, because the old one would try to keep its offset or to follow the end of the new rows.

import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type RefObject} from 'react';
import {useStore} from 'zustand';

import {finishJump} from '@actions/local/timeline';
import {loadEventsAround} from '@actions/remote/event_context';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {hasMessageId} from '@utils/message_id';

import type {TimelineRow} from './rows';
import type {FlashListRef} from '@shopify/flash-list';
import type {JumpRequest} from '@typings/timeline';

/** Identifies one mounted list. */
type ListStart = {key: number; request?: JumpRequest};

/** Leaves some of the preceding messages visible above the target. */
export const TARGET_VIEW_OFFSET = -120;

const HIGHLIGHT_DURATION_MS = 2_500;

function findTargetIndex(rows: TimelineRow[], messageId: string | undefined): number | undefined {
    const index = messageId === undefined ? -1 : rows.findIndex(({item}) => item.kind === 'message' && hasMessageId(item, messageId));
    return index === -1 ? undefined : index;
}

function scrollToTarget(list: FlashListRef<TimelineRow> | null, index: number | undefined): void {
    if (index === undefined) {
        list?.scrollToEnd({animated: false});
    } else {
        void list?.scrollToIndex({index, viewOffset: TARGET_VIEW_OFFSET, animated: false});
    }
}

function useHighlightedId(reachedRequest: JumpRequest | undefined): string | undefined {
    const [request, setRequest] = useState<JumpRequest>();
    if (reachedRequest?.messageId !== undefined && reachedRequest !== request) {
        setRequest(reachedRequest);
    }

    useEffect(() => {
        const timer = request && setTimeout(() => setRequest(undefined), HIGHLIGHT_DURATION_MS);
        return () => clearTimeout(timer);
    }, [request]);
    return request?.messageId;
}

function useTargetLoader(request: JumpRequest | undefined) {
    const session = useSession();
    const {run, ...loader} = useAction(loadEventsAround);

    useEffect(() => {
        if (request?.messageId !== undefined) {
            void run(session, request.roomId, request.messageId).then(({error}) => error && finishJump(session, request));
        }
    }, [request, run, session]);
    return loader;
}

/** Carries out the room's `jumpRequest`. */
export function useJump(roomId: string, rows: TimelineRow[], hasNewer: boolean, listRef: RefObject<FlashListRef<TimelineRow> | null>) {
    const session = useSession();
    const isFocused = useIsFocused();
    const request = useStore(session.store, ({jumpRequest}) => (isFocused && jumpRequest?.roomId === roomId ? jumpRequest : undefined));
    const [listStart, setListStart] = useState<ListStart>({key: 0});
    const [loadedKey, setLoadedKey] = useState<number>();
    const [awaitedRequest, setAwaitedRequest] = useState<JumpRequest>();

    const isListLoaded = loadedKey === listStart.key;
    const targetIndex = findTargetIndex(rows, request?.messageId);
    const hasTarget = request?.messageId === undefined ? !hasNewer : targetIndex !== undefined;
    const reachedRequest = hasTarget ? request : undefined;
    if (request && !hasTarget && request !== awaitedRequest) {
        setAwaitedRequest(request);
    }
    if (reachedRequest && reachedRequest !== listStart.request && (reachedRequest === awaitedRequest || !isListLoaded)) {
        setListStart({key: listStart.key + 1, request: reachedRequest});
    }

    useEffect(() => {
        if (!reachedRequest) {
            return;
        }
        if (reachedRequest !== listStart.request) {
            scrollToTarget(listRef.current, targetIndex);
        }
        finishJump(session, reachedRequest);
    }, [reachedRequest, listStart, targetIndex, listRef, session]);

    return {
        listKey: listStart.key,
        initialScrollIndex: findTargetIndex(rows, listStart.request?.messageId),
        isListLoaded,
        handleListLoad: () => setLoadedKey(listStart.key),
        highlightedId: useHighlightedId(reachedRequest),
        loader: useTargetLoader(hasTarget ? undefined : request),
    };
}
