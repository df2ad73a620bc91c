import {defineMessage, type MessageDescriptor} from 'react-intl';

import type {IconName} from '@components/icon';
import type {RoomListRow} from '@typings/rooms';

export type RoomFilter = {
    label: MessageDescriptor;
    matchesRoom: (room: RoomListRow) => boolean;
    emptyIcon: IconName;
    emptyTitle: MessageDescriptor;
    emptyDescription: MessageDescriptor;
};

export const ROOM_FILTERS: RoomFilter[] = [
    {
        label: defineMessage({id: 'room_list.people', defaultMessage: 'People'}),
        matchesRoom: (room) => room.isDirect,
        emptyIcon: 'account-outline',
        emptyTitle: defineMessage({id: 'room_list.people.empty', defaultMessage: 'No direct messages'}),
        emptyDescription: defineMessage({id: 'room_list.people.hint', defaultMessage: 'Start one with the plus button.'}),
    },
    {
        label: defineMessage({id: 'room_list.rooms', defaultMessage: 'Rooms'}),
        matchesRoom: (room) => !room.isDirect,
        emptyIcon: 'account-group-outline',
        emptyTitle: defineMessage({id: 'room_list.rooms.empty', defaultMessage: 'No rooms'}),
        emptyDescription: defineMessage({id: 'room_list.rooms.hint', defaultMessage: 'Create or join one with the plus button.'}),
    },
    {
        label: defineMessage({id: 'room_list.favourites', defaultMessage: 'Favourites'}),
        matchesRoom: (room) => room.isFavourite,
        emptyIcon: 'star-outline',
        emptyTitle: defineMessage({id: 'room_list.favourites.empty', defaultMessage: 'No favourites'}),
        emptyDescription: defineMessage({id: 'room_list.favourites.hint', defaultMessage: 'Hold or right-click a conversation to add it.'}),
    },
    {
        label: defineMessage({id: 'room_list.invites', defaultMessage: 'Invites'}),
        matchesRoom: (room) => room.membership === 'invite',
        emptyIcon: 'email-outline',
        emptyTitle: defineMessage({id: 'room_list.invites.empty', defaultMessage: 'No invites'}),
        emptyDescription: defineMessage({id: 'room_list.invites.hint', defaultMessage: 'Invites wait here until you accept or decline them.'}),
    },
];
