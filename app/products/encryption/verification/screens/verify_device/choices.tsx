import {useIntl} from 'react-intl';

import Banner from '@components/banner';
import Button from '@components/button';
import Card from '@components/card';
import OptionRow from '@components/option_row';
import PermissionDialog from '@components/permission_dialog';
import StepView from '@components/step_view';
import {useSession} from '@context/session';
import {requestDeviceVerification} from '@encryption/verification/actions';
import {VERIFICATION_MESSAGES} from '@encryption/verification/messages';
import {useAction} from '@hooks/action';
import {usePermission} from '@hooks/permission';

type Props = {
    hasOtherVerifiedDevices: boolean;
    onEnterRecoveryKey: () => void;
    onResetIdentity: () => void;
};

export default function Choices({hasOtherVerifiedDevices, onEnterRecoveryKey, onResetIdentity}: Props) {
    const intl = useIntl();
    const session = useSession();
    const camera = usePermission('camera');
    const {run, isPending, errorMessage} = useAction(requestDeviceVerification);
    const recoveryKeyLabel = intl.formatMessage(VERIFICATION_MESSAGES.enterRecoveryKey);

    const requestScan = async () => {
        if (await camera.requestPermission()) {
            await run(session, 'scan_code');
        }
    };

    const fallBackToRecoveryKey = () => {
        camera.refusal?.onClose();
        onEnterRecoveryKey();
    };

    return (
        <StepView
            icon='shield-lock-outline'
            title={intl.formatMessage({id: 'verify_device.choices.title', defaultMessage: "Confirm that it's you"})}
            description={hasOtherVerifiedDevices ?
                    intl.formatMessage({id: 'verify_device.choices.description', defaultMessage: 'To read your encrypted messages here, use a device where you are already signed in, or your recovery key.'}) :
                    intl.formatMessage({id: 'verify_device.choices.no_device', defaultMessage: 'You have no other verified device, so you need your recovery key to read your encrypted messages here.'})}
        >
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
            {hasOtherVerifiedDevices && (
                <Card>
                    <OptionRow
                        icon='qrcode-scan'
                        label={intl.formatMessage(VERIFICATION_MESSAGES.scanCode)}
                        description={intl.formatMessage({id: 'verify_device.scan.description', defaultMessage: "With this device's camera"})}
                        disabled={isPending}
                        onPress={requestScan}
                    />
                    <OptionRow
                        icon='qrcode'
                        label={intl.formatMessage(VERIFICATION_MESSAGES.showCode)}
                        description={intl.formatMessage({id: 'verify_device.show.description', defaultMessage: 'For your other device to scan'})}
                        disabled={isPending}
                        onPress={() => run(session, 'show_code')}
                    />
                    <OptionRow
                        icon='emoticon-outline'
                        label={intl.formatMessage(VERIFICATION_MESSAGES.compareEmoji)}
                        description={intl.formatMessage({id: 'verify_device.emoji.description', defaultMessage: 'If neither device has a camera'})}
                        disabled={isPending}
                        onPress={() => run(session, 'compare_emoji')}
                    />
                </Card>
            )}
            <Card>
                <OptionRow
                    icon='key-outline'
                    label={recoveryKeyLabel}
                    onPress={onEnterRecoveryKey}
                />
            </Card>
            <Button
                variant='link'
                size='compact'
                label={intl.formatMessage({id: 'verify_device.lost_everything', defaultMessage: 'Lost your devices and recovery key?'})}
                onPress={onResetIdentity}
            />
            {camera.refusal && (
                <PermissionDialog {...camera.refusal}>
                    <Button
                        variant='secondary'
                        icon='key-outline'
                        label={recoveryKeyLabel}
                        onPress={fallBackToRecoveryKey}
                    />
                </PermissionDialog>
            )}
        </StepView>
    );
}
