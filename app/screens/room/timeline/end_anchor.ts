// FlashList follows new rows. It does not reliably follow a row that grows, or a viewport that the keyboard, the composer or
// a banner shrinks. So the list is anchored to its end until it is scrolled back, and every change of size restores the end.

import {useRef, type RefObject} from 'react';

import type {TimelineRow} from './rows';
import type {FlashListRef} from '@shopify/flash-list';
import type {NativeScrollEvent, ScrollViewInstance} from 'react-native';

const END_TOLERANCE = 16;

export function getDistanceFromEnd({contentOffset, contentSize, layoutMeasurement}: NativeScrollEvent): number {
    return contentSize.height - contentOffset.y - layoutMeasurement.height;
}

/** `isSuspended` releases the anchor, for a jump and for a list that ends before the newest message. */
export function useEndAnchor(listRef: RefObject<FlashListRef<TimelineRow> | null>, isSuspended: boolean) {
    const stateRef = useRef({isAnchored: true, offset: 0, contentHeight: 0});

    const recordScroll = (event: NativeScrollEvent) => {
        const {isAnchored, offset, contentHeight} = stateRef.current;

        // Content that shrinks lowers the offset too.
        const hasScrolledBack = event.contentOffset.y - offset < Math.min(event.contentSize.height - contentHeight, 0) - 1;
        stateRef.current = {
            isAnchored: getDistanceFromEnd(event) <= END_TOLERANCE || (isAnchored && !hasScrolledBack && !isSuspended),
            offset: event.contentOffset.y,
            contentHeight: event.contentSize.height,
        };
    };

    const restoreEnd = () => {
        if (isSuspended) {
            stateRef.current.isAnchored = false;
        } else if (stateRef.current.isAnchored) {
            // FlashList's own `scrollToEnd` runs later, and could override a jump. Its type names the component, not the instance.
            const scrollView = listRef.current?.getNativeScrollRef() as ScrollViewInstance | null | undefined;
            scrollView?.scrollToEnd({animated: false});
        }
    };

    return {recordScroll, restoreEnd};
}
