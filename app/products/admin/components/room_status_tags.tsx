import {useIntl} from 'react-intl';

import Tag from '@components/tag';
import {TAG_MESSAGES} from '@i18n/tag_messages';

import type {AdminRoom} from '@chancery/protocol/admin_api';

export default function RoomStatusTags({room: {externalCount, isEncrypted, isShutDown}}: {room: AdminRoom}) {
    const intl = useIntl();
    return (
        <>
            {externalCount > 0 && <Tag label={intl.formatMessage(TAG_MESSAGES.external)} />}
            {!isEncrypted && <Tag label={intl.formatMessage({id: 'admin.room.unencrypted', defaultMessage: 'Not encrypted'})} />}
            {isShutDown && <Tag label={intl.formatMessage({id: 'admin.room.shut_down', defaultMessage: 'Shut down'})} />}
        </>
    );
}
