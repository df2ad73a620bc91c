import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import {useCallback} from 'react';
import {useIntl} from 'react-intl';

import Button from '@components/button';
import EmptyState from '@components/empty_state';
import ListCell from '@components/list_cell';
import {useCurrentDayTs} from '@hooks/current_day';

import RoomRow from './room_row';

import type {RoomListRow} from '@typings/rooms';

type Props = {
    rooms: RoomListRow[];
    openRoomId?: string;
    onOpenRoom: (roomId: string) => void;
    onStartChat: () => void;
};

// By default the list would scroll to keep its first row in view, hiding a room that has moved to the top.
const SCROLL_ANCHORING = {disabled: true};

export default function RoomRows({rooms, openRoomId, onOpenRoom, onStartChat}: Props) {
    const intl = useIntl();
    const currentDayTs = useCurrentDayTs();

    const renderRow = useCallback<ListRenderItem<RoomListRow>>(({item}) => (
        <RoomRow
            room={item}
            isOpen={item.roomId === openRoomId}
            currentDayTs={currentDayTs}
            onOpen={onOpenRoom}
        />
    ), [openRoomId, currentDayTs, onOpenRoom]);

    if (rooms.length === 0) {
        return (
            <EmptyState
                icon='forum-outline'
                title={intl.formatMessage({id: 'room_list.empty.title', defaultMessage: 'No conversations yet'})}
                description={intl.formatMessage({id: 'room_list.empty.description', defaultMessage: 'Message a colleague, or create a room for your team.'})}
            >
                <Button
                    label={intl.formatMessage({id: 'room_list.empty.start_chat', defaultMessage: 'Start chat'})}
                    onPress={onStartChat}
                />
            </EmptyState>
        );
    }
    return (
        <FlashList
            data={rooms}
            renderItem={renderRow}
            CellRendererComponent={ListCell}
            keyExtractor={(room) => room.key}
            getItemType={(room) => room.membership}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            testID='room_list.rows'
        />
    );
}
