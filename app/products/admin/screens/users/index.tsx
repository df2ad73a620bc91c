import {useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';

import {fetchUsers} from '@admin/actions/users';
import ListRow from '@admin/components/list_row';
import SearchList from '@admin/components/search_list';
import UserTags from '@admin/components/user_tags';
import {ADMIN_MESSAGES} from '@admin/messages';
import {getPersonName} from '@admin/utils/names';
import Button from '@components/button';
import {useSession} from '@context/session';

import type {MainNavigation} from '@typings/navigation';

export default function UsersTab() {
    const intl = useIntl();
    const session = useSession();
    const navigation = useNavigation<MainNavigation>();

    return (
        <SearchList
            queryKey={['users']}
            searchLabel={intl.formatMessage({id: 'admin.users.search', defaultMessage: 'Search users'})}
            emptyState={{
                icon: 'account-multiple-outline',
                title: intl.formatMessage({id: 'admin.users.empty.title', defaultMessage: 'No users'}),
                description: intl.formatMessage({id: 'admin.users.empty.description', defaultMessage: 'Create an account with New user.'}),
            }}
            fetchPage={(query) => fetchUsers(session, query)}
            getItemKey={(user) => user.userId}
            renderItem={(user) => (
                <ListRow
                    title={getPersonName(user)}
                    subtitle={user.userId}
                    avatarUrl={user.avatarUrl}
                    tags={<UserTags user={user} />}
                    onPress={() => navigation.navigate('AdminUser', {userId: user.userId})}
                />
            )}
            renderAction={() => (
                <Button
                    size='compact'
                    icon='plus'
                    label={intl.formatMessage(ADMIN_MESSAGES.newUser)}
                    onPress={() => navigation.navigate('AdminNewUser')}
                />
            )}
        />
    );
}
