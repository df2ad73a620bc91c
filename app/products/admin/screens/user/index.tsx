import {useIntl} from 'react-intl';

import {fetchUser} from '@admin/actions/users';
import AdminFrame from '@admin/components/admin_frame';
import AdminResource from '@admin/components/admin_resource';
import {ADMIN_MESSAGES} from '@admin/messages';
import {useSession} from '@context/session';

import UserOverview from './overview';

import type {MainScreenProps} from '@typings/navigation';

export default function AdminUser({route: {params: {userId}}}: MainScreenProps<'AdminUser'>) {
    const intl = useIntl();
    const session = useSession();

    return (
        <AdminFrame
            title={intl.formatMessage({id: 'admin.user.title', defaultMessage: 'User'})}
            subtitle={intl.formatMessage(ADMIN_MESSAGES.title)}
            testID='admin_user.screen'
        >
            <AdminResource
                queryKey={['user', userId]}
                fetchData={() => fetchUser(session, userId)}
            >
                {(user) => <UserOverview user={user} />}
            </AdminResource>
        </AdminFrame>
    );
}
