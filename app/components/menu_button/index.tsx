import IconButton from '@components/icon_button';
import Menu, {type SheetLayout} from '@components/menu';
import {useMenuAnchor} from '@hooks/menu_anchor';

import type {IconName} from '@components/icon';
import type {MenuItem} from '@components/menu/menu_items';

type Props = {
    icon: IconName;
    label: string;
    items: MenuItem[];
    sheetLayout?: SheetLayout;
};

export default function MenuButton({icon, label, items, sheetLayout}: Props) {
    const {anchorRef, position, openMenu, closeMenu} = useMenuAnchor();
    return (
        <>
            <IconButton
                ref={anchorRef}
                icon={icon}
                label={label}
                aria-expanded={position !== undefined}
                onPress={openMenu}
            />
            {position && (
                <Menu
                    label={label}
                    items={items}
                    sheetLayout={sheetLayout}
                    position={position}
                    onClose={closeMenu}
                />
            )}
        </>
    );
}
