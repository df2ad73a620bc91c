import {useIntl} from 'react-intl';

import Banner from '@components/banner';
import Dialog from '@components/dialog';
import {formatDeviceName} from '@encryption/sessions/device_name';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import type {OwnDevice} from '@encryption/sessions/actions';

type Props = {
    device: OwnDevice;

    /** True if neither a recovery key nor another verified device would remain. */
    losesHistory: boolean;
    onConfirm: () => void;
    onClose: () => void;
};

export default function SignOutDeviceDialog({device, losesHistory, onConfirm, onClose}: Props) {
    const intl = useIntl();
    return (
        <Dialog
            title={intl.formatMessage({id: 'sessions.sign_out.title', defaultMessage: 'Sign out {name}?'}, {name: formatDeviceName(intl, device.displayName)})}
            message={intl.formatMessage({id: 'sessions.sign_out.message', defaultMessage: 'It stops receiving messages at once. Chancery removes the ones it has the next time it goes online.'})}
            action={{variant: 'danger', label: intl.formatMessage(COMMON_MESSAGES.signOut), onPress: onConfirm}}
            onClose={onClose}
        >
            {losesHistory && (
                <Banner
                    tone='error'
                    message={intl.formatMessage({id: 'sessions.sign_out.last_verified', defaultMessage: 'This is your only verified device and you have no recovery key. You will lose your encrypted messages for good.'})}
                />
            )}
        </Dialog>
    );
}
