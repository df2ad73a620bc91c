import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {defineMessages, useIntl, type MessageDescriptor} from 'react-intl';

import {leaveRoom} from '@actions/remote/rooms';
import Banner from '@components/banner';
import Button from '@components/button';
import ConfirmationDialog from '@components/confirmation_dialog';
import OptionRow from '@components/option_row';
import {useSession} from '@context/session';

import type {MainNavigation} from '@typings/navigation';
import type {RoomDetails} from '@typings/room_details';

type Props = {
    details: RoomDetails;
    isLastAdmin: boolean;
};

const MESSAGES = defineMessages({
    leave: {id: 'leave_room.action', defaultMessage: 'Leave room'},
    lastMember: {id: 'leave_room.last_member', defaultMessage: "You're the only member. If you leave, you lose access to this room's messages."},
    public: {id: 'leave_room.public', defaultMessage: "You'll stop receiving its messages. You can join again while it is public."},
    knock: {id: 'leave_room.knock', defaultMessage: "You'll stop receiving its messages. To come back, you'll have to ask to join."},
    invite: {id: 'leave_room.invite', defaultMessage: "You'll stop receiving its messages. To come back, you'll need a new invitation."},
});

function getConsequenceMessage({room, settings: {joinRule}}: RoomDetails): MessageDescriptor {
    if (room.joinedMemberCount === 1) {
        return MESSAGES.lastMember;
    }
    return joinRule === 'public' || joinRule === 'knock' ? MESSAGES[joinRule] : MESSAGES.invite;
}

export default function LeaveRow({details, isLastAdmin}: Props) {
    const {roomId, joinedMemberCount, invitedMemberCount, isDirect} = details.room;
    const intl = useIntl();
    const session = useSession();
    const navigation = useNavigation<MainNavigation>();
    const [isDialogOpen, setIsDialogOpen] = useState(false);

    // The invitee of a direct chat becomes an admin on joining.
    const needsSuccessor = isLastAdmin && joinedMemberCount + (isDirect ? 0 : invitedMemberCount) > 1;

    const leaveAndClose = async () => {
        const result = await leaveRoom(session, roomId);
        if (!result.error && navigation.isFocused()) {
            navigation.popToTop();
        }
        return result;
    };

    const openMembers = () => {
        setIsDialogOpen(false);
        navigation.navigate('RoomMembers', {roomId});
    };

    return (
        <>
            <OptionRow
                icon='logout'
                label={intl.formatMessage(MESSAGES.leave)}
                isDestructive={true}
                onPress={() => setIsDialogOpen(true)}
            />
            {isDialogOpen && (
                <ConfirmationDialog
                    title={intl.formatMessage({id: 'leave_room.title', defaultMessage: 'Leave this room?'})}
                    message={intl.formatMessage(getConsequenceMessage(details))}
                    confirmLabel={intl.formatMessage(MESSAGES.leave)}
                    isDestructive={true}
                    onConfirm={leaveAndClose}
                    onClose={() => setIsDialogOpen(false)}
                >
                    {needsSuccessor && (
                        <>
                            <Banner
                                tone='error'
                                icon='alert-outline'
                                message={intl.formatMessage({id: 'leave_room.last_admin', defaultMessage: "You're the last admin. If you leave now, nobody in the room will be able to change roles."})}
                            />
                            <Button
                                variant='secondary'
                                label={intl.formatMessage({id: 'leave_room.choose_admin', defaultMessage: 'Choose another admin'})}
                                onPress={openMembers}
                            />
                        </>
                    )}
                </ConfirmationDialog>
            )}
        </>
    );
}
