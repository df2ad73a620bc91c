import {useIntl} from 'react-intl';

import {fetchRoom} from '@admin/actions/rooms';
import AdminFrame from '@admin/components/admin_frame';
import AdminResource from '@admin/components/admin_resource';
import {ADMIN_MESSAGES} from '@admin/messages';
import {useSession} from '@context/session';

import RoomOverview from './overview';

import type {MainScreenProps} from '@typings/navigation';

export default function AdminRoom({route: {params: {roomId}}}: MainScreenProps<'AdminRoom'>) {
    const intl = useIntl();
    const session = useSession();

    return (
        <AdminFrame
            title={intl.formatMessage({id: 'admin.room.title', defaultMessage: 'Room'})}
            subtitle={intl.formatMessage(ADMIN_MESSAGES.title)}
            testID='admin_room.screen'
        >
            <AdminResource
                queryKey={['room', roomId]}
                fetchData={() => fetchRoom(session, roomId)}
            >
                {(room) => <RoomOverview room={room} />}
            </AdminResource>
        </AdminFrame>
    );
}
