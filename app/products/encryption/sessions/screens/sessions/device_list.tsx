import {useState} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import Banner from '@components/banner';
import Card from '@components/card';
import FormScrollView from '@components/form_scroll_view';
import OptionRow from '@components/option_row';
import Text from '@components/text';
import {useSession} from '@context/session';
import {signOutDevice, type OwnDevice} from '@encryption/sessions/actions';
import {SESSION_MESSAGES} from '@encryption/sessions/messages';
import {requestDeviceVerification} from '@encryption/verification/actions';
import {useAction} from '@hooks/action';

import DeviceRow from './device_row';
import SignOutDeviceDialog from './sign_out_device_dialog';

type Props = {
    devices: OwnDevice[];
    onVerifyThisDevice: () => void;
    onChange: () => void;
};

export default function DeviceList({devices, onVerifyThisDevice, onChange}: Props) {
    const intl = useIntl();
    const session = useSession();
    const trust = useStore(session.store, (state) => state.trust);
    const [selectedDevice, setSelectedDevice] = useState<OwnDevice>();
    const [targetDeviceId, setTargetDeviceId] = useState<string>();
    const verifyAction = useAction(requestDeviceVerification);
    const signOutAction = useAction(signOutDevice);
    const errorMessage = verifyAction.errorMessage ?? signOutAction.errorMessage;
    const currentDevice = devices.find(({deviceId}) => deviceId === session.account.deviceId);
    const otherDevices = devices.filter((device) => device !== currentDevice);
    const verifiedCount = devices.filter((device) => device.trust === 'verified').length;

    const verifyDevice = async ({deviceId}: OwnDevice) => {
        setTargetDeviceId(deviceId);
        await verifyAction.run(session, 'any', deviceId);
    };

    const confirmSignOut = async ({deviceId}: OwnDevice) => {
        setSelectedDevice(undefined);
        setTargetDeviceId(deviceId);
        await signOutAction.run(session, deviceId);
        onChange();
    };

    return (
        <FormScrollView>
            <Text color='secondaryText'>
                {intl.formatMessage({id: 'sessions.introduction', defaultMessage: "These devices are signed in to your account. Sign out any that you don't recognise or no longer use."})}
            </Text>
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
            {currentDevice && (
                <Card title={intl.formatMessage(SESSION_MESSAGES.thisDevice)}>
                    <DeviceRow
                        device={currentDevice}
                        onVerify={onVerifyThisDevice}
                    />
                </Card>
            )}
            <Card title={intl.formatMessage({id: 'sessions.other_devices', defaultMessage: 'Other devices'})}>
                {otherDevices.length === 0 && (
                    <OptionRow label={intl.formatMessage({id: 'sessions.no_other_devices', defaultMessage: 'You are not signed in anywhere else.'})} />
                )}
                {otherDevices.map((device) => (
                    <DeviceRow
                        key={device.deviceId}
                        device={device}
                        isVerifying={verifyAction.isPending && device.deviceId === targetDeviceId}
                        isSigningOut={signOutAction.isPending && device.deviceId === targetDeviceId}
                        onVerify={trust?.isVerified ? () => verifyDevice(device) : undefined}
                        onSignOut={() => setSelectedDevice(device)}
                    />
                ))}
            </Card>
            {selectedDevice && (
                <SignOutDeviceDialog
                    device={selectedDevice}
                    losesHistory={selectedDevice.trust === 'verified' && verifiedCount === 1 && trust?.recovery !== 'set_up'}
                    onConfirm={() => confirmSignOut(selectedDevice)}
                    onClose={() => setSelectedDevice(undefined)}
                />
            )}
        </FormScrollView>
    );
}
