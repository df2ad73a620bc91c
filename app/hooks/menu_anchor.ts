import {useRef, useState} from 'react';

import {useIsWideLayout} from './wide_layout';

import type {ViewInstance} from 'react-native';

/** The window coordinates of a dropdown's top left corner. If it does not fit there, it opens above its anchor. */
export type MenuPosition = {x: number; y: number; anchorHeight?: number};

export function getPositionBelow(view: ViewInstance | null): MenuPosition {
    const bounds = view?.getBoundingClientRect();
    return {x: bounds?.left ?? 0, y: bounds?.bottom ?? 0, anchorHeight: bounds?.height};
}

/** Holds the open state of a `Menu` below the view that receives `anchorRef`. `position` is undefined while it is closed. */
export function useMenuAnchor() {
    const isWide = useIsWideLayout();
    const anchorRef = useRef<ViewInstance>(null);
    const [position, setPosition] = useState<MenuPosition>();

    // A narrow layout shows a bottom sheet, which has no position.
    const openMenu = () => setPosition(getPositionBelow(isWide ? anchorRef.current : null));

    return {anchorRef, position, openMenu, closeMenu: () => setPosition(undefined)};
}
