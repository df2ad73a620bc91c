import {useIntl} from 'react-intl';

import ConfirmedRow from '@admin/components/confirmed_row';
import {getPersonName} from '@admin/utils/names';
import Card from '@components/card';
import {useSession} from '@context/session';

import {listAccessCommands} from './access_commands';
import ResetLoginRow from './reset_login_row';

import type {AdminUserDetails} from '@chancery/protocol/admin_api';

export default function AccessCard({user}: {user: AdminUserDetails}) {
    const intl = useIntl();
    const session = useSession();

    return (
        <Card title={intl.formatMessage({id: 'admin.user.access', defaultMessage: 'Access'})}>
            {user.status !== 'deactivated' && <ResetLoginRow user={user} />}
            {listAccessCommands(user).map(({icon, isDestructive, messages, run}) => (
                <ConfirmedRow
                    key={messages.label.id}
                    icon={icon}
                    label={intl.formatMessage(messages.label)}
                    title={intl.formatMessage(messages.title, {name: getPersonName(user)})}
                    message={intl.formatMessage(messages.message)}
                    confirmLabel={intl.formatMessage(messages.confirm)}
                    isDestructive={isDestructive}
                    onConfirm={() => run(session, user.userId)}
                />
            ))}
        </Card>
    );
}
