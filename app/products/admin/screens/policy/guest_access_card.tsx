import {useState} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {setGuestAccess} from '@admin/actions/policy';
import {useAdminChange} from '@admin/hooks/admin_change';
import Card from '@components/card';
import ConfirmationDialog from '@components/confirmation_dialog';
import SwitchRow from '@components/switch_row';
import {useSession} from '@context/session';

const ENABLE_MESSAGES = defineMessages({
    title: {id: 'admin.guests.enable.title', defaultMessage: 'Turn on guest access?'},
    message: {id: 'admin.guests.enable.message', defaultMessage: 'Members will be able to invite anyone with an e-mail address into their rooms.'},
    confirm: {id: 'admin.guests.enable.confirm', defaultMessage: 'Turn on'},
});

const DISABLE_MESSAGES = defineMessages({
    title: {id: 'admin.guests.disable.title', defaultMessage: 'Turn off guest access?'},
    message: {id: 'admin.guests.disable.message', defaultMessage: 'All guests lose access at once, and no new ones can be invited. They get their rooms back if you turn it on again.'},
    confirm: {id: 'admin.guests.disable.confirm', defaultMessage: 'Turn off'},
});

export default function GuestAccessCard({isEnabled}: {isEnabled: boolean}) {
    const intl = useIntl();
    const session = useSession();
    const applyChange = useAdminChange();
    const [requestedValue, setRequestedValue] = useState<boolean>();
    const messages = requestedValue ? ENABLE_MESSAGES : DISABLE_MESSAGES;

    return (
        <>
            <Card title={intl.formatMessage({id: 'admin.guests.title', defaultMessage: 'Guests'})}>
                <SwitchRow
                    label={intl.formatMessage({id: 'admin.guests.label', defaultMessage: 'Guest access'})}
                    description={intl.formatMessage({id: 'admin.guests.description', defaultMessage: 'Members can invite clients and suppliers by e-mail. Guests see only the rooms they are invited to.'})}
                    value={isEnabled}
                    onValueChange={setRequestedValue}
                />
            </Card>
            {requestedValue !== undefined && (
                <ConfirmationDialog
                    title={intl.formatMessage(messages.title)}
                    message={intl.formatMessage(messages.message)}
                    confirmLabel={intl.formatMessage(messages.confirm)}
                    isDestructive={!requestedValue}
                    onConfirm={() => applyChange(setGuestAccess(session, requestedValue))}
                    onClose={() => setRequestedValue(undefined)}
                />
            )}
        </>
    );
}
