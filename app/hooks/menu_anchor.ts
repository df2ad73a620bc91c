import {useRef, useState} from 'react';

import type {ViewInstance} from 'react-native';

/** The window coordinates of a dropdown's top left corner. */
export type MenuPosition = {x: number; y: number};

/** Holds the open state of a `Menu` below the view that receives `anchorRef`. `position` is undefined while it is closed. */
export function useMenuAnchor() {
    const anchorRef = useRef<ViewInstance>(null);
    const [position, setPosition] = useState<MenuPosition>();

    const openMenu = () => {
        const bounds = anchorRef.current?.getBoundingClientRect();
        setPosition(bounds && {x: bounds.left, y: bounds.bottom});
    };

    return {anchorRef, position, openMenu, closeMenu: () => setPosition(undefined)};
}
