// FlashList follows new rows. It does not reliably follow a row that grows, or a viewport that the keyboard, the composer or
// a banner shrinks. So the list is anchored to its end until it is scrolled back, and every change of size restores the end.

import {useRef, type RefObject} from 'react';

import type {TimelineRow} from './rows';
import type {FlashListRef} from '@shopify/flash-list';
import type {NativeScrollEvent, ScrollViewInstance} from 'react-native';

type AnchorState = {isAnchored: boolean; offset: number; contentHeight: number};

const END_TOLERANCE = 16;
const ROUNDING_TOLERANCE = 1;

export function getDistanceFromEnd({contentOffset, contentSize, layoutMeasurement}: NativeScrollEvent): number {
    return contentSize.height - contentOffset.y - layoutMeasurement.height;
}

/** On phones, a slow drag moves less than `ROUNDING_TOLERANCE` per event, so its steps must add up. */
export function applyScroll(state: AnchorState, event: NativeScrollEvent, isSuspended: boolean): AnchorState {
    const {contentOffset: {y: offset}, contentSize: {height: contentHeight}} = event;
    if (getDistanceFromEnd(event) <= END_TOLERANCE) {
        return {isAnchored: true, offset, contentHeight};
    }

    // Content that shrinks lowers the offset too.
    const expectedOffset = state.offset + Math.min(contentHeight - state.contentHeight, 0);
    const hasScrolledBack = offset < expectedOffset - ROUNDING_TOLERANCE;
    return {isAnchored: state.isAnchored && !hasScrolledBack && !isSuspended, offset: Math.max(offset, expectedOffset), contentHeight};
}

/** `isSuspended` releases the anchor, for a jump and for a list that ends before the newest message. */
export function useEndAnchor(listRef: RefObject<FlashListRef<TimelineRow> | null>, isSuspended: boolean) {
    const stateRef = useRef({isAnchored: true, offset: 0, contentHeight: 0});

    const recordScroll = (event: NativeScrollEvent) => {
        stateRef.current = applyScroll(stateRef.current, event, isSuspended);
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
