import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import Banner from '@components/banner';
import Card from '@components/card';
import SwitchRow from '@components/switch_row';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {setNotificationSetting} from '@notifications/actions';
import {KIND_LABELS} from '@notifications/messages';

import type {IconName} from '@components/icon';
import type {NotificationKind} from '@typings/platform/notifications';

const KIND_ROWS: Array<{kind: NotificationKind; icon: IconName}> = [
    {kind: 'message', icon: 'message-outline'},
    {kind: 'mention', icon: 'at'},
    {kind: 'invite', icon: 'account-plus-outline'},
    {kind: 'ring', icon: 'phone-outline'},
];

export default function NotificationsCard() {
    const intl = useIntl();
    const session = useSession();
    const settings = useStore(session.notifications.store, (state) => state.settings);
    const {run: saveSetting, errorMessage} = useAction(setNotificationSetting);

    return (
        <>
            <Card title={intl.formatMessage({id: 'notifications.settings.title', defaultMessage: 'Notifications on this device'})}>
                {KIND_ROWS.map(({kind, icon}) => (
                    <SwitchRow
                        key={kind}
                        icon={icon}
                        label={intl.formatMessage(KIND_LABELS[kind])}
                        value={settings[kind]}
                        onValueChange={(value) => void saveSetting(session, kind, value)}
                    />
                ))}
                <SwitchRow
                    icon='text-box-outline'
                    label={intl.formatMessage({id: 'notifications.settings.message_text', defaultMessage: 'Show message text'})}
                    description={intl.formatMessage({id: 'notifications.settings.message_text.description', defaultMessage: 'People near your screen may see it.'})}
                    value={settings.showsMessageText}
                    onValueChange={(value) => void saveSetting(session, 'showsMessageText', value)}
                />
            </Card>
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
        </>
    );
}
