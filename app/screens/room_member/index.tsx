import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import EmptyState from '@components/empty_state';
import FormScrollView from '@components/form_scroll_view';
import LoadingState from '@components/loading_state';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {observeHasAllMembers, observeMember} from '@queries/room_members';
import RoomDetailsFrame from '@screens/room_details/frame';
import {getMemberPermissions} from '@utils/room_permissions';

import ContactCard from './contact_card';
import IgnoreCard from './ignore_card';
import MemberHero from './member_hero';
import ModerationCard from './moderation_card';
import RoleCard from './role_card';

import type {MainScreenProps} from '@typings/navigation';
import type {RoomDetails} from '@typings/room_details';

export default function RoomMember({route}: MainScreenProps<'RoomMember'>) {
    const {roomId, userId} = route.params;
    const intl = useIntl();
    const session = useSession();
    const {data: member, isLoading} = useLiveQuery(useMemo(() => observeMember(session, roomId, userId), [session, roomId, userId]));
    const {data: hasAllMembers} = useLiveQuery(useMemo(() => observeHasAllMembers(session, roomId), [session, roomId]));

    const renderContent = ({room, settings: {powerLevels}}: RoomDetails) => {
        if (!member) {
            return isLoading || !hasAllMembers ? <LoadingState /> : (
                <EmptyState
                    icon='account-search-outline'
                    title={intl.formatMessage({id: 'room_member.unknown.title', defaultMessage: "This person isn't in the room"})}
                    description={intl.formatMessage({id: 'room_member.unknown.description', defaultMessage: 'Go back to see who is.'})}
                />
            );
        }

        const permissions = getMemberPermissions(powerLevels, session.account.userId, member);
        return (
            <FormScrollView>
                <MemberHero member={member} />
                {userId !== session.account.userId && (
                    <ContactCard
                        userId={userId}
                        isRoomEncrypted={room.isEncrypted}
                    />
                )}
                <RoleCard
                    roomId={roomId}
                    member={member}
                    powerLevels={powerLevels}
                    assignableRoles={permissions.assignableRoles}
                />
                {userId !== session.account.userId && <IgnoreCard person={member} />}
                <ModerationCard
                    roomId={roomId}
                    member={member}
                    permissions={permissions}
                />
            </FormScrollView>
        );
    };

    return (
        <RoomDetailsFrame
            roomId={roomId}
            title={intl.formatMessage({id: 'room_member.title', defaultMessage: 'Profile'})}
            testID='room_member.screen'
        >
            {renderContent}
        </RoomDetailsFrame>
    );
}
