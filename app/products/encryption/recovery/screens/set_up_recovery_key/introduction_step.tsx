import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import Banner from '@components/banner';
import Button from '@components/button';
import StepView from '@components/step_view';
import {useSession} from '@context/session';
import {generateRecoveryKey} from '@encryption/recovery/actions';
import {RECOVERY_MESSAGES} from '@encryption/recovery/messages';
import {useAction} from '@hooks/action';

type Props = {
    onGenerated: (recoveryKey: string) => void;
};

export default function IntroductionStep({onGenerated}: Props) {
    const intl = useIntl();
    const session = useSession();
    const hasRecoveryKey = useStore(session.store, ({trust}) => trust !== undefined && trust.recovery !== 'missing');
    const isBackupLocked = useStore(session.store, ({backup}) => backup?.status === 'key_required');
    const {run, isPending, errorMessage} = useAction(generateRecoveryKey);

    const generateKey = async () => {
        const {data} = await run(session);
        if (data !== undefined) {
            onGenerated(data);
        }
    };

    return (
        <StepView
            icon='key-outline'
            title={intl.formatMessage(hasRecoveryKey ? RECOVERY_MESSAGES.changeKey : RECOVERY_MESSAGES.setUpKey)}
            description={intl.formatMessage({id: 'set_up_recovery_key.description', defaultMessage: 'If you lose all your devices, only your recovery key can bring your messages back. Not even your administrator can.'})}
        >
            {hasRecoveryKey && (
                <Banner message={intl.formatMessage({id: 'set_up_recovery_key.replaces_key', defaultMessage: 'Your current recovery key stops working once you finish.'})} />
            )}
            {isBackupLocked && (
                <Banner
                    tone='error'
                    message={intl.formatMessage({id: 'set_up_recovery_key.replaces_backup', defaultMessage: "This device can't open your message backup, so it would start a new one and you could lose earlier messages. If another device shows them, do this there."})}
                />
            )}
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
            <Button
                label={intl.formatMessage({id: 'set_up_recovery_key.generate', defaultMessage: 'Create recovery key'})}
                isLoading={isPending}
                onPress={generateKey}
            />
        </StepView>
    );
}
