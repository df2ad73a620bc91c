import {defineMessages} from 'react-intl';

import type {NotificationKind} from '@typings/platform/notifications';

export const KIND_LABELS = defineMessages<NotificationKind>({
    message: {id: 'notifications.kind.message', defaultMessage: 'Messages'},
    mention: {id: 'notifications.kind.mention', defaultMessage: 'Mentions'},
    invite: {id: 'notifications.kind.invite', defaultMessage: 'Invitations'},
    ring: {id: 'notifications.kind.ring', defaultMessage: 'Incoming calls'},
});
