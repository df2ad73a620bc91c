import {useIntl} from 'react-intl';

import {isGuestUser} from '@chancery/protocol/guest_api';
import Tag from '@components/tag';
import {useSession} from '@context/session';
import {TAG_MESSAGES} from '@i18n/tag_messages';
import {isExternalUser} from '@utils/matrix_address';

type Props = {
    userId: string;
};

/** "External" for a person on another server, "Guest" for a guest of this one, and nothing for a colleague. */
export default function PersonTag({userId}: Props) {
    const intl = useIntl();
    const {account} = useSession();
    if (isExternalUser(userId, account.userId)) {
        return <Tag label={intl.formatMessage(TAG_MESSAGES.external)} />;
    }
    return isGuestUser(userId) && <Tag label={intl.formatMessage(TAG_MESSAGES.guest)} />;
}
