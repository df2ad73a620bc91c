import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import Banner from '@components/banner';
import {useSession} from '@context/session';
import {selectRecoveryStep} from '@encryption/recovery/recovery_step';

type Props = {
    onSetUp: () => void;
};

/** Says what signing out would lose, unless a recovery key opens this device's backup. */
export default function SignOutWarning({onSetUp}: Props) {
    const intl = useIntl();
    const {store} = useSession();
    const step = useStore(store, selectRecoveryStep);
    const isKeyMissing = useStore(store, ({trust}) => trust?.recovery === 'missing');
    if (step === 'change') {
        return null;
    }

    const message = isKeyMissing ?
            intl.formatMessage({id: 'sign_out_warning.no_recovery_key', defaultMessage: "You have no recovery key. If this is your last verified device, you'll lose your encrypted messages for good."}) :
            intl.formatMessage({id: 'sign_out_warning.no_backup', defaultMessage: "This device isn't backing up your messages. You'll lose any that only it can read."});
    const setUpAction = {label: intl.formatMessage({id: 'sign_out_warning.set_up', defaultMessage: 'Set up'}), onPress: onSetUp};
    return (
        <Banner
            tone='error'
            message={message}
            action={step === 'set_up' ? setUpAction : undefined}
        />
    );
}
