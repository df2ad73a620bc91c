import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

import {setPreference} from '@actions/local/preferences';
import {markEventSeen} from '@actions/local/receipts';
import {useSession} from '@context/session';
import {useIsForeground} from '@hooks/foreground';

import type {ViewToken} from '@shopify/flash-list';

/** Lets the list lay out changed rows, after which its viewable indices refer to them. */
const LAYOUT_DELAY_MS = 200;

/** A row counts once it is wholly on screen, or fills a twentieth of it. */
const VIEWABILITY_CONFIG = {minimumViewTime: 0, viewAreaCoveragePercentThreshold: 5};

/** Returns the props with which a `FlashList` of `rows` reports its newest visible event, while the room is in the foreground. */
export function useReadTracking<Row>(roomId: string, rows: Row[], getEventId: (row: Row) => string | undefined) {
    const session = useSession();
    const isForeground = useIsForeground();
    const isOnScreen = useIsFocused() && isForeground;
    const lastVisibleIndex = useRef(-1);
    const reportedEventId = useRef<string>(undefined);
    const reportVisibleEvent = useRef<() => void>(undefined);
    const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

    const scheduleReport = () => {
        timer.current ??= setTimeout(() => {
            timer.current = undefined;
            reportVisibleEvent.current?.();
        }, LAYOUT_DELAY_MS);
    };

    // The list reports only changes of indices, and a new event can take the index of an old one. So each render reports too.
    useEffect(() => {
        reportVisibleEvent.current = () => {
            const eventId = rows.slice(0, lastVisibleIndex.current + 1).map(getEventId).findLast(Boolean);
            if (isOnScreen && eventId !== undefined && eventId !== reportedEventId.current) {
                reportedEventId.current = eventId;
                void markEventSeen(session, roomId, eventId);
            }
        };
        scheduleReport();
        return () => {
            reportVisibleEvent.current = undefined;
        };
    });

    useEffect(() => {
        void setPreference(session, 'isMarkedUnread', false, roomId);
    }, [session, roomId]);

    return {
        viewabilityConfig: VIEWABILITY_CONFIG,
        onViewableItemsChanged({viewableItems}: {viewableItems: Array<ViewToken<Row>>}) {
            lastVisibleIndex.current = viewableItems.at(-1)?.index ?? -1;
            scheduleReport();
        },
    };
}
