import {useEffect, useRef} from 'react';

import type {FlashListRef} from '@shopify/flash-list';

/** Returns the ref of a list that scrolls to its top when `resetKey` changes. Remounting it instead would drop a press in progress. */
export function useScrollReset<Item>(resetKey: string) {
    const listRef = useRef<FlashListRef<Item>>(null);
    useEffect(() => listRef.current?.scrollToTop({animated: false}), [resetKey]);
    return listRef;
}
