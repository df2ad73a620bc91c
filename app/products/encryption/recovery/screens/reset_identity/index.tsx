import {useIntl} from 'react-intl';

import Banner from '@components/banner';
import Button from '@components/button';
import Card from '@components/card';
import OptionRow from '@components/option_row';
import ScreenFrame from '@components/screen_frame';
import StepView from '@components/step_view';
import {useSession} from '@context/session';
import {resetIdentity} from '@encryption/recovery/actions';
import {RECOVERY_MESSAGES} from '@encryption/recovery/messages';
import {useAction} from '@hooks/action';

import type {MainScreenProps} from '@typings/navigation';

export default function ResetIdentity({navigation}: MainScreenProps<'ResetIdentity'>) {
    const intl = useIntl();
    const session = useSession();
    const {run, isPending, errorMessage} = useAction(resetIdentity);

    const confirmReset = async () => {
        const {error} = await run(session);
        if (!error && navigation.isFocused()) {
            navigation.replace('SetUpRecoveryKey');
        }
    };

    return (
        <ScreenFrame
            title={intl.formatMessage(RECOVERY_MESSAGES.resetIdentity)}
            testID='reset_identity.screen'
        >
            <StepView
                icon='alert-outline'
                tone='error'
                title={intl.formatMessage({id: 'reset_identity.title', defaultMessage: "This can't be undone"})}
                description={intl.formatMessage({id: 'reset_identity.description', defaultMessage: 'Reset only if you have lost your recovery key and all your verified devices. You keep your account and rooms.'})}
            >
                <Card>
                    <OptionRow
                        icon='message-off-outline'
                        label={intl.formatMessage({id: 'reset_identity.cost.messages', defaultMessage: 'You lose your earlier encrypted messages.'})}
                    />
                    <OptionRow
                        icon='devices'
                        label={intl.formatMessage({id: 'reset_identity.cost.devices', defaultMessage: 'Your other devices must be verified again.'})}
                    />
                    <OptionRow
                        icon='account-alert-outline'
                        label={intl.formatMessage({id: 'reset_identity.cost.contacts', defaultMessage: 'Your contacts are told that your identity changed.'})}
                    />
                </Card>
                {errorMessage !== undefined && (
                    <Banner
                        tone='error'
                        message={errorMessage}
                    />
                )}
                <Button
                    variant='danger'
                    label={intl.formatMessage({id: 'reset_identity.submit', defaultMessage: 'Reset my identity'})}
                    isLoading={isPending}
                    onPress={confirmReset}
                />
            </StepView>
        </ScreenFrame>
    );
}
