import {useNavigation} from '@react-navigation/native';
import {defineMessages, useIntl} from 'react-intl';

import UserTags from '@admin/components/user_tags';
import {ADMIN_MESSAGES} from '@admin/messages';
import {getPersonName} from '@admin/utils/names';
import {formatTimestamp} from '@admin/utils/timestamps';
import Avatar from '@components/avatar';
import Banner from '@components/banner';
import Card from '@components/card';
import FormScrollView from '@components/form_scroll_view';
import Hero, {HERO_AVATAR_SIZE} from '@components/hero';
import LinkRow from '@components/link_row';
import OptionRow from '@components/option_row';

import AccessCard from './access_card';
import DevicesCard from './devices_card';

import type {AdminUserDetails} from '@chancery/protocol/admin_api';
import type {MainNavigation} from '@typings/navigation';

const SIGN_IN_METHODS = defineMessages<AdminUserDetails['signInMethod']>({
    code: {id: 'admin.user.method.code', defaultMessage: 'Signs in with e-mailed codes'},
    password: {id: 'admin.user.method.password', defaultMessage: 'Signs in with a password'},
    provider: {id: 'admin.user.method.provider', defaultMessage: 'Signs in with a work account'},
});

export default function UserOverview({user}: {user: AdminUserDetails}) {
    const intl = useIntl();
    const navigation = useNavigation<MainNavigation>();
    const name = getPersonName(user);

    return (
        <FormScrollView>
            <Hero
                avatar={(
                    <Avatar
                        name={name}
                        avatarUrl={user.avatarUrl ?? undefined}
                        size={HERO_AVATAR_SIZE}
                    />
                )}
                title={name}
                description={user.userId}
            >
                <UserTags user={user} />
            </Hero>
            {user.status === 'locked' && (
                <Banner message={intl.formatMessage({id: 'admin.user.locked.note', defaultMessage: 'This account is disabled in your directory. Enable it there to give back its access, devices and rooms.'})} />
            )}
            <Card>
                {user.email !== null && (
                    <OptionRow
                        icon='email-outline'
                        label={intl.formatMessage(ADMIN_MESSAGES.email)}
                        description={user.email}
                    />
                )}
                <OptionRow
                    icon='login'
                    label={intl.formatMessage(SIGN_IN_METHODS[user.signInMethod])}
                    description={intl.formatMessage({id: 'admin.user.created', defaultMessage: 'Created {time}'}, {time: formatTimestamp(intl, user.createdTs)})}
                />
                <LinkRow
                    icon='forum-outline'
                    label={intl.formatMessage(ADMIN_MESSAGES.rooms)}
                    onPress={() => navigation.navigate('AdminUserRooms', {userId: user.userId})}
                />
            </Card>
            <AccessCard user={user} />
            <DevicesCard user={user} />
        </FormScrollView>
    );
}
