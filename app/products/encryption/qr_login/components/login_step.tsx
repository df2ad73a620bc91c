import {useIntl} from 'react-intl';

import Button from '@components/button';
import QrCode from '@components/qr_code';
import Spinner from '@components/spinner';
import StepView from '@components/step_view';
import Text from '@components/text';
import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import ApprovalForm from './approval_form';

import type {QrLoginStep} from '../types';

type Props = {
    step: QrLoginStep;

    /** Says where the other device's scanner is. */
    scannerDirections: string;
    onCancel: () => void;
};

const useStyles = createStylesHook((theme) => ({
    checkCode: {
        alignSelf: 'center',
        paddingHorizontal: 40,
        paddingVertical: 20,
        borderRadius: RADIUS.card,
        backgroundColor: theme.fill,
        letterSpacing: 4,
        overflow: 'hidden',
    },
}));

export default function LoginStep({step, scannerDirections, onCancel}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const cancelButton = (
        <Button
            variant='secondary'
            label={intl.formatMessage(COMMON_MESSAGES.cancel)}
            onPress={onCancel}
        />
    );

    switch (step.name) {
        case 'connecting':
            return (
                <StepView
                    title={intl.formatMessage({id: 'qr_login.connecting.title', defaultMessage: 'Connecting securely'})}
                    description={intl.formatMessage({id: 'qr_login.connecting.description', defaultMessage: 'Keep Chancery open on both devices.'})}
                >
                    <Spinner size='large' />
                    {cancelButton}
                </StepView>
            );
        case 'show_code':
            return (
                <StepView
                    title={intl.formatMessage({id: 'qr_login.show_code.title', defaultMessage: 'Scan this with your other device'})}
                    description={scannerDirections}
                >
                    <QrCode code={step.code} />
                    {cancelButton}
                </StepView>
            );
        case 'show_check_code':
            return (
                <StepView
                    title={intl.formatMessage({id: 'qr_login.check_code.title', defaultMessage: 'Enter this number on your other device'})}
                    description={intl.formatMessage({id: 'qr_login.check_code.description', defaultMessage: 'It proves that nobody else is between your two devices.'})}
                >
                    <Text
                        variant='display'
                        color='headerText'
                        style={styles.checkCode}
                        testID='qr_login.check_code'
                    >
                        {step.checkCode}
                    </Text>
                    {cancelButton}
                </StepView>
            );
        case 'confirm_account':
            return (
                <StepView
                    icon='account-check-outline'
                    title={intl.formatMessage({id: 'qr_login.confirm_account.title', defaultMessage: 'Is this your account?'})}
                    description={step.userId}
                >
                    <Button
                        label={intl.formatMessage({id: 'qr_login.confirm_account.submit', defaultMessage: 'Yes, sign in'})}
                        onPress={step.confirm}
                    />
                    {cancelButton}
                </StepView>
            );
        case 'approval':
            return (
                <ApprovalForm
                    deviceName={step.deviceName}
                    onApprove={step.approve}
                >
                    {cancelButton}
                </ApprovalForm>
            );
    }
}
