import {useRef, type RefObject} from 'react';

import type {TimelineRow} from './rows';
import type {FlashListRef} from '@shopify/flash-list';
import type {LayoutChangeEvent} from 'react-native';

/** The distance from the end, as a fraction of the viewport height, within which the list follows the newest message. */
export const AUTOSCROLL_THRESHOLD = 0.2;
export const END_PADDING = 12;

/** Returns a layout handler that keeps the newest message visible when the keyboard, the composer or a banner shrinks the list. */
export function useViewportResizeHandler(listRef: RefObject<FlashListRef<TimelineRow> | null>) {
    const viewportHeight = useRef(0);

    return ({nativeEvent: {layout}}: LayoutChangeEvent) => {
        const list = listRef.current;
        const previousHeight = viewportHeight.current;
        viewportHeight.current = layout.height;
        if (!list || layout.height >= previousHeight) {
            return;
        }

        const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
        const distanceFromEnd = contentHeight - list.getAbsoluteLastScrollOffset() - previousHeight;
        if (distanceFromEnd < previousHeight * AUTOSCROLL_THRESHOLD) {
            list.scrollToOffset({offset: Math.max(0, contentHeight + END_PADDING - layout.height), animated: false});
        }
    };
}
