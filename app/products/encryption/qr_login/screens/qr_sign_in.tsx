import {useIntl} from 'react-intl';

import Header from '@components/header';
import LoadingState from '@components/loading_state';
import {useRuntime} from '@context/runtime';
import {SIGN_IN_MESSAGES} from '@i18n/sign_in_messages';

import QrLoginFlow from '../components/qr_login_flow';
import {signInWithQrCode} from '../request_login';

type Props = {
    onBack: () => void;
};

export default function QrSignIn({onBack}: Props) {
    const intl = useIntl();
    const runtime = useRuntime();
    return (
        <>
            <Header
                title={intl.formatMessage(SIGN_IN_MESSAGES.useQrCode)}
                onBack={onBack}
            />
            <QrLoginFlow
                title={intl.formatMessage({id: 'qr_sign_in.title', defaultMessage: 'Use your other device'})}
                directions={intl.formatMessage({id: 'qr_sign_in.directions', defaultMessage: 'On your signed-in device, open Settings and choose "Add a device".'})}
                runLogin={(options) => signInWithQrCode(runtime, options)}
            >
                <LoadingState />
            </QrLoginFlow>
        </>
    );
}
