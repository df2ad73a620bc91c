import {useCallback, useEffect, useState, type RefObject} from 'react';
import {useStore} from 'zustand';

import {loadNewerEvents} from '@actions/local/timeline';
import {loadOlderEvents} from '@actions/remote/timeline';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';

import type {TimelineRow} from './rows';
import type {FlashListRef} from '@shopify/flash-list';
import type {Timeline} from '@typings/timeline';

const MIN_ROWS_ABOVE_VIEWPORT = 10;

// Time for the live query to deliver a stored page, and for the list to adjust its offset.
const LAYOUT_DELAY_MS = 250;

export function usePaging(roomId: string, {hasOlder, hasNewer}: Timeline, listRef: RefObject<FlashListRef<TimelineRow> | null>) {
    const session = useSession();
    const connectionState = useStore(session.store, (state) => state.connectionState);
    const {run, isPending, errorCode, clearError} = useAction(loadOlderEvents);
    const [isListLoaded, setIsListLoaded] = useState(false);
    const hasFailed = errorCode !== undefined;
    const canLoadOlder = isListLoaded && hasOlder && !isPending && !hasFailed;

    const loadOlderNearStart = useCallback(() => {
        if (canLoadOlder && listRef.current && listRef.current.getFirstVisibleIndex() < MIN_ROWS_ABOVE_VIEWPORT) {
            void run(session, roomId);
        }
    }, [canLoadOlder, listRef, run, session, roomId]);

    // A page can add few rows or none, and FlashList's `onStartReached` would then not fire again. So check after every page.
    useEffect(() => {
        const timer = setTimeout(loadOlderNearStart, LAYOUT_DELAY_MS);
        return () => clearTimeout(timer);
    }, [loadOlderNearStart]);

    useEffect(() => {
        if (connectionState === 'online') {
            clearError();
        }
    }, [connectionState, clearError]);

    const loadNewer = () => {
        if (hasNewer) {
            void loadNewerEvents(session, roomId);
        }
    };

    return {hasFailed, loadOlderNearStart, loadNewer, retryOlder: clearError, handleListLoad: () => setIsListLoaded(true)};
}
