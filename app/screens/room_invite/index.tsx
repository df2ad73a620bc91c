import {useIntl} from 'react-intl';

import EmptyState from '@components/empty_state';
import {ROOM_MESSAGES} from '@i18n/room_messages';
import RoomDetailsFrame from '@screens/room_details/frame';

import InviteForm from './form';

import type {MainScreenProps} from '@typings/navigation';

export default function RoomInvite({route}: MainScreenProps<'RoomInvite'>) {
    const intl = useIntl();
    return (
        <RoomDetailsFrame
            roomId={route.params.roomId}
            title={intl.formatMessage(ROOM_MESSAGES.invitePeople)}
            hasBottomBar={true}
            testID='room_invite.screen'
        >
            {({room, permissions}) => (permissions.canInvite ? <InviteForm roomId={room.roomId} /> : (
                <EmptyState
                    icon='account-lock-outline'
                    title={intl.formatMessage({id: 'room_invite.denied.title', defaultMessage: "You can't invite people here"})}
                    description={intl.formatMessage({id: 'room_invite.denied.description', defaultMessage: "Your role doesn't allow it. Ask an admin of the room."})}
                />
            ))}
        </RoomDetailsFrame>
    );
}
