import {useIntl} from 'react-intl';

import PersonTag from '@components/person_tag';
import Tag from '@components/tag';

import type {AdminUser} from '@chancery/protocol/admin_api';

export default function UserTags({user: {userId, isAdmin, status}}: {user: AdminUser}) {
    const intl = useIntl();
    return (
        <>
            {isAdmin && <Tag label={intl.formatMessage({id: 'admin.user.admin', defaultMessage: 'Admin'})} />}
            <PersonTag userId={userId} />
            {status === 'locked' && <Tag label={intl.formatMessage({id: 'admin.user.locked', defaultMessage: 'Locked'})} />}
            {status === 'deactivated' && <Tag label={intl.formatMessage({id: 'admin.user.deactivated', defaultMessage: 'Deactivated'})} />}
        </>
    );
}
