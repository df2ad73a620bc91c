import {useState} from 'react';
import {useIntl} from 'react-intl';

import Button from '@components/button';
import ScreenFrame from '@components/screen_frame';
import StepView from '@components/step_view';
import {RECOVERY_MESSAGES} from '@encryption/recovery/messages';

import IntroductionStep from './introduction_step';
import SaveKeyStep from './save_key_step';

import type {MainScreenProps} from '@typings/navigation';

type Step = {name: 'introduction' | 'done'} | {name: 'save'; recoveryKey: string};

export default function SetUpRecoveryKey({navigation}: MainScreenProps<'SetUpRecoveryKey'>) {
    const intl = useIntl();
    const [step, setStep] = useState<Step>({name: 'introduction'});

    return (
        <ScreenFrame
            title={intl.formatMessage(RECOVERY_MESSAGES.recoveryKey)}
            testID='set_up_recovery_key.screen'
        >
            {step.name === 'introduction' && <IntroductionStep onGenerated={(recoveryKey) => setStep({name: 'save', recoveryKey})} />}
            {step.name === 'save' && (
                <SaveKeyStep
                    recoveryKey={step.recoveryKey}
                    onSaved={() => setStep({name: 'done'})}
                />
            )}
            {step.name === 'done' && (
                <StepView
                    icon='shield-check-outline'
                    tone='success'
                    title={intl.formatMessage({id: 'set_up_recovery_key.done.title', defaultMessage: 'Your recovery key is ready'})}
                    description={intl.formatMessage({id: 'set_up_recovery_key.done.description', defaultMessage: 'Enter it on any new device to read your messages there.'})}
                >
                    <Button
                        label={intl.formatMessage({id: 'set_up_recovery_key.done.close', defaultMessage: 'Done'})}
                        onPress={() => navigation.goBack()}
                    />
                </StepView>
            )}
        </ScreenFrame>
    );
}
