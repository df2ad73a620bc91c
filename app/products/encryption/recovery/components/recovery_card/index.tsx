import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';

import Card from '@components/card';
import Icon from '@components/icon';
import OptionRow from '@components/option_row';
import {useSession} from '@context/session';
import {RECOVERY_MESSAGES} from '@encryption/recovery/messages';
import {selectRecoveryStep, type RecoveryStep} from '@encryption/recovery/recovery_step';
import {useOpenScreen} from '@hooks/open_screen';

const LABELS = {enter: RECOVERY_MESSAGES.enterKey, set_up: RECOVERY_MESSAGES.setUpKey, change: RECOVERY_MESSAGES.changeKey};

const DESCRIPTIONS = defineMessages<RecoveryStep>({
    enter: {id: 'recovery_card.enter', defaultMessage: 'Unlock your message backup'},
    set_up: {id: 'recovery_card.set_up', defaultMessage: 'Keep your messages if you lose your devices'},
    change: {id: 'recovery_card.change', defaultMessage: 'Message backup is on'},
});

export default function RecoveryCard() {
    const intl = useIntl();
    const openScreen = useOpenScreen();
    const step = useStore(useSession().store, selectRecoveryStep);
    if (!step) {
        return null;
    }

    return (
        <Card>
            <OptionRow
                icon='key-outline'
                label={intl.formatMessage(LABELS[step])}
                description={intl.formatMessage(DESCRIPTIONS[step])}
                trailing={(
                    <Icon
                        name='chevron-right'
                        color='secondaryText'
                    />
                )}
                onPress={() => openScreen(step === 'enter' ? 'EnterRecoveryKey' : 'SetUpRecoveryKey')}
            />
        </Card>
    );
}
