import {useIntl} from 'react-intl';

import ExternalTag from '@components/external_tag';
import Tag from '@components/tag';

import type {AdminRoom} from '@chancery/protocol/admin_api';

export default function RoomStatusTags({room: {externalCount, isEncrypted, isShutDown}}: {room: AdminRoom}) {
    const intl = useIntl();
    return (
        <>
            {externalCount > 0 && <ExternalTag />}
            {!isEncrypted && <Tag label={intl.formatMessage({id: 'admin.room.unencrypted', defaultMessage: 'Not encrypted'})} />}
            {isShutDown && <Tag label={intl.formatMessage({id: 'admin.room.shut_down', defaultMessage: 'Shut down'})} />}
        </>
    );
}
