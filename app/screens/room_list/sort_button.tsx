import {defineMessages, useIntl} from 'react-intl';

import MenuButton from '@components/menu_button';
import {ROOM_SORT_ORDERS} from '@constants/preferences';

import type {MenuItem} from '@components/menu/menu_items';
import type {RoomSortOrder} from '@typings/preferences';

type Props = {
    sortOrder: RoomSortOrder;
    onSelect: (sortOrder: RoomSortOrder) => void;
};

const SORT_LABELS = defineMessages<RoomSortOrder>({
    activity: {id: 'room_list.sort.activity', defaultMessage: 'Activity'},
    unread: {id: 'room_list.sort.unread', defaultMessage: 'Unread first'},
    name: {id: 'room_list.sort.name', defaultMessage: 'A–Z'},
});

export default function SortButton({sortOrder, onSelect}: Props) {
    const intl = useIntl();
    const label = intl.formatMessage({id: 'room_list.sort', defaultMessage: 'Sort: {order}'}, {order: intl.formatMessage(SORT_LABELS[sortOrder])});
    const items = ROOM_SORT_ORDERS.map((order): MenuItem => ({
        icon: order === sortOrder ? 'radiobox-marked' : 'radiobox-blank',
        label: intl.formatMessage(SORT_LABELS[order]),
        onPress: () => onSelect(order),
    }));

    return (
        <MenuButton
            icon='sort-variant'
            label={label}
            items={items}
        />
    );
}
