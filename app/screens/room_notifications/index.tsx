import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import {setPreference} from '@actions/local/preferences';
import ChoiceCard, {type Choice} from '@components/choice_card';
import FormScrollView from '@components/form_scroll_view';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {NOTIFICATION_LEVEL_MESSAGES, ROOM_MESSAGES} from '@i18n/room_messages';
import {observePreference} from '@queries/preferences';
import RoomDetailsFrame from '@screens/room_details/frame';

import type {MainScreenProps} from '@typings/navigation';
import type {NotificationLevel} from '@typings/preferences';

export default function RoomNotifications({route}: MainScreenProps<'RoomNotifications'>) {
    const {roomId} = route.params;
    const intl = useIntl();
    const session = useSession();
    const {data: level} = useLiveQuery(useMemo(() => observePreference(session, 'notificationLevel', roomId), [session, roomId]));
    const choices: Array<Choice<NotificationLevel>> = [
        {
            value: 'all',
            icon: 'bell-outline',
            label: intl.formatMessage(NOTIFICATION_LEVEL_MESSAGES.all),
            description: intl.formatMessage({id: 'room_notifications.all', defaultMessage: 'A notification for every new message'}),
        },
        {
            value: 'mentions',
            icon: 'at',
            label: intl.formatMessage(NOTIFICATION_LEVEL_MESSAGES.mentions),
            description: intl.formatMessage({id: 'room_notifications.mentions', defaultMessage: 'When someone mentions you or the whole room'}),
        },
        {
            value: 'muted',
            icon: 'bell-off-outline',
            label: intl.formatMessage(NOTIFICATION_LEVEL_MESSAGES.muted),
            description: intl.formatMessage({id: 'room_notifications.muted', defaultMessage: 'No notifications from this room'}),
        },
    ];

    return (
        <RoomDetailsFrame
            roomId={roomId}
            title={intl.formatMessage(ROOM_MESSAGES.notifications)}
            testID='room_notifications.screen'
        >
            {() => level && (
                <FormScrollView>
                    <ChoiceCard
                        title={intl.formatMessage({id: 'room_notifications.level', defaultMessage: 'Notification level'})}
                        choices={choices}
                        value={level}
                        note={intl.formatMessage({id: 'room_notifications.note', defaultMessage: 'Applies to all your devices. Nobody else can see it.'})}
                        onChange={(value) => setPreference(session, 'notificationLevel', value, roomId)}
                    />
                </FormScrollView>
            )}
        </RoomDetailsFrame>
    );
}
