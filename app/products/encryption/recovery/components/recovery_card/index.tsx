import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';

import Card from '@components/card';
import ScreenLinkRow from '@components/screen_link_row';
import {useSession} from '@context/session';
import {RECOVERY_MESSAGES} from '@encryption/recovery/messages';
import {selectRecoveryStep, type RecoveryStep} from '@encryption/recovery/recovery_step';

const LABELS = {enter: RECOVERY_MESSAGES.enterKey, set_up: RECOVERY_MESSAGES.setUpKey, change: RECOVERY_MESSAGES.changeKey};

const DESCRIPTIONS = defineMessages<RecoveryStep>({
    enter: {id: 'recovery_card.enter', defaultMessage: 'Unlock your message backup'},
    set_up: {id: 'recovery_card.set_up', defaultMessage: 'Keep your messages if you lose your devices'},
    change: {id: 'recovery_card.change', defaultMessage: 'Message backup is on'},
});

export default function RecoveryCard() {
    const intl = useIntl();
    const step = useStore(useSession().store, selectRecoveryStep);
    if (!step) {
        return null;
    }

    return (
        <Card>
            <ScreenLinkRow
                icon='key-outline'
                label={intl.formatMessage(LABELS[step])}
                description={intl.formatMessage(DESCRIPTIONS[step])}
                screenName={step === 'enter' ? 'EnterRecoveryKey' : 'SetUpRecoveryKey'}
            />
        </Card>
    );
}
