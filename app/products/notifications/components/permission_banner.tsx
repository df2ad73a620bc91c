import {useEffect, useState} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import Banner from '@components/banner';
import PermissionDialog from '@components/permission_dialog';
import {EXPLANATIONS_BY_STATUS} from '@components/permission_dialog/messages';
import {useDependencies} from '@context/dependencies';
import {useIsForeground} from '@hooks/foreground';
import {usePermission} from '@hooks/permission';
import {logWarning} from '@utils/log';

import type {NotificationPermissionStatus} from '@typings/platform/permissions';

const MESSAGES_BY_STATUS = {
    unavailable: EXPLANATIONS_BY_STATUS.unavailable.notifications,
    ...defineMessages<'denied' | 'requestable'>({
        denied: {id: 'notifications.permission.denied', defaultMessage: 'Notifications are blocked, so you may miss messages and calls.'},
        requestable: {id: 'notifications.permission.requestable', defaultMessage: 'Notifications are off, so you may miss messages and calls.'},
    }),
};

/** Shows while the system does not allow notifications. It checks again when the person returns from the system settings. */
export default function PermissionBanner() {
    const intl = useIntl();
    const {permissions} = useDependencies();
    const isForeground = useIsForeground();
    const {requestPermission, refusal, isGranted} = usePermission('notifications');
    const [status, setStatus] = useState<NotificationPermissionStatus>('granted');
    const hasRefusal = refusal !== undefined;

    useEffect(() => {
        permissions.checkNotifications().then(setStatus, (error: unknown) => logWarning('Reading the permission failed', error));
    }, [permissions, isForeground, isGranted, hasRefusal]);

    if (status === 'granted') {
        return null;
    }

    const label = intl.formatMessage({id: 'notifications.permission.turn_on', defaultMessage: 'Turn on'});
    return (
        <>
            <Banner
                tone={status === 'denied' ? 'error' : 'info'}
                icon='bell-off-outline'
                message={intl.formatMessage(MESSAGES_BY_STATUS[status])}
                action={status === 'unavailable' ? undefined : {label, onPress: () => void requestPermission()}}
                testID='notifications.permission_banner'
            />
            {refusal && <PermissionDialog {...refusal} />}
        </>
    );
}
