import {useState} from 'react';
import {useIntl} from 'react-intl';

import {signOutUserDevice} from '@admin/actions/users';
import {useAdminChange} from '@admin/hooks/admin_change';
import {formatTimestamp} from '@admin/utils/timestamps';
import {MAX_DISPLAY_NAME_LENGTH} from '@chancery/protocol/limits';
import Card from '@components/card';
import ConfirmationDialog from '@components/confirmation_dialog';
import IconButton from '@components/icon_button';
import OptionRow from '@components/option_row';
import {useSession} from '@context/session';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {sanitizeLabel} from '@utils/untrusted_text';

import HistoryLossWarning from './history_loss_warning';

import type {AdminUserDetails} from '@chancery/protocol/admin_api';

type Device = AdminUserDetails['devices'][number];

function getDeviceName({deviceId, displayName}: Device): string {
    return sanitizeLabel(displayName, MAX_DISPLAY_NAME_LENGTH) ?? deviceId;
}

export default function DevicesCard({user: {userId, devices, hasRecoveryKey}}: {user: AdminUserDetails}) {
    const intl = useIntl();
    const session = useSession();
    const applyChange = useAdminChange();
    const [selectedDevice, setSelectedDevice] = useState<Device>();

    return (
        <>
            <Card title={intl.formatMessage({id: 'admin.devices.title', defaultMessage: 'Devices'})}>
                {devices.length === 0 && <OptionRow label={intl.formatMessage({id: 'admin.devices.empty', defaultMessage: 'Not signed in on any device'})} />}
                {devices.map((device) => (
                    <OptionRow
                        key={device.deviceId}
                        label={getDeviceName(device)}
                        description={intl.formatMessage(
                            {id: 'admin.devices.last_seen', defaultMessage: 'Last active {time} from {address}'},
                            {time: formatTimestamp(intl, device.lastSeenTs), address: device.lastSeenIp},
                        )}
                        trailing={(
                            <IconButton
                                icon='logout'
                                variant='muted'
                                label={intl.formatMessage({id: 'admin.devices.sign_out', defaultMessage: 'Sign out {name}'}, {name: getDeviceName(device)})}
                                onPress={() => setSelectedDevice(device)}
                            />
                        )}
                    />
                ))}
            </Card>
            {selectedDevice && (
                <ConfirmationDialog
                    title={intl.formatMessage({id: 'admin.devices.sign_out.title', defaultMessage: 'Sign out {name}?'}, {name: getDeviceName(selectedDevice)})}
                    message={intl.formatMessage({id: 'admin.devices.sign_out.message', defaultMessage: 'The device loses access at once, and erases its messages and keys the next time it connects.'})}
                    confirmLabel={intl.formatMessage(COMMON_MESSAGES.signOut)}
                    isDestructive={true}
                    onConfirm={() => applyChange(signOutUserDevice(session, userId, selectedDevice.deviceId))}
                    onClose={() => setSelectedDevice(undefined)}
                >
                    {!hasRecoveryKey && devices.every(({deviceId}) => deviceId === selectedDevice.deviceId) && <HistoryLossWarning />}
                </ConfirmationDialog>
            )}
        </>
    );
}
