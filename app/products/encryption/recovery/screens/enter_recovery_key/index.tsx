import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import Button from '@components/button';
import ScreenFrame from '@components/screen_frame';
import StepView from '@components/step_view';
import TextField from '@components/text_field';
import {useSession} from '@context/session';
import {verifyWithRecoveryKey} from '@encryption/recovery/actions';
import {RECOVERY_MESSAGES} from '@encryption/recovery/messages';
import {useSingleFieldForm} from '@hooks/single_field_form';

import type {MainScreenProps} from '@typings/navigation';

export default function EnterRecoveryKey({navigation}: MainScreenProps<'EnterRecoveryKey'>) {
    const intl = useIntl();
    const session = useSession();
    const hasIdentityKeys = useStore(session.store, (state) => state.trust?.hasIdentityKeys);
    const {fieldProps, submitForm, isPending, errorMessage} = useSingleFieldForm({
        action: (recoveryKey) => verifyWithRecoveryKey(session, recoveryKey),
        onSuccess: () => {
            if (navigation.isFocused()) {
                navigation.goBack();
            }
        },
    });

    return (
        <ScreenFrame
            title={intl.formatMessage(RECOVERY_MESSAGES.recoveryKey)}
            testID='enter_recovery_key.screen'
        >
            <StepView
                icon='key-outline'
                title={intl.formatMessage({id: 'enter_recovery_key.title', defaultMessage: 'Enter your recovery key'})}
                description={intl.formatMessage({id: 'enter_recovery_key.description', defaultMessage: 'It proves that this device is yours and unlocks your earlier messages.'})}
            >
                <TextField
                    label={intl.formatMessage(RECOVERY_MESSAGES.recoveryKey)}
                    hint={intl.formatMessage({id: 'enter_recovery_key.hint', defaultMessage: "48 letters and digits. Spaces don't matter."})}
                    error={errorMessage}
                    {...fieldProps}
                    readOnly={isPending}
                    autoCapitalize='none'
                    autoComplete='off'
                    autoCorrect={false}
                    autoFocus={true}
                    enterKeyHint='go'
                    spellCheck={false}
                />
                <Button
                    label={intl.formatMessage({id: 'enter_recovery_key.submit', defaultMessage: 'Unlock messages'})}
                    isLoading={isPending}
                    onPress={submitForm}
                />
                <Button
                    variant='link'
                    label={intl.formatMessage({id: 'enter_recovery_key.lost', defaultMessage: "I've lost my recovery key"})}
                    disabled={isPending}
                    onPress={() => navigation.replace(hasIdentityKeys ? 'SetUpRecoveryKey' : 'ResetIdentity')}
                />
            </StepView>
        </ScreenFrame>
    );
}
