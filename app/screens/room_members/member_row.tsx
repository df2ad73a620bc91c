import {useNavigation} from '@react-navigation/native';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {View} from 'react-native';

import Icon from '@components/icon';
import PersonRow from '@components/person_row';
import Tag from '@components/tag';
import {useSession} from '@context/session';
import {NON_MEMBER_MESSAGES, ROLE_MESSAGES, ROOM_MESSAGES} from '@i18n/room_messages';
import {getMemberPermissions} from '@utils/room_permissions';

import RequestActions from './request_actions';

import type {MainNavigation} from '@typings/navigation';
import type {RoomDetails, RoomMember} from '@typings/room_details';

type Props = {
    details: RoomDetails;
    member: RoomMember;
    lacksIdentity: boolean;
};

function getStatusMessage({membership, role}: RoomMember): MessageDescriptor | undefined {
    if (membership === 'invite') {
        return NON_MEMBER_MESSAGES.invite;
    }
    return role === 'member' ? undefined : ROLE_MESSAGES[role];
}

export default function MemberRow({details: {room: {roomId}, settings}, member, lacksIdentity}: Props) {
    const {userId} = member;
    const intl = useIntl();
    const {account} = useSession();
    const navigation = useNavigation<MainNavigation>();
    const statusMessage = getStatusMessage(member);

    return (
        <View testID='room_members.row'>
            <PersonRow
                role='button'
                person={member}
                onPress={() => navigation.navigate('RoomMember', {roomId, userId})}
                trailing={(
                    <>
                        {lacksIdentity && (
                            <Icon
                                name='shield-alert-outline'
                                size={20}
                                color='errorText'
                                label={intl.formatMessage(ROOM_MESSAGES.unverifiedDevices)}
                            />
                        )}
                        {statusMessage && <Tag label={intl.formatMessage(statusMessage)} />}
                    </>
                )}
            />
            {member.membership === 'knock' && (
                <RequestActions
                    key={userId}
                    roomId={roomId}
                    person={member}
                    permissions={getMemberPermissions(settings.powerLevels, account.userId, member)}
                />
            )}
        </View>
    );
}
