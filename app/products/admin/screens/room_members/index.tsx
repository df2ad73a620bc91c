import {useState} from 'react';
import {useIntl} from 'react-intl';

import {fetchRoom, fetchRoomMembers} from '@admin/actions/rooms';
import AdminFrame from '@admin/components/admin_frame';
import SearchList from '@admin/components/search_list';
import {ADMIN_QUERY_KEY} from '@admin/hooks/admin_change';
import {formatRoomTitle} from '@admin/utils/names';
import {useSession} from '@context/session';
import {useRemoteQuery} from '@hooks/remote_query';
import {ROOM_MESSAGES} from '@i18n/room_messages';

import MemberDialog, {type MemberChange} from './member_dialog';
import MemberRow from './member_row';

import type {MainScreenProps} from '@typings/navigation';

export default function AdminRoomMembers({route: {params: {roomId}}}: MainScreenProps<'AdminRoomMembers'>) {
    const intl = useIntl();
    const session = useSession();
    const {data: room} = useRemoteQuery([ADMIN_QUERY_KEY, 'room', roomId], () => fetchRoom(session, roomId));
    const [change, setChange] = useState<MemberChange>();

    return (
        <AdminFrame
            title={intl.formatMessage(ROOM_MESSAGES.members)}
            subtitle={room && formatRoomTitle(intl, room)}
            testID='admin_room_members.screen'
        >
            <SearchList
                queryKey={['room_members', roomId]}
                searchLabel={intl.formatMessage({id: 'admin.members.search', defaultMessage: 'Search members'})}
                emptyState={{
                    icon: 'account-multiple-outline',
                    title: intl.formatMessage({id: 'admin.members.empty.title', defaultMessage: 'No members'}),
                    description: intl.formatMessage({id: 'admin.members.empty.description', defaultMessage: 'Everyone has left this room.'}),
                }}
                fetchPage={(query) => fetchRoomMembers(session, roomId, query)}
                getItemKey={(member) => member.userId}
                renderItem={(member) => (
                    <MemberRow
                        key={member.userId}
                        member={member}
                        onChange={setChange}
                    />
                )}
            />
            {change && (
                <MemberDialog
                    roomId={roomId}
                    change={change}
                    onClose={() => setChange(undefined)}
                />
            )}
        </AdminFrame>
    );
}
