import {useIntl} from 'react-intl';

import EmptyState from '@components/empty_state';
import {ROOM_MESSAGES} from '@i18n/room_messages';
import RoomDetailsFrame from '@screens/room_details/frame';

import InviteForm from './form';
import GuestForm from './guest_form';

import type {MainScreenProps} from '@typings/navigation';

export default function RoomInvite({route}: MainScreenProps<'GuestInvite' | 'RoomInvite'>) {
    const intl = useIntl();
    const isForGuest = route.name === 'GuestInvite';
    const Form = isForGuest ? GuestForm : InviteForm;
    return (
        <RoomDetailsFrame
            roomId={route.params.roomId}
            title={isForGuest ? intl.formatMessage({id: 'guest_invite.title', defaultMessage: 'Invite a guest'}) : intl.formatMessage(ROOM_MESSAGES.invitePeople)}
            hasBottomBar={true}
            testID='room_invite.screen'
        >
            {({room, permissions}) => (permissions.canInvite ? <Form roomId={room.roomId} /> : (
                <EmptyState
                    icon='account-lock-outline'
                    title={intl.formatMessage({id: 'room_invite.denied.title', defaultMessage: "You can't invite people here"})}
                    description={intl.formatMessage({id: 'room_invite.denied.description', defaultMessage: "Your role doesn't allow it. Ask an admin of the room."})}
                />
            ))}
        </RoomDetailsFrame>
    );
}
