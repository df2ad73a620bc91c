import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import Button from '@components/button';
import Dialog from '@components/dialog';
import QrCode from '@components/qr_code';
import QrScanner from '@components/qr_scanner';
import {useSession} from '@context/session';
import {answerVerification, scanVerificationCode} from '@encryption/verification/actions';
import {VERIFICATION_MESSAGES} from '@encryption/verification/messages';
import {useAction} from '@hooks/action';
import {useOpenScreen} from '@hooks/open_screen';

import type {VerificationStep} from '@chancery/crypto-engine/verification_messages';

type Props = {
    step: Extract<VerificationStep, {name: 'ready'}>;
    title: string;
    message: string;
    onClose: () => void;
};

const styles = StyleSheet.create({
    alternatives: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});

/** Shows this device's code if the other device can scan it, and otherwise the scanner. */
export default function CodeExchange({step: {code, canScan, canCompareEmoji}, ...dialogProps}: Props) {
    const intl = useIntl();
    const session = useSession();
    const openScreen = useOpenScreen();
    const isVerified = useStore(session.store, (state) => state.trust?.isVerified);
    const [isScanning, setIsScanning] = useState(false);
    const scanAction = useAction(scanVerificationCode);
    const emojiAction = canCompareEmoji ?
            {label: intl.formatMessage(VERIFICATION_MESSAGES.compareEmoji), onPress: () => answerVerification(session, 'compare_emoji')} :
        undefined;

    const openRecoveryKeyEntry = () => {
        dialogProps.onClose();
        openScreen('EnterRecoveryKey');
    };

    if (!code || isScanning) {
        return (
            <QrScanner
                instruction={intl.formatMessage(VERIFICATION_MESSAGES.scanInstruction)}
                errorMessage={scanAction.errorMessage}
                alternative={emojiAction}
                onScan={(scannedCode) => scanAction.run(session, scannedCode)}
                onClose={code ? () => setIsScanning(false) : dialogProps.onClose}
            >
                {!isVerified && (
                    <Button
                        variant='secondary'
                        label={intl.formatMessage(VERIFICATION_MESSAGES.enterRecoveryKey)}
                        onPress={openRecoveryKeyEntry}
                    />
                )}
                {emojiAction && (
                    <Button
                        {...emojiAction}
                        variant='secondary'
                    />
                )}
            </QrScanner>
        );
    }
    return (
        <Dialog {...dialogProps}>
            <QrCode code={code} />
            <View style={styles.alternatives}>
                {canScan && (
                    <Button
                        variant='link'
                        size='compact'
                        label={intl.formatMessage({id: 'verification.scan_instead', defaultMessage: 'Scan instead'})}
                        onPress={() => setIsScanning(true)}
                    />
                )}
                {emojiAction && (
                    <Button
                        {...emojiAction}
                        variant='link'
                        size='compact'
                    />
                )}
            </View>
        </Dialog>
    );
}
