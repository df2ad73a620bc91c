import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import Card from '@components/card';
import FormScrollView from '@components/form_scroll_view';
import LinkRow from '@components/link_row';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {NOTIFICATION_LEVEL_MESSAGES, ROOM_MESSAGES} from '@i18n/room_messages';
import {observePreference} from '@queries/preferences';
import {observeMemberSummary} from '@queries/room_members';
import {SEARCH_TITLE_MESSAGE} from '@search/messages';

import RoomDetailsFrame from './frame';
import LeaveRow from './leave_row';
import PeopleCard from './people_card';
import RoomHero from './room_hero';

import type {MainScreenProps} from '@typings/navigation';

export default function RoomDetails({navigation, route}: MainScreenProps<'RoomDetails'>) {
    const {roomId} = route.params;
    const intl = useIntl();
    const session = useSession();
    const {data: summary} = useLiveQuery(useMemo(() => observeMemberSummary(session, roomId), [session, roomId]));
    const {data: level} = useLiveQuery(useMemo(() => observePreference(session, 'notificationLevel', roomId), [session, roomId]));

    return (
        <RoomDetailsFrame
            roomId={roomId}
            title={intl.formatMessage(ROOM_MESSAGES.details)}
            testID='room_details.screen'
        >
            {(details) => summary && (
                <FormScrollView>
                    <RoomHero details={details} />
                    <PeopleCard
                        details={details}
                        summary={summary}
                    />
                    <Card>
                        {(details.permissions.canChangeName || details.permissions.canChangeTopic) && (
                            <LinkRow
                                icon='pencil-outline'
                                label={intl.formatMessage(ROOM_MESSAGES.edit)}
                                onPress={() => navigation.navigate('EditRoom', {roomId})}
                            />
                        )}
                        <LinkRow
                            icon='magnify'
                            label={intl.formatMessage(SEARCH_TITLE_MESSAGE)}
                            onPress={() => navigation.navigate('RoomSearch', {roomId})}
                        />
                        <LinkRow
                            icon='pin-outline'
                            label={intl.formatMessage(ROOM_MESSAGES.pins)}
                            onPress={() => navigation.navigate('RoomPins', {roomId})}
                        />
                        <LinkRow
                            icon={level === 'muted' ? 'bell-off-outline' : 'bell-outline'}
                            label={intl.formatMessage(ROOM_MESSAGES.notifications)}
                            description={level && intl.formatMessage(NOTIFICATION_LEVEL_MESSAGES[level])}
                            onPress={() => navigation.navigate('RoomNotifications', {roomId})}
                        />
                        <LinkRow
                            icon='shield-lock-outline'
                            label={intl.formatMessage(ROOM_MESSAGES.security)}
                            onPress={() => navigation.navigate('RoomSecurity', {roomId})}
                        />
                    </Card>
                    <Card>
                        <LeaveRow
                            details={details}
                            isLastAdmin={summary.isLastAdmin}
                        />
                    </Card>
                </FormScrollView>
            )}
        </RoomDetailsFrame>
    );
}
