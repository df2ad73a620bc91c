import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';

import Banner from '@components/banner';
import Button from '@components/button';
import QrScanner from '@components/qr_scanner';
import StepView from '@components/step_view';
import {VERIFICATION_MESSAGES} from '@encryption/verification/messages';
import {ERROR_MESSAGES} from '@i18n/error_messages';

import LoginStep from './login_step';
import {useQrLoginState, type RunQrLogin} from './qr_login_state';

type Props = {
    title: string;

    /** Says how to start on the other device. */
    directions: string;
    runLogin: RunQrLogin;

    /** Shown after success. */
    children: ReactNode;
};

/** The steps of a QR login on either device. */
export default function QrLoginFlow({title, directions, runLogin, children}: Props) {
    const intl = useIntl();
    const {state, startLogin, cancelLogin} = useQrLoginState(runLogin);
    const [isScanning, setIsScanning] = useState(false);

    const startAttempt = async (scannedCode?: number[]) => {
        setIsScanning(false);
        await startLogin(scannedCode);
    };

    if (state.name === 'done') {
        return children;
    }
    if (state.name !== 'idle') {
        return (
            <LoginStep
                step={state}
                scannerDirections={intl.formatMessage({id: 'qr_login.directions.scan', defaultMessage: '{directions} Then choose "Scan a QR code".'}, {directions})}
                onCancel={cancelLogin}
            />
        );
    }

    const showCodeButton = (
        <Button
            variant='secondary'
            icon='qrcode'
            label={intl.formatMessage(VERIFICATION_MESSAGES.showCode)}
            onPress={startAttempt}
        />
    );
    return (
        <StepView
            icon='cellphone-link'
            title={title}
            description={intl.formatMessage({id: 'qr_login.directions.either', defaultMessage: '{directions} One device shows a code and the other scans it.'}, {directions})}
        >
            {state.errorCode && (
                <Banner
                    tone='error'
                    message={intl.formatMessage(ERROR_MESSAGES[state.errorCode])}
                />
            )}
            <Button
                icon='qrcode-scan'
                label={intl.formatMessage(VERIFICATION_MESSAGES.scanCode)}
                onPress={() => setIsScanning(true)}
            />
            {showCodeButton}
            {isScanning && (
                <QrScanner
                    instruction={intl.formatMessage({id: 'qr_login.directions.show', defaultMessage: '{directions} Then choose "Show a QR code".'}, {directions})}
                    onScan={startAttempt}
                    onClose={() => setIsScanning(false)}
                >
                    {showCodeButton}
                </QrScanner>
            )}
        </StepView>
    );
}
