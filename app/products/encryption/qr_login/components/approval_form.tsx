import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {z} from 'zod';

import {CHECK_CODE_LENGTH, checkCodeSchema} from '@chancery/protocol/qr_login_api';
import Banner from '@components/banner';
import Button from '@components/button';
import FormTextField from '@components/form_text_field';
import StepView from '@components/step_view';
import {formatDeviceName} from '@encryption/sessions/device_name';

import type {ReactNode} from 'react';

type Props = {
    deviceName: string;
    onApprove: (checkCode: number) => void;
    children: ReactNode;
};

const formSchema = z.object({checkCode: checkCodeSchema});

export default function ApprovalForm({deviceName, onApprove, children}: Props) {
    const intl = useIntl();
    const {control, handleSubmit} = useForm({resolver: zodResolver(formSchema), defaultValues: {checkCode: ''}});
    const submitForm = handleSubmit(({checkCode}) => onApprove(Number(checkCode)));

    return (
        <StepView
            title={intl.formatMessage({id: 'qr_login.approval.title', defaultMessage: 'Approve this device?'})}
            description={intl.formatMessage({id: 'qr_login.approval.description', defaultMessage: '"{name}" will be able to read all your messages and write in your name.'}, {name: formatDeviceName(intl, deviceName)})}
        >
            <Banner
                icon='shield-alert-outline'
                message={intl.formatMessage({id: 'qr_login.approval.warning', defaultMessage: 'Approve only your own device, in front of you. Never enter a number that someone sent you or told you.'})}
            />
            <FormTextField
                control={control}
                name='checkCode'
                label={intl.formatMessage({id: 'qr_login.approval.label', defaultMessage: 'Number on the new device'})}
                invalidMessage={intl.formatMessage({id: 'qr_login.approval.invalid', defaultMessage: 'Enter the {length} digits that the new device shows.'}, {length: CHECK_CODE_LENGTH})}
                maxLength={CHECK_CODE_LENGTH}
                autoComplete='off'
                autoFocus={true}
                inputMode='numeric'
                onSubmitEditing={() => submitForm()}
            />
            <Button
                label={intl.formatMessage({id: 'qr_login.approval.submit', defaultMessage: 'Approve sign-in'})}
                onPress={submitForm}
            />
            {children}
        </StepView>
    );
}
