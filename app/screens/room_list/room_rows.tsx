import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import {memo, useCallback, useState} from 'react';
import {Platform} from 'react-native';

import ListCell from '@components/list_cell';
import {useCurrentDayTs} from '@hooks/current_day';
import {useScrollReset} from '@hooks/scroll_reset';

import RoomMenu from './room_menu';
import RoomRow from './room_row';

import type {MenuPosition} from '@hooks/menu_anchor';
import type {RoomListRow} from '@typings/rooms';

type Props = {
    rooms: RoomListRow[];

    /** Identifies the sort order, filter and search. The list returns to its top when it changes. */
    selectionKey: string;
    openRoomId?: string;
    onOpenRoom: (roomId: string) => void;
};

// By default the list would scroll to keep its first row in view, hiding a room that has moved to the top.
const SCROLL_ANCHORING = {disabled: true};

// React Native Web would blur the search field on every scroll event, including the one that a new search causes.
const KEYBOARD_DISMISS_MODE = Platform.select({native: 'on-drag'} as const);

// The default on phones. With the web's 500, most of the rows that a sort or a filter renders are off screen.
const DRAW_DISTANCE = 250;

function RoomRows({rooms, selectionKey, openRoomId, onOpenRoom}: Props) {
    const listRef = useScrollReset<RoomListRow>(selectionKey);
    const currentDayTs = useCurrentDayTs();
    const [menu, setMenu] = useState<{roomId: string; position: MenuPosition}>();
    const menuRoom = menu && rooms.find((room) => room.roomId === menu.roomId);
    const openMenu = useCallback((roomId: string, position: MenuPosition) => setMenu({roomId, position}), []);
    if (menu && !menuRoom) {
        setMenu(undefined);
    }

    const renderRow = useCallback<ListRenderItem<RoomListRow>>(({item}) => (
        <RoomRow
            room={item}
            isOpen={item.roomId === openRoomId}
            hasOpenMenu={item.roomId === menu?.roomId}
            currentDayTs={currentDayTs}
            onOpen={onOpenRoom}
            onOpenMenu={openMenu}
        />
    ), [openRoomId, menu, currentDayTs, onOpenRoom, openMenu]);

    return (
        <>
            <FlashList
                ref={listRef}
                data={rooms}
                renderItem={renderRow}
                drawDistance={DRAW_DISTANCE}
                CellRendererComponent={ListCell}
                keyExtractor={(room) => room.key}
                getItemType={(room) => room.membership}
                maintainVisibleContentPosition={SCROLL_ANCHORING}
                keyboardDismissMode={KEYBOARD_DISMISS_MODE}
                keyboardShouldPersistTaps='handled'
                testID='room_list.rows'
            />
            {menuRoom && (
                <RoomMenu
                    room={menuRoom}
                    position={menu.position}
                    onClose={() => setMenu(undefined)}
                />
            )}
        </>
    );
}

export default memo(RoomRows);
