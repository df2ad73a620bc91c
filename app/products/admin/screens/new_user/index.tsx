import {useIntl} from 'react-intl';

import {fetchSignInMethods} from '@admin/actions/users';
import AdminFrame from '@admin/components/admin_frame';
import AdminResource from '@admin/components/admin_resource';
import {ADMIN_MESSAGES} from '@admin/messages';
import EmptyState from '@components/empty_state';
import {useSession} from '@context/session';

import NewUserForm from './new_user_form';

export default function AdminNewUser() {
    const intl = useIntl();
    const session = useSession();

    return (
        <AdminFrame
            title={intl.formatMessage(ADMIN_MESSAGES.newUser)}
            subtitle={intl.formatMessage(ADMIN_MESSAGES.title)}
            hasBottomBar={true}
            testID='admin_new_user.screen'
        >
            <AdminResource
                queryKey={['sign_in_methods']}
                fetchData={() => fetchSignInMethods(session)}
            >
                {(methods) => (methods.code || methods.password ? <NewUserForm methods={methods} /> : (
                    <EmptyState
                        icon='account-key-outline'
                        title={intl.formatMessage({id: 'admin.new_user.provider_only.title', defaultMessage: 'Accounts come from your sign-in service'})}
                        description={intl.formatMessage({id: 'admin.new_user.provider_only.description', defaultMessage: 'Add the person there. Their account appears here when they first sign in.'})}
                    />
                ))}
            </AdminResource>
        </AdminFrame>
    );
}
