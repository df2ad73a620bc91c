import {useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';

import ListRow from '@admin/components/list_row';
import RoomStatusTags from '@admin/components/room_status_tags';
import SearchList, {type SearchListProps} from '@admin/components/search_list';
import {formatRoomTitle} from '@admin/utils/names';
import {JOIN_RULE_MESSAGES} from '@i18n/room_messages';
import {formatMemberCount} from '@i18n/room_text';

import type {AdminRoom} from '@chancery/protocol/admin_api';
import type {MainNavigation} from '@typings/navigation';

type Props = Pick<SearchListProps<AdminRoom>, 'fetchPage' | 'queryKey'> & {emptyDescription: string};

export default function RoomSearchList({emptyDescription, ...props}: Props) {
    const intl = useIntl();
    const navigation = useNavigation<MainNavigation>();

    return (
        <SearchList
            {...props}
            searchLabel={intl.formatMessage({id: 'admin.rooms.search', defaultMessage: 'Search by name or room ID'})}
            emptyState={{
                icon: 'forum-outline',
                title: intl.formatMessage({id: 'admin.rooms.empty.title', defaultMessage: 'No rooms'}),
                description: emptyDescription,
            }}
            getItemKey={(room) => room.roomId}
            renderItem={(room) => (
                <ListRow
                    title={formatRoomTitle(intl, room)}
                    subtitle={intl.formatMessage({id: 'admin.rooms.summary', defaultMessage: '{access} · {members}'}, {
                        access: intl.formatMessage(JOIN_RULE_MESSAGES[room.joinRule]),
                        members: formatMemberCount(intl, room.joinedCount),
                    })}
                    tags={<RoomStatusTags room={room} />}
                    onPress={() => navigation.navigate('AdminRoom', {roomId: room.roomId})}
                />
            )}
        />
    );
}
