import {useIntl} from 'react-intl';

import {fetchUserRooms} from '@admin/actions/users';
import AdminFrame from '@admin/components/admin_frame';
import {ADMIN_MESSAGES} from '@admin/messages';
import RoomSearchList from '@admin/screens/rooms';
import {useSession} from '@context/session';

import type {MainScreenProps} from '@typings/navigation';

export default function AdminUserRooms({route: {params: {userId}}}: MainScreenProps<'AdminUserRooms'>) {
    const intl = useIntl();
    const session = useSession();

    return (
        <AdminFrame
            title={intl.formatMessage(ADMIN_MESSAGES.rooms)}
            subtitle={userId}
            testID='admin_user_rooms.screen'
        >
            <RoomSearchList
                queryKey={['user_rooms', userId]}
                emptyDescription={intl.formatMessage({id: 'admin.user_rooms.empty', defaultMessage: "This person hasn't joined any room and has no invitations."})}
                fetchPage={(query) => fetchUserRooms(session, userId, query)}
            />
        </AdminFrame>
    );
}
