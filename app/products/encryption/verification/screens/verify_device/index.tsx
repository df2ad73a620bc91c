import {useIntl} from 'react-intl';

import Button from '@components/button';
import Header from '@components/header';
import StepView from '@components/step_view';

import type {MainScreenProps} from '@typings/navigation';

export default function VerifyDevice({navigation}: MainScreenProps<'VerifyDevice'>) {
    const intl = useIntl();
    return (
        <>
            <Header title={intl.formatMessage({id: 'verify_device.title', defaultMessage: 'Verify this device'})} />
            <StepView
                icon='shield-lock-outline'
                title={intl.formatMessage({id: 'verify_device.choices.title', defaultMessage: "Confirm that it's you"})}
                description={intl.formatMessage({id: 'verify_device.choices.description', defaultMessage: 'Until you do, this device cannot read your encrypted messages.'})}
            >
                <Button
                    variant='link'
                    label={intl.formatMessage({id: 'verify_device.skip', defaultMessage: 'Skip'})}
                    onPress={() => navigation.goBack()}
                />
            </StepView>
        </>
    );
}
