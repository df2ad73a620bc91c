import {useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';

import Card from '@components/card';
import LinkRow from '@components/link_row';
import {ROOM_MESSAGES} from '@i18n/room_messages';
import {formatMemberCount} from '@i18n/room_text';

import MemberGrid from './member_grid';

import type {MainNavigation} from '@typings/navigation';
import type {MemberSummary, RoomDetails} from '@typings/room_details';

type Props = {
    details: RoomDetails;
    summary: MemberSummary;
};

export default function PeopleCard({details: {room, permissions}, summary: {previewMembers, requestCount, bannedCount}}: Props) {
    const {roomId, joinedMemberCount, invitedMemberCount} = room;
    const intl = useIntl();
    const navigation = useNavigation<MainNavigation>();
    const formatPersonCount = (count: number) => intl.formatMessage({id: 'room_details.person_count', defaultMessage: '{count, plural, one {# person} other {# people}}'}, {count});

    return (
        <Card>
            <MemberGrid
                members={previewMembers}
                onOpenMember={(userId) => navigation.navigate('RoomMember', {roomId, userId})}
                onInvite={permissions.canInvite ? () => navigation.navigate('RoomInvite', {roomId}) : undefined}
            />
            <LinkRow
                icon='account-multiple-outline'
                label={intl.formatMessage(ROOM_MESSAGES.members)}
                description={formatMemberCount(intl, joinedMemberCount, invitedMemberCount)}
                onPress={() => navigation.navigate('RoomMembers', {roomId})}
            />
            {permissions.canAnswerRequests && requestCount > 0 && (
                <LinkRow
                    icon='account-question-outline'
                    label={intl.formatMessage(ROOM_MESSAGES.requests)}
                    description={formatPersonCount(requestCount)}
                    onPress={() => navigation.navigate('RoomRequests', {roomId})}
                />
            )}
            {permissions.canBan && bannedCount > 0 && (
                <LinkRow
                    icon='account-cancel-outline'
                    label={intl.formatMessage(ROOM_MESSAGES.bans)}
                    description={formatPersonCount(bannedCount)}
                    onPress={() => navigation.navigate('RoomBans', {roomId})}
                />
            )}
        </Card>
    );
}
