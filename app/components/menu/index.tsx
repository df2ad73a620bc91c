import Sheet from '@components/overlay/sheet';
import {useIsWideLayout} from '@hooks/wide_layout';

import Dropdown from './dropdown';
import MenuItems, {type MenuItem} from './menu_items';

import type {MenuPosition} from '@hooks/menu_anchor';
import type {ReactNode} from 'react';

export type SheetLayout = 'grid' | 'list';

type Props = {
    label: string;
    header?: ReactNode;
    items: MenuItem[];
    sheetLayout?: SheetLayout;
    position: MenuPosition;
    onClose: () => void;
};

/** A bottom sheet on narrow layouts and a dropdown at `position` on wide ones. It is open while it is mounted. */
export default function Menu({label, header, items, sheetLayout = 'list', position, onClose}: Props) {
    const isWide = useIsWideLayout();
    const Container = isWide ? Dropdown : Sheet;

    const selectItem = (item: MenuItem) => {
        onClose();
        item.onPress();
    };

    return (
        <Container
            label={label}
            position={position}
            onClose={onClose}
        >
            {header}
            <MenuItems
                label={label}
                items={items}
                isGrid={!isWide && sheetLayout === 'grid'}
                onSelect={selectItem}
            />
        </Container>
    );
}
